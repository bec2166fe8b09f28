import { isoTime } from "@reins/protocol"
import { describe, expect, it } from "vitest"
import { household, MINUTE, STORES } from "../testing/site.test-support"

const status = (phone, wanted) => phone.next("agent.status", ({ agent }) => agent.status === wanted)

describe.each(STORES)("agents on %s", (store) => {
  it("derives each status from the report, the requests and the link", async () => {
    const { owner, host, phone } = await household(store)
    await host.report("bills", { state: "stopped" })
    await host.report("photos", { state: "idle" })
    await status(phone, "idle")
    await host.ask("photos", "ls")
    await status(phone, "waiting")
    await host.link.close()
    await status(phone, "offline")
    expect(await owner.agent("bills")).toMatchObject({ status: "stopped" })
    expect(await owner.call("GET /hosts")).toMatchObject({ items: [{ online: false }] })
  })

  it("keeps a host online when its older socket is replaced", async () => {
    const { owner, host } = await household(store)
    const older = host.link
    await host.hello()
    await older.closed
    await host.report("photos", { state: "idle" })
    expect(await owner.agent("photos")).toMatchObject({ status: "idle" })
  })

  it("denies all of a stopped run's requests, later ones too, and none of the next run's", async () => {
    const { site, owner, host, phone } = await household(store)
    await host.report("bills")
    const pending = [await host.ask("photos", "a"), await host.ask("photos", "b")]
    await host.ask("bills", "c")
    phone.send({ type: "stop", agentId: "photos" })
    const { stopId } = await host.link.next("stop")
    expect((await status(phone, "stopping")).agent.pendingCount).toBe(0)
    phone.send({ type: "message", agentId: "photos", text: "Hello", id: "m" })
    expect(await phone.next("error")).toMatchObject({ message: "Agent is stopped", messageId: "m" })

    await host.report("photos", { state: "stopped" })
    await host.emit({ type: "stop.done", agentId: "photos", stopId })
    for (const { id } of [...pending, await host.ask("photos", "late")]) {
      expect(await host.link.next("decision")).toMatchObject({
        requestId: id,
        status: "denied",
        closeCause: "stopped",
      })
    }
    expect(await owner.agent("photos")).toMatchObject({ status: "stopped", stopRequestedAt: null })
    expect(await owner.agent("bills")).toMatchObject({ status: "waiting" })

    site.clock.skip(MINUTE)
    await host.report("photos", { runId: "run-2" })
    await host.ask("photos", "next", { runId: "run-2" })
    expect(await owner.agent("photos")).toMatchObject({ status: "waiting" })
  })

  it("keeps a Stop for an offline host, ahead of an allow that it also missed", async () => {
    const { site, owner, host, phone } = await household(store)
    const { id } = await host.ask("photos", "ls")
    await host.link.close()
    await status(phone, "offline")
    await owner.decide(id, { allow: true })
    phone.send({ type: "stop", agentId: "photos" })
    const { agent } = await phone.next("agent.status", ({ agent }) => agent.stopRequestedAt)
    expect(agent.status).toBe("offline")

    await site.restart({ downFor: MINUTE })
    expect((await host.hello({ pendingIds: [id] })).orders).toMatchObject([
      { type: "stop", runId: "run-1", at: agent.stopRequestedAt },
      { type: "decision", status: "denied", closeCause: "stopped" },
    ])
    expect(await owner.agent("photos")).toMatchObject({ status: "stopping" })
  })

  it("applies a waiting Stop to a run begun before the tap, and not to one begun after", async () => {
    const { site, owner, host, phone } = await household(store)
    const earlier = isoTime(site.clock.now())
    site.clock.skip(MINUTE)
    phone.send({ type: "stop", agentId: "photos" })
    await host.link.next("stop")

    await host.report("photos", { runId: "run-2", startedAt: earlier })
    const { id } = await host.ask("photos", "a", { runId: "run-2" })
    expect(await owner.call("GET /requests/:id", id)).toMatchObject({ status: "denied" })
    site.clock.skip(MINUTE)
    await host.report("photos", { runId: "run-3" })
    await host.ask("photos", "b", { runId: "run-3" })
    expect(await owner.agent("photos")).toMatchObject({ status: "waiting" })
  })

  it("answers a Stop meant for an earlier run with the status, and stops nothing", async () => {
    const { site, host, phone } = await household(store)
    phone.send({
      type: "stop",
      agentId: "photos",
      runId: "run-0",
      at: isoTime(site.clock.now() - MINUTE),
    })
    await status(phone, "running")
    await host.emit(host.step("photos", "still here"))
    expect(host.link.all("stop")).toEqual([])
  })

  it("passes a Stop ahead of a flood of steps", async () => {
    const { host, phone } = await household(store)
    const flood = host.emit(...Array.from({ length: 40_000 }, () => host.step("photos", "x")))
    await host.link.next("ack", ({ through }) => through > 1)
    phone.send({ type: "stop", agentId: "photos" })
    await flood
    const types = host.link.frames.map(({ type }) => type)
    expect(types.indexOf("stop")).toBeGreaterThan(0)
    expect(types.indexOf("stop")).toBeLessThan(types.lastIndexOf("ack"))
  })

  it("starts only a defined, stopped agent on a connected computer", async () => {
    const { owner, host, phone } = await household(store)
    const start = (id) => owner.call("POST /agents/:id/start", id, { task: " Sort them " })
    await host.report("script", { state: "stopped", canStart: false })
    await expect(start("script")).rejects.toMatchObject({ code: "cannot_start" })
    await expect(start("photos")).rejects.toMatchObject({ code: "already_running" })
    await host.report("photos", { state: "stopped" })
    await start("photos")
    const order = { instruction: { agentId: "photos", text: "Sort them", starts: true } }
    expect(await host.link.next("instruction")).toMatchObject(order)
    await host.link.close()
    await phone.next("host.updated")
    await expect(start("photos")).rejects.toMatchObject({ code: "host_offline" })
    expect((await host.hello()).orders).toMatchObject([order])
  })

  it("keeps a new name over reports, and brings an archived agent back when it runs", async () => {
    const { owner, host } = await household(store)
    await owner.call("PATCH /agents/:id", "photos", { name: "Pictures", archived: true })
    await host.report("photos", { state: "stopped" })
    expect(await owner.agent("photos")).toMatchObject({
      name: "Pictures",
      handle: "photos",
      archived: true,
    })
    await host.report("photos", { runId: "run-2" })
    expect(await owner.agent("photos")).toMatchObject({ name: "Pictures", archived: false })
  })

  it("archives an agent that its computer removed or replaced, until it is defined again", async () => {
    const { owner, host } = await household(store)
    await host.emit({ type: "agent.retired", agentId: "photos" })
    expect(await owner.agent("photos")).toMatchObject({
      archived: true,
      canStart: false,
      status: "stopped",
    })
    await host.report("photos", { state: "stopped" })
    expect(await owner.agent("photos")).toMatchObject({ archived: false, canStart: true })
    await host.report("new-id", { handle: "photos" })
    expect((await owner.call("GET /agents")).items.map(({ archived }) => archived)).toEqual([
      true,
      false,
    ])
  })

  it("deletes an agent with its history, and has an offline host forget it", async () => {
    const { site, owner, host, phone } = await household(store)
    await owner.call("POST /agents/:id/rules", "photos", { actionType: "other", pattern: "secret" })
    await host.ask("photos", "secret")
    await host.emit(host.step("photos", "secret"))
    await host.link.close()
    await owner.call("DELETE /agents/:id", "photos")
    await phone.next("agent.removed")

    expect((await host.hello({ rulesVersions: { photos: 1 } })).orders).toEqual([
      { type: "forget", agentId: "photos" },
    ])
    await host.report("photos")
    await host.emit(host.step("photos", "secret"))
    expect((await owner.call("GET /agents")).items).toEqual([])
    await expect
      .poll(async () => JSON.stringify(await site.dump()), { timeout: 30_000 })
      .not.toContain("secret")
  })
})
