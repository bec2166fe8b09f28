import { dirname } from "node:path"
import { orNull } from "../paths/real-location"
import { attributesOf } from "./attributes"
import type { Edit } from "./edit"
import { isFolder, TreeReader, type Entry } from "./entry"
import { childOf, namesIn } from "./names"
import { breathe } from "./pace"
import { findsOtherSpelling } from "./spelling"

/** A file or folder in the draft. A file's content is now at `at`, which `keptBy` may be keeping. */
export interface Item {
  entry: Entry
  at: string
  keptBy?: string
}

/** The owner's folders as they would be after some changes, none of which has been made. */
export class DraftTree {
  /** Paths that are known under two spellings, of which only the listed one is there. */
  readonly respelled = new Set<string>()
  private readonly real = new TreeReader()
  private readonly found = new Map<string, Entry | null>()
  private readonly drafted = new Map<string, Item | null>()
  private readonly draftedIn = new Map<string, Set<string>>()

  get(path: string): Item | null {
    const drafted = this.drafted.get(path)
    if (drafted !== undefined) return drafted
    const entry = this.realAt(path)
    return entry && { entry, at: path }
  }

  set(path: string, item: Item | null): void {
    this.drafted.set(path, item)
    const siblings = this.draftedIn.get(dirname(path)) ?? new Set()
    this.draftedIn.set(dirname(path), siblings.add(path))
  }

  /** Makes again the folders that have been removed since, as they were where that is known. */
  makeFolder(path: string, asItWas?: (path: string) => Entry | null | undefined): Entry {
    const now = this.get(path)
    if (now) return now.entry
    const above = this.makeFolder(dirname(path), asItWas)
    const entry = asItWas?.(path) ?? above
    this.set(path, { entry, at: path })
    return entry
  }

  /** Null for a folder that cannot be read. */
  async pathsIn(folder: string): Promise<string[] | null> {
    const names = isFolder(this.realAt(folder)) ? await namesIn(folder).catch(() => null) : []
    if (!names) return null
    const real = names.map((name) => childOf(folder, name))
    const paths = new Set([...real, ...(this.draftedIn.get(folder) ?? [])])
    return [...paths].filter((path) => this.drafted.get(path) !== null)
  }

  /** The edits that would make the draft real. */
  async edits(): Promise<Edit[]> {
    const edits: Edit[] = []
    for (const [path, item] of this.drafted) {
      await breathe()
      const edit: Edit = { path, before: this.realAt(path), after: item?.entry ?? null }
      const original = item && !item.keptBy && this.realAt(item.at)
      if (original && item.entry.attributes) original.attributes = attributesOf(item.at)
      if (item?.keptBy)
        Object.assign(edit, { source: item.at, keptBy: item.keptBy, rewritten: true })
      else if (item && item.at !== path) edit.from = item.at
      if (edit.before || edit.after) edits.push(edit)
    }
    return edits
  }

  /** What is read once stays as read, so that a change since then makes the edits stale. */
  private realAt(path: string): Entry | null {
    if (!this.found.has(path))
      this.found.set(
        path,
        orNull(() => (findsOtherSpelling(path, this.respelled) ? null : this.real.at(path))),
      )
    return this.found.get(path)!
  }
}
