import { createHash } from "node:crypto"
import { dirname } from "node:path"
import type { UndoScope } from "@reins/protocol"
import { DraftTree, type Item } from "./draft-tree"
import type { Edit, Step } from "./edit"
import { entryAt, isFolder } from "./entry"
import { KeptFinder } from "./kept-finder"
import { among } from "./leave-out"
import { freeName, shownName } from "./names"
import { writersOf, type Writer } from "./open-files"
import { orNull } from "../paths/real-location"
import { breathe } from "./pace"
import type { Provenance } from "./provenance"
import type { Records } from "./records"
import { REASONS, Reversal, type Undoing } from "./reversal"
import { respelledIn } from "./spelling"
import type { UndoPlan } from "./types"

const LOST = "It is no longer kept"

/** The edits that take back what landed in a scope, and the paths that must be left alone, with why. */
export async function undoEdits(
  records: Records,
  provenance: Provenance,
  agentId: string,
  scope: UndoScope,
) {
  const ids = records.inScope(agentId, scope)
  const writers = new Map<string, Writer>()
  const holdOn: Undoing["holdOn"] = (path, removes) => {
    const writer = writers.get(path)
    if (writer) return `The program ${writer.program} has it open`
    const loss = removes && provenance.standsFor(agentId, path)
    if (!loss || !records.hasExpired(loss.landingId)) return undefined
    const original = orNull(() => entryAt(loss.path))
    return original?.size === loss.size && original.mtime === loss.mtime
      ? undefined
      : REASONS.lastTrace
  }
  const draw = () => drawUndo(records, agentId, ids, scope.paths, holdOn)

  let plan = await draw()
  // Only now is it known which files would go. Few plans meet one that is open.
  const going = plan.edits.filter(({ before }) => before?.type === "file").map(({ path }) => path)
  for (const [path, writer] of await writersOf(going)) writers.set(path, writer)
  if (writers.size > 0) plan = await draw()
  const undoDepth = ids.length > 0 ? records.undoDepthOf(ids[0]!) + 1 : 1
  return { ...plan, id: await idOf(plan.edits, plan.left), undoDepth }
}

async function drawUndo(
  records: Records,
  agentId: string,
  landingIds: string[],
  paths: string[] | undefined,
  holdOn: Undoing["holdOn"],
) {
  const draft = new DraftTree()
  const kept = new KeptFinder(records, agentId)
  const [left, lost] = [new Map<string, string>(), new Set<string>()]
  const beside = paths && new Map<string, Item>()
  const choose = paths && chooser(paths)
  for (const id of landingIds.toReversed()) {
    const all = await records.stepsOf(id)
    const steps = choose?.(all) ?? all
    if (steps.some(({ from }) => from))
      for (const path of respelledIn(steps)) draft.respelled.add(path)
    const takeKept = (step: Step) => kept.take(id, step)
    await new Reversal(steps, { draft, left, lost, beside, holdOn, takeKept }).draw()
  }
  for (const [path, item] of beside ?? []) {
    const free = freeNameFor(path, draft)
    draft.makeFolder(dirname(free))
    draft.set(free, item)
  }
  const edits = await draft.edits()
  // A file that goes back part of the way is listed for that, and not also as left alone.
  for (const { path, before, after } of left.size + lost.size > 0 ? edits : []) {
    if (!(isFolder(before) && isFolder(after))) left.delete(path)
    if (after) lost.delete(path)
  }
  const listed: UndoPlan["left"] = [
    ...[...lost].map((path) => ({ path: shownName(path), reason: LOST, lost: true })),
    ...[...left]
      .filter(([path]) => !lost.has(path))
      .map(([path, reason]) => ({ path: shownName(path), reason })),
  ]
  return { edits, left: listed }
}

/** Picks the steps of these files from each landing in turn, following them back through moves. */
function chooser(paths: string[]): (steps: Step[]) => Step[] {
  const isNamed = among(paths)
  const followed = new Set<string>()
  return (steps) => {
    const moves = steps.filter(({ from }) => from)
    const otherEnds = new Map<string, string[]>()
    for (const { path, from } of moves) {
      otherEnds.set(path, [...(otherEnds.get(path) ?? []), from!])
      otherEnds.set(from!, [...(otherEnds.get(from!) ?? []), path])
    }
    const isWanted = (path: string) => followed.has(path) || isNamed(path)
    const chosen = new Set(
      steps.filter(({ path, partOf }) => isWanted(partOf ?? path)).map(({ path }) => path),
    )
    for (const path of chosen) for (const other of otherEnds.get(path) ?? []) chosen.add(other)
    for (const { path, from } of moves) if (chosen.has(path)) followed.add(from!)
    return steps.filter(({ path }) => chosen.has(path))
  }
}

/** In the nearest place that can be a folder. */
function freeNameFor(path: string, draft: DraftTree): string {
  let folder = dirname(path)
  for (let above = folder; above !== "/"; above = dirname(above)) {
    const there = draft.get(above)
    if (there && !isFolder(there.entry)) folder = dirname(above)
  }
  return freeName(path, folder, "restored", (name) => draft.get(name))
}

/** Of all that the owner is shown, and of the versions that would go and come. */
async function idOf(edits: Edit[], left: UndoPlan["left"]): Promise<string> {
  const hash = createHash("sha256")
  for (const { path, from, source, before, after } of edits) {
    await breathe()
    if (isFolder(before) && isFolder(after) && before!.mode === after!.mode) continue
    const version = !isFolder(before) && before?.mtime
    hash.update(`${path}\0${from}\0${source}\0${version} ${after?.mode}\0`)
  }
  for (const { path, reason } of left) hash.update(`${path}\0${reason}\0`)
  return hash.digest("hex").slice(0, 32)
}
