import type { Socket } from "node:net"
import ipaddr from "ipaddr.js"
import type { Relay } from "../core/relay"

/** Whether a token on this connection would cross the network in the clear, with HTTPS on offer. */
export function isExposed(relay: Relay, socket: Socket): boolean {
  if (!relay.secured || "encrypted" in socket) return false
  const address = socket.remoteAddress ?? ""
  return !ipaddr.isValid(address) || ipaddr.process(address).range() !== "loopback"
}
