// What changes would cost the owner: which are rewrites, which deletes have a copy, what is not carried over.
import { findCopies, type Witnesses } from "./copies"
import { continues, deletesFile, movedAwayIn, type Edit } from "./edit"
import { otherNames } from "./hard-links"
import { isOthers, mayWriteInPlace } from "./in-place"
import { keepsMost } from "./likeness/keeps-most"
import { liesIn, shownName } from "./names"
import { breathe } from "./pace"
import { keptAt } from "./packed"
import { isProgramsRecord, type Provenance } from "./provenance"
import type { Weighing } from "./types"

const MOST_NAMED = 5

interface Weight {
  witnesses: Witnesses
  notes: string[]
}

/** Marks the edits, and adds those that follow from them. `folders` are all that were granted. */
export async function weigh(
  edits: Edit[],
  folders: string[],
  provenance: Provenance,
  { agentId, taskId, signal }: Weighing,
): Promise<Weight> {
  const { added, parted } = await otherNames(edits, folders, signal)
  for (const edit of added) edits.push(edit)
  const movedAway = movedAwayIn(edits)
  const replaced = edits.filter(
    (edit) => edit.source && edit.before?.type === "file" && continues(edit, movedAway),
  )

  const isRewrite = async ({ path, before, source, partOf }: Edit) => {
    const within = path.slice(folders.find((folder) => liesIn(path, folder))?.length)
    if (partOf || isProgramsRecord(within)) return false
    if (await provenance.isAgentsOwn(agentId, path, before!, signal)) return false
    if (!(await keepsMost(path, source!, signal))) return true
    // Several edits of one task may add up.
    const slot = provenance.slotAtStartOf(agentId, taskId, path, before!)
    const first = slot && keptAt(slot)
    return !!first && !(await keepsMost(first, source!, signal))
  }
  for (const edit of replaced) {
    await breathe(signal)
    if (!deletesFile(edit, movedAway)) edit.isRewrite = !!edit.rewritten && (await isRewrite(edit))
  }

  const disowned = replaced.filter((edit) => isOthers(edit.before!) && !mayWriteInPlace(edit))
  const newLinks = edits.filter(
    ({ source, before, after }) => source && !before && after!.links > 1,
  )
  const notes = [
    noteOn(parted, "Other hard links to these files were out of reach, and keep the old content"),
    noteOn(
      disowned.map(({ path }) => path),
      "These files cannot keep their owner or group",
    ),
    noteOn(
      newLinks.map(({ path }) => path),
      "New hard links become separate copies",
    ),
  ].flat()
  return { witnesses: await findCopies(edits, folders, signal), notes }
}

function noteOn(paths: string[], words: string): string[] {
  const more = paths.length > MOST_NAMED ? ` and ${paths.length - MOST_NAMED} more` : ""
  const named = paths.slice(0, MOST_NAMED).map(shownName).join(", ")
  return paths.length > 0 ? [`${words}: ${named}${more}.`] : []
}
