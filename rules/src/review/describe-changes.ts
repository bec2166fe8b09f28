import type { Changes } from "@reins/protocol"
import { capitalised, countOf, listOf, numberOf } from "./wording"

const VERBS = [
  ["moved", "moves"],
  ["changed", "changes"],
  ["created", "creates"],
  ["rewritten", "rewrites"],
  ["deleted", "deletes"],
] as const

/** "Moves 170 files into 6 folders and deletes 30". */
export function describeChanges(changes: Changes): string {
  const { intoFolders, total, items, rewritten = 0 } = changes
  const counts = { ...changes.counts, changed: changes.counts.changed - rewritten, rewritten }
  const clauses = VERBS.filter(([kind]) => counts[kind] > 0).map(([kind, verb], at) => {
    const amount = at === 0 ? countOf(counts[kind], "file") : numberOf(counts[kind])
    const into =
      kind === "moved" && intoFolders > 0 ? ` into ${countOf(intoFolders, "folder")}` : ""
    return `${verb} ${amount}${into}`
  })
  if (clauses.length > 0) return capitalised(listOf(clauses))
  if (total === 0) return "Changes no files"
  const only = (kind: string) => items.every((item) => item.kind === kind)
  const verb = only("created") ? "Creates" : only("deleted") ? "Removes" : "Changes"
  return `${verb} ${countOf(total, verb === "Changes" ? "folder" : "empty folder")}`
}
