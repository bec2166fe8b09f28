import { once } from "node:events"
import { readFileSync } from "node:fs"
import { expect, onTestFinished, test } from "vitest"
import { startWorld, until } from "../support"
import { socketTo } from "../support/client"

const CAPPED = { NODE_OPTIONS: "--max-old-space-size=96" }
const MB = 1024 * 1024

async function cappedHousehold() {
  const world = await startWorld(CAPPED)
  const owner = await world.signIn()
  const computer = await world.computer(owner, "study-pc", { env: CAPPED })
  return { world, owner, computer, agent: await computer.puppet("photos") }
}

test("input far past each limit is refused by name, within 96 MB of heap", async () => {
  const { world, owner, computer, agent } = await cappedHousehold()
  const refusal = (called) => called.then(String, ({ message }) => message)
  const rule = (pattern) => ({ actionType: "other", pattern })

  expect((await agent.ask("x".repeat(100_000))).stderr).toMatch(/target is at most 64 KB/)
  const endless = await agent.shell("yes | reins ask --type other --target x --preview-file -")
  expect(endless).toMatchObject({ code: 2, stderr: expect.stringMatching(/at most 1 MB/) })
  expect((await agent.shell("reins show note < /dev/zero")).code).toBe(2)

  const addRule = (pattern) =>
    refusal(owner.call("POST /agents/:id/rules", agent.id, rule(pattern)))
  expect(await addRule("x".repeat(100_000))).toMatch(/pattern is at most 64 KB/)
  const addBatch = (batch) => {
    const drafts = Array.from({ length: 1000 }, (_, n) => rule(`tool ${batch} ${n}`))
    return owner.call("POST /agents/:id/rules/batch", agent.id, { drafts })
  }
  for (let batch = 0; batch < 10; batch++) await addBatch(batch)
  expect(await addRule("one more")).toMatch(/10,000 rules/)

  await owner.send({ type: "message", agentId: agent.id, text: "x".repeat(8 * MB) })
  await owner.frame("error", ({ message }) => /4,000 characters/.test(message))
  await owner.send({ type: "message", agentId: agent.id, text: "x".repeat(200 * MB) })
  await until(() => owner.frames.filter(({ type }) => type === "snapshot").length === 2)

  await owner.addRule((await computer.puppet("other")).id, rule("still working"))
  const nested = `${"$(".repeat(5000)}true${")".repeat(5000)}`
  const asked = agent.ask(nested)
  await owner.decide((await owner.pending(agent.id, nested)).id, { allow: false })
  expect((await asked).code).toBe(1)
  expect([world.relay.running, computer.daemon.running]).toEqual([true, true])
}, 180_000)

test("a phone that stops reading does not grow the relay's memory", async () => {
  const { world, owner, agent } = await cappedHousehold()
  const slow = socketTo(world.url, "/ws", owner.token)
  onTestFinished(() => slow.terminate())
  await once(
    slow.on("error", () => {}),
    "open",
  )
  slow.send(JSON.stringify({ type: "resume", agentId: agent.id, lastSeq: 0 }))
  slow.pause()
  const heartbeat = setInterval(() => slow.send('{"type":"ping"}'), 1000)
  onTestFinished(() => clearInterval(heartbeat))
  await owner.addRule(agent.id, { actionType: "other", pattern: "*" })
  const residentMB = () =>
    /VmRSS:\s+(\d+)/.exec(readFileSync(`/proc/${world.relay.pid}/status`, "utf8"))[1] / 1024

  // Every phone is sent each request with its preview: a megabyte here.
  await agent.shell("yes preview | head -c 1000000 > big.txt")
  async function push(megabytes) {
    const ask = "reins ask --type other --target x --preview-file big.txt"
    await agent.shell(`seq ${megabytes} | xargs -P 3 -I % ${ask}`)
    await owner.rulesOnHost(agent.id)
    return residentMB()
  }
  const warm = await push(40)
  expect((await push(120)) - warm).toBeLessThan(80)
  await until(async () => (await owner.all("rules", agent.id))[0].hitCount === 160)
}, 180_000)
