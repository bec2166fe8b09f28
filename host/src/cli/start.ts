import { existsSync } from "node:fs"
import { createInterface } from "node:readline"
import { parsePairingLink } from "@reins/protocol"
import { startDaemon, type Daemon } from "../daemon/daemon"
import { callRelay } from "../link/call-relay"
import { daemonStatus } from "../local/client"
import { defaultHostName, joinAccount } from "../pairing/join"
import { readPairing, writePairing } from "../state/pairing-file"
import { reinsHome } from "../state/home"
import { setupPath } from "../state/setup-file"
import { announce, openRelay, type RelayOptions } from "./serve-relay"
import { shutdownAsked } from "../processes/shutdown"
import { startDemoWhenPaired } from "./start-demo"

export type StartOptions = RelayOptions & { demo?: boolean }

const LOOK_EVERY_MS = 1000

const FIRST_STEPS = `  1. Open that address and enter your email. The sign-in code is printed here, or mailed
     to you when SMTP_URL is set.
  2. The app then shows a pairing code. Type it here and press Enter.
`

export async function start(options: StartOptions): Promise<void> {
  const home = reinsHome()
  const shutdown = shutdownAsked()
  if (await daemonStatus(home)) throw new Error(`Reins is already running for ${home}.`)

  const relay = await openRelay(home, options)
  const paired = await repointPairing(home, relay.localUrl)
  const daemon = await startDaemon({ home })

  await announce(relay)
  if (!options.lan) console.log("To reach it from a phone on this Wi-Fi, start it with --lan.\n")
  const { email, relayUrl } = daemon.status()
  if (paired) console.log(`This computer is paired with ${email}. Ctrl-C stops everything.`)
  else console.log(FIRST_STEPS)
  if (relayUrl && relayUrl !== relay.localUrl) {
    console.log(`Until then, this computer stays paired with ${email} at ${relayUrl}.`)
  }

  if (!existsSync(setupPath(home))) {
    console.log("To make agents of your own in the app, run reins setup in another terminal.\n")
  }

  const stopListening = pairFromTerminal(home, relay.localUrl, daemon)
  if (options.demo) void startDemoWhenPaired(home, daemon)

  await shutdown
  console.log("\nStopping.")
  stopListening()
  await daemon.close()
  await relay.close()
  process.exit(0)
}

/** Whether this relay knows the computer. If so the pairing follows it, to a new port too. */
async function repointPairing(home: string, relayUrl: string): Promise<boolean> {
  const pairing = readPairing(home)
  if (!pairing) return false
  const known = await callRelay({ relayUrl, token: pairing.token }, "GET /host/displays").then(
    () => true,
    () => false,
  )
  if (known && pairing.relayUrl !== relayUrl) writePairing(home, { ...pairing, relayUrl })
  return known
}

/** Takes a code whenever one is needed, also after an Unpair. Returns the way to stop. */
function pairFromTerminal(home: string, relayUrl: string, daemon: Daemon): () => void {
  const pairedHere = () => {
    const status = daemon.status()
    return status.link !== "revoked" && status.relayUrl === relayUrl
  }
  const input = createInterface({ input: process.stdin })
  // Reading the terminal suspends a background job, and its agents with it.
  const listenIfNeeded = () => (pairedHere() ? input.pause() : input.resume())
  const watch = setInterval(listenIfNeeded, LOOK_EVERY_MS)
  input.once("close", () => clearInterval(watch))
  input.on("line", (line) => {
    if (pairedHere() || !line.trim()) return
    void pairWithTyped(home, relayUrl, line, daemon.status().hostName ?? defaultHostName())
  })
  listenIfNeeded()
  return () => input.close()
}

async function pairWithTyped(home: string, relayUrl: string, line: string, name: string) {
  const code = parsePairingLink(line)?.code
  try {
    if (!code) throw new Error("A pairing code is 8 letters and digits, shown in the app")
    const { email, hostName } = await joinAccount(home, { relayUrl }, code, name)
    console.log(`Paired "${hostName}" with ${email}. Ctrl-C stops everything.`)
  } catch (error) {
    console.log(`Not paired: ${(error as Error).message}\nType the code again.`)
  }
}
