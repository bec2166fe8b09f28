import { existsSync } from "node:fs"
import { textsOf } from "../../host/src/agents/built-in/mock-model.test-support"
import { expect, expectAccessible } from "../support/browser"
import { button, cards, openTab, part, seen } from "./app.test-support"
import { runs, test } from "./model-agent.test-support"

const MINUTE = 60_000
const inboxTab = (page) => page.getByRole("tab", { name: "Inbox" })
const asks = (input) => ({ calls: [{ name: "ask_owner", input }] })
const heard = ({ requests }) => JSON.stringify(requests.at(-1)?.messages)

test("a question is answered with a choice, or in other words", async ({
  phone,
  computer,
  modelAgent,
}) => {
  const question = "Which water bill is right? It is due tomorrow"
  const agent = await modelAgent("Bills", [
    asks({ question, choices: ["The one for 38.00", "The one for 41.20"] }),
    asks({ question: "Anything else?" }),
  ])
  await agent.start()
  await expect(inboxTab(phone)).toHaveText("Inbox 1")
  await openTab(phone, "Inbox")
  await expect(part(phone, "question-card")).toContainText(question)
  await expectAccessible(phone)

  computer.link.cut()
  await computer.online(false)
  await expect(button(phone, "The one for 38.00")).toBeDisabled()
  computer.link.restore()
  await button(phone, "The one for 38.00").click()
  await expect(part(phone, "toast")).toContainText("Bills has your answer")
  await expect(part(phone, "question-card")).toContainText("Anything else?")

  await phone.getByLabel("Your answer").fill("Pay the gas too")
  await button(phone, "Send answer").click()
  await expect(seen(phone, "Nothing waiting.")).toBeVisible()
  await expect.poll(() => heard(agent.model)).toContain("Pay the gas too")
})

test("a missed request waits, and can be tried again, allowed for good or dismissed", async ({
  phone,
  owner,
  computer,
  world,
  modelAgent,
}) => {
  const agent = await modelAgent("Tidy", ({ messages }) =>
    messages.at(-1).role === "user" ? runs("mkdir Sorted") : { text: "I will wait." },
  )
  const script = await computer.puppet("Groceries")
  void script.ask("shop.example", "purchase", "--summary", "6 items, 23.40")
  await agent.start()
  await openTab(phone, "Inbox")
  await expect(cards(phone)).toHaveCount(2)
  await expect(cards(phone).filter({ hasText: "Groceries" })).toContainText("6 items, 23.40")
  await expectAccessible(phone)

  const missed = (text) => part(phone, "missed").filter({ hasText: text })
  await world.skip(10 * MINUTE)
  await expect(part(phone, "missed")).toHaveCount(2)
  await expect(inboxTab(phone)).toHaveText("Inbox 2")
  await expect(missed("shop.example")).toContainText("Must be approved each time")
  await expectAccessible(phone)
  await button(missed("shop.example"), "Dismiss").click()
  await expect(part(phone, "missed")).toHaveCount(1)

  await owner.agent("Tidy", "idle")
  await button(phone, "Try again").click()
  await expect(cards(phone)).toHaveCount(1)
  await expect(part(phone, "missed")).toHaveCount(0)
  expect(existsSync(agent.path("Sorted"))).toBe(false)

  await world.skip(10 * MINUTE)
  await owner.agent("Tidy", "idle")
  await phone.reload()
  await button(phone, "Always Allow").click()
  await expectAccessible(phone)
  await button(phone, "Save rule and try again").click()
  await expect.poll(() => existsSync(agent.path("Sorted"))).toBe(true)
  await expect(seen(phone, "Nothing waiting.")).toBeVisible()
})

test("a failed agent stands in Inbox with the cause, and Continue resumes it", async ({
  phone,
  modelAgent,
}) => {
  const agent = await modelAgent("Bills", [
    { error: { status: 401, message: "The key has run out" } },
  ])
  await agent.start()
  await openTab(phone, "Inbox")
  await expect(part(phone, "halted")).toContainText("Bills failed")
  await expect(part(phone, "halted")).toContainText("The key has run out")
  await expect(inboxTab(phone)).toHaveText("Inbox 1")
  await expectAccessible(phone)
  await button(phone, "Continue").click()
  await expect(seen(phone, "Nothing waiting.")).toBeVisible()
  await expect
    .poll(() => textsOf(agent.model.requests[1], "user").join())
    .toContain("Continue where you left off")
})

test("an agent that denials have paused stands in Inbox until it is dismissed", async ({
  phone,
  modelAgent,
}) => {
  const names = ["One", "Two", "Three"]
  const script = names.map((name) => runs(`mkdir ${name}`))
  await (await modelAgent("Tidy", script)).start()
  await openTab(phone, "Inbox")
  for (const name of names) {
    await button(cards(phone).filter({ hasText: `mkdir ${name}` }), "Deny").click()
  }
  await expect(part(phone, "halted")).toContainText("Tidy has paused")
  await expect(button(phone, "Continue")).toBeEnabled()
  await button(part(phone, "halted"), "Dismiss").click()
  await expect(seen(phone, "Nothing waiting.")).toBeVisible()
})
