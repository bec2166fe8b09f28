import AsyncStorage from "@react-native-async-storage/async-storage"
import { Refusal } from "@reins/protocol"
import { callRelay } from "@/services/api"
import { flushCache } from "@/services/storage/offlineCache"
import { anAgent, aRequest, aRule } from "@/standIns/records.test-support"
import { standIn } from "@/standIns/relay.test-support"
import { ScriptedSocket } from "@/standIns/socket.test-support"
import { decide, stopAgent, useAgents, useRequests, useRules, useSession } from "."

beforeEach(() => standIn.signIn({}, [aRequest()]))

test("the token goes in a header, and reconnection backs off to 30 s", async () => {
  expect(standIn.socket).toMatchObject({
    url: "wss://relay.test/ws",
    options: { headers: { Authorization: "Bearer owner-token" } },
  })
  for (const seconds of [1, 2, 4, 8, 16, 30, 30]) {
    const dialled = ScriptedSocket.dialled.length
    standIn.socket.close()
    await standIn.pass(seconds * 1000 - 1)
    expect(ScriptedSocket.dialled).toHaveLength(dialled)
    await standIn.pass(1)
    expect(ScriptedSocket.dialled).toHaveLength(dialled + 1)
  }
})

test("a decision is made only when the relay confirms it", async () => {
  const decision = decide(aRequest(), { allow: true })
  await standIn.pass(500)
  expect(useRequests.getState().pending.q1).toBeDefined()
  await standIn.replay({ type: "request.updated", request: aRequest({ status: "allowed" }) })
  expect(await decision).toMatchObject({ ok: true })
  expect(useRequests.getState().pending).toEqual({})
})

test("an answer that another device beat is already decided", async () => {
  const decision = decide(aRequest(), { allow: true })
  await standIn.replay({ type: "request.updated", request: aRequest({ status: "denied" }) })
  expect(await decision).toMatchObject({ problem: { message: "Already decided" } })
})

test("offline, a Stop is kept for its run and a decision is not", async () => {
  standIn.socket.close()
  expect(await decide(aRequest(), { allow: true })).toMatchObject({ ok: false })
  stopAgent("a1")
  await standIn.pass(1000)
  await standIn.connect()
  expect(standIn.socket.sent).toEqual([
    { type: "stop", agentId: "a1", runId: "run1", at: expect.any(String) },
  ])
  await standIn.replay({ type: "agent.status", agent: anAgent({ status: "stopped" }) })
  expect(useAgents.getState().keptStops).toEqual({})
})

test("a Stop is kept while a schedule could still start the stopped agent", async () => {
  const stopped = (paused) => anAgent({ status: "stopped", schedules: [{ paused }] })
  stopAgent("a1")
  await standIn.replay({ type: "agent.status", agent: stopped(false) })
  expect(useAgents.getState().keptStops).toHaveProperty("a1")
  await standIn.replay({ type: "agent.status", agent: stopped(true) })
  expect(useAgents.getState().keptStops).toEqual({})
})

test("a rule deleted while rules load does not come back", async () => {
  let answer
  standIn.routes["GET /agents/a2/rules"] = () => new Promise((resolve) => (answer = resolve))
  await standIn.replay({ type: "agent.status", agent: anAgent({ id: "a2" }) })
  await standIn.replay({ type: "rules.changed", agentId: "a2", put: [], removed: ["r1"] })
  answer({ items: [aRule(), aRule({ id: "r2" })], next: null })
  await standIn.pass(1)
  expect(useRules.getState().byAgent.a2.map(({ id }) => id)).toEqual(["r2"])
})

test("a 401 signs out and erases the cache", async () => {
  await flushCache()
  expect(await AsyncStorage.getItem("reins.cache.agents")).toContain("Photos")
  standIn.routes["GET /me"] = () => {
    throw new Refusal("unauthorized", "Sign in again")
  }
  await callRelay("GET /me")
  await standIn.pass(2000)
  expect(useSession.getState().role).toBe("signedOut")
  expect(useAgents.getState().byId).toEqual({})
  expect(await AsyncStorage.getAllKeys()).toEqual([])
})
