import { expect, expectAccessible, test } from "../support/browser"
import { answered, button, choice, part, ruleRow, seen, shell, visit } from "./app.test-support"

async function swipeLeft(page, row, distance) {
  await row.hover()
  const { x, y, width, height } = await row.boundingBox()
  await page.mouse.move(x + width - 20, y + height / 2)
  await page.mouse.down()
  await page.mouse.move(x + width - 20 - distance, y + height / 2, { steps: 12 })
  await page.mouse.up()
}

const patternsOf = async (owner, agent) =>
  (await owner.all("rules", agent.id)).map(({ pattern }) => pattern).sort()

test("rules are listed by agent, searched, deleted and brought back", async ({
  phone,
  owner,
  computer,
}) => {
  const [photos, bills] = [await computer.puppet("Photos"), await computer.puppet("Bills")]
  await owner.addRule(photos.id, shell("git status *"))
  await owner.addRule(photos.id, shell("git *"))
  await owner.addRule(photos.id, shell("git push *", { effect: "ask" }))
  await owner.addRule(bills.id, { actionType: "file_write", pattern: "~/Bills/**" })
  await photos.ask("git log -5")
  await phone.getByRole("tab", { name: "Rules" }).click()
  await expect(phone.getByRole("heading")).toHaveText(["Rules", "Bills", "Photos"])
  await expect(ruleRow(phone, "git status *")).toContainText("redundant: git * covers it")
  await expect(ruleRow(phone, "git push *")).toContainText("Ask")
  await expect(ruleRow(phone, "git *")).toContainText("used just now")
  await expectAccessible(phone)

  await phone.getByLabel("Search rules").filter({ visible: true }).fill(" FILE write ")
  await expect(part(phone, "rule-row")).toHaveCount(1)
  await phone.getByLabel("Search rules").filter({ visible: true }).fill("")

  await swipeLeft(phone, ruleRow(phone, "git *"), 220)
  await expect(ruleRow(phone, "git *")).toHaveCount(0)
  await expect(ruleRow(phone, "git status *")).not.toContainText("redundant")
  await swipeLeft(phone, ruleRow(phone, "git push *"), 220)
  await expect(part(phone, "toast")).toContainText("Deleted 2 rules")
  await button(phone, "Undo").click()
  await expect(ruleRow(phone, "git push *")).toBeVisible()
  await expect(ruleRow(phone, "git *")).toContainText("1 hit")
  expect(await patternsOf(owner, photos)).toEqual(["git *", "git push *", "git status *"])

  await ruleRow(phone, "git *").click()
  await expect(part(phone, "answered")).toHaveText([/git log -5/])
  await owner.rulesOnHost(photos.id)
  await photos.ask("git diff")
  await expect(part(phone, "answered")).toHaveCount(2)
  await expectAccessible(phone)
  await button(phone, "Revoke").click()
  await expect(part(phone, "rule-row")).toHaveCount(3)
  await owner.rulesOnHost(photos.id)
  void photos.ask("git diff")
  await owner.pending(photos.id, "git diff")

  computer.link.cut()
  await computer.online(false)
  await owner.call("POST /agents/:id/rules", bills.id, shell("du *"))
  await expect(ruleRow(phone, "du *")).toContainText("not on study-pc yet")
  await expect(seen(phone, "It keeps its earlier rules")).toBeVisible()
  await expectAccessible(phone)
  computer.link.restore()
  await owner.rulesOnHost(bills.id)
  await expect(ruleRow(phone, "du *")).not.toContainText("not on study-pc yet")
})

test("the starter set and suggestions wait for the owner's tap", async ({
  phone,
  owner,
  computer,
}) => {
  const agent = await computer.puppet("Photos")
  await visit(phone, `agents/${agent.id}/rules`)
  await expect(part(phone, "starter-set")).toContainText("inside ~/Photos")
  await expectAccessible(phone)

  for (const file of ["a", "b", "c"]) {
    await expect(part(phone, "suggestion")).toHaveCount(0)
    await answered(owner, agent, `du -sh ${file}`)
  }
  await expect(part(phone, "suggestion")).toContainText("You allowed du * 3 times.")
  await button(phone, "Not now").click()
  await expect(part(phone, "suggestion")).toHaveCount(0)
  for (const file of ["d", "e", "f"]) await answered(owner, agent, `du -sh ${file}`)
  await expect(part(phone, "suggestion")).toContainText("You allowed du * 6 times.")
  expect(await patternsOf(owner, agent)).toEqual([])
  await button(phone, "Make it a rule").click()
  await expect(ruleRow(phone, "du *")).toBeVisible()

  await button(phone, /^Add \d+ rules/).click()
  await expect(part(phone, "starter-set")).toHaveCount(0)
  await button(phone, "Undo").click()
  await expect.poll(() => patternsOf(owner, agent)).toEqual(["du *"])
  await button(phone, /^Add \d+ rules/).click()
  await expect(part(phone, "starter-set")).toHaveCount(0)
  await owner.rulesOnHost(agent.id)
  expect((await agent.ask("cat notes.txt | grep milk")).code).toBe(0)
  void agent.ask("cat /etc/hosts")
  await owner.pending(agent.id, "cat /etc/hosts")
})

test("chosen rules are copied to another agent as rules of its own", async ({
  phone,
  owner,
  computer,
}) => {
  const [photos, bills] = [await computer.puppet("Photos"), await computer.puppet("Bills")]
  const garden = await computer.puppet("Garden")
  const original = await owner.addRule(photos.id, shell("git *"))
  await owner.addRule(photos.id, shell("git push *", { effect: "ask" }))
  await owner.addRule(photos.id, shell("du *"))
  await visit(phone, `agents/${photos.id}/rules`)
  await button(phone, "Copy rules to another agent").click()
  await button(phone, "Copy to: Choose an agent").click()
  await phone.getByRole("radio", { name: "Bills · study-pc" }).click()
  await choice(phone, /git \*/).click()
  await expect(seen(phone, "1 ask or Never rule is not selected")).toBeVisible()
  await expectAccessible(phone)
  await choice(phone, /git push/).click()
  await button(phone, "Copy 2 rules to Bills").click()
  await expect(seen(phone, "Copied 2 rules to Bills")).toBeVisible()

  await owner.call("DELETE /rules/:id", original.id)
  expect(await patternsOf(owner, bills)).toEqual(["git *", "git push *"])
  expect(await patternsOf(owner, garden)).toEqual([])
  await owner.rulesOnHost(bills.id)
  expect((await bills.ask("git log")).code).toBe(0)
})

test("10,000 rules draw only a screenful, and any of them can be found", async ({
  phone,
  owner,
  computer,
}) => {
  const agent = await computer.puppet("Photos")
  for (let from = 0; from < 10_000; from += 1000) {
    const drafts = Array.from({ length: 1000 }, (_, n) => shell(`tool${from + n} run *`))
    await owner.call("POST /agents/:id/rules/batch", agent.id, { drafts })
  }
  await owner.rulesOnHost(agent.id)
  await visit(phone, "rules")
  await expect(seen(phone, "10,000 rules")).toBeVisible()
  expect(await part(phone, "rule-row").count()).toBeLessThan(40)
  await phone.getByLabel("Search rules").pressSequentially("tool1234 ")
  await expect(part(phone, "rule-row")).toHaveCount(1)
  await agent.ask("tool1234 run now")
  await expect(ruleRow(phone, "tool1234 run *")).toContainText("1 hit")
})
