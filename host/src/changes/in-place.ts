// A file is written where it is when a new one could not stand in for it: it is someone else's, or a
// program is adding to it. Its slot then holds a copy.
import { constants, truncateSync } from "node:fs"
import { open } from "node:fs/promises"
import { eachChunk, isStartOf, reading, sameContent, writeInto, type Content } from "./content"
import type { Edit, Step } from "./edit"
import { mayWrite, type Entry } from "./entry"
import { onDisk } from "./names"
import { FileInUse, writersOf } from "./open-files"

/** Whether a file made by Reins could not be given this one's owner and group. */
export function isOthers({ uid, gid }: Entry): boolean {
  const self = process.geteuid!()
  return self !== 0 && (uid !== self || !process.getgroups!().includes(gid))
}

export const mayWriteInPlace = ({ path, before, after, from, source, linkOf }: Edit) =>
  !!source &&
  !from &&
  !linkOf &&
  before?.type === "file" &&
  after?.type === "file" &&
  before.links === 1 &&
  before.mode === after.mode &&
  mayWrite(path)

const begins = (whole: string, part: string, signal?: AbortSignal) =>
  reading(part, (start) => reading(whole, (all) => isStartOf(start, all, signal)))

const takesFileAway = ({ before, after, from, source }: Edit) =>
  before?.type === "file" && (after?.type !== "file" || !!from || !!source)

/** The files that these edits would take from under a program that writes to them. */
export const writersAffectedBy = (edits: Edit[]) =>
  writersOf(edits.filter(takesFileAway).map(({ path }) => path))

/** Which edits are written in place, and how. Rejects with `FileInUse`. */
export async function planInPlace(edits: Edit[], signal?: AbortSignal) {
  const writers = await writersAffectedBy(edits)
  const ways = new Map<string, Step["inPlace"]>()
  for (const edit of edits) {
    const writer = writers.get(edit.path)
    if (!writer && !(edit.source && edit.before && isOthers(edit.before))) continue
    const isPossible = mayWriteInPlace(edit) && !edits.some(({ from }) => from === edit.path)
    const appends = isPossible && (await begins(edit.source!, edit.path, signal).catch(() => false))
    signal?.throwIfAborted()
    if (writer && !(appends && writer.onlyAppends))
      throw new FileInUse(edit.partOf ?? edit.path, writer)
    if (isPossible) ways.set(edit.path, appends ? "append" : "overwrite")
  }
  return ways
}

async function overwrite(path: string, from: string): Promise<void> {
  const file = await open(onDisk(path), constants.O_WRONLY | constants.O_NOFOLLOW)
  try {
    await reading(from, (content) => writeInto(file, { ...content, hollowAt: undefined }))
    await file.sync()
  } finally {
    await file.close()
  }
}

export async function writeInPlace({ path, before, inPlace, staged, slot }: Step): Promise<void> {
  if (inPlace === "overwrite") {
    return overwrite(path, staged!).catch(async (error) => {
      await overwrite(path, slot!)
      throw error
    })
  }
  const { O_WRONLY, O_APPEND, O_NOFOLLOW } = constants
  const file = await open(onDisk(path), O_WRONLY | O_APPEND | O_NOFOLLOW)
  try {
    // In one write, so that no line of the other program's lands in the middle of it.
    await file.appendFile(await reading(staged!, (all) => all.slice(before!.size, all.size)))
    await file.sync()
  } finally {
    await file.close()
  }
}

/** Whether each byte is one version's or the other's, as a write leaves it wherever it is cut short. */
async function isMixOf(now: Content, one: Content, other: Content): Promise<boolean> {
  if (now.size < Math.min(one.size, other.size)) return false
  return eachChunk({ ...now, hollowAt: undefined }, (chunk, at) => {
    const [a, b] = [one.slice(at, chunk.length), other.slice(at, chunk.length)]
    return (
      chunk.equals(a) || chunk.equals(b) || chunk.every((byte, n) => byte === a[n] || byte === b[n])
    )
  })
}

/** Whether nothing of the write is left. It stays if someone has written the file since. */
export async function takeBackInPlace({ path, before, inPlace, staged, slot }: Step) {
  if (await sameContent(path, slot!, before!)) return true
  const isOnlyOurs = await reading(path, (now) =>
    reading(slot!, (old) => reading(staged!, (wanted) => isMixOf(now, old, wanted))),
  ).catch(() => false)
  if (!isOnlyOurs) {
    const startsWith = (version: string) => begins(path, version).catch(() => false)
    // Another program added to it before the write began.
    return inPlace === "append" && (await startsWith(slot!)) && !(await startsWith(staged!))
  }
  if (inPlace === "append") truncateSync(onDisk(path), before!.size)
  else await overwrite(path, slot!)
  return true
}
