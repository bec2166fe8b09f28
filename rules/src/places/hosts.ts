const SCHEME = /^[a-z][a-z\d+.-]*:\/\//i
/** The URL parser reads these as having a host even without the slashes. */
const WEB_SCHEME = /^(?:https?|wss?|ftp):(?!\d+(?:\/|$))/i
const LOCAL_NAME = /(?:^|\.)(?:localhost|localdomain|local|lan|home|internal|home\.arpa)$|^[^.]*$/

export interface Endpoint {
  name: string
  /** The name, with its port unless that is the default: what patterns match. */
  target: string
}

function parseUrl(text: string): URL | null {
  try {
    return new URL(text)
  } catch {
    return null
  }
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
  return { name, target: port ? `${name}:${port}` : name }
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

function isPrivateV4(first: number, second: number): boolean {
  return (
    [0, 10, 127].includes(first) ||
    first >= 224 ||
    (first === 100 && second >= 64 && second < 128) ||
    (first === 169 && second === 254) ||
    (first === 172 && second >= 16 && second < 32) ||
    (first === 192 && second === 168) ||
    (first === 198 && (second === 18 || second === 19))
  )
}

/** Whether an IPv4 or IPv6 address is loopback, private, link-local or otherwise not public. */
export function isPrivateAddress(address: string): boolean {
  const v4 = /^(\d+)\.(\d+)\.\d+\.\d+$/.exec(address)
  if (v4) return isPrivateV4(Number(v4[1]), Number(v4[2]))
  if (!address.includes(":")) return false
  const v6 = endpointOf(address[0] === "[" ? address : `[${address}]`)?.name ?? ""
  const embedded = /^\[(?:::ffff:|64:ff9b::|2002:)([\da-f]+):/.exec(v6)?.[1]
  if (embedded) return isPrivateV4(parseInt(embedded, 16) >> 8, parseInt(embedded, 16) & 255)
  return !/^\[[23][\da-f]{3}:/.test(v6)
}

export const isAddress = (name: string) => /^\[|^[\d.]+$/.test(name)

export function isPrivateHost(name: string): boolean {
  return isAddress(name) ? isPrivateAddress(name) : LOCAL_NAME.test(name)
}
