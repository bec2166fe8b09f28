import { dirname } from "node:path"
import { byPath, continues, movedAwayIn, type Edit } from "./edit"
import { isFolder } from "./entry"
import { shownName } from "./names"

/** Whether a path is one of these shown ones, or lies in one. */
export function among(shownPaths: string[]): (path: string) => boolean {
  const named = new Set(shownPaths.map((path) => path.replace(/(?<=.)\/+$/, "")))
  return (path) => {
    for (let at = shownName(path); ; at = dirname(at)) {
      if (named.has(at)) return true
      if (at === dirname(at)) return false
    }
  }
}

/** The edits without the deletes and rewrites of `paths`, and without what cannot happen without those. */
export function leaveOut(edits: Edit[], paths: string[]): Edit[] {
  const isNamed = among(paths)
  const all = byPath(edits)
  const movedAway = movedAwayIn(edits)
  const ties = new Map<string, string[]>()
  const tie = (path: string, other: string) =>
    ties.get(path)?.push(other) ?? ties.set(path, [other])
  for (const { path, before, after, from, partOf, linkOf } of edits) {
    const other = from ?? partOf ?? linkOf
    if (other) tie(path, other)
    if (other) tie(other, path)
    const parent = all.get(dirname(path))
    if (!parent || (isFolder(parent.before) && isFolder(parent.after))) continue
    // What stays needs its folder, and what comes needs one to come into.
    if (before) tie(path, parent.path)
    if (after) tie(parent.path, path)
  }
  const loses = (edit: Edit) =>
    edit.before &&
    !movedAway.has(edit.path) &&
    (!continues(edit, movedAway) || edit.isRewrite || (edit.rewritten && edit.after!.size === 0))
  const dropped = new Set(
    edits.filter((edit) => loses(edit) && isNamed(edit.path)).map(({ path }) => path),
  )
  for (const path of dropped) for (const other of ties.get(path) ?? []) dropped.add(other)
  return edits.filter(({ path }) => !dropped.has(path))
}
