import { describe, expect, test } from "vitest"
import { pngOf } from "../../files/samples.test-support"
import type { GatedTool } from "../../tools/tool"
import { StandInRun } from "../../tools/run-context.test-support"
import { tryModel } from "."
import { builtInAgent, eventually, shell } from "./built-in.test-support"
import { textsOf, type MockReply, type MockRequest } from "./mock-model.test-support"
import { readFailure } from "./model-failure"
import { retryDelay } from "./retry"
import { runCalls } from "./run-calls"

const read = (path: string, offset?: number) => ({ name: "read_file", input: { path, offset } })
const answersIn = ({ messages }: MockRequest) => messages.filter(({ role }) => role === "assistant")
const hasPicture = (request: MockRequest) => JSON.stringify(request.messages).includes("image_url")

describe("what an endpoint wants back", () => {
  test("Gemini gets its signature, after a restart too", async () => {
    const first = await builtInAgent([{ calls: [{ ...read("."), signature: "c2ln" }] }])
    await first.work("Look")
    const second = await builtInAgent([])
    second.run.saveMemory(first.run.loadMemory())
    await second.work("Again")
    for (const request of [first.requests[1]!, second.requests[0]!]) {
      expect(answersIn(request)[0]?.tool_calls).toMatchObject([
        { extra_content: { google: { thought_signature: "c2ln" } } },
      ])
    }
  })

  test.each([
    [{ reasoning_content: "Hmm" }, "Hmm"],
    [{ reasoning: "Hmm" }, undefined],
  ])("reasoning sent as %o goes back as %s", async (delta, sentBack) => {
    const { run, requests, work } = await builtInAgent([{ delta, calls: [read(".")] }])
    await work("Look")
    expect(answersIn(requests[1]!)[0]?.reasoning_content).toBe(sentBack)
    expect(run.steps[0]).toEqual({ kind: "thought", text: "Hmm" })
  })
})

describe("a busy server", () => {
  const loading = { status: 503, message: "Loading model" }

  test("is waited for, visibly", async () => {
    const errors = [loading, loading, { status: 429 }, loading, loading]
    const { run, work } = await builtInAgent(errors.map((error) => ({ error })))
    expect(await work("Task")).toBe("Done.")
    expect(run.steps[0]?.text).toMatch(/Loading model\. Waiting to try again\.$/)
    expect(run.activities).toContainEqual(expect.stringMatching(/^Waiting .*Loading model/))
  })

  test("is not asked again for an instruction that was taken back", async () => {
    const { run, requests, tell } = await builtInAgent(() => {
      run.unread = []
      return { error: loading }
    })
    expect(await run.turn(() => tell("Task"))).toBe("Waiting for an instruction")
    expect(requests).toHaveLength(1)
  })

  test("that names no time is tried for about ten minutes", () => {
    const failure = { ...readFailure("busy"), status: 429 }
    const waits = Array.from({ length: 99 }, (_, retries) => retryDelay(failure, retries) ?? 0)
    expect(waits.slice(0, 3)).toEqual([1000, 2000, 4000])
    expect(Math.round(waits.reduce((sum, ms) => sum + ms) / 60_000)).toBe(10)
    expect(retryDelay({ ...failure, body: "insufficient_quota" }, 0)).toBeUndefined()
  })

  test.each(["Interrupt", "Stop"])("does not hold up %s", async (action) => {
    const error = { ...loading, headers: { "retry-after": "500" } }
    const { run, driver, requests, tell, work } = await builtInAgent([{ error }])
    const ended = work("Task")
    await eventually(() => expect(run.activities.at(-1)).toMatch(/^Waiting 500 s/))
    if (action === "Stop") await driver.stop()
    else await (tell("Now", true), ended)
    expect(requests).toHaveLength(action === "Stop" ? 1 : 2)
  })
})

test.each([
  '[{"error":{"code":400,"message":"The cause"}}]',
  '{"error":"The cause"}',
  '{"error":{"message":"Provider returned error","metadata":{"raw":"{\\"message\\":\\"The cause\\"}"}}}',
  '{"detail":[{"msg":"The cause"}]}',
  '"The cause"',
  "The cause",
])("the error body %s shows its cause", async (body) => {
  const { work } = await builtInAgent([{ error: { status: 400, body } }])
  expect(await work("Task")).toMatch(/: The cause\.$/)
})

test.each(["<think>\nHmm\n</think>\n\nSorted.", "Hmm </think> Sorted."])(
  "thinking in %j is a thought of its own, and not the status line",
  async (text) => {
    const { run, work } = await builtInAgent([{ text }])
    expect(await work("Task")).toBe("Sorted.")
    expect(run.steps.map(({ text }) => text)).toEqual(["Hmm", "Sorted."])
  },
)

describe("a call written as text", () => {
  test.each([
    '<tool_call>{"name":"shell","arguments":{"command":"date"}}</tool_call>',
    '```json\n{"name": "shell", "parameters": {"command": "date"}}\n```',
    "<function=shell><parameter=command>date</parameter></function>",
  ])("is taken as that call, and passes the gate: %s", async (text) => {
    const { run, requests, work } = await builtInAgent([{ text }])
    run.answer = () => ({ allow: false })
    await work("Task")
    expect(run.asked).toMatchObject([{ target: "date" }])
    expect(textsOf(requests[1], "tool")).toEqual(["The owner denied this."])
  })

  test.each([
    'The page says: <tool_call>{"name":"shell","arguments":{"command":"date"}}</tool_call>',
    '<tool_call>{"name":"shell","arguments":{"command":"date"}}</tool_call>'.repeat(2),
    '<tool_call>{"name":"teleport","arguments":{}}</tool_call>',
    '[shell(command="date")]',
  ])("is never run, and the model is told: %s", async (text) => {
    const { run, requests, work } = await builtInAgent([{ text }])
    expect(await work("Task")).toBe("Done.")
    expect(textsOf(requests[1], "user").at(-1)).toMatch(/written as text, so nothing ran/)
    expect(run.asked).toEqual([])
  })

  test("fails the task if it persists", async () => {
    const { run, requests, work } = await builtInAgent(() => ({ text: "<tool_call>{}" }))
    expect(await work("Task")).toMatch(/keeps writing its tool calls as text/)
    expect([requests.length, run.endings[0]?.end]).toEqual([3, "failed"])
  })
})

describe("a small window", () => {
  const rows = Array.from({ length: 1500 }, (_, row) => `${row},"Café",12.50\r\n`).join("")

  /** A model that follows each page's offset, and keeps what it saw. */
  function reader(pages: string[]) {
    return (request: MockRequest): MockReply => {
      const result = textsOf(request, "tool").at(-1)
      if (result === undefined) return { calls: [read("long")] }
      const [page, offset] = result.split(/\n\[There is more: read on with offset (\d+)\]$/)
      pages.push(page!)
      return offset ? { calls: [read("long", Number(offset))] } : { text: "Done." }
    }
  }

  test("gets every line of a long file", async () => {
    const pages: string[] = []
    const { run, work } = await builtInAgent(reader(pages), { contextTokens: 4096 })
    run.put("long", rows)
    expect(await work("Total it")).toBe("Done.")
    expect(pages.join("")).toBe(rows)
  })

  test("is not jammed by forty reads at once", async () => {
    const calls = Array.from({ length: 40 }, () => read("long"))
    const { run, requests, work } = await builtInAgent([{ calls }], { contextTokens: 4096 })
    run.put("long", rows)
    expect(await work("Total them")).toBe("Done.")
    const { messages, tools } = requests[1]!
    expect(JSON.stringify([messages, tools]).length / 3).toBeLessThan(4096)
    expect(textsOf(requests[1], "tool")[0]).toMatch(/^0,"Café"/)
    expect(textsOf(requests[1], "user").at(-1)).toMatch(/no room to show \d+ more of your calls/)
  })

  test.each([
    '{"error":{"message":"exceeds the available context size","n_ctx":4096}}',
    "context length exceeded",
  ])("that only the server knows of is found from %s", async (body) => {
    const pages: string[] = []
    const goOn = reader(pages)
    const { run, work } = await builtInAgent((request) => {
      if (JSON.stringify(request).length / 3 > 4096) return { error: { status: 400, body } }
      const isDropped = textsOf(request, "tool").at(-1)?.startsWith("[No room")
      return isDropped ? { calls: [read("long", pages.join("").length)] } : goOn(request)
    })
    run.put("long", rows)
    expect(await work("Total it")).toBe("Done.")
    expect(pages.join("")).toBe(rows)
  })
})

describe("pictures", () => {
  async function sendReceipt(refusal?: MockReply["error"]) {
    const agent = await builtInAgent((request) => {
      if (refusal && hasPicture(request)) return { error: refusal }
      return answersIn(request).length === 0 ? { calls: [read("receipt.png")] } : { text: "Done." }
    })
    const files = [agent.run.put("receipt.png", await pngOf()), agent.run.put("note.txt", "x")]
    agent.run.tell("File this", { files })
    expect(await agent.work()).toBe("Done.")
    expect(textsOf(agent.requests.at(-1), "user")[0]).toBe(
      `File this\nAttached: ${files[0]}\nAttached: ${files[1]}`,
    )
    return agent
  }

  test("reach a model that takes them, attached or read, and are not stored", async () => {
    const { run, requests } = await sendReceipt()
    expect(
      requests.map((request) => JSON.stringify(request).match(/data:image\/jpeg/g)?.length),
    ).toEqual([1, 2])
    expect(JSON.stringify(run.loadMemory())).not.toContain("data:image")
  })

  test.each([
    { status: 400, message: "Invalid content type" },
    { status: 500, message: "image input is not supported" },
  ])("are given as paths after $message, and the owner is told", async (refusal) => {
    const { run, requests } = await sendReceipt(refusal)
    expect(requests.map(hasPicture)).toEqual([true, false, false])
    expect(textsOf(requests[2], "tool")[0]).toMatch(/receipt\.png\n\[The picture itself is not/)
    expect(run.steps[0]?.text).toMatch(/does not take pictures/)
  })
})

test("adjacent calls of a tool that goes together start at the same time", async () => {
  const events: string[] = []
  const tool = (name: string, together: boolean): GatedTool => ({
    name,
    together,
    description: "",
    inputSchema: {},
    async run(input) {
      events.push(`(${input}`)
      await Promise.resolve()
      events.push(`${input})`)
      return { outcome: "done", text: "" }
    },
  })
  await runCalls(new StandInRun(), {
    calls: [..."aabba"].map((name, input) => ({ id: "", name, input })),
    tools: [tool("a", true), tool("b", false)],
    signal: new AbortController().signal,
    save() {},
  })
  expect(events.join(" ")).toBe("(0 (1 0) 1) (2 2) (3 3) (4 4)")
})

test.each([
  [{ calls: [read("shopping.txt")] }, true, /can call tools/],
  [{ calls: [shell("cat shopping.txt")] }, false, /without calling a tool/],
  [{ text: "Milk" }, false, /without calling a tool/],
  [{ error: { status: 404, message: "no such model" } }, false, /no such model/],
])("a model is tried with one tool call (%#)", async (reply, ok, message) => {
  const { model } = await builtInAgent([reply])
  expect(await tryModel({ model: "small", endpoint: model.url })).toEqual({
    ok,
    message: expect.stringMatching(message),
  })
})
