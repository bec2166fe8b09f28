import { randomUUID } from "node:crypto"
import { expect, test } from "vitest"
import { pngOf } from "../../host/src/files/samples.test-support"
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
