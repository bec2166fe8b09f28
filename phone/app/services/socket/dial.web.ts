import { BEARER_SUBPROTOCOL, SUBPROTOCOL } from "@reins/protocol"

export function dial(url: string, token: string): WebSocket {
  return new WebSocket(url, [SUBPROTOCOL, BEARER_SUBPROTOCOL + token])
}
