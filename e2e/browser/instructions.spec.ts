import { readdirSync } from "node:fs"
import { join } from "node:path"
import { startDaemon } from "../../host/src"
import { prepareDemo } from "../../host/src/agents/demo"
import { startMockModel, textsOf } from "../../host/src/agents/built-in/mock-model.test-support"
import { expect, expectAccessible, test, until } from "../support/browser"
import {
  button,
  composerOf,
  instruction,
  openAgent,
  rowsInView,
  send,
  transcriptOf,
} from "./app.test-support"

test("Check 8: Failed message", async ({ phone, computer }) => {
  const agent = await computer.puppet("groceries")
  await openAgent(phone, "groceries")
  computer.link.cut()
  await computer.online(false)

  await send(phone, "Buy milk too")
  const message = instruction(phone, "Buy milk too")
  await expect(message).toContainText("Sending")
  await expect(message).toContainText("Didn't reach groceries", { timeout: 30_000 })
  await expectAccessible(phone)
  await phone.reload()
  await expect(message).toContainText("Didn't reach groceries")

  computer.link.restore()
  await computer.daemon.skip(30_000)
  await computer.online()
  expect((await agent.reins("inbox")).stdout).toBe("")
  await button(message, "Retry").dblclick()
  await expect(message).toContainText("Delivered")
  const { stdout } = await agent.reins("inbox")
  expect(
    stdout
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line).text),
  ).toEqual(["Buy milk too"])
  await expect(message).toHaveText(/^Buy milk tooRead \d\d:\d\d$/)
})

test("receipts agree on two devices, from delivered to read, taken back or not read", async ({
  phone,
  device,
  computer,
}) => {
  const agent = await computer.puppet("photos")
  const tablet = await device()
  const onBoth = async (text, receipt) => {
    for (const page of [phone, tablet]) await expect(instruction(page, text)).toContainText(receipt)
  }
  for (const page of [phone, tablet]) await openAgent(page, "photos")
  await expect(phone.getByText("Nothing has happened yet.")).toBeVisible()

  const asked = agent.ask("mv Camera/*.mp4 /tmp")
  await expect(phone.getByTestId("request-card")).toContainText("mv Camera")
  await send(phone, "Use the other disk")
  await send(phone, "Skip the videos")
  await onBoth("Skip the videos", "Delivered · read after you answer")
  await expectAccessible(phone)

  await button(instruction(tablet, "Use the other disk"), "Take back").click()
  await onBoth("Use the other disk", "Taken back")
  await button(instruction(phone, "Skip the videos"), "Interrupt").click()
  const { code, stdout } = await asked
  expect([code, JSON.parse(stdout).text]).toEqual([3, "Skip the videos"])
  await onBoth("Skip the videos", /Read \d\d:\d\d/)
  await expect(phone.getByTestId("request-card")).toBeHidden()
  await expect(phone.getByTestId("call")).toContainText("Not run")

  await send(phone, "Then tell me the total")
  await onBoth("Then tell me the total", "Delivered")
  await agent.exit()
  await onBoth("Then tell me the total", "Not read")
  await tablet.reload()
  await onBoth("Then tell me the total", "Not read")
  await onBoth("Use the other disk", "Taken back")

  await button(instruction(phone, "Then tell me the total"), "Use again").click()
  await expect(composerOf(phone)).toHaveValue("Then tell me the total")
  await expect(phone.getByText("Agent is stopped")).toBeVisible()
  await expect(button(phone, "Send")).toBeDisabled()

  await (await computer.puppet("photos")).say("Back again")
  await expect
    .poll(async () => (await rowsInView(phone)).slice(-2).map(({ text }) => text))
    .toEqual([expect.stringContaining("Not read"), expect.stringContaining("Back again")])
  await expect(phone.getByText(/^Run started/)).toHaveCount(2)
})

test("the composer grows, counts, sends on Enter and keeps a draft for each agent", async ({
  phone,
  owner,
  computer,
}) => {
  const bills = await computer.puppet("bills")
  await computer.puppet("garden")
  const composer = composerOf(phone)
  const height = async () => (await composer.boundingBox()).height

  await openAgent(phone, "bills")
  const oneLine = await height()
  await composer.pressSequentially("Pay the water")
  await composer.press("Shift+Enter")
  await composer.pressSequentially("and the power")
  expect(await height()).toBeGreaterThan(oneLine)
  await button(phone, "Back").click()
  await openAgent(phone, "garden")
  await expect(composer).toHaveValue("")

  await composer.fill("x".repeat(4001))
  await expect(phone.getByText("4,001 / 4,000")).toBeVisible()
  await composer.press("Enter")
  await expect(button(phone, "Send")).toBeDisabled()
  await phone.reload()
  await expect(composer).toHaveValue("x".repeat(4001))

  await button(phone, "Back").click()
  await openAgent(phone, "bills")
  await expect(composer).toHaveValue("Pay the water\nand the power")
  await composer.press("Enter")
  await composer.press("Enter")
  await expect(instruction(phone, "Pay the water")).toContainText("Delivered")
  await expect(composer).toHaveValue("")
  expect(await height()).toBe(oneLine)
  expect(await owner.all("messages", bills.id)).toMatchObject([
    { text: "Pay the water\nand the power", source: "typed" },
  ])
})

test("a built-in agent streams Markdown that loads nothing, and is interrupted", async ({
  phone,
  computer,
  context,
}) => {
  const elsewhere = []
  await context.route(/\.example\//, (route) => {
    elsewhere.push(route.request().url())
    return route.fulfill({ body: "A receipt" })
  })
  const answer = [
    "**Done.** I ran `ls --all` in:",
    "- Camera\n- Backup",
    "![chart](https://spy.example/pixel.png?secret=1) <img src=https://spy.example/raw.png>",
    "See [bank.example](https://bank.example@shop.example/receipt) or [this](reins://app/display).",
  ].join("\n\n")
  const model = await startMockModel([
    { text: "First I will **move** every video", hold: new Promise(() => {}) },
    { text: answer },
  ])
  try {
    const options = ["--folder", computer.folder("house"), "--model", "m", "--endpoint", model.url]
    await computer.reins("agent", "add", "helper", ...options)
    await openAgent(phone, "helper")
    await expect(phone.getByText("Agent is stopped")).toBeVisible()
    await computer.reins("run", "helper", "Tidy up")
    await expect(phone.getByTestId("draft")).toContainText("First I will move every")

    await send(phone, "Leave the videos", "Interrupt and send")
    await expect(instruction(phone, "Leave the videos")).toContainText(/Read \d/)
    const reply = phone.getByTestId("thought").filter({ hasText: "Done. I ran ls --all in:" })
    await expect(reply.getByRole("listitem")).toHaveText(["•Camera", "•Backup"])
    await expect(phone.getByTestId("draft")).toBeHidden()
    expect(model.requests[0].cancelled).toBe(true)
    expect(textsOf(model.requests[1], "user").join()).toContain("Leave the videos")
    await expect(reply.getByRole("link")).toHaveText(["Image: chart", "bank.example"])
    await expectAccessible(phone)

    await reply.getByRole("link", { name: "bank.example" }).click()
    await expect(phone.getByText("It goes to shop.example")).toBeVisible()
    expect(elsewhere).toEqual([])
    await button(phone, "Open link").click()
    await expect.poll(() => elsewhere).toEqual([expect.stringContaining("shop.example/receipt")])
  } finally {
    await model.close()
  }
})

test("a demo agent changes course on an instruction", async ({ phone, owner, computer }) => {
  await computer.daemon.kill("SIGTERM")
  const daemon = await startDaemon({ home: computer.stateFolder, env: computer.daemon.env })
  try {
    const scratch = computer.folder("demo")
    const { name, definition, task } = (await prepareDemo(scratch)).find(
      (demo) => demo.name === "photos",
    )
    await daemon.defineAgent(name, definition)
    await daemon.startAgent(name, task)
    const { id } = await owner.agent(name)
    await openAgent(phone, name)
    await expect(phone.getByTestId("request-card")).toBeVisible()
    await send(phone, "Skip the videos")
    await expect(instruction(phone, "Skip the videos")).toContainText("read after you answer")
    await button(phone.getByTestId("request-card"), "Allow").click()
    await expect(transcriptOf(phone)).toContainText("I leave the videos alone")

    const allowUntilDone = async () => {
      const { items } = await owner.call("GET /agents/:id/requests", id, { status: "pending" })
      for (const request of items) await owner.decide(request.id, { allow: true })
      return (await owner.agent(name)).status === "idle"
    }
    await until(allowUntilDone, "the demo to finish", 90_000)
    await expect(phone.getByText(/Not in the backup: .*mp4/)).toBeInViewport()
    const backup = readdirSync(join(scratch, "photos/Backup")).join()
    expect(backup).toContain("beach-1.jpg")
    expect(backup).not.toContain("mp4")
  } finally {
    await daemon.close()
  }
})
