import { textsOf } from "../../host/src/agents/built-in/mock-model.test-support"
import { StoppedAgent, unanswered } from "./agents"

/** It does nothing but be started by its schedules, each for one start within seconds. */
export class ScheduledAgent extends StoppedAgent {
  readonly started: string[] = []
  private planned = 0
  private isStopped = false

  start = () => this.define((request) => this.think(request))

  async work() {
    const { dice } = this.traffic
    while (this.traffic.running) {
      const { length } = this.started
      await this.plan()
      for (let waits = 20; waits > 0 && this.started.length === length; waits--) {
        await dice.pause(400)
      }
      if (this.started.length === length || dice.below(3) > 0) continue
      const dueAt = await this.plan()
      const stoppedRun = await this.stop()
      this.isStopped = true
      while (this.relayNow() < dueAt + 1500) await dice.pause(200)
      this.isStopped = false
      await this.resume(stoppedRun)
    }
  }

  /** It also reads as stopped after a start that failed, so the relay must be seen to take the Stop. */
  override async stop() {
    const { dice, phones, owner } = this.traffic
    const isOwn = ({ id }) => id === this.id
    const look = async () => (await owner.call("GET /agents").catch(unanswered))?.items.find(isOwn)
    const before = phones.map(({ frames }) => frames.length)
    const isTaken = ({ frames }, at) =>
      frames.slice(before[at]).some(({ agent }) => agent && isOwn(agent) && isSince(agent))
    const tappedAt = this.relayNow()
    const isSince = ({ stopRequestedAt }) => Date.parse(stopRequestedAt) >= tappedAt
    while (!phones.some(isTaken)) {
      const [phone, agent] = [dice.pick(phones), await look()]
      if (agent && phone.connected) {
        await phone.send({ type: "stop", agentId: this.id, runId: agent.runId })
      }
      for (let waits = 10; waits > 0 && !phones.some(isTaken); waits--) await dice.pause(200)
    }
    for (; ; await dice.pause(200)) {
      const agent = await look()
      if (agent?.status === "stopped" && !agent.stopRequestedAt) return agent.runId
    }
  }

  private relayNow = () => Date.now() + this.traffic.world.relay.skipped

  private async plan() {
    const task = `schedule-${++this.planned}-x`
    const dueAt = Math.ceil(this.relayNow() / 1000) * 1000 + 2000
    const draft = { cron: new Date(dueAt).toISOString().slice(0, 19), timeZone: "UTC", task }
    await this.traffic.owner.call("POST /agents/:id/schedules", this.id, draft).catch(unanswered)
    return dueAt
  }

  private async resume(stoppedRun: string) {
    const { owner, dice } = this.traffic
    const agent = async () =>
      (await owner.call("GET /agents").catch(unanswered))?.items.find(({ id }) => id === this.id)
    while (this.traffic.running && ((await agent())?.runId ?? stoppedRun) === stoppedRun) {
      await owner.call("POST /agents/:id/start", this.id, { task: "Go" }).catch(unanswered)
      await dice.pause(1000)
    }
  }

  private think(request) {
    // The newest line is the task. Earlier ones may recall other tasks.
    const task = textsOf(request, "user")
      .at(-1)
      .trimEnd()
      .match(/schedule-\d+-x$/)?.[0]
    if (!task) return { text: "Done." }
    if (this.started.includes(task)) this.violations.push(`${task} started twice`)
    if (this.isStopped) this.violations.push(`${task} started although its agent was stopped`)
    this.started.push(task)
    return { text: "Done." }
  }
}
