import { existsSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { expect, it, onTestFinished } from "vitest"
import type { MockReply, MockRequest } from "../../host/src/agents/built-in/mock-model.test-support"
import { PushService } from "../../relay/src/testing/push-service.test-support"
import { call, startWorld, until } from "../support"
import { calendarOf } from "./calendar.test-support"
import { agentWhere, definedAgent, linkIs, shellCall, textsOf } from "./host.test-support"

const PAY = "echo paid >> ledger.txt"
const LIST = { kind: "list", title: "Shopping", items: ["Milk", "Eggs"] }
const QUESTION = { question: "Which water bill is right?", choices: ["31.20", "312.00"] }

/** A model that acts on the owner's latest words, and sums up once a tool has answered. */
const actingOn = (act: (words: string) => MockReply) => (request: MockRequest) =>
  request.messages.at(-1).role === "tool"
    ? { text: "That is all." }
    : act(textsOf(request, "user").at(-1))

it("keeps house for a week with the app closed", async () => {
  const world = await startWorld({ REINS_PUSH_ALLOW_PRIVATE: "1" })
  const owner = await world.signIn()
  const computer = await world.computer(owner)
  const { at, goTo } = calendarOf(world, computer)
  await goTo(0, "08:00")

  const { code } = await owner.call("POST /pairing", "", { target: "display" })
  const tablet = await world.signIn()
  const claim = { token: tablet.token, input: { code, name: "Kitchen" } }
  const { display } = await call(world.url, "POST /pairing/display", claim)
  const shown = async () => (await owner.call("GET /displays/:id/item", display.id)).item

  const showList = { calls: [{ name: "show_on_display", input: LIST }] }
  const shop = await definedAgent(
    computer,
    "shop",
    actingOn(() => showList),
  )
  const rent = await definedAgent(
    computer,
    "rent",
    actingOn(() => shellCall(PAY)),
  )
  const water = await definedAgent(
    computer,
    "water",
    actingOn((words) =>
      words.includes("Check")
        ? { calls: [{ name: "ask_owner", input: QUESTION }] }
        : { text: "Noted." },
    ),
  )
  await owner.addRule(shop.id, { actionType: "message_send", pattern: "display:Kitchen" })
  for (const [{ id }, cron, task] of [
    [rent, "0 3 * * 2", "Pay the rent"],
    [water, at(2, "10:00").slice(0, 16), "Check the water bill"],
    [shop, "0 18 * * 5", "Put up the list"],
  ] as const) {
    await owner.call("POST /agents/:id/schedules", id, { cron, timeZone: "UTC", task })
  }

  const pushService = await PushService.start()
  onTestFinished(() => pushService.close())
  const phone = pushService.subscribe((await owner.call("GET /push")).publicKey)
  const notice = (title: string) =>
    until(() => phone.notices.find((each) => each.title === title), title)
  await owner.call("PUT /me/pro", "", { active: true })
  await owner.call("PUT /push/subscription", "", phone.subscription)
  expect((await computer.reins("doctor")).stdout).toContain("A closed app is reached")
  owner.close()

  // Tuesday: a request at 3 am is missed, and finished in the morning.
  const ledger = join(rent.folder, "ledger.txt")
  await goTo(1, "03:00")
  const request = await owner.pending(rent.id, PAY)
  expect((await notice("rent is asking")).request.id).toBe(request.id)
  await goTo(1, "07:30")
  await until(async () =>
    (await owner.call("GET /missed")).items.some(({ id }) => id === request.id),
  )
  await owner.agent("rent", "idle")
  expect(existsSync(ledger)).toBe(false)
  await owner.call("POST /requests/:id/retry", request.id)
  await owner.decide((await owner.pending(rent.id, PAY)).id, { allow: true })
  await until(() => existsSync(ledger))
  await owner.agent("rent", "idle")
  expect((await owner.call("GET /missed")).items).toEqual([])

  // Wednesday: a question, which waits through a power cut until Thursday evening.
  await goTo(2, "10:00")
  await agentWhere(owner, water.id, ({ result }) => result === "needs_you")
  expect((await notice("water has a question")).body).toBe(QUESTION.question)
  await Promise.all([computer.daemon.kill(), world.relay.kill()])
  await goTo(3, "19:00")
  await world.relay.start()
  await computer.daemon.start()
  await linkIs(computer, "online")
  const { items: questions } = await owner.call("GET /questions")
  expect(questions).toMatchObject([QUESTION])
  await owner.call("POST /questions/:id/answer", questions[0].id, { text: "31.20" })
  await agentWhere(owner, water.id, ({ result }) => result === "done")
  expect(textsOf(water.model.requests.at(-1), "user").at(-1)).toContain("31.20")

  // Friday: the list reaches the display with nobody asked.
  expect(await shown()).toBeNull()
  await goTo(4, "18:00")
  expect(await until(shown)).toMatchObject({ agentId: shop.id, payload: { items: LIST.items } })
  await notice("shop has finished")

  // Sunday: each has run once, and knows its next start.
  await goTo(6, "23:00")
  const weeks = []
  for (const { id } of [rent, water, shop]) {
    const { schedules } = await agentWhere(owner, id, ({ status }) => status === "idle")
    const runs = new Set((await owner.all("steps", id)).map(({ runId }) => runId))
    const requests = (await owner.all("requests", id)).map(({ status }) => status)
    weeks.push([runs.size, requests, schedules[0].last.outcome, schedules[0].nextAt])
  }
  expect(weeks).toEqual([
    [1, ["allowed", "expired"], "started", at(8, "03:00")],
    [1, [], "started", null],
    [1, ["auto_allowed"], "started", at(11, "18:00")],
  ])
  expect(readFileSync(ledger, "utf8")).toBe("paid\n")
})
