import { writeFileSync } from "node:fs"
import { join } from "node:path"
import { formatJoinLink } from "@reins/protocol"
import { expect } from "../support/browser"
import {
  button,
  cards,
  choice,
  openAgent,
  openTab,
  part,
  row,
  rows,
  seen,
  stop,
  transcriptOf,
  visit,
} from "./app.test-support"
import { goBack, inspect, openOption, runs, start, test } from "./built-in.test-support"

const field = (page, name) => page.getByRole("textbox", { name, exact: true })
const DONE = { text: "Done" }

test("a child's device uses its own agent, and the parent approves", async ({
  phone,
  world,
  computer,
  builtIn,
  device,
}) => {
  await computer.puppet("Bank")
  await builtIn("Homework", [runs("touch essay.txt"), runs("sudo ls")])
  await goBack(phone, 1)
  const child = await device()
  await openTab(phone, "Settings")
  await button(phone, "Add a device").click()
  await choice(phone, "Chosen agents").click()
  await choice(phone, "Homework").click()
  await inspect(phone, "add-device")
  await button(phone, "Show code").click()
  const code = await phone.getByTestId("pairing-code").innerText()

  await child.goto(formatJoinLink(world.url, code))
  await expect(seen(child, "already signed in to that account")).toBeVisible()
  await inspect(child, "join-signed-in")
  await button(child, "Sign out and join").click()
  await child.getByLabel("Name for this device").fill("Mia's tablet")
  await button(child, "Join").click()
  await expect(rows(child)).toHaveText([/Homework/])
  await expect(child.getByRole("tab")).toHaveText([/Agents/, /Inbox/, /Settings/])
  await openTab(child, "Settings")
  await inspect(child, "child-settings")
  await visit(child, "devices")
  await expect(seen(child, "Only an owner's device can open this.")).toBeVisible()
  await visit(child, "agents")
  await openAgent(child, "Homework")
  await start(child, "Begin my essay")
  await expect(cards(child)).toContainText("Waiting for an owner to answer")
  await expect(button(child, "Allow")).toBeDisabled()

  await expect(part(phone, "device-row").last()).toContainText("May use")
  await button(phone, "Change what Mia's tablet may use").click()
  await phone.getByRole("switch", { name: "May approve" }).click()
  await button(phone, "Save").click()
  await expect(seen(phone, "May use Homework, and can approve")).toBeVisible()
  await inspect(phone, "devices")
  await button(child, "Allow").click()
  await expect(cards(child)).toContainText("Only an owner can allow this")
  await inspect(child, "child-request")

  await visit(phone, "inbox")
  await expect(cards(phone)).toContainText(/Task set by Mia's tablet[^]*sudo ls/)
  await inspect(phone, "set-by")
  await stop(child)
  await expect(cards(phone)).toHaveCount(0)
})

test("a file, another agent and the hour start an agent, until Stop all", async ({
  phone,
  owner,
  builtIn,
}) => {
  const bills = await builtIn("Bills", [DONE])
  await goBack(phone, 1)
  const scans = await builtIn("Scans", [DONE], { "Inbox/old.pdf": "old" })
  const add = async (task: string, ...choices: string[]) => {
    await button(phone, "Add a schedule").click()
    await field(phone, "Task").fill(task)
    for (const name of choices) await choice(phone, name).click()
    await inspect(phone, `schedule-${choices.at(-1)}`)
    await button(phone, "Save schedule").click()
  }
  await openOption(phone, "Schedules")
  await add("File it", "A new file", "Inbox")
  await expect(part(phone, "schedule")).toContainText("When a file arrives in ~/Scans/Inbox")
  await visit(phone, `agents/${bills.id}/schedules`)
  await add("Total them", "Another agent", "Scans")
  await expect(part(phone, "schedule")).toContainText("When Scans finishes")

  await visit(phone, "agents")
  await button(phone, "Stop all").click()
  await expect(phone.getByRole("dialog")).toContainText("Their schedules are paused too")
  await button(phone, "Stop them all").click()
  await expect(row(phone, "Scans", "schedules paused")).toBeVisible()
  writeFileSync(join(scans.folder, "Inbox/gas.pdf"), "bill")
  await openAgent(phone, "Bills")
  await button(phone, "Resume").click()
  await expect(button(phone, "Resume")).toBeHidden()
  await visit(phone, `agents/${scans.id}/schedules`)
  await expect(part(phone, "schedule")).toContainText("starts when you resume")
  await inspect(phone, "schedules-resume")
  expect(scans.model.requests).toEqual([])
  await button(phone, "Resume").click()

  await visit(phone, `agents/${scans.id}/transcript`)
  await expect(transcriptOf(phone)).toContainText(/File it[^]*Inbox\/gas\.pdf/)
  await inspect(phone, "started-by-file")
  await visit(phone, `agents/${bills.id}/transcript`)
  await expect(transcriptOf(phone)).toContainText('Started because "Scans" finished')
  await openOption(phone, "Schedules")
  await add("Look again", "Hourly")
  await expect(seen(phone, "Every hour at :00")).toBeVisible()
  expect((await owner.agent("Bills")).schedules[1]).toMatchObject({ cron: "0 * * * *" })
})

test("one agent hands a file to another", async ({ phone, builtIn }) => {
  await builtIn("Bills", [runs("touch paid.txt")])
  await goBack(phone, 1)
  const input = { agent: "Bills", message: "Add this to the total", files: ["gas.txt"] }
  await builtIn("Scans", [{ calls: [{ name: "hand_off", input }] }, DONE], { "gas.txt": "£40" })
  await start(phone, "File the post")
  await expect(cards(phone)).toContainText("the agent Bills")
  await inspect(phone, "hand-off-request")
  await button(phone, "Review").click()
  await expect(seen(phone, "Add this to the total").last()).toBeVisible()
  await button(phone, "Allow").click()
  await expect(transcriptOf(phone)).toContainText("Handed to Bills")
  await goBack(phone, 1)
  await openAgent(phone, "Bills")
  await expect(part(phone, "hand-off")).toContainText(
    'From the agent "Scans": Add this to the total',
  )
  await expect(part(phone, "instruction")).toHaveCount(0)
  await expect(cards(phone)).toContainText("Task set by the agent Scans")
  await inspect(phone, "hand-off")
  await button(phone, "gas.txt").click()
  await expect(seen(phone, "£40")).toBeVisible()
})

test("an edit that another device has overtaken is shown, not overwritten", async ({
  phone,
  owner,
  builtIn,
}) => {
  const { id } = await builtIn("Shop", [])
  const draft = { cron: "0 9 * * *", timeZone: "UTC", task: "Milk" }
  const schedule = await owner.call("POST /agents/:id/schedules", id, draft)
  await openOption(phone, "Standing instructions")
  await phone.getByRole("textbox").fill("Buy oat milk")
  await owner.call("PATCH /agents/:id/settings", id, { standingInstructions: "No peanuts" })
  await button(phone, "Save").click()
  await expect(part(phone, "rival")).toContainText("No peanuts")
  await expect(phone.getByRole("textbox")).toHaveValue("Buy oat milk")
  await inspect(phone, "standing-conflict")
  await button(phone, "Save").click()

  await button(phone, "Schedules").click()
  expect(await owner.call("GET /agents/:id/settings", id)).toMatchObject({
    standingInstructions: "Buy oat milk",
  })
  await part(phone, "schedule").click()
  await field(phone, "Task").fill("Bread")
  await owner.call(`PUT /agents/:id/schedules/${schedule.id}` as never, id, {
    ...draft,
    task: "Eggs",
  })
  await button(phone, "Save schedule").click()
  await expect(seen(phone, /Changed on another device.*Eggs/)).toBeVisible()
  await button(phone, "Save schedule").click()
  await expect(part(phone, "schedule")).toContainText("Bread")
})
