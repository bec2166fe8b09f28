import { BlockList, type Socket } from "node:net"
import type { Relay } from "../relay"

const loopback = new BlockList()
loopback.addSubnet("127.0.0.0", 8)
loopback.addAddress("::1", "ipv6")

/** Whether a token on this connection would cross the network in the clear, with HTTPS on offer. */
export function isExposed(relay: Relay, socket: Socket): boolean {
  if (!relay.surroundings.secured || "encrypted" in socket) return false
  const address = socket.remoteAddress ?? ""
  return !loopback.check(address, address.includes(":") ? "ipv6" : "ipv4")
}
