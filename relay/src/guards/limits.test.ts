import { once } from "node:events"
import { LIMITS } from "@reins/protocol"
import { describe, expect, it } from "vitest"
import { call } from "../../../e2e/support/bearer"
import { household, Site, STORES } from "../testing/site.test-support"

const text = (length) => "x".repeat(length)
const rule = (pattern) => ({ actionType: "other", pattern })

describe.each(STORES)("limits on %s", (store) => {
  it("takes a request at its limits whole, and denies one past them by name", async () => {
    const { owner, host } = await household(store)
    const preview = (length) => ({ preview: { kind: "text", body: "\u0001".repeat(length) } })
    const largest = await host.ask("photos", text(LIMITS.targetBytes), preview(LIMITS.previewBytes))
    expect(await owner.call("GET /requests/:id", largest.id)).toEqual(largest)

    await host.ask("photos", "é".repeat(LIMITS.targetBytes / 2 + 1))
    await host.ask("photos", "ls", preview(LIMITS.previewBytes + 1))
    expect(host.link.all("error").map(({ code }) => code)).toEqual(["over_limit", "over_limit"])
    expect(host.link.all("decision")).toMatchObject([
      { status: "denied", note: expect.stringContaining("A target is at most 64 KB") },
      { status: "denied", note: expect.stringContaining("A preview is at most 1 MB") },
    ])
    expect(await owner.agent("photos")).toMatchObject({ pendingCount: 1 })
  })

  it("denies an agent's 101st pending request", async () => {
    const { owner, host } = await household(store)
    await host.emit(
      ...Array.from({ length: 101 }, () => ({
        type: "request",
        request: host.request("photos", "ls"),
      })),
    )
    expect(host.link.all("decision")).toMatchObject([
      { status: "denied", note: "An agent has at most 100 pending requests" },
    ])
    expect(await owner.agent("photos")).toMatchObject({ pendingCount: 100 })
  })

  it("refuses a long pattern, message, note and list", async () => {
    const { site, owner, phone } = await household(store)
    const display = await site.pairDisplay()
    const show = (kind, payload) =>
      owner.call("PUT /displays/:id/item", display.id, { kind, payload })
    await owner.call("POST /agents/:id/rules", "photos", rule(text(LIMITS.patternBytes)))
    await expect(
      owner.call("POST /agents/:id/rules", "photos", rule(text(LIMITS.patternBytes + 1))),
    ).rejects.toThrow("A pattern is at most 64 KB")
    await expect(show("note", { text: text(2001) })).rejects.toThrow("at most 2,000 characters")
    await expect(show("list", { items: Array(101).fill("Milk") })).rejects.toThrow(
      "at most 100 items",
    )
    phone.send({ type: "message", agentId: "photos", text: text(4001) })
    expect(await phone.next("error")).toMatchObject({
      code: "over_limit",
      message: expect.stringContaining("4,000"),
    })
  })

  it("ends a page early when its records are large", async () => {
    const { owner, host } = await household(store)
    const preview = { kind: "text", body: text(LIMITS.previewBytes) }
    for (let count = 0; count < 9; count++) await host.askAnswered("photos", "ls", [], { preview })
    const first = await owner.call("GET /agents/:id/requests", "photos")
    const second = await owner.call("GET /agents/:id/requests", "photos", { cursor: first.next })
    expect([first.items.length, second.items.length, second.next]).toEqual([7, 2, null])
    expect(
      (await owner.call("GET /agents/:id/requests", "photos", { brief: true })).items,
    ).toHaveLength(9)
  })
})

describe("limits", () => {
  it("holds an agent to 10,000 rules, and 8 MB of them", async () => {
    const { owner, host } = await household("sqlite")
    const save = (agentId, drafts) =>
      owner.call("POST /agents/:id/rules/batch", agentId, { drafts })
    for (let batch = 0; batch < 10; batch++)
      await save(
        "photos",
        Array.from({ length: 1000 }, (_, n) => rule(`${batch} ${n}`)),
      )
    await expect(save("photos", [rule("one more")])).rejects.toThrow("at most 10,000 rules")
    await save("photos", [rule("0 0")])

    await host.report("bills")
    const large = (from) => Array.from({ length: 70 }, (_, n) => rule(`${from + n}${text(64_000)}`))
    await save("bills", large(0))
    await expect(save("bills", large(70))).rejects.toThrow("at most 8 MB")
    expect(await owner.rules("bills")).toHaveLength(70)
  })

  it("refuses an oversized body, and closes a socket on an oversized message", async () => {
    const { site, owner, phone } = await household("sqlite")
    await expect(
      call(site.url, "POST /auth/code", { input: { email: text(70_000) } }),
    ).rejects.toMatchObject({ code: "over_limit", message: expect.stringContaining("64 KB") })
    phone.send(Array(50_001).fill(0))
    expect(await phone.next("error")).toMatchObject({ code: "over_limit" })
    phone.socket.send(text(LIMITS.socketMessageBytes + 1))
    expect(await phone.closed).toBe(1009)
    await owner.call("GET /me")
  })

  it("cuts off a phone that stops reading, and catches it up when it returns", async () => {
    const { owner, host, phone } = await household("sqlite")
    phone.socket.pause()
    const preview = { kind: "text", body: text(LIMITS.previewBytes) }
    for (let count = 0; count < 40; count++) await host.ask("photos", "ls", { preview })
    phone.socket.resume()
    await phone.closed
    expect(phone.all("request.new").length).toBeLessThan(30)

    const again = await owner.connect()
    for (const id of (await again.next("snapshot")).pendingIds) {
      expect((await again.next("request.new")).request.id).toBe(id)
    }
    expect(again.all("request.new")).toHaveLength(40)
  })

  it("reads a flooding host no faster than it stores", async () => {
    const { host } = await household("sqlite")
    const count = 3000
    // 60 MB, far more than the system's socket buffers hold.
    for (let n = 1; n < count; n++) host.link.send({ ...host.step("photos", text(20_000)), n })
    const last = JSON.stringify({ ...host.step("photos", "last"), n: count })
    await new Promise((taken) => host.link.socket.send(last, taken))
    await once(host.link.socket, "message")
    expect(host.link.all("ack").at(-1).through).toBeGreaterThan(count / 2)
    await host.link.next("ack", ({ through }) => through === count)
  })

  it("limits sign-in and pairing by address, believing a proxy only when told to", async () => {
    async function statuses(env, path) {
      const site = await Site.open("sqlite", { env: { REINS_SIGN_IN_RATE: "2", ...env } })
      const found = []
      for (const forwarded of ["10.0.0.1", "10.0.0.1", "10.0.0.9, 10.0.0.1", "10.0.0.2"]) {
        const response = await fetch(site.url + path, {
          method: "POST",
          headers: { "x-forwarded-for": forwarded },
        })
        found.push((await response.json()).code)
      }
      return found.map((code) => code === "rate_limited")
    }
    for (const path of ["/auth/code", "/auth/verify", "/pairing/peek", "/pairing/host"]) {
      expect(await statuses({}, path)).toEqual([false, false, true, true])
    }
    for (const REINS_TRUST_PROXY of ["1", "true", "127.0.0.1"]) {
      expect(await statuses({ REINS_TRUST_PROXY }, "/auth/verify")).toEqual([
        false,
        false,
        true,
        false,
      ])
    }
  })
})
