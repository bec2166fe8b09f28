import { describe, expect, it } from "vitest"
import { call } from "../../../e2e/support/bearer"
import { household, MINUTE, Site, STORES } from "../testing/site.test-support"

const claim = (site, code, machineId = "m") =>
  call(site.url, "POST /pairing/host", { input: { code, name: "Desk", os: "mac", machineId } })

describe.each(STORES)("pairing on %s", (store) => {
  it("pairs one computer for each code, however it is typed", async () => {
    const site = await Site.open(store)
    const owner = await site.signIn()
    const phone = await owner.connect()
    const { code } = await owner.call("POST /pairing", "", { target: "host" })
    expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/)
    const typed = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase()
    expect(await call(site.url, "POST /pairing/peek", { input: { code: typed } })).toEqual({
      email: "owner@example.com",
      target: "host",
    })

    const claims = await Promise.allSettled(["a", "b", "c"].map((id) => claim(site, typed, id)))
    expect(claims.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected", "rejected"])
    const { host } = await phone.next("host.updated")
    expect((await owner.call("GET /hosts")).items).toEqual([host])
    expect(host).toMatchObject({ name: "Desk", os: "mac", online: false })
  })

  it("refuses a code that is old, of the other kind, or another account's", async () => {
    const site = await Site.open(store)
    const [owner, stranger] = [await site.signIn(), await site.signIn("stranger@example.com")]
    const { code } = await owner.call("POST /pairing", "", { target: "display" })
    await expect(claim(site, code)).rejects.toThrow("That code is for pairing a display")
    await expect(
      stranger.call("POST /pairing/display", "", { code, name: "Hall" }),
    ).rejects.toMatchObject({ code: "wrong_code" })
    site.clock.skip(10 * MINUTE)
    await expect(
      owner.call("POST /pairing/display", "", { code, name: "Hall" }),
    ).rejects.toMatchObject({ code: "code_expired" })
    expect((await owner.call("GET /displays")).items).toEqual([])
  })

  it("stops and hides an unpaired computer's agents, and finds them again on pairing", async () => {
    const { site, owner, host, phone } = await household(store)
    const rule = await owner.call("POST /agents/:id/rules", "photos", {
      actionType: "other",
      pattern: "x",
    })
    await host.emit(host.step("photos", "one"))
    const { id } = await host.ask("photos", "ls")

    await owner.call("DELETE /hosts/:id", host.id)
    expect(await host.link.closed).toBe(4401)
    expect(host.link.all("stop")).toMatchObject([{ agentId: "photos", runId: "run-1" }])
    await phone.next("agent.removed")
    await phone.next("host.removed")
    expect((await owner.call("GET /agents")).items).toEqual([])
    await expect(owner.call("GET /requests/:id", id)).rejects.toMatchObject({ status: 404 })

    const again = await owner.pairHost(site.clock, "machine-1")
    expect(again.id).toBe(host.id)
    expect(await again.hello({ rulesVersions: { photos: 0 } })).toMatchObject({
      lastSeqs: { photos: 1 },
      orders: [{ type: "stop" }, { type: "rules", put: [rule] }],
    })
    expect(await owner.call("GET /requests/:id", id)).toMatchObject({ status: "denied" })
    expect((await owner.call("GET /hosts")).items).toHaveLength(1)
  })

  it("revokes a computer's old token when it pairs again", async () => {
    const { site, owner, host } = await household(store)
    await owner.pairHost(site.clock, "machine-1")
    expect(await host.link.closed).toBe(4401)
    expect(await owner.agent("photos")).toMatchObject({ hostId: host.id, status: "offline" })
  })

  it("gives the same computer nothing of another account, and clears the rules it brings", async () => {
    const { site, owner, host } = await household(store)
    const moved = await (await site.signIn("next@example.com")).pairHost(site.clock, "machine-1")
    expect(moved.id).not.toBe(host.id)
    expect(await moved.hello({ rulesVersions: { photos: 3 } })).toMatchObject({
      lastSeqs: {},
      orders: [{ type: "rules", agentId: "photos", version: 0, replace: true, put: [] }],
    })
    expect(await owner.agent("photos")).toMatchObject({ status: "running" })
  })
})
