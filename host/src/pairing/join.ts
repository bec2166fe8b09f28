import { randomUUID } from "node:crypto"
import { existsSync, readFileSync } from "node:fs"
import { hostname } from "node:os"
import { join } from "node:path"
import { ensurePrivateFolder, writePrivateFile } from "@reins/disk"
import { LIMITS } from "@reins/protocol"
import { callRelay, type RelayAddress } from "../link/call-relay"
import { withDaemon } from "../local/client"
import { OS } from "../platform"
import { readPairing, writePairing, type Pairing } from "../state/pairing-file"
import { deletedAgentsOf } from "./farewell"

export const machineIdPath = (home: string) => join(home, "machine-id")

function machineId(home: string): string {
  const path = machineIdPath(ensurePrivateFolder(home))
  if (!existsSync(path)) writePrivateFile(path, randomUUID())
  return readFileSync(path, "utf8").trim()
}

export const defaultHostName = () => hostname().split(".")[0]!.slice(0, LIMITS.nameChars)

/** Pairing again is the cure for a damaged file, so that must not stop it. */
export function earlierPairing(home: string): Pairing | null {
  try {
    return readPairing(home)
  } catch {
    return null
  }
}

/** Uses the code up, stores the pairing, and leaves the account that this computer was in. */
export async function joinAccount(
  home: string,
  relay: RelayAddress,
  code: string,
  name: string,
  rename = false,
): Promise<Pairing> {
  const before = earlierPairing(home)
  const input = { code, name, rename, os: OS, machineId: machineId(home) } as const
  const { token, host, email } = await callRelay(relay, "POST /pairing/host", { input })
  const leaves = before !== null && before.hostId !== host.id
  const pairing = {
    ...relay,
    token,
    email,
    hostId: host.id,
    hostName: host.name,
    userId: host.userId,
    // The daemon may not have run since the account before that one, either.
    ...(leaves && {
      deletedAgentIds: [...(before.deletedAgentIds ?? []), ...(await deletedAgentsOf(before))],
    }),
  }
  writePairing(home, pairing)
  // First, so that the daemon says why its agents stop. It also watches the file, so this may fail.
  await withDaemon(home, (daemon) => daemon.call("paired", {})).catch(() => {})
  if (leaves) {
    // Its relay may be gone for good, which is no reason to stay.
    await callRelay(before, "DELETE /host").catch(() => {})
  }
  return pairing
}
