import { dirname } from "node:path"
import { hasOtherJournal } from "./databases"
import { byPath, staysInPlace, type Edit } from "./edit"
import { alike, entryAt, isFolder, TreeReader } from "./entry"
import { childOf, namesIn } from "./names"
import { breathe } from "./pace"
import { findsOtherSpelling, respelledIn } from "./spelling"

/** The first path that is no longer as the edits found it. */
export async function firstStale(edits: Edit[], signal?: AbortSignal): Promise<string | undefined> {
  const all = byPath(edits)
  const tree = new TreeReader()
  let respelled: Set<string> | undefined
  const isAsFound = async (edit: Edit) => {
    const { path, before, source, keptBy } = edit
    let now = tree.at(path)
    if (now && !before && findsOtherSpelling(path, (respelled ??= respelledIn(edits)))) now = null
    if (!alike(now, before)) return false
    if (!all.has(dirname(path)) && !tree.isFolder(dirname(path))) return false
    if (keptBy && !entryAt(source!)) return false
    if (edit.rewritten && before && (await hasOtherJournal(path, (journal) => all.has(journal))))
      return false
    if (!isFolder(before)) return now?.ctime === before?.ctime && now?.inode === before?.inode
    return staysInPlace(edit) || (await namesIn(path)).every((name) => all.has(childOf(path, name)))
  }
  for (const edit of edits) {
    await breathe(signal)
    if (!(await isAsFound(edit).catch(() => false))) return edit.path
  }
}
