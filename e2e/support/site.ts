import { once } from "node:events"
import { createServer, type IncomingHttpHeaders, type ServerResponse } from "node:http"
import type { AddressInfo } from "node:net"
import { text } from "node:stream/consumers"

export interface Visit {
  method: string
  path: string
  headers: IncomingHttpHeaders
  body: string
}

/** By `METHOD /path`. A string is served as HTML. */
export type Pages = Record<string, string | ((visit: Visit, response: ServerResponse) => unknown)>

/** A website on loopback that notes every visit. What it has no page for answers "Noted". */
export async function startSite(pages: Pages = {}) {
  const visits: Visit[] = []
  let connections = 0
  const server = createServer(async (request, response) => {
    const { method = "", url: path = "", headers } = request
    const visit = { method, path, headers, body: await text(request) }
    if (path !== "/favicon.ico") visits.push(visit)
    const page = pages[`${method} ${path.split("?")[0]}`] ?? "Noted"
    response.setHeader("content-type", "text/html; charset=utf-8")
    const answer = typeof page === "string" ? page : await page(visit, response)
    response.end(typeof answer === "string" ? answer : undefined)
  })
  server.on("connection", () => connections++)
  await once(server.listen(0, "127.0.0.1"), "listening")
  const place = `127.0.0.1:${(server.address() as AddressInfo).port}`
  return {
    place,
    url: `http://${place}`,
    pages,
    visits,
    connections: () => connections,
    /** Each as `METHOD /path body`. */
    sends: () =>
      visits
        .filter(({ method }) => method !== "GET")
        .map(({ method, path, body }) => `${method} ${path} ${body}`.trim()),
    close: () => void server.close().closeAllConnections(),
  }
}

export const redirect =
  (status: number, location: string, cookie?: string): Pages[string] =>
  (_, response) =>
    response.writeHead(status, { location, ...(cookie && { "set-cookie": cookie }) })

export const LIBRARY_PIN = 'c4t&d0g "é"+9'
export const LIBRARY_SESSION = "7f3a9c01d2e84b56"

/** A library that takes a card number and a PIN, and renews loans. */
export function libraryPages(): Pages {
  const signIn = `<title>Sign in</title><form method=post action=/login>
    <label>Card <input name=card></label> <label>PIN <input name=pin type=password></label>
    <button>Sign in</button></form>`
  const loans = `<title>Loans</title><h1>Your loans</h1>
    <table><tr><td>Moby Dick<td>due 12 January<tr><td>Emma<td>due 15 January</table>
    <form method=post action=/loans/renew><input type=hidden name=loans value=all>
    <label>For <select name=weeks><option>2<option>4</select></label> <button>Renew all</button></form>`
  return {
    "GET /loans": ({ headers }) => (headers.cookie?.includes(LIBRARY_SESSION) ? loans : signIn),
    "POST /login": (visit, response) => {
      if (new URLSearchParams(visit.body).get("pin") !== LIBRARY_PIN) return "Wrong PIN"
      response.writeHead(302, {
        location: "/loans",
        "set-cookie": `session=${LIBRARY_SESSION}; HttpOnly`,
      })
    },
    "POST /loans/renew": "<h1>Renewed</h1><a href=/loans>Back to loans</a>",
  }
}
