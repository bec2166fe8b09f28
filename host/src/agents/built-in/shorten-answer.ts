import { bounded } from "../../text/bounded-text"
import type { ModelEntry, RecordedCall } from "./conversation"
import { estimateTokens } from "./tokens"

const SHORTEST_TEXT = 120
const PAGE_LEFT_OUT = "[No room for this. Read it again, with fewer calls at a time.]"

/**
 * Fits one answer of the model, with its results, into `room` tokens. Pages stay whole or go, other
 * texts lose their middles, and calls that have no room even then are only counted.
 */
export function shortenAnswer(entry: ModelEntry, room: number): ModelEntry {
  if (estimateTokens(entry) <= room) return entry
  const { calls } = entry
  const wholePages = new Set<RecordedCall>()
  let count = 0
  const build = (chars: number): ModelEntry => ({
    ...cutTexts({ ...entry, calls: [] }, chars),
    reasoningDetails: entry.reasoningDetails,
    calls: calls.slice(0, count).map((call) => cutCall(call, chars, wholePages.has(call))),
    ...(count < calls.length && { remark: remarkOn(calls.slice(count)) }),
  })

  // Pages come before later calls, so that a model which asked for too much still gets somewhere.
  let left = room - estimateTokens(build(SHORTEST_TEXT))
  for (const call of calls) {
    const sizeWith = (isWhole: boolean) => estimateTokens(cutCall(call, SHORTEST_TEXT, isWhole)) + 1
    if (call.result?.isPage && sizeWith(true) <= left) wholePages.add(call)
    left -= sizeWith(wholePages.has(call))
    if (left < 0) break
    count++
  }

  for (let chars = room * 3; chars > SHORTEST_TEXT; chars *= 0.8) {
    const shortened = build(chars)
    if (estimateTokens(shortened) <= room) return shortened
  }
  const shortest = build(SHORTEST_TEXT)
  if (estimateTokens(shortest) <= room) return shortest
  return { from: "model", text: "[Left out.]", calls: [], remark: shortest.remark }
}

function cutCall(call: RecordedCall, chars: number, keepsPage: boolean): RecordedCall {
  const { input, result } = call
  const cut = { ...call, input: cutTexts(input ?? {}, chars) }
  if (!result || keepsPage) return cut
  const text = result.isPage ? PAGE_LEFT_OUT : bounded(result.text, chars)
  return { ...cut, result: { ...result, text } }
}

const cutTexts = <Value>(value: Value, chars: number): Value =>
  JSON.parse(JSON.stringify(value), (_key, inner: unknown) =>
    typeof inner === "string" ? bounded(inner, chars) : inner,
  )

function remarkOn(calls: RecordedCall[]): string {
  const ran = calls.filter(({ result }) => result?.outcome === "done").length
  return `no room to show ${calls.length} more of your calls, of which ${ran} ran. Make fewer at a time, and check before repeating a change.`
}
