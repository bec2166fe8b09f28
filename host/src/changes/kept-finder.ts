import type { Item } from "./draft-tree"
import type { Step } from "./edit"
import { alike, isFolder } from "./entry"
import { keptAt } from "./packed"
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
    const own = this.claim({ entry: before!, at: slot!, keptBy: landingId })
    if (own) return own
    for (const other of await this.fromUndos(path)) {
      const item = alike(other.entry, before) && this.claim(other)
      if (item) return item
    }
    return null
  }

  private claim(item: Item): Item | undefined {
    const at = !this.taken.has(item.at) && keptAt(item.at)
    if (!at) return undefined
    this.taken.add(item.at)
    return at === item.at ? item : { ...item, at }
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
