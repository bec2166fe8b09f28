import { X509Certificate } from "node:crypto"
import { readFileSync } from "node:fs"
import { createSecureContext } from "node:tls"
import type { Settings } from "../settings"
import { localAddresses } from "./names"

const MONTH = 30 * 24 * 60 * 60_000

export interface Certificates {
  /** The name or address to give to phones. */
  host: string
  authority: { pem: string; fingerprint: string } | null
  /** The certificate to serve now. It is the same object for as long as nothing has changed. */
  current(): Promise<{ cert: string; key: string }>
}

/** The files are read again from time to time, so renewing them needs no restart. */
function givenCertificates(certPath: string, keyPath: string): Certificates {
  let pair = { cert: "", key: "" }
  function read() {
    try {
      const found = { cert: readFileSync(certPath, "utf8"), key: readFileSync(keyPath, "utf8") }
      if (found.cert === pair.cert && found.key === pair.key) return pair
      createSecureContext(found)
      return (pair = found)
    } catch (error) {
      throw new Error(`Cannot use REINS_TLS_CERT and REINS_TLS_KEY: ${(error as Error).message}`)
    }
  }
  const { subjectAltName = "" } = new X509Certificate(read().cert)
  const name =
    /DNS:(?!localhost\b)([^*,\s]+)/.exec(subjectAltName) ??
    /IP Address:([\d.]+)(?:,|$)/.exec(subjectAltName)
  return { host: name?.[1] ?? localAddresses()[0]!, authority: null, current: async () => read() }
}

export async function ownCertificates(
  dataFolder: string,
  findAddresses = localAddresses,
): Promise<Certificates> {
  const { loadAuthority } = await import("./authority")
  const { issue, ...authority } = await loadAuthority(dataFolder)
  let issued: { basis: string; pair: { cert: string; key: string } } | undefined
  return {
    host: findAddresses()[0]!,
    authority,
    async current() {
      const addresses = findAddresses()
      const basis = `${Math.floor(Date.now() / MONTH)} ${addresses.join()}`
      if (issued?.basis !== basis) issued = { basis, pair: await issue(addresses) }
      return issued.pair
    },
  }
}

export async function certificatesFor(
  dataFolder: string,
  settings: Settings,
): Promise<Certificates> {
  const { REINS_TLS_CERT: cert, REINS_TLS_KEY: key } = settings
  return cert && key ? givenCertificates(cert, key) : ownCertificates(dataFolder)
}
