import { FILE_HEADERS_ONLY, formatPatch, structuredPatch } from "diff"

/** The search for a short diff is quadratic in the edits, and shares a thread with every gate. */
const MOST_EDITS = 500

/** `before` is null for a new file. */
export function unifiedDiff(path: string, before: string | null, after: string): string {
  const oldName = before === null ? "/dev/null" : path
  const patch =
    structuredPatch(oldName, path, before ?? "", after, undefined, undefined, {
      context: 3,
      maxEditLength: MOST_EDITS,
    }) ?? wholeReplacement(oldName, path, before ?? "", after)
  return formatPatch(patch, FILE_HEADERS_ONLY)
}

function wholeReplacement(oldName: string, newName: string, before: string, after: string) {
  const removal = structuredPatch(oldName, newName, before, "")
  const [removed] = removal.hunks
  const [added] = structuredPatch(oldName, newName, "", after).hunks
  const hunk = {
    oldStart: 1,
    oldLines: removed?.oldLines ?? 0,
    newStart: 1,
    newLines: added?.newLines ?? 0,
    lines: [...(removed?.lines ?? []), ...(added?.lines ?? [])],
  }
  return { ...removal, hunks: [hunk] }
}
