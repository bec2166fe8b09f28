import { cpSync } from "node:fs"
import { join } from "node:path"
import { describe, expect, it } from "vitest"
import { Keeper } from "../keeper/keeper"
import { backupRelay } from "../storage/backup"
import { household, scratchFolder, Site, STORES } from "../testing/site.test-support"

const ALLOW = { actionType: "shell_command", pattern: "git *" }
const NEVER = { actionType: "shell_command", pattern: "git push", effect: "deny" }
const patternsOf = (rules) => rules.map(({ pattern }) => pattern)

const COPIES = {
  "reins backup": (site, folder) => backupRelay(site.options.dataFolder, folder),
  "a copy of the files": async (site, folder) =>
    cpSync(site.options.dataFolder, folder, { recursive: true }),
}

describe.each(Object.keys(COPIES))("a relay restored from %s", (how) => {
  /** After the copy, an allow rule is deleted, a Never rule is added, and a phone is signed out. */
  async function setUp() {
    const { site, owner, host } = await household("sqlite")
    const lost = await site.signIn()
    const allow = await owner.call("POST /agents/:id/rules", "photos", ALLOW)
    await host.emit({ type: "rules.applied", agentId: "photos", version: 1 })
    const dataFolder = join(scratchFolder(), "copy")
    await COPIES[how](site, dataFolder)
    await owner.call("DELETE /rules/:id", allow.id)
    const never = await owner.call("POST /agents/:id/rules", "photos", NEVER)
    await lost.call("POST /auth/signout")

    const restored = await Site.open("sqlite", { dataFolder })
    host.url = lost.url = restored.url
    const hello = (fields) => host.hello({ rulesVersions: { photos: 3 }, ...fields })
    const keep = (agentId, rules) => host.emit({ type: "rules.kept", agentId, rules })
    return { restored, host, lost, allow, never, hello, keep }
  }

  it("approves nothing by rule until the owner has seen it, and takes back the Never rules", async () => {
    const { restored, host, lost, allow, never, hello, keep } = await setUp()
    const [order, ...others] = (await hello()).orders
    expect([order, others]).toMatchObject([
      { type: "rules", replace: true, restored: true, put: [] },
      [],
    ])
    expect(order.version).toBeGreaterThan(3)
    await expect(lost.call("GET /me")).rejects.toMatchObject({ code: "unauthorized" })

    const owner = await restored.signIn()
    expect((await owner.call("GET /me")).restoredAt).toBeTypeOf("string")
    await keep("photos", [never, { ...allow, id: "forged", pattern: "curl *" }])
    expect(patternsOf(await owner.rules("photos"))).toEqual(["git *", "git push"])
    await owner.call("POST /agents/:id/rules", "photos", { ...ALLOW, pattern: "ls *" })
    const { id: requestId } = await host.ask("photos", "git log")
    await host.emit({ type: "request.covered", requestId, allow: true, ruleIds: [allow.id] })
    expect(await owner.call("GET /requests/:id", requestId)).toMatchObject({ status: "pending" })
    expect(patternsOf(host.link.all("rules").flatMap(({ put }) => put))).toEqual(["git push"])

    expect(await owner.call("DELETE /me/restored")).not.toHaveProperty("restoredAt")
    const whole = await host.link.next("rules", ({ replace }) => replace)
    expect([patternsOf(whole.put), whole.restored]).toEqual([
      ["git *", "git push", "ls *"],
      undefined,
    ])

    await restored.restart()
    await hello({ rulesVersions: { photos: whole.version } })
    expect(await owner.call("GET /me")).not.toHaveProperty("restoredAt")
  })

  it("gives no allow rule to a host that has yet to send its Never rules back", async () => {
    const { restored, host, never, hello, keep } = await setUp()
    await hello()
    const owner = await restored.signIn()
    await owner.call("DELETE /me/restored")
    expect((await hello()).orders).toMatchObject([{ restored: true, put: [] }])
    await keep("photos", [never])
    expect(patternsOf(host.link.all("rules").at(-1).put)).toEqual(["git *", "git push"])
    await keep("photos", [{ ...never, pattern: "late" }])
    expect(await owner.rules("photos")).toHaveLength(2)
  })

  it("takes back the Never rules of an agent that is newer than the backup", async () => {
    const { restored, host, never, hello, keep } = await setUp()
    const { orders } = await hello({ rulesVersions: { photos: 1, bills: 2 } })
    expect(orders).toContainEqual(
      expect.objectContaining({ agentId: "bills", restored: true, put: [] }),
    )
    await host.report("bills")
    await keep("bills", [{ ...never, agentId: "bills" }])
    const owner = await restored.signIn()
    expect(await owner.call("GET /me")).toHaveProperty("restoredAt")
    expect(await owner.rules("bills")).toMatchObject([NEVER])
  })
})

describe.each(STORES)("restoring on %s", (store) => {
  it("is noticed at the start, once, after reins restored", async () => {
    const { site, owner } = await household(store)
    const keeper = await Keeper.open(site.options.dataFolder, site.options.env)
    await keeper.markRestored()
    await keeper.close()
    await site.restart()
    expect(site.printed.at(-1)).toContain("restored from a backup")
    await expect(owner.call("GET /me")).rejects.toMatchObject({ code: "unauthorized" })
    const again = await site.signIn()
    await site.restart()
    expect(await again.call("GET /me")).toHaveProperty("restoredAt")
  })

  it("is noticed though the owner's edits have caught up with the host's version", async () => {
    const { owner, host, phone } = await household(store)
    await host.link.close()
    await phone.next("host.updated", (frame) => !frame.host.online)
    await owner.call("POST /agents/:id/rules", "photos", ALLOW)
    const { orders } = await host.hello({ rulesVersions: { photos: 1 } })
    expect(orders).toMatchObject([{ restored: true, put: [] }])
    expect(await phone.closed).toBe(4401)
  })

  it("a host settles the instructions that it has obeyed since, and stops what it no longer has", async () => {
    const { owner, host, phone } = await household(store)
    await host.report("newer")
    await host.emit({ type: "question", question: host.question("newer", "Which?") })
    for (const id of ["read", "unread"]) {
      phone.send({ type: "message", agentId: "photos", id, text: id })
      await host.link.next("instruction")
    }
    await host.receipt("read", { readAt: new Date().toISOString() })
    await host.receipt("unread")
    const { orders } = await host.hello({
      rulesVersions: { photos: 0 },
      unreadIds: ["read", "unread", "other"],
    })
    expect(orders).toEqual([{ type: "instruction.settled", id: "read" }])
    expect(await owner.agent("newer")).toMatchObject({ status: "stopped", canStart: false })
    expect(await owner.call("GET /me")).not.toHaveProperty("restoredAt")
  })
})
