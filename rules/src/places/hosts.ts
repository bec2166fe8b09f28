import ipaddr from "ipaddr.js"
import { UNKNOWN, withoutForgedMarks } from "../patterns/marks"

const SCHEME = /^[a-z][a-z\d+.-]*:\/\//i
/** The URL parser reads these as having a host even without the slashes. */
const WEB_SCHEME = /^(?:https?|wss?|ftp):(?!\d+(?:\/|$))/i
const LOCAL_NAME = /(?:^|\.)(?:localhost|localdomain|local|lan|home|internal|home\.arpa)$|^[^.]*$/

export interface Endpoint {
  name: string
  /** The name, with its port unless that is the default: what patterns match. */
  target: string
  /** Resolved, without a trailing slash, and so empty for the root. */
  path: string
  query: string
}

function parseUrl(text: string): URL | null {
  try {
    return new URL(text)
  } catch {
    return null
  }
}

/** Servers differ on whether `..%2f` and `..;` climb, so such a path counts as unknown. */
function plainPath(path: string): string {
  const plain = withoutForgedMarks(unescaped(path))
  return /\.\.(?:%2f|%5c|%3b|[;\\])|(?:%2f|%5c|\\)\.\.|%2e/i.test(plain)
    ? UNKNOWN
    : plain.replace(/\/{2,}/g, "/").replace(/\/$/, "")
}

function unescaped(path: string): string {
  try {
    return decodeURI(path)
  } catch {
    return path
  }
}

/** The path that a network pattern is narrowed to; empty where it takes the whole host. */
export function pathOfPattern(pattern: string): string {
  const path = /\/[^#]*/.exec(pattern.trim().replace(SCHEME, ""))?.[0] ?? ""
  return /^\/\**$/.test(path) ? "" : unescaped(path).replace(/\/$/, "")
}

/** The host of a URL or of a bare `host:port`; null when there is none. */
export function endpointOf(address: string): Endpoint | null {
  const text = address.trim()
  const bare = !SCHEME.test(text) && !WEB_SCHEME.test(text)
  const url = parseUrl(bare ? `https://${text}` : text)
  // The parser normalises a host only under a scheme that it knows.
  const name = url?.hostname && parseUrl(`https://${url.hostname}`)?.hostname.replace(/\.$/, "")
  if (!url || !name) return null
  const port = bare && url.port === "80" ? "" : url.port
  return {
    name,
    target: port ? `${name}:${port}` : name,
    path: plainPath(url.pathname),
    query: url.search,
  }
}

/** A host pattern in the form that targets take. */
export function tidyHostPattern(pattern: string): string {
  const text = pattern.trim()
  const authority = text.replace(SCHEME, "").split("/", 1)[0] ?? ""
  if (!/[*?]/.test(authority)) return endpointOf(text)?.target ?? text.toLowerCase()
  return authority
    .slice(authority.lastIndexOf("@") + 1)
    .toLowerCase()
    .replace(/:(?:80|443)$/, "")
    .replace(/\.(?=:|$)/, "")
    .split(".")
    .map((label) => (/^[ -~]*$|[*?]/.test(label) ? label : (endpointOf(label)?.name ?? label)))
    .join(".")
}

/** The IPv4 address that an IPv6 one stands for, by the kind of address and its first byte there. */
const EMBEDDED_AT: Record<string, number> = { ipv4Mapped: 12, rfc6052: 12, "6to4": 2 }

/** Whether an IPv4 or IPv6 address is loopback, private, link-local or otherwise not public. */
export function isPrivateAddress(text: string): boolean {
  const bare = text.replace(/^\[|\]$/g, "")
  if (!ipaddr.isValid(bare)) return bare.includes(":")
  const address = ipaddr.parse(bare)
  const bytes = address.toByteArray()
  const at = EMBEDDED_AT[address.range()]
  if (at !== undefined) return ipaddr.fromByteArray(bytes.slice(at, at + 4)).range() !== "unicast"
  const isUnassigned = address.kind() === "ipv6" && !address.match(ipaddr.parse("2000::"), 3)
  return isUnassigned || address.range() !== "unicast"
}

export const isAddress = (name: string) => /^\[|^[\d.]+$/.test(name)

export function isPrivateHost(name: string): boolean {
  return isAddress(name) ? isPrivateAddress(name) : LOCAL_NAME.test(name)
}

/** What the hosts of one owner share: `pay.shop.example` and `www.shop.example` are one site. */
export function siteOf(target: string): string {
  if (isAddress(target.replace(/:\d+$/, ""))) return target
  const labels = target.split(".")
  const isUnderCountry = /^(?:com?|org|net|gov|edu|ac|ne|or)\.\w\w$/.test(
    labels.slice(-2).join("."),
  )
  return labels.slice(isUnderCountry ? -3 : -2).join(".")
}
