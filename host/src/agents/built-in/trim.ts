import { bounded } from "../../text/bounded-text"
import type { Entry, ModelEntry } from "./conversation"

const LEFT_OUT = "[My earlier work is left out here to save room.]"
const OPENING_LEFT_OUT = "[The start of this conversation is left out to save room.]"

/** The owner's words may fill this much of the room, so that some is left to work in. */
const OWNER_SHARE = 0.75
const SHORTEST_TEXT = 200

/** No tokenizer suits every model. Three bytes a token errs on the safe side for prose. */
export const estimateTokens = (value: unknown) =>
  Math.ceil(Buffer.byteLength(JSON.stringify(value)) / 3)

const sizeOf = (entries: Entry[]) => entries.reduce((sum, entry) => sum + estimateTokens(entry), 0)
const gap = (): ModelEntry => ({ from: "model", text: LEFT_OUT, calls: [] })
const isGap = (entry: Entry | undefined) => entry?.from === "model" && entry.text === LEFT_OUT

export interface Trimmed {
  conversation: Entry[]
  /** Instructions that had to go, oldest first. */
  forgotten: string[]
}

/**
 * Fits a conversation into `room` tokens. The model's oldest work goes first, then the middle of
 * its latest results. The owner's words go last, and never those the model has yet to answer.
 */
export function trimConversation(conversation: Entry[], room: number): Trimmed {
  if (sizeOf(conversation) <= room) return { conversation, forgotten: [] }
  const latestAt = conversation.findLastIndex((entry) => entry.from === "model")
  const latest = conversation[latestAt]
  if (latest?.from !== "model") return { conversation, forgotten: [] }
  const unanswered = conversation.slice(latestAt + 1)

  const earlier = dropOldestWork(
    conversation.slice(0, latestAt),
    room - sizeOf([latest, ...unanswered]),
  )

  const forgotten: string[] = []
  let excess =
    sizeOf([...earlier, ...unanswered]) - Math.max(room * OWNER_SHARE, room - sizeOf([latest]))
  // The rest of a forgotten turn goes with it, so that the owner still speaks first.
  while (earlier[0] && (excess > 0 || (forgotten.length > 0 && earlier[0].from === "model"))) {
    const [oldest] = earlier.splice(0, 1) as [Entry]
    excess -= estimateTokens(oldest)
    if (oldest.from === "owner") forgotten.push(oldest.text)
  }

  const shortened = shorten(latest, room - sizeOf([...earlier, ...unanswered]))
  const opening: Entry[] =
    earlier.length > 0 ? earlier : [{ from: "owner", text: OPENING_LEFT_OUT }]
  return {
    conversation: [...opening, shortened, ...unanswered],
    forgotten: forgotten.filter((text) => text !== OPENING_LEFT_OUT),
  }
}

function dropOldestWork(entries: Entry[], room: number): Entry[] {
  const kept: Entry[] = []
  let excess = sizeOf(entries) - room
  for (const entry of entries) {
    if (entry.from === "owner" || excess <= 0) {
      kept.push(entry)
      continue
    }
    excess -= estimateTokens(entry)
    // Without a mark, an old task would look as if it had never been taken up.
    if (!isGap(kept.at(-1))) {
      kept.push(gap())
      excess += estimateTokens(gap())
    }
  }
  return kept
}

function shorten(entry: ModelEntry, room: number): ModelEntry {
  let shortened = entry
  for (let chars = room * 3; estimateTokens(shortened) > room; chars = Math.floor(chars * 0.8)) {
    const limit = Math.max(chars, SHORTEST_TEXT)
    const cut = <Value>(value: Value): Value =>
      JSON.parse(JSON.stringify(value), (_key, inner: unknown) =>
        typeof inner === "string" ? bounded(inner, limit) : inner,
      )
    shortened = {
      from: "model",
      text: cut(entry.text),
      calls: entry.calls.map((call) => ({
        ...call,
        ...cut({ input: call.input, result: call.result }),
      })),
    }
    if (limit === SHORTEST_TEXT) break
  }
  return shortened
}
