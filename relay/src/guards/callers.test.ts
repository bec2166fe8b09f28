import { once } from "node:events"
import { fromHostSchema, fromPhoneSchema, isoTime } from "@reins/protocol"
import { describe, expect, it } from "vitest"
import WebSocket from "ws"
import { ROUTES_BY_ROLE } from "../http/api"
import { call } from "../../../e2e/support/bearer"
import { Client, socketTo } from "../../../e2e/support/client"
import { household, Site, STORES } from "../testing/site.test-support"

const DRAFT = { actionType: "shell_command", pattern: "ls *" }
const NOTE = { kind: "note", payload: { text: "Hello" } }

/** An account with one of everything, and one caller of each kind. */
async function furnish(store) {
  const { site, owner, host, phone } = await household(store)
  const display = await site.pairDisplay()
  const rule = await owner.call("POST /agents/:id/rules", "photos", DRAFT)
  const request = await host.ask("photos", "ls")
  const question = host.question("photos", "private")
  await host.emit(host.step("photos", "private"), { type: "question", question })
  phone.send({ type: "message", agentId: "photos", id: "m", text: "private" })
  await phone.next("message.sending")
  // Far enough from its deadline that it cannot fail in the middle of a test.
  await host.receipt("m")
  await owner.call("PUT /displays/:id/item", display.id, NOTE)

  const revoked = await site.signIn()
  await revoked.call("POST /auth/signout")
  const stranger = await site.signIn("stranger@example.com")
  const [strangersHost, siblingHost] = [
    await stranger.pairHost(site.clock),
    await owner.pairHost(site.clock),
  ]
  for (const other of [strangersHost, siblingHost]) await other.hello()
  await strangersHost.report("theirs")
  await siblingHost.report("sibling")
  const ids = {
    agents: "photos",
    hosts: host.id,
    requests: request.id,
    rules: rule.id,
    questions: question.id,
    devices: (await owner.call("GET /devices")).items[0].id,
    displays: display.id,
  }
  return { site, owner, host, phone, display, revoked, stranger, strangersHost, siblingHost, ids }
}

function inputFor(route, ids) {
  if (route.startsWith("GET")) return undefined
  if (route.endsWith("/item"))
    return route.includes("/host/") ? { agentId: "theirs", content: NOTE } : NOTE
  return {
    ...DRAFT,
    drafts: [DRAFT],
    ruleIds: [ids.rules],
    allow: true,
    name: "Name",
    task: "Task",
    text: "Answer",
  }
}

const codeOf = (promise) =>
  promise.then(
    () => "accepted",
    ({ code }) => code,
  )
const typesOf = (schema) => schema.options.map(({ shape }) => shape.type.value).sort()

describe.each(STORES)("callers on %s", (store) => {
  it("turns every route away from everyone it is not for, changing nothing", async () => {
    const { site, ids, ...callers } = await furnish(store)
    const before = await site.dump()
    const [found, expected] = [{}, {}]
    for (const [role, routes] of Object.entries(ROUTES_BY_ROLE)) {
      for (const route of Object.keys(routes)) {
        const cases = [
          ["nobody", undefined, "unauthorized"],
          ["a made-up token", "x".repeat(43), "unauthorized"],
          ["a revoked token", callers.revoked.token, "unauthorized"],
          ...Object.keys(ROUTES_BY_ROLE)
            .filter((other) => other !== role)
            .map((other) => [other, callers[other].token, "forbidden"]),
        ]
        if (route.includes(":id")) {
          const outsider = role === "host" ? callers.strangersHost : callers.stranger
          cases.push(["another account", outsider.token, "not_found"])
          if (role === "host") cases.push(["another host", callers.siblingHost.token, "not_found"])
        }
        const id = ids[/(\w+)\/:id/.exec(route)?.[1]]
        for (const [who, token, code] of cases) {
          expected[`${route} by ${who}`] = code
          found[`${route} by ${who}`] = await codeOf(
            call(site.url, route, { id, token, input: inputFor(route, ids) }),
          )
        }
      }
    }
    expect(found).toEqual(expected)
    expect(callers.host.link.all("call")).toEqual([])
    await expect(
      callers.stranger.call("POST /agents/:id/rules/copy", "theirs", { ruleIds: [ids.rules] }),
    ).rejects.toThrow("No such rule")
    for (const list of ["GET /hosts", "GET /agents", "GET /displays"]) {
      const listed = (await callers.stranger.call(list)).items.map(({ id }) => id)
      expect(listed.filter((id) => Object.values(ids).includes(id))).toEqual([])
    }
    expect(await site.dump()).toEqual(before)
  })

  it("opens each socket only to its own kind of token", async () => {
    const { site, owner, host, display, revoked } = await furnish(store)
    const statusOf = async (path, token) =>
      (await once(socketTo(site.url, path, token), "error"))[0].message.slice(-3)
    for (const path of ["/ws", "/host/ws"]) {
      expect([await statusOf(path), await statusOf(path, revoked.token)]).toEqual(["401", "401"])
      expect(await statusOf(`${path}?token=${owner.token}`)).toBe("401")
    }
    expect([
      await statusOf("/ws", host.token),
      await statusOf("/host/ws", owner.token),
      await statusOf("/host/ws", display.token),
    ]).toEqual(["403", "403", "403"])

    const browser = ({ token }) =>
      new Client(
        new WebSocket(`${site.url.replace("http", "ws")}/ws`, ["reins", `bearer.${token}`]),
      )
    const signedIn = browser(owner)
    await signedIn.next("snapshot")
    expect(signedIn.socket.protocol).toBe("reins")
    expect(await browser(revoked).closed).toBe(4401)
  })

  it("obeys a phone's frames from the owner only, and a host's from that host only", async () => {
    const { site, host, phone, display, stranger, strangersHost, siblingHost, ids } =
      await furnish(store)
    const [agentId, requestId, at] = ["photos", ids.requests, isoTime(site.clock.now())]
    const phoneFrames = [
      { type: "decision", requestId, allow: true, ruleDraft: DRAFT },
      { type: "message", agentId, text: "Hello" },
      { type: "message.interrupt", id: "m" },
      { type: "message.takeBack", id: "m" },
      { type: "stop", agentId },
      { type: "resume", agentId, lastSeq: 0 },
    ]
    const hostFrames = [
      { type: "agent.retired", agentId },
      host.step(agentId, "forged"),
      { type: "step.draft", agentId, text: "forged" },
      { type: "request", request: host.request(agentId, "forged") },
      { type: "request.closed", requestId, cause: "stopped" },
      { type: "request.madeGood", requestId },
      { type: "request.covered", requestId, allow: true, ruleIds: [ids.rules] },
      { type: "message.receipt", messageId: "m", ackAt: at, readAt: at, unreadCause: null },
      { type: "rules.applied", agentId, version: 1 },
      { type: "request.amended", requestId, amendment: host.amendment(1) },
      { type: "question", question: host.question(agentId, "forged") },
      { type: "rule.pinned", agentId, ruleId: ids.rules, version: 1, scriptPins: { "/a": "b" } },
      { type: "rules.kept", agentId, rules: [] },
      { type: "reply", callId: "c", output: {} },
      { type: "stop.done", agentId, stopId: "s" },
      { type: "hello", rulesVersions: { photos: 0 }, pendingIds: [requestId] },
    ].map((frame) => ({ ...frame, n: 1 }))
    const typesIn = (frames, ...others) => [...frames.map(({ type }) => type), ...others].sort()
    expect(typesIn(phoneFrames, "ping", "unfollow")).toEqual(typesOf(fromPhoneSchema))
    expect(typesIn(hostFrames, "ping", "agent", "question.closed")).toEqual(typesOf(fromHostSchema))

    const [screen, strangersPhone] = [await display.connect(), await stranger.connect()]
    const before = await site.dump()
    const all = [...phoneFrames, ...hostFrames]
    const senders = [
      [screen, all],
      [strangersPhone, all],
      [strangersHost.link, all],
      [siblingHost.link, all],
      [host.link, phoneFrames],
      [phone, hostFrames],
    ]
    for (const [sender, frames] of senders) {
      for (const frame of frames) {
        sender.send(frame)
        await sender.next("error")
      }
    }
    await siblingHost.report("photos", { state: "stopped" })
    for (const other of [siblingHost, strangersHost]) {
      await other.emit({ type: "question.closed", questionId: ids.questions })
    }
    await siblingHost.ask("sibling", "forged", { id: requestId })
    await host.ask("photos", "forged", { status: "allowed", decidedBy: "user" })
    expect(await site.dump()).toEqual(before)
    for (const outsider of [screen, strangersPhone, strangersHost.link, siblingHost.link]) {
      expect(JSON.stringify(outsider.frames)).not.toContain("private")
    }
  })

  it("keeps two accounts apart when all their ids are the same", async () => {
    const site = await Site.open(store)
    const homes = [await site.household("a@example.com"), await site.household("b@example.com")]
    for (const [index, { host, phone }] of homes.entries()) {
      await host.ask("photos", `target ${index}`, { id: "r" })
      await host.emit(host.step("photos", `step ${index}`, { id: "s" }))
      phone.send([
        { type: "message", agentId: "photos", id: "m", text: `text ${index}` },
        { type: "resume", agentId: "photos", lastSeq: 0 },
      ])
    }
    await homes[0].owner.decide("r", { allow: true })
    for (const [index, { owner, host, phone }] of homes.entries()) {
      expect(await owner.call("GET /requests/:id", "r")).toMatchObject({
        target: `target ${index}`,
        status: index ? "pending" : "allowed",
      })
      expect((await phone.next("step")).step.text).toBe(`step ${index}`)
      expect((await host.link.next("instruction")).instruction.text).toBe(`text ${index}`)
    }
    expect(homes[1].host.link.all("decision")).toEqual([])
  })

  it("closes the sockets of a revoked token, and no others", async () => {
    const { site, owner, phone, display } = await furnish(store)
    const leaving = await site.signIn()
    const [first, second, screen] = [
      await leaving.connect(),
      await leaving.connect(),
      await display.connect(),
    ]
    await leaving.call("POST /auth/signout")
    await owner.call("DELETE /displays/:id", display.id)
    expect(await Promise.all([first.closed, second.closed, screen.closed])).toEqual([
      4401, 4401, 4401,
    ])
    await phone.next("display.removed")
  })
})
