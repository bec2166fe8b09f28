import { once } from "node:events"
import { request as plainRequest, type IncomingMessage } from "node:http"
import { request as secureRequest } from "node:https"
import { json } from "node:stream/consumers"
import {
  DURATIONS,
  type Display,
  type ErrorBody,
  type HostRoutes,
  type Page,
} from "@reins/protocol"
import type { Pairing } from "../pairing/pairing-file"

export async function listDisplays(pairing: Pairing | null): Promise<Display[]> {
  return ((await callRelay(pairing, "GET", "/host/displays")) as Page<Display>).items
}

export async function putDisplayItem(
  pairing: Pairing | null,
  displayId: string,
  item: HostRoutes["PUT /host/displays/:id/item"]["input"],
): Promise<void> {
  await callRelay(pairing, "PUT", `/host/displays/${encodeURIComponent(displayId)}/item`, item)
}

async function callRelay(pairing: Pairing | null, method: string, path: string, body?: object) {
  if (!pairing) throw new Error("This computer is not paired, so it has no displays.")
  const url = new URL(pairing.relayUrl.replace(/\/+$/, "") + path)
  const request = (url.protocol === "https:" ? secureRequest : plainRequest)(url, {
    method,
    ca: pairing.ca,
    signal: AbortSignal.timeout(DURATIONS.restTimeout),
    headers: {
      authorization: `Bearer ${pairing.token}`,
      ...(body && { "content-type": "application/json" }),
    },
  })
  request.end(body && JSON.stringify(body))
  const [response] = (await once(request, "response")) as [IncomingMessage]
  const answer = await json(response)
  if (response.statusCode! >= 400) throw new Error((answer as ErrorBody).message)
  return answer
}
