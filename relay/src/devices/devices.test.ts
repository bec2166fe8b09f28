import { copyFileSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { isoTime } from "@reins/protocol"
import { describe, expect, it, onTestFinished } from "vitest"
import { Keeper } from "../keeper/keeper"
import { call } from "../../../e2e/support/bearer"
import { household, MINUTE, Owner, scratchFolder, Site, STORES } from "../testing/site.test-support"

const SIGNED_OUT = { status: 401 }
const listOf = async (owner) => (await owner.call("GET /devices")).items
const newCode = async (owner, target = "device") =>
  (await owner.call("POST /pairing", "", { target })).code

async function joinWith(site, code, name = "Sam's phone") {
  const { token } = await call(site.url, "POST /pairing/device", { input: { code, name } })
  const device = new Owner(site.url, token)
  return Object.assign(device, { id: (await listOf(device)).find(({ current }) => current).id })
}

async function keeperOf({ options }) {
  const keeper = await Keeper.open(options.dataFolder, options.env)
  onTestFinished(() => keeper.close())
  return keeper
}

describe.each(STORES)("devices on %s", (store) => {
  it("adds one by a code that works once, and tells the others", async () => {
    const { site, owner, phone } = await household(store)
    const code = await newCode(owner)
    await expect(joinWith(site, code, "\u200b")).rejects.toThrow("Enter a name that can be seen")
    const { id } = await joinWith(site, code)
    await phone.next("devices.changed", ({ joined }) => joined?.id === id)
    await expect(joinWith(site, code)).rejects.toMatchObject({ code: "wrong_code" })
    await expect(joinWith(site, await newCode(owner, "host"))).rejects.toThrow("pairing a host")
    await joinWith(site, await newCode(owner), "SAM'S  PHONE")
    expect((await listOf(owner)).map(({ name }) => name).sort()).toEqual([
      "SAM'S  PHONE 2",
      "Sam's phone",
      "Unnamed device",
    ])
  })

  it("names the device that answers, by its name at that time", async () => {
    const { site, owner, host } = await household(store)
    const partner = await joinWith(site, await newCode(owner))
    const socket = await partner.connect()
    await expect(
      owner.call("PATCH /devices/:id", partner.id, { name: "unnamed device" }),
    ).rejects.toMatchObject({ code: "name_taken" })
    await owner.call("PATCH /devices/:id", partner.id, { name: "Sam" })
    const request = await host.ask("photos", "ls")
    socket.send({ type: "decision", requestId: request.id, allow: true })
    expect((await host.link.next("decision")).device).toEqual({ id: partner.id, name: "Sam" })
  })

  it("records the last use", async () => {
    const { site, owner } = await household(store)
    const partner = await joinWith(site, await newCode(owner))
    site.clock.skip(60 * MINUTE)
    const now = isoTime(site.clock.now())
    const usedSince = async () =>
      (await listOf(owner)).find(({ current }) => !current).lastUsedAt >= now
    expect(await usedSince()).toBe(false)
    await partner.connect()
    await expect.poll(usedSince, { timeout: 30_000 }).toBe(true)
  })

  it("cuts off a lost phone, its socket and the codes that it made", async () => {
    const { site, owner } = await household(store)
    const lost = await joinWith(site, await newCode(owner))
    const [socket, code] = [await lost.connect(), await newCode(lost)]
    const stranger = await site.signIn("stranger@example.com")
    await expect(stranger.call("DELETE /devices/:id", lost.id)).rejects.toThrow("No such device")
    await owner.call("DELETE /devices/:id", lost.id)
    expect(await socket.closed).toBe(4401)
    await expect(lost.call("GET /agents")).rejects.toMatchObject(SIGNED_OUT)
    await expect(joinWith(site, code)).rejects.toMatchObject({ code: "wrong_code" })
  })

  it("signs out all the others, and leaves computers and displays", async () => {
    const { site, owner, host } = await household(store)
    const [other, display] = [await site.signIn(), await site.pairDisplay()]
    await owner.call("DELETE /devices")
    await expect(other.call("GET /me")).rejects.toMatchObject(SIGNED_OUT)
    expect(await listOf(owner)).toMatchObject([{ current: true }])
    expect((await host.call("GET /host/displays")).items).toMatchObject([{ id: display.id }])
  })

  it("carries out the Stops that come with a sign-out", async () => {
    const { owner, host } = await household(store)
    const stops = ["gone", "photos"].map((agentId) => ({ agentId, runId: "run-1" }))
    await owner.call("POST /auth/signout", "", { stops })
    expect(await host.link.next("stop")).toMatchObject({ agentId: "photos", runId: "run-1" })
    await expect(owner.call("GET /me")).rejects.toMatchObject(SIGNED_OUT)
  })

  it("lets the relay's keeper sign out the only phone, and let a new one in", async () => {
    const { site, owner, phone } = await household(store)
    const keeper = await keeperOf(site)
    const [lost] = await keeper.devices()
    expect(lost).toMatchObject({ name: "Unnamed device", email: "owner@example.com" })
    await keeper.signOut([lost.id])
    expect(await phone.closed).toBe(4401)
    await expect(owner.call("GET /me")).rejects.toMatchObject(SIGNED_OUT)
    const next = await joinWith(site, (await keeper.deviceCode("Owner@example.com")).code)
    expect(await next.agent("photos")).toMatchObject({ status: "running" })
  })

  it("deletes the account only with a fresh code made for that", async () => {
    const { site, owner } = await household(store)
    const remove = (input) => owner.call("DELETE /me", "", input)
    await expect(remove()).rejects.toThrow("takes the code that POST /me/delete-code sends")
    await call(site.url, "POST /auth/code", { input: { email: "owner@example.com" } })
    await expect(remove({ code: site.lastCode() })).rejects.toMatchObject({ code: "code_expired" })
    await owner.call("POST /me/delete-code")
    site.clock.skip(10 * MINUTE)
    await expect(remove({ code: site.lastCode() })).rejects.toMatchObject({ code: "code_expired" })
    await site.deleteAccount(owner)
    await expect(owner.call("GET /me")).rejects.toMatchObject(SIGNED_OUT)
  })

  it("keeps two displays from sharing a name", async () => {
    const { site, owner } = await household(store)
    const [kitchen, hall] = [await site.pairDisplay(undefined, "Kitchen"), await site.pairDisplay()]
    const taken = { code: "name_taken", message: "Another display is called Kitchen" }
    const rename = (display, name) => owner.call("PATCH /displays/:id", display.id, { name })
    await expect(site.pairDisplay(undefined, "kit\u200bchen ")).rejects.toMatchObject(taken)
    await expect(rename(hall, "KITCHEN")).rejects.toMatchObject(taken)
    await expect(rename(hall, "\u3164")).rejects.toMatchObject({ code: "bad_input" })
    await rename(kitchen, "kitchen")
    expect((await owner.call("GET /displays")).items[0].name).toBe("kitchen")
  })
})

it("lists the last release's tokens as devices, and numbers its displays of one name", async () => {
  const fixture = (name) => join(import.meta.dirname, "../storage/fixtures", name)
  const { answers } = JSON.parse(readFileSync(fixture("format-1.json"), "utf8"))
  const dataFolder = scratchFolder()
  copyFileSync(fixture("format-1.db"), join(dataFolder, "relay.db"))
  await Site.prototype.query.call(
    { options: { dataFolder } },
    `insert into displays (id, "userId", name, "pairedAt")
     select 'twin', "userId", upper(name), "pairedAt" + 1 from displays`,
  )
  const site = await Site.open("sqlite", { dataFolder })
  const owner = new Owner(site.url, answers.find(({ route }) => route === "GET /me").token)
  const [device] = await listOf(owner)
  expect(device).toMatchObject({ name: "Unnamed device 1", current: true, createdAt: null })
  const [first, twin] = (await owner.call("GET /displays")).items
  expect(twin.name).toBe(`${first.name.toUpperCase()} (2)`)
  await owner.call("DELETE /devices/:id", device.id)
  await expect(owner.call("GET /me")).rejects.toMatchObject(SIGNED_OUT)
})
