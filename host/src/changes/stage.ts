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
  const steps: Step[] = []
  for (const edit of inTreeOrder(edits)) {
    await breathe(signal)
    const step: Step = { ...edit }
    const number = steps.push(step)
    if (staysInPlace(edit)) continue
    const folder = childOf(areas.areaFor(edit.path), id)
    folders.add(folder)
    if (edit.before) step.slot = `${folder}/${number}`
    if (edit.after) step.staged = `${folder}/${number}.new`
    if (inPlace.has(edit.path)) step.inPlace = inPlace.get(edit.path)
    if (isFolder(edit.before) && hasAttributes(edit.path)) {
      step.before = { ...edit.before!, attributes: attributesOf(edit.path) }
    }
  }
  // A file that is moved or restored within its disk is renamed straight from its slot.
  const all = byPath(steps)
  const areaOf = (slot: string) => dirname(dirname(slot))
  for (const step of steps) {
    await breathe(signal)
    const slot = step.keptBy
      ? !step.inPlace && standsAlone(step) && step.source
      : step.from && !step.source && all.get(step.from)!.slot
    if (slot && areaOf(slot) === areaOf(step.staged!)) step.staged = slot
  }
  return { id, folders: [...folders], steps }
}

/** Whether a kept file is whole, and no packed version rests on it. */
const standsAlone = ({ source, after }: Step) =>
  after!.size < PACKED_FROM_BYTES ||
  (!isPacked(source!) && entryAt(source!)?.links === after!.links)

/** Whether what takes this place is made for it, as against an original that is renamed. */
export const isFresh = ({ staged }: Step) => !!staged?.endsWith(".new")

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
