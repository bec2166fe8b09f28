import { orNull } from "../paths/real-location"
import type { Item } from "./draft-tree"
import type { Step } from "./edit"
import { alike, entryAt, isFolder } from "./entry"
import type { Records } from "./records"

/** Finds the kept originals for one undo, each at most once. */
export class KeptFinder {
  private readonly taken = new Set<string>()
  private keptByUndos?: Map<string, Item[]>

  constructor(
    private readonly records: Records,
    private readonly agentId: string,
  ) {}

  /** A file that was restored, and put aside again when that was undone, is in the later landing. */
  async take(landingId: string, { path, before, slot }: Step): Promise<Item | null> {
    const isFree = ({ at }: Item) => !this.taken.has(at) && orNull(() => entryAt(at))
    const own = { entry: before!, at: slot!, keptBy: landingId }
    const item = isFree(own)
      ? own
      : (await this.fromUndos(path)).find((other) => alike(other.entry, before) && isFree(other))
    if (item) this.taken.add(item.at)
    return item ?? null
  }

  private async fromUndos(path: string): Promise<Item[]> {
    if (!this.keptByUndos) {
      this.keptByUndos = new Map()
      for (const keptBy of this.records.undosThatKeepFiles(this.agentId)) {
        for (const step of await this.records.stepsOf(keptBy)) {
          if (!step.slot || isFolder(step.before)) continue
          const others = this.keptByUndos.get(step.path) ?? []
          this.keptByUndos.set(step.path, [
            { entry: step.before!, at: step.slot, keptBy },
            ...others,
          ])
        }
      }
    }
    return this.keptByUndos.get(path) ?? []
  }
}
