import { statfsSync } from "node:fs"
import { dirname } from "node:path"
import { DURATIONS } from "@reins/protocol"
import { orNull } from "../paths/real-location"
import { entryAt } from "./entry"
import type { KeptIndex } from "./kept-index"
import { onDisk } from "./names"
import { breathe } from "./pace"
import { keptAt } from "./packed"
import { removeTree } from "./remove-tree"

/** A disk is short of space below the smaller of these. */
const SHORT_BYTES = 2 ** 30
const SHORT_SHARE = 0.05
/** How long the computer can list and undo what landed. Moves need no kept file. */
export const HISTORY_MS = 3 * DURATIONS.keptFiles

export function isShortOfSpace(folder: string): boolean {
  const disk = orNull(() => statfsSync(onDisk(folder)))
  if (!disk) return false
  return disk.bavail * disk.bsize < Math.min(SHORT_BYTES, disk.blocks * disk.bsize * SHORT_SHARE)
}

/**
 * Removes old versions of files that still exist, for as long as their disk is short of space.
 * Something's only copy stays. Gives the agents whose they were.
 */
export async function dropSpareVersions(kept: KeptIndex): Promise<Set<string>> {
  const agents = new Set<string>()
  for (const row of kept.spare()) {
    await breathe()
    const at = keptAt(row.slot)
    if (!at || !isShortOfSpace(dirname(at)) || !orNull(() => entryAt(row.path))?.size) continue
    await removeTree(at)
    kept.remove(row)
    agents.add(row.agentId)
  }
  return agents
}
