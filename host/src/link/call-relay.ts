import { Refusal, type ErrorBody, type Routes } from "@reins/protocol"
import { fetchText } from "./http"

export interface RelayAddress {
  relayUrl: string
  /** The relay's own authority, in PEM. */
  ca?: string
  token?: string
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
  const response = await fetchText("the relay", relayUrl, path + query, {
    method,
    connect: { ca },
    headers,
    body,
  })
  if (!response.body.startsWith("{")) throw new Error(`${relayUrl} is not a Reins relay.`)
  const answer: unknown = JSON.parse(response.body)
  if (response.status < 300) return answer as Routes[Name]["output"]
  const { code, message } = answer as ErrorBody
  throw new Refusal(code, message)
}
