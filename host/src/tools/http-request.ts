import { isIP, type LookupFunction } from "node:net"
import { MIMEType } from "node:util"
import { sendHttp, type HttpResponse } from "../link/http"
import { BoundedText } from "../text/bounded-text"

const SILENCE_MS = 60_000
const MOST_BYTES = 2 ** 20

export interface HttpCall {
  method: string
  url: URL
  /** Names are in lower case. */
  headers: Record<string, string>
  body?: string
}

export function previewOf({ method, url, headers, body }: HttpCall): string {
  const head = Object.entries(headers).map(([name, value]) => `${name}: ${value}`)
  return [`${method} ${url.href}`, ...head, ...(body ? ["", body] : [])].join("\n")
}

/** Connects only to `addresses`, since a second look-up could answer with a private one. */
export function send(
  { method, url, headers, body }: HttpCall,
  addresses: string[],
  signal: AbortSignal,
): Promise<HttpResponse> {
  const lookup: LookupFunction = (name, options, callback) => {
    const found = addresses.map((address) => ({ address, family: isIP(address) }))
    const [first] = found
    if (!first) callback(new Error(`No address was found for ${name}`), "")
    else if (options.all) callback(null, found)
    else callback(null, first.address, first.family)
  }
  const options = { method, headers, body: body || undefined, signal, silenceMs: SILENCE_MS }
  return sendHttp(url, { ...options, connect: { lookup } })
}

export async function readBody(response: HttpResponse): Promise<string> {
  const type = new MIMEType(String(response.headers["content-type"] ?? "text/plain"))
  if (type.type !== "text" && !/json|xml|javascript|yaml|urlencoded/.test(type.subtype)) {
    return `[A body of type ${type.essence}, which is not text]`
  }
  const decoder = new TextDecoder(type.params.get("charset") ?? "utf-8")
  const text = new BoundedText()
  let received = 0
  for await (const chunk of response.body as AsyncIterable<Buffer>) {
    text.add(decoder.decode(chunk, { stream: true }))
    received += chunk.length
    if (received > MOST_BYTES) return `${text}\n[Stopped reading after 1 MB]`
  }
  return text.add(decoder.decode()).toString()
}
