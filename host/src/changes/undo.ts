import { dirname } from "node:path"
import { digestOf } from "./content"
import { DraftTree, type Item } from "./draft-tree"
import { byPath, staysInPlace, type Edit, type Step } from "./edit"
import { alike, isFolder, type Entry } from "./entry"
import { KeptFinder } from "./kept-finder"
import { breathe } from "./pace"
import type { Records } from "./records"
import { respelledIn } from "./spelling"

const REASONS = {
  changed: "It has changed since",
  gone: "It has been moved or deleted since",
  taken: "Something else has its name now",
  notKept: "Its earlier version is no longer kept",
  notEmpty: "It holds other files",
  noFolder: "Its folder has been replaced",
  tied: "It cannot go back without a file that was left",
}

/** The edits that take back these landings, and the paths that must be left alone, with why. */
export async function undoEdits(records: Records, agentId: string, landingIds: string[]) {
  const draft = new DraftTree()
  const kept = new KeptFinder(records, agentId)
  const left = new Map<string, string>()
  for (const id of landingIds.toReversed()) {
    const steps = await records.stepsOf(id)
    for (const path of respelledIn(steps)) draft.respelled.add(path)
    await new Reversal(draft, steps, left).draw((step) => kept.take(id, step))
  }
  return { edits: await draft.edits(), left }
}

/** Takes one landing back in the draft, as far as nobody has built on it. */
class Reversal {
  private readonly all: Map<string, Step>
  /** For a step whose original was moved, the step that it moved to. */
  private readonly movedTo = new Map<string | undefined, Step>()
  private readonly restored = new Map<Step, Item | null>()

  constructor(
    private readonly draft: DraftTree,
    private readonly steps: Step[],
    private readonly left: Map<string, string>,
  ) {
    this.all = byPath(steps)
    for (const step of steps) if (this.isMove(step)) this.movedTo.set(step.from, step)
  }

  async draw(takeKept: (step: Step) => Promise<Item | null>): Promise<void> {
    const obstacles: [Step, string | null][] = []
    for (const step of this.steps) {
      await breathe()
      const obstacle = await this.consider(step, takeKept)
      if (obstacle !== undefined) obstacles.push([step, obstacle])
    }
    // The list grows as each step that is left holds back those that depend on it.
    const settled = new Set<Step>()
    for (const [step, reason] of obstacles) {
      await breathe()
      if (settled.has(step)) continue
      settled.add(step)
      this.restored.delete(step)
      if (reason && !this.left.has(step.path)) this.left.set(step.path, reason)
      obstacles.push(...this.dependants(step, reason))
    }
    for (const [step, item] of this.restored) {
      await breathe()
      if (item) this.makeFolder(dirname(step.path))
      this.draft.set(step.path, item)
    }
  }

  /** Notes what the step's path should hold. Returns why it cannot, or null if it does already. */
  private async consider(step: Step, takeKept: (step: Step) => Promise<Item | null>) {
    const { path, before, after } = step
    const now = this.draft.get(path)
    if (isFolder(before) && isFolder(after)) return this.considerFolder(step, now)
    if (isFolder(before) && isFolder(now?.entry)) return null
    if (!(await this.isAsLanded(after, now))) {
      const wasMovedBack = !step.from || !this.isMove(step) || this.isBack(this.all.get(step.from)!)
      if (this.isBack(step) && wasMovedBack) return null
      return !now ? REASONS.gone : after ? REASONS.changed : REASONS.taken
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
      item = moved && {
        ...moved,
        entry: { ...moved.entry, mode: before.mode, mtime: before.mtime },
      }
      if (!item) return null
    } else item = await takeKept(step)
    if (!item) {
      if (!this.isMove(step)) return REASONS.notKept
      this.left.set(path, REASONS.notKept)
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
    }
    this.restored.set(step, { ...now, entry })
  }

  private *dependants(step: Step, reason: string | null): Generator<[Step, string | null]> {
    // The other end of a move is named only if that tells the owner something new.
    const tied = (other: Step) => (reason && other.before && other.after ? REASONS.tied : null)
    const [origin, destination] = [this.all.get(step.from!), this.movedTo.get(step.path)]
    if (origin && this.isMove(step)) yield [origin, tied(origin)]
    if (destination) yield [destination, tied(destination)]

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
    return !after?.digest || after.digest === (await digestOf(now!.at, after))
  }

  private canHaveFolder(path: string): boolean {
    if (this.all.has(path) && !staysInPlace(this.all.get(path)!)) return true
    const now = this.draft.get(path)
    return now ? isFolder(now.entry) : this.canHaveFolder(dirname(path))
  }

  /** Makes again the folders that have been removed since. */
  private makeFolder(path: string): Entry {
    const now = this.draft.get(path)
    if (now) return now.entry
    const above = this.makeFolder(dirname(path))
    const entry = this.all.get(path)?.before ?? above
    this.draft.set(path, { entry, at: path })
    return entry
  }
}
