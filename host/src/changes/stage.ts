// The slow half of a landing, which touches nothing of the owner's.
import { lchownSync, mkdirSync, readlinkSync, renameSync, symlinkSync } from "node:fs"
import { copyFile } from "node:fs/promises"
import { dirname } from "node:path"
import { orNull } from "../paths/real-location"
import { digestOf, flushAll } from "./content"
import { byPath, inTreeOrder, staysInPlace, type Edit, type Step } from "./edit"
import { entryAt, isFolder, OWNER_ALL, setModeAndTime } from "./entry"
import type { KeptAreas } from "./kept-areas"
import { childOf, onDisk } from "./names"
import { breathe, inParallel } from "./pace"

export interface Landing {
  id: string
  /** Its folder in each area that it uses. The first is in the state folder. */
  folders: string[]
  steps: Step[]
}

/** Gives each edit the places that it needs, none of which exists yet. */
export async function planLanding(id: string, edits: Edit[], areas: KeptAreas): Promise<Landing> {
  const folders = new Set([childOf(areas.ownArea, id)])
  const steps: Step[] = []
  for (const edit of inTreeOrder(edits)) {
    await breathe()
    const step: Step = { ...edit }
    const number = steps.push(step)
    if (staysInPlace(edit)) continue
    const folder = childOf(areas.areaFor(edit.path), id)
    folders.add(folder)
    if (edit.before) step.slot = `${folder}/${number}`
    if (edit.after) step.staged = `${folder}/${number}.new`
  }
  // A file that is moved or restored within its disk is renamed straight from its slot.
  const all = byPath(steps)
  const areaOf = (slot: string) => dirname(dirname(slot))
  for (const step of steps) {
    const slot = step.keptBy ? step.source : step.from && !step.source && all.get(step.from)!.slot
    if (slot && areaOf(slot) === areaOf(step.staged!)) step.staged = slot
  }
  return { id, folders: [...folders], steps }
}

/** Whether what takes this place is made for it, as against an original that is renamed. */
export const isFresh = ({ staged }: Step) => !!staged?.endsWith(".new")

/** Brings all new content onto the disk that it is bound for, so that only renames remain. */
export async function stage({ folders, steps }: Landing): Promise<void> {
  for (const folder of folders) mkdirSync(onDisk(folder), { recursive: true, mode: OWNER_ALL })
  const fresh = steps.filter(isFresh)
  await inParallel(fresh, async (step) => {
    const [staged, after] = [step.staged!, step.after!]
    if (isFolder(after)) mkdirSync(onDisk(staged), OWNER_ALL)
    else await bring(step, staged, folders[0]!)
    const made = entryAt(staged)!
    if (made.uid !== after.uid || made.gid !== after.gid) {
      orNull(() => lchownSync(onDisk(staged), after.uid, after.gid))
    }
    if (isFolder(after)) return
    const digest = await digestOf(staged, after)
    // Some disks keep no modes, or only rough times: the record says what is really there.
    orNull(() => setModeAndTime(staged, entryAt(staged)!, after))
    step.after = { ...entryAt(staged)!, digest }
  })
  const files = fresh.filter(({ after }) => after!.type === "file").map(({ staged }) => staged!)
  await flushAll(files, folders)
}

async function bring(step: Step, staged: string, ownFolder: string): Promise<void> {
  const source = onDisk(step.source ?? step.from!)
  const isOurs = step.source && !step.keptBy
  if (isOurs && dirname(staged) === ownFolder) return renameSync(source, onDisk(staged))
  const { type } = step.after!
  if (type === "link") return symlinkSync(readlinkSync(source, "buffer"), onDisk(staged))
  if (type !== "file") throw new Error(`${step.path} is a special file, and cannot leave its disk`)
  await copyFile(source, onDisk(staged))
}
