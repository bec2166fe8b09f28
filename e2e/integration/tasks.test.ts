import { existsSync } from "node:fs"
import { join } from "node:path"
import { continueText, DURATIONS } from "@reins/protocol"
import { expect, test } from "vitest"
import type { MockScript } from "../../host/src/agents/built-in/mock-model.test-support"
import { startHousehold, until } from "../support"
import { calendarOf } from "./calendar.test-support"
import { agentWhere, allSent, definedAgent, stepSaying, textsOf } from "./host.test-support"

const call = (name: string, input: object) => ({ calls: [{ name, input }] })
const writes = (path: string) => call("write_file", { path, content: "milk" })

async function withAgent(script: MockScript) {
  const household = await startHousehold()
  const { owner, computer } = household
  const { id, folder, model } = await definedAgent(computer, "helper", script)
  const endings = async () =>
    (await owner.all("steps", id)).filter(({ result }) => result).sort((a, b) => a.seq - b.seq)
  return {
    ...household,
    id,
    folder,
    model,
    ending: (nth: number) => until(async () => (await endings())[nth], `ending ${nth}`),
    run: (task: string) => computer.reins("run", "helper", task, "--wait"),
    tell: (text: string) => owner.send({ type: "message", agentId: id, text }),
    answer: async (allow: boolean) => owner.decide((await owner.pending(id)).id, { allow }),
    lastSent: () => JSON.stringify(model.requests.at(-1).messages),
  }
}

test("each task has its own id and changes, and ends as Reins reads it", async () => {
  const { owner, id, ending, run, tell, answer } = await withAgent([
    writes("a.txt"),
    { text: "Wrote it." },
    { text: "I sorted all 40 photos." },
    writes("b.txt"),
    { text: "All done!" },
    call("read_file", { path: "missing.txt" }),
  ])
  const first = run("Write it")
  const request = await owner.pending(id)
  await answer(true)
  expect(await first).toMatchObject({ code: 0, stdout: expect.stringMatching(/1 file created/) })
  expect(await ending(0)).toMatchObject({
    result: "done",
    taskId: request.taskId,
    task: "Write it",
  })

  await tell("Sort the photos")
  const idle = await ending(1)
  expect(idle).toMatchObject({
    result: "done",
    said: "I sorted all 40 photos.",
    facts: { calls: 0 },
  })
  expect([idle.changes, idle.facts.files]).toEqual([undefined, undefined])

  await tell("Write another")
  await answer(false)
  expect(await ending(2)).toMatchObject({ result: "unfinished", facts: { denied: 1 } })

  const failed = await run("Total the bills")
  expect(failed.stdout).toContain(
    "Unfinished: It says: “Done.”\nNo file changed · Last step failed",
  )
  expect(failed.code).toBe(1)
  await agentWhere(owner, id, ({ attention }) => attention?.task === "Total the bills")
  expect(new Set((await owner.all("steps", id)).map(({ taskId }) => taskId)).size).toBe(4)
})

test("a model that claims a change which never landed is told so, once", async () => {
  const claim = { text: "The photos have been moved." }
  const { model, run, lastSent } = await withAgent([call("read_file", { path: "." }), claim, claim])
  expect((await run("Move the photos")).stdout).toContain("moved.\nNo file changed")
  expect(model.requests).toHaveLength(3)
  expect(lastSent()).toContain("no file has changed so far")
})

test("a missed request leaves its task unfinished, is tried again with it, and goes once done", async () => {
  const answers = [writes("a.txt"), writes("b.txt"), call("read_file", { path: "." })]
  const agent = await withAgent([...answers, { text: "Done." }, { text: "Hello." }, ...answers])
  const { world, owner, id, folder, ending, tell, answer, lastSent } = agent
  const missed = async () => (await owner.call("GET /missed")).items
  await owner.call("POST /agents/:id/start", id, { task: "Write both lists" })
  for (const name of ["a.txt", "b.txt"]) {
    await owner.pending(id, join(folder, name))
    await world.skip(DURATIONS.request)
  }
  expect(await ending(0)).toMatchObject({ result: "unfinished", facts: { missed: 2 } })
  await agent.computer.online()
  await tell("Say hello")
  await ending(1)
  await owner.agent("helper", "idle")
  await owner.call("DELETE /agents/:id/memory", id)

  await owner.call("POST /requests/:id/retry", (await missed()).at(-1).id)
  await owner.pending(id)
  expect(lastSent()).toContain("The task was: Write both lists")
  expect(lastSent()).not.toContain("hello")
  await answer(true)
  await owner.pending(id, join(folder, "b.txt"))
  expect(await missed()).toHaveLength(1)
  await answer(true)
  expect(await ending(2)).toMatchObject({ result: "done", task: "Write both lists" })
  await until(async () => (await missed()).length === 0)
})

test("cost is counted at the setup's prices, and a limit pauses until the owner goes on", async () => {
  const agent = await withAgent((_request, offset) => ({
    ...(offset < 3 ? call("read_file", { path: ".", offset }) : { text: "Done." }),
    usage: [400_000, 10_000],
  }))
  const { owner, computer, id, model, ending, run, tell } = agent
  const prices = ["--input-price", "2", "--output-price", "$20", "--currency", "eur"]
  const offer = ["--model", "mock", "--endpoint", model.url, "--skip-check"]
  expect(await computer.reins("setup", ...offer, ...prices)).toMatchObject({ code: 0 })

  expect(await run("Look")).toMatchObject({
    code: 3,
    stdout: expect.stringMatching(/limit of €2\.00/),
  })
  expect(model.requests).toHaveLength(2)
  await tell(continueText("Look"))
  const usage = {
    inputTokens: 1_600_000,
    outputTokens: 40_000,
    cost: { amount: 4, currency: "EUR" },
  }
  expect(await ending(1)).toMatchObject({ result: "done", usage, taskId: (await ending(0)).taskId })
  expect((await owner.agent("helper", "idle")).month.usage).toEqual(usage)

  await owner.call("PATCH /agents/:id/settings", id, { limits: { monthTokens: 1_000_000 } })
  await tell("Look again")
  expect((await ending(2)).text).toMatch(/limit of 1,000,000 tokens a month/)
  expect(model.requests).toHaveLength(4)
  await tell(continueText())
  expect(await ending(3)).toMatchObject({ result: "done", task: "Look again" })
})

test("a scheduled start has the owner's words and the notes, and leaves a failure in Inbox", async () => {
  const agent = await withAgent([
    call("keep_note", { note: "The bank is Northside" }),
    { text: "Noted, at length.\nA long account." },
    { error: { status: 401, message: "Expired" } },
  ])
  const { world, owner, computer, id, ending, run, lastSent } = agent
  const { goTo } = calendarOf(world, computer)
  await run("Never touch the videos")
  const { notes } = await owner.call("GET /agents/:id/settings", id)
  await owner.call("PATCH /agents/:id/settings", id, { notes: notes.replace("North", "South") })
  await goTo(0, "05:00")
  await owner.call("POST /agents/:id/schedules", id, {
    cron: "0 7 * * *",
    timeZone: "UTC",
    task: "Tidy",
  })
  for (const day of [0, 1]) {
    await goTo(day, "07:00")
    await ending(day + 1)
  }

  expect(lastSent()).toMatch(/- Never touch the videos.*Tidy → failed.*The bank is Southside/)
  expect(lastSent()).not.toMatch(/long account|Northside/)
  const { attention } = await agentWhere(owner, id, ({ result }) => result === "done")
  expect(attention).toMatchObject({ kind: "failed", task: "Tidy" })
  await agent.tell(continueText(attention.task))
  await agentWhere(owner, id, ({ attention }) => !attention)
})

test("the digest says what has been undone of a task, also days later", async () => {
  const agent = await withAgent([
    writes("a.txt"),
    writes("b.txt"),
    { text: "Done." },
    writes("c.txt"),
  ])
  const { world, owner, computer, id, folder, ending, run } = agent
  await owner.addRule(id, { actionType: "file_write", pattern: `${folder}/**` })
  await run("Write two")
  await run("Write one")
  await calendarOf(world, computer).goTo(2, "12:00")
  await computer.online()
  const undo = (scope: object) => owner.call("POST /agents/:id/undo", id, scope)
  const undone = async () => {
    await allSent(computer)
    const { items } = await owner.call("GET /digest", "", { utcOffset: 0 })
    const endings = items.flatMap(({ agents }) => agents[0].endings)
    return Object.fromEntries(endings.map(({ task, undone }) => [task, undone]))
  }

  await undo({ callId: (await stepSaying(owner, id, "a.txt")).callId })
  expect(await undone()).toEqual({ "Write two": "partly" })
  const { callId } = await undo({ taskId: (await ending(1)).taskId })
  expect(await undone()).toEqual({ "Write two": "partly", "Write one": "wholly" })
  await undo({ callId })
  expect(await undone()).toEqual({ "Write two": "partly" })
})

test("after a Stop the model reads that it was stopped, and that what waited never ran", async () => {
  const { owner, id, folder, model, run, lastSent } = await withAgent([writes("a.txt")])
  await owner.call("POST /agents/:id/start", id, { task: "Write it" })
  await owner.pending(id)
  await owner.send({ type: "stop", agentId: id })
  await owner.agent("helper", "stopped")
  await run("Say hello")
  expect(textsOf(model.requests.at(-1), "tool")).toEqual(["Not run: Denied: the agent was stopped"])
  expect(lastSent()).toContain("The owner stopped your last task")
  expect(existsSync(join(folder, "a.txt"))).toBe(false)
})
