import { randomUUID } from "node:crypto"
import { existsSync, rmdirSync } from "node:fs"
import { dirname } from "node:path"
import type { Clock } from "@reins/protocol"
import { orNull } from "../paths/real-location"
import { apply, rollBack, withParents } from "./apply"
import type { Edit, Step } from "./edit"
import { isFolder } from "./entry"
import { KeptAreas } from "./kept-areas"
import { onDisk } from "./names"
import { breathe, oneAtATime } from "./pace"
import type { LandingRecord, Records, Usage } from "./records"
import { removeTree } from "./remove-tree"
import { planLanding, stage, type Landing } from "./stage"
import { firstStale } from "./staleness"
import { StaleChanges, type Author } from "./types"

const CAUSES: Record<string, string> = {
  ENOSPC: "the disk is full",
  SQLITE_FULL: "the disk is full",
  EDQUOT: "the disk quota is used up",
  EROFS: "the disk is read-only",
  EACCES: "permission was denied",
  EPERM: "permission was denied",
}

/** Lands edits, all or nothing. */
export class Lander {
  /** Whatever renames the owner's files or removes kept ones takes its turn here. */
  readonly inTurn = oneAtATime()
  /** The areas on other disks that have been used. */
  readonly otherAreas = new Set<string>()

  constructor(
    private readonly records: Records,
    private readonly ownArea: string,
    private readonly clock: Clock,
  ) {
    for (const { folders } of records.withFolders()) this.noteAreas(folders)
  }

  async land(edits: Edit[], author: Author, isUndo: boolean): Promise<void> {
    let landing: Landing | undefined
    let isTangled = false
    try {
      landing = await planLanding(randomUUID(), edits, new KeptAreas(this.ownArea))
      const planned = landing
      this.noteAreas(planned.folders)
      this.records.begin(planned, author, isUndo, this.clock.now())
      await stage(planned).catch(async (error) => {
        await requireFresh(edits)
        throw error
      })
      await this.inTurn(async () => {
        await requireFresh(edits)
        planned.steps = await withParents(planned.steps)
        await this.records.applying(planned)
        try {
          await apply(planned)
          this.records.landed(planned.id, usageOf(planned))
        } catch (error) {
          isTangled = true
          await rollBack(planned)
          isTangled = false
          throw error
        }
        // It has landed, and no failure after this may say otherwise.
        await this.records
          .flush()
          .then(() => this.dropLeftovers(planned))
          .catch(() => {})
      })
    } catch (error) {
      if (landing && !isTangled) await this.forget(landing).catch(() => {})
      if (error instanceof StaleChanges) throw error
      const { code = "", message } = error as NodeJS.ErrnoException
      const outcome = isTangled
        ? "Some files were set aside, and go back when Reins next starts"
        : "Nothing was changed"
      throw new Error(`${outcome}: ${CAUSES[code] ?? message}.`, { cause: error })
    }
  }

  /** Rolls back one that a crash cut short. With a disk of its missing, it waits for a later start. */
  async recover({ id, state, folders }: LandingRecord): Promise<void> {
    if (state === "applying" && existsSync(folders[0]!)) {
      if (!folders.every((folder) => existsSync(onDisk(folder)))) return
      await rollBack({ id, folders, steps: await this.records.stepsOf(id) })
    }
    await this.forget({ id, folders })
  }

  /** In order: once the first has gone, nothing is left to roll back. */
  async removeFolders(folders: string[]): Promise<void> {
    for (const folder of folders) {
      await removeTree(folder)
      if (dirname(folder) !== this.ownArea) orNull(() => rmdirSync(onDisk(dirname(folder))))
    }
  }

  private async forget({ id, folders }: Omit<Landing, "steps">): Promise<void> {
    await this.removeFolders(folders)
    this.records.remove(id)
  }

  private async dropLeftovers({ id, folders, steps }: Landing): Promise<void> {
    const kept = new Set(keptSteps(steps))
    if (kept.size === 0) {
      await this.removeFolders(folders)
      return this.records.keepsNothing(id)
    }
    const renamedOn = new Set(steps.map(({ staged }) => staged))
    for (const step of steps) {
      await breathe()
      if (step.slot && !kept.has(step) && !renamedOn.has(step.slot)) await removeTree(step.slot)
    }
  }

  private noteAreas(folders: string[]): void {
    for (const folder of folders.slice(1)) this.otherAreas.add(dirname(folder))
  }
}

async function requireFresh(edits: Edit[]): Promise<void> {
  const stale = await firstStale(edits)
  if (stale) throw new StaleChanges(stale)
}

/** Those whose original no longer exists anywhere else. A folder can be made again. */
function keptSteps(steps: Step[]): Step[] {
  const movedOn = new Set(steps.map(({ from, source }) => !source && from))
  return steps.filter(({ path, before, slot }) => slot && !isFolder(before) && !movedOn.has(path))
}

function usageOf({ id, steps }: Landing): Map<string, Usage> {
  const usage = new Map<string, Usage>()
  const count = (keeper: string, files: number, size: number) => {
    const sum = usage.get(keeper) ?? { files: 0, bytes: 0 }
    usage.set(keeper, { files: sum.files + files, bytes: sum.bytes + files * size })
  }
  for (const { before } of keptSteps(steps)) count(id, 1, before!.size)
  for (const { keptBy, source, staged, after } of steps) {
    if (keptBy && source === staged) count(keptBy, -1, after!.size)
  }
  return usage
}
