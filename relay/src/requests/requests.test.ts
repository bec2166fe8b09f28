import { isoTime } from "@reins/protocol"
import { describe, expect, it } from "vitest"
import { DAY, household, MINUTE, STORES } from "../testing/site.test-support"

const GIT = { actionType: "shell_command", pattern: "git *" }

describe.each(STORES)("requests on %s", (store) => {
  it("carries a request to the phone and its answer to the host", async () => {
    const { owner, host, phone } = await household(store)
    const request = await host.ask("photos", "git status")
    expect((await phone.next("request.new")).request).toEqual(request)
    expect(await owner.agent("photos")).toMatchObject({ status: "waiting", pendingCount: 1 })

    phone.send({ type: "decision", requestId: request.id, allow: false, note: " Use git log " })
    const answer = { status: "denied", decidedBy: "user", note: "Use git log" }
    expect(await host.link.next("decision")).toMatchObject({ requestId: request.id, ...answer })
    expect((await phone.next("request.updated")).request).toMatchObject(answer)
    expect(await owner.agent("photos")).toMatchObject({
      status: "running",
      pendingCount: 0,
      askedCount: 1,
    })
  })

  it("lets the first of many answers win, with only its rule", async () => {
    const { owner, host } = await household(store)
    const { id } = await host.ask("photos", "git status")
    const answers = await Promise.allSettled(
      [0, 1, 2, 3, 4, 5].map((n) =>
        owner.decide(id, { allow: n % 2 === 0, ruleDraft: { ...GIT, pattern: `git ${n}` } }),
      ),
    )
    const winner = answers.findIndex(({ status }) => status === "fulfilled")
    const losers = answers.filter((answer) => answer.status === "rejected")
    expect(losers.map(({ reason }) => reason.message)).toEqual(Array(5).fill("Already decided"))
    expect((await owner.rules("photos")).map(({ pattern }) => pattern)).toEqual([`git ${winner}`])
    await host.emit(host.step("photos", "done"))
    expect(host.link.all("decision")).toMatchObject([{ status: winner % 2 ? "denied" : "allowed" }])
  })

  it("sends a new rule just before its decision, in one message", async () => {
    const { owner, host } = await household(store)
    await owner.decide((await host.ask("photos", "git status")).id, { allow: true, ruleDraft: GIT })
    await host.link.next("decision")
    expect(host.link.latest).toMatchObject([
      { type: "rules", version: 1, replace: false, put: [GIT] },
      { type: "decision", status: "allowed" },
    ])
  })

  it("keeps a request pending when one of its rules is refused", async () => {
    const { owner, host, phone } = await household(store)
    const { id } = await host.ask("photos", "shop.example", { actionType: "purchase" })
    phone.send({
      type: "decision",
      requestId: id,
      allow: true,
      ruleDraft: [GIT, { actionType: "purchase", pattern: "*" }],
    })
    expect(await phone.next("error")).toMatchObject({
      code: "approved_each_time",
      message: "Must be approved each time",
      requestId: id,
    })
    expect(await owner.call("GET /requests/:id", id)).toMatchObject({ status: "pending" })
    expect(await owner.rules("photos")).toEqual([])
  })

  it("expires a request after ten minutes, even if its host allowed it longer", async () => {
    const { site, owner, host } = await household(store)
    const { id } = await host.ask("photos", "ls", { expiresAt: isoTime(site.clock.now() + DAY) })
    site.clock.skip(9 * MINUTE)
    expect(await owner.call("GET /requests/:id", id)).toMatchObject({ status: "pending" })
    site.clock.skip(MINUTE)
    await expect(owner.decide(id, { allow: true })).rejects.toMatchObject({
      code: "already_decided",
    })
    expect(await host.link.next("decision")).toMatchObject({
      status: "expired",
      closeCause: "timed_out",
    })
  })

  it("expires requests across a restart", async () => {
    const { site, owner, host } = await household(store)
    const early = await host.ask("photos", "early")
    site.clock.skip(5 * MINUTE)
    const late = await host.ask("photos", "late")
    await site.restart({ downFor: 6 * MINUTE })
    const phone = await owner.connect()
    expect((await phone.next("snapshot")).pendingIds).toEqual([late.id])
    expect((await phone.next("request.new")).request).toEqual(late)
    expect(await owner.call("GET /requests/:id", early.id)).toMatchObject({
      status: "expired",
      decidedAt: early.expiresAt,
    })
    site.clock.skip(4 * MINUTE)
    expect((await phone.next("request.updated")).request).toMatchObject({
      id: late.id,
      status: "expired",
    })
  })

  it("hands a returning host the answers it missed, and closes what it gave up", async () => {
    const { owner, host, phone } = await household(store)
    const [answered, open, abandoned] = [
      await host.ask("photos", "a"),
      await host.ask("photos", "b"),
      await host.ask("photos", "c"),
    ]
    await host.link.close()
    await phone.next("host.updated", ({ host }) => !host.online)
    await owner.decide(answered.id, { allow: true, ruleDraft: GIT })

    const { orders } = await host.hello({ pendingIds: [answered.id, open.id] })
    expect(orders).toMatchObject([
      { type: "rules", replace: true, version: 1, put: [GIT] },
      { type: "decision", requestId: answered.id, status: "allowed" },
    ])
    expect(await owner.call("GET /requests/:id", abandoned.id)).toMatchObject({
      status: "expired",
      closeCause: "run_ended",
    })
    await host.emit({ type: "request.closed", requestId: abandoned.id, cause: "stopped" })
    expect(await owner.call("GET /requests/:id", abandoned.id)).toMatchObject({
      status: "denied",
      closeCause: "stopped",
    })
    expect(await owner.agent("photos")).toMatchObject({ pendingCount: 1 })
  })

  it("does not hand over an allow once the request's time is up", async () => {
    const { site, owner, host } = await household(store)
    const { id } = await host.ask("photos", "ls")
    await host.link.close()
    await owner.decide(id, { allow: true })
    site.clock.skip(10 * MINUTE)
    expect((await host.hello({ pendingIds: [id] })).orders).toMatchObject([{ status: "expired" }])
  })

  it("undoes an allow that never reached the host, and keeps a denial", async () => {
    const { owner, host } = await household(store)
    const [allowed, denied] = [await host.ask("photos", "a"), await host.ask("photos", "b")]
    await owner.decide(allowed.id, { allow: true })
    await owner.decide(denied.id, { allow: false, note: "No" })
    await host.emit(
      ...[allowed, denied, allowed].map(({ id }) => ({
        type: "request.closed",
        requestId: id,
        cause: "timed_out",
      })),
    )
    expect((await owner.call("GET /agents/:id/requests", "photos")).items).toMatchObject([
      { status: "denied", note: "No", closeCause: null },
      { status: "expired", decidedBy: null, closeCause: "timed_out" },
    ])
    expect(await owner.agent("photos")).toMatchObject({ pendingCount: 0 })
  })

  it("ignores a request that is sent again", async () => {
    const { owner, host } = await household(store)
    const request = await host.ask("photos", "ls")
    await owner.decide(request.id, { allow: false })
    await host.emit({ type: "request", request: { ...request, target: "other" } })
    expect((await owner.call("GET /agents/:id/requests", "photos")).items).toMatchObject([
      { target: "ls", status: "denied" },
    ])
    expect(await owner.agent("photos")).toMatchObject({ pendingCount: 0, askedCount: 1 })
  })

  it("filters and pages the history, and counts it by the caller's days", async () => {
    const { site, owner, host } = await household(store)
    // 23:00 UTC, which is already the next day two hours east.
    site.clock.skip(2 * DAY - (site.clock.now() % DAY) - 60 * MINUTE)
    const rule = await owner.call("POST /agents/:id/rules", "photos", GIT)
    await host.askAnswered("photos", "git log", [rule.id])
    await host.ask("photos", "a.txt", { actionType: "file_write" })
    await host.askAnswered("photos", "git diff", [rule.id])
    const list = (filter) => owner.call("GET /agents/:id/requests", "photos", filter)
    const targets = async (filter) => (await list(filter)).items.map(({ target }) => target)

    expect(await targets({ status: "pending" })).toEqual(["a.txt"])
    expect(await targets({ actionType: "shell_command", order: "asc" })).toEqual([
      "git log",
      "git diff",
    ])
    expect(await targets({ ruleId: rule.id })).toEqual(["git diff", "git log"])
    const first = await list({ limit: 2, brief: true })
    expect(first.items.map(({ preview }) => preview.body)).toEqual(["", ""])
    expect(await list({ limit: 2, cursor: first.next })).toMatchObject({
      items: [{ target: "git log" }],
      next: null,
    })

    const day = (ago) => isoTime(site.clock.now() - ago * DAY).slice(0, 10)
    const days = async (utcOffset) =>
      (await owner.call("GET /agents/:id/days", "photos", { days: 2, utcOffset })).items
    expect(await days(0)).toEqual([
      { day: day(1), asked: 0, automatic: 0 },
      { day: day(0), asked: 1, automatic: 2 },
    ])
    expect((await days(120))[1]).toEqual({ day: day(-1), asked: 1, automatic: 2 })
  })

  it("stores NUL and lone surrogates unchanged", async () => {
    const { owner, host, phone } = await household(store)
    const odd = "a\u0000b\ud800c\u2028😀'\"\\"
    await host.report("photos", { activity: odd, folder: odd })
    const request = await host.ask("photos", odd, { summary: odd })
    await host.emit(host.step("photos", odd))
    phone.send({ type: "message", agentId: "photos", text: odd })
    await phone.next("message.sending")
    await owner.decide(request.id, {
      allow: false,
      note: odd,
      ruleDraft: { actionType: "other", pattern: odd },
    })

    expect(await owner.call("GET /requests/:id", request.id)).toMatchObject({
      target: odd,
      preview: { body: odd },
      note: odd,
    })
    expect(await owner.agent("photos")).toMatchObject({ activity: odd })
    expect(await owner.rules("photos")).toMatchObject([{ pattern: odd }])
    expect(
      (await owner.call("GET /agents/:id/steps", "photos", { search: "a\u0000b" })).items,
    ).toMatchObject([{ text: odd }])
    expect((await owner.call("GET /agents/:id/messages", "photos")).items).toMatchObject([
      { text: odd, requestId: expect.any(String) },
      { text: odd },
    ])
  })
})
