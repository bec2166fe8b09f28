import { isLoss, type ChangeKind, type FileChange } from "@reins/protocol"
import { parentOf } from "@/utils/changeText"

/** Rewrites are listed apart from other changes. */
export type Section = ChangeKind | "rewritten"

export type ChangeRow = { key: string } & (
  | { type: "section"; section: Section }
  | { type: "part"; part: "lost" | "copied" }
  | { type: "folder"; kind: ChangeKind; folder: string; first: FileChange }
  | { type: "file"; change: FileChange }
)

const sectionOf = ({ kind, how }: FileChange): Section => (how === "rewritten" ? how : kind)

/** The run of rows that a change is in: its section, with copied files apart. */
export const groupOf = (change: FileChange) => (change.copy ? "copied" : sectionOf(change))

/** The computer's order, with a heading wherever the section, the group or the folder changes. */
export function changeRows(items: FileChange[], hasCopies: boolean): ChangeRow[] {
  return items.flatMap((change, place) => {
    const { kind, path, copy } = change
    const before = items[place - 1]
    const [folder, section] = [parentOf(path), sectionOf(change)]
    const isNewGroup = !before || groupOf(before) !== groupOf(change)
    const rows: ChangeRow[] = []
    if (!before || sectionOf(before) !== section) {
      rows.push({ key: `section ${place}`, type: "section", section })
    }
    if (isNewGroup && hasCopies && kind === "deleted" && (copy || isLoss(change))) {
      rows.push({ key: `part ${place}`, type: "part", part: copy ? "copied" : "lost" })
    }
    if (isNewGroup || parentOf(before.path) !== folder) {
      rows.push({ key: `folder ${place}`, type: "folder", kind, folder, first: change })
    }
    return [...rows, { key: `${place} ${path}`, type: "file", change }]
  })
}
