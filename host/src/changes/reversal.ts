import { dirname } from "node:path"
import { isDeepStrictEqual } from "node:util"
import { attributesOf } from "./attributes"
import { digestOf } from "./content"
import { hasOtherJournal } from "./databases"
import type { DraftTree, Item } from "./draft-tree"
import { byPath, staysInPlace, type Edit, type Step } from "./edit"
import { alike, isFolder, type Entry } from "./entry"
import { breathe } from "./pace"

export const REASONS = {
  changed: "It has changed since",
  gone: "It has been moved or deleted since",
  taken: "Something else has its name now",
  notKept: "Its earlier version is no longer kept",
  notEmpty: "It holds other files",
  noFolder: "Its folder has been replaced",
  tied: "It cannot go back without a file that was left",
  lastTrace: "It may be all that is left of files that are no longer kept",
}

/** What one undo knows, over all of its landings. */
export interface Undoing {
  draft: DraftTree
  /** Why each path is left alone. */
  left: Map<string, string>
  /** The files that cannot be brought back. */
  lost: Set<string>
  takeKept(step: Step): Promise<Item | null>
  /** Why the file that is now at this real path must stay, if it must. */
  holdOn(path: string, removes: boolean): string | undefined
  /** Set where a kept file whose name is taken goes beside it. */
  beside?: Map<string, Item>
}

/** Takes one landing back in the draft, as far as nobody has built on it. */
export class Reversal {
  private readonly all: Map<string, Step>
  /** For a step whose original was moved, the step that it moved to. */
  private readonly movedTo = new Map<string | undefined, Step>()
  private readonly restored = new Map<Step, Item | null>()

  /** A database and its journals go back together, or not at all. */
  private readonly parts = new Map<string, Step[]>()
  private readonly draft: DraftTree

  constructor(
    private readonly steps: Step[],
    private readonly undoing: Undoing,
  ) {
    this.draft = undoing.draft
    this.all = byPath(steps)
    for (const step of steps) {
      if (this.isMove(step)) this.movedTo.set(step.from, step)
      const whole = step.partOf && this.all.get(step.partOf)
      if (whole) this.parts.set(whole.path, [...(this.parts.get(whole.path) ?? [whole]), step])
    }
  }

  async draw(): Promise<void> {
    const { left, lost, beside, takeKept } = this.undoing
    const lostBefore = lost.size
    const obstacles: [Step, string | null][] = []
    for (const step of this.steps) {
      await breathe()
      const obstacle = await this.consider(step)
      if (obstacle !== undefined) obstacles.push([step, obstacle])
    }
    if (lost.size > lostBefore) {
      const made = this.steps.filter(({ before, source, keptBy }) => !before && source && !keptBy)
      for (const step of made) obstacles.push([step, REASONS.lastTrace])
      // A folder comes back with what it held, and not as an empty shell.
      for (const path of lost) {
        let folder = this.all.get(dirname(path))
        while (folder && !folder.after && this.restored.delete(folder)) {
          folder = this.all.get(dirname(folder.path))
        }
      }
    }
    // The list grows as each step that is left holds back those that depend on it.
    const settled = new Set<Step>()
    for (const [step, reason] of obstacles) {
      await breathe()
      if (settled.has(step)) continue
      settled.add(step)
      const mayGoBeside = beside && reason && step.slot && !step.partOf && !isFolder(step.before)
      const kept = mayGoBeside && (this.restored.get(step) ?? (await takeKept(step)))
      this.restored.delete(step)
      if (kept && kept.keptBy) beside.set(step.path, kept)
      else if (reason && !step.partOf && !left.has(step.path)) left.set(step.path, reason)
      for (const dependant of this.dependants(step, reason)) obstacles.push(dependant)
    }
    for (const [step, item] of this.restored) {
      await breathe()
      if (item) this.draft.makeFolder(dirname(step.path), (path) => this.all.get(path)?.before)
      this.draft.set(step.path, item)
    }
  }

  /** Notes what the step's path should hold. Returns why it cannot, or null if it does already. */
  private async consider(step: Step) {
    const { path, before, after } = step
    const now = this.draft.get(path)
    if (isFolder(before) && isFolder(after)) return this.considerFolder(step, now)
    if (isFolder(before) && isFolder(now?.entry)) return null
    if (!(await this.isAsLanded(after, now))) {
      const wasMovedBack = !step.from || !this.isMove(step) || this.isBack(this.all.get(step.from)!)
      if (this.isBack(step) && wasMovedBack) return null
      return !now ? REASONS.gone : after ? REASONS.changed : REASONS.taken
    }
    if (now?.entry.type === "file" && !now.keptBy && !staysInPlace(step)) {
      const reason = this.undoing.holdOn(now.at, !before && !this.isMove(step))
      if (reason) return reason
      if (step.rewritten && (await hasOtherJournal(now.at, (other) => this.all.has(other))))
        return REASONS.changed
    }
    if (isFolder(after)) {
      const goes = (inside: string) => this.all.has(inside)
      if (!(await this.draft.pathsIn(path))?.every(goes)) return REASONS.notEmpty
    }
    if (!before) return void this.restored.set(step, null)
    if (!this.canHaveFolder(dirname(path))) return REASONS.noFolder

    const holder = staysInPlace(step) ? step : this.movedTo.get(path)
    let item: Item | null
    if (isFolder(before)) item = { entry: before, at: path }
    else if (holder) {
      const moved = this.draft.get(holder.path)
      const { mode, mtime, attributes = moved?.entry.attributes } = before
      item = moved && { ...moved, entry: { ...moved.entry, mode, mtime, attributes } }
      if (!item) return null
    } else item = await this.undoing.takeKept(step)
    if (!item) {
      const isStillThere = after && !this.isMove(step)
      if (!isStillThere && !step.partOf) this.undoing.lost.add(path)
      if (!this.isMove(step)) return isStillThere || step.partOf ? REASONS.notKept : null
    }
    this.restored.set(step, item)
  }

  /** A folder that stayed: its mode and its time each come back unless they have changed since. */
  private considerFolder(step: Step, now: Item | null): string | undefined {
    const [before, after] = [step.before!, step.after!]
    const modeChanged = before.mode !== after.mode
    if (!now || !isFolder(now.entry)) return modeChanged ? REASONS.gone : undefined
    const { mode, mtime } = now.entry
    if (modeChanged && mode !== after.mode && mode !== before.mode) return REASONS.changed
    const entry = {
      ...now.entry,
      mode: modeChanged ? before.mode : mode,
      mtime: mtime === after.mtime ? before.mtime : mtime,
      ...(before.attributes && this.hasTagsOf(after, now) && { attributes: before.attributes }),
    }
    this.restored.set(step, { ...now, entry })
  }

  private *dependants(step: Step, reason: string | null): Generator<[Step, string | null]> {
    // The other end of a move is named only if that tells the owner something new.
    const tied = (other: Step) => (reason && other.before && other.after ? REASONS.tied : null)
    const [origin, destination] = [this.all.get(step.from!), this.movedTo.get(step.path)]
    if (origin && this.isMove(step)) yield [origin, tied(origin)]
    if (destination) yield [destination, tied(destination)]

    for (const part of this.parts.get(step.partOf ?? step.path) ?? []) {
      yield [part, reason && REASONS.changed]
    }

    const now = this.draft.get(step.path)
    const parent = this.all.get(dirname(step.path))
    if (now && parent && !isFolder(parent.before)) yield [parent, REASONS.notEmpty]
    if (now && isFolder(step.before) && !isFolder(now.entry)) {
      const inside = this.steps.filter(({ path }) => path.startsWith(`${step.path}/`))
      for (const other of inside) if (other.before) yield [other, REASONS.noFolder]
    }
  }

  /** The original itself went, and nothing was kept in its stead. A folder is simply made again. */
  private isMove({ from, source, after }: Edit): boolean {
    return !!from && !source && !isFolder(after)
  }

  private isBack({ path, before }: Step): boolean {
    return alike(this.draft.get(path)?.entry ?? null, before)
  }

  private async isAsLanded(after: Entry | null, now: Item | null): Promise<boolean> {
    if (!alike(now?.entry ?? null, after)) return false
    if (after?.attributes && !this.hasTagsOf(after, now!)) return false
    return (
      !after?.digest || after.digest === (await digestOf(now!.at, after, undefined, after.digest))
    )
  }

  private hasTagsOf({ attributes }: Entry, { entry, at }: Item): boolean {
    return isDeepStrictEqual(attributes, entry.attributes ?? attributesOf(at))
  }

  private canHaveFolder(path: string): boolean {
    if (this.all.has(path) && !staysInPlace(this.all.get(path)!)) return true
    const now = this.draft.get(path)
    return now ? isFolder(now.entry) : this.canHaveFolder(dirname(path))
  }
}
