import { isIP, type LookupFunction } from "node:net"
import { MIMEType } from "node:util"
import { sendHttp, type HttpResponse } from "../link/http"

export const SILENCE_MS = 60_000
const MOST_BYTES = 2 ** 20

export interface HttpCall {
  method: string
  url: URL
  /** Names are in lower case. */
  headers: Record<string, string>
  body?: Buffer
}

export const isSend = ({ method, body }: HttpCall) => !/^(GET|HEAD)$/.test(method) || !!body?.length

export function webAddress(text: string, base?: URL): URL {
  if (!URL.canParse(text, base?.href)) throw new Error(`${text} is not a URL`)
  const url = new URL(text, base)
  if (!/^https?:$/.test(url.protocol)) throw new Error("Only http and https URLs can be reached")
  if (url.username || url.password) {
    throw new Error("A URL cannot hold a user name or password. Use an Authorization header.")
  }
  url.hash = ""
  return url
}

/** Answers only with the addresses that were judged, since a second look-up could give a private one. */
export const lookupAmong =
  (addresses: string[]): LookupFunction =>
  (name, options, callback) => {
    const found = addresses.map((address) => ({ address, family: isIP(address) }))
    const [first] = found
    if (!first) callback(new Error(`No address was found for ${name}`), "")
    else if (options.all) callback(null, found)
    else callback(null, first.address, first.family)
  }

export function send(
  { method, url, headers, body }: HttpCall,
  addresses: string[],
  signal: AbortSignal,
): Promise<HttpResponse> {
  const options = { method, headers, body, signal, silenceMs: SILENCE_MS }
  return sendHttp(url, { ...options, connect: { lookup: lookupAmong(addresses) } })
}

export async function readBody(response: HttpResponse): Promise<string> {
  const type = new MIMEType(String(response.headers["content-type"] ?? "text/plain"))
  if (type.type !== "text" && !/json|xml|javascript|yaml|urlencoded/.test(type.subtype)) {
    return `[A body of type ${type.essence}, which is not text]`
  }
  const decoder = new TextDecoder(type.params.get("charset") ?? "utf-8")
  let text = ""
  let received = 0
  for await (const chunk of response.body as AsyncIterable<Buffer>) {
    text += decoder.decode(chunk, { stream: true })
    received += chunk.length
    if (received > MOST_BYTES) return `${text}\n[Stopped reading after 1 MB]`
  }
  return text + decoder.decode()
}
