import { describe, expect, it } from "vitest"
import { startHousehold, until } from "../support"
import {
  alive,
  allSent,
  instruct,
  messageWhere,
  modelAgent,
  shellCall,
  shellRule,
  stepSaying,
  STUBBORN_CHILDREN,
  stubbornPids,
} from "./host.test-support"

describe("Stop", () => {
  it("denies both pending requests, and is stopped only once the whole tree is gone", async () => {
    const { owner, computer } = await startHousehold()
    const [agent, other] = await Promise.all([computer.puppet("photos"), computer.puppet("bills")])
    await agent.shell(STUBBORN_CHILDREN)
    const pids = await stubbornPids(agent.folder)
    for (const target of ["one", "two"]) void agent.ask(target)
    await Promise.all(["one", "two"].map((target) => owner.pending(agent.id, target)))
    const unread = await instruct(owner, agent.id, "Never read")

    await owner.send({ type: "stop", agentId: agent.id })
    await owner.agent("photos", "stopped")
    expect(pids.filter(alive)).toEqual([])
    expect(await owner.all("requests", agent.id)).toMatchObject(Array(2).fill({ status: "denied" }))
    expect(await messageWhere(owner, agent.id, unread, "unreadCause")).toMatchObject({
      readAt: null,
    })
    expect(await agent.run.finished).toMatchObject({
      code: 143,
      stderr: "reins: Stopped from the phone\n",
    })
    expect((await other.shell("echo fine")).stdout).toBe("fine\n")
  })

  it("ends what a model's commands left behind, and cancels its call", async () => {
    const { owner, computer } = await startHousehold()
    const script = [shellCall(`${STUBBORN_CHILDREN} sleep 600`)]
    const { id, folder } = await modelAgent(computer, "cook", script)
    await owner.decide((await owner.pending(id)).id, { allow: true })
    const pids = await stubbornPids(folder)
    const thinker = await modelAgent(computer, "thinker", [{ hold: new Promise(() => {}) }])
    await until(() => thinker.model.requests[0])

    expect((await computer.reins("stop", "--all")).stdout).toBe(
      'Stopped "cook".\nStopped "thinker".\n',
    )
    expect(pids.filter(alive)).toEqual([])
    await until(() => thinker.model.requests[0].cancelled)
    await owner.agent("cook", "stopped")
  })

  it("outranks an allow that the offline host also missed, and spares a later run", async () => {
    const { world, owner, computer } = await startHousehold()
    const first = await computer.puppet("photos")
    const asking = first.ask("ls")
    const request = await owner.pending(first.id)
    computer.link.cut()
    await owner.agent("photos", "offline")
    await owner.decide(request.id, { allow: true })
    await owner.send({ type: "stop", agentId: first.id })
    await owner.frame("agent.status", ({ agent }) => agent.stopRequestedAt !== null)
    computer.link.restore()
    expect((await asking).code).not.toBe(0)
    await owner.agent("photos", "stopped")

    const second = await computer.puppet("photos")
    computer.link.cut()
    await owner.agent("photos", "offline")
    await owner.send({ type: "stop", agentId: first.id })
    await until(async () => (await owner.agent("photos")).stopRequestedAt)
    await second.exit()
    await world.skip(60_000)
    const third = await computer.puppet("photos", first.id)
    computer.link.restore()
    await until(async () => (await owner.agent("photos", "running")).stopRequestedAt === null)
    expect((await third.shell("echo alive")).stdout).toBe("alive\n")
  })

  it("approves nothing once the daemon is killed, and clears up at its next start", async () => {
    const { owner, computer } = await startHousehold()
    const agent = await computer.puppet("photos")
    await owner.addRule(agent.id, shellRule("ls *"))
    await agent.shell(STUBBORN_CHILDREN)
    const pids = await stubbornPids(agent.folder)
    const asking = agent.ask("pwd")
    const request = await owner.pending(agent.id)

    await computer.daemon.kill()
    expect((await asking).code).toBe(2)
    expect((await agent.ask("ls")).code).toBe(2)
    expect(pids.filter(alive)).toHaveLength(4)
    await computer.daemon.start()
    expect(pids.filter(alive)).toEqual([])
    await owner.agent("photos", "stopped")
    expect(await owner.call("GET /requests/:id", request.id)).toMatchObject({ status: "expired" })
    expect(await stepSaying(owner, agent.id, "restarted")).toMatchObject({ failed: true })
  })

  it.each(["SIGKILL", "SIGHUP"] as const)("ends the run when reins run gets %s", async (signal) => {
    const { owner, computer } = await startHousehold()
    const script = `${STUBBORN_CHILDREN} reins ask --type other --target x`
    const run = await computer.launch(["run", "photos", "--", "sh", "-c", script])
    const { id } = await owner.agent("photos", "waiting")
    const pids = await stubbornPids(computer.home)
    run.child.kill(signal)
    expect(await owner.agent("photos", "stopped")).toMatchObject({ pendingCount: 0 })
    expect(pids.filter(alive)).toEqual([])
    expect((await owner.all("steps", id)).at(-1)).toMatchObject({ failed: true })
  })

  it("answers and stops one agent while another prints without end", async () => {
    const { owner, computer } = await startHousehold()
    const quiet = await computer.puppet("quiet")
    const flood = await computer.launch(["run", "flood", "--", "yes", "x".repeat(300)])
    flood.child.stdout.removeAllListeners("data").resume()
    const { id } = await owner.agent("flood", "running")
    await until(async () => (await owner.call("GET /agents/:id/steps", id, { limit: 1 })).next)

    const asking = quiet.ask("ls")
    await owner.decide((await owner.pending(quiet.id)).id, { allow: true })
    expect((await asking).code).toBe(0)
    await owner.send({ type: "stop", agentId: quiet.id })
    await owner.agent("quiet", "stopped")
    await owner.agent("flood", "running")
    await owner.send({ type: "stop", agentId: id })
    await owner.agent("flood", "stopped")
    await allSent(computer)
  })
})
