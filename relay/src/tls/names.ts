import { hostname, networkInterfaces } from "node:os"
import ipaddr from "ipaddr.js"

/** Home networks, VPNs and loopback. An address within these can change under one authority. */
export const PRIVATE_RANGES = [
  ["192.168.0.0", 16],
  ["10.0.0.0", 8],
  ["172.16.0.0", 12],
  ["100.64.0.0", 10],
  ["127.0.0.0", 8],
] as const

function rankOf(address: string): number {
  const parsed = ipaddr.IPv4.parse(address)
  return PRIVATE_RANGES.findIndex(([network, prefix]) =>
    parsed.match(ipaddr.IPv4.parse(network), prefix),
  )
}

const VIRTUAL = /^(docker|br-|veth|virbr|vmnet|vboxnet|bridge|lxc|lxd|podman|cni)/

/** This computer's private addresses, the one a phone most likely reaches first. */
export function localAddresses(interfaces = networkInterfaces()): string[] {
  const ranked = Object.entries(interfaces).flatMap(([name, addresses = []]) =>
    addresses
      .filter(
        ({ family, internal, address }) => family === "IPv4" && !internal && rankOf(address) >= 0,
      )
      .map(({ address }) => ({ address, rank: rankOf(address) + (VIRTUAL.test(name) ? 10 : 0) })),
  )
  return [
    ...new Set([
      ...ranked.sort((a, b) => a.rank - b.rank).map(({ address }) => address),
      "127.0.0.1",
    ]),
  ]
}

export function localNames(): string[] {
  const label = hostname().split(".")[0]?.toLowerCase() ?? ""
  return /^[a-z0-9-]{1,63}$/.test(label) ? ["localhost", `${label}.local`] : ["localhost"]
}
