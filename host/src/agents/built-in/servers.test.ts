import { expect, test } from "vitest"
import { StandInRun } from "../../tools/run-context.test-support"
import { builtInAgent, shell } from "./built-in.test-support"
import { textsOf, type MockRequest } from "./mock-model.test-support"

const read = (path: string) => ({ name: "read_file", input: { path } })
const tokensIn = ({ messages, tools }: MockRequest) =>
  Math.round(JSON.stringify([messages, tools]).length / 4)

test("usage is asked for, and estimated where none comes", async () => {
  const { run, requests, work } = await builtInAgent([
    { calls: [read(".")], usage: [900, 20] },
    { text: "Done.", usage: null },
  ])
  await work("Look")
  expect(requests[0]?.stream_options).toEqual({ include_usage: true })
  expect(run.spent).toMatchObject([{ inputTokens: 900, outputTokens: 20 }, { estimated: true }])
  expect(run.spent[1]!.inputTokens).toBeGreaterThan(tokensIn(requests[1]!) / 2)
})

test("OpenRouter gets its reasoning details back as whole blocks", async () => {
  const text = { type: "reasoning.text", index: 0 }
  const sealed = { type: "reasoning.encrypted", data: "c2VhbA==", index: 1 }
  const pieces = [
    { ...text, text: "Hm" },
    { ...text, text: "m" },
    { ...text, signature: "s" },
    sealed,
  ]
  const { requests, work } = await builtInAgent([
    { delta: { reasoning_details: pieces }, calls: [read(".")] },
  ])
  await work("Look")
  expect(requests[1]?.messages[2]?.reasoning_details).toEqual([
    { ...text, text: "Hmm", signature: "s" },
    sealed,
  ])
})

test("a strict Mistral server gets an instruction that follows a tool's result", async () => {
  const refuse = (message: string) => ({ error: { status: 400, message } })
  const { run, requests, work } = await builtInAgent(({ messages, stream_options }) => {
    if (stream_options) return refuse("Extra inputs are not permitted: stream_options")
    const roles = messages.map(({ role }) => role).join()
    if (roles.includes("tool,user")) return refuse("Unexpected role 'user' after role 'tool'")
    return roles.includes("tool") ? { text: "Done." } : { calls: [shell("date")] }
  })
  run.whileAsked(() => run.tell("Skip the videos"))
  expect(await work("Task")).toBe("Done.")
  expect([run.read, textsOf(requests.at(-1), "user").at(-1)]).toEqual([
    ["Skip the videos"],
    "Skip the videos",
  ])
})

async function readMany(window: number, pages = {}) {
  const run = new StandInRun()
  for (let index = 0; index < 20; index++) run.put(`${index}`, `${index} word `.repeat(200))
  const agent = await builtInAgent(
    (request, index) => ({
      ...(index < 20 ? { calls: [read(`${index}`)] } : { text: "Done." }),
      usage: [Math.min(window, tokensIn(request)), 10],
    }),
    {},
    run,
    pages,
  )
  expect(await agent.work("Read them")).toBe("Done.")
  return { run, tooLong: agent.requests.filter((request) => tokensIn(request) > window).length }
}

test.each([
  ["/props", { default_generation_settings: { n_ctx: 4096 } }],
  [
    "/api/v0/models",
    { data: [{ id: "small", max_context_length: 99_999, loaded_context_length: 4096 }] },
  ],
  [
    "/api/v1/models",
    { models: [{ key: "small", loaded_instances: [{ config: { context_length: 4096 } }] }] },
  ],
  ["/api/ps", { models: [{ name: "small:latest", context_length: 4096 }] }],
  [
    "/v1/models",
    {
      data: [
        { id: "other", max_model_len: 512 },
        { id: "small", max_model_len: 4096 },
      ],
    },
  ],
])("the window that %s names is kept to", async (route, answer) => {
  expect((await readMany(4096, { [route]: answer })).tooLong).toBe(0)
})

test("a silent cut shows in the usage, and the owner is told", async () => {
  const { run, tooLong } = await readMany(4096)
  expect(tooLong).toBeLessThanOrEqual(2)
  expect(run.steps.filter(({ text }) => /cut the conversation short/.test(text))).toHaveLength(1)
})
