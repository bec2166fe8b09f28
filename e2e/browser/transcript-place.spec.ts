import { expect, test } from "../support/browser"
import { button, instruction, openAgent, openTab, part, transcriptOf } from "./app.test-support"
import { Narrator } from "./narrator.test-support"

const line = (seq: number) => ({ kind: "output", text: `line ${seq};` }) as const

async function jumpTo(page, words: string) {
  await button(page, "Search transcript").click()
  await page.getByLabel("Search steps").fill(words)
  await expect(part(page, "step-match")).toHaveCount(1)
  await part(page, "step-match").click()
}

/** The number of the line in the middle of the list, read from the page as it is drawn. */
const middleLine = (page) =>
  transcriptOf(page).evaluate((list) => {
    const { x, y, height } = list.getBoundingClientRect()
    for (let down = 0; down < 100; down += 8) {
      const at = document.caretRangeFromPoint(x + 40, y + height / 2 + down)
      const text = at?.startContainer.textContent ?? ""
      const found = /^line (\d+);/.exec(text.slice(text.lastIndexOf("\n", at.startOffset - 1) + 1))
      if (found) return Number(found[1])
    }
  })

async function restingLine(page) {
  let last
  const moved = async () => last !== (last = await middleLine(page))
  await expect.poll(moved, { intervals: [120] }).toBe(false)
  return last
}

test("reading forward never leaps, also where old lines are dropped", async ({ phone, owner }) => {
  const narrator = await Narrator.pair(owner)
  await narrator.addAgent("counter", 2400, line)
  await openAgent(phone, "counter")
  await jumpTo(phone, "line 100;")
  await expect(part(phone, "marked")).toBeInViewport()
  await transcriptOf(phone).hover()
  const strides: number[] = []
  for (let before = await restingLine(phone); before < 1800;) {
    await phone.mouse.wheel(0, 600)
    await expect.poll(() => middleLine(phone), { intervals: [30] }).not.toBe(before)
    const now = await restingLine(phone)
    strides.push(now - before)
    before = now
  }
  expect(strides.filter((stride) => stride < 25 || stride > 40)).toEqual([])
})

test("unfolded output keeps its place over a change of tab", async ({ phone, owner }) => {
  const text = Array.from({ length: 300 }, (_, n) => line(n).text).join("\n")
  const narrator = await Narrator.pair(owner)
  await narrator.addAgent("counter", 1, () => ({ kind: "output", text }))
  await openAgent(phone, "counter")
  await button(phone, "Show all 300 lines").click()
  await transcriptOf(phone).hover()
  await phone.mouse.wheel(0, 2000)
  await expect.poll(() => middleLine(phone)).toBeGreaterThan(100)
  const reading = await restingLine(phone)
  await openTab(phone, "Rules")
  await openTab(phone, "Transcript")
  await expect.poll(() => middleLine(phone)).toBe(reading)
})

test("a search reads across Markdown, and leads to an old instruction that failed", async ({
  phone,
  owner,
  world,
}) => {
  const narrator = await Narrator.pair(owner)
  await narrator.addAgent("counter", 200, line)
  await owner.send({ type: "message", agentId: "counter", text: "Buy milk too" })
  await owner.frame("message.sending")
  await world.skip(16_000)
  await owner.frame("message.ack")
  const at = new Date(Date.now() + 16_000).toISOString()
  await narrator.tell("counter", 600, (seq) => ({ ...line(seq), at }))
  await narrator.tell("counter", 1, () => ({ kind: "thought", text: "Total is **42 €**", at }))
  await openAgent(phone, "counter")

  await jumpTo(phone, "Buy milk")
  await expect(part(phone, "marked")).toHaveText("Buy milk too")
  await expect(instruction(phone, "Didn't reach")).toBeInViewport()
  await jumpTo(phone, "Total is 42")
  await expect(part(phone, "marked")).toHaveText("Total is 42 €")
})
