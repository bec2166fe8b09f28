// The quick half of a landing: all that goes is renamed away, then all that comes is renamed in.
// Nothing is destroyed and no space is needed, so it can be rolled back from any point.
import { chmodSync, existsSync, mkdirSync, readdirSync, renameSync, rmdirSync } from "node:fs"
import { dirname } from "node:path"
import { orNull } from "../paths/real-location"
import { setAttributes } from "./attributes"
import { flush, flushAll } from "./content"
import { byPath, inTreeOrder, staysInPlace, type Step } from "./edit"
import {
  alike,
  entryAt,
  isFolder,
  OWNER_ALL,
  setModeAndTime,
  setTime,
  TreeReader,
  type Entry,
} from "./entry"
import { takeBackInPlace, writeInPlace } from "./in-place"
import { freeName, onDisk } from "./names"
import { breathe } from "./pace"
import { isListed } from "./spelling"
import { isDirect, isFresh, type Landing } from "./stage"
import { StaleChanges } from "./types"

/** Exists while things are being renamed in. Before that, what is at a path is the original. */
const placingMark = ({ folders }: Landing) => `${folders[0]}/placing`

const SHALLOW = 32

const rename = (from: string, to: string) => renameSync(onDisk(from), onDisk(to))
const isEmpty = (folder: string) => readdirSync(onDisk(folder)).length === 0

/** Adds a step for each folder whose names change, so that its mode and time can be put back. */
export async function withParents(steps: Step[]): Promise<Step[]> {
  const all = byPath(steps.filter(hasFolder))
  const added: Step[] = []
  const mtime = Date.now() * 1000
  for (const step of steps) {
    await breathe()
    const path = dirname(step.path)
    if (staysInPlace(step) || step.inPlace || all.has(path)) continue
    const before = entryAt(path)!
    added.push({ path, before, after: { ...before, mtime } })
    all.set(path, added.at(-1)!)
  }
  return added.length > 0 ? inTreeOrder(steps.concat(added)) : steps
}

/** Visits each step with what is at its path now, which is null behind a link. */
async function each(
  steps: Step[],
  wanted: (step: Step) => unknown,
  visit: (step: Step, now: Entry | null, tree: TreeReader) => void,
): Promise<void> {
  let [tree, visits] = [new TreeReader(), 0]
  for (const step of steps) {
    if (step.inPlace || !wanted(step)) continue
    // Looking afresh costs a call for each folder above, which in a deep tree has to be earned.
    const hasWaited = await breathe()
    if (++visits >= tree.size - SHALLOW && hasWaited) [tree, visits] = [new TreeReader(), 0]
    visit(step, tree.at(step.path), tree)
  }
}

const hasFolder = ({ before, after }: Step) => isFolder(before) || isFolder(after)

function unlockFolders(steps: Step[]): Promise<void> {
  return each(steps, hasFolder, ({ path }, now) => {
    if (!now || !isFolder(now) || (now.mode & OWNER_ALL) === OWNER_ALL) return
    orNull(() => chmodSync(onDisk(path), now.mode | OWNER_ALL))
  })
}

export async function apply(landing: Landing): Promise<void> {
  const { steps, folders } = landing
  const deepestFirst = steps.toReversed()
  const all = byPath(steps.filter(({ before }) => before))
  const renamedInto = new Set<string>()
  await unlockFolders(steps)
  await each(
    deepestFirst,
    ({ slot }) => slot,
    ({ path, before, slot }, now) => {
      const asFound = isFolder(before) ? isFolder(now) && isEmpty(path) : alike(now, before)
      if (!asFound) throw new StaleChanges(path)
      rename(path, slot!)
    },
  )
  for (const folder of folders.slice(1)) await flush(folder)
  mkdirSync(placingMark(landing))
  if (folders.length > 1) await flush(folders[0]!)
  await each(
    steps,
    ({ staged }) => staged,
    (step, now, tree) => {
      const { path, from, staged } = step
      if ((now && isListed(path)) || !tree.isFolder(dirname(path))) throw new StaleChanges(path)
      if (isDirect(step)) {
        if (!alike(tree.at(from!), all.get(from!)!.before)) throw new StaleChanges(from!)
        renamedInto.add(dirname(path))
      }
      rename(staged!, path)
    },
  )
  const needsSettling = (step: Step) =>
    isFolder(step.after) ||
    (step.after &&
      !isFresh(step) &&
      (step.after.attributes ||
        !alike(step.after, all.get(step.from ?? step.path)?.before ?? null)))
  await each(deepestFirst, needsSettling, ({ path, after }, now) => {
    if (now?.type !== after!.type) throw new StaleChanges(path)
    // A folder may be someone else's, or on a disk that keeps no modes.
    if (isFolder(now)) orNull(() => setModeAndTime(path, now, after!))
    else setModeAndTime(path, now, after!)
  })
  for (const step of steps.filter(({ inPlace }) => inPlace)) {
    if (!alike(new TreeReader().at(step.path), step.before)) throw new StaleChanges(step.path)
    await writeInPlace(step)
  }
  await flushAll([...folders, ...renamedInto], folders)
}

/**
 * Takes back as much of `apply` as has happened. It may itself be cut short and run again. Gives the
 * names of the originals that had to go back beside their own.
 */
export async function rollBack(landing: Landing): Promise<string[]> {
  const recovered: string[] = []
  const putBack = ({ path, slot }: Step) => {
    // The owner may have used the name, or its folder's, since a crash.
    const folder = new TreeReader().nearestFolder(dirname(path))
    const free = freeName(path, folder, "recovered", entryAt)
    rename(slot!, free)
    if (free !== path) recovered.push(free)
  }
  const { steps } = landing
  const all = byPath(steps)
  const deepestFirst = steps.toReversed()
  await unlockFolders(steps)
  if (existsSync(placingMark(landing))) {
    for (const step of steps.filter(({ inPlace, slot }) => inPlace && entryAt(slot!))) {
      if (!(await takeBackInPlace(step))) putBack(step)
    }
    await each(
      deepestFirst,
      ({ after }) => after,
      (step, now) => now && takeBack(step, now, all.get(step.from ?? step.path)!.before),
    )
    rmdirSync(placingMark(landing))
  }
  await each(
    steps,
    ({ slot }) => slot && entryAt(slot),
    (step, now) => (isFolder(step.before) && isFolder(now)) || putBack(step),
  )
  await each(deepestFirst, hasFolder, ({ path, before }, now) => {
    if (isFolder(before) && isFolder(now)) orNull(() => setModeAndTime(path, now!, before!))
  })
  for (const folder of landing.folders) if (entryAt(folder)) await flush(folder)
  return recovered
}

/** What someone has changed since a crash is theirs, and stays. */
function takeBack(step: Step, now: Entry, original: Entry | null): void {
  const { path, staged } = step
  const after = step.after!
  if (now.type !== after.type || (staged && entryAt(staged))) return
  if (isDirect(step) && !new TreeReader().isFolder(dirname(staged!))) return
  if (isFolder(now)) return void (staged && isEmpty(path) && rename(path, staged))
  if (isFresh(step)) return void (alike(now, after) && rename(path, staged!))
  if (original && !step.keptBy) {
    if (after.attributes && original.attributes)
      orNull(() => setAttributes(path, original.attributes!))
    if (now.mode === after.mode && now.mode !== original.mode)
      chmodSync(onDisk(path), original.mode)
    if (now.mtime === after.mtime && now.mtime !== original.mtime) setTime(path, original.mtime)
  }
  if (staged) rename(path, staged)
}
