import { once } from "node:events"
import type { AddressInfo } from "node:net"
import { COMPUTER_INPUTS, PROTOCOL_VERSION } from "@reins/protocol"
import { describe, expect, it, onTestFinished } from "vitest"
import { WebSocketServer } from "ws"
import { writePairing } from "../../host/src/state/pairing-file"
import { scratchFolder } from "../../host/src/store/scratch.test-support"
import { until } from "../support"
import { Computer } from "../support/computer"
import { linkIs, shellRule } from "./host.test-support"

/** A real daemon on a stand-in for a relay of another release, which sends what the test says. */
async function withOtherRelay() {
  const server = new WebSocketServer({ host: "127.0.0.1", port: 0 })
  await once(server, "listening")
  const heard = []
  const relay = { heard, protocol: PROTOCOL_VERSION, missed: [], send: (_frame: object) => {} }
  server.on("connection", (socket) => {
    relay.send = (frame) => socket.send(JSON.stringify(frame))
    socket.on("message", (data) => {
      for (const frame of [JSON.parse(String(data))].flat()) {
        heard.push(frame)
        if (frame.n) relay.send({ type: "ack", through: frame.n })
        if (frame.type !== "hello") continue
        const now = new Date().toISOString()
        relay.send({
          type: "welcome",
          protocol: relay.protocol,
          now,
          lastSeqs: {},
          orders: relay.missed,
        })
      }
    })
  })
  const computer = new Computer("study-pc", scratchFolder(), undefined)
  onTestFinished(async () => {
    await computer.close()
    server.close()
  })
  const relayUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`
  const names = { hostId: "h", hostName: "study-pc", userId: "u", email: "owner@home.example" }
  writePairing(computer.stateFolder, { relayUrl, token: "t", ...names })
  await computer.daemon.start()
  await linkIs(computer, "online")
  const reported = () => until(() => heard.findLast(({ type }) => type === "agent")?.agent)
  return { relay, computer, reported }
}

function rulesOrder(agentId: string, version: number, more = {}) {
  const stored = { id: "r", agentId, effect: "allow", kind: "always", version, hitCount: 0 }
  const times = { createdAt: new Date().toISOString(), expiresAt: null, lastHitAt: null }
  const put = [shellRule("ls *", { ...stored, ...times, ...more })]
  return { type: "rules", agentId, version, replace: true, put, removed: [] }
}

it("has a handler for every route that the protocol gives a computer", async () => {
  const { relay } = await withOtherRelay()
  const routes = Object.keys(COMPUTER_INPUTS)
  const deliverBy = new Date(Date.now() + 60_000).toISOString()
  routes.forEach((route, at) =>
    relay.send({ type: "call", callId: `${at}`, route, id: "x", deliverBy }),
  )
  const replies = () => relay.heard.filter(({ type }) => type === "reply")
  await until(() => replies().length === routes.length)
  const unhandled = replies().filter(({ error }) => /no such call/.test(error?.message))
  expect(unhandled.map(({ callId }) => routes[callId])).toEqual([])
})

describe("a relay of another release", () => {
  it.each([
    [-1, "Update the relay"],
    [1, "Update Reins on this computer"],
  ])("%i from this one is named, while rules and Stop still hold", async (offset, advice) => {
    const { relay, computer, reported } = await withOtherRelay()
    const script = await computer.puppet("chores", "unlisted")
    const { id: agentId, runId } = await reported()
    relay.send(rulesOrder(agentId, 1))
    await until(() => relay.heard.some(({ type }) => type === "rules.applied"))

    relay.protocol += offset
    relay.send({ type: "welcome", protocol: relay.protocol, orders: [] })
    await until(async () => (await computer.reins("status")).stdout.includes(advice))
    expect((await script.ask("ls")).code).toBe(0)
    expect(computer.daemon.output.split(advice)).toHaveLength(2)

    relay.missed.push({ type: "stop", agentId, runId, stopId: "s", at: new Date().toISOString() })
    expect((await script.run.finished).stderr).toContain("Stopped from the phone")
  })

  it("gets nothing approved while it cannot be read, and still has its Stop obeyed", async () => {
    const { relay, computer, reported } = await withOtherRelay()
    const script = await computer.puppet("chores", "unlisted")
    const { id: agentId, runId } = await reported()
    relay.send(rulesOrder(agentId, 1))
    await until(() => relay.heard.some(({ type }) => type === "rules.applied"))
    expect((await script.ask("ls")).code).toBe(0)

    relay.missed = [rulesOrder(agentId, 2, { onlyOnSundays: true })]
    relay.send(relay.missed[0])
    await linkIs(computer, "unreadable")
    const refused = await script.ask("ls")
    expect(refused).toMatchObject({ code: 1, stderr: expect.stringContaining("onlyOnSundays") })
    expect((await computer.reins("status")).stdout).toMatch(/Nothing is approved.*Update Reins/)
    expect(computer.daemon.output.match(/Nothing is approved/g)).toHaveLength(1)

    relay.missed.push({ type: "stop", agentId, runId, stopId: "s", at: new Date().toISOString() })
    expect((await script.run.finished).stderr).toContain("Stopped from the phone")
    relay.missed = []
    await linkIs(computer, "online")
    const hellos = relay.heard.filter(({ type }) => type === "hello")
    expect(hellos[0]).toMatchObject({ protocol: PROTOCOL_VERSION })
    // Waits of 1, 2, 4, 8 and 16 s outlast this test, where a hot loop would make dozens.
    expect(hellos.length).toBeLessThan(8)
  })

  it("is told of a call that is unknown or malformed, and gets no late one done", async () => {
    const { relay } = await withOtherRelay()
    const call = (callId: string, route: string, dueInMs = 60_000) => {
      const deliverBy = new Date(Date.now() + dueInMs).toISOString()
      relay.send({ type: "call", callId, route, id: "h", agentId: "gone", deliverBy })
    }
    call("late", "GET /hosts/:id/setup", -60_000)
    call("unknown", "GET /hosts/:id/weather")
    call("inherited", "constructor")
    call("malformed", "GET /hosts/:id/folders")
    call("stranger", "GET /agents/:id/settings")
    const replies = () => relay.heard.filter(({ type }) => type === "reply")
    await until(() => replies().length >= 4)
    expect(Object.fromEntries(replies().map(({ callId, error }) => [callId, error?.code]))).toEqual(
      {
        unknown: "bad_input",
        inherited: "bad_input",
        malformed: "bad_input",
        stranger: "not_found",
      },
    )
  })
})
