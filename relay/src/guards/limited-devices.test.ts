import { fromPhoneSchema } from "@reins/protocol"
import { describe, expect, it } from "vitest"
import { call } from "../../../e2e/support/bearer"
import { FRAME_ACCESS, ROUTE_ACCESS } from "../core/access"
import { admit } from "../devices/admit"
import { ROUTES_BY_ROLE } from "../http/api"
import { household, Owner, STORES } from "../testing/site.test-support"

const DRAFT = { actionType: "shell_command", pattern: "ls *" }
const SANDBOXED = {
  scene: { home: "/home/owner", folder: "/home/owner/house", sandbox: "overlay" },
}

const codeOf = (promise) =>
  promise.then(
    () => "accepted",
    ({ code }) => code,
  )

/** `photos` is the parent's, and all of its text says "private". `homework` is the child's. */
async function family(store, approve = false) {
  const { site, owner, host, phone } = await household(store)
  await host.report("homework")
  host.replyToCalls(() => ({ output: { ok: true } }))
  const access = { agentIds: ["homework"], approve }
  const { code } = await owner.call("POST /pairing", "", { target: "device", access })
  const { token } = await call(site.url, "POST /pairing/device", { input: { code, name: "Kid" } })
  const child = new Owner(site.url, token)
  const deviceId = (await child.call("GET /devices")).items[0].id
  const furnish = async (agentId, text) => {
    const rule = await owner.call("POST /agents/:id/rules", agentId, { ...DRAFT, pattern: text })
    const request = await host.ask(agentId, `echo ${text}`)
    await host.ask(agentId, `echo ${text}`, { closeCause: "timed_out" })
    const question = host.question(agentId, text)
    await host.emit(host.step(agentId, text), { type: "question", question })
    phone.send({ type: "message", agentId, id: `to-${agentId}`, text })
    await phone.next("message.sending")
    await host.receipt(`to-${agentId}`)
    return { agents: agentId, requests: request.id, questions: question.id, rules: rule.id }
  }
  return { site, owner, host, phone, child, deviceId, furnish }
}

describe.each(STORES)("a limited device on %s", (store) => {
  it("is declared for on every route and frame, and what is not declared is closed", async () => {
    expect(Object.keys(ROUTE_ACCESS).sort()).toEqual(Object.keys(ROUTES_BY_ROLE.owner).sort())
    expect(Object.keys(FRAME_ACCESS).sort()).toEqual(
      fromPhoneSchema.options.map(({ shape }) => shape.type.value).sort(),
    )
    await expect(admit(undefined, { userId: "u" }, undefined)).rejects.toThrow("No device may")
  })

  it("gets nothing of the other agents from any route or frame, and changes nothing", async () => {
    const { site, owner, host, child, furnish } = await family(store)
    const socket = await child.connect()
    const [theirs, own] = [await furnish("photos", "private"), await furnish("homework", "sums")]
    const other = await owner.pairHost(site.clock)
    await owner.call("PATCH /hosts/:id", other.id, { name: "private computer" })
    const display = await site.pairDisplay(undefined, "private display")
    const parent = (await owner.call("GET /devices")).items.find(({ current }) => current)
    await owner.call("PATCH /devices/:id", parent.id, { name: "private phone" })
    const shared = { hosts: host.id, displays: display.id, devices: parent.id }
    await owner.call("GET /push")
    const before = await site.dump()

    const [found, expected] = [{}, {}]
    for (const [route, who] of Object.entries(ROUTE_ACCESS)) {
      const ask = (ids) => child.call(route, { ...shared, ...ids }[/(\w+)\/:id/.exec(route)?.[1]])
      if (who === "device") {
        if (route.startsWith("GET")) expect(JSON.stringify(await ask(own))).not.toContain("private")
        continue
      }
      found[route] = await codeOf(ask(theirs))
      expected[route] = who === "owner" ? "forbidden" : "not_found"
      if (who === "agent" && !route.startsWith("GET")) continue
      const code = await codeOf(ask(own))
      found[`${route} for its own`] = ["forbidden", "not_found"].includes(code) ? code : "admitted"
      expected[`${route} for its own`] = who === "agent" ? "admitted" : "forbidden"
    }
    expect(found).toEqual(expected)

    const frames = [
      { type: "decision", requestId: theirs.requests, allow: true },
      { type: "decision", requestId: own.requests, allow: true },
      { type: "message", agentId: "photos", text: "Hello" },
      { type: "message.interrupt", id: "to-photos" },
      { type: "message.takeBack", id: "to-photos" },
      { type: "message.takeBack", id: "to-homework" },
      { type: "stop", agentId: "photos" },
      { type: "resume", agentId: "photos", lastSeq: 0 },
    ]
    const guarded = Object.keys(FRAME_ACCESS).filter((type) => FRAME_ACCESS[type] !== "device")
    expect(new Set(frames.map(({ type }) => type))).toEqual(new Set(guarded))
    for (const frame of frames) {
      socket.send(frame)
      expect((await socket.next("error")).code).toMatch(/forbidden|not_found/)
    }
    const [me] = (await child.call("GET /devices")).items
    for (const [id, patch] of [
      [me.id, { access: null }],
      [me.id, { name: "Mum" }],
      [parent.id, { notify: { requests: false } }],
    ]) {
      expect(await codeOf(child.call("PATCH /devices/:id", id, patch))).toBe("forbidden")
    }
    expect(await site.dump()).toEqual(before)

    const later = await child.connect()
    await later.next("request.new")
    for (const { frames } of [socket, later]) {
      const heard = JSON.stringify(frames.filter(({ type }) => type !== "error"))
      expect(heard).not.toMatch(/private|photos/)
      expect(heard).toContain("echo sums")
    }
    await child.call("POST /auth/signout", "", { stops: [{ agentId: "photos" }] })
    expect((await owner.agent("photos")).stopRequestedAt).toBeNull()
  })

  it("that may approve never allows a purchase or an unconfined command, or saves a rule", async () => {
    const { host, child } = await family(store, true)
    for (const [target, fields] of [
      ["shop.example", { actionType: "purchase" }],
      ["ls", { ...SANDBOXED, unconfined: true }],
      ["sudo ls", SANDBOXED],
      ["cat ~/.ssh/id_ed25519", SANDBOXED],
      ["agent:photos", { actionType: "message_send" }],
    ]) {
      const { id } = await host.ask("homework", target, fields)
      expect(await codeOf(child.decide(id, { allow: true }))).toBe("forbidden")
      expect(await child.decide(id, { allow: false })).toMatchObject({ status: "denied" })
    }
    const { id } = await host.ask("homework", "ls", SANDBOXED)
    expect(await codeOf(child.decide(id, { allow: true, ruleDraft: DRAFT }))).toBe("forbidden")
    expect(await child.decide(id, { allow: true })).toMatchObject({ device: { name: "Kid" } })
  })

  it("gains and loses agents at once, on a socket that is open", async () => {
    const { owner, host, child, deviceId } = await family(store)
    const socket = await child.connect()
    await socket.next("snapshot")
    socket.send({ type: "resume", agentId: "homework", lastSeq: 0 })
    await host.emit(host.step("homework", "sums"))
    await socket.next("step")

    const access = { agentIds: ["photos"], approve: true }
    expect(await owner.call("PATCH /devices/:id", deviceId, { access })).toMatchObject({ access })
    expect(await socket.next("snapshot")).toMatchObject({ access, agents: [{ id: "photos" }] })
    await host.emit(host.step("homework", "private"))
    await host.ask("homework", "private")
    await host.ask("photos", "ls")
    expect((await socket.next("request.new")).request.target).toBe("ls")
    expect(JSON.stringify(socket.frames)).not.toContain("private")

    await owner.call("PATCH /devices/:id", deviceId, { access: null })
    const { code } = await child.call("POST /pairing", "", { target: "device" })
    await expect(child.call("PATCH /devices/:id", deviceId, { access })).rejects.toThrow("another")
    await owner.call("PATCH /devices/:id", deviceId, { access })
    const join = call(child.url, "POST /pairing/device", { input: { code, name: "Spare" } })
    expect(await codeOf(join)).toBe("wrong_code")
  })
})
