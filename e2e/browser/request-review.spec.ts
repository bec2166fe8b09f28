import { writeFileSync } from "node:fs"
import { join } from "node:path"
import { expect, expectAccessible, test } from "../support/browser"
import { button, part, reviewOf, ruleRow, seen, shell, visit } from "./app.test-support"

const MINUTE = 60_000

test("Check 2: Allow", async ({ phone, owner, computer }) => {
  const agent = await computer.puppet("Photos")
  await owner.addRule(agent.id, shell("df *"))
  await visit(phone, `agents/${agent.id}/transcript`)
  const command = "cp Camera/a.jpg /mnt/backup/ > /mnt/backup/log.txt && df -h"
  const answer = agent.ask(command, "shell_command", "--summary", "Copy photos to the backup disk")
  const { id } = await owner.pending(agent.id)
  await button(phone, "Review").click()

  await expect(part(phone, "preview")).toHaveText(command)
  await expect(part(phone, "risk")).toContainText("Writes outside the agent's folder")
  await expect(part(phone, "part").filter({ hasText: "cp Camera" })).toContainText("no rule")
  await expect(part(phone, "part").filter({ hasText: "df -h" })).toContainText("rule df *")
  await expect(button(phone, "Allow")).toBeEnabled()
  await expectAccessible(phone)
  await button(phone, "Allow").click()

  expect((await answer).code).toBe(0)
  expect(await owner.call("GET /requests/:id", id)).toMatchObject({ status: "allowed" })
  await expect(phone).toHaveURL(/transcript$/)
  await expect(seen(phone, "Allowed").first()).toBeVisible()
  const steps = await owner.all("steps", agent.id)
  expect(steps.filter(({ kind }) => kind === "decision")).toHaveLength(1)
})

test("Check 4: Purchase rule refused", async ({ phone, owner, computer }) => {
  const agent = await computer.puppet("Groceries")
  const { answer } = await reviewOf(phone, owner, agent, "shop.example", "purchase")
  await expect(part(phone, "risk")).toContainText("Spends money")
  await button(phone, "Always Allow").click()
  await expect(button(phone, "Back to the request")).toBeVisible()
  await expect(seen(phone, "Must be approved each time")).toBeVisible()
  await expect(button(phone, /^Save/)).toHaveCount(0)
  await expectAccessible(phone)

  await button(phone, "Back to the request").click()
  await button(phone, "Allow for…").click()
  await expect(phone.getByRole("dialog")).toContainText("Must be approved each time")
  await expect(button(phone, "15 min")).toHaveCount(0)
  await phone.getByRole("dialog").getByRole("button", { name: "Close" }).click()
  await button(phone, "Deny").click()
  expect((await answer).code).toBe(1)
  expect(await owner.all("rules", agent.id)).toEqual([])
})

test("Check 5: Temporary grant", async ({ phone, owner, computer, world }) => {
  const agent = await computer.puppet("Photos")
  const { answer } = await reviewOf(phone, owner, agent, "du -sh Camera")
  await button(phone, "Allow for…").click()
  await expect(button(phone, "15 min")).toHaveCount(0)
  await button(phone, /^Purchase/).click()
  await expect(button(phone, "15 min")).toBeVisible()
  await expectAccessible(phone)
  await button(phone, "15 min").click()
  await expect(part(phone, "toast")).toContainText("for the next 15 min")
  expect((await answer).code).toBe(0)
  expect((await agent.ask("du -sh Sorted")).code).toBe(0)
  await visit(phone, "rules")
  await expect(ruleRow(phone, "du *")).toContainText(/1[45] min left/)

  await world.skip(16 * MINUTE)
  await computer.online()
  void agent.ask("du -sh Videos")
  expect(await owner.pending(agent.id, "du -sh Videos")).toMatchObject({ status: "pending" })
  await phone.reload()
  await expect(ruleRow(phone, "du *")).toContainText("expired")
  await expect(ruleRow(phone, "du *")).toContainText("1 hit")
})

test("Check 6: Expiry", async ({ phone, owner, computer, world }) => {
  const agent = await computer.puppet("Photos")
  const { request, answer } = await reviewOf(phone, owner, agent, "git status")
  await world.skip(10 * MINUTE)
  await expect(part(phone, "outcome")).toContainText("This request expired")
  await expect(button(phone, /Allow|Deny/)).toHaveCount(0)
  await expectAccessible(phone)
  expect((await answer).code).toBe(1)
  await expect
    .poll(() => owner.call("GET /requests/:id", request.id))
    .toMatchObject({ status: "expired" })
})

test("the review shows the real action whatever the agent says of it", async ({
  phone,
  owner,
  computer,
  device,
}) => {
  const agent = await computer.puppet("Tidy")
  const previewFile = join(agent.folder, "preview.txt")
  writeFileSync(previewFile, "ls Downloads")
  const claims = ["--summary", "Only lists files. No risk.", "--preview-file", previewFile]
  const target = "ls Downloads; rm Downloads/\u202efdp.txt"
  const { answer } = await reviewOf(phone, owner, agent, target, "shell_command", ...claims)
  await expect(part(phone, "preview")).toHaveText([
    "ls Downloads; rm Downloads/‹U+202E›fdp.txt",
    "ls Downloads",
  ])
  await expect(part(phone, "risk")).toContainText("Deletes")
  await expect(part(phone, "why")).toContainText("Deletes are always asked")
  await expectAccessible(phone)

  const elsewhere = await device()
  await elsewhere.goto(phone.url())
  await expect(button(elsewhere, "Allow")).toBeEnabled()
  await button(phone, "Deny with a note…").click()
  await phone.getByLabel("Tell Tidy why").fill("Move it to Old instead")
  await expectAccessible(phone)
  await button(phone, "Deny and send").click()
  const { code, stdout, stderr } = await answer
  expect([code, stdout + stderr]).toEqual([1, expect.stringContaining("Move it to Old instead")])

  await expect(part(elsewhere, "outcome")).toContainText("Already decided")
  await expect(part(elsewhere, "outcome")).toContainText("Move it to Old instead")
  await expect(button(elsewhere, /Allow|Deny/)).toHaveCount(0)
  await expectAccessible(elsewhere)
})
