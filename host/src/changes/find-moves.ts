// An overlay records a move as a delete and a copy, so moves are found by content.
import { basename } from "node:path"
import { changedAttributes } from "./attributes"
import { digestOf, sameContent } from "./content"
import type { Edit } from "./edit"
import { SET_ID, type Entry } from "./entry"
import { breathe, inParallel } from "./pace"

/** The edit's content is that which `origin` had, whose original can therefore take the place itself. */
export function keepOriginal(edit: Edit, origin: Edit): void {
  const [original, after] = [origin.before!, edit.after!]
  edit.rewritten = false
  if (after.mode === (original.mode & ~SET_ID)) after.mode = original.mode
  const attributes = changedAttributes(origin.path, edit.source!, {
    isFaithful: edit === origin && after.mtime === original.mtime,
    hasNewMode: after.mode !== original.mode,
  })
  if (attributes) [original.attributes, after.attributes] = [attributes.before, attributes.after]
  // A new mode or time would reach its other hard links, wherever they are, so the copy lands.
  const differs = after.mode !== original.mode || after.mtime !== original.mtime || attributes
  if (original.links === 1 || !differs) delete edit.source
}

type KeyOf = (path: string, entry: Entry) => string

// Any two empty files have the same content, so only their times can tie them together.
const bySize: KeyOf = (_, { type, size, mtime }) => `${type} ${size} ${size === 0 ? mtime : ""}`
const byTime: KeyOf = (_, { type, size, mtime }) => `${type} ${size} ${mtime}`
const byTimeAndName: KeyOf = (path, entry) => `${byTime(path, entry)} ${basename(path)}`

/** Marks the edits that are moves. Run it after unchanged content has been marked. */
export async function findMoves(edits: Edit[], signal: AbortSignal): Promise<void> {
  const arrivals = new Set(edits.filter(({ rewritten }) => rewritten))
  const hasLeft = ({ before, after, rewritten }: Edit) =>
    (before?.type === "file" || before?.type === "link") &&
    (rewritten || before.type !== after?.type)
  // Names that are gone come last, and are taken first.
  const left = edits.filter(hasLeft).sort((a, b) => Number(!a.source) - Number(!b.source))
  const departures = new Set(left)
  /** From where a file left to where it arrived. */
  const moves = new Map<Edit, Edit>()
  const pair = (departure: Edit, arrival: Edit) => {
    moves.set(departure, arrival)
    departures.delete(departure)
    arrivals.delete(arrival)
  }

  for (const keyOf of [byTimeAndName, byTime]) {
    const waiting = await grouped(departures, ({ path, before }) => keyOf(path, before!))
    await inParallel([...arrivals], async (arrival) => {
      signal.throwIfAborted()
      const likely = waiting.get(keyOf(arrival.path, arrival.after!))?.pop()
      if (!likely || likely === arrival) return
      if (await sameContent(likely.path, arrival.source!, arrival.after!, signal))
        pair(likely, arrival)
    })
  }
  await pairByDigest(departures, arrivals, pair, signal)

  dropBackups(moves)
  for (const [departure, arrival] of moves) {
    arrival.from = departure.path
    await breathe(signal)
    keepOriginal(arrival, departure)
  }
}

async function pairByDigest(
  departures: Set<Edit>,
  arrivals: Set<Edit>,
  pair: (departure: Edit, arrival: Edit) => void,
  signal: AbortSignal,
): Promise<void> {
  const leaving = await grouped(departures, ({ path, before }) => bySize(path, before!))
  const arriving = await grouped(arrivals, ({ path, after }) => bySize(path, after!))
  await inParallel(arriving, async ([size, candidates]) => {
    signal.throwIfAborted()
    const originals = leaving.get(size) ?? []
    if (originals.every((original) => candidates.length === 1 && original === candidates[0])) return
    const digests = new Map<Edit, string | undefined>()
    for (const edit of originals) digests.set(edit, await digestOf(edit.path, edit.before!, signal))
    const waiting = await grouped(originals, (edit) => digests.get(edit) ?? "")
    for (const arrival of candidates) {
      const digest = await digestOf(arrival.source!, arrival.after!, signal)
      const original = digest && waiting.get(digest)?.pop()
      if (original) pair(original, arrival)
    }
  })
}

/** A file that was rewritten with a copy left beside it has changed: it has not moved. */
function dropBackups(moves: Map<Edit, Edit>): void {
  const filledByMove = new Set(moves.values())
  const doubtful = [...moves.keys()].filter((edit) => edit.source && !filledByMove.has(edit))
  for (const departure of doubtful) {
    const arrival = moves.get(departure)
    if (arrival && moves.delete(departure)) doubtful.push(arrival)
  }
}

async function grouped(edits: Iterable<Edit>, keyOf: (edit: Edit) => string) {
  const groups = new Map<string, Edit[]>()
  for (const edit of edits) {
    await breathe()
    const key = keyOf(edit)
    if (!groups.get(key)?.push(edit)) groups.set(key, [edit])
  }
  return groups
}
