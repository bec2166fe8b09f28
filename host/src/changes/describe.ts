import { dirname } from "node:path"
import { isDeepStrictEqual } from "node:util"
import { CHANGE_KINDS, LIMITS, type Changes, type FileChange } from "@reins/protocol"
import { byPath, continues, movedAwayIn, type Edit } from "./edit"
import { isFolder, type Entry } from "./entry"
import { movedFolders } from "./moved-folders"
import { byText, onDisk, shownName } from "./names"
import { breathe } from "./pace"
import type { ChangeList } from "./types"

type SidesOf<Item> = (
  edit: Item,
  original: Item,
) => Record<"before" | "after", string | null> & { missing?: string }

/** Edits as the owner and the rules see them. `original` is the edit that a moved file came from. */
export async function describe<Item extends Edit>(
  edits: Item[],
  sidesOf: SidesOf<Item>,
): Promise<ChangeList> {
  const all = byPath(edits)
  const movedAway = movedAwayIn(edits)
  const leftFolders = await movedFolders(all)
  const folderOrigins = new Map([...leftFolders].map(([from, to]) => [to, from]))
  const byFolder = new Map<string, FileChange[]>()
  for (const edit of edits) {
    await breathe()
    const original = all.get(edit.from ?? edit.path)!.before
    if (leftFolders.has(edit.path) || edit.partOf) continue
    const origin = folderOrigins.get(edit.path)
    for (const change of changesOf(edit, original, movedAway)) {
      if (origin) Object.assign(change, { kind: "moved", from: shownName(origin) })
      const key = `${rankOf(change)}${dirname(change.path)}`
      if (!byFolder.get(key)?.push(change)) byFolder.set(key, [change])
    }
  }
  const list = [...byFolder.keys()]
    .sort(byText)
    .flatMap((key) => byFolder.get(key)!.sort((a, b) => byText(a.path, b.path)))
  byFolder.clear()
  return {
    list,
    summary: summarise(list),
    sides(shown) {
      if (!list.some(({ path }) => path === shown)) return null
      const edit = edits.find(({ path }) => shownName(path) === shown)!
      const original = edit.from ? edits.find(({ path }) => path === edit.from)! : edit
      const { before, after, missing } = sidesOf(edit, original)
      return { before: before && onDisk(before), after: after && onDisk(after), missing }
    },
  }
}

/** Within a kind, what would be lost comes first. */
function rankOf({ kind, how, copy }: FileChange): number {
  const isHarmless = kind === "deleted" ? !!copy : how !== "rewritten"
  return 2 * CHANGE_KINDS.indexOf(kind) + Number(isHarmless)
}

function* changesOf(
  edit: Edit,
  original: Entry | null,
  movedAway: Set<string>,
): Generator<FileChange> {
  const { path, before, after, from, rewritten, isRewrite, copy } = edit
  const change = (kind: FileChange["kind"], of: Entry, how?: FileChange["how"]): FileChange => {
    const change: FileChange = { kind, path: shownName(path), bytes: isFolder(of) ? 0 : of.size }
    if (of.type === "folder" || of.type === "link") change.entry = of.type
    if (how) change.how = how
    if (kind === "deleted" && copy !== undefined) change.copy = copy && shownName(copy)
    return change
  }
  const hasNewTags = () =>
    !!after?.attributes && !isDeepStrictEqual(after.attributes, original?.attributes)

  if (before && after && isFolder(before) && isFolder(after)) {
    if (before.mode !== after.mode) yield change("changed", after, "mode")
    else if (before.attributes && hasNewTags()) yield change("changed", after, "tags")
    return
  }
  const moved = !!from && !isFolder(after)
  const stays = continues(edit, movedAway)
  if (before && !stays && (!movedAway.has(path) || isFolder(before))) {
    yield change("deleted", before, after ? "replaced" : undefined)
  }
  if (!after) return
  if (moved) yield { ...change("moved", after), from: shownName(from) }

  if (!original || !(moved || stays)) yield change("created", after)
  else if (rewritten && after.size === 0 && original.size > 0) {
    yield change("deleted", original, "emptied")
  } else if (rewritten) yield change("changed", after, isRewrite ? "rewritten" : undefined)
  else if (original.mode !== after.mode) yield change("changed", after, "mode")
  else if (hasNewTags()) yield change("changed", after, "tags")
  else if (original.mtime !== after.mtime && !moved) yield change("changed", after, "time")
}

function summarise(list: FileChange[]): Changes {
  const counts = { created: 0, changed: 0, moved: 0, deleted: 0 }
  const intoFolders = new Set<string>()
  let [deletedBytes, rewritten, copied] = [0, 0, 0]
  for (const { kind, path, bytes, entry, how, copy } of list) {
    if (entry === "folder") continue
    counts[kind]++
    if (kind === "moved") intoFolders.add(dirname(path))
    if (kind === "deleted") deletedBytes += bytes
    if (how === "rewritten") rewritten++
    if (copy) copied++
  }
  return {
    counts,
    items: list.slice(0, LIMITS.listedChanges),
    total: list.length,
    intoFolders: intoFolders.size,
    deletedBytes,
    ...(rewritten > 0 && { rewritten }),
    ...(copied > 0 && { copied }),
  }
}
