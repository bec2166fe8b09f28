import { orNull } from "../paths/real-location"
import { describe } from "./describe"
import type { Edit, Step } from "./edit"
import { alike, entryAt, isFolder, TreeReader, type Entry } from "./entry"
import type { KeptIndex } from "./kept-index"
import { breathe } from "./pace"
import { keptAt } from "./packed"
import type { ChangeList } from "./types"

const MISSING = {
  after: "The file has been changed or moved since, so this version cannot be shown.",
  before: "Its earlier version is no longer kept.",
  packed: "Its earlier version is too large to show. It can still be restored.",
}

interface NetEdit extends Edit {
  /** The path that `after` had at the start, if it existed then. */
  origin?: string
  /** Where the content of `before` was put aside. */
  slot?: string
}

/** What several landings did between them, oldest first. */
export async function netChanges(
  landings: AsyncIterable<Step[]>,
  index: KeptIndex,
): Promise<ChangeList> {
  const net = new Map<string, NetEdit>()
  for await (const steps of landings) await addLanding(net, steps)

  const edits = [...net.values()]
  for (const edit of edits) {
    await breathe()
    const { path, origin, after } = edit
    if (origin !== path) edit.from = origin
    // Deleted and made again, which is how some programs change a file.
    if (!origin && after) Object.assign(edit, { rewritten: true, isRewrite: !!edit.before })
    if (edit.copy && net.get(edit.copy)?.after === null) edit.copy = null
  }
  const stillThere = (path: string, entry: Entry | null) =>
    entry?.type === "file" && orNull(() => alike(new TreeReader().at(path), entry)) ? path : null
  return describe(edits, (edit, original) => {
    const isFile = edit.after?.type === "file"
    const after =
      stillThere(edit.path, edit.after) ??
      (isFile ? index.find(edit.path, edit.after!) : null) ??
      null
    const { slot, before } = edit.before && edit.slot ? edit : original
    const kept = slot && before?.type === "file" && orNull(() => entryAt(slot)) ? slot : null
    const sides = { before: kept ?? (edit.origin && !edit.rewritten ? after : null), after }
    if (isFile && !after) return { ...sides, missing: MISSING.after }
    if (before?.type !== "file" || sides.before) return sides
    // An undo has put it back, and it may have been replaced again since.
    const restored = stillThere(original.path, before) ?? index.find(original.path, before)
    if (restored) return { after, before: restored }
    return { ...sides, missing: slot && keptAt(slot) ? MISSING.packed : MISSING.before }
  })
}

async function addLanding(net: Map<string, NetEdit>, steps: Step[]): Promise<void> {
  const movedOn = new Set(steps.map(({ from, source }) => !source && from))
  const movedAway = new Set(steps.map(({ from }) => from))
  for (const { path, before } of steps) {
    await breathe()
    const origin = before && !isFolder(before) ? path : undefined
    if (!net.has(path)) net.set(path, { path, before, after: before, origin })
  }
  // The steps of one landing happen at once, so all are read before any is written.
  const updates: Partial<NetEdit>[] = []
  for (const { path, before, after, from, rewritten, isRewrite, copy, partOf, slot } of steps) {
    await breathe()
    const { origin, rewritten: wasRewritten } = net.get(path)!
    if (origin && !wasRewritten && !movedOn.has(path)) net.get(origin)!.slot ??= slot
    const continues = before?.type === after?.type && !movedAway.has(path)
    const earlier = from ? net.get(from) : continues ? net.get(path) : undefined
    if (copy !== undefined && origin) net.get(origin)!.copy = copy
    updates.push({
      after,
      origin: earlier?.origin,
      rewritten: rewritten || earlier?.rewritten,
      isRewrite: isRewrite || earlier?.isRewrite,
      partOf,
    })
  }
  steps.forEach(({ path }, index) => Object.assign(net.get(path)!, updates[index]))
}
