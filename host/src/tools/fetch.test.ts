import { once } from "node:events"
import { createServer, type RequestListener } from "node:http"
import type { AddressInfo } from "node:net"
import { text } from "node:stream/consumers"
import { expect, onTestFinished, test } from "vitest"
import { StandInRun } from "./run-context.test-support"

async function site(respond: RequestListener = (_request, response) => response.end("hello")) {
  const seen: object[] = []
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request
    seen.push({ method, url, headers, body: await text(request) })
    respond(request, response)
  })
  await once(server.listen(0, "127.0.0.1"), "listening")
  onTestFinished(() => void server.close().closeAllConnections())
  const { port } = server.address() as AddressInfo
  return { seen, port, url: `http://127.0.0.1:${port}` }
}

const redirecting = (status: number, location: string) =>
  site((request, response) =>
    request.url === "/" ? response.writeHead(status, { location }).end() : response.end("arrived"),
  )

test("sends what the preview shows", async () => {
  const run = new StandInRun()
  const { url, seen } = await site()
  const input = { url: `${url}/a?b=1`, method: "post", headers: { "X-Key": "k" }, body: "milk" }
  expect((await run.use("fetch", input)).text).toBe("HTTP 200 OK\n\nhello")
  const body = `POST ${url}/a?b=1\nuser-agent: Reins\nx-key: k\n\nmilk`
  expect(run.asked).toMatchObject([
    { actionType: "network_call", method: "POST", preview: { body } },
  ])
  expect(seen).toMatchObject([
    { method: "POST", url: "/a?b=1", headers: { "x-key": "k" }, body: "milk" },
  ])
})

test("connects to the address that was judged, and never looks the name up", async () => {
  const run = new StandInRun()
  const { port, seen } = await site()
  expect((await run.use("fetch", { url: `http://shop.invalid:${port}` })).outcome).toBe("done")
  run.addresses = []
  expect((await run.use("fetch", { url: `http://localhost:${port}` })).text).toMatch(/No address/)
  expect(seen).toMatchObject([{ headers: { host: `shop.invalid:${port}` } }])
})

test.each([true, false])("a redirect to another path is judged again (%s)", async (allow) => {
  const run = new StandInRun()
  const { url, seen } = await redirecting(302, "/transfer")
  run.answer = () => ({ allow: allow || run.asked.length === 1 })
  await run.use("fetch", { url })
  expect(run.asked.map(({ target }) => target)).toEqual([`${url}/`, `${url}/transfer`])
  expect(seen).toHaveLength(allow ? 2 : 1)
})

test.each([true, false])("a redirect elsewhere is a new request (allowed: %s)", async (allow) => {
  const run = new StandInRun()
  const other = await site()
  const { url } = await redirecting(302, other.url)
  run.answer = () => ({ allow: allow || run.asked.length === 1 })
  const result = await run.use("fetch", { url, headers: { Authorization: "secret" } })
  expect(run.asked.map(({ target }) => target)).toEqual([`${url}/`, `${other.url}/`])
  expect([result.outcome, other.seen.length]).toEqual(allow ? ["done", 1] : ["denied", 0])
  expect(JSON.stringify(other.seen)).not.toContain("secret")
})

test("sending a body again is a new request", async () => {
  const run = new StandInRun()
  const { url } = await redirecting(307, "/checkout")
  await run.use("fetch", { url, method: "POST", body: "order" })
  expect(run.asked[1]).toMatchObject({ method: "POST", target: `${url}/checkout` })
})

test("a redirect loop and an endless body both end", async () => {
  const run = new StandInRun()
  const loop = await redirecting(302, "/")
  expect((await run.use("fetch", { url: loop.url })).text).toMatch(/redirects to itself$/)
  const chain = await site(({ url }, response) =>
    response.writeHead(302, { location: `${url}x` }).end(),
  )
  expect((await run.use("fetch", { url: chain.url })).text).toMatch(/More than 10 redirects$/)
  const endless = await site((_request, response) => response.write("x".repeat(2 ** 21)))
  const { text } = await run.use("fetch", { url: endless.url })
  expect(text).toMatch(/Stopped reading after 1 MB]$/)
  expect(text.length).toBeLessThan(16_200)
})

test("reads the body in its declared encoding", async () => {
  const { url } = await site((_request, response) =>
    response.setHeader("content-type", "text/plain; charset=latin1").end("café", "latin1"),
  )
  expect((await new StandInRun().use("fetch", { url })).text).toMatch(/café$/)
})

test("refuses, unasked, a request that its preview would misstate", async () => {
  const run = new StandInRun()
  const { url } = await site()
  for (const input of [
    { url: `file://${run.put("list", "milk")}` },
    { url: url.replace("//", "//shop.example@") },
    { url, headers: { Host: "shop.example" } },
    { url, headers: { a: "b\r\nc: d" } },
  ]) {
    expect((await run.use("fetch", input)).text).toMatch(/^fetch did not run/)
  }
  expect(run.asked).toEqual([])
})
