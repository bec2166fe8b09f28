import { statSync } from "node:fs"
import { createInterface } from "node:readline"
import { parsePairingLink, type PairingLink } from "@reins/protocol"
import { callRelay, type RelayAddress } from "../link/call-relay"
import { daemonStatus } from "../local/client"
import { defaultHostName, earlierPairing, joinAccount } from "../pairing/join"
import { DEFAULT_PORT, localRelayUrl } from "../pairing/local-relay"
import type { Pairing } from "../state/pairing-file"
import { fetchAuthority, parseRelayUrl } from "../pairing/relay-address"
import { reinsHome } from "../state/home"

export interface PairOptions {
  relay?: string
  name?: string
  fingerprint?: string
  yes?: boolean
}

const UNTRUSTED = /SELF_SIGNED|UNABLE_TO_(VERIFY|GET_ISSUER)/

export async function pair(given: string, options: PairOptions): Promise<void> {
  const home = reinsHome()
  const link = await readLink(given)
  const before = earlierPairing(home)
  const relay = await findRelay(home, link, options, before)
  const email = await accountOf(relay, link.code)

  console.log(`This code joins the account of ${email} at ${relay.relayUrl}.`)
  console.log("That account will approve, instruct and stop the agents on this computer.")
  if (before && before.email !== email) {
    console.log(
      `It replaces ${before.email}: running agents stop, and lose their rules, memory, standing instructions and schedules.`,
    )
  }
  if (!options.yes && !(await confirm("Pair this computer? [y/N] "))) {
    console.log("Not paired.")
    process.exitCode = 1
    return
  }

  const name = options.name ?? before?.hostName ?? defaultHostName()
  const { hostName } = await joinAccount(home, relay, link.code, name, options.name !== undefined)
  console.log(`Paired as "${hostName}".`)
  if (!(await daemonStatus(home))) console.log("Start the daemon with: reins host")
}

async function readLink(given: string): Promise<PairingLink> {
  const typed = parsePairingLink(given)
  if (typed) return typed
  if (!statSync(given, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`"${given}" is not an 8-character pairing code, a QR code's text or a picture.`)
  }
  const { readQrCodes } = await import("../pairing/read-qr")
  const pictured = (await readQrCodes(given)).map(parsePairingLink).find(Boolean)
  if (!pictured) throw new Error(`${given} shows no pairing QR code. Use a PNG or JPEG picture.`)
  return pictured
}

async function findRelay(
  home: string,
  link: PairingLink,
  options: PairOptions,
  before: Pairing | null,
): Promise<RelayAddress> {
  const known = before?.relayUrl ?? localRelayUrl(home) ?? `127.0.0.1:${DEFAULT_PORT}`
  const relayUrl = parseRelayUrl(options.relay ?? link.relay ?? known)
  const fingerprint = options.fingerprint ?? link.caFingerprint
  if (fingerprint && relayUrl.startsWith("https:")) {
    return { relayUrl, ca: await fetchAuthority(relayUrl, fingerprint) }
  }
  return { relayUrl, ca: before?.relayUrl === relayUrl ? before.ca : undefined }
}

async function accountOf(relay: RelayAddress, code: string): Promise<string> {
  const { email, target } = await callRelay(relay, "POST /pairing/peek", { input: { code } }).catch(
    (error: Error) => {
      if (!UNTRUSTED.test((error.cause as NodeJS.ErrnoException | undefined)?.code ?? ""))
        throw error
      throw new Error(
        `${error.message} Give the QR code's text or a picture of it in place of the code, ` +
          "or add --fingerprint with the value that the relay printed.",
      )
    },
  )
  if (target !== "host") throw new Error(`That code is for a ${target}. Choose Pair a computer.`)
  return email
}

async function confirm(question: string): Promise<boolean> {
  process.stdout.write(question)
  for await (const answer of createInterface({ input: process.stdin })) {
    process.stdin.destroy()
    return /^y(es)?$/i.test(answer.trim())
  }
  throw new Error("There was no answer to read. Add --yes to pair without asking.")
}
