// The sandbox shows each name of a file as a file of its own, so a change reaches only the one used.
import { lstatSync } from "node:fs"
import { isKeyPath } from "@reins/rules"
import { byPath, continues, movedAwayIn, type Edit } from "./edit"
import { onDisk } from "./names"
import { survey } from "./survey"

const identityOf = (path: string) => {
  const { dev, ino } = lstatSync(onDisk(path), { bigint: true })
  return `${dev} ${ino}`
}

/** Edits for a changed file's other names in `folders`, and the files with names that they miss. */
export async function otherNames(edits: Edit[], folders: string[], signal?: AbortSignal) {
  const added: Edit[] = []
  const movedAway = movedAwayIn(edits)
  const linked = edits.filter(
    (edit) =>
      edit.source &&
      edit.before?.type === "file" &&
      edit.before.links > 1 &&
      continues(edit, movedAway),
  )
  if (linked.length === 0) return { added, parted: [] }

  const all = byPath(edits)
  const unfound = new Map(
    linked.map((edit) => [identityOf(edit.path), { edit, names: edit.before!.links - 1 }]),
  )
  await survey(
    folders,
    (path, before) => {
      const identity = before.links > 1 && !all.get(path)?.after && identityOf(path)
      const file = identity && unfound.get(identity)
      if (!file || isKeyPath(path)) return
      const { after, source, rewritten } = file.edit
      if (!all.has(path))
        added.push({ path, before, after, source, rewritten, linkOf: file.edit.path })
      if (--file.names === 0) unfound.delete(identity)
      return unfound.size > 0
    },
    signal,
  )
  return { added, parted: [...unfound.values()].map(({ edit }) => edit.path) }
}
