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
    for (let stoppedRun = null; this.traffic.running;) {
      const { length } = this.started
      await this.plan()
      for (let waits = 20; waits > 0 && this.started.length === length; waits--) {
        await dice.pause(400)
      }
      if (this.started.length === length || dice.below(3) > 0) continue
      const dueAt = await this.plan()
      stoppedRun = await this.stop(stoppedRun)
      this.isStopped = true
      while (this.relayNow() < dueAt + 1500) await dice.pause(200)
      this.isStopped = false
      await this.resume(stoppedRun)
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
