import { createHash } from "node:crypto"
import { lookup } from "node:dns/promises"
import { readdirSync, readFileSync, readlinkSync, realpathSync, statSync } from "node:fs"
import { basename, dirname, join } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"
import type { Action } from "@reins/protocol"
import { hostNamesOf, isPrivateAddress, type HostProbe } from "@reins/rules"

/** DNS answers by name. Empty for a name that does not resolve. */
export type Addresses = Map<string, string[]>

const DNS_PATIENCE_MS = 3000
const MOST_LINKS = 40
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
    realPath: (path) => realPath(path, MOST_LINKS),
    kindOf: (path) => orNull(() => (statSync(path).isDirectory() ? "folder" : "file")),
    hashOf: (path) => orNull(() => hashOf(path)),
    list: (folder) =>
      (orNull(() => readdirSync(folder, { withFileTypes: true })) ?? []).map((entry) => ({
        name: entry.name,
        kind: entry.isSymbolicLink() ? "link" : entry.isDirectory() ? "folder" : "file",
      })),
    resolvesPrivately: (name) => addresses.get(name)?.some(isPrivateAddress) ?? false,
  }
}

/** Walks down from the root, since `realpath` gives up on a dangling link or a missing name. */
function realPath(path: string, linksLeft: number): string {
  const whole = orNull(() => realpathSync.native(path))
  if (whole) return whole
  let reached = "/"
  const names = path.split("/").reverse()
  for (let name; (name = names.pop()) !== undefined;) {
    const next = join(reached, name)
    const target = linksLeft > 0 ? orNull(() => readlinkSync(next)) : null
    if (target === null) {
      reached = next
      continue
    }
    linksLeft--
    if (target.startsWith("/")) reached = "/"
    names.push(...target.split("/").reverse())
  }
  // On a disk that ignores letter case, this gives the folder's own spelling.
  return join(
    orNull(() => realpathSync.native(dirname(reached))) ?? dirname(reached),
    basename(reached),
  )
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

function orNull<Value>(look: () => Value): Value | null {
  try {
    return look()
  } catch {
    return null
  }
}
