import { randomUUID } from "node:crypto"
import { existsSync, readFileSync, writeFileSync } from "node:fs"
import { hostname } from "node:os"
import { join } from "node:path"
import { LIMITS } from "@reins/protocol"
import { callRelay, type RelayAddress } from "../link/call-relay"
import { ensurePrivateFolder } from "../state/home"
import { OS } from "../platform"
import { writePairing, type Pairing } from "../state/pairing-file"

export const machineIdPath = (home: string) => join(home, "machine-id")

function machineId(home: string): string {
  const path = machineIdPath(ensurePrivateFolder(home))
  if (!existsSync(path)) writeFileSync(path, randomUUID(), { mode: 0o600, flush: true })
  return readFileSync(path, "utf8").trim()
}

export const defaultHostName = () => hostname().split(".")[0]!.slice(0, LIMITS.nameChars)

/** Uses the code up, and stores the pairing. */
export async function joinAccount(
  home: string,
  relay: RelayAddress,
  code: string,
  name: string,
): Promise<Pairing> {
  const input = { code, name, os: OS, machineId: machineId(home) } as const
  const { token, host, email } = await callRelay(relay, "POST /pairing/host", { input })
  const pairing = {
    ...relay,
    token,
    email,
    hostId: host.id,
    hostName: host.name,
    userId: host.userId,
  }
  writePairing(home, pairing)
  return pairing
}
