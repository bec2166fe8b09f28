// On a disk that ignores letter case, `A.txt` finds `a.txt`. That matters where one becomes the other.
import { readdirSync } from "node:fs"
import { basename, dirname } from "node:path"
import type { Edit } from "./edit"
import { fromDisk, onDisk } from "./names"

export const caseless = (path: string) => path.normalize().toLowerCase()

/** Whether its folder lists it by just this name. */
export const isSpelled = (path: string) =>
  readdirSync(onDisk(dirname(path)), "latin1").some((name) => fromDisk(name) === basename(path))

/** Under any spelling. For a second, a FUSE disk still finds a file that went under another one. */
export const isListed = (path: string) =>
  readdirSync(onDisk(dirname(path)), "latin1").some(
    (name) => caseless(fromDisk(name)) === caseless(basename(path)),
  )

/** The paths that differ from another edit's only in their spelling. */
export function respelledIn(edits: Edit[]): Set<string> {
  const first = new Map<string, string>()
  const respelled = new Set<string>()
  for (const { path } of edits) {
    const other = first.get(caseless(path))
    if (other) respelled.add(other).add(path)
    else first.set(caseless(path), path)
  }
  return respelled
}

/** Whether what is found at one of the `respelled` paths really has the other spelling. */
export const findsOtherSpelling = (path: string, respelled: Set<string>): boolean =>
  respelled.has(path) && (findsOtherSpelling(dirname(path), respelled) || !isSpelled(path))
