import { expect, expectAccessible, signIn, test } from "../support/browser"
import { Narrator } from "./narrator.test-support"
import { button, composerOf, openAgent, rowsInView, transcriptOf } from "./app.test-support"

const numbered = (seq) => ({ kind: "thought", text: `Step ${seq}.` }) as const
const stepShown = (page, seq) => transcriptOf(page).getByText(`Step ${seq}.`, { exact: true })
const seqsInView = async (page) =>
  (await rowsInView(page)).map(({ text }) => Number(/Step (\d+)/.exec(text)?.[1]))

async function scroll(page, by) {
  await transcriptOf(page).hover()
  await page.mouse.wheel(0, by)
}

/** The rows in view, once they have stopped moving. */
async function restingRows(page) {
  let last
  const moved = async () => last !== (last = JSON.stringify(await rowsInView(page)))
  await expect.poll(moved, { intervals: [400] }).toBe(false)
  return JSON.parse(last)
}

test("Check 11: Offline", async ({ page: phone, world, computer }) => {
  const link = await world.link()
  await signIn(phone, world, { url: link.url })
  const agent = await computer.puppet("bills")
  await openAgent(phone, "bills")
  await agent.say("Reading the statements")
  void agent.ask("lp summary.pdf")
  await expect(button(phone, "Allow")).toBeEnabled()
  await expect(transcriptOf(phone)).toContainText("Reading the statements")
  await button(phone, "Back").click()
  await phone.evaluate(() => navigator.serviceWorker.ready)

  link.cut()
  await phone.context().setOffline(true)
  await phone.reload()
  await openAgent(phone, "bills")
  await expect(phone.getByText("Offline — showing last known state").last()).toBeVisible()
  await expect(transcriptOf(phone)).toContainText("Reading the statements")
  await expect(button(phone, "Allow")).toBeDisabled()
  await composerOf(phone).fill("Print two")
  await expect(button(phone, "Send")).toBeDisabled()
  await expectAccessible(phone)

  await agent.say("Found the water bill")
  link.restore()
  await phone.context().setOffline(false)
  await expect(button(phone, "Allow")).toBeEnabled()
  await agent.say("Found the power bill")
  await expect
    .poll(async () =>
      (await rowsInView(phone))
        .map(({ text }) => text)
        .join()
        .match(/Reading|water|power/g),
    )
    .toEqual(["Reading", "water", "power"])
})

test("a call names its rule, one tap from revoking it; output folds and copies", async ({
  phone,
  owner,
  computer,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"])
  const agent = await computer.puppet("photos")
  await owner.addRule(agent.id, { actionType: "shell_command", pattern: "du *" })
  await openAgent(phone, "photos")

  const lines = Array.from({ length: 60 }, (_, index) => `photo-${index + 1}.jpg`).join("\n")
  await agent.say(`\x1b[32m${lines}\x1b[0m`)
  const output = phone.getByTestId("output")
  await output.getByText("photo-1.jpg").click()
  expect(await phone.evaluate(() => navigator.clipboard.readText())).toBe(lines)
  await expect(output).not.toContainText("photo-60.jpg")
  await button(output, "Show all 60 lines").click()
  await expect(output).toContainText("photo-60.jpg")
  await button(output, "Show less").click()

  expect((await agent.ask("du -sh Camera")).code).toBe(0)
  const call = phone.getByTestId("call")
  await expect(call).toContainText(/du -sh Camera.*Allowed by rule du \*/)
  await expectAccessible(phone)
  await button(call, "Revoke rule du *").click()
  await expect(call).toContainText("since removed")
  await owner.rulesOnHost(agent.id)
  void agent.ask("du -sh Backup")
  await expect(phone.getByTestId("request-card")).toContainText("du -sh Backup")
})

test("the list follows only at its end, and pages back without jumping", async ({
  phone,
  owner,
}) => {
  const narrator = await Narrator.pair(owner)
  await narrator.addAgent("archive", 250, numbered)
  let release
  const released = new Promise((resolve) => (release = resolve))
  await phone.route(/steps\?.*cursor=/, async (route) => released.then(() => route.continue()))
  await openAgent(phone, "archive")
  await expect(stepShown(phone, 250)).toBeInViewport()
  await narrator.tell("archive", 30, numbered)
  await expect(stepShown(phone, 280)).toBeInViewport()

  const reach = (seq) =>
    expect(async () => {
      await scroll(phone, -1500)
      await expect(stepShown(phone, seq)).toBeInViewport({ timeout: 300 })
    }).toPass({ intervals: [50] })
  await reach(151)
  await scroll(phone, -1500)
  const reading = await restingRows(phone)
  await narrator.tell("archive", 30, numbered)
  const paged = phone.waitForResponse(/cursor=151/)
  release()
  await paged
  await expect(stepShown(phone, 150)).toBeAttached()
  expect((await restingRows(phone)).slice(-reading.length)).toEqual(reading)

  await button(phone, "Agent options").click()
  await button(phone, "Search transcript").last().waitFor()
  await phone.goBack()
  await expect(stepShown(phone, 151)).toBeInViewport()
  await expect(stepShown(phone, 158)).toBeInViewport()

  await reach(1)
  await expect(phone.getByText(/^Run started/)).toBeVisible()
  // More than the phone holds arrives while the reader is at the start.
  await narrator.tell("archive", 3000, numbered)
  expect((await restingRows(phone))[0].text).toContain("Step 1.")
  await button(phone, "Jump to latest").click()
  await expect(stepShown(phone, 3310)).toBeInViewport()
  await narrator.tell("archive", 3000, numbered)
  await expect(stepShown(phone, 6310)).toBeInViewport()
  await expect(button(phone, "Jump to latest")).toBeHidden()

  await button(phone, "Agent options").click()
  await narrator.tell("archive", 15, numbered)
  await phone.goBack()
  await expect(stepShown(phone, 6325)).toBeInViewport()
  expect(await phone.getByTestId("thought").count()).toBeLessThan(100)
  const seqs = await seqsInView(phone)
  expect(seqs).toEqual(seqs.map((_, index) => 6326 - seqs.length + index))
})

test("steps too fast to read show as lines, until the reader scrolls up or they slow", async ({
  phone,
  owner,
}) => {
  const narrator = await Narrator.pair(owner)
  await narrator.addAgent("archive", 100, numbered)
  await openAgent(phone, "archive")
  await expect(stepShown(phone, 100)).toBeInViewport()
  let pouring = true
  const poured = (async () => {
    for (;;) {
      const last = await narrator.tell("archive", 10, numbered)
      if (!pouring) return last
    }
  })()
  const lines = phone.getByTestId("burst")
  try {
    await expect(lines).toBeInViewport()
    await scroll(phone, -100)
    await expect(lines).toBeHidden()
    const seqs = (await restingRows(phone)).map(({ text }) => Number(/Step (\d+)/.exec(text)[1]))
    expect(seqs.length).toBeGreaterThan(5)
    expect(seqs).toEqual(seqs.map((_, index) => seqs[0] + index))
    await button(phone, "Jump to latest").click()
    await expect(lines).toBeInViewport()
  } finally {
    pouring = false
  }
  await expect(stepShown(phone, await poured)).toBeInViewport()
})

test("search filters by kind, and opens the transcript at a match", async ({ phone, owner }) => {
  const odd = {
    700: { kind: "thought", text: "Step 700. The Plumber wants 120%" },
    900: { kind: "output", text: "plumber.pdf", truncated: true },
  }
  const narrator = await Narrator.pair(owner)
  await narrator.addAgent("archive", 5000, (seq) => odd[seq] ?? numbered(seq))
  await openAgent(phone, "archive")
  await button(phone, "Search transcript").click()
  const matches = phone.getByTestId("step-match")
  await phone.getByLabel("Search steps").fill(" PLUMBER ")
  await expect(matches).toHaveCount(2)
  await phone.getByRole("checkbox", { name: "decision" }).click()
  await expect(phone.getByText("No steps match.")).toBeVisible()
  await phone.getByRole("checkbox", { name: "thought" }).click()
  await expect(matches).toHaveText([/The Plumber wants 120%/])
  await expectAccessible(phone)

  await matches.click()
  await expect(stepShown(phone, 701)).toBeInViewport()
  await expect(async () => {
    await scroll(phone, 400)
    await expect(phone.getByText("Cut at 20,000 characters")).toBeAttached({ timeout: 200 })
  }).toPass({ intervals: [0] })
  await button(phone, "Jump to latest").click()
  await expect(stepShown(phone, 5000)).toBeInViewport()
})
