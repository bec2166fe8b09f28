import type { FileChange, UndoReport } from "@reins/protocol"
import { describeChanges } from "@reins/rules"
import { oneLine } from "./plain"

const MOST_LINES = 20
const LINE_CHARS = 300
const VERBS = { created: "Restore", changed: "Put back", moved: "Move", deleted: "Remove" }

/** An undo in lines of text, for a terminal or a model. Paths in `folder` are short. */
export function listChanges(
  { changes, left, leftCount, lostCount = 0, irreversible }: UndoReport,
  folder: string,
) {
  const short = (path: string) =>
    path.startsWith(`${folder}/`) ? path.slice(folder.length + 1) : path
  const lineOf = ({ kind, path, from }: FileChange) =>
    `${VERBS[kind]} ${from ? `${short(from)} to ` : ""}${short(path)}`
  return [
    ...section(describeChanges(changes), changes.items.map(lineOf), changes.total),
    ...section(
      "No longer kept, so not brought back",
      left.filter(({ lost }) => lost).map(({ path }) => short(path)),
      lostCount,
    ),
    ...section(
      "Left alone",
      left.filter(({ lost }) => !lost).map(({ path, reason }) => `${short(path)}: ${reason}`),
      leftCount - lostCount,
    ),
    ...section("Cannot be undone", irreversible, irreversible.length),
  ]
}

function section(title: string, lines: string[], total: number): string[] {
  if (total === 0) return []
  const shown = lines.slice(0, MOST_LINES).map((line) => `  ${oneLine(line, LINE_CHARS)}`)
  return [
    `${title}:`,
    ...shown,
    ...(total > shown.length ? [`  and ${total - shown.length} more`] : []),
  ]
}
