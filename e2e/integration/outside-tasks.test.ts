import { randomUUID } from "node:crypto"
import { readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { expect, test } from "vitest"
import { pngOf } from "../../host/src/files/samples.test-support"
import { calendarOf } from "./calendar.test-support"
import { definedAgent, textsOf } from "./host.test-support"
import { scriptedAgent } from "./scripted-acp.test-support"

test("a note comes after an instruction sent while the request waited", async () => {
  const { agent, begin, nextTurn } = await scriptedAgent()
  void (await begin()).askToRun("order red")
  await agent.pending()
  await agent.instruct("1 order the red one")
  await agent.answer(false, "2 cancel that")
  const turn = await nextTurn()
  expect(turn.text.match(/^\d .*/gm)).toEqual(["1 order the red one", "2 cancel that"])
})

test("a question ends the turn, its answer is the next prompt, and each task has a result", async () => {
  const { agent, begin, nextTurn, connectTools } = await scriptedAgent()
  const first = await begin()
  const tools = await connectTools()
  expect(await tools.call("ask_owner", { question: "Which bill?", choices: null })).toContain(
    "end your turn",
  )
  expect(await tools.shell("touch paid")).toMatch(/^Not run/)
  first.end()
  await agent.step("Waiting for your answer")
  const [question] = (await agent.owner.call("GET /questions")).items
  await agent.owner.call("POST /questions/:id/answer", question.id, { text: "June" })

  const second = await nextTurn()
  expect(second.text).toContain('Answer to your question "Which bill?": June')
  await second.say("Paid.")
  second.end()
  await agent.step("Done")
  await agent.instruct("And July")
  ;(await nextTurn()).fail(new Error("The model is away"))
  await agent.step("The model is away")
  const results = (await agent.steps()).flatMap(({ result }) => result ?? [])
  expect(results).toEqual(["needs_you", "done", "failed"])
})

test.each([
  ["takes pictures", true, [1]],
  ["takes none", false, [0]],
  ["claims to, and fails on one", true, [1, 0]],
])("an attachment for an agent that %s", async (_case, takesPictures, expected) => {
  const { agent, script, begin, nextTurn, connectTools } = await scriptedAgent({ takesPictures })
  ;(await begin()).end()
  await agent.status("idle")
  const [photo, uploadId] = [await pngOf(), randomUUID()]
  const piece = { uploadId, offset: 0, base64: photo.toString("base64") }
  await agent.owner.call("PUT /agents/:id/upload", agent.id, piece)
  const attachments = [{ uploadId, name: "receipt.png", bytes: photo.length }]
  await agent.owner.send({ type: "message", agentId: agent.id, text: "File this", attachments })

  let turn = await nextTurn()
  if (expected.length > 1) turn = await (turn.fail(new Error("No images")), nextTurn())
  expect(turn.text).toContain(`Attached: ${agent.path("receipt.png")}`)
  expect(script.pictures.slice(1)).toEqual(expected)
  await turn.say("Looking.")
  const { client } = await connectTools()
  const { content } = await client.callTool({
    name: "read_file",
    arguments: { path: "receipt.png" },
  })
  const isShown = expected.at(-1) === 1
  expect(content).toHaveLength(isShown ? 2 : 1)
  if (!isShown) await agent.step("does not take pictures")
})

test("what an agent reports of its use is counted for each task, and held to its limit", async () => {
  const { agent, begin, nextTurn } = await scriptedAgent({ options: ["--task-cost", "1"] })
  const costs = (amount: number) =>
    ({
      sessionUpdate: "usage_update",
      used: 1,
      size: 9,
      cost: { amount, currency: "USD" },
    }) as const
  const first = await begin()
  await first.update(costs(0.75))
  first.end("end_turn", { usage: { totalTokens: 120, inputTokens: 100, outputTokens: 20 } })
  expect(await agent.step("Done")).toMatchObject({
    said: "On it.",
    usage: { inputTokens: 100, outputTokens: 20, cost: { amount: 0.75 } },
  })

  await agent.instruct("And the garden")
  const second = await nextTurn()
  await second.say("Digging.")
  await second.update(costs(2))
  expect(await agent.step("limit of $1.00")).toMatchObject({ usage: { cost: { amount: 1.25 } } })
  expect(second.cancelled).toBe(true)
})

test("tokens in Gemini's form are counted, and a limit that they reach holds the next prompt", async () => {
  const { agent, turns, begin } = await scriptedAgent({ options: ["--month-tokens", "1000"] })
  const quota = { token_count: { input_tokens: 900, output_tokens: 150 }, model_usage: [] }
  ;(await begin()).end("end_turn", { _meta: { quota } })
  expect((await agent.step("Done")).usage).toEqual({ inputTokens: 900, outputTokens: 150 })
  await agent.instruct("And the garden")
  await agent.step("limit of 1,000 tokens a month")
  expect(turns).toHaveLength(1)
})

test("a loop of lent calls is told of, then paused until an instruction", async () => {
  const { agent, begin, nextTurn, connectTools } = await scriptedAgent()
  const turn = await begin()
  const tools = await connectTools()
  const read = () => tools.call("read_file", { path: "bills.txt" })
  const results: string[] = []
  while (results.length < 6) results.push(await read())
  expect(results.findIndex((text) => text.includes("the same calls"))).toBe(2)
  expect(results.findIndex((text) => text.includes("end your turn"))).toBe(4)
  expect(results[5]).toMatch(/^Not run: your task is paused/)
  turn.end()
  expect((await agent.status("idle")).attention.cause).toContain("kept making the same calls")

  await agent.instruct("Look again")
  await (await nextTurn()).say("Looking.")
  expect(await read()).toBe(results[0])
})

test("a loop of the agent's own calls is paused too, but not while their results differ", async () => {
  const { agent, begin } = await scriptedAgent()
  await agent.allowAlways("ls *")
  const turn = await begin()
  for (const [nth, output] of [..."abcdeeeee"].entries()) {
    expect(await turn.askToRun("ls", `ls-${nth}`)).toBe("allow_once")
    await turn.complete(`ls-${nth}`, output)
  }
  expect((await agent.status("idle")).attention.cause).toContain("kept making the same calls")
  expect(turn.cancelled).toBe(true)
})

test("a scheduled start gets a new session with the owner's words and its notes, and keeps that one", async () => {
  const { agent, script, begin, nextTurn, connectTools } = await scriptedAgent()
  const { world, owner, computer, id } = agent
  const first = await begin("Never touch the videos")
  await (await connectTools()).call("keep_note", { note: "The bank is Northside" })
  first.end()
  await agent.status("idle")
  const { notes } = await owner.call("GET /agents/:id/settings", id)
  await owner.call("PATCH /agents/:id/settings", id, { notes: notes.replace("North", "South") })

  const { goTo } = calendarOf(world, computer)
  await goTo(0, "05:00")
  const daily = { cron: "0 7 * * *", timeZone: "UTC", task: "Pay the bill" }
  await owner.call("POST /agents/:id/schedules", id, daily)
  await goTo(0, "07:00")
  const scheduled = await nextTurn()
  expect(script.session.how).toBe("new")
  expect(scheduled.text).toMatch(/- Never touch the videos[^]*is Southside[^]*Pay the bill/)
  await (await connectTools()).call("ask_owner", { question: "Which bill?" })
  scheduled.end()
  await agent.step("Waiting for your answer")

  await agent.restartHost()
  await agent.instruct("June")
  expect((await nextTurn()).text).toContain('"Which bill?": June')
  expect(script.session.how).toBe("load session-2")
})

test("it hands work off under its own rules, and is handed work as another agent's words", async () => {
  const { agent, begin, nextTurn, connectTools } = await scriptedAgent()
  const back = { agent: "helper", message: "File the receipt", files: ["receipt.txt"] }
  const bills = await definedAgent(agent.computer, "bills", [
    { calls: [{ name: "hand_off", input: back }] },
  ])
  writeFileSync(agent.path("gas.txt"), "£40")
  writeFileSync(join(bills.folder, "receipt.txt"), "Paid")
  const first = await begin()
  const there = { agent: "bills", message: "Pay this", files: ["gas.txt"] }
  const handing = (await connectTools()).call("hand_off", there)
  expect(await agent.answer(true)).toMatchObject({ target: "agent:bills" })
  expect(await handing).toContain("Handed to bills")

  const request = await agent.owner.pending(bills.id, "agent:helper")
  expect(textsOf(bills.model.requests[0], "user").join()).toMatch(/agent "helper".*"Pay this"/)
  expect(readFileSync(join(bills.folder, "gas.txt"), "utf8")).toBe("£40")
  await agent.owner.decide(request.id, { allow: true })
  first.end()

  const handed = await nextTurn()
  expect(handed.text).toMatch(/Notice from Reins:\nThe agent "bills".*not the owner's.*"File the/)
  expect(handed.text).toContain(`Attached: ${agent.path("receipt.txt")}`)
  expect(handed.text).not.toContain("from the owner")
  const asking = handed.askToRun("mv receipt.txt paid.txt")
  expect((await agent.answer(false)).setBy).toMatchObject([{ kind: "agent", name: "bills" }])
  expect(await asking).toBe("reject_once")
})
