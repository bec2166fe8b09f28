import { readdirSync, readFileSync, statSync } from "node:fs"
import { join } from "node:path"
import { isoTime } from "@reins/protocol"
import { describe, expect, it } from "vitest"
import { household, STORES } from "../testing/site.test-support"

describe.each(STORES)("several agents on %s", (store) => {
  it("never share a name on one computer", async () => {
    const { site, owner, host } = await household(store)
    const rename = (id, name) => owner.call("PATCH /agents/:id", id, { name })
    await host.report("bills")
    await expect(rename("bills", "Ｐhotos")).rejects.toMatchObject({ code: "name_taken" })
    await rename("bills", "Shop")
    await host.report("shop")
    await host.report("photos-anew", { handle: "photos" })
    const elsewhere = await owner.pairHost(site.clock)
    await elsewhere.hello()
    await elsewhere.report("far", { handle: "photos" })
    const { items } = await owner.call("GET /agents")
    expect(Object.fromEntries(items.map(({ id, name }) => [id, name]))).toEqual({
      photos: "photos 2",
      bills: "Shop",
      shop: "shop 2",
      "photos-anew": "photos",
      far: "photos",
    })
  })

  it("show what needs attention until it is dismissed, and then the next thing", async () => {
    const { site, owner, host } = await household(store)
    const attention = { kind: "paused", cause: "Three denials", at: isoTime(site.clock.now()) }
    await host.report("photos", { attention })
    expect(await owner.agent("photos")).toMatchObject({ attention })
    await owner.call("DELETE /agents/:id/attention", "photos")
    await host.report("photos", { attention, activity: "Paused" })
    expect(await owner.agent("photos")).not.toHaveProperty("attention")
    await host.report("photos", {
      attention: { ...attention, at: isoTime(site.clock.now() + 1000) },
    })
    expect(await owner.agent("photos")).toHaveProperty("attention")
  })

  it("list their schedules while the computer is offline", async () => {
    const { owner, host } = await household(store)
    const when = { cron: "0 9 * * 5", timeZone: "UTC", nextAt: null, paused: false, last: null }
    const schedules = [{ id: "s", agentId: "photos", task: "Shop", version: 0, ...when }]
    await host.report("photos", { schedules })
    await host.link.close()
    expect((await owner.call("GET /agents/:id/schedules", "photos")).items).toEqual(schedules)
  })

  it("stream a command's output beside the model's words", async () => {
    const { host, phone } = await household(store)
    phone.send({ type: "resume", agentId: "photos", lastSeq: 0 })
    await host.emit(host.step("photos", "First"))
    await phone.next("step")
    const drafts = [undefined, "a", "b"].map((callId) => ({
      type: "step.draft",
      agentId: "photos",
      text: "So far",
      callId,
    }))
    await expect
      .poll(async () => {
        await host.emit(...drafts, host.step("photos", "Done", { callId: "b" }))
        return new Set(phone.all("step.draft").map(({ callId }) => callId))
      })
      .toEqual(new Set([undefined, "a"]))
  })

  it("are deleted without complaints about the events that were on their way", async () => {
    const { owner, host } = await household(store)
    const { id: requestId } = await host.ask("photos", "ls")
    await owner.call("DELETE /agents/:id", "photos")
    await host.emit(host.step("photos", "Last"), {
      type: "request.closed",
      requestId,
      cause: "stopped",
    })
    const types = host.link.frames.map(({ type }) => type)
    expect(types.filter((type) => /forget|stop|error/.test(type))).toEqual(["forget", "stop"])
  })
})

it("leaves none of a deleted agent's text in the relay's files, and gives the space back", async () => {
  const { site, owner, host, phone } = await household("sqlite")
  await host.report("diary", { activity: "SECRET" })
  await owner.call("POST /agents/:id/rules", "diary", { actionType: "other", pattern: "SECRET" })
  phone.send({ type: "message", agentId: "diary", text: "SECRET" })
  await host.link.next("instruction")
  await host.ask("diary", "SECRET")
  await host.emit({ type: "question", question: host.question("diary", "SECRET") })
  const pair = (_, n) => [
    host.step("diary", "SECRET ".repeat(1 + (n % 200))),
    host.step("photos", "Stays"),
  ]
  await host.emit(...Array.from({ length: 3000 }, pair).flat())

  const { dataFolder } = site.options
  const files = () =>
    readdirSync(dataFolder)
      .filter((name) => /\.db(-wal)?$/.test(name))
      .map((name) => join(dataFolder, name))
  const size = () => files().reduce((total, file) => total + statSync(file).size, 0)
  const before = size()
  await owner.call("DELETE /agents/:id", "diary")
  await expect.poll(() => site.query("select * from erasures"), { timeout: 30_000 }).toEqual([])
  expect(files().filter((file) => readFileSync(file).includes("SECRET"))).toEqual([])
  expect(size()).toBeLessThan(before / 2)
  expect(
    (await owner.call("GET /agents/:id/steps", "photos", { order: "desc" })).items[0].seq,
  ).toBe(3000)
})
