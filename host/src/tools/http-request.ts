import { request as httpRequest, type IncomingMessage } from "node:http"
import { request as httpsRequest } from "node:https"
import { isIP, type LookupFunction } from "node:net"
import { MIMEType } from "node:util"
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
): Promise<IncomingMessage> {
  const lookup: LookupFunction = (name, options, callback) => {
    const found = addresses.map((address) => ({ address, family: isIP(address) }))
    const [first] = found
    if (!first) callback(new Error(`No address was found for ${name}`), "")
    else if (options.all) callback(null, found)
    else callback(null, first.address, first.family)
  }
  const length = body ? { "content-length": Buffer.byteLength(body) } : {}
  return new Promise((resolve, reject) => {
    const request = (url.protocol === "https:" ? httpsRequest : httpRequest)(
      url,
      // No pool: a kept connection could lead to an address judged for another request.
      { method, headers: { ...headers, ...length }, lookup, signal, agent: false },
      resolve,
    )
    request.setTimeout(SILENCE_MS, () =>
      request.destroy(new Error(`${url.host} was silent for ${SILENCE_MS / 1000} s`)),
    )
    request.on("error", (error) =>
      reject(error instanceof AggregateError ? error.errors[0] : error),
    )
    request.end(body || undefined)
  })
}

export async function readBody(response: IncomingMessage): Promise<string> {
  const type = new MIMEType(response.headers["content-type"] ?? "text/plain")
  if (type.type !== "text" && !/json|xml|javascript|yaml|urlencoded/.test(type.subtype)) {
    return `[A body of type ${type.essence}, which is not text]`
  }
  const decoder = new TextDecoder(type.params.get("charset") ?? "utf-8")
  const text = new BoundedText()
  let received = 0
  for await (const chunk of response as AsyncIterable<Buffer>) {
    text.add(decoder.decode(chunk, { stream: true }))
    received += chunk.length
    if (received > MOST_BYTES) return `${text}\n[Stopped reading after 1 MB]`
  }
  return text.add(decoder.decode()).toString()
}
