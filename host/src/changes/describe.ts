import { basename, dirname } from "node:path"
import { CHANGE_KINDS, LIMITS, type Changes, type FileChange } from "@reins/protocol"
import { byPath, type Edit } from "./edit"
import { isFolder, type Entry } from "./entry"
import { movedFolders } from "./moved-folders"
import { byText, onDisk, shownName } from "./names"
import { breathe } from "./pace"
import type { ChangeList } from "./types"

type SidesOf<Item> = (edit: Item, original: Item) => Record<"before" | "after", string | null>

/** Edits as the owner and the rules see them. `original` is the edit that a moved file came from. */
export async function describe<Item extends Edit>(
  edits: Item[],
  sidesOf: SidesOf<Item>,
): Promise<ChangeList> {
  const all = byPath(edits)
  const movedAway = new Set(edits.map(({ from }) => from))
  const leftFolders = await movedFolders(all)
  const folderOrigins = new Map([...leftFolders].map(([from, to]) => [to, from]))
  const listed = new Map<string, Item>()
  const rows: { order: string; change: FileChange }[] = []
  for (const edit of edits) {
    await breathe()
    const original = all.get(edit.from ?? edit.path)!.before
    if (leftFolders.has(edit.path)) continue
    const origin = folderOrigins.get(edit.path)
    for (const change of changesOf(edit, original, movedAway.has(edit.path))) {
      if (origin) Object.assign(change, { kind: "moved", from: shownName(origin) })
      const { kind, path } = change
      rows.push({
        order: `${CHANGE_KINDS.indexOf(kind)}${dirname(path)}\0${basename(path)}`,
        change,
      })
      listed.set(path, edit)
    }
  }
  const list = rows.sort((a, b) => byText(a.order, b.order)).map(({ change }) => change)
  return {
    list,
    summary: summarise(list),
    sides(path) {
      const edit = listed.get(path)
      if (!edit) return null
      const { before, after } = sidesOf(edit, all.get(edit.from ?? edit.path)!)
      return { before: before && onDisk(before), after: after && onDisk(after) }
    },
  }
}

function* changesOf(edit: Edit, original: Entry | null, movedAway: boolean): Generator<FileChange> {
  const { before, after, from, rewritten } = edit
  const change = (kind: FileChange["kind"], of: Entry, more?: Partial<FileChange>): FileChange => ({
    kind,
    path: shownName(edit.path),
    bytes: isFolder(of) ? 0 : of.size,
    ...((of.type === "folder" || of.type === "link") && { entry: of.type }),
    ...more,
  })

  if (before && after && isFolder(before) && isFolder(after)) {
    if (before.mode !== after.mode) yield change("changed", after, { how: "mode" })
    return
  }
  const moved = !!from && !isFolder(after)
  const continues = !moved && !movedAway && before?.type === after?.type
  if (before && !continues && (!movedAway || isFolder(before))) {
    yield change("deleted", before, after ? { how: "replaced" } : {})
  }
  if (!after) return
  if (moved) yield change("moved", after, { from: shownName(from) })

  if (!original || !(moved || continues)) yield change("created", after)
  else if (rewritten && after.size === 0 && original.size > 0) {
    yield change("deleted", original, { how: "emptied" })
  } else if (rewritten) yield change("changed", after)
  else if (original.mode !== after.mode) yield change("changed", after, { how: "mode" })
  else if (original.mtime !== after.mtime && !moved) yield change("changed", after, { how: "time" })
}

function summarise(list: FileChange[]): Changes {
  const counts = { created: 0, changed: 0, moved: 0, deleted: 0 }
  const intoFolders = new Set<string>()
  let deletedBytes = 0
  for (const { kind, path, bytes, entry } of list) {
    if (entry === "folder") continue
    counts[kind]++
    if (kind === "moved") intoFolders.add(dirname(path))
    if (kind === "deleted") deletedBytes += bytes
  }
  const items = list.slice(0, LIMITS.listedChanges)
  return { counts, items, total: list.length, intoFolders: intoFolders.size, deletedBytes }
}
