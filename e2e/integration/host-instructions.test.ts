import { existsSync } from "node:fs"
import { join } from "node:path"
import { describe, expect, it } from "vitest"
import { startHousehold, until } from "../support"
import {
  allSent,
  instruct,
  messageWhere,
  modelAgent,
  shellCall,
  shellRule,
  stepSaying,
  textsOf,
} from "./host.test-support"

const line = (id, text) => `${JSON.stringify({ id, text })}\n`

async function withScript() {
  const household = await startHousehold()
  return { ...household, agent: await household.computer.puppet("photos") }
}

describe("instructions to a script", () => {
  it("beat a rule, are read once and in order, and stand where they were read", async () => {
    const { owner, agent } = await withScript()
    await owner.addRule(agent.id, shellRule("ls *"))
    const first = await instruct(owner, agent.id, "Don't touch the videos")
    await owner.send({
      type: "message",
      agentId: agent.id,
      text: "Don't touch the videos",
      id: first,
    })
    const second = await instruct(owner, agent.id, "Two\nlines")

    const printed = line(first, "Don't touch the videos") + line(second, "Two\nlines")
    expect(await agent.ask("ls videos")).toMatchObject({ code: 3, stdout: printed })
    expect(await agent.reins("inbox")).toMatchObject({ code: 0, stdout: "" })
    expect((await agent.ask("ls photos")).code).toBe(0)
    await messageWhere(owner, agent.id, second, "readAt")
    await stepSaying(owner, agent.id, "Allowed by rule")
    const steps = await owner.all("steps", agent.id)
    expect(steps.map((step) => step.outcome ?? step.messageId ?? step.text)).toEqual([
      "ls videos",
      "returned",
      first,
      second,
      "ls photos",
      "auto_allowed",
    ])
  })

  it("give way only to the owner's own allow", async () => {
    const { owner, agent } = await withScript()
    const asking = agent.ask("ls")
    const request = await owner.pending(agent.id)
    const id = await instruct(owner, agent.id, "Later")
    await owner.addRule(agent.id, shellRule("ls *"))
    await owner.decide(request.id, { allow: true })
    expect((await asking).code).toBe(0)
    expect(await agent.ask("ls")).toMatchObject({ code: 3, stdout: line(id, "Later") })
  })

  it("keep a new rule from answering a request that was raised before them", async () => {
    const { owner, computer, agent } = await withScript()
    void agent.ask("ls videos")
    const request = await owner.pending(agent.id)
    await instruct(owner, agent.id, "Not the videos")
    await agent.reins("inbox")
    await owner.addRule(agent.id, shellRule("ls *"))
    await allSent(computer)
    expect(await owner.call("GET /requests/:id", request.id)).toMatchObject({ status: "pending" })
  })

  it("withdraw a pending request with Interrupt, at once or afterwards", async () => {
    const { owner, agent } = await withScript()
    for (const interrupt of [true, false]) {
      const asking = agent.ask("ls")
      const request = await owner.pending(agent.id)
      const id = await instruct(owner, agent.id, "Wait", { interrupt })
      if (!interrupt) await owner.send({ type: "message.interrupt", id })
      expect(await asking).toMatchObject({ code: 3, stdout: line(id, "Wait") })
      await owner.frame(
        "request.updated",
        (frame) => frame.request.id === request.id && frame.request.closeCause === "interrupted",
      )
    }
  })

  it("can be taken back, and are not read when nobody is there to print them", async () => {
    const { owner, agent } = await withScript()
    const back = await instruct(owner, agent.id, "Oops")
    await owner.send({ type: "message.takeBack", id: back })
    expect(await messageWhere(owner, agent.id, back, "unreadCause")).toMatchObject({
      unreadCause: "taken_back",
    })

    const kept = await instruct(owner, agent.id, "Keep")
    expect((await agent.shell("reins inbox >/dev/full")).code).toBe(2)
    expect((await agent.reins("inbox", "--wait")).stdout).toBe(line(kept, "Keep"))
    const late = await instruct(owner, agent.id, "Too late")
    await agent.exit()
    expect(await messageWhere(owner, agent.id, late, "unreadCause")).toMatchObject({
      unreadCause: "run_ended",
    })
  })

  it("are not delivered after the owner was told that they failed", async () => {
    const { world, owner, computer, agent } = await withScript()
    computer.link.stall("fromRelay")
    await owner.send({ type: "message", agentId: agent.id, text: "Buy milk too", id: "milk" })
    await owner.frame("message.sending")
    await world.skip(16_000)
    await owner.frame("message.ack", ({ message }) => message.state === "failed")
    computer.link.restore()
    const next = await instruct(owner, agent.id, "Next")
    expect((await agent.reins("inbox")).stdout).toBe(line(next, "Next"))
  })

  it("end the pause after three denials; a denial with a note redirects instead", async () => {
    const { owner, computer, agent } = await withScript()
    const deny = async (note?: string) => {
      const asking = agent.ask("rm x")
      await owner.decide((await owner.pending(agent.id)).id, { allow: false, note })
      return asking
    }
    expect(JSON.parse((await deny("Use the bin")).stdout)).toMatchObject({ text: "Use the bin" })
    for (let denials = 0; denials < 3; denials++) expect((await deny()).code).toBe(1)
    expect((await owner.agent("photos", "idle")).activity).toContain("Paused")

    const paused = agent.ask("rm x")
    const id = await instruct(owner, agent.id, "Leave it")
    expect(await paused).toMatchObject({ code: 3, stdout: line(id, "Leave it") })
    await allSent(computer)
    expect(await owner.all("requests", agent.id)).toHaveLength(4)
    expect((await deny()).code).toBe(1)
  })
})

describe("instructions to a model", () => {
  it("send back the action that a rule covers, and are in the next request", async () => {
    const { owner, computer } = await startHousehold()
    let release
    const hold = new Promise((resolve) => (release = resolve))
    const { id, folder, model } = await modelAgent(computer, "cook", [
      { ...shellCall("touch moved"), hold },
    ])
    await owner.addRule(id, shellRule("touch *"))
    await until(() => model.requests[0])
    const message = await instruct(owner, id, "Don't touch anything")
    release()
    await messageWhere(owner, id, message, "readAt")
    await owner.agent("cook", "idle")
    expect(textsOf(model.requests[1], "user").at(-1)).toContain("Don't touch anything")
    expect(existsSync(join(folder, "moved"))).toBe(false)
  })

  it.each(["SIGTERM", "SIGKILL"] as const)(
    "wake an idle agent with its memory after %s",
    async (signal) => {
      const { owner, computer } = await startHousehold()
      const { id, model } = await modelAgent(
        computer,
        "cook",
        [{ text: "Soup it is." }],
        "Plan dinner",
      )
      const { runId } = await owner.agent("cook", "idle")
      await computer.daemon.restart(signal)
      await messageWhere(owner, id, await instruct(owner, id, "For six"), "readAt")
      expect(JSON.stringify(model.requests[1].messages)).toMatch(/Plan dinner.*Soup it is.*For six/)
      expect(await owner.agent("cook", "idle")).toMatchObject({ runId })
    },
  )
})
