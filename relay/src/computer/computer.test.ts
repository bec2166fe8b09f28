import { COMPUTER_INPUTS, DURATIONS, LIMITS } from "@reins/protocol"
import { describe, expect, it } from "vitest"
import { household, Owner, STORES } from "../testing/site.test-support"

const SCHEDULE = { cron: "0 9 * * 5", timeZone: "Europe/Paris", task: "Shop" }
const PIECE = {
  uploadId: "u",
  offset: 0,
  base64: Buffer.alloc(LIMITS.filePieceBytes, 7).toString("base64"),
}
const LOGIN = { name: "pin", value: "4711", site: "https://library.example" }
const LAYOUTS = STORES.flatMap((store) => [
  [store, 1],
  ...(store === "postgres" ? [[store, 2]] : []),
])

describe.each(LAYOUTS)("calls to a computer on %s, through %i relays", (store, relays) => {
  async function setUp() {
    const home = await household(store)
    if (relays === 1) return home
    const owner = new Owner((await home.site.startRelay()).localUrl, home.owner.token)
    return { ...home, owner, phone: await owner.connect() }
  }

  it("hands every route to the host, gives back its reply, and stores nothing", async () => {
    const { site, owner, host } = await setUp()
    const request = await host.ask("photos", "ls")
    host.replyToCalls(({ route, id, agentId }) => ({ output: { route, id, agentId } }))
    const fields = {
      callId: "c",
      path: "a",
      name: "Bills",
      folder: "/a",
      modelId: "m",
      standingInstructions: "€".repeat(20_000),
    }
    const ids = { agents: "photos", hosts: host.id, requests: request.id }
    const before = await site.dump()
    for (const route of Object.keys(COMPUTER_INPUTS)) {
      const kind = route.split("/")[1]
      const input = route.startsWith("GET")
        ? { callId: "c", path: "a", search: "a" }
        : { ...fields, ...SCHEDULE, ...PIECE }
      const large = /upload|PATCH|agents$/.test(route)
      const answer = await owner.call(
        route.replace(":scheduleId", "s"),
        ids[kind],
        large || route.startsWith("GET")
          ? input
          : { callId: "c", limit: null, ...SCHEDULE, ...LOGIN },
      )
      expect(answer).toEqual({
        route,
        id: ids[kind],
        agentId: kind === "hosts" ? undefined : "photos",
      })
    }
    expect(await site.dump()).toEqual(before)
    expect(
      await host.link.next("call", ({ route }) => route.startsWith("PUT /agents/:id/sch")),
    ).toMatchObject({
      input: { ...SCHEDULE, scheduleId: "s" },
      device: { id: expect.any(String), name: expect.any(String) },
    })
  })

  it("carries a whole piece of a file each way", async () => {
    const { owner, host } = await setUp()
    host.replyToCalls(({ input }) => ({ output: input }))
    expect(await owner.call("PUT /agents/:id/upload", "photos", PIECE)).toEqual(PIECE)
  })

  it("has the new agent's report before the reply", async () => {
    const { owner, host } = await setUp()
    const made = owner.call("POST /hosts/:id/agents", host.id, {
      name: "Bills",
      folder: "/a",
      modelId: "m",
    })
    const { callId } = await host.link.next("call")
    void host.report("bills")
    host.link.send({ type: "reply", callId, output: { agentId: "bills" } })
    expect(await owner.agent((await made).agentId)).toMatchObject({ hostId: host.id })
  })

  it("passes a refusal on, but never one that would sign the phone out", async () => {
    const { owner, host } = await setUp()
    host.replyToCalls(({ input }) => ({ error: { code: input.path, message: "No" } }))
    const open = (path) => owner.call("GET /agents/:id/file", "photos", { path })
    await expect(open("not_found")).rejects.toMatchObject({ status: 404, message: "No" })
    await expect(open("unauthorized")).rejects.toMatchObject({ status: 403 })
  })

  it("refuses at once what cannot reach the computer, or should not", async () => {
    const { owner, host, phone } = await setUp()
    const kept = () => owner.call("GET /agents/:id/kept", "photos")
    const { id } = await host.ask("photos", "ls")
    await owner.decide(id, { allow: true })
    await expect(owner.call("POST /requests/:id/trial", id)).rejects.toMatchObject({
      code: "already_decided",
    })
    await expect(owner.call("GET /agents/:id/undo", "photos")).rejects.toThrow(
      "callId, taskId and runId",
    )
    await expect(
      owner.call("POST /hosts/:id/agents", host.id, { name: "PHOTOS", folder: "/a", modelId: "m" }),
    ).rejects.toMatchObject({ code: "name_taken" })
    expect(host.link.all("call")).toEqual([])

    await host.link.close()
    await phone.next("host.updated", (frame) => !frame.host.online)
    await expect(kept()).rejects.toMatchObject({ code: "host_offline" })
  })

  it("gives up after its time limit, which is longer for an undo, or when the computer goes", async () => {
    const { site, owner, host } = await setUp()
    const undo = owner
      .call("POST /agents/:id/undo", "photos", { runId: "run-1" })
      .catch((error) => error)
    const kept = owner.call("GET /agents/:id/kept", "photos").catch((error) => error)
    await Promise.all([host.link.next("call"), host.link.next("call")])
    site.clock.skip(DURATIONS.computerCall)
    expect(await kept).toMatchObject({
      code: "host_offline",
      message: "The computer did not answer in time.",
    })
    await host.link.close()
    expect((await undo).message).toBe(
      "The computer went offline before it answered. It may still have done this.",
    )
  })

  it("takes a reply only from the socket that was called", async () => {
    const { site, owner, host } = await setUp()
    const sibling = await owner.pairHost(site.clock)
    await sibling.hello()
    const kept = owner.call("GET /agents/:id/kept", "photos")
    const { callId } = await host.link.next("call")
    sibling.link.send({ type: "reply", callId, output: { files: 666 } })
    await sibling.link.next("error")
    host.link.send({ type: "reply", callId, output: { files: 1 } })
    expect(await kept).toEqual({ files: 1 })
  })

  it("keeps pieces of files waiting, so that a Stop has at most two before it", async () => {
    const { site, owner, host, phone } = await setUp()
    // It stands still, so that no piece runs out of time on a busy machine.
    const now = site.clock.now()
    Object.assign(site.clock, { now: () => now, after: () => () => {} })
    const uploads = Array.from({ length: 8 }, () =>
      owner.call("PUT /agents/:id/upload", "photos", PIECE),
    )
    const first = [await host.link.next("call"), await host.link.next("call")]
    phone.send({ type: "stop", agentId: "photos" })
    await host.link.next("stop")
    expect(host.link.all("call")).toHaveLength(2)

    host.replyToCalls(() => ({}))
    host.link.send(first.map(({ callId }) => ({ type: "reply", callId })))
    expect(await Promise.all(uploads)).toEqual(Array(8).fill({ ok: true }))
  })
})
