import { basename, dirname } from "node:path"
import { inTreeOrder, type Edit } from "./edit"
import { isFolder } from "./entry"
import { childOf } from "./names"
import { breathe } from "./pace"

/**
 * Where folders went, by the path that they left. A folder lands as a removal and a new one, and has
 * moved if all that it held is in the new one under the same names.
 */
export async function movedFolders(all: Map<string, Edit>): Promise<Map<string, string>> {
  const gone: Edit[] = []
  const arrivedAt = new Map<string, string>()
  const heldBy = new Map<string, Edit[]>()
  for (const edit of all.values()) {
    await breathe()
    if (edit.from) arrivedAt.set(edit.from, edit.path)
    if (!edit.before || edit.after) continue
    if (isFolder(edit.before)) gone.push(edit)
    const parent = dirname(edit.path)
    if (!heldBy.get(parent)?.push(edit)) heldBy.set(parent, [edit])
  }

  const moves = new Map<string, string>()
  if (arrivedAt.size === 0) return moves
  const taken = new Set<string>()
  const likelyPlace = ({ path }: Edit): string | undefined => {
    if (arrivedAt.has(path)) return arrivedAt.get(path)
    for (const inside of heldBy.get(path) ?? []) {
      const place = likelyPlace(inside)
      if (place) return dirname(place)
    }
  }
  const wentTo = ({ path, before }: Edit, place: string): boolean => {
    if (!isFolder(before)) return arrivedAt.get(path) === place
    const made = all.get(place)
    if (!made || made.before || !isFolder(made.after) || taken.has(place)) return false
    const followed = (inside: Edit) => wentTo(inside, childOf(place, basename(inside.path)))
    return made.after!.mode === before!.mode && (heldBy.get(path) ?? []).every(followed)
  }

  for (const folder of inTreeOrder(gone)) {
    await breathe()
    const above = moves.get(dirname(folder.path))
    const place = above ? childOf(above, basename(folder.path)) : likelyPlace(folder)
    if (!place || (!above && !wentTo(folder, place))) continue
    moves.set(folder.path, place)
    taken.add(place)
  }
  return moves
}
