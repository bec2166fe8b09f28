import { once } from "node:events"
import { isoTime, PROTOCOL_VERSION } from "@reins/protocol"
import fc from "fast-check"
import { describe, expect, it, onTestFinished, vi } from "vitest"
import { ROUTES_BY_ROLE } from "../http/api"
import { Client, socketTo } from "../../../e2e/support/client"
import { household, STORES } from "../testing/site.test-support"

const ODD = [
  null,
  true,
  -1,
  0,
  1.5,
  2 ** 53 - 1,
  1e308,
  "",
  "\u0000",
  "\ud800",
  "__proto__",
  "constructor",
  "0000-01-01T00:00:00Z",
  "9999-12-31T23:59:59-23:59",
  [],
  [null],
  {},
]
const junk = fc.oneof(fc.constantFrom(...ODD), fc.jsonValue({ maxDepth: 2 }))

function pathsIn(value, path = []) {
  const children = value && typeof value === "object" ? Object.entries(value) : []
  return [path, ...children.flatMap(([key, child]) => pathsIn(child, [...path, key]))]
}
function replaced(value, [key, ...rest], by) {
  if (key === undefined) return by
  return Object.assign(structuredClone(value), { [key]: replaced(value[key], rest, by) })
}

/** Valid inputs, each with one part swapped for junk. */
function damaged(inputs, count) {
  const places = inputs.flatMap((input) => pathsIn(input).map((path) => ({ input, path })))
  return fc
    .sample(fc.tuple(fc.constantFrom(...places), junk), { seed: 20270106, numRuns: count })
    .map(([{ input, path }, by]) => replaced(input, path, by))
}

function captureLog() {
  const spies = ["log", "warn", "error"].map((level) =>
    vi.spyOn(console, level).mockImplementation(() => {}),
  )
  onTestFinished(() => void vi.restoreAllMocks())
  return () => spies.flatMap((spy) => spy.mock.calls).join("\n")
}

const DRAFT = {
  actionType: "shell_command",
  pattern: "./run.sh *",
  within: ["/a"],
  methods: ["GET"],
  minutes: 15,
}

describe.each(STORES)("malformed input on %s", (store) => {
  it("in frames is refused, and breaks nothing", async () => {
    const log = captureLog()
    const { site, owner, host, phone } = await household(store)
    await owner.call("PUT /me/pro", "", { active: true })
    await host.report("target")
    const [agentId, at] = ["target", isoTime(site.clock.now())]
    const { id: requestId } = await host.ask(agentId, "./run.sh")
    const agent = await owner.agent(agentId)
    const fromHost = [
      { type: "agent", agent: { ...agent, state: "running" } },
      host.step(agentId, "text"),
      { type: "request", request: host.request(agentId, "ls") },
      {
        type: "request",
        request: host.request(agentId, "ls", {
          status: "auto_allowed",
          decidedBy: "rule",
          ruleIds: ["r"],
          decidedAt: at,
        }),
      },
      { type: "request.covered", requestId, allow: true, ruleIds: ["r"] },
      { type: "message.receipt", messageId: "m", ackAt: at, readAt: at, unreadCause: null },
      { type: "rules.applied", agentId, version: 1 },
      { type: "step.draft", agentId, text: "text" },
      { type: "request.amended", requestId, amendment: host.amendment(1) },
      { type: "question", question: host.question(agentId, "Which?") },
      { type: "rule.pinned", agentId, ruleId: "r", version: 1, scriptPins: { "/a": "b" } },
      { type: "reply", callId: "c", output: {} },
    ]
    const fromPhone = [
      { type: "decision", requestId, allow: true, ruleDraft: [DRAFT] },
      { type: "message", agentId, text: "text", id: "m", sentAt: at },
      { type: "stop", agentId, runId: "run-0", at },
      { type: "resume", agentId, lastSeq: 0 },
      { type: "ping", askedAt: 1, looking: true },
    ]
    for (const [index, frame] of damaged(fromHost, 2000).entries()) {
      // A new id each time, or all but the first request would be ignored as repeats.
      if (frame?.request?.id?.length === 36) frame.request.id = `r${index}`
      host.link.send(frame?.type ? { n: 0, ...frame } : frame)
    }
    for (const frame of damaged(fromPhone, 400)) phone.send(frame)
    for (const raw of fc.sample(fc.uint8Array(), { seed: 1, numRuns: 50 })) {
      for (const { socket } of [phone, host.link]) socket.send(raw)
    }
    for (const { socket } of [phone, host.link])
      socket.send("[".repeat(100_000) + "]".repeat(100_000))

    const { id } = await host.ask("photos", "ls")
    phone.send({ type: "decision", requestId: id, allow: true })
    await host.link.next("decision", (decision) => decision.requestId === id)
    const codes = [...phone.all("error"), ...host.link.all("error")].map(({ code }) => code)
    expect(codes).toContain("bad_input")
    expect(codes).not.toContain("internal")
    for (const list of ["steps", "requests", "messages", "days"])
      await owner.call(`GET /agents/:id/${list}`, agentId)

    await host.link.close()
    const greeter = new Client(socketTo(site.url, "/host/ws", host.token))
    await once(greeter.socket, "open")
    const hello = {
      type: "hello",
      rulesVersions: { target: 2 ** 53 - 1, constructor: 1 },
      pendingIds: [requestId],
    }
    // Another version would be turned away before the rest is read.
    const protocol = PROTOCOL_VERSION
    greeter.send([...damaged([hello], 30), hello].map((frame) => ({ ...frame, protocol })))
    await greeter.next("welcome")
    expect(log()).toBe("")
  })

  it("in bodies, queries and paths is refused, and breaks nothing", async () => {
    const log = captureLog()
    const { site, owner, host } = await household(store)
    host.replyToCalls(() => ({ output: {} }))
    const display = await site.pairDisplay()
    const body = {
      ...DRAFT,
      drafts: [DRAFT],
      ruleIds: ["r"],
      name: "Name",
      task: "Task",
      notify: { requests: true },
      active: true,
      target: "host",
      kind: "note",
      payload: { text: "Note" },
    }
    const query = {
      cursor: "1",
      limit: "5",
      search: "a",
      kind: "output",
      ruleId: "r",
      days: "7",
      utcOffset: "0",
    }
    const [bodies, queries] = [damaged([body], 300), damaged([query], 300)]
    const routes = Object.keys(ROUTES_BY_ROLE.owner).filter(
      (route) => !/DELETE|signout/.test(route),
    )
    for (const [index, input] of bodies.entries()) {
      const route = routes[index % routes.length]
      const id = index % 11 ? (route.includes("displays") ? display.id : "photos") : "\u0000/%"
      const fields = Object.entries(queries[index] ?? {}).map(([name, value]) => [
        name,
        typeof value === "string" ? value : JSON.stringify(value),
      ])
      await owner.call(route, id, route.startsWith("GET") ? fields : input).catch((error) => {
        expect(error, route).toMatchObject({
          code: expect.any(String),
          status: expect.toSatisfy((status) => status < 500),
        })
      })
    }
    expect(log()).toBe("")
  })

  it("or a failing database puts no token or preview in the log, and nothing is acknowledged", async () => {
    const log = captureLog()
    const { site, owner, host, phone } = await household(store)
    const { id } = await host.ask("photos", "SECRET")
    await site.query("alter table requests rename to elsewhere")

    await expect(owner.decide(id, { allow: false, note: "SECRET" })).rejects.toMatchObject({
      code: "internal",
    })
    phone.socket.send('{"SECRET')
    phone.send({ type: "stop", agentId: "photos" })
    expect(await host.link.next("stop")).toMatchObject({ runId: "run-1" })
    const events = [
      host.step("photos", "SECRET"),
      { type: "request", request: host.request("photos", "SECRET") },
    ]
    host.link.send(events.map((event) => ({ ...event, n: 99 })))
    await host.link.closed
    expect(host.link.all("ack").at(-1).through).toBeLessThan(99)

    await site.query("alter table elsewhere rename to requests")
    expect((await host.hello({ pendingIds: [id] })).lastSeqs).toEqual({ photos: 0 })
    await host.emit(...events)
    expect(await owner.agent("photos")).toMatchObject({ pendingCount: 2 })
    expect(log()).toContain("requests")
    for (const secret of ["SECRET", owner.token, host.token])
      expect(log() + site.printed).not.toContain(secret)
  })
})
