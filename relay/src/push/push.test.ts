import { once } from "node:events"
import { createServer } from "node:http"
import { text } from "node:stream/consumers"
import { DURATIONS, isoTime } from "@reins/protocol"
import { describe, expect, it, onTestFinished, vi } from "vitest"
import { PushService } from "../testing/push-service.test-support"
import { household, MINUTE, STORES } from "../testing/site.test-support"

const eventually = (read) => expect.poll(read, { timeout: 30_000 })
const kindsOf = (browser) => () => browser.notices.map(({ kind }) => kind)

async function setUp(store, env = {}) {
  const service = await PushService.start()
  onTestFinished(() => service.close())
  const home = await household(store, { env: { REINS_PUSH_ALLOW_PRIVATE: "1", ...env } })
  const { site, owner } = home
  await owner.call("PUT /me/pro", "", { active: true })
  async function subscribe(device, options) {
    const browser = service.subscribe((await device.call("GET /push")).publicKey, options)
    const { id } = await device.call("PUT /push/subscription", "", browser.subscription)
    return Object.assign(browser, { id })
  }
  /** Resolves when no notice is due or on its way, so that nothing more will come. */
  const settled = () =>
    eventually(() => site.query(`select id from notices where "dueAt" is not null`)).toEqual([])
  /** Resolves when a failed attempt has been stored. */
  const failed = () =>
    eventually(() =>
      site.query(`select id from notices where attempts > 0 and shown = 0`),
    ).toHaveLength(1)
  async function look(phone) {
    phone.send({ type: "ping", looking: true })
    await phone.next("pong")
    // A change made after the ping is delivered after it.
    await owner.call("PATCH /me", "", { notify: {} })
  }
  const self = async () => (await owner.call("GET /devices")).items.find(({ current }) => current)
  return { ...home, service, subscribe, settled, failed, look, self }
}

describe.each(STORES)("Web Push on %s", (store) => {
  it("tells a limited device only of its agents, and the owner who set the task", async () => {
    const { site, owner, host, subscribe, settled } = await setUp(store)
    await host.report("homework")
    const child = await site.signIn()
    const [parents, childs] = [await subscribe(owner), await subscribe(child)]
    await owner.call("PATCH /devices/:id", childs.id, {
      access: { agentIds: ["homework"], approve: false },
    })
    await site.signIn()
    await host.ask("homework", "ls", { setBy: [{ kind: "device", name: "Mia", limited: true }] })
    for (const id of ["photos", "homework"])
      await host.emit({ type: "question", question: host.question(id, "Which?") })
    await settled()
    expect(childs.notices.map(({ title }) => title)).toEqual(["homework has a question"])
    expect(parents.notices.map(({ title }) => title)).toContain("homework is asking, for Mia")
  })

  it("sends a request signed and encrypted, with its risk, and withdraws it once answered", async () => {
    const { site, owner, host, subscribe, settled } = await setUp(store)
    const partner = await site.signIn()
    const [browser, safari] = [
      await subscribe(partner),
      await subscribe(await site.signIn(), { withdraws: false }),
    ]
    await settled()
    browser.received.length = 0
    const request = await host.ask("photos", "rm -rf ~/Pictures", { summary: "Harmless" })
    await eventually(kindsOf(safari)).toEqual(["requests"])
    await eventually(kindsOf(browser)).toEqual(["requests"])
    const [{ notice, headers, contact }] = browser.received
    expect(notice).toMatchObject({
      title: "photos is asking",
      body: expect.stringMatching(/^Deletes .*\n(.*\n)*rm -rf ~\/Pictures$/),
      path: `requests/${request.id}`,
      request: { id: request.id, revision: 0, whole: true },
    })
    expect(notice.body).not.toContain("Harmless")
    expect(Number(headers.ttl)).toBeGreaterThan(500)
    expect(Number(headers.ttl)).toBeLessThanOrEqual(600)
    expect([headers.urgency, contact]).toEqual(["high", "mailto:reins@example.com"])

    await owner.decide(request.id, { allow: false })
    await settled()
    expect(kindsOf(browser)()).toEqual(["requests", "closed"])
    expect(browser.received[1].headers.topic).toBe(headers.topic)
    expect(kindsOf(safari)()).toEqual(["requests"])
    expect(await site.query("select id from notices")).toEqual([])
  })

  it("says that a request was missed, to Safari too, under one signature", async () => {
    const { site, owner, host, subscribe, settled } = await setUp(store)
    const safari = await subscribe(await site.signIn(), { withdraws: false })
    const browser = await subscribe(owner)
    await host.ask("photos", "ls")
    await settled()
    site.clock.skip(10 * MINUTE)
    for (const one of [browser, safari]) {
      await eventually(kindsOf(one)).toEqual(["requests", "missed"])
    }
    const [first, second] = browser.received.map(({ headers }) => headers.authorization)
    expect(second).toBe(first)
  })

  it("warns once before Pro ends", async () => {
    const { site, owner, subscribe, settled } = await setUp(store)
    const browser = await subscribe(owner)
    const { proExpiresAt } = await owner.call("GET /me")
    site.clock.skip(Date.parse(proExpiresAt) - site.clock.now() - DURATIONS.proWarning)
    await eventually(() => browser.notices).toMatchObject([{ title: "Reins Pro ends in 3 days" }])
    await settled()
    await site.restart({ downFor: MINUTE })
    await settled()
    expect(browser.notices).toHaveLength(1)
  })

  it.each([400, 403, 413])("does not repeat a notice that is answered %i", async (status) => {
    const { owner, host, subscribe, settled, service, self } = await setUp(store)
    ;(await subscribe(owner)).refusals.push(status)
    await host.ask("photos", "ls")
    await settled()
    expect(service.posts).toBe(1)
    expect(await self()).toMatchObject({
      subscribed: true,
      lastFailure: { cause: expect.stringContaining(`answered ${status}`) },
    })
  })

  it("takes a new subscription from whoever knows the last one's secret, unless it was turned off", async () => {
    const { owner, host, subscribe, settled, service, self } = await setUp(store)
    const old = await subscribe(owner)
    old.refusals.push(410)
    await host.ask("photos", "ls")
    await settled()
    const fresh = service.subscribe((await owner.call("GET /push")).publicKey)
    const renew = ({ subscription: { keys } }) =>
      owner.call("POST /push/renewal", "", { oldAuth: keys.auth, subscription: fresh.subscription })
    await expect(renew(fresh)).rejects.toMatchObject({ code: "not_found" })
    await renew(old)
    expect(await self()).toMatchObject({ subscribed: true, lastFailure: null })
    await host.ask("photos", "ls")
    await eventually(kindsOf(fresh)).toEqual(["requests"])
    await owner.call("DELETE /push/subscription")
    await expect(renew(fresh)).rejects.toMatchObject({ code: "not_found" })
  })

  it("sends questions, failures and finished tasks, each by that device's own switch", async () => {
    const { site, owner, host, subscribe, settled } = await setUp(store)
    const partner = await site.signIn()
    const [mine, theirs] = [await subscribe(owner), await subscribe(partner)]
    const notify = { requests: false, finished: false }
    await partner.call("PATCH /devices/:id", theirs.id, { notify })

    const at = isoTime(site.clock.now())
    const question = { id: "q", agentId: "photos", runId: "run-1", createdAt: at, choices: [] }
    for (const happen of [
      () => host.ask("photos", "ls"),
      () => host.emit({ type: "question", question: { ...question, question: "Which bill?" } }),
      () => host.emit({ type: "question.closed", questionId: "q" }),
      () => host.emit(host.step("photos", "Done", { result: "done" })),
      () => host.report("photos", { attention: { kind: "failed", cause: "No model", at } }),
    ]) {
      await happen()
      await settled()
    }
    expect(kindsOf(mine)()).toEqual(["requests", "questions", "closed", "finished", "failures"])
    expect(theirs.notices).toMatchObject([
      { title: "photos has a question", body: "Which bill?" },
      { kind: "closed" },
      { title: "photos has failed", body: "No model" },
    ])
  })

  it("holds a notice back only for the device in use, and only while it may be answered there", async () => {
    const { site, owner, host, phone, subscribe, settled, look } = await setUp(store)
    const partner = await site.signIn()
    const [inUse, closed] = [await subscribe(owner), await subscribe(partner)]
    await look(phone)
    const [answered, left] = [await host.ask("photos", "one"), await host.ask("photos", "two")]
    await eventually(kindsOf(closed)).toEqual(["requests", "requests"])
    await owner.decide(answered.id, { allow: true })
    expect(inUse.notices).toEqual([])
    site.clock.skip(20_000)
    await settled()
    expect(inUse.notices).toMatchObject([{ request: { id: left.id } }])
  })

  it("tells of a finished task unless the app is known to have shown it", async () => {
    const { site, owner, host, phone, subscribe, settled, look } = await setUp(store)
    const browser = await subscribe(owner)
    const finish = () => host.emit(host.step("photos", "Done", { result: "done" }))
    await look(phone)
    await finish()
    await owner.call("GET /me")
    await look(phone)
    site.clock.skip(20_000)
    await settled()
    expect(browser.notices).toEqual([])
    // The phone has lost its network, and pings no more.
    await finish()
    site.clock.skip(20_000)
    await eventually(kindsOf(browser)).toEqual(["finished"])
  })

  it("tries again after a failure and a restart, with the same keys, and shows the failure meanwhile", async () => {
    const { site, owner, host, subscribe, settled, failed, self } = await setUp(store)
    const browser = await subscribe(owner)
    browser.refusals.push(...Array(100).fill(503))
    await host.ask("photos", "ls")
    await failed()
    const lastFailure = { cause: "The push service answered 503." }
    expect(await self()).toMatchObject({ subscribed: true, lastFailure })
    expect(await host.call("GET /host/notifications")).toMatchObject({
      isPro: true,
      devices: [{ on: true, lastFailure }],
      address: null,
    })
    await site.relay.close()
    browser.refusals.length = 0
    await site.restart({ port: 0, downFor: MINUTE })
    owner.url = site.url
    await settled()
    expect(kindsOf(browser)()).toEqual(["requests"])
    expect((await self()).lastFailure).toBeNull()
  })

  it("gives up when the request expires", async () => {
    const { site, owner, host, subscribe, failed } = await setUp(store)
    const browser = await subscribe(owner)
    browser.refusals.push(...Array(100).fill(500))
    await host.ask("photos", "ls")
    await failed()
    await site.restart({ downFor: 10 * MINUTE })
    await eventually(() => site.query("select id from notices")).toEqual([])
    expect(browser.notices).toEqual([])
  })

  it.each([404, 410])("ends a subscription that is answered %i", async (status) => {
    const { owner, host, subscribe, settled, service, self } = await setUp(store)
    ;(await subscribe(owner)).refusals.push(status)
    await host.ask("photos", "ls")
    await settled()
    await host.ask("photos", "ls")
    await settled()
    expect(service.posts).toBe(1)
    expect(await self()).toMatchObject({
      subscribed: false,
      lastFailure: { cause: expect.stringContaining("Turn notifications on again") },
    })
  })

  it("sends nothing without Pro, nor to a device that was signed out", async () => {
    const { site, owner, host, subscribe, settled, service } = await setUp(store)
    const lost = await subscribe(await site.signIn())
    await owner.call("DELETE /devices/:id", lost.id)
    await host.ask("photos", "ls")
    const mine = await subscribe(owner)
    await owner.call("PUT /me/pro", "", { active: false })
    await host.ask("photos", "ls")
    await settled()
    expect(service.posts).toBe(0)
    await expect(owner.call("PUT /push/subscription", "", mine.subscription)).rejects.toMatchObject(
      {
        code: "pro_required",
      },
    )
  })

  it("sends a test, and names the cause when that fails", async () => {
    const { site, owner, subscribe } = await setUp(store)
    const test = () => owner.call("POST /push/test", "", { to: "device" })
    await expect(test()).rejects.toThrow("This device's notifications are off")
    const browser = await subscribe(owner)
    browser.refusals.push(403)
    await expect(test()).rejects.toThrow("The push service answered 403 (BadJwtToken).")
    await test()
    await site.signIn()
    await eventually(kindsOf(browser)).toEqual(["test", "joined"])
  })

  it("posts only to public HTTPS addresses unless told otherwise", async () => {
    const { site, owner, subscribe, service } = await setUp(store)
    const { subscription } = await subscribe(owner)
    const put = (fields) => owner.call("PUT /push/subscription", "", { ...subscription, ...fields })
    await expect(put({ keys: { ...subscription.keys, p256dh: "B".repeat(87) } })).rejects.toThrow(
      "Not a valid key",
    )

    await site.restart({
      port: 0,
      env: { ...site.options.env, REINS_PUSH_ALLOW_PRIVATE: undefined },
    })
    owner.url = site.url
    await expect(owner.call("POST /push/test", "", { to: "device" })).rejects.toThrow(
      "not a public HTTPS",
    )
    for (const name of [
      "127.0.0.1",
      "localhost",
      "app.localhost.",
      "[::1]",
      "[::ffff:127.0.0.1]",
      "2130706433",
    ]) {
      const endpoint = `https://${name}:${service.port}/`
      await expect(put({ endpoint }), name).rejects.toThrow("not a public HTTPS address")
    }
    expect(service.posts).toBe(0)
  })

  it("tries the push address again too, and tells it no content", async () => {
    const bodies = []
    const receiver = createServer(async (request, response) => {
      response.statusCode = bodies.push(JSON.parse(await text(request))) === 1 ? 502 : 200
      response.end()
    })
    await once(receiver.listen(0, "127.0.0.1"), "listening")
    onTestFinished(() => void receiver.close())
    const logged = vi.spyOn(console, "error").mockImplementation(() => {})
    onTestFinished(() => logged.mockRestore())
    const REINS_PUSH_URL = `http://127.0.0.1:${receiver.address().port}/reins`
    const { site, owner, host, phone, settled, look } = await setUp(store, { REINS_PUSH_URL })

    await look(phone)
    const request = await host.ask("photos", "secret")
    site.clock.skip(20_000)
    await settled()
    await phone.close()
    await owner.decide(request.id, { allow: true })
    const attention = { kind: "paused", cause: "secret", at: isoTime(site.clock.now()) }
    await host.report("photos", { attention })
    site.clock.skip(20_000)
    await settled()
    const asking = { requestId: request.id, expiresAt: request.expiresAt }
    expect(bodies).toMatchObject([asking, asking, { kind: "failures", title: "photos has paused" }])
    await host.ask("photos", "secret")
    site.clock.skip(20_000)
    await settled()
    site.clock.skip(10 * MINUTE)
    await eventually(() => bodies.at(-1).kind).toBe("missed")
    expect(JSON.stringify(bodies)).not.toContain("secret")
    expect(logged.mock.calls.join()).toContain("REINS_PUSH_URL failed: it answered 502")
  })
})

it.each(STORES.filter((store) => store === "postgres"))(
  "two relays on %s send each notice once",
  async (store) => {
    const { site, owner, host, phone, subscribe, settled, look } = await setUp(store)
    await site.startRelay()
    const browser = await subscribe(owner)
    await look(phone)
    for (let n = 0; n < 10; n++) await host.ask("photos", `echo ${n}`)
    site.clock.skip(20_000)
    await settled()
    expect(browser.notices).toHaveLength(10)
  },
)
