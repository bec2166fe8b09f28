import { fileURLToPath } from "node:url"
import { ensurePrivateFolder } from "@reins/disk"
import { startRelay } from "@reins/relay"
import { DEFAULT_PORT, relayFolder, rememberLocalRelay } from "../pairing/local-relay"
import { reinsHome } from "../state/home"
import { shutdownAsked } from "../processes/shutdown"

export { backupRelay, Keeper } from "@reins/relay"

export interface RelayOptions {
  port?: number
  lan?: boolean
}

type OpenRelay = Awaited<ReturnType<typeof startRelay>>

export async function openRelay(home: string, { port = DEFAULT_PORT, lan }: RelayOptions) {
  const relay = await startRelay({
    dataFolder: relayFolder(ensurePrivateFolder(home)),
    // The build puts the app beside the bundled code.
    webFolder: fileURLToPath(new URL("web", import.meta.url)),
    port,
    lan,
  }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== "EADDRINUSE") throw error
    throw new Error(`Port ${port} is in use. Is Reins running already? Choose another with --port.`)
  })
  rememberLocalRelay(home, relay.localUrl)
  return relay
}

export async function announce({ url, authority }: OpenRelay): Promise<void> {
  console.log(`\nReins is at ${url}\n`)
  const { toString: draw } = (await import("qrcode")).default
  console.log(await draw(url, { type: "terminal", small: true }))
  if (!authority) return
  if (new URL(url).hostname === "127.0.0.1") {
    console.log(`This computer has no private IPv4 address, so no phone can reach that one. Join a home
network or a VPN, or set REINS_TLS_CERT, REINS_TLS_KEY and REINS_PUBLIC_URL.
`)
  }
  console.log(`The first time on each phone, trust this relay's certificate:
  1. Open ${url}/reins-ca.pem, and pass the browser's warning this once.
  2. iPhone: install the profile in Settings > General > VPN & Device Management, then turn
     it on in Settings > General > About > Certificate Trust Settings.
     Android: Settings > Security > Encryption & credentials > Install a certificate > CA.
  3. Check that the certificate's SHA-256 fingerprint is
     ${authority.fingerprint}
  It can vouch only for this computer and private addresses, never for a site on the internet.
`)
}

export async function serveRelay(options: RelayOptions): Promise<void> {
  const shutdown = shutdownAsked()
  const relay = await openRelay(reinsHome(), options)
  await announce(relay)
  await shutdown
  await relay.close()
  process.exit(0)
}
