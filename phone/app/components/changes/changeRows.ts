import type { ChangeKind, FileChange } from "@reins/protocol"
import { parentOf } from "@/utils/changeText"

export type ChangeRow = { key: string } & (
  | { type: "kind"; kind: ChangeKind }
  | { type: "folder"; kind: ChangeKind; folder: string }
  | { type: "file"; change: FileChange }
)

/** The computer's order, with a heading wherever the kind or the folder changes. */
export function changeRows(items: FileChange[]): ChangeRow[] {
  return items.flatMap((change, place) => {
    const { kind, path } = change
    const before = items[place - 1]
    const folder = parentOf(path)
    const newKind = before?.kind !== kind
    const rows: ChangeRow[] = []
    if (newKind) rows.push({ key: `kind ${place}`, type: "kind", kind })
    if (newKind || parentOf(before.path) !== folder) {
      rows.push({ key: `folder ${place}`, type: "folder", kind, folder })
    }
    return [...rows, { key: `${place} ${path}`, type: "file", change }]
  })
}
