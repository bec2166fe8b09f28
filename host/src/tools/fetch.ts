import { STATUS_CODES, validateHeaderName, validateHeaderValue } from "node:http"
import { methodSchema } from "@reins/protocol"
import { z } from "zod"
import type { RunContext } from "../driver/driver"
import { causeOf } from "../text/cause"
import { defineTool, done, failed, summarySchema, type ToolCall } from "./define-tool"
import { previewOf, readBody, send, type HttpCall } from "./http-request"
import type { GatedTool, ToolResult } from "./tool"

const MOST_REDIRECTS = 10
const REDIRECTS = new Set([301, 302, 303, 307, 308])
/** These would send the request somewhere, or as something, other than the preview says. */
const TRANSPORT_HEADERS = new Set([
  "host",
  "connection",
  "content-length",
  "transfer-encoding",
  "upgrade",
  "accept-encoding",
])
const DEFAULT_HEADERS = { "user-agent": "Reins" }

export function fetchTool(context: RunContext): GatedTool {
  return defineTool(context, {
    name: "fetch",
    description: "Make an HTTP request, and read the answer as text.",
    input: z.object({
      url: z.string(),
      method: z.string().optional().describe("GET unless given"),
      headers: z.record(z.string(), z.string()).optional(),
      body: z.string().optional(),
      summary: summarySchema,
    }),
    run({ url, method, headers = {}, body, summary }, call) {
      const request = {
        method: methodSchema.parse(method || "GET"),
        url: webAddress(url),
        headers: checkedHeaders(headers),
        body,
      }
      if (request.method === "CONNECT") throw new Error("CONNECT is not supported")
      return exchange(call, request, summary || `${request.method} ${request.url.host}`, 0)
    },
  })
}

/** Each redirect is a request of its own, since a rule may cover only one path of a site. */
async function exchange(
  call: ToolCall,
  request: HttpCall,
  summary: string,
  redirects: number,
): Promise<ToolResult> {
  let onward: HttpCall | undefined
  const result = await call.gated(
    {
      actionType: "network_call",
      target: request.url.href,
      method: request.method,
      summary,
      preview: { kind: "http", body: previewOf(request) },
    },
    async ({ addresses = [] }) => {
      const response = await send(request, addresses, call.signal)
      const { statusCode, headers } = response
      const status = `HTTP ${statusCode} ${STATUS_CODES[statusCode] ?? ""}`.trim()
      const hangUp = () => response.body.on("error", () => {}).destroy()
      if (!REDIRECTS.has(statusCode) || !headers.location) {
        // The request has had its effect, so the status is reported whatever the body does.
        const body = await readBody(response).catch(
          (error) => `[Unreadable body: ${causeOf(error)}]`,
        )
        hangUp()
        const text = `${status}\n\n${body}`.trimEnd()
        return statusCode < 400 ? done(text) : failed(text)
      }
      hangUp()
      onward = redirected(request, statusCode, webAddress(String(headers.location), request.url))
      if (onward.method === request.method && onward.url.href === request.url.href) {
        onward = undefined
        return failed(`${status}: it redirects to itself`)
      }
      return done(`${status}: redirected to ${onward.url.href}`)
    },
  )
  if (!onward) return result
  const why = `Follow a redirect from ${request.url.host}`
  const next =
    redirects < MOST_REDIRECTS
      ? await exchange(call, onward, why, redirects + 1)
      : failed(`More than ${MOST_REDIRECTS} redirects`)
  // The first request was sent whatever becomes of the next, and the model must not repeat it.
  return { ...next, text: `${result.text}\nThat request: ${next.text}` }
}

function redirected(request: HttpCall, status: number, url: URL): HttpCall {
  const becomesGet =
    status === 303 ? request.method !== "HEAD" : status <= 302 && request.method === "POST"
  // Any header may be a credential, so another origin gets none but the body's type.
  const { "content-type": type, ...others } = request.headers
  const headers = url.origin === request.url.origin ? others : DEFAULT_HEADERS
  if (becomesGet) return { method: "GET", url, headers }
  return { ...request, url, headers: type ? { ...headers, "content-type": type } : headers }
}

function webAddress(text: string, base?: URL): URL {
  if (!URL.canParse(text, base?.href)) throw new Error(`${text} is not a URL`)
  const url = new URL(text, base)
  if (!/^https?:$/.test(url.protocol)) throw new Error("Only http and https URLs can be fetched")
  if (url.username || url.password) {
    throw new Error("A URL cannot hold a user name or password. Use an Authorization header.")
  }
  url.hash = ""
  return url
}

function checkedHeaders(headers: Record<string, string>): Record<string, string> {
  const entries = Object.entries(headers).map(([name, value]): [string, string] => {
    validateHeaderName(name)
    validateHeaderValue(name, value)
    if (TRANSPORT_HEADERS.has(name.toLowerCase())) throw new Error(`${name} cannot be set`)
    return [name.toLowerCase(), value]
  })
  return { ...DEFAULT_HEADERS, ...Object.fromEntries(entries) }
}
