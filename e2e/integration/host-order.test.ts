import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { describe, expect, it } from "vitest"
import { startHousehold, until } from "../support"
import {
  agentWhere,
  allSent,
  backUp,
  definedAgent,
  instruct,
  linkIs,
  messageWhere,
  modelAgent,
  shellCall,
  stepSaying,
  textsOf,
} from "./host.test-support"

const printedTexts = (stdout: string) =>
  stdout
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line).text)

async function ownersWords(owner, agentId: string) {
  const steps = await owner.all("steps", agentId)
  return steps.filter(({ text }) => /^\d /.test(text) || /: \d /.test(text)).map(({ text }) => text)
}

const REFUSAL = { error: { status: 401, message: "No" } }

describe("a note on a denial", () => {
  it("reaches a script after the instruction that was sent before it", async () => {
    const { owner, computer } = await startHousehold()
    const script = await computer.puppet("shop")
    const asked = script.ask("buy blue")
    const request = await owner.pending(script.id)
    await instruct(owner, script.id, "1 order the red one")
    await owner.decide(request.id, { allow: false, note: "2 cancel that" })

    const { code, stdout } = await asked
    expect([code, printedTexts(stdout)]).toEqual([1, ["1 order the red one", "2 cancel that"]])
    expect((await script.reins("inbox")).stdout).toBe("")
    await allSent(computer)
    expect(await ownersWords(owner, script.id)).toEqual(["1 order the red one", "2 cancel that"])
    expect(computer.daemon.output).not.toContain("refused")
  })

  it("keeps its place for a model whose next call fails, over a restart too", async () => {
    const { owner, computer } = await startHousehold()
    let failing = true
    const { id, model } = await modelAgent(computer, "shop", (_request, index) =>
      index === 0 ? shellCall("touch order") : failing ? REFUSAL : { text: "Cancelled." },
    )
    const request = await owner.pending(id)
    await instruct(owner, id, "1 order the red one")
    await owner.decide(request.id, { allow: false, note: "2 cancel that" })
    await agentWhere(owner, id, ({ result }) => result === "failed")
    await computer.daemon.kill("SIGTERM")
    failing = false
    await computer.daemon.start()

    await agentWhere(owner, id, ({ result }) => result === "done")
    expect(textsOf(model.requests.at(-1), "user").join()).toMatch(
      /^Go,[^2]*1 order[^2]*2 cancel[^2]*$/,
    )
    expect(await ownersWords(owner, id)).toEqual(["1 order the red one", "2 cancel that"])
  })

  it("keeps a third denial from pausing a script", async () => {
    const { owner, computer } = await startHousehold()
    const script = await computer.puppet("shop")
    for (const [target, note] of [["a"], ["b"], ["c", "Try d"], ["d"]]) {
      const asked = script.ask(target)
      await owner.decide((await owner.pending(script.id, target)).id, { allow: false, note })
      expect((await asked).code).toBe(1)
    }
    await allSent(computer)
    expect((await owner.agent("shop")).attention).toBeUndefined()
  })
})

describe("a restored host", () => {
  it("does not obey again what was unread in its backup", async () => {
    const { owner, computer } = await startHousehold()
    let failing = true
    const { id, model } = await modelAgent(computer, "shop", (_request, index) =>
      index === 0 ? shellCall("touch order") : failing ? REFUSAL : { text: "Ordered." },
    )
    const request = await owner.pending(id)
    await instruct(owner, id, "1 order the red one")
    await owner.decide(request.id, { allow: false, note: "2 and a blue one" })
    await agentWhere(owner, id, ({ result }) => result === "failed")
    const restore = await backUp(computer)
    failing = false
    await messageWhere(owner, id, await instruct(owner, id, "3 go on"), "readAt")
    await agentWhere(owner, id, ({ result }) => result === "done")

    const callsBefore = model.requests.length
    computer.link.cut()
    await restore()
    await linkIs(computer, "offline")
    computer.link.restore()
    await linkIs(computer, "online")
    await messageWhere(owner, id, await instruct(owner, id, "4 anything else?"), "readAt")
    expect(textsOf(model.requests[callsBefore], "user")).toEqual(["Go", "4 anything else?"])
  })

  it("leaves no agent that it does not know running", async () => {
    const { owner, computer } = await startHousehold()
    const restore = await backUp(computer)
    const script = await computer.puppet("newcomer")
    await restore()
    await owner.send({ type: "stop", agentId: script.id })
    await owner.frame("agent.status", ({ agent }) => agent.stopRequestedAt !== null)
    const agent = await agentWhere(owner, script.id, ({ stopRequestedAt }) => !stopRequestedAt)
    expect(agent.status).toBe("stopped")
  })
})

describe("Start from the phone", () => {
  it("fails when the computer does not take it, and its retry starts the task once", async () => {
    const { world, owner, computer } = await startHousehold()
    const { id, model } = await definedAgent(computer, "cook", [])
    const start = () =>
      owner.call("POST /agents/:id/start", id, { id: "task", task: "Plan dinner" })
    computer.link.stall()
    await start()
    await world.skip(16_000)
    await owner.frame("message.ack", ({ message }) => message.state === "failed")
    computer.link.restore()
    await owner.call("GET /agents/:id/settings", id)
    expect((await owner.agent("cook")).status).toBe("stopped")

    await start()
    await messageWhere(owner, id, "task", "readAt")
    await agentWhere(owner, id, ({ result }) => result === "done")
    await start()
    await owner.call("GET /agents/:id/settings", id)
    expect(model.requests.map((request) => textsOf(request, "user"))).toEqual([["Plan dinner"]])
  })
})

describe("an attachment", () => {
  const attachments = [{ uploadId: "u1", name: "../receipt.txt", bytes: 8 }]
  const piece = (offset: number, text: string) => ({ uploadId: "u1", offset, base64: btoa(text) })

  it("lands once with its instruction, however often that is sent", async () => {
    const { owner, computer } = await startHousehold()
    const script = await computer.puppet("bills")
    await owner.call("PUT /agents/:id/upload", script.id, piece(0, "Milk"))
    await owner.call("PUT /agents/:id/upload", script.id, piece(4, " 1.2"))
    const message = { type: "message", id: "m1", agentId: script.id, text: "File it", attachments }
    computer.link.stall("toRelay")
    await owner.send(message)
    await until(() => readdirSync(script.folder).length > 0)
    // Its receipt is lost, so the next welcome brings it again.
    computer.link.cut()
    computer.link.restore()
    await owner.frame("message.ack", ({ message }) => message.state === "delivered")
    await owner.send(message)

    const files = [join(script.folder, "receipt.txt")]
    expect(JSON.parse((await script.reins("inbox")).stdout)).toEqual({
      id: "m1",
      text: "File it",
      files,
    })
    expect(await stepSaying(owner, script.id, "File it")).toMatchObject({ files })
    expect(readdirSync(script.folder)).toEqual(["receipt.txt"])
    expect(readFileSync(files[0], "utf8")).toBe("Milk 1.2")
  })

  it("keeps its instruction from being delivered while it is not whole", async () => {
    const { owner, computer } = await startHousehold()
    const script = await computer.puppet("bills")
    await owner.call("PUT /agents/:id/upload", script.id, piece(0, "Milk"))
    await owner.send({ type: "message", agentId: script.id, text: "File it", attachments })
    await stepSaying(owner, script.id, "did not arrive whole")
    expect([(await script.reins("inbox")).stdout, readdirSync(script.folder)]).toEqual(["", []])
    expect(await owner.all("messages", script.id)).toMatchObject([{ ackAt: null }])
  })
})
