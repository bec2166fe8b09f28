import { isoTime } from "@reins/protocol"
import { describe, expect, it } from "vitest"
import { household, STORES } from "../testing/site.test-support"

const say = (id, more = {}) => ({
  type: "message",
  agentId: "photos",
  id,
  text: `Text of ${id}`,
  ...more,
})
const acked = async (phone, state) =>
  (await phone.next("message.ack", ({ message }) => message.state === state)).message
const instructionIds = (orders) => orders.flatMap(({ instruction }) => instruction?.id ?? [])

describe.each(STORES)("instructions on %s", (store) => {
  it("delivers in order and once, and shows both receipts on every device", async () => {
    const { site, owner, host, phone } = await household(store)
    const tablet = await owner.connect()
    phone.send([say("a"), say("a"), say("b", { source: "voice", interrupt: true })])
    await host.link.next("instruction", ({ instruction }) => instruction.interrupt)
    await host.receipt("a")
    const { ackAt } = await acked(tablet, "delivered")
    const readAt = isoTime(site.clock.now())
    await host.receipt("a", { readAt })
    await host.receipt("a")
    phone.send(say("a"))
    await phone.next("message.ack", ({ message }) => message.readAt)
    await phone.next("message.ack", ({ message }) => message.readAt)

    expect(instructionIds(host.link.frames)).toEqual(["a", "b"])
    expect((await owner.call("GET /agents/:id/messages", "photos")).items).toMatchObject([
      { id: "b", state: "sending", source: "voice" },
      { id: "a", state: "delivered", ackAt, readAt },
    ])
  })

  it("fails after 15 seconds, is not delivered later, and goes again on Retry", async () => {
    const { site, host, phone } = await household(store)
    await host.link.close()
    phone.send(say("a"))
    await phone.next("message.sending")
    site.clock.skip(15_000)
    await acked(phone, "failed")
    expect((await host.hello()).orders).toEqual([])

    phone.send(say("a", { text: "Other words" }))
    const { instruction } = await host.link.next("instruction")
    const { message } = await phone.next("message.sending")
    expect(instruction).toMatchObject({
      id: "a",
      text: "Text of a",
      deliverBy: isoTime(Date.parse(message.sentAt) + 15_000),
    })
  })

  it("hands over what is still in time, in order, across a restart", async () => {
    const { site, owner, host, phone } = await household(store)
    await host.link.close()
    phone.send(say("old"))
    await phone.next("message.sending")
    site.clock.skip(15_000)
    phone.send([say("z"), say("a"), say("old"), say("last")])
    await phone.next("message.sending", ({ message }) => message.id === "last")
    await site.restart()
    expect(instructionIds((await host.hello()).orders)).toEqual(["z", "a", "old", "last"])
    await site.restart({ downFor: 15_000 })
    const { items } = await owner.call("GET /agents/:id/messages", "photos")
    expect(items.map(({ state }) => state)).toEqual(Array(4).fill("failed"))
  })

  it("fails a frame that a stalled link held up, without passing it on", async () => {
    const { site, host, phone } = await household(store)
    phone.send(say("a", { sentAt: isoTime(site.clock.now() - 15_000) }))
    await acked(phone, "failed")
    await host.report("photos")
    expect(host.link.all("instruction")).toEqual([])
  })

  it("turns failed into delivered when only the receipt was late", async () => {
    const { site, host, phone } = await household(store)
    phone.send(say("a"))
    await host.link.next("instruction")
    site.clock.skip(15_000)
    await acked(phone, "failed")
    await host.receipt("a", { unreadCause: "run_ended" })
    expect(await acked(phone, "delivered")).toMatchObject({ unreadCause: "run_ended" })
  })

  it("keeps a take-back for an offline host, whose receipt has the last word", async () => {
    const { site, host, phone } = await household(store)
    phone.send([say("unread"), say("read")])
    await host.link.next("instruction", ({ instruction }) => instruction.id === "read")
    await host.receipt("unread")
    await host.receipt("read")
    await host.link.close()
    await phone.next("host.updated")
    phone.send([
      say("unsent"),
      ...["unread", "read", "unsent"].map((id) => ({ type: "message.takeBack", id })),
    ])
    expect(await acked(phone, "failed")).toMatchObject({ id: "unsent", unreadCause: "taken_back" })

    const { orders } = await host.hello()
    expect(orders.map(({ type, id }) => `${type} ${id}`).sort()).toEqual(
      ["read", "unread", "unsent"].map((id) => `instruction.takeBack ${id}`),
    )
    await host.receipt("unread", { unreadCause: "taken_back" })
    await host.receipt("read", { readAt: isoTime(site.clock.now()) })
    await phone.next("message.ack", ({ message }) => message.id === "unread" && message.unreadCause)
    phone.send({ type: "message.takeBack", id: "read" })
    expect(await phone.next("error")).toMatchObject({ code: "already_read", messageId: "read" })
    // One that never arrived is not asked about for ever.
    site.clock.skip(15_000)
    await host.hello()
    expect((await host.hello()).orders).toEqual([])
  })

  it("interrupts for an unread message now, or not at all", async () => {
    const { host, phone } = await household(store)
    phone.send([say("a"), { type: "message.interrupt", id: "a" }])
    expect(await host.link.next("instruction.interrupt")).toMatchObject({
      agentId: "photos",
      id: "a",
    })
    await host.link.close()
    await phone.next("host.updated")
    phone.send({ type: "message.interrupt", id: "a" })
    expect(await phone.next("error")).toMatchObject({ code: "host_offline" })
  })

  it("blocks a message to a stopped agent, and an id used for another agent", async () => {
    const { owner, host, phone } = await household(store)
    await host.report("bills", { state: "stopped" })
    phone.send([say("a", { agentId: "bills" }), say("b"), say("b", { agentId: "bills" })])
    expect(await phone.next("error")).toMatchObject({
      code: "agent_stopped",
      messageId: "a",
      agentId: "bills",
    })
    expect(await phone.next("error")).toMatchObject({ code: "bad_input", messageId: "b" })
    expect((await owner.call("GET /agents/:id/messages", "bills")).items).toEqual([])
  })
})
