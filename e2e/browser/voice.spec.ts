import type { Page } from "@playwright/test"
import { expect, expectAccessible, test } from "../support/browser"
import { Worker } from "../support/worker"
import { button, openTab, part, row, visit } from "./app.test-support"
import { inspect } from "./built-in.test-support"

/** Replaces the browser's recogniser with one that the test speaks for, and counts recordings. */
async function fakeRecogniser(page: Page, onDevice: string) {
  await page.addInitScript((availability) => {
    const recordings = []
    class Recognition {
      static available = async () => availability
      static install = async () => Boolean((availability = "available"))
      onend?: () => void
      start = () => recordings.push(this)
      stop = () => this.onend()
      abort() {}
    }
    navigator.mediaDevices.getUserMedia = async () => {
      recordings.push("microphone")
      return new MediaStream()
    }
    Object.assign(window, { recordings, SpeechRecognition: Recognition })
  }, onDevice)
  await page.reload()
}

/** Presses once the button is ready for it. */
async function holdToTalk(page: Page) {
  await expect(button(page, "Hold to talk")).toBeEnabled()
  await button(page, "Hold to talk").hover()
  await page.mouse.down()
}

async function say(page: Page, transcript: string) {
  await expect.poll(() => page.evaluate("recordings.at(-1)?.processLocally")).toBe(true)
  await page.evaluate(
    `recordings.at(-1).onresult(${JSON.stringify({ results: [[{ transcript }]] })})`,
  )
}

test("Check 10: Pro gating", async ({ phone, computer, owner }) => {
  await computer.puppet("Groceries")
  await fakeRecogniser(phone, "available")
  await phone.getByTestId("agent-row").click()
  await button(phone, "Voice").click()
  await expect(phone.getByRole("heading", { name: "Upgrade to Pro" })).toBeVisible()
  await expectAccessible(phone)
  await button(phone, "Cancel").click()

  await button(phone, "Back").click()
  await openTab(phone, "Settings")
  await button(phone, "Open Voice").click()
  await expect(button(phone, "Upgrade to Pro")).toBeVisible()
  await expect(button(phone, "Hold to talk")).toHaveCount(0)
  await expectAccessible(phone)
  expect(await phone.evaluate("recordings")).toEqual([])
  expect((await owner.call("GET /me")).isPro).toBe(false)
})

test("with Pro, speech reaches the agent", async ({ phone, computer, owner }) => {
  const agent = await computer.puppet("Groceries")
  await owner.call("PUT /me/pro", "", { active: true })
  await phone.context().grantPermissions(["microphone"])
  await fakeRecogniser(phone, "available")
  await phone.getByTestId("agent-row").click()
  await button(phone, "Voice").click()
  await say(phone, "Dictated words")
  await button(phone, "Done").click()
  await expect(phone.getByRole("textbox")).toHaveValue(/Dictated words/)

  await button(phone, "Voice").click()
  await button(phone, "Open Voice").click()
  await holdToTalk(phone)
  await expect(phone.getByText("Listening", { exact: true })).toBeVisible()
  await say(phone, "Buy milk too")
  await phone.mouse.up()
  await expect(phone.getByTestId("last-sent")).toHaveText("Buy milk tooDelivered")
  await expectAccessible(phone)

  await phone.getByRole("checkbox", { name: "Continuous" }).click()
  await button(phone, "Start listening").click()
  await say(phone, "Hey Reins, and eggs")
  await expect(phone.getByTestId("last-sent")).toHaveText(["and eggsDelivered"])
  await button(phone, "Stop listening").click()
  expect((await agent.reins("inbox")).stdout).toMatch(/Buy milk too.*\n.*and eggs/)
  const messages = await owner.all("messages", agent.id)
  expect(messages.map(({ source }) => source)).toEqual(["voice", "voice"])
})

test("a question is shown on the Voice screen, and closed by what is said", async ({
  phone,
  computer,
  owner,
}) => {
  const worker = await Worker.start(computer, "Bills")
  await owner.call("PUT /me/pro", "", { active: true })
  await phone.context().grantPermissions(["microphone"])
  await fakeRecogniser(phone, "available")
  const told = worker.use("ask_owner", {
    question: "Pay **which** bill?",
    choices: ["Gas", "Water"],
  })
  await visit(phone, `voice?agentId=${worker.id}`)
  await expect(part(phone, "asked")).toContainText("Pay which bill?")
  await inspect(phone, "voice-question")
  await holdToTalk(phone)
  await say(phone, "Only the water")
  await phone.mouse.up()
  await told
  expect(JSON.stringify(worker.model.requests.at(-1))).toContain("Only the water")
  await expect(part(phone, "asked")).toHaveCount(0)
  await inspect(phone, "voice-answered")
  await worker.finish()
  await button(phone, "Close").click()
  await expect(row(phone, "Bills")).toContainText("idle · done")
  expect((await owner.call("GET /questions")).items).toEqual([])
})

test("a browser with no model of its own hides voice and says why, and sells no Pro for it", async ({
  phone,
}) => {
  await fakeRecogniser(phone, "unavailable")
  await openTab(phone, "Settings")
  await expect(phone.getByText("never sends audio away")).toBeVisible()
  await expect(button(phone, "Open Voice")).toHaveCount(0)
})

test("a browser that lacks only its speech pack offers to download it", async ({
  phone,
  owner,
}) => {
  await owner.call("PUT /me/pro", "", { active: true })
  await fakeRecogniser(phone, "downloadable")
  await openTab(phone, "Settings")
  await button(phone, "Open Voice").click()
  await expect(button(phone, "Download speech pack")).toBeVisible()
  await inspect(phone, "speech-pack")
  await button(phone, "Download speech pack").click()
  await expect(button(phone, "Allow microphone")).toBeVisible()
})

test("no sentence that failed is hidden by the next, and Retry sends them all in order", async ({
  phone,
  computer,
  owner,
}) => {
  const agent = await computer.puppet("Groceries")
  await owner.call("PUT /me/pro", "", { active: true })
  await phone.context().grantPermissions(["microphone"])
  await fakeRecogniser(phone, "available")
  await visit(phone, `voice?agentId=${agent.id}`)
  await phone.getByRole("checkbox", { name: "Continuous" }).click()
  await button(phone, "Start listening").click()
  computer.link.cut()
  await owner.agent("Groceries", "offline")
  const sent = phone.getByTestId("last-sent")
  await say(phone, "Hey Reins, buy milk")
  await expect(sent).toHaveCount(1)
  await expect.poll(() => phone.evaluate("recordings.length")).toBeGreaterThan(1)
  await say(phone, "and eggs")
  await expect(sent).toHaveCount(2)
  await expect(sent).toHaveText(
    ["buy milkDidn't reach Groceries", "and eggsDidn't reach Groceries"],
    { timeout: 45_000 },
  )

  computer.link.restore()
  await owner.agent("Groceries", "running")
  await button(phone, "Retry all 2").click()
  await expect(sent).toHaveText(["and eggsDelivered"])
  expect((await agent.reins("inbox")).stdout).toMatch(/buy milk.*\n.*and eggs/)
})
