import { X509Certificate } from "node:crypto"
import { fetchText } from "../link/http"

/** An address as typed. Without a scheme it is HTTPS, except on this computer. */
export function parseRelayUrl(typed: string): string {
  const address = typed.trim()
  const scheme = /^(localhost|127\.[\d.]+|\[::1\])(:|\/|$)/i.test(address) ? "http" : "https"
  const url = URL.parse(address.includes("://") ? address : `${scheme}://${address}`)
  if (!url || !/^https?:$/.test(url.protocol)) {
    throw new Error(`"${typed}" is not a relay's address, such as https://192.168.1.20:7346.`)
  }
  return url.origin + url.pathname.replace(/\/+$/, "")
}

/** Nothing secret is sent, and only the fingerprint decides whether the answer is believed. */
export async function fetchAuthority(relayUrl: string, fingerprint: string): Promise<string> {
  const { status, body } = await fetchText("the relay", relayUrl, "/reins-ca.pem", {
    connect: { rejectUnauthorized: false },
  })
  if (status !== 200)
    throw new Error(`The relay at ${relayUrl} has no certificate authority of its own.`)
  const authority = new X509Certificate(body)
  const plain = (hex: string) => hex.replace(/[\s:]/g, "").toLowerCase()
  if (plain(authority.fingerprint256) !== plain(fingerprint)) {
    throw new Error(`The certificate at ${relayUrl} does not match the fingerprint. Not paired.`)
  }
  // Only the certificate that was checked, whatever else the answer held.
  return authority.toString()
}
