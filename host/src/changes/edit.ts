import { entryAt, isFolder, type Entry } from "./entry"
import { byText, childOf, namesIn } from "./names"
import { breathe } from "./pace"

/** What becomes of one path. The edits of a set happen at once, and no two have the same path. */
export interface Edit {
  path: string
  before: Entry | null
  after: Entry | null
  /** The path whose `before` this `after` is. That path has an edit too. */
  from?: string
  /** The content differs from the original's, which is at `from` or else at `path`. */
  rewritten?: boolean
  /** A file outside the owner's folders that takes this place. Without one, the original does. */
  source?: string
  /** The landing that keeps `source`, when this is an undo. */
  keptBy?: string
  /** Whether the new content throws away most of the original's. Absent where that was not weighed. */
  isRewrite?: boolean
  /** For a file that is lost: an identical one that stays. */
  copy?: string | null
  /** The database whose journal this is. */
  partOf?: string
  /** The path whose `after` this is a hard link to. */
  linkOf?: string
}

/** An edit as it lands. */
export interface Step extends Edit {
  /** Where `before` is put aside. */
  slot?: string
  /** Where `after` waits, on the disk that it is bound for. */
  staged?: string
  /** The file is written where it is, and its slot holds a copy. */
  inPlace?: "append" | "overwrite"
}

/** The paths whose originals go elsewhere. */
export function movedAwayIn(edits: Iterable<Edit>): Set<string> {
  const paths = new Set<string>()
  for (const { from } of edits) if (from) paths.add(from)
  return paths
}

/** Whether what is at the path afterwards is the same file, changed or not. */
export const continues = ({ path, before, after, from }: Edit, movedAway: Set<string>) =>
  !!before && before.type === after?.type && !from && !movedAway.has(path)

/** Whether a file is deleted, replaced by another, or emptied. */
export function deletesFile(edit: Edit, movedAway: Set<string>): boolean {
  const { path, before, after, partOf } = edit
  if (before?.type !== "file" || partOf || movedAway.has(path)) return false
  return !continues(edit, movedAway) || (after!.size === 0 && before.size > 0)
}

/** Only its mode, time or attributes change. */
export const staysInPlace = ({ before, after, from, source }: Edit) =>
  !!before && before.type === after?.type && !from && !source

/** A folder comes before all that is in it. */
export const inTreeOrder = <Item extends Edit>(edits: Item[]) =>
  edits.toSorted((a, b) => byText(a.path, b.path))

export function byPath<Item extends Edit>(edits: Item[]): Map<string, Item> {
  const found = new Map<string, Item>()
  for (const edit of edits) found.set(edit.path, edit)
  return found
}

/** Visits an entry and, for a folder, all that is in it. */
export async function walk(
  path: string,
  entry: Entry,
  visit: (path: string, entry: Entry) => void,
  signal?: AbortSignal,
): Promise<void> {
  visit(path, entry)
  await breathe(signal)
  if (!isFolder(entry)) return
  for (const name of await namesIn(path)) {
    const inside = entryAt(childOf(path, name))
    if (inside) await walk(childOf(path, name), inside, visit, signal)
  }
}
