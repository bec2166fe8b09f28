import { expect, expectAccessible, test } from "../support/browser"
import {
  button,
  choice,
  part,
  past,
  reviewOf,
  ruleRow,
  seen,
  shell,
  visit,
} from "./app.test-support"

const MINUTE = 60_000
const field = (page, name) => page.getByRole("textbox", { name, exact: true })

test("a stale form cannot undo another device's edit, and no edit rewrites history", async ({
  phone,
  owner,
  computer,
}) => {
  const agent = await computer.puppet("Backups")
  const rule = await owner.addRule(agent.id, shell("git *"))
  await agent.ask("git log")
  await visit(phone, `agents/${agent.id}/rule-editor?ruleId=${rule.id}`)
  await field(phone, "Pattern").fill("git diff *")
  await owner.call("PATCH /rules/:id", rule.id, { within: ["~/Backups"] })
  await expect(part(phone, "stale")).toContainText("~/Backups")
  await expect(button(phone, "Save rule")).toBeDisabled()
  await expectAccessible(phone)

  await button(phone, "Start again from the new rule").click()
  await field(phone, "Pattern").fill("git diff *")
  await button(phone, "Save rule").click()
  await expect
    .poll(() => owner.all("rules", agent.id))
    .toMatchObject([{ pattern: "git diff *", within: ["~/Backups"] }])
  await visit(phone, `agents/${agent.id}/requests`)
  await expect(past(phone)).toContainText("By rule git *")
})

test("another device's answer and rule carry its name", async ({ phone, owner, computer }) => {
  const agent = await computer.puppet("Photos")
  const { deviceId } = await owner.frame("snapshot")
  await owner.call("PATCH /devices/:id", deviceId, { name: "Sam's phone" })
  const { request } = await reviewOf(phone, owner, agent, "du -sh Camera")
  await owner.decide(request.id, { allow: true, ruleDraft: shell("du *") })
  await expect(part(phone, "outcome")).toContainText("Allowed on Sam's phone.")
  await visit(phone, `agents/${agent.id}/requests`)
  await expect(past(phone)).toContainText("From Sam's phone")
  await expectAccessible(phone)
  await visit(phone, "rules")
  await ruleRow(phone, "du *").click()
  await expect(part(phone, "rule-detail")).toContainText("Last saved on Sam's phone")
  await expectAccessible(phone)
})

test("an expired grant promises nothing, and saving it starts it again", async ({
  phone,
  owner,
  computer,
  world,
}) => {
  const agent = await computer.puppet("Photos")
  await owner.call("PUT /me/pro", "", { active: true })
  await owner.addRule(agent.id, shell("du *", { minutes: 15 }))
  await world.skip(16 * MINUTE)
  await visit(phone, "rules")
  await expect(ruleRow(phone, "du *")).toContainText("expired")
  await expect(ruleRow(phone, "du *")).not.toContainText("may run")
  await ruleRow(phone, "du *").click()
  await button(phone, "Edit").click()
  await expect(choice(phone, "As now")).toHaveCount(0)
  await button(phone, "Save rule").click()
  await expect(part(phone, "rule-detail")).toContainText(/1[45] min left/)
})

test("an Allow rule for a delete is refused, and two lines make two rules", async ({
  phone,
  owner,
  computer,
}) => {
  const agent = await computer.puppet("Photos")
  await visit(phone, `agents/${agent.id}/rule-editor`)
  await field(phone, "Pattern").fill("rm *")
  await expect(seen(phone, "Must be approved each time")).toBeVisible()
  await expect(button(phone, "Save rule")).toBeDisabled()
  await field(phone, "Pattern").fill("du *\ndf *\n")
  await button(phone, "Save 2 rules").click()
  await expect
    .poll(async () => (await owner.all("rules", agent.id)).map(({ pattern }) => pattern).sort())
    .toEqual(["df *", "du *"])
})

test("copied rules point at the new agent's folder", async ({ phone, owner, computer }) => {
  const [photos, bills] = [await computer.puppet("Photos"), await computer.puppet("Bills")]
  await owner.addRule(photos.id, shell("cat *", { within: ["~/Photos"] }))
  await visit(phone, `agents/${photos.id}/copy-rules`)
  await expect(seen(phone, "Rules for ~/Photos will be for ~/Bills.")).toBeVisible()
  await button(phone, "Select all").click()
  await expectAccessible(phone)
  await button(phone, "Copy 1 rule to Bills").click()
  await expect.poll(() => owner.all("rules", bills.id)).toMatchObject([{ within: ["~/Bills"] }])
})
