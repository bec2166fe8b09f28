import { textsOf } from "../../host/src/agents/built-in/mock-model.test-support"
import { expect } from "../support/browser"
import {
  button,
  cards,
  composerOf,
  expectOrder,
  header,
  instruction,
  openAgent,
  part,
  row,
  seen,
  send,
  stop,
} from "./app.test-support"
import { goBack, inspect, openOption, runs, start, test } from "./built-in.test-support"

test("a long command shows its output and its time, and Stop says that it cut it off", async ({
  phone,
  builtIn,
}) => {
  await builtIn("backup", [runs("for n in $(seq 900); do echo copied $n; sleep 0.2; done")])
  await start(phone, "Copy it all")
  await button(cards(phone), "Allow").click()
  const call = part(phone, "call")
  await expect(part(phone, "live-output")).toContainText(/copied \d\d/)
  await expect(call).toContainText(/tool call · Shell command · \d+ s so far/)
  await inspect(phone, "live-output")

  await stop(phone)
  await expect(call).toContainText("Stopped before it finished")
  await expect(part(phone, "live-output")).toBeHidden()
  await expect(part(phone, "ending")).toContainText(/^Stopped/)
  await inspect(phone, "stopped")
})

test("a task ends with its result, in the transcript and on the agent's row", async ({
  phone,
  builtIn,
}) => {
  const error = { status: 401, message: "That key has expired" }
  await builtIn("bills", [{ text: "The total is 212.40." }, { error }])
  await start(phone, "Total the bills")
  await expect(part(phone, "ending")).toContainText("Done")
  await expect(instruction(phone, "Total the bills")).toHaveText(
    /^Total the billsTask · \d\d:\d\d$/,
  )

  await send(phone, "And last month?")
  await expect(part(phone, "ending").filter({ hasText: "Failed" })).toBeVisible()
  await expect(seen(phone, /That key has expired/).first()).toBeVisible()
  await inspect(phone, "results")
  await button(phone, "Back").click()
  await expect(row(phone, "bills", "idle · failed")).toBeVisible()
  await inspect(phone, "agents-result")
})

test("Reins' facts stand beside an agent's word, and its notes and limits are edited", async ({
  phone,
  builtIn,
}) => {
  const { model } = await builtIn("photos", [
    { calls: [{ name: "keep_note", input: { note: "Albums go by year" } }], usage: [1200, 34] },
    { text: "I sorted all 40 photos.", usage: [1300, 10] },
    { calls: [{ name: "read_file", input: { path: "missing.txt" } }] },
  ])
  await start(phone, "Sort the photos")
  await expect(part(phone, "ending")).toHaveText(
    /^Done.*No file changed · No action taken.*I sorted all 40 photos.*2,544 tokens$/,
  )
  await send(phone, "Total the bills")
  await expect(part(phone, "ending").filter({ hasText: "Unfinished" })).toContainText(
    "Last step failed",
  )
  await inspect(phone, "facts")

  await openOption(phone, "Its notes")
  const notes = phone.getByRole("textbox", { name: "What it has noted for later tasks" })
  await expect(notes).toHaveValue("Albums go by year")
  await notes.fill("Albums go by month")
  await inspect(phone, "notes")
  await button(phone, "Save").click()
  await phone.getByRole("button", { name: /Usage and limits/ }).click()
  const limit = phone.getByRole("textbox", { name: "Tokens in a month" })
  await limit.fill("lots")
  await button(phone, "Save").click()
  await expect(seen(phone, "Enter a number")).toBeVisible()
  await inspect(phone, "limits")
  await limit.fill("2,000")
  await button(phone, "Save").click()
  await expect(seen(phone, "Saved the limits")).toBeVisible()
  await goBack(phone, 2)
  await expect(row(phone, "idle · unfinished", "No file changed · Last step failed")).toBeVisible()
  await inspect(phone, "facts-row")

  await phone.getByRole("tab", { name: /Inbox/ }).click()
  await expect(part(phone, "halted")).toContainText("Task: Total the bills")
  await button(part(phone, "halted"), "Continue").click()
  await expect(part(phone, "halted")).toContainText("limit of 2,000 tokens a month")
  await inspect(phone, "limit-reached")
  await button(part(phone, "halted"), "Continue").click()
  await expect(part(phone, "halted")).toBeHidden()
  expect(JSON.stringify(model.requests.at(-1).messages.at(-1))).toMatch(/by month.*Total the bills/)
})

test("a question stands in the transcript until it is answered", async ({ phone, builtIn }) => {
  const input = { question: "Which water bill is right?", choices: ["38.00", "83.00"] }
  const { model } = await builtIn("bills", [{ calls: [{ name: "ask_owner", input }] }])
  await start(phone, "Total the bills")
  await expect(part(phone, "question-card")).toContainText(input.question)
  await expect(part(phone, "call")).toHaveCount(0)
  await inspect(phone, "question")
  await button(phone, "Back").click()
  await row(phone, "waiting · 1", "Asks: Which water bill").click()

  await button(part(phone, "question-card"), "38.00").click()
  await expect(instruction(phone, "38.00")).toContainText("Answer · read")
  await expect(part(phone, "question-card")).toBeHidden()
  await expect(part(phone, "call")).toContainText(/Which water bill is right\?.*question/)
  await expect(part(phone, "ending").filter({ hasText: "Done" })).toBeVisible()
  expect(JSON.stringify(model.requests.at(-1).messages.slice(-2))).toContain("38.00")
})

test("a Start that a sleeping computer never got keeps its task, and Retry starts it once", async ({
  phone,
  owner,
  computer,
  builtIn,
}) => {
  const { model } = await builtIn("post", [])
  await button(phone, "Start").click()
  await phone.getByRole("textbox", { name: "Task" }).fill("Sort the post")
  await phone.reload()
  await button(phone, "Start").click()
  await expect(phone.getByRole("textbox", { name: "Task" })).toHaveValue("Sort the post")

  process.kill(computer.daemon.pid, "SIGSTOP")
  const task = instruction(phone, "Sort the post")
  try {
    await button(phone, "Start agent").click()
    await expect(task).toContainText("Task · Sending")
    await expect(task).toContainText("Didn't reach post", { timeout: 30_000 })
    await inspect(phone, "start-failed")
    await owner.frame("message.ack", ({ message }) => message.state === "failed")
    // A link this silent is about to be dropped. Cutting it now leaves no doubt which one Retry takes.
    computer.link.cut()
    await computer.online(false)
    computer.link.restore()
  } finally {
    process.kill(computer.daemon.pid, "SIGCONT")
  }
  await computer.online()
  await expect(button(phone, "Start")).toBeVisible()
  await button(task, "Retry").click()
  await expect(part(phone, "ending")).toContainText("Done")
  await expect(task).toHaveCount(1)
  expect(model.requests.map((request) => textsOf(request, "user"))).toEqual([
    [expect.stringContaining("Sort the post")],
  ])
})

test("a denial's note stands after the instruction sent before it", async ({
  phone,
  owner,
  builtIn,
}) => {
  const { id } = await builtIn("shop", [runs("touch order.txt")])
  await start(phone, "Order a kettle")
  const request = await owner.pending(id)
  await send(phone, "1 order the red one")
  await expect(instruction(phone, "1 order")).toContainText("Delivered")
  await owner.decide(request.id, { allow: false, note: "2 cancel that" })
  await expectOrder(part(phone, "instruction"), "Order a kettle", "1 order", "2 cancel")
  await expect(instruction(phone, "2 cancel")).not.toContainText("Task")
  await expect(part(phone, "call")).toHaveText(/Denied by [^:]+$/)
  await inspect(phone, "denial-note")
})

test("a failed message to a script that has ended offers no Retry", async ({
  phone,
  world,
  computer,
}) => {
  const agent = await computer.puppet("groceries")
  await openAgent(phone, "groceries")
  computer.link.cut()
  await computer.online(false)
  await send(phone, "Buy milk too")
  const message = instruction(phone, "Buy milk too")
  await expect(button(message, "Retry")).toBeVisible({ timeout: 30_000 })
  await agent.exit()
  computer.link.restore()
  await world.skip(30_000)
  await expect(header(phone)).toContainText("stopped")
  await expect(button(message, "Retry")).toBeHidden()
  await button(message, "Use again").click()
  await expect(composerOf(phone)).toHaveValue("Buy milk too")
})

test("standing instructions are edited, and memory is cleared", async ({ phone, builtIn }) => {
  const { model } = await builtIn("post", [])
  await start(phone, "Remember the parcel")
  await expect(part(phone, "ending")).toContainText("Done")
  await stop(phone)

  await openOption(phone, "Standing instructions")
  const field = phone.getByRole("textbox", { name: "What it should always keep in mind" })
  await field.fill("Answer in French.")
  await button(phone, "Back").click()
  await button(phone, "Cancel").click()
  await inspect(phone, "standing")
  await button(phone, "Save").click()
  await inspect(phone, "options")
  await button(phone, "Standing instructions").click()
  await expect(field).toHaveValue("Answer in French.")
  await button(phone, "Back").click()

  await button(phone, "Clear memory").click()
  await inspect(phone, "clear-memory")
  await button(phone, "Clear for good").click()
  await expect(seen(phone, "Cleared the memory of post")).toBeVisible()
  await button(phone, "Back").click()
  await start(phone, "Sort the post")
  await expect.poll(() => model.requests.length).toBe(2)
  expect(textsOf(model.requests[1], "system").join()).toContain("Answer in French.")
  expect(JSON.stringify(model.requests[1].messages)).not.toContain("parcel")
})

test("Delete agent says that an offline computer has yet to stop it", async ({
  phone,
  computer,
  builtIn,
}) => {
  await builtIn("post", [])
  computer.link.cut()
  await computer.online(false)
  await button(phone, "Agent options").click()
  await expect(seen(phone, "You can start it when its computer is back online.")).toBeVisible()
  await button(phone, "Delete agent").click()
  await expect(seen(phone, /schedules.*memory.*kept for undo/)).toContainText(
    "study-pc is offline. Until it reconnects, the agent can go on working",
  )
  await inspect(phone, "delete-offline")
  await button(phone, "Delete for good").click()
  await expect(seen(phone, "It stops when study-pc is back online.")).toBeVisible()
})
