import { once } from "node:events"
import { request as plainRequest, type IncomingMessage } from "node:http"
import { request as secureRequest, type RequestOptions } from "node:https"
import { text } from "node:stream/consumers"
import { DURATIONS, Refusal, type ErrorBody, type Routes } from "@reins/protocol"

export interface RelayAddress {
  relayUrl: string
  /** The relay's own authority, in PEM. */
  ca?: string
  token?: string
}

export async function fetchFromRelay(
  relayUrl: string,
  path: string,
  options: RequestOptions,
  body?: string,
): Promise<{ ok: boolean; body: string }> {
  const url = new URL(relayUrl.replace(/\/+$/, "") + path)
  const send = url.protocol === "https:" ? secureRequest : plainRequest
  try {
    const request = send(url, { ...options, signal: AbortSignal.timeout(DURATIONS.restTimeout) })
    const [response] = (await once(request.end(body), "response")) as [IncomingMessage]
    return {
      ok: response.statusCode === 200 || response.statusCode === 201,
      body: await text(response),
    }
  } catch (cause) {
    const { name, message, code } = cause as NodeJS.ErrnoException
    const why = name === "AbortError" ? "no answer in 10 s" : message || code
    throw new Error(`Cannot reach the relay at ${relayUrl} (${why}).`, { cause })
  }
}

/** Throws the relay's own refusal as a `Refusal`. */
export async function callRelay<Name extends keyof Routes>(
  { relayUrl, ca, token }: RelayAddress,
  route: Name,
  { id = "", input }: { id?: string; input?: Routes[Name]["input"] } = {},
): Promise<Routes[Name]["output"]> {
  const [method, path] = route.replace(":id", encodeURIComponent(id)).split(" ") as [string, string]
  const inQuery = method === "GET"
  const query = inQuery && input ? `?${new URLSearchParams(input as Record<string, string>)}` : ""
  const body = !inQuery && input ? JSON.stringify(input) : undefined
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(body && { "content-type": "application/json" }),
  }
  const response = await fetchFromRelay(relayUrl, path + query, { method, ca, headers }, body)
  if (!response.body.startsWith("{")) throw new Error(`${relayUrl} is not a Reins relay.`)
  const answer: unknown = JSON.parse(response.body)
  if (response.ok) return answer as Routes[Name]["output"]
  const { code, message } = answer as ErrorBody
  throw new Refusal(code, message)
}
