import { execFileSync } from "node:child_process"
import { symlinkSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { describe, expect, it } from "vitest"
import { daemonStatus } from "../../host/src/local/client"
import { startHousehold, startWorld, until } from "../support"
import {
  allSent,
  linkIs,
  MINUTE,
  modelAgent,
  shellCall,
  shellRule,
  stepSaying,
} from "./host.test-support"

async function withScript() {
  const household = await startHousehold()
  return { ...household, agent: await household.computer.puppet("chores") }
}

const pendingHere = (computer) =>
  until(async () => (await daemonStatus(computer.stateFolder)).agents[0].pendingCount === 1)

describe("rules on the host", () => {
  it("approves with the relay down and after a restart, and counts each hit once", async () => {
    const { world, owner, computer, agent } = await withScript()
    const rule = await owner.addRule(agent.id, shellRule("git *"))
    computer.link.stall("fromRelay")
    expect((await agent.ask("git log")).code).toBe(0)
    await stepSaying(owner, agent.id, 'Allowed by rule "git *"')
    await world.relay.kill()
    computer.link.cut()
    expect((await agent.ask("git status")).code).toBe(0)

    await computer.daemon.restart()
    const again = await computer.puppet("chores", agent.id)
    expect((await again.ask("git diff")).code).toBe(0)
    await world.relay.start()
    computer.link.restore()
    await allSent(computer)

    expect(await owner.all("rules", agent.id)).toMatchObject([{ id: rule.id, hitCount: 3 }])
    const steps = await owner.all("steps", agent.id)
    expect(steps.map(({ seq }) => seq)).toEqual(steps.map((_, index) => index + 1))
    expect(steps.filter(({ outcome }) => outcome === "auto_allowed")).toMatchObject(
      Array(3).fill({ rules: [{ id: rule.id, pattern: "git *" }] }),
    )
  })

  it("takes a deletion that it missed before it approves anything more", async () => {
    const { owner, computer, agent } = await withScript()
    const rule = await owner.addRule(agent.id, shellRule("git *"))
    computer.link.cut()
    await owner.call("DELETE /rules/:id", rule.id)
    expect((await agent.ask("git status")).code).toBe(0)
    computer.link.restore()
    void agent.ask("git log")
    expect(await owner.pending(agent.id)).toMatchObject({ target: "git log" })
  })

  it("lets a new rule settle the other requests that it covers, and no others", async () => {
    const { owner, agent } = await withScript()
    const targets = ["git status", "git log", "git log; rm x", "curl x.example"]
    const asking = targets.map((target) => agent.ask(target))
    const [status, , deletes] = await Promise.all(
      targets.map((target) => owner.pending(agent.id, target)),
    )

    await owner.decide(status.id, { allow: true, ruleDraft: shellRule("git *") })
    expect((await Promise.all(asking.slice(0, 2))).map(({ code }) => code)).toEqual([0, 0])
    await owner.addRule(agent.id, shellRule("curl *", { effect: "deny" }))
    expect(await asking[3]).toMatchObject({ code: 1, stderr: 'Denied by rule "curl *"\n' })
    expect(await owner.call("GET /requests/:id", deletes.id)).toMatchObject({ status: "pending" })
    expect((await owner.all("rules", agent.id)).map(({ hitCount }) => hitCount)).toEqual([1, 1])
  })

  it.each([-90, 90])(
    "ends a grant and a request on time offline, its clock %i minutes out",
    async (skew) => {
      const world = await startWorld()
      const owner = await world.signIn()
      const computer = await world.computer(owner, "pc", { skewMs: skew * MINUTE })
      const { id } = await computer.puppet("chores")
      await owner.call("PUT /me/pro", "", { active: true })
      await owner.addRule(id, shellRule("git *", { minutes: 15 }))
      computer.link.cut()
      await computer.daemon.restart()
      const agent = await computer.puppet("chores", id)

      await world.skip(12 * MINUTE)
      expect((await agent.ask("git log")).code).toBe(0)
      await world.skip(4 * MINUTE)
      const asking = agent.ask("git log")
      await pendingHere(computer)
      await world.skip(10 * MINUTE)
      expect(await asking).toMatchObject({ code: 1, stderr: "Denied: no answer in 10 minutes\n" })
    },
  )

  it("ends a grant when Pro lapses", async () => {
    const { owner, agent } = await withScript()
    await owner.call("PUT /me/pro", "", { active: true })
    await owner.addRule(agent.id, shellRule("git *", { minutes: 60 }))
    await owner.call("PUT /me/pro", "", { active: false })
    await owner.rulesOnHost(agent.id)
    void agent.ask("git log")
    expect(await owner.pending(agent.id)).toMatchObject({ target: "git log" })
  })

  it("judges a write by where its link leads", async () => {
    const { owner, computer, agent } = await withScript()
    await owner.addRule(agent.id, { actionType: "file_write", pattern: `${agent.folder}/*` })
    symlinkSync(join(computer.folder("elsewhere"), "not-yet.txt"), join(agent.folder, "link.txt"))
    expect((await agent.ask("plain.txt", "file_write")).code).toBe(0)
    void agent.ask("link.txt", "file_write")
    expect(await owner.pending(agent.id)).toMatchObject({ target: "link.txt" })
  })

  it("asks again for a script that changed after its rule, or after its preview", async () => {
    const { owner, agent } = await withScript()
    const write = (text) => writeFileSync(join(agent.folder, "backup.sh"), text, { mode: 0o755 })
    write("echo one")
    await owner.addRule(agent.id, shellRule("./backup.sh"))
    expect((await agent.ask("./backup.sh")).code).toBe(0)

    write("echo two")
    const asking = agent.ask("./backup.sh")
    const shown = await owner.pending(agent.id)
    write("echo three")
    await owner.decide(shown.id, { allow: true, ruleDraft: shellRule("./backup.sh") })
    const second = await owner.pending(agent.id)
    expect(second.id).not.toBe(shown.id)
    await owner.decide(second.id, { allow: true, ruleDraft: shellRule("./backup.sh") })
    expect((await asking).code).toBe(0)
    expect((await agent.ask("./backup.sh")).code).toBe(0)
  })

  it("does not let a wildcard cover a name that resolves to this computer", async () => {
    const { owner, agent } = await withScript()
    await owner.addRule(agent.id, { actionType: "network_call", pattern: "*" })
    void agent.ask("http://localhost/admin", "network_call", "--method", "post")
    expect(await owner.pending(agent.id)).toMatchObject({
      method: "POST",
      preview: { kind: "http", body: "POST http://localhost/admin" },
    })
  })

  it("approves nothing while the disk is full, still stops, and catches up afterwards", async () => {
    const { owner, computer, agent } = await withScript()
    await owner.addRule(agent.id, shellRule("git *"))
    const limitFiles = (bytes) =>
      execFileSync("prlimit", [`--pid=${computer.daemon.pid}`, `--fsize=${bytes}:`])
    limitFiles(1)
    await agent.say("printed while full")
    expect(await agent.ask("git log")).toMatchObject({
      code: 1,
      stderr: expect.stringContaining("record"),
    })
    await owner.send({ type: "stop", agentId: agent.id })
    await agent.run.finished

    limitFiles("unlimited")
    await owner.agent("chores", "stopped")
    await stepSaying(owner, agent.id, "printed while full")
    expect(await owner.all("rules", agent.id)).toMatchObject([{ hitCount: 0 }])
  })

  it("stops its agents and drops its rules when it is unpaired", async () => {
    const { owner, computer, agent } = await withScript()
    await owner.addRule(agent.id, shellRule("git *"))
    computer.link.cut()
    await owner.call("DELETE /hosts/:id", computer.hostId)
    computer.link.restore()
    await agent.run.finished
    await linkIs(computer, "revoked")

    const again = await computer.puppet("chores", agent.id)
    const asking = again.ask("git log")
    await pendingHere(computer)
    await computer.pair(owner)
    expect((await asking).code).toBe(0)
    expect((await owner.call("GET /agents")).items).toMatchObject([{ id: agent.id }])
  })

  it("carries no rule, history, memory or id to another account", async () => {
    const { world, owner, computer } = await startHousehold()
    const script = [{ text: "Noted." }, shellCall("echo hello")]
    const { id, model } = await modelAgent(computer, "cook", script, "The secret recipe")
    await owner.agent("cook", "idle")
    await owner.addRule(id, shellRule("echo *"))
    computer.link.cut()
    await computer.reins("run", "unsent", "--", "echo", "private")
    computer.link.restore()

    const next = await world.signIn("next@home.example")
    await computer.pair(next)
    const cook = await next.agent("cook", "stopped")
    expect(cook.id).not.toBe(id)
    expect((await next.call("GET /agents")).items).toHaveLength(1)
    await next.call("POST /agents/:id/start", cook.id, { task: "Say hello" })
    await next.pending(cook.id, "echo hello")
    expect(JSON.stringify([model.requests[1], await next.all("steps", cook.id)])).not.toContain(
      "secret recipe",
    )
  })
})
