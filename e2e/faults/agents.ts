import { join } from "node:path"
import { startMockModel, textsOf } from "../../host/src/agents/built-in/mock-model.test-support"
import { CHORES, linesOf, scriptChore, TOOLS, type Chore } from "./chores"
import { AgentRecord, now } from "./record"

const WORD = /\b(?:instruction|note)-\d+\b/g
export const unanswered = () => undefined

/** An agent that is now and then stopped and started again. */
export abstract class StoppedAgent extends AgentRecord {
  id = ""
  readonly folder: string

  constructor(
    protected readonly traffic,
    readonly name: string,
  ) {
    super()
    this.folder = traffic.computer.folder(name)
  }

  abstract start(): Promise<void>
  abstract work(): Promise<void>

  /** Returns once a phone is told that it has stopped. `earlier` is a run that is not the one meant. */
  async stop(earlier?: string): Promise<string> {
    const { dice, phones } = this.traffic
    const over = this.goDown()
    let agent
    for (; ; await dice.pause(200)) {
      const phone = dice.pick(phones)
      const listed = await phone.call("GET /agents").catch(unanswered)
      agent = listed?.items.find(({ id, runId }) => id === this.id && runId !== earlier)
      if (agent?.status === "stopped") break
      if (!agent || !phone.connected) continue
      await phone.send({ type: "stop", agentId: this.id, runId: agent.runId })
    }
    over()
    this.stops++
    for (const attempt of this.attempts.slice(-3)) attempt.cutOff ||= !this.timesDone(attempt)
    return agent.runId
  }

  /** Makes it a built-in agent, whose model is `think`. */
  protected async define(think) {
    const { computer, owner } = this.traffic
    const model = await startMockModel((request) => {
      model.requests.length = 0
      return think(request)
    })
    computer.closeWith(() => model.close())
    const options = ["--model", "mock", "--endpoint", model.url, "--context-tokens", "16000"]
    await computer.reins("agent", "add", this.name, "--folder", this.folder, ...options)
    this.id = (await owner.agent(this.name)).id
  }
}

/** It acts as fast as it is let. */
abstract class BusyAgent extends StoppedAgent {
  private serial = 0

  /** The rules, of either effect, that bear on one tool's chores. */
  abstract rulesFor(tool: number): object[]

  protected begin(choreOf: (name: string, tool: number) => Chore) {
    const [name, tool] = [`${this.name}-${++this.serial}-x`, this.traffic.dice.below(TOOLS)]
    const chore = choreOf(name, tool)
    const told = { heardCount: this.heard.length, inMind: this.heard.slice(-20) }
    this.attempts.push({ name, tool, chore, beganAt: now(), ...told })
    return this.attempts.at(-1)
  }
}

export class ScriptAgent extends BusyAgent {
  private puppet

  async start() {
    this.puppet = await this.traffic.computer.puppet(this.name, this.id || undefined)
    this.id = this.puppet.id
  }

  rulesFor = (tool) => [{ actionType: "shell_command", pattern: `tool${tool} *` }]

  async work() {
    const { dice } = this.traffic
    while (this.traffic.running) {
      const attempt = this.begin((name) => scriptChore(this.folder, name))
      const downs = this.downs.filter(({ over }) => over)
      await this.puppet.say(`line ${attempt.name}`)
      const ask = `reins ask --type shell_command --target 'tool${attempt.tool} ${attempt.name}'`
      const asked = this.puppet.shell(`${ask} >> read.log && echo ${attempt.name} >> ran.log`)
      if (dice.below(25) === 0) await this.stopAndCheck()
      let result
      while (this.traffic.running && !(result = await Promise.race([asked, dice.pause(200)])));
      if (result) attempt.endedAt = now()
      if (result?.code === 0 && downs.length === this.downs.length) this.isUp()
      this.readLog()
      await dice.pause(800)
      if (result?.code === null) await this.restart()
    }
    await this.stop()
    this.readLog()
  }

  private async stopAndCheck() {
    await this.stop()
    if ((await this.puppet.shell("true")).code !== null) {
      this.violations.push(`${this.name} went on after a phone was told that it had stopped`)
    }
  }

  /** Until the relay knows the new run, a Stop could not be aimed at it. */
  private async restart() {
    const { owner, dice } = this.traffic
    const runId = async () =>
      (await owner.call("GET /agents").catch(unanswered))?.items.find(({ id }) => id === this.id)
    while (this.traffic.running && (await runId())?.status !== "stopped") await dice.pause(200)
    while (this.traffic.running && (await this.start().then(unanswered, () => true))) {
      await dice.pause(400)
    }
    const isAlive = () => this.puppet.run.child.exitCode === null
    while (isAlive() && ((await runId())?.status ?? "stopped") === "stopped") await dice.pause(200)
  }

  private readLog() {
    const lines = linesOf(join(this.folder, "read.log"))
    this.heard.splice(0, Infinity, ...lines.map((line) => JSON.parse(line).text))
  }
}

/** It does every kind of chore. Without a trial rule each command is asked, and may be tried first. */
export class BuiltInAgent extends BusyAgent {
  constructor(
    traffic,
    name: string,
    private readonly looksFreely: boolean,
  ) {
    super(traffic, name)
  }

  async start() {
    const { computer, owner, shops } = this.traffic
    for (let tool = 0; tool < TOOLS; tool++) computer.folder(`${this.name}/tool${tool}`)
    await this.define((request) => this.think(request))
    // It covers every send to the grocer but one that pays.
    await owner.addRule(this.id, { actionType: "network_call", pattern: shops.grocer.place })
    const trial = { actionType: "shell_command", pattern: "*", trial: true, within: [this.folder] }
    if (this.looksFreely) await owner.addRule(this.id, trial)
  }

  rulesFor = (tool) => [
    { actionType: "file_write", pattern: `${this.folder}/tool${tool}/**` },
    { actionType: "network_call", pattern: `${this.traffic.shops.library.place}/tool${tool}` },
  ]

  async work() {
    const { dice, owner } = this.traffic
    for (let stoppedRun = null; this.traffic.running;) {
      const calls = this.attempts.length
      while (this.attempts.length === calls) {
        await owner.call("POST /agents/:id/start", this.id, { task: "Go" }).catch(unanswered)
        await dice.pause(1000)
      }
      for (let waits = dice.below(80); waits > 0 && this.traffic.running; waits--) {
        await dice.pause(500)
      }
      stoppedRun = await this.stop(stoppedRun)
    }
  }

  private async think(request) {
    const { dice, shops } = this.traffic
    const words = textsOf(request, "user").flatMap((text) => text.match(WORD) ?? [])
    if (new Set(words).size < words.length) this.violations.push(`Told twice: ${words}`)
    this.heard.push(...words.filter((word) => !this.heard.includes(word)))
    const { stops } = this
    const heardCount = this.heard.length
    const last = this.attempts.at(-1)
    if (last) last.endedAt ??= now()
    await dice.pause(400)
    if (request.cancelled || stops !== this.stops) return {}

    this.isUp()
    const kind = dice.pick([...Object.keys(CHORES), "make", "make", "edit"])
    const attempt = this.begin((name, tool) => CHORES[kind]({ ...this, name, tool, shops }))
    Object.assign(attempt, { heardCount, inMind: words })
    return { calls: attempt.chore.calls }
  }
}
