import { describe, expect, it } from "vitest"
import { household, MINUTE, STORES } from "../testing/site.test-support"

const shell = (pattern, fields) => ({ actionType: "shell_command", pattern, ...fields })

describe.each(STORES)("rules over time on %s", (store) => {
  async function setUp() {
    const home = await household(store)
    return {
      ...home,
      add: (draft, agentId = "photos") => home.owner.call("POST /agents/:id/rules", agentId, draft),
      edit: ({ id }, patch) => home.owner.call("PATCH /rules/:id", id, patch),
    }
  }

  it("refuse an edit from a form that another device has overtaken", async () => {
    const { owner, host, add, edit } = await setUp()
    const rule = await add(shell("git *"))
    await host.askAnswered("photos", "git log", [rule.id])
    await edit(rule, { within: ["/a"], ifVersion: rule.version })
    await expect(edit(rule, { within: [], ifVersion: rule.version })).rejects.toMatchObject({
      code: "changed",
    })
    expect(await owner.rules("photos")).toMatchObject([{ within: ["/a"] }])
  })

  it("stay in history as they were when they answered", async () => {
    const { owner, host, add, edit } = await setUp()
    const rule = await add(shell("git *"))
    const { id } = await host.askAnswered("photos", "git log", [rule.id])
    await edit(rule, { pattern: "git diff *" })
    expect((await owner.call("GET /requests/:id", id)).rules).toEqual([
      shell("git *", { id: rule.id }),
    ])
  })

  it("keep the content that the host first saw of their scripts", async () => {
    const { owner, host, add } = await setUp()
    const { id: ruleId, version } = await add(shell("./backup.sh"))
    const pin = (hash, at = version) =>
      host.emit({
        type: "rule.pinned",
        agentId: "photos",
        ruleId,
        version: at,
        scriptPins: { "/b.sh": hash },
      })
    await pin("of another version", version + 1)
    await pin("first")
    await pin("changed")
    const pinned = { version, scriptPins: { "/b.sh": "first" } }
    expect(await owner.rules("photos")).toMatchObject([pinned])
    expect((await host.hello()).orders).toMatchObject([{ put: [pinned] }])
  })

  it("that have run out are saved only with a new length", async () => {
    const { site, owner, add, edit } = await setUp()
    await owner.call("PUT /me/pro", "", { active: true })
    const grant = await add(shell("ls *", { minutes: 15 }))
    site.clock.skip(16 * MINUTE)
    await expect(edit(grant, { pattern: "ls" })).rejects.toThrow("Choose how long")
    const { expiresAt } = await edit(grant, { pattern: "ls", minutes: 60 })
    expect(Date.parse(expiresAt)).toBeGreaterThan(site.clock.now())
  })

  it("are copied as they are, or pointed at the other agent's folder", async () => {
    const { owner, host, add } = await setUp()
    await host.report("bills", { folder: "/home/owner/bills" })
    const ruleIds = [(await add(shell("cat *", { within: ["/home/owner/house/in", "/srv"] }))).id]
    const copy = async (retarget) =>
      (await owner.call("POST /agents/:id/rules/copy", "bills", { ruleIds, retarget })).items[0]
        .within
    expect(await copy(false)).toEqual(["/home/owner/house/in", "/srv"])
    expect(await copy(true)).toEqual([
      expect.stringMatching(/^(~|\/home\/owner)\/bills\/in$/),
      "/srv",
    ])
  })
})
