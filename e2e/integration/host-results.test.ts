import { describe, expect, it } from "vitest"
import { startHousehold, until } from "../support"
import {
  agentWhere,
  allSent,
  definedAgent,
  instruct,
  modelAgent,
  shellCall,
  shellRule,
  stepSaying,
  textsOf,
} from "./host.test-support"

const input = { question: "Which bill is right?", choices: ["March", "April"] }
const QUESTION = { calls: [{ name: "ask_owner", input }] }

const openQuestions = async (owner) => (await owner.call("GET /questions")).items

describe("a task's result", () => {
  it("is in the transcript, the report and the exit status of reins run --wait", async () => {
    const { owner, computer } = await startHousehold()
    const replies = [{ text: "All sorted." }, { error: { status: 401, message: "No" } }, QUESTION]
    const { id } = await definedAgent(computer, "bills", [...replies, shellCall("touch x")])
    const ends = []
    for (const words of [
      ["--wait", "bills", "Go"],
      ["bills", "--wait", "Go"],
      ["bills", "Go", "--wait"],
    ]) {
      const { code } = await computer.reins("run", ...words)
      await allSent(computer)
      const { result, attention } = await owner.agent("bills")
      ends.push([code, result, attention?.kind])
    }
    expect(ends).toEqual([
      [0, "done", undefined],
      [1, "failed", "failed"],
      [3, "needs_you", undefined],
    ])

    const waiting = computer.reins("run", "bills", "Go", "--wait")
    await owner.pending(id)
    await owner.send({ type: "stop", agentId: id })
    expect((await waiting).code).toBe(4)
    expect((await owner.agent("bills", "stopped")).result).toBeUndefined()
    const results = (await owner.all("steps", id)).flatMap(({ result }) => result ?? [])
    expect(results).toEqual(["done", "failed", "needs_you"])
  })

  it("is a script's exit status, and its failure stands in Inbox", async () => {
    const { owner, computer } = await startHousehold()
    const ends = []
    for (const script of ["exit 0", "exit 7", "kill -INT $$"]) {
      const { code } = await computer.reins("run", "backup", "--wait", "--", "sh", "-c", script)
      await allSent(computer)
      const { result, attention } = await owner.agent("backup")
      ends.push([code, result, attention?.cause])
    }
    expect(ends).toEqual([
      [0, "done", undefined],
      [7, "failed", "Failed with exit status 7"],
      [130, "failed", undefined],
    ])
  })

  it("is a pause after three denials, which stands in Inbox until it works again", async () => {
    const { owner, computer } = await startHousehold()
    const { id } = await modelAgent(
      computer,
      "shop",
      ["a", "b", "c"].map((name) => shellCall(`touch ${name}`)),
    )
    for (const name of ["a", "b", "c"]) {
      await owner.decide((await owner.pending(id, `touch ${name}`)).id, { allow: false })
    }
    const paused = await agentWhere(owner, id, ({ attention }) => attention)
    expect(paused).toMatchObject({ result: "needs_you", attention: { kind: "paused" } })
    await instruct(owner, id, "Continue")
    const ended = await agentWhere(owner, id, ({ result }) => result === "unfinished")
    expect(ended.attention).toBeUndefined()
  })
})

describe("Stop", () => {
  it("leaves a line, and marks the command that it cut off", async () => {
    const { owner, computer } = await startHousehold()
    const { id } = await definedAgent(computer, "copy", [shellCall("sleep 600")])
    await owner.addRule(id, shellRule("sleep *"))
    await computer.reins("run", "copy", "Go")
    await agentWhere(owner, id, ({ activity }) => activity.includes("sleep"))
    const { callId } = await stepSaying(owner, id, "sleep 600")
    await owner.send({ type: "stop", agentId: id })
    await owner.agent("copy", "stopped")
    const outputs = (await owner.all("steps", id)).filter(({ kind }) => kind === "output")
    expect(outputs).toMatchObject([
      { callId, stopped: true },
      { text: "Stopped from the phone", stopped: true },
    ])
  })
})

describe("a question", () => {
  it("outlasts a crash and a new task, and its answer is an instruction", async () => {
    const { owner, computer } = await startHousehold()
    const { id, model } = await modelAgent(computer, "bills", [QUESTION])
    const [question] = await until(
      async () => (await openQuestions(owner)).length && openQuestions(owner),
    )
    expect(question).toMatchObject({ agentId: id, ...input })
    await agentWhere(owner, id, ({ result }) => result === "needs_you")
    await computer.daemon.restart()
    expect((await computer.reins("run", "bills", "Something else", "--wait")).code).toBe(0)
    await owner.agent("bills", "waiting")
    expect(await openQuestions(owner)).toEqual([question])

    await owner.call("POST /questions/:id/answer", question.id, { text: "April, I think" })
    expect(await stepSaying(owner, id, "I think")).toMatchObject({ questionId: question.id })
    expect(textsOf(model.requests.at(-1), "user").at(-1)).toContain("April, I think")
    await owner.agent("bills", "idle")
    expect(await openQuestions(owner)).toEqual([])
  })

  it("ends with Stop", async () => {
    const { owner, computer } = await startHousehold()
    await modelAgent(computer, "bills", [QUESTION])
    await owner.agent("bills", "waiting")
    await computer.reins("stop", "bills")
    await owner.agent("bills", "stopped")
    expect(await openQuestions(owner)).toEqual([])
  })
})
