import fc from "fast-check"
import { expect, test } from "vitest"
import { fromOwner, type Entry } from "./conversation"
import { estimateTokens } from "./tokens"
import { trimConversation } from "./trim"

const work = (size): Entry => ({
  from: "model",
  text: "",
  calls: [
    { id: "1", name: "shell", input: {}, result: { outcome: "done", text: "x".repeat(size) } },
  ],
})
const ownersWords = (entries: Entry[]) =>
  entries.flatMap((entry) => (entry.from === "owner" ? entry.text : []))
const ROOM = 2000

test("fits, and every instruction is kept in order or reported as forgotten", () => {
  const entry = fc.oneof(
    fc.integer({ min: 1, max: 300 }).map((size) => fromOwner("o".repeat(size))),
    fc.nat(16_000).map(work),
  )
  fc.assert(
    fc.property(fc.array(entry, { maxLength: 120, size: "max" }), (middle) => {
      const whole = [fromOwner("Task"), ...middle, work(16_000), fromOwner("Latest")]
      const { conversation, forgotten } = trimConversation(whole, ROOM)
      expect(estimateTokens(conversation)).toBeLessThan(ROOM * 1.02)
      expect([...forgotten, ...ownersWords(conversation)]).toEqual(ownersWords(whole))
      expect(conversation[0]?.from).toBe("owner")
      if (estimateTokens(ownersWords(whole)) < ROOM / 4) expect(forgotten).toEqual([])
    }),
    { seed: 4 },
  )
})

test("any conversation can be made to fit, and a page is never cut", () => {
  const text = fc
    .tuple(fc.constantFrom("x", "€", '"', "\u0001"), fc.nat(5000))
    .map(([unit, count]) => unit.repeat(count))
  const call = fc.record({
    id: fc.constant("call_1"),
    name: fc.constant("read_file"),
    input: fc.oneof(text, fc.array(fc.nat(), { maxLength: 900, size: "max" })),
    result: fc.record({ outcome: fc.constant("done" as const), text, isPage: fc.boolean() }),
  })
  const calls = fc.array(call, { maxLength: 60, size: "max" })
  const answer = fc.record({
    from: fc.constant("model" as const),
    text,
    reasoningContent: text,
    calls,
  })
  const entries = fc.array(fc.oneof(text.map(fromOwner), answer), { maxLength: 6 })
  fc.assert(
    fc.property(entries, fc.integer({ min: 500, max: 9000 }), (whole, room) => {
      const { conversation } = trimConversation([fromOwner("Task"), ...whole], room)
      expect(estimateTokens(conversation)).toBeLessThan(room * 1.02)
      const results = conversation.flatMap((entry) => (entry.from === "model" ? entry.calls : []))
      const pages = results.filter(({ result }) => result?.isPage)
      expect(pages.filter(({ result }) => result?.text.includes("characters left out"))).toEqual([])
    }),
    { seed: 5, numRuns: 60 },
  )
})

test("the oldest work goes first", () => {
  const recent = [work(100), work(200)]
  const { conversation } = trimConversation([fromOwner("Task"), work(9000), ...recent], ROOM)
  expect(conversation).toEqual([
    fromOwner("Task"),
    expect.objectContaining({ calls: [] }),
    ...recent,
  ])
})
