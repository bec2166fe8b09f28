import { readdirSync } from "node:fs"
import { startMockModel } from "../../host/src/agents/built-in/mock-model.test-support"
import { expect, expectAccessible, test } from "../support/browser"
import { answered, button, part, reviewOf, row, seen, shell, visit } from "./app.test-support"
import { inspect, runs } from "./built-in.test-support"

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
  await expect(part(phone, "agent-day")).toContainText("2 requests approved by rule git *")
  await expect(part(phone, "away-ending")).toContainText("Done")
  await expectAccessible(phone)
  await button(phone, "Pays $640.00 to shop.example").click()
  await expect(part(phone, "outcome")).toContainText("Allowed")
})

test("a task's line gives its cost and its Undo, and earlier days are paged in", async ({
  phone,
  owner,
  computer,
  world,
}) => {
  const tasks = ["first", "second", "third", "fourth", "fifth"]
  const model = await startMockModel(
    tasks.flatMap((name) => [
      { ...runs(`echo a > ${name}.txt`), usage: [1000, 0] as [number, number] },
      { text: `Wrote the ${name}.`, usage: [1000, 0] as [number, number] },
    ]),
  )
  computer.closeWith(() => model.close())
  const folder = computer.folder("Lists")
  const options = ["--folder", folder, "--model", "m", "--endpoint", model.url]
  const prices = ["--input-price", "100", "--output-price", "100"]
  await computer.reins("setup", ...options, ...prices, "--skip-check")
  expect(await computer.reins("agent", "add", "Lists", ...options)).toMatchObject({
    code: 0,
  })
  const { id } = await owner.agent("Lists")
  await owner.addRule(id, shell("*", { trial: true, within: [folder] }))
  await owner.addRule(id, { actionType: "file_write", pattern: "~/Lists/**" })
  for (const [day, name] of tasks.entries()) {
    await computer.reins("run", "Lists", `Write the ${name} list`)
    await expect(row(phone, "Lists", "idle", `Wrote the ${name}.`)).toBeVisible()
    if (day < 3) await world.skip(24 * 60 * 60_000)
  }

  await phone.reload()
  await button(phone, "While you were away").click()
  const line = (name: string) => part(phone, "away-ending").filter({ hasText: name })
  await expect(line("fifth")).toContainText("1 file created · 2,000 tokens · $0.20")
  await expect(seen(phone, "The model's use: 4,000 tokens · $0.40")).toBeVisible()
  await button(phone, "Undo the changes of Write the fifth list").click()
  await button(phone, "Undo now").click()
  await button(phone, "Done").click()
  await expect(line("fifth")).toContainText("Done, then undone")
  await expect(button(line("fifth"), /^Undo/)).toHaveCount(0)
  expect(readdirSync(folder).sort()).toEqual(["first.txt", "fourth.txt", "second.txt", "third.txt"])
  await inspect(phone, "away-undone")
  // A page holds three days.
  for (const name of ["third", "second", "first"]) {
    await line(name).evaluate((node) => node.scrollIntoView())
  }
  await expect(line("first")).toBeInViewport()
  await inspect(phone, "away-paged")
  await button(phone, "Back").click()
  await expect(row(phone, "Lists")).toContainText("Undone · 1 file created")
  await inspect(phone, "row-undone")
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
