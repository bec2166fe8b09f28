import { expect, expectAccessible, test } from "../support/browser"
import { answered, button, part, reviewOf, seen, shell, visit } from "./app.test-support"

const price = (amount: string) => ["purchase", "--amount", amount, "--currency", "usd"]
const POST = ["network_call", "--method", "POST"]

test("coming back, the owner sees what waits, what was bought and what rules approved", async ({
  phone,
  owner,
  computer,
}) => {
  const shopper = await computer.puppet("Groceries")
  await owner.addRule(shopper.id, shell("git *"))
  await shopper.ask("git log")
  await shopper.ask("git status")
  await answered(owner, shopper, "ls", false)
  const bought = shopper.ask("shop.example", ...price("640"))
  await owner.decide((await owner.pending(shopper.id)).id, { allow: true })
  await bought
  await shopper.exit()
  const waiting = await computer.puppet("Bills")
  void waiting.ask("date")
  await owner.pending(waiting.id)

  await button(phone, "While you were away").click()
  await expect(part(phone, "needs-you")).toContainText("Bills1 request waits")
  await expect(part(phone, "agent-day")).toContainText("Rule git * approved 2 requests")
  await expect(part(phone, "away-ending")).toContainText("Done")
  await expectAccessible(phone)
  await button(phone, "Pays $640.00 to shop.example").click()
  await expect(part(phone, "outcome")).toContainText("Allowed")
})

test("a monthly limit shows on a purchase, and denies the one that would pass it", async ({
  phone,
  owner,
  computer,
}) => {
  const agent = await computer.puppet("Groceries")
  await visit(phone, `agents/${agent.id}/purchases`)
  await phone.getByRole("textbox", { name: "Monthly limit" }).fill("300 usd")
  await button(phone, "Save limit").click()
  await expect(seen(phone, "$0.00 of $300 this month")).toBeVisible()

  const { answer } = await reviewOf(phone, owner, agent, "shop.example", ...price("84.20"))
  await expect(part(phone, "risk")).toContainText("$84.20 of $300 this month")
  await button(phone, "Allow").click()
  expect((await answer).code).toBe(0)
  expect(await agent.ask("shop.example", ...price("216"))).toMatchObject({
    code: 1,
    stderr: expect.stringContaining("would pass the monthly purchase limit of $300.00"),
  })
  await visit(phone, `agents/${agent.id}/purchases`)
  await expect(part(phone, "bought").getByRole("button")).toHaveText(/^Pays \$84.20 to shop/)
  await expectAccessible(phone)
})

test("a call that the owner marks as a purchase asks each time, whatever rule names it", async ({
  phone,
  owner,
  computer,
}) => {
  const agent = await computer.puppet("Groceries")
  const page = "https://shop.example/x7"
  const { answer } = await reviewOf(phone, owner, agent, page, ...POST)
  await button(phone, "Mark as a purchase").click()
  await button(phone, "It is a purchase").click()
  await expect(part(phone, "headline")).toHaveText("Buys from shop.example")
  await button(phone, "Allow").click()
  expect((await answer).code).toBe(0)

  await owner.addRule(agent.id, { actionType: "network_call", pattern: "shop.example/x7" })
  void agent.ask(page, ...POST)
  expect(await owner.pending(agent.id)).toMatchObject({ actionType: "purchase" })
})
