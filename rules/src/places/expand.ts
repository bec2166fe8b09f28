import { Glob } from "../patterns/glob"
import { BELOW, NAME, UNKNOWN } from "../patterns/marks"
import type { HostProbe } from "../types"
import { isKeyPath, mayBeGuardedName } from "./guarded"
import { knownFolderOf } from "./paths"

/** How many folder entries one decision may still look at. */
export interface Budget {
  entries: number
}

/** Opening a folder takes about as long as looking at this many entries. */
const COST_OF_LISTING = 5

const MOST_KEYS = 16

interface DiskMatch {
  path: string
  isLink: boolean
}

/** What a path with marks stands for on the disk; null when that is unknown or too much. */
export function expandOnDisk(path: string, probe: HostProbe, budget: Budget): DiskMatch[] | null {
  if (path.includes(UNKNOWN)) return null
  const start = knownFolderOf(path)
  if (start === path) return [{ path, isLink: false }]
  const names = path.slice(start.length).split("/").filter(Boolean)
  const matches: DiskMatch[] = []
  const pending = [{ folder: start, depth: 0, viaLink: false }]
  const walksTree = path.includes(BELOW)
  const whole = new Glob(path, "path")
  const globs = names.map((name) => new Glob(name, "path"))
  for (let next = pending.pop(); next; next = pending.pop()) {
    const { folder, depth, viaLink } = next
    budget.entries -= COST_OF_LISTING
    if (budget.entries < 0) return null
    for (const entry of probe.list(folder)) {
      if (--budget.entries < 0) return null
      const name = entry.name.normalize("NFC")
      const found = `${folder === "/" ? "" : folder}/${name}`
      const isLink = viaLink || entry.kind === "link"
      const hidden = name[0] === "." && names[depth]?.[0] === NAME
      if (!walksTree && (hidden || !globs[depth]?.matches(name))) continue
      if (walksTree ? whole.matches(found) : depth === names.length - 1) {
        matches.push({ path: found, isLink })
      }
      const descends = walksTree
        ? entry.kind === "folder"
        : entry.kind !== "file" && depth < names.length - 1
      if (descends) pending.push({ folder: found, depth: depth + 1, viaLink: isLink })
    }
  }
  return matches
}

/** The first few keys that lie under a folder; null when there is too much to look through. */
export function findKeys(start: string, probe: HostProbe, budget: Budget): string[] | null {
  const keys: string[] = []
  const pending = [start]
  for (let folder = pending.pop(); folder && keys.length < MOST_KEYS; folder = pending.pop()) {
    const entries = probe.list(folder)
    budget.entries -= COST_OF_LISTING + entries.length
    if (budget.entries < 0) return null
    for (const { name, kind } of entries) {
      if (mayBeGuardedName(name) && isKeyPath(`${folder}/${name}`)) keys.push(`${folder}/${name}`)
      // Packages ship sample keys, which are not the owner's.
      else if (kind === "folder" && name !== "node_modules") pending.push(`${folder}/${name}`)
    }
  }
  return keys.slice(0, MOST_KEYS)
}
