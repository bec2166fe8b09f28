import { DURATIONS, LIMITS } from "@reins/protocol"
import { describe, expect, it } from "vitest"
import { household, DAY, STORES } from "../testing/site.test-support"

describe.each(STORES)("questions on %s", (store) => {
  async function setUp() {
    const home = await household(store)
    const question = home.host.question("photos", "Which bill?")
    await home.host.emit({ type: "question", question }, { type: "question", question })
    return {
      ...home,
      question,
      open: async () => (await home.owner.call("GET /questions")).items,
      answer: (input) => home.owner.call("POST /questions/:id/answer", question.id, input),
    }
  }

  it("wait without expiring, over a restart of the relay and of the daemon", async () => {
    const { site, owner, host, phone, question, open, answer } = await setUp()
    expect((await phone.next("question.new")).question).toEqual(question)
    await site.restart({ downFor: 7 * DAY })
    await host.hello({ instanceId: "daemon-2", questionIds: [question.id] })
    await host.report("photos", { state: "stopped" })
    expect(await open()).toEqual([question])
    expect(await (await owner.connect()).next("snapshot")).toMatchObject({
      questions: [question],
      agents: [{ status: "waiting", questionCount: 1, pendingCount: 0 }],
    })
    expect(await answer({ text: "A" })).toMatchObject({ state: "sending" })
  })

  it("are answered once, by an instruction with receipts", async () => {
    const { owner, host, phone, question, open, answer } = await setUp()
    const message = await answer({ text: "A", id: "m" })
    expect(await answer({ text: "A", id: "m" })).toEqual(message)
    await expect(answer({ text: "B" })).rejects.toMatchObject({ code: "already_decided" })
    await host.receipt("m")
    await host.emit({ type: "question.closed", questionId: question.id })
    expect(host.link.all("instruction")).toMatchObject([
      { instruction: { id: "m", text: "A", questionId: question.id, device: message.device } },
    ])
    await phone.next("question.closed")
    expect([await open(), (await owner.agent("photos")).status]).toEqual([[], "running"])
    expect(await answer({ text: "A", id: "m" })).toMatchObject({ state: "delivered" })
    await expect(answer({ text: "B" })).rejects.toThrow("it has been answered")
  })

  it("stay open when the answer does not arrive", async () => {
    const { site, phone, question, open, answer } = await setUp()
    await answer({ text: "A" })
    site.clock.skip(DURATIONS.instructionAck)
    await phone.next("message.ack", ({ message }) => message.state === "failed")
    expect(await open()).toEqual([question])
    expect(await answer({ text: "B" })).toMatchObject({ state: "sending" })
  })

  it("end with Stop, late ones of that run included", async () => {
    const { host, phone, open } = await setUp()
    phone.send({ type: "stop", agentId: "photos" })
    await phone.next("question.closed")
    await host.emit({ type: "question", question: host.question("photos", "Late?") })
    expect(await open()).toEqual([])
  })

  it("end when their host returns without them", async () => {
    const { host, open } = await setUp()
    await host.hello({ questionIds: [] })
    expect(await open()).toEqual([])
  })

  it("are limited for each agent", async () => {
    const { host, open } = await setUp()
    const more = () => ({ type: "question", question: host.question("photos", "And?") })
    await host.emit(...Array.from({ length: LIMITS.pendingPerAgent }, more))
    expect(host.link.all("error")).toMatchObject([{ code: "over_limit" }])
    expect(await open()).toHaveLength(LIMITS.pendingPerAgent)
  })
})
