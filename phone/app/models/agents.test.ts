import { isoTime } from "@reins/protocol"
import { aHost, anAgent, aUser } from "@/standIns/records.test-support"
import { standIn } from "@/standIns/relay.test-support"
import { beginOwnerSession, statusOf, stopAgent, useAgents, useConnection } from "."

const status = () => statusOf(useAgents.getState(), "a1")

async function reconnect(state) {
  standIn.socket.close()
  await standIn.pass(1000)
  await standIn.connect(state)
}

test("a Stop lost in a dying link is sent again", async () => {
  await standIn.signIn()
  stopAgent("a1")
  await standIn.replay({ type: "agent.status", agent: anAgent({ activity: "Still working" }) })
  expect(status()).toBe("stopping")
  await reconnect()
  expect(standIn.socket.sent).toMatchObject([{ type: "stop", runId: "run1" }])
})

test("a Stop reaches the relay even for an agent last seen stopped", async () => {
  const unseen = { hosts: [aHost({ online: false })], agents: [anAgent({ status: "stopped" })] }
  await standIn.signIn(unseen)
  standIn.socket.close()
  stopAgent("a1")
  await reconnect(unseen)
  expect(standIn.socket.sent).toMatchObject([{ type: "stop", agentId: "a1" }])
  const held = anAgent({ status: "stopped", stopRequestedAt: isoTime(Date.now()) })
  await standIn.replay({ type: "agent.status", agent: held })
  expect(status()).toBe("stopped")
})

test("a Stop for an earlier run leaves a later one running", async () => {
  await standIn.signIn()
  stopAgent("a1")
  const later = anAgent({ runId: "run2", startedAt: isoTime(Date.now() + 500) })
  await reconnect({ agents: [later] })
  await standIn.replay({ type: "agent.status", agent: later })
  expect(status()).toBe("running")
})

test("a Stop for a deleted agent is dropped", async () => {
  await standIn.signIn()
  stopAgent("a1")
  await reconnect({ agents: [] })
  expect(standIn.socket.sent).toEqual([])
})

test("a Stop does not sit out the back-off, or a link that has gone silent", async () => {
  await standIn.signIn()
  const silent = standIn.socket
  stopAgent("a1")
  await standIn.pass(3000)
  expect(useConnection.getState().link).toBe("offline")
  stopAgent("a1")
  expect(standIn.socket).not.toBe(silent)
})

test("a first connection that hangs is called offline, and still allowed to finish", async () => {
  await beginOwnerSession({ token: "owner-token", user: aUser() })
  const slow = standIn.socket
  await standIn.pass(3000)
  expect(useConnection.getState().link).toBe("offline")
  await standIn.connect()
  expect(standIn.socket).toBe(slow)
  expect(status()).toBe("running")
})
