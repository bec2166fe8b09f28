// The slow half of a landing, which touches nothing of the owner's.
import { chmodSync, linkSync, mkdirSync, readlinkSync, renameSync, symlinkSync } from "node:fs"
import { dirname } from "node:path"
import { orNull } from "../paths/real-location"
import { attributesOf, hasAttributes } from "./attributes"
import { copyContent, digestOf, flushAll } from "./content"
import { byPath, inTreeOrder, staysInPlace, type Edit, type Step } from "./edit"
import { entryAt, isFolder, OWNER_ALL, setModeAndTime } from "./entry"
import { bestow, heritageOf, type Heritage } from "./heritage"
import { planInPlace } from "./in-place"
import type { KeptAreas } from "./kept-areas"
import { childOf, onDisk } from "./names"
import { PACKED_FROM_BYTES } from "./pack"
import { breathe, inParallel, unlessAborted } from "./pace"
import { isPacked } from "./packed"
import { respelledIn } from "./spelling"

export interface Landing {
  id: string
  /** Its folder in each area that it uses. The first is in the state folder. */
  folders: string[]
  steps: Step[]
}

/** Gives each edit the places that it needs, none of which exists yet. */
export async function planLanding(
  id: string,
  edits: Edit[],
  areas: KeptAreas,
  signal?: AbortSignal,
): Promise<Landing> {
  const inPlace = await planInPlace(edits, signal)
  const folders = new Set([childOf(areas.ownArea, id)])
  // The edits themselves become the steps: copies of a quarter of a million would not fit in memory.
  const steps: Step[] = inTreeOrder(edits)
  const prefixes = new Map<string, string>()
  let number = 0
  for (const step of steps) {
    await breathe(signal)
    const { path, before, after } = step
    number++
    if (staysInPlace(step)) continue
    const area = areas.areaFor(path)
    if (!prefixes.has(area)) prefixes.set(area, `${childOf(area, id)}/`)
    if (before) step.slot = prefixes.get(area)! + number
    if (after) step.staged = `${prefixes.get(area)!}${number}.new`
    if (inPlace.has(path)) step.inPlace = inPlace.get(path)
    if (isFolder(before) && hasAttributes(path)) {
      step.before = { ...before!, attributes: attributesOf(path) }
    }
    // A file that is restored within its disk is renamed straight from where it is kept.
    const isAtHand = step.keptBy && !step.inPlace && dirname(dirname(step.source!)) === area
    if (isAtHand && standsAlone(step)) step.staged = step.source
  }
  for (const area of prefixes.keys()) folders.add(childOf(area, id))
  await shortenMoves(steps, areas, signal)
  return { id, folders: [...folders], steps }
}

/** A move within a disk is a rename from the original's slot, or at once where nothing is in its way. */
async function shortenMoves(steps: Step[], areas: KeptAreas, signal?: AbortSignal): Promise<void> {
  const moves = steps.filter(({ from, source }) => from && !source)
  if (moves.length === 0) return
  const all = byPath(steps)
  const isPlain = respelledIn(steps).size === 0
  for (const step of moves) {
    await breathe(signal)
    const origin = all.get(step.from!)!
    if (areas.areaFor(origin.path) !== areas.areaFor(step.path)) continue
    const folder = all.get(dirname(origin.path))
    const canWait =
      isPlain && !origin.after && !isFolder(origin.before) && (!folder || staysInPlace(folder))
    step.staged = canWait ? origin.path : origin.slot
    if (canWait) origin.slot = undefined
  }
}

/** Whether its original is renamed straight from the owner's folder. */
export const isDirect = ({ from, staged }: Step) => !!from && staged === from

/** Whether a kept file is whole, and no packed version rests on it. */
const standsAlone = ({ source, after }: Step) =>
  after!.size < PACKED_FROM_BYTES ||
  (!isPacked(source!) && entryAt(source!)?.links === after!.links)

/** Whether what takes this place is made for it, as against an original that is renamed. */
export const isFresh = (step: Step) => !isDirect(step) && !!step.staged?.endsWith(".new")

/** Brings all new content onto the disk that it is bound for, so that only renames remain. */
export async function stage({ folders, steps }: Landing, isUndo: boolean, signal?: AbortSignal) {
  for (const folder of folders) mkdirSync(onDisk(folder), { recursive: true, mode: OWNER_ALL })
  const fresh = steps.filter(isFresh)
  if (fresh.length === 0) return
  const all = byPath(steps)
  const heritages = await heritageOf(fresh, all, isUndo)
  const written: string[] = []
  await inParallel(fresh, async (step) => {
    signal?.throwIfAborted()
    const { path, staged, slot, before, after, inPlace, linkOf } = step
    if (linkOf) return
    if (isFolder(after)) return makeFolder(step, heritages.get(path)!)
    await bring(step, folders[0]!, signal)
    const digest = await digestOf(staged!, after!, signal)
    if (after!.type === "file") written.push(staged!)
    if (inPlace) {
      await copyContent(path, slot!, before!, signal)
      bestow(slot!, heritages.get(path)!)
      orNull(() => setModeAndTime(slot!, entryAt(slot!)!, before!))
      written.push(slot!)
      step.after = { ...before!, size: after!.size, digest, isUntimed: true }
      return
    }
    const wanted = { ...after!, mode: bestow(staged!, heritages.get(path)!), attributes: undefined }
    // Some disks keep no modes, or only rough times: the record says what is really there.
    orNull(() => setModeAndTime(staged!, entryAt(staged!)!, wanted))
    step.after = { ...entryAt(staged!)!, digest }
  })
  for (const step of fresh.filter(({ linkOf }) => linkOf)) {
    const { staged, after } = all.get(step.linkOf!)!
    linkSync(onDisk(staged!), onDisk(step.staged!))
    step.after = after
  }
  await unlessAborted(flushAll(written, folders), signal)
}

/** It stays open to Reins until all that belongs in it is there. */
function makeFolder(step: Step, heritage: Heritage): void {
  const staged = step.staged!
  mkdirSync(onDisk(staged), OWNER_ALL)
  const mode = bestow(staged, heritage)
  orNull(() => chmodSync(onDisk(staged), mode | OWNER_ALL))
  const made = entryAt(staged)!.mode
  step.after = {
    ...step.after!,
    mode: made === (mode | OWNER_ALL) ? mode : made,
    attributes: undefined,
  }
}

async function bring(step: Step, ownFolder: string, signal?: AbortSignal): Promise<void> {
  const [source, staged, after] = [step.source ?? step.from!, step.staged!, step.after!]
  const isOurs = step.source && !step.keptBy
  if (isOurs && dirname(staged) === ownFolder) return renameSync(onDisk(source), onDisk(staged))
  if (after.type === "link")
    return symlinkSync(readlinkSync(onDisk(source), "buffer"), onDisk(staged))
  if (after.type !== "file")
    throw new Error(`${step.path} is a special file, and cannot leave its disk`)
  await copyContent(source, staged, after, signal)
}
