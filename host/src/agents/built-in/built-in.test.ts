import { once } from "node:events"
import { existsSync } from "node:fs"
import { createServer } from "node:http"
import type { AddressInfo } from "node:net"
import { expect, onTestFinished, test } from "vitest"
import { StandInRun } from "../../tools/run-context.test-support"
import { builtInAgent, eventually, never, shell } from "./built-in.test-support"
import { textsOf } from "./mock-model.test-support"

test("streams its words, runs a tool and reports", async () => {
  const { run, requests, work } = await builtInAgent(
    [{ text: "I will look.", calls: [shell("echo hi")] }, { text: "All well.\nDetails." }],
    { standingInstructions: "Be brief" },
  )
  expect(await work("Check")).toBe("All well.")
  expect(run.drafts.slice(0, 4)).toEqual(["I ", "I will ", "I will look.", ""])
  expect(run.steps.map(({ text }) => text)).toEqual(["I will look.", "hi", "All well.\nDetails."])
  expect(run.endings).toEqual([{ end: "done", text: "Done" }])
  expect(textsOf(requests[0], "system")[0]).toMatch(/Be brief$/)
  expect(textsOf(requests[1], "tool")).toEqual(["hi"])
})

test("with no task and nothing unread it does not call the model", async () => {
  const { requests, work } = await builtInAgent([])
  expect(await work()).toBe("Waiting for an instruction")
  expect(requests).toEqual([])
})

test("an instruction sends the rest of a batch back, even when taken back meanwhile", async () => {
  const { run, requests, work } = await builtInAgent([
    { calls: ["a", "b", "c"].map((name) => shell(`touch ${name}`)) },
  ])
  run.whileAsked(() => run.tell("Wait"))
  const gate = run.gate.bind(run)
  run.gate = async (...given) => {
    const answer = await gate(...given)
    if (answer.outcome === "returned") run.unread = []
    return answer
  }
  await work("Make three")
  expect(["a", "b", "c"].filter((name) => existsSync(run.path(name)))).toEqual(["a"])
  expect(textsOf(requests[1], "tool").map((text) => text.slice(0, 7))).toEqual([
    expect.stringMatching(/^\[/),
    "Not run",
    "Not run",
  ])
})

test("a denial's note comes after an instruction sent while the request waited", async () => {
  const { run, requests, work } = await builtInAgent([{ calls: [shell("date")] }])
  run.answer = () => (run.tell("Earlier"), { allow: false, note: "Later" })
  await work("Task")
  expect(textsOf(requests[1], "user")).toEqual(["Task", "Earlier", "Later"])
})

test("a note stays behind an earlier instruction when the next model call fails", async () => {
  const { run, requests, tell, work } = await builtInAgent([
    { calls: [shell("date")] },
    { error: { status: 404 } },
  ])
  run.answer = () => (run.tell("1"), { allow: false, note: "2" })
  await work("Task")
  await run.turn(() => tell("3"))
  expect(textsOf(requests[2], "user")).toEqual(["Task", "1", "2", "3"])
})

test("a question ends the task as needing the owner, and its answer goes on with it", async () => {
  const input = { question: "Which bill?", choices: ["May", "June"] }
  const { run, driver, requests, work } = await builtInAgent([
    { calls: [{ name: "ask_owner", input }, shell("touch paid")] },
  ])
  expect(await work("Pay")).toBe("Which bill?")
  expect([run.questions, run.asked]).toEqual([[input], []])
  run.tell("June", { question: input.question })
  await run.turn(() => driver.instruct({ interrupt: false }))
  expect(textsOf(requests[1], "user").at(-1)).toBe('Answer to your question "Which bill?": June')
  expect(run.endings.map(({ end }) => end)).toEqual(["needs_you", "done"])
})

test("an instruction during the last answer begins another round", async () => {
  const agent = await builtInAgent((_request, index) => {
    if (index === 0) agent.tell("One more thing")
    return { text: `Answer ${index}` }
  })
  expect(await agent.work("Task")).toBe("Answer 1")
  expect(agent.run.read).toEqual(["One more thing"])
})

test("an instruction stays unread while the endpoint refuses it, then is sent once", async () => {
  const error = { status: 500, message: "out of memory" }
  const { run, requests, tell } = await builtInAgent([{ error }, { error }])
  expect(await run.turn(() => tell("First"))).toMatch(/^HTTP 500 .* small .*out of memory/)
  expect(run.endings).toMatchObject([{ end: "failed" }])
  expect(run.read).toEqual([])
  await run.turn(() => tell("Second"))
  expect(run.read).toEqual(["First", "Second"])
  expect(textsOf(requests[2], "user")).toEqual(["First", "Second"])
})

test.each([
  ["text/html", "<h1>Welcome</h1>", /not a whole chat completion|without a finish reason/],
  ["text/event-stream", 'data: {"error":{"message":"slot busy"}}\n\n', /slot busy/],
])("status 200 with a useless %s body is a failure, not a reading", async (type, body, cause) => {
  const server = createServer((_request, response) =>
    response.setHeader("content-type", type).end(body),
  )
  await once(server.listen(0, "127.0.0.1"), "listening")
  onTestFinished(() => void server.close().closeAllConnections())
  const endpoint = `http://127.0.0.1:${(server.address() as AddressInfo).port}`
  const { run, tell } = await builtInAgent([], { endpoint })
  expect(await run.turn(() => tell("Hello"))).toMatch(cause)
  expect(run.read).toEqual([])
})

test("an unreachable model is named with the cause", async () => {
  const { model, work } = await builtInAgent([])
  await model.close()
  expect(await work("Task")).toMatch(/^Cannot reach the model small at .*ECONNREFUSED/)
})

test("the key goes to the endpoint and never into a step", async () => {
  const run = new StandInRun()
  run.modelKey = "sk-secret"
  const error = { status: 401, message: "Wrong key sk-secret" }
  const { requests, work } = await builtInAgent([{ error }], { keyVariable: "MODEL_KEY" }, run)
  expect(await work("Task")).toMatch(/Wrong key \[key\]\. Check MODEL_KEY/)
  expect(requests[0]?.headers.authorization).toBe("Bearer sk-secret")
})

test("a dropped connection keeps the words so far", async () => {
  const { run, work } = await builtInAgent([{ text: "Half a thought", cut: true }])
  expect(await work("Task")).toMatch(/^No usable answer/)
  expect(run.steps).toMatchObject([{ text: "Half a thought" }])
})

test("an answer without end is hung up on", async () => {
  const { requests, work } = await builtInAgent([
    { text: `${"a".repeat(50_000)} `.repeat(41), hold: never },
  ])
  expect(await work("Task")).toMatch(/past two million characters/)
  await eventually(() => expect(requests[0]?.cancelled).toBe(true))
})

test("an unknown tool and broken arguments go back to the model", async () => {
  const calls = [
    { name: "teleport", input: {} },
    { name: "shell", input: '{"command": "ls' },
  ]
  const { run, requests, work } = await builtInAgent([{ calls }])
  expect(await work("Task")).toBe("Done.")
  expect(textsOf(requests[1], "tool")).toEqual([
    expect.stringMatching(/teleport/),
    expect.stringMatching(/Invalid input for tool shell/),
  ])
  expect(run.asked).toEqual([])
})

test("Interrupt cancels the model call and goes on with the instruction", async () => {
  const { run, requests, tell, work } = await builtInAgent([{ text: "Long plan", hold: never }])
  const ended = work("Task")
  await eventually(() => expect(run.drafts).toContain("Long plan"))
  tell("Be quick", true)
  expect(await ended).toBe("Done.")
  await eventually(() => expect(requests[0]?.cancelled).toBe(true))
  expect(textsOf(requests[1], "user")).toEqual(["Task", "Be quick"])
})

test("a conversation left mid-call is repaired for the next run", async () => {
  const first = await builtInAgent([{ calls: [shell("touch a"), shell("touch b")] }])
  let atCrash
  first.run.whileAsked(() => (atCrash ??= first.run.loadMemory()))
  await first.work("Make two")

  const { run, requests, work } = await builtInAgent([])
  run.saveMemory(atCrash)
  expect(await work("Go on")).toBe("Done.")
  expect(textsOf(requests[0], "tool")).toEqual([
    expect.stringMatching(/may or may not have happened/),
    expect.stringMatching(/^Not run/),
  ])
})

test("a long conversation fits the window and keeps what the owner said", async () => {
  const agent = await builtInAgent(
    (_request, index) => {
      if (index === 2) agent.tell("Skip the videos")
      return index < 12
        ? {
            calls: [
              index === 0
                ? shell("date")
                : { name: "read_file", input: { path: "long", offset: index } },
            ],
          }
        : { text: "Done." }
    },
    { contextTokens: 4096 },
  )
  agent.run.put("long", "word ".repeat(3000))
  agent.run.answer = () => ({ allow: false, note: "No commands" })
  expect(await agent.work("Tidy")).toBe("Done.")
  expect(textsOf(agent.requests.at(-1), "user")).toEqual(["Tidy", "No commands", "Skip the videos"])
  for (const { messages, tools } of agent.requests) {
    expect(JSON.stringify([messages, tools]).length / 3).toBeLessThan(4096)
  }
})

test("a window too small to hold a conversation is named as the cause", async () => {
  const { requests, work } = await builtInAgent([], { contextTokens: 1024 })
  expect(await work("Task")).toMatch(/window of 1024 tokens.*--context-tokens/)
  expect(requests).toEqual([])
})

test("a model that wanders on without end is paused", async () => {
  const { work } = await builtInAgent(
    (_request, offset) => ({ calls: [{ name: "read_file", input: { path: ".", offset } }] }),
    { contextTokens: 4096 },
  )
  expect(await work("Task")).toMatch(/^Paused after 200 steps/)
})

test("works with an endpoint that answers all at once when asked for a stream", async () => {
  const { run, work } = await builtInAgent([
    { whole: true, calls: [shell("echo one"), shell("echo two")] },
    { whole: true, text: "Both done." },
  ])
  expect(await work("Check")).toBe("Both done.")
  expect(run.steps.map(({ text }) => text)).toEqual(["one", "two", "Both done."])
})
