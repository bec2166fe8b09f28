import { STATUS_CODES, validateHeaderName, validateHeaderValue } from "node:http"
import { methodSchema, type Action } from "@reins/protocol"
import { z } from "zod"
import type { RunContext } from "../driver/driver"
import type { Secrets } from "../secrets/secrets"
import { bounded } from "../text/bounded-text"
import { causeOf } from "../text/cause"
import { httpAction } from "../text/http-preview"
import { cookiesFor, maskWebText, receiveCookies } from "../web/cookies"
import { readBody, send, webAddress, type HttpCall } from "../web/http-request"
import { describeLogins, filledIn, refuseStrayLogin } from "../web/placeholders"
import { defineTool, done, failed, summarySchema, type ToolCall } from "./define-tool"
import { priceOf, priceFields } from "./price"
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
  const { secrets } = context
  return defineTool(context, {
    name: "fetch",
    description:
      `Make an HTTP request, and read the answer as text. Cookies are kept. For a password, write {{secret:NAME}} in a header or the body. ${describeLogins(secrets)}`.trim(),
    input: z.object({
      url: z.string(),
      method: z.string().optional().describe("GET unless given"),
      headers: z.record(z.string(), z.string()).optional(),
      body: z.string().optional(),
      ...priceFields,
      summary: summarySchema,
    }),
    takesSecrets: true,
    async run({ url, method, headers = {}, body, summary, ...price }, call) {
      const request = {
        method: methodSchema.parse(method || "GET"),
        url: webAddress(url),
        headers: checkedHeaders(headers),
        body: body ? Buffer.from(body) : undefined,
      }
      if (request.method === "CONNECT") throw new Error("CONNECT is not supported")
      // The owner is not asked about what could not be sent.
      await filledIn(secrets, request)
      const action = httpAction(request, summary || `${request.method} ${request.url.host}`)
      return exchange(call, secrets, request, { ...action, ...priceOf(price) }, 0)
    },
  })
}

/** Each redirect is a request of its own, since a rule may cover only one path of a site. */
async function exchange(
  call: ToolCall,
  secrets: Secrets,
  request: HttpCall,
  action: Action,
  redirects: number,
): Promise<ToolResult> {
  const mask = (text: string) => maskWebText(secrets, text)
  let onward: HttpCall | undefined
  const result = await call.gated(action, async ({ addresses }) => {
    const outgoing = await withCookies(secrets, await filledIn(secrets, request))
    const response = await send(outgoing, addresses, call.signal)
    const { statusCode, headers } = response
    const hangUp = () => response.body.on("error", () => {}).destroy()
    await receiveCookies(secrets, request.url, [headers["set-cookie"] ?? []].flat())
    const status = `HTTP ${statusCode} ${STATUS_CODES[statusCode] ?? ""}`.trim()
    if (!REDIRECTS.has(statusCode) || !headers.location) {
      // The request has had its effect, so the status is reported whatever the body does.
      const body = await readBody(response).catch((error) => `[Unreadable body: ${causeOf(error)}]`)
      hangUp()
      const text = `${status}\n\n${bounded(mask(body))}`.trimEnd()
      return statusCode < 400 ? done(text) : failed(text)
    }
    hangUp()
    const next = redirected(request, statusCode, webAddress(String(headers.location), request.url))
    const isBack = next.method === request.method && next.url.href === request.url.href
    if (isBack && !headers["set-cookie"]) return failed(`${status}: it redirects to itself`)
    const text = `${status}: redirected to ${mask(next.url.href)}`
    try {
      refuseStrayLogin(secrets, next.url)
      await filledIn(secrets, next)
    } catch (error) {
      return failed(`${text}, which was not followed: ${causeOf(error)}`)
    }
    onward = next
    return done(text)
  })
  if (!onward) return result
  const shown = { ...onward, url: { href: mask(onward.url.href) } }
  const following = httpAction(shown, `Follow a redirect from ${request.url.host}`)
  const next =
    redirects < MOST_REDIRECTS
      ? await exchange(call, secrets, onward, following, redirects + 1)
      : failed(`More than ${MOST_REDIRECTS} redirects`)
  // The first request was sent whatever becomes of the next, and the model must not repeat it.
  return { ...next, text: `${result.text}\nThat request: ${next.text}` }
}

async function withCookies(secrets: Secrets, request: HttpCall): Promise<HttpCall> {
  const kept = (await cookiesFor(secrets, request.url)).map((cookie) => cookie.cookieString())
  const cookie = [request.headers.cookie, ...kept].filter(Boolean).join("; ")
  return cookie ? { ...request, headers: { ...request.headers, cookie } } : request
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

function checkedHeaders(headers: Record<string, string>): Record<string, string> {
  const entries = Object.entries(headers).map(([name, value]): [string, string] => {
    validateHeaderName(name)
    validateHeaderValue(name, value)
    if (TRANSPORT_HEADERS.has(name.toLowerCase())) throw new Error(`${name} cannot be set`)
    return [name.toLowerCase(), value]
  })
  return { ...DEFAULT_HEADERS, ...Object.fromEntries(entries) }
}
