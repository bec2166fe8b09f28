import { existsSync } from "node:fs"
import { join } from "node:path"
import { expect } from "../support/browser"
import {
  button,
  cards,
  composerOf,
  instruction,
  openAgent,
  part,
  seen,
  send,
  shell,
  stop,
  visit,
} from "./app.test-support"
import { inspect, runs, start, test } from "./built-in.test-support"

const asks = (question: string) => ({ calls: [{ name: "ask_owner", input: { question } }] })
const heard = ({ requests }) => JSON.stringify(requests.at(-1)?.messages)

test("the composer answers a question, and another device keeps the words that it had typed", async ({
  phone,
  device,
  builtIn,
}) => {
  const agent = await builtIn("Bills", [asks("Pay **both** bills?"), { text: "Paid." }])
  const tablet = await device()
  await start(phone, "Pay the bills")
  await expect(part(phone, "question-card")).toContainText("Pay both bills?")
  await openAgent(tablet, "Bills")
  await tablet.getByLabel("Your answer").fill("Only the water")

  await composerOf(phone).fill("Yes, 1\u202f234,50\u00a0€ 👨\u200d👩\u200d👧")
  await expect(seen(phone, "Answers its question")).toBeVisible()
  await inspect(phone, "answering")
  await button(phone, "Send").click()
  await expect(instruction(phone, "Yes")).toContainText("Answer · read")
  await expect(instruction(phone, "Yes")).not.toContainText("U+")
  await expect(part(phone, "question-card")).toHaveCount(0)
  await expect(phone.getByTestId("agent-header")).toContainText("idle")
  expect(heard(agent.model)).toContain("Yes, 1")
  await expect(composerOf(tablet)).toHaveValue("Only the water")
  await expect(part(tablet, "toast")).toContainText("Your words are in the message box")
  await inspect(tablet, "overtaken")
})

test("an answer that is taken back leaves its question open", async ({ phone, builtIn }) => {
  // A model that fails has not read the answer.
  await builtIn("Bills", [asks("Which bill?"), { error: { status: 401, message: "No" } }])
  await start(phone, "Pay the bills")
  await phone.getByLabel("Your answer").fill("The gas")
  await button(phone, "Send answer").click()
  await expect(seen(phone, "Failed")).toBeVisible()
  await expect(part(phone, "question-card")).toHaveCount(0)
  await button(instruction(phone, "The gas"), "Take back").click()
  await expect(instruction(phone, "The gas")).toContainText("Taken back")
  await expect(part(phone, "question-card")).toContainText("Which bill?")
})

test("a denial's note has an instruction's receipts", async ({ phone, owner, computer }) => {
  const agent = await computer.puppet("Photos")
  await openAgent(phone, "Photos")
  void agent.ask("rm -r Camera")
  const request = await owner.pending(agent.id)
  computer.link.cut()
  await computer.online(false)
  await owner.decide(request.id, { allow: false, note: "Keep those" })
  const note = instruction(phone, "Keep those")
  await expect(note).toContainText("Note with the denial · Sending")
  await stop(phone)
  await expect(note).toContainText("Didn't reach Photos")
  await inspect(phone, "note-unread")
})

test("a command that a rule started shows as running to a late reader, and keeps its output", async ({
  phone,
  owner,
  builtIn,
}) => {
  const wait = (name: string) =>
    runs(`echo ${name} begun; touch ${name}; sleep ${name === "first" ? 6 : 600}`)
  const agent = await builtIn("Photos", [wait("first"), wait("second"), wait("third")])
  await owner.addRule(agent.id, shell("*", { trial: true, within: [agent.folder] }))
  await owner.addRule(agent.id, { actionType: "file_write", pattern: `${agent.folder}/**` })
  await owner.rulesOnHost(agent.id)
  await start(phone, "Sort them")
  const call = (name: string) => part(phone, "call").filter({ hasText: `echo ${name}` })
  await expect(part(phone, "live-output")).toHaveText("first begun")
  await send(phone, "Tell me when finished")
  await expect(part(phone, "live-output")).toHaveText("second begun")
  expect(existsSync(join(agent.folder, "first"))).toBe(true)

  await visit(phone, `agents/${agent.id}/transcript`)
  await expect(part(phone, "live-output")).toHaveText("second begun")
  await expect(call("second")).toContainText("so far")
  await inspect(phone, "quiet-command")
  await send(phone, "Do the next", "Interrupt and send")
  await expect(part(phone, "live-output")).toHaveText("third begun")
  await stop(phone)
  await expect(call("third")).toContainText("Stopped before it finished")
  for (const name of ["second", "third"]) {
    await expect(call(name)).toContainText(new RegExp(`${name} begun(?!;)`))
  }
  await inspect(phone, "cut-off")
})

test("after a Stop the model reads that its task was stopped, and its delete denied", async ({
  phone,
  builtIn,
}) => {
  const deletes = { calls: [{ name: "delete_file", input: { path: "old.txt" } }] }
  const agent = await builtIn("Photos", [deletes, { text: "None." }], { "old.txt": "" })
  await start(phone, "Delete the old one")
  await expect(cards(phone)).toBeVisible()
  await stop(phone)
  await start(phone, "Count the videos")
  await expect(seen(phone, "None.").first()).toBeVisible()
  expect(heard(agent.model)).toMatch(/stopped/i)
  expect(heard(agent.model)).toMatch(/denied/i)
  expect(heard(agent.model)).not.toMatch(/may or may not|keep to your task/i)
})

test("a script that is not asking is not offered an Interrupt", async ({ phone, computer }) => {
  await computer.puppet("Photos")
  await openAgent(phone, "Photos")
  await send(phone, "Skip the videos")
  await expect(button(phone, "Take back")).toBeVisible()
  await composerOf(phone).fill("Now")
  await expect(seen(phone, "Read before its next action")).toBeVisible()
  await expect(button(phone, /Interrupt/)).toHaveCount(0)
})
