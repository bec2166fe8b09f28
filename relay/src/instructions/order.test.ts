import { DURATIONS } from "@reins/protocol"
import { describe, expect, it } from "vitest"
import { household, STORES } from "../testing/site.test-support"

describe.each(STORES)("the owner's words on %s", (store) => {
  async function setUp() {
    const home = await household(store)
    const { owner, phone } = home
    return {
      ...home,
      async say(id, fields) {
        phone.send({ type: "message", agentId: "photos", id, text: id, ...fields })
        return (await phone.next("message.sending", ({ message }) => message.id === id)).message
      },
      start: async (id) =>
        (await owner.call("POST /agents/:id/start", "photos", { task: "Sort", id })).message,
    }
  }

  it("reach a returning host in the order sent, notes among instructions, before any allow", async () => {
    const { owner, host, say } = await setUp()
    const asked = [
      await host.ask("photos", "a"),
      await host.ask("photos", "b"),
      await host.ask("photos", "c"),
    ]
    await host.link.close()
    await owner.decide(asked[0].id, { allow: true })
    await owner.decide(asked[2].id, { allow: false, note: "1" })
    await say("2")
    await owner.decide(asked[1].id, { allow: false, note: "3" })
    await say("4")
    const { orders } = await host.hello({ pendingIds: asked.map(({ id }) => id) })
    expect(orders.map(({ instruction, status }) => instruction?.text ?? status)).toEqual([
      "1",
      "2",
      "3",
      "4",
      "allowed",
      "denied",
      "denied",
    ])
  })

  it("carry the device's name as it was, as do decisions and rules", async () => {
    const { owner, host, phone, say } = await setUp()
    const { deviceId } = await phone.next("snapshot")
    await owner.call("PATCH /devices/:id", deviceId, { name: "Sam's phone" })
    const device = { id: deviceId, name: "Sam's phone" }
    const { id } = await host.ask("photos", "ls", { device: { id: "x", name: "Forged" } })
    expect(await owner.call("GET /requests/:id", id)).not.toHaveProperty("device")
    phone.send({
      type: "decision",
      requestId: id,
      allow: true,
      ruleDraft: { actionType: "shell_command", pattern: "ls" },
    })
    await say("m")
    expect(await host.link.next("rules")).toMatchObject({ put: [{ device }] })
    expect(await host.link.next("decision")).toMatchObject({ device })
    expect(await host.link.next("instruction")).toMatchObject({ instruction: { device } })
    await owner.call("PATCH /devices/:id", deviceId, { name: "Other" })
    expect(await owner.call("GET /requests/:id", id)).toMatchObject({ device })
  })

  it("carry attachments", async () => {
    const { host, say } = await setUp()
    const attachments = [{ uploadId: "u", name: "receipt.jpg", bytes: 10 }]
    await say("m", { attachments })
    expect(await host.link.next("instruction")).toMatchObject({ instruction: { attachments } })
  })

  it("in a Start fail visibly, keep their task, and start once", async () => {
    const { site, host, phone, start } = await setUp()
    await host.report("photos", { state: "stopped" })
    expect(await start("s")).toMatchObject({ id: "s", starts: true, state: "sending" })
    await start("s")
    await expect(start("other")).rejects.toThrow("already being started")
    site.clock.skip(DURATIONS.instructionAck)
    expect((await phone.next("message.ack")).message).toMatchObject({
      state: "failed",
      text: "Sort",
    })

    phone.send({ type: "message", agentId: "photos", id: "s", text: "Sort" })
    await Promise.all([host.link.next("instruction"), host.link.next("instruction")])
    await host.receipt("s")
    await host.report("photos", { runId: "run-2" })
    expect(await start("s")).toMatchObject({ state: "delivered" })
    const order = { instruction: { id: "s", starts: true } }
    expect(host.link.all("instruction")).toMatchObject([order, order])
  })

  it("in a Start are not sent again after a Stop", async () => {
    const { host, phone, start } = await setUp()
    await host.report("photos", { state: "stopped" })
    await start("s")
    phone.send({ type: "stop", agentId: "photos" })
    await host.link.next("stop")
    expect((await host.hello()).orders).toMatchObject([{ type: "stop" }])
  })

  it("in a note wait for the computer as long as their denial, with receipts", async () => {
    const { site, owner, host, phone } = await setUp()
    const { id: requestId } = await host.ask("photos", "rm a")
    await host.link.close()
    await owner.decide(requestId, { allow: false, note: "Keep it" })
    const { message } = await phone.next("message.sending")
    expect(message).toMatchObject({ text: "Keep it", requestId })
    site.clock.skip(DURATIONS.instructionAck * 2)
    expect((await host.hello({ pendingIds: [requestId] })).orders).toMatchObject([
      { instruction: { id: message.id, requestId } },
      { type: "decision", requestId },
    ])
    await host.receipt(message.id, { unreadCause: "run_ended" })
    expect((await phone.next("message.ack")).message).toMatchObject({ unreadCause: "run_ended" })
  })

  it("are found by their text, a page at a time", async () => {
    const { owner, say } = await setUp()
    for (const id of ["Buy-milk", "Buy-eggs", "Buy-tea"]) await say(id)
    const messages = (query) => owner.call("GET /agents/:id/messages", "photos", query)
    const first = await messages({ search: "BUY", limit: 2 })
    expect(first.items).toMatchObject([{ id: "Buy-tea" }, { id: "Buy-eggs" }])
    expect(await messages({ search: "BUY", cursor: first.next })).toMatchObject({
      items: [{ id: "Buy-milk" }],
      next: null,
    })
  })

  it("and steps are found as a reader sees them, by either of two wordings", async () => {
    const { owner, host } = await setUp()
    const texts = [
      "Total is **42\u00a0€**",
      "See [the bill](https://a.example) now",
      "a_b",
      "*.pdf",
    ]
    await host.emit(...texts.map((text) => host.step("photos", text)))
    const found = async (search, or?) =>
      (
        await owner.call("GET /agents/:id/steps", "photos", { search, ...(or && { or }) })
      ).items.map(({ seq }) => seq)
    expect(await found("total is 42 €")).toEqual([1])
    expect(await found("see the bill now", "*.PDF")).toEqual([2, 4])
    expect(await found("ab")).toEqual([])
  })
})
