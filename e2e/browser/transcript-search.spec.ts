import { expect, signIn, test } from "../support/browser"
import {
  button,
  cards,
  instruction,
  openAgent,
  part,
  seen,
  send,
  transcriptOf,
} from "./app.test-support"
import { inspect } from "./built-in.test-support"
import { busyStep, Narrator } from "./narrator.test-support"

const line = (seq) => ({ kind: "output", text: `line ${seq};` }) as const

async function search(page, words) {
  await button(page, "Search transcript").click()
  await page.getByLabel("Search steps").fill(words)
}

async function jumpTo(page, words) {
  await search(page, words)
  await expect(part(page, "step-match")).toHaveCount(1)
  await part(page, "step-match").click()
}

/** In view, and still there once the list has loaded what lies round it. */
async function expectMarked(page, text) {
  const mark = part(page, "marked")
  let last
  const moved = async () => last !== (last = (await mark.boundingBox())?.y)
  await expect(mark).toHaveText(text)
  await expect.poll(moved, { intervals: [500] }).toBe(false)
  await expect(mark).toBeInViewport({ ratio: 0.99 })
}

test("every jump brings its line into view, marked", async ({ phone, owner }) => {
  test.slow()
  const narrator = await Narrator.pair(owner)
  await narrator.addAgent("counter", 3000, line)
  await openAgent(phone, "counter")
  for (const seq of [2950, 3000, 1, 24, 25, 26, 1500, 1549, 1451, 777, 2899, 120, 2999, 60]) {
    await jumpTo(phone, `line ${seq};`)
    await expectMarked(phone, `line ${seq};`)
  }
  await inspect(phone, "search-jump")
})

test("a match opens its fold, in output, in a card and in a long thought", async ({
  phone,
  owner,
}) => {
  const rows = (name) => Array.from({ length: 300 }, (_, n) => `${name}-${n}.jpg`).join("\n")
  const odd = {
    201: { kind: "thought", text: rows("idea") },
    400: { ...busyStep(400), text: rows("photo") },
    601: { kind: "output", text: rows("loose") },
    801: { kind: "output", text: `${"word ".repeat(900)}\nend` },
  }
  const narrator = await Narrator.pair(owner)
  await narrator.addAgent("archive", 802, (seq) => odd[seq] ?? busyStep(seq))
  await openAgent(phone, "archive")
  await expect(button(phone, "Show it all")).toBeVisible()
  for (const name of ["photo-250.jpg", "loose-180.jpg", "idea-290.jpg"]) {
    await jumpTo(phone, name)
    await expectMarked(phone, name)
  }
})

test("after a jump to an old step, the latest steps are the ones kept offline", async ({
  page: phone,
  world,
  owner,
}) => {
  const link = await world.link()
  const narrator = await Narrator.pair(owner)
  await narrator.addAgent("counter", 3000, line)
  await signIn(phone, world, { url: link.url })
  await openAgent(phone, "counter")
  await expect(transcriptOf(phone)).toContainText("line 3000;")
  await jumpTo(phone, "line 700;")
  await expectMarked(phone, "line 700;")
  await button(phone, "Back").click()

  link.cut()
  await phone.context().setOffline(true)
  await openAgent(phone, "counter")
  await expect(transcriptOf(phone)).toContainText("line 3000;")
  await expect(transcriptOf(phone)).not.toContainText("line 700;")
})

test("search finds the words on screen: who denied, and what was not read", async ({
  phone,
  device,
  computer,
}) => {
  const agent = await computer.puppet("photos")
  await openAgent(phone, "photos")
  const asked = agent.ask("rm -r Camera")
  await button(cards(phone), "Deny").click()
  await asked
  await send(phone, "Keep the videos")
  await expect(instruction(phone, "Keep the videos")).toContainText("Delivered")
  await agent.exit()
  await expect(instruction(phone, "Keep the videos")).toContainText("Not read")
  await (await computer.puppet("photos")).shell("true")

  await jumpTo(phone, "Denied by you")
  await expectMarked(phone, "Denied by you")
  for (const words of ["keep the VIDEOS", "Not read"]) {
    await jumpTo(phone, words)
    await expectMarked(phone, "Keep the videos")
  }

  const partner = await device()
  await openAgent(partner, "photos")
  await expect(part(partner, "call")).toContainText(/Denied by (?!you)\w/)
  await expect(instruction(partner, "Keep the videos")).toContainText(/ · from \w/)
  await search(partner, "Denied by you")
  await expect(seen(partner, "No steps match.")).toBeVisible()
})

test("offline, a request of an agent never opened does not pass for its whole transcript", async ({
  page: phone,
  world,
  computer,
}) => {
  const link = await world.link()
  await signIn(phone, world, { url: link.url })
  void (await computer.puppet("bills")).ask("lp summary.pdf")
  await expect(seen(phone, /^Asks: /)).toBeVisible()
  link.cut()
  await phone.context().setOffline(true)
  await openAgent(phone, "bills")
  await expect(cards(phone)).toContainText("lp summary.pdf")
  await expect(seen(phone, "This transcript is not on this device yet.")).toBeInViewport()
  await inspect(phone, "not-kept")
})
