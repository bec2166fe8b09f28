import { randomUUID } from "node:crypto"
import { existsSync, rmdirSync } from "node:fs"
import { dirname } from "node:path"
import type { Clock } from "@reins/protocol"
import { orNull } from "../paths/real-location"
import { apply, rollBack, withParents } from "./apply"
import type { Step } from "./edit"
import { isFolder } from "./entry"
import type { LandingOrder } from "./held"
import { writersAffectedBy } from "./in-place"
import { KeptAreas } from "./kept-areas"
import type { KeptIndex } from "./kept-index"
import { onDisk, shownName } from "./names"
import { FileInUse } from "./open-files"
import { breathe, oneAtATime, unlessAborted } from "./pace"
import { pack, PACKED_FROM_BYTES } from "./pack"
import type { Provenance } from "./provenance"
import type { LandingRecord, Records, Usage } from "./records"
import { removeTree } from "./remove-tree"
import { planLanding, stage, type Landing } from "./stage"
import { StaleChanges } from "./types"

const CAUSES: Record<string, string> = {
  ENOSPC: "the disk is full",
  SQLITE_FULL: "the disk is full",
  EDQUOT: "the disk quota is used up",
  EROFS: "the disk is read-only",
  EACCES: "permission was denied",
  EPERM: "permission was denied",
}
/** After this long, other programs may have opened more files. */
const LOOK_AGAIN_MS = 100

interface LanderParts {
  records: Records
  provenance: Provenance
  kept: KeptIndex
  ownArea: string
  clock: Clock
  onRecovered?(agentId: string, paths: string[]): void
}

/** Lands edits, all or nothing. */
export class Lander {
  /** Whatever renames the owner's files or removes kept ones takes its turn here. */
  readonly inTurn = oneAtATime()
  /** The areas on other disks that have been used. */
  readonly otherAreas = new Set<string>()

  constructor(private readonly parts: LanderParts) {
    for (const { folders } of parts.records.withFolders()) this.noteAreas(folders)
  }

  /** `undoDepth` is 1 for an undo, 2 for the undo of one, and so on. */
  async land({ edits, author, findStale, signal }: LandingOrder, undoDepth: number): Promise<void> {
    const { records, provenance, ownArea, clock } = this.parts
    const began = performance.now()
    const requireFresh = async () => {
      const stale = await findStale()
      if (stale) throw new StaleChanges(shownName(stale))
    }
    let landing: Landing | undefined
    let isTangled = false
    try {
      landing = await planLanding(randomUUID(), edits, new KeptAreas(ownArea), signal)
      const planned = landing
      this.noteAreas(planned.folders)
      records.begin(planned, author, undoDepth, clock.now())
      await stage(planned, undoDepth > 0, signal).catch(async (error) => {
        await requireFresh()
        throw error
      })
      await this.takeTurn(signal, async () => {
        if (performance.now() - began > LOOK_AGAIN_MS) await requireClosed(planned.steps)
        await requireFresh()
        planned.steps = await withParents(planned.steps)
        const kept = keptSteps(planned.steps)
        await records.applying(planned, kept, signal)
        try {
          signal?.throwIfAborted()
          await apply(planned)
          records.landed(planned.id, usageOf(planned, kept))
        } catch (error) {
          isTangled = true
          await this.rollBack(planned, author.agentId)
          isTangled = false
          throw error
        }
        // It has landed, and no failure after this may say otherwise.
        await provenance.record(author, planned.id, planned.steps, clock.now()).catch(() => {})
        await records
          .flush()
          .then(() => this.dropLeftovers(planned, kept))
          .catch(() => {})
      })
    } catch (error) {
      if (landing && !isTangled) await this.forget(landing).catch(() => {})
      const speaksForItself = error instanceof StaleChanges || error instanceof FileInUse
      if (!isTangled && (speaksForItself || error === signal?.reason)) throw error
      const { code = "", message } = error as NodeJS.ErrnoException
      const outcome = isTangled
        ? "Some files were set aside, and go back when Reins next starts"
        : "Nothing was changed"
      throw new Error(`${outcome}: ${CAUSES[code] ?? message}.`, { cause: error })
    }
    await this.packLarge(landing, signal).catch(() => {})
  }

  /** Rolls back one that a crash cut short. With a disk of its missing, it waits for a later start. */
  async recover({ id, agentId, state, folders }: LandingRecord): Promise<void> {
    if (state === "applying" && existsSync(folders[0]!)) {
      if (!folders.every((folder) => existsSync(onDisk(folder)))) return
      await this.rollBack({ id, folders, steps: await this.parts.records.stepsOf(id) }, agentId)
    }
    await this.forget({ id, folders })
  }

  /** In order: once the first has gone, nothing is left to roll back. */
  async removeFolders(folders: string[]): Promise<void> {
    for (const folder of folders) {
      await removeTree(folder)
      if (dirname(folder) !== this.parts.ownArea) orNull(() => rmdirSync(onDisk(dirname(folder))))
    }
  }

  /** A Stop does not wait for another agent's landing. Work that has begun is waited for. */
  private async takeTurn(
    signal: AbortSignal | undefined,
    work: () => Promise<void>,
  ): Promise<void> {
    let begin: () => void
    const begun = new Promise<void>((resolve) => (begin = resolve))
    const done = this.inTurn(async () => {
      if (signal?.aborted) return
      begin()
      await work()
    })
    await unlessAborted(begun, signal)
    await done
  }

  private async rollBack(landing: Landing, agentId: string): Promise<void> {
    const recovered = await rollBack(landing)
    if (recovered.length > 0) this.parts.onRecovered?.(agentId, recovered.map(shownName))
  }

  private async forget({ id, folders }: Omit<Landing, "steps">): Promise<void> {
    await this.removeFolders(folders)
    this.parts.records.remove(id)
  }

  private async dropLeftovers({ id, folders, steps }: Landing, keptSteps: Step[]): Promise<void> {
    if (keptSteps.length === 0) {
      await this.removeFolders(folders)
      return this.parts.records.keepsNothing(id)
    }
    const kept = new Set(keptSteps)
    const renamedOn = new Set<string | undefined>()
    for (const { from, staged } of steps) if (from) renamedOn.add(staged)
    for (const step of steps) {
      await breathe()
      if (step.inPlace) await removeTree(step.staged!)
      if (step.slot && !kept.has(step) && !renamedOn.has(step.slot)) await removeTree(step.slot)
    }
  }

  /** Of a large file that is changed again and again, only the first version is kept whole. */
  private async packLarge({ id, steps }: Landing, signal?: AbortSignal): Promise<void> {
    const { kept } = this.parts
    for (const { path, before, source, slot } of steps) {
      if (!source || before?.type !== "file" || before.size < PACKED_FROM_BYTES) continue
      const earlier = kept.earlier(path, slot!)
      if (earlier) kept.shrank(id, slot!, await pack(slot!, earlier, signal))
    }
  }

  private noteAreas(folders: string[]): void {
    for (const folder of folders.slice(1)) this.otherAreas.add(dirname(folder))
  }
}

async function requireClosed(steps: Step[]): Promise<void> {
  const writers = await writersAffectedBy(steps.filter(({ inPlace }) => inPlace !== "append"))
  for (const [path, writer] of writers) throw new FileInUse(path, writer)
}

/** Those whose original no longer exists anywhere else. A folder can be made again. */
function keptSteps(steps: Step[]): Step[] {
  const movedOn = new Set<string | undefined>()
  for (const { from, source } of steps) if (!source) movedOn.add(from)
  return steps.filter(({ path, before, slot }) => slot && !isFolder(before) && !movedOn.has(path))
}

function usageOf({ id, steps }: Landing, kept: Step[]): Map<string, Usage> {
  const usage = new Map<string, Usage>()
  const count = (keeper: string, files: number, size: number) => {
    const sum = usage.get(keeper) ?? { files: 0, bytes: 0 }
    usage.set(keeper, { files: sum.files + files, bytes: sum.bytes + files * size })
  }
  for (const { before } of kept) count(id, 1, before!.size)
  for (const { keptBy, source, staged, after } of steps) {
    if (keptBy && source === staged) count(keptBy, -1, after!.size)
  }
  return usage
}
