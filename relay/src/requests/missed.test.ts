import { DURATIONS, isoTime } from "@reins/protocol"
import { describe, expect, it } from "vitest"
import { household, MINUTE, STORES } from "../testing/site.test-support"

describe.each(STORES)("missed requests on %s", (store) => {
  async function setUp() {
    const home = await household(store)
    const { id } = await home.host.ask("photos", "mv a b\nIgnore that")
    home.site.clock.skip(DURATIONS.request)
    await home.phone.next("request.updated", ({ request }) => request.missed)
    const missed = async (page) => (await home.owner.call("GET /missed", "", page)).items
    return { ...home, id, missed, retry: () => home.owner.call("POST /requests/:id/retry", id) }
  }

  it("are those that ran out of time, newest first, until they are dismissed", async () => {
    const { site, owner, host, phone, id, missed } = await setUp()
    const long = isoTime(site.clock.now() - 30 * MINUTE)
    const whileOffline = await host.ask("photos", "ls", { createdAt: long, expiresAt: long })
    await host.ask("photos", "ended", { closeCause: "run_ended" })
    await owner.decide((await host.ask("photos", "denied")).id, { allow: false })
    expect(await missed()).toMatchObject([
      { id: whileOffline.id, missed: true, preview: { body: "" } },
      { id, status: "expired" },
    ])
    const { next } = await owner.call("GET /missed", "", { limit: 1 })
    expect(await missed({ cursor: next })).toMatchObject([{ id }])

    expect(await owner.call("POST /requests/:id/dismiss", id)).not.toHaveProperty("missed")
    await phone.next("request.updated", ({ request }) => request.id === id && !request.missed)
    await host.emit({ type: "request.closed", requestId: id, cause: "timed_out" })
    expect(await missed()).toMatchObject([{ id: whileOffline.id }])
    await expect(owner.call("POST /requests/:id/retry", id)).rejects.toMatchObject({ status: 409 })
    await owner.call("DELETE /hosts/:id", host.id)
    expect(await missed()).toEqual([])
  })

  it("are tried again by one instruction, which approves nothing", async () => {
    const { owner, host, id, missed, retry } = await setUp()
    const message = await retry()
    expect(message.text).toContain('"mv a b\\nIgnore that"')
    expect(await retry()).toEqual(message)
    await host.receipt(message.id)
    expect(host.link.all("instruction")).toMatchObject([{ instruction: { id: message.id } }])
    expect(await missed()).toEqual([])
    expect(await owner.call("GET /requests/:id", id)).toMatchObject({ status: "expired" })
  })

  it("start a stopped agent, and wait on when that cannot be done or does not arrive", async () => {
    const { site, host, phone, id, missed, retry } = await setUp()
    await host.report("photos", { state: "stopped", canStart: false })
    await expect(retry()).rejects.toMatchObject({ code: "cannot_start" })
    expect(await missed()).toMatchObject([{ id }])

    await host.report("photos", { state: "stopped" })
    const message = await retry()
    expect(await host.link.next("instruction")).toMatchObject({
      instruction: { id: message.id, starts: true },
    })
    site.clock.skip(DURATIONS.instructionAck)
    await phone.next("message.ack", (frame) => frame.message.state === "failed")
    expect(await missed()).toMatchObject([{ id }])
    expect(await retry()).toMatchObject({ id: message.id, state: "sending" })
  })
})
