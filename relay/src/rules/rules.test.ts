import { recordFacts, review, RuleIndex } from "@reins/rules"
import { describe, expect, it } from "vitest"
import { DAY, household, MINUTE, STORES } from "../testing/site.test-support"

const shell = (pattern, more = {}) => ({ actionType: "shell_command", pattern, ...more })

describe.each(STORES)("rules on %s", (store) => {
  async function setUp({ pro = false } = {}) {
    const home = await household(store)
    if (pro) await home.owner.call("PUT /me/pro", "", { active: true })
    return {
      ...home,
      add: (draft, agentId = "photos") => home.owner.call("POST /agents/:id/rules", agentId, draft),
    }
  }

  it("numbers each change, and shows how far the host has confirmed", async () => {
    const { owner, host, phone, add } = await setUp()
    const rule = await add(shell("mv *", { within: ["/a"] }))
    const edited = await owner.call("PATCH /rules/:id", rule.id, { pattern: "cp *", within: [] })
    expect(edited).toEqual({ ...rule, pattern: "cp *", within: undefined, version: 2 })
    await owner.call("DELETE /rules/:id", rule.id)
    await host.emit(
      { type: "rules.applied", agentId: "photos", version: 2 },
      { type: "rules.applied", agentId: "photos", version: 1 },
    )

    const changes = [
      { put: [rule], removed: [] },
      { put: [edited], removed: [] },
      { put: [], removed: [rule.id] },
    ]
    expect(host.link.all("rules")).toMatchObject(
      changes.map((change, index) => ({ ...change, version: index + 1 })),
    )
    await phone.next("rules.changed", ({ removed }) => removed.length)
    expect(phone.all("rules.changed")).toMatchObject(changes)
    expect(await owner.agent("photos")).toMatchObject({ rulesVersion: 3, hostRulesVersion: 2 })
  })

  it("sends a returning host the whole set, unless it is known to hold it", async () => {
    const { host, add } = await setUp()
    const rule = await add(shell("ls *"))
    const ordersAt = async (version) =>
      (await host.hello({ rulesVersions: { photos: version } })).orders
    expect(await ordersAt(1)).toMatchObject([{ replace: true, version: 1, put: [rule] }])
    await host.emit({ type: "rules.applied", agentId: "photos", version: 1 })
    expect(await ordersAt(1)).toEqual([])
  })

  it("makes one rule of equal drafts, and never shortens it", async () => {
    const { owner, add } = await setUp({ pro: true })
    const grant = await add(shell("git *", { minutes: 60 }))
    expect(await add(shell("git  *", { minutes: 15 }))).toMatchObject({
      id: grant.id,
      expiresAt: grant.expiresAt,
    })
    expect(await add(shell("git *", { effect: "allow" }))).toMatchObject({
      id: grant.id,
      kind: "always",
    })
    expect(await add(shell("git *", { minutes: 15 }))).toMatchObject({
      id: grant.id,
      kind: "always",
    })
    const other = await add(shell("git *", { effect: "ask" }))
    await expect(owner.call("PATCH /rules/:id", other.id, { effect: "allow" })).rejects.toThrow(
      "already has that rule",
    )
    expect(await owner.rules("photos")).toHaveLength(2)
  })

  it("never makes a lasting rule of one that was sent with an end", async () => {
    const { owner, add } = await setUp({ pro: true })
    for (const end of [{ kind: "temporary" }, { expiresAt: "2040-01-01T00:00:00.000Z" }]) {
      const drafts = [shell("ls *", end)]
      await expect(add(drafts[0])).rejects.toThrow("minutes")
      await expect(
        owner.call("POST /agents/:id/rules/batch", "photos", { drafts }),
      ).rejects.toThrow("minutes")
    }
    expect(await owner.rules("photos")).toEqual([])
    expect((await add(shell("ls *", { kind: "always", expiresAt: null }))).kind).toBe("always")
    expect((await add(shell("du *", { kind: "temporary", minutes: 15 }))).kind).toBe("temporary")
  })

  it("lets no path lead to an allow rule for purchases or deletes", async () => {
    const { owner, add } = await setUp({ pro: true })
    const refused = { code: "approved_each_time" }
    const never = await add({ actionType: "file_delete", pattern: "*", effect: "deny" })
    const plain = await add(shell("ls"))
    await expect(add({ actionType: "purchase", pattern: "*", minutes: 15 })).rejects.toMatchObject(
      refused,
    )
    await expect(
      owner.call("PATCH /rules/:id", never.id, { effect: "allow" }),
    ).rejects.toMatchObject(refused)
    await expect(
      owner.call("PATCH /rules/:id", plain.id, { actionType: "purchase" }),
    ).rejects.toMatchObject(refused)
    const drafts = [shell("du"), { actionType: "file_delete", pattern: "a" }]
    await expect(
      owner.call("POST /agents/:id/rules/batch", "photos", { drafts }),
    ).rejects.toMatchObject(refused)
    expect(await owner.rules("photos")).toEqual([never, plain])
  })

  it("pins a script as the host saw it, and renews the pin only for as long as was allowed", async () => {
    const { owner, host } = await setUp({ pro: true })
    const path = "/home/owner/house/backup.sh"
    async function allow(hash, more) {
      const scene = { home: "/home/owner", folder: "/home/owner/house" }
      const { probe, facts } = recordFacts({
        realPath: (given) => given,
        kindOf: (given) => (given === path ? "file" : null),
        hashOf: () => hash,
        list: () => [],
        resolvesPrivately: () => false,
      })
      review(
        new RuleIndex(),
        { actionType: "shell_command", target: "./backup.sh" },
        { ...scene, now: 0, probe },
      )
      const { id } = await host.ask("photos", "./backup.sh", { scene: { ...scene, facts } })
      await owner.decide(id, { allow: true, ruleDraft: shell("./backup.sh *", more) })
      return (await owner.rules("photos")).map(({ kind, scriptPins }) => [kind, scriptPins[path]])
    }
    expect(await allow("one")).toEqual([["always", "one"]])
    expect(await allow("two")).toEqual([["always", "two"]])
    expect(await allow("three", { minutes: 15 })).toEqual([
      ["always", "two"],
      ["temporary", "three"],
    ])
  })

  it("counts a hit once for each request and rule, through a delete and its undo", async () => {
    const { site, owner, host, add } = await setUp()
    await host.report("bills")
    const [rule, foreign] = [await add(shell("git *")), await add(shell("git *"), "bills")]
    const request = await host.askAnswered("photos", "git log", [rule.id, rule.id, foreign.id])
    await host.emit({ type: "request", request }, { type: "request", request })
    await owner.call("DELETE /rules/:id", rule.id)
    const late = await host.askAnswered("photos", "git diff", [rule.id])
    expect(await owner.rules("photos")).toEqual([])

    expect(await owner.call("POST /rules/:id/restore", rule.id)).toMatchObject({
      id: rule.id,
      hitCount: 2,
      lastHitAt: late.decidedAt,
    })
    expect(await owner.rules("bills")).toEqual([foreign])
    expect(await owner.agent("photos")).toMatchObject({ automaticCount: 2, askedCount: 0 })
    await owner.call("DELETE /rules/:id", rule.id)
    site.clock.skip(DAY)
    await expect(owner.call("POST /rules/:id/restore", rule.id)).rejects.toMatchObject({
      status: 404,
    })
  })

  it("settles a pending request by a newer rule, only while that rule stands", async () => {
    const { owner, host, add } = await setUp()
    const [rule, deleted] = [await add(shell("git *")), await add(shell("ls *"))]
    await owner.call("DELETE /rules/:id", deleted.id)
    const cover = ({ id }, { id: ruleId }) => ({
      type: "request.covered",
      requestId: id,
      allow: true,
      ruleIds: [ruleId],
    })
    const [git, ls] = [await host.ask("photos", "git log"), await host.ask("photos", "ls")]
    const purchase = await host.ask("photos", "shop", { actionType: "purchase" })
    await host.emit(cover(git, rule), cover(git, rule), cover(ls, deleted), cover(purchase, rule))

    expect(host.link.all("decision")).toMatchObject([
      { requestId: git.id, status: "auto_allowed", ruleIds: [rule.id] },
    ])
    expect(await owner.rules("photos")).toMatchObject([{ hitCount: 1 }])
    await host.emit({ type: "request.closed", requestId: git.id, cause: "interrupted" })
    expect(await owner.rules("photos")).toMatchObject([{ hitCount: 0, lastHitAt: null }])
  })

  it("gives grants to Pro only, and never past its end", async () => {
    const { site, owner, add } = await setUp()
    await expect(add(shell("a", { minutes: 15 }))).rejects.toMatchObject({ status: 402 })
    await expect(
      owner.call("PATCH /rules/:id", (await add(shell("b"))).id, { minutes: 15 }),
    ).rejects.toMatchObject({ status: 402 })
    const { proExpiresAt } = await owner.call("PUT /me/pro", "", { active: true })
    const grant = await add(shell("a", { minutes: 15 }))
    expect(Date.parse(grant.expiresAt) - Date.parse(grant.createdAt)).toBe(15 * MINUTE)
    site.clock.skip(30 * DAY - 60 * MINUTE)
    expect(await add(shell("c", { minutes: 480 }))).toMatchObject({
      kind: "temporary",
      expiresAt: proExpiresAt,
    })
  })

  it("ends grants when Pro is switched off, and unlists them a day later", async () => {
    const { site, owner, host, phone, add } = await setUp({ pro: true })
    const [lasting, grant, deleted] = [
      await add(shell("a")),
      await add(shell("b", { minutes: 480 })),
      await add(shell("c", { minutes: 480 })),
    ]
    await owner.call("DELETE /rules/:id", deleted.id)
    await owner.call("PUT /me/pro", "", { active: false })
    const [ended] = (await host.link.next("rules", ({ version }) => version === 5)).put
    expect(ended.id).toBe(grant.id)
    for (const { expiresAt } of [ended, await owner.call("POST /rules/:id/restore", deleted.id)]) {
      expect(Date.parse(expiresAt)).toBeLessThanOrEqual(site.clock.now())
    }

    site.clock.skip(DAY - MINUTE)
    expect(await owner.rules("photos")).toHaveLength(3)
    site.clock.skip(MINUTE)
    expect(await owner.rules("photos")).toEqual([lasting])
    await phone.next("rules.changed", ({ removed }) => removed.includes(grant.id))
  })

  it("copies rules as independent ones", async () => {
    const { owner, host, add } = await setUp()
    await host.report("bills")
    const rule = await add(shell("mv *", { within: ["/a"] }))
    await host.askAnswered("photos", "mv a b", [rule.id])
    const { items } = await owner.call("POST /agents/:id/rules/copy", "bills", {
      ruleIds: [rule.id, rule.id],
    })
    await owner.call("DELETE /rules/:id", rule.id)
    expect(items).toMatchObject([
      { agentId: "bills", pattern: "mv *", within: ["/a"], hitCount: 0 },
    ])
    expect(await owner.rules("bills")).toEqual(items)
  })
})
