import { writeFileSync } from "node:fs"
import { join } from "node:path"
import { expect, expectAccessible, test } from "../support/browser"
import {
  answered,
  button,
  choice,
  part,
  reviewOf,
  ruleRow,
  seen,
  shell,
  visit,
} from "./app.test-support"

const field = (page, name) => page.getByRole("textbox", { name, exact: true })

test("Check 3: Always Allow", async ({ phone, owner, computer }) => {
  const agent = await computer.puppet("Backups")
  const { answer } = await reviewOf(phone, owner, agent, "git status")
  await button(phone, "Always Allow").click()
  await expect(field(phone, "Pattern")).toHaveValue("git status *")
  await choice(phone, "Exactly this").click()
  await expect(field(phone, "Pattern")).toHaveValue("git status")
  await field(phone, "Pattern").fill("git log *")
  await expect(part(phone, "meaning")).toContainText("Does not cover this request")
  await field(phone, "Pattern").fill("git *")
  await expect(choice(phone, "git *")).toBeChecked()
  await expect(part(phone, "meaning")).toContainText("Covers this request")
  await button(phone, "Save rule and allow").click()
  expect((await answer).code).toBe(0)
  await expect(phone).toHaveURL(/app\/agents$/)

  expect((await agent.ask("git log")).code).toBe(0)
  await phone.getByRole("tab", { name: "Rules" }).click()
  await expect(ruleRow(phone, "git *")).toContainText("1 hit")
  expect(await owner.all("rules", agent.id)).toMatchObject([{ pattern: "git *", hitCount: 1 }])
  const [latest] = await owner.all("requests", agent.id)
  expect(latest).toMatchObject({ target: "git log", status: "auto_allowed" })
})

test("a dry run flags what the owner denied, and its exception is saved too", async ({
  phone,
  owner,
  computer,
}) => {
  const agent = await computer.puppet("Backups")
  for (const target of ["git status", "git status", "git log -5", "uptime"]) {
    await answered(owner, agent, target)
  }
  await answered(owner, agent, "git push origin", false)
  const { answer } = await reviewOf(phone, owner, agent, "git status -s")
  await button(phone, "Always Allow").click()
  await expect(part(phone, "dry-run")).toContainText("Would have answered 2 of the last 5")
  await choice(phone, "git *").click()
  await expect(part(phone, "dry-run")).toContainText("Would have answered 4 of the last 5")
  await expect(part(phone, "dry-run")).toContainText("you denied this")
  await expectAccessible(phone)
  await button(phone, /^Keep asking for git push/).click()
  await expect(part(phone, "dry-run")).toContainText("Would have answered 3 of the last 5")
  await expect(part(phone, "dry-run")).not.toContainText("you denied this")
  await expectAccessible(phone)
  await button(phone, "Save 2 rules and allow").click()
  expect((await answer).code).toBe(0)

  expect((await agent.ask("git diff")).code).toBe(0)
  await reviewOf(phone, owner, agent, "git push origin")
  await expect(part(phone, "why")).toContainText("The ask rule git push")
  await button(phone, "Always Allow").click()
  await expect(seen(phone, "No rule can be offered")).toBeVisible()
})

test("each uncovered part gets a rule, narrowed by folder, method or script", async ({
  phone,
  owner,
  computer,
}) => {
  const agent = await computer.puppet("Photos")
  const saveProposed = async (label, answer) => {
    await expect(part(phone, "meaning")).toContainText("Covers this request")
    await expectAccessible(phone)
    await button(phone, label).click()
    expect((await answer).code).toBe(0)
    await expect(phone).toHaveURL(/app\/agents$/)
  }

  const move = await reviewOf(phone, owner, agent, "du -sh Camera && mv Camera/a.jpg /mnt/backup/")
  await button(phone, "Always Allow").click()
  await expect(field(phone, "Pattern 1")).toHaveValue("du *")
  await expect(field(phone, "Pattern 2")).toHaveValue("mv *")
  const folders = field(phone, "Only inside these folders")
  await expect(folders).toHaveValue("~/Photos\n/mnt/backup")
  await folders.fill("~/Photos")
  await expect(part(phone, "meaning")).toContainText("is outside the folders of the rule mv *")
  await folders.fill(" ~/Photos \n\n/mnt")
  await saveProposed("Save 2 rules and allow", move.answer)

  const call = await reviewOf(phone, owner, agent, "https://api.weather.example/v1", "network_call")
  await button(phone, "Always Allow").click()
  await expect(choice(phone, "GET")).toBeChecked()
  await choice(phone, "HEAD").click()
  await saveProposed("Save rule and allow", call.answer)

  for (const version of ["print(1)", "print(2)"]) {
    writeFileSync(join(agent.folder, "backup.py"), version)
    const script = await reviewOf(phone, owner, agent, "python3 backup.py --full")
    if (version === "print(2)") await expect(part(phone, "why")).toContainText("has changed")
    await button(phone, "Always Allow").click()
    await expect(part(phone, "meaning")).toContainText("Asks again if ~/Photos/backup.py changes")
    await saveProposed("Save rule and allow", script.answer)
    expect((await agent.ask("python3 backup.py")).code).toBe(0)
  }

  expect(await owner.all("rules", agent.id)).toMatchObject([
    { pattern: "du *" },
    { pattern: "mv *", within: ["~/Photos", "/mnt"] },
    { pattern: "api.weather.example", methods: ["GET", "HEAD"] },
    { pattern: "python3 backup.py *" },
  ])
})

test("running anything takes a second yes, and a lost race saves no rule", async ({
  phone,
  owner,
  computer,
}) => {
  const agent = await computer.puppet("Photos")
  const { request } = await reviewOf(phone, owner, agent, "uptime")
  await button(phone, "Always Allow").click()
  await field(phone, "Pattern").fill("*")
  await expect(part(phone, "meaning")).toContainText("This lets Photos run any program")
  await button(phone, "Save rule and allow").click()
  await expect(phone.getByRole("dialog")).toContainText("Let Photos run anything?")
  await expectAccessible(phone)
  await button(phone, "Cancel").click()
  await owner.pending(agent.id)

  await button(phone, "Save rule and allow").click()
  await owner.decide(request.id, { allow: false })
  await button(phone, "Allow anything").click()
  await expect(part(phone, "toast")).toContainText("Already decided, so no rule was saved")
  await expect(button(phone, "Save rule and allow")).toHaveCount(0)
  expect(await owner.all("rules", agent.id)).toEqual([])
})

test("rules are written and edited by hand", async ({ phone, owner, computer }) => {
  const agent = await computer.puppet("Photos")
  await owner.addRule(agent.id, shell("convert *", { within: ["~/Photos"] }))
  await visit(phone, `agents/${agent.id}/rules`)
  await button(phone, "New rule").click()
  await button(phone, "Save rule").click()
  await expect(seen(phone, "Enter a pattern")).toBeVisible()
  await field(phone, "Pattern").fill("~/Photos/Originals/**")
  await choice(phone, "File delete").click()
  await expect(seen(phone, "Must be approved each time")).toBeVisible()
  await expect(button(phone, "Save rule")).toBeDisabled()
  await choice(phone, "Never").click()
  await expect(part(phone, "meaning")).toContainText("Photos may never delete files")
  await expectAccessible(phone)
  await button(phone, "Close").click()
  await expect(phone.getByRole("dialog")).toContainText("Discard your changes?")
  await button(phone, "Cancel").click()
  await button(phone, "Save rule").click()
  await expect(ruleRow(phone, "~/Photos/Originals/**")).toContainText("Never")
  await owner.rulesOnHost(agent.id)
  expect((await agent.ask("rm Originals/a.jpg")).code).toBe(1)

  await ruleRow(phone, "convert *").click()
  await button(phone, "Edit").click()
  await field(phone, "Pattern").fill("exiftool *")
  await field(phone, "Only inside these folders").fill("")
  await button(phone, "Save rule").click()
  await expect(part(phone, "rule-detail")).toContainText("exiftool")
  const [edited] = await owner.all("rules", agent.id)
  expect([edited.pattern, edited.within]).toEqual(["exiftool *", undefined])
})
