import { bounded } from "../../text/bounded-text"
import { TASK_OPENING } from "../guidance"
import { fromOwner, REINS_MARK, type Entry, type ModelEntry } from "./conversation"
import { shortenAnswer } from "./shorten-answer"
import { estimateTokens } from "./tokens"

const LEFT_OUT = "[My earlier work is left out here to save room.]"
const OPENING_LEFT_OUT = "[The start of this conversation is left out to save room.]"

/** The owner's words may fill this much of the room, so that some is left to work in. */
const OWNER_SHARE = 0.75
/**
 * A trim changes the conversation's start, so the server reads and bills all that is left anew.
 * Leaving only this share of the room makes that rare, and small.
 */
const SHARE_AFTER_TRIM = 0.25
/** What is left of the model's latest answer when all of it has to go, and the marks of a gap. */
const LEAST_ANSWER_TOKENS = 150

const sizeOf = (entries: Entry[]) => entries.reduce((sum, entry) => sum + estimateTokens(entry), 0)
const gap = (): ModelEntry => ({ from: "model", text: LEFT_OUT, calls: [] })
const isGap = (entry: Entry | undefined) => entry?.from === "model" && entry.text === LEFT_OUT

const isOwners = (text: string) =>
  text !== OPENING_LEFT_OUT && !text.startsWith(REINS_MARK) && !text.endsWith(TASK_OPENING)

interface Trimmed {
  conversation: Entry[]
  /** Instructions that had to go or be cut, oldest first. */
  forgotten: string[]
}

/**
 * Fits a conversation into `room` tokens. The model's oldest work goes first, then the middle of
 * its latest results. The owner's words go last, and the unanswered ones last of all.
 */
export function trimConversation(conversation: Entry[], room: number): Trimmed {
  if (sizeOf(conversation) <= room) return { conversation, forgotten: [] }
  const latestAt = conversation.findLastIndex((entry) => entry.from === "model")
  const latest = conversation[latestAt]
  const { conversation: unanswered, forgotten: unfit } = fitUnanswered(
    conversation.slice(latestAt + 1),
    room - LEAST_ANSWER_TOKENS,
  )
  if (latest?.from !== "model")
    return { conversation: unanswered, forgotten: unfit.filter(isOwners) }

  const earlier = dropOldestWork(
    conversation.slice(0, latestAt),
    room * SHARE_AFTER_TRIM - sizeOf(unanswered),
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

  const opening = earlier.length > 0 ? earlier : [fromOwner(OPENING_LEFT_OUT)]
  const shortened = shortenAnswer(latest, room - sizeOf([...opening, ...unanswered]))
  return {
    conversation: [...opening, shortened, ...unanswered],
    forgotten: [...forgotten, ...unfit].filter(isOwners),
  }
}

function fitUnanswered(entries: Entry[], room: number): Trimmed {
  const kept = [...entries]
  const forgotten: string[] = []
  while (kept.length > 1 && sizeOf(kept) > room) forgotten.push(kept.shift()!.text)
  const [last] = kept
  if (!last || sizeOf(kept) <= room) return { conversation: kept, forgotten }
  let cut = last
  for (let chars = room * 3; estimateTokens(cut) > room && chars > 1; chars *= 0.8) {
    cut = { ...last, text: bounded(last.text, chars) }
  }
  return { conversation: [cut], forgotten: [...forgotten, last.text] }
}

function dropOldestWork(entries: Entry[], aim: number, room: number): Entry[] {
  const isOpening = (entry: Entry) => entry.from === "owner" && entry.isOpening
  const opening = entries.findLast(isOpening)
  const current = entries.filter((entry) => entry === opening || !isOpening(entry))
  const kept: Entry[] = []
  let excess = sizeOf(current) - Math.min(aim, room)
  for (const entry of current) {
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
