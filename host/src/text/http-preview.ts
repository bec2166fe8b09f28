import { isUtf8 } from "node:buffer"
import { LIMITS, type Action } from "@reins/protocol"

/** Leaves room in a preview for the request's head. */
export const MOST_SHOWN_BYTES = LIMITS.previewBytes - 2 * LIMITS.targetBytes

interface Request {
  method: string
  url: { href: string }
  headers: Record<string, string>
  body?: Buffer | string
}

/** What the rules judge of an HTTP request, and what the owner reads of it. */
export function httpAction({ method, url, headers, body }: Request, summary: string): Action {
  const head = Object.entries(headers).map(([name, value]) => `${name}: ${value}`)
  const isText = typeof body === "string" || (body && isUtf8(body))
  const text = isText ? body.toString() : `[${body?.length} bytes that are not text]`
  const lines = [`${method} ${url.href}`, ...head, ...(body?.length ? ["", text] : [])]
  return {
    actionType: "network_call",
    target: url.href,
    method,
    ...(body?.length && { hasBody: true }),
    summary,
    preview: { kind: "http", body: lines.join("\n") },
  }
}
