import { describe, expect, it } from "vitest"
import { household, STORES } from "../testing/site.test-support"

const DRAFT = { actionType: "shell_command", pattern: "./tidy.sh" }

describe.each(STORES)("a request that a trial amends, on %s", (store) => {
  async function setUp() {
    const home = await household(store)
    const { id } = await home.host.ask("photos", "./tidy.sh", { trial: "offered" })
    const amend = (revision, fields) =>
      home.host.emit({
        type: "request.amended",
        requestId: id,
        amendment: { ...home.host.amendment(revision), ...fields },
      })
    return { ...home, id, amend, read: () => home.owner.call("GET /requests/:id", id) }
  }

  it("shows the latest revision, and stays as it was answered", async () => {
    const { owner, host, phone, id, amend, read } = await setUp()
    await amend(1)
    expect((await phone.next("request.updated")).request).toMatchObject({
      status: "pending",
      ...host.amendment(1),
    })
    await amend(0, { trial: "running", changes: undefined })
    expect(await read()).toMatchObject(host.amendment(1))
    const deletes = await owner.call("GET /agents/:id/requests", "photos", {
      actionType: "file_delete",
    })
    expect(deletes.items).toMatchObject([{ id }])

    await amend(2, { trial: "failed", changes: undefined })
    expect(await read()).not.toHaveProperty("changes")
    await owner.decide(id, { allow: false, revision: 0 })
    await amend(3)
    expect(await read()).toMatchObject({ status: "denied", trial: "failed", revision: 2 })
  })

  it("refuses an allow of an older revision, with its rule, and tells the host which was allowed", async () => {
    const { owner, host, id, amend } = await setUp()
    await amend(1)
    await expect(
      owner.decide(id, { allow: true, revision: 0, ruleDraft: DRAFT }),
    ).rejects.toMatchObject({ code: "changed" })
    await expect(owner.decide(id, { allow: true })).rejects.toMatchObject({ code: "changed" })
    expect(await owner.agent("photos")).toMatchObject({ pendingCount: 1, rulesVersion: 0 })
    await owner.decide(id, { allow: true, revision: 1 })
    const order = { type: "decision", status: "allowed", revision: 1 }
    expect(await host.link.next("decision")).toMatchObject(order)
    expect((await host.hello({ pendingIds: [id] })).orders).toMatchObject([order])
  })

  it("is not settled by rules that judged an older revision", async () => {
    const { owner, host, id, amend, read } = await setUp()
    const rule = await owner.call("POST /agents/:id/rules", "photos", DRAFT)
    const cover = (revision) =>
      host.emit({
        type: "request.covered",
        requestId: id,
        allow: true,
        ruleIds: [rule.id],
        revision,
      })
    await amend(1, { actionType: "shell_command" })
    await cover(0)
    expect(await read()).toMatchObject({ status: "pending" })
    await cover(1)
    expect(await read()).toMatchObject({
      status: "auto_allowed",
      rules: [{ id: rule.id, ...DRAFT }],
    })
  })

  it("saves no rule for an Always Allow that lost to another device's Allow", async () => {
    const { site, owner, id } = await setUp()
    await (await site.signIn()).decide(id, { allow: true })
    await expect(owner.decide(id, { allow: true, ruleDraft: DRAFT })).rejects.toMatchObject({
      code: "already_decided",
    })
    expect(await owner.rules("photos")).toEqual([])
  })
})
