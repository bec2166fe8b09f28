import { once } from "node:events"
import { connect, createServer } from "node:net"
import { LIMITS } from "@reins/protocol"
import { describe, expect, it, onTestFinished, vi } from "vitest"
import { household, MINUTE, Owner, Site, STORES } from "../testing/site.test-support"
import { migrationsFor } from "./migrations"

/** A way to the database that can be cut, as it is for a relay that dies. */
async function cuttable(databaseUrl) {
  const url = new URL(databaseUrl)
  const target = { host: url.hostname, port: Number(url.port || 5432) }
  const sockets = new Set()
  let open = true
  const server = createServer((near) => {
    if (!open) return near.destroy()
    const far = connect(target)
    for (const socket of [near, far]) sockets.add(socket.on("error", () => {}))
    near.pipe(far).pipe(near)
  })
  await once(server.listen(0, "127.0.0.1"), "listening")
  onTestFinished(() => void server.close())
  url.host = `127.0.0.1:${server.address().port}`
  const cut = () => {
    open = false
    for (const socket of sockets) socket.destroy()
  }
  return { url: url.href, cut, mend: () => (open = true) }
}

describe.each(STORES.filter((store) => store === "postgres"))("several relays on %s", (store) => {
  it("carry everything between a phone on one and its host on another", async () => {
    const { site, owner, host } = await household(store)
    const other = new Owner((await site.startRelay()).localUrl, owner.token)
    const phone = await other.connect()
    phone.send([
      { type: "resume", agentId: "photos", lastSeq: 0 },
      { type: "message", agentId: "photos", text: "Hello" },
    ])
    await host.link.next("instruction")
    const request = await host.ask("photos", "ls", {
      preview: { kind: "text", body: "😀".repeat(LIMITS.previewBytes / 4) },
    })
    expect((await phone.next("request.new")).request).toEqual(request)
    for (let seq = 1; seq <= 50; seq++) await host.emit(host.step("photos", "x"))
    for (let seq = 1; seq <= 50; seq++) expect((await phone.next("step")).step.seq).toBe(seq)
    phone.send({ type: "stop", agentId: "photos" })
    await host.link.next("stop")
    await owner.call("POST /auth/signout")
    expect(await phone.closed).toBe(4401)
  })

  it("agree on one winner when they race", async () => {
    const { site, owner, host } = await household(store)
    const other = new Owner((await site.startRelay()).localUrl, owner.token)
    const winners = []
    for (let round = 0; round < 20; round++) {
      const { id } = await host.ask("photos", "ls")
      const answers = await Promise.allSettled([
        owner.decide(id, { allow: true }),
        other.decide(id, { allow: false }),
      ])
      const won = answers.filter(({ status }) => status === "fulfilled")
      expect(won).toHaveLength(1)
      winners.push({ requestId: id, status: won[0].value.status })
    }
    await host.report("photos")
    expect(host.link.all("decision")).toMatchObject(winners)
    expect(await owner.agent("photos")).toMatchObject({ pendingCount: 0, askedCount: 20 })
  })

  it("take over from one that dies, which rejoins when its database is back", async () => {
    const logged = vi.spyOn(console, "error").mockImplementation(() => {})
    onTestFinished(() => logged.mockRestore())
    const site = await Site.open(store)
    const owner = await site.signIn()
    const line = await cuttable(site.options.env.DATABASE_URL)
    const doomed = await site.startRelay({ env: { DATABASE_URL: line.url } })
    const host = Object.assign(await owner.pairHost(site.clock), { url: doomed.localUrl })
    await host.hello()
    await host.report("photos")
    const { id } = await host.ask("photos", "ls")
    const phone = await owner.connect()

    line.cut()
    await host.link.closed
    await phone.next("agent.status", ({ agent }) => agent.status === "offline")
    const health = async () => (await fetch(`${doomed.localUrl}/health`)).status
    expect(await health()).toBe(503)
    site.clock.skip(10 * MINUTE)
    await phone.next("request.updated", ({ request }) => request.status === "expired")

    line.mend()
    await expect.poll(health, { timeout: 30_000 }).toBe(200)
    expect((await host.hello({ pendingIds: [id] })).orders).toMatchObject([{ status: "expired" }])
    await phone.next("agent.status", ({ agent }) => agent.status === "running")
  })

  it("start at the same moment on an empty database", async () => {
    const site = await Site.open(store)
    await site.relay.close()
    await site.query("drop schema public cascade")
    await site.query("create schema public")
    await Promise.all([site.startRelay(), site.startRelay(), site.startRelay()])
    expect(await site.query("select version from format")).toEqual([
      { version: migrationsFor("postgres").length },
    ])
  })
})

it("says why it cannot use DATABASE_URL, without the password", async () => {
  const closed = createServer()
  await once(closed.listen(0, "127.0.0.1"), "listening")
  const DATABASE_URL = `postgres://me:hidden@127.0.0.1:${closed.address().port}/reins`
  await once(closed.close(), "close")
  const { message } = await Site.open("sqlite", { env: { DATABASE_URL } }).catch((error) => error)
  expect(message).toMatch(/DATABASE_URL.*ECONNREFUSED/)
  expect(message).not.toContain("hidden")
  await expect(Site.open("sqlite", { env: { DATABASE_URL: "mysql://x" } })).rejects.toThrow(
    "DATABASE_URL: Expected",
  )
})
