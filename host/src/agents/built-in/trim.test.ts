import fc from "fast-check"
import { expect, test } from "vitest"
import { fromOwner, type Entry } from "./conversation"
import { estimateTokens, trimConversation } from "./trim"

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

test("the oldest work goes first", () => {
  const recent = [work(100), work(200)]
  const { conversation } = trimConversation([fromOwner("Task"), work(9000), ...recent], ROOM)
  expect(conversation).toEqual([
    fromOwner("Task"),
    expect.objectContaining({ calls: [] }),
    ...recent,
  ])
})
