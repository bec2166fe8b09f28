import { createHash } from "node:crypto"
import { lookup } from "node:dns/promises"
import { readdirSync, readFileSync, statSync } from "node:fs"
import { setTimeout as sleep } from "node:timers/promises"
import type { Action } from "@reins/protocol"
import { hostNamesOf, isPrivateAddress, type HostProbe } from "@reins/rules"
import { orNull, realLocation } from "../paths/real-location"

/** DNS answers by name. Empty for a name that does not resolve. */
export type Addresses = Map<string, string[]>

const DNS_PATIENCE_MS = 3000
/** Reading more would hold up every other agent. */
const LARGEST_HASHED_BYTES = 4n * 1024n * 1024n

export async function resolveNames(action: Action): Promise<Addresses> {
  const resolveOne = async (name: string): Promise<[string, string[]]> => {
    const answers = await Promise.race([
      lookup(name, { all: true }).catch(() => []),
      sleep(DNS_PATIENCE_MS, [], { ref: false }),
    ])
    return [name, answers.map(({ address }) => address)]
  }
  return new Map(await Promise.all(hostNamesOf(action).map(resolveOne)))
}

/** This computer's disk as it is now, and the given DNS answers. */
export function probeHost(addresses: Addresses = new Map()): HostProbe {
  return {
    realPath: realLocation,
    kindOf: (path) => orNull(() => (statSync(path).isDirectory() ? "folder" : "file")),
    hashOf: (path) => orNull(() => hashOf(path)),
    list: (folder) =>
      (orNull(() => readdirSync(folder, { withFileTypes: true })) ?? []).map((entry) => ({
        name: entry.name,
        kind: entry.isSymbolicLink() ? "link" : entry.isDirectory() ? "folder" : "file",
      })),
    // macOS ships bash 3.2.
    bashIsModern: () => process.platform === "linux",
    resolvesPrivately: (name) => addresses.get(name)?.some(isPrivateAddress) ?? false,
  }
}

function hashOf(path: string): string | null {
  const stats = statSync(path, { bigint: true })
  // Reading a pipe or a device could block for good.
  if (!stats.isFile()) return null
  // No write leaves a file's change time as it was.
  const identity =
    stats.size > LARGEST_HASHED_BYTES
      ? `${stats.ino}:${stats.size}:${stats.ctimeNs}`
      : readFileSync(path)
  return createHash("sha256").update(identity).digest("hex")
}
