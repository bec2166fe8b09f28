// Which deleted files have an identical one that stays.
import { createHash } from "node:crypto"
import { digestOf, reading, sameContent } from "./content"
import { byPath, deletesFile, movedAwayIn, type Edit } from "./edit"
import { alike, TreeReader, type Entry } from "./entry"
import { breathe } from "./pace"
import { survey } from "./survey"

const GLANCE_BYTES = 1024

/** A file that stays. Its content is now at `at`. */
interface Stayer {
  path: string
  at: string
  entry: Entry
  digest?: string
}

/** The copies that are no part of the changes, as they were found. */
export type Witnesses = Map<string, Entry>

/** Sets `copy` on each edit that deletes a file. */
export async function findCopies(edits: Edit[], folders: string[], signal?: AbortSignal) {
  const witnesses: Witnesses = new Map()
  const movedAway = movedAwayIn(edits)
  const deletes = edits.filter((edit) => deletesFile(edit, movedAway))
  for (const edit of deletes) edit.copy = null
  const sizes = new Set(deletes.map(({ before }) => before!.size))
  sizes.delete(0)
  if (sizes.size === 0) return witnesses

  const all = byPath(edits)
  const stayers: Stayer[] = []
  const consider = (path: string, entry: Entry) => {
    if (sizes.has(entry.size) && !all.has(path)) stayers.push({ path, at: path, entry })
  }
  await survey(folders, consider, signal)
  // One that takes another's name is left out, since the owner may yet keep that other.
  for (const { path, before, after, source, from } of edits) {
    if (before || after?.type !== "file" || !sizes.has(after.size)) continue
    stayers.push({ path, at: source ?? from!, entry: after })
  }

  const byGlance = new Map<string | undefined, Stayer[]>()
  for (const stayer of stayers) {
    await breathe(signal)
    const glance = await glanceAt(stayer.at)
    if (glance && !byGlance.get(glance)?.push(stayer)) byGlance.set(glance, [stayer])
  }
  const sizesLeft = new Set(stayers.map(({ entry }) => entry.size))
  const byDigest = new Map<Stayer[], Map<string | undefined, Stayer>>()
  const copyOf = async ({ path, before }: Edit) => {
    const likely = sizesLeft.has(before!.size) && byGlance.get(await glanceAt(path))
    if (!likely) return
    if (await sameContent(path, likely[0]!.at, before!, signal)) return likely[0]
    if (likely.length === 1) return
    if (!byDigest.has(likely)) {
      const digests = new Map<string | undefined, Stayer>()
      for (const one of likely) digests.set(await digestOf(one.at, one.entry, signal), one)
      digests.delete(undefined)
      byDigest.set(likely, digests)
    }
    return byDigest.get(likely)!.get(await digestOf(path, before!, signal))
  }
  for (const edit of deletes) {
    await breathe(signal)
    const copy = await copyOf(edit)
    if (!copy) continue
    edit.copy = copy.path
    if (!all.has(copy.path)) witnesses.set(copy.path, copy.entry)
  }
  return witnesses
}

/** Tells nearly all files of one size apart. */
const glanceAt = (path: string) =>
  reading(path, ({ size, slice }) => {
    const hash = createHash("md5").update(String(size))
    const starts = [0, Math.floor(size / 2), Math.max(0, size - GLANCE_BYTES)]
    for (const start of starts) hash.update(slice(start, GLANCE_BYTES))
    return hash.digest("base64")
  }).catch(() => undefined)

/** The first copy that was shown as staying, and is no longer as it was. */
export async function firstLostCopy(edits: Edit[], witnesses: Witnesses) {
  const tree = new TreeReader()
  for (const { copy } of witnesses.size > 0 ? edits : []) {
    const found = copy && witnesses.get(copy)
    if (!found) continue
    await breathe()
    const now = tree.at(copy)
    if (!alike(now, found) || now!.ctime !== found.ctime) return copy
  }
}
