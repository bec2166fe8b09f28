import { once } from "node:events"
import { request as plainRequest, type IncomingMessage } from "node:http"
import { request as secureRequest, type RequestOptions } from "node:https"
import { text } from "node:stream/consumers"
import { DURATIONS } from "@reins/protocol"

/** On node:https, because the global fetch cannot be given an authority to trust. */
export async function fetchText(
  serverName: string,
  baseUrl: string,
  path: string,
  { body, ...options }: RequestOptions & { body?: string },
): Promise<{ status: number; body: string }> {
  const url = new URL(baseUrl.replace(/\/+$/, "") + path)
  const send = url.protocol === "https:" ? secureRequest : plainRequest
  try {
    const request = send(url, { ...options, signal: AbortSignal.timeout(DURATIONS.restTimeout) })
    const [response] = (await once(request.end(body), "response")) as [IncomingMessage]
    return { status: response.statusCode!, body: await text(response) }
  } catch (cause) {
    const { name, message, code } = cause as NodeJS.ErrnoException
    const why = name === "AbortError" ? "no answer in 10 s" : message || code
    throw new Error(`Cannot reach ${serverName} at ${baseUrl} (${why}).`, { cause })
  }
}
