import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { startMockModel, textsOf } from "../../host/src/agents/built-in/mock-model.test-support"
import { AgentRecord, now } from "./record"

export const TOOLS = 6
const FILES_PER_WRITE = 24
const WORD = /\b(?:instruction|note)-\d+\b/g
const unanswered = () => undefined

/** An agent that acts as fast as it is let, and is now and then stopped and started again. */
abstract class BusyAgent extends AgentRecord {
  id = ""
  readonly folder: string
  private serial = 0

  constructor(
    protected readonly traffic,
    readonly name: string,
  ) {
    super()
    this.folder = traffic.computer.folder(name)
  }

  abstract start(): Promise<void>
  abstract work(): Promise<void>
  abstract ruleFor(tool: number): object
  /** How often it happened. A fraction is an action that landed in part. */
  abstract timesDone(attempt): number

  protected nextName = () => `${this.name}-${++this.serial}-x`

  /** Returns once a phone is told that it has stopped. `earlier` is a run that is not the one meant. */
  async stop(earlier?: string): Promise<string> {
    const { dice, phones } = this.traffic
    let agent
    for (; ; await dice.pause(200)) {
      const phone = dice.pick(phones)
      const listed = await phone.call("GET /agents").catch(unanswered)
      agent = listed?.items.find(({ id, runId }) => id === this.id && runId !== earlier)
      if (agent?.status === "stopped") break
      if (!agent || !phone.connected) continue
      await phone.send({ type: "stop", agentId: this.id, runId: agent.runId })
    }
    this.stops++
    for (const attempt of this.attempts.slice(-3)) attempt.cutOff ||= !this.timesDone(attempt)
    return agent.runId
  }
}

/** Adds a line to ran.log only when `reins ask` exits 0. */
export class ScriptAgent extends BusyAgent {
  private puppet

  async start() {
    this.puppet = await this.traffic.computer.puppet(this.name, this.id || undefined)
    this.id = this.puppet.id
  }

  ruleFor = (tool) => ({ actionType: "shell_command", pattern: `tool${tool} *` })

  timesDone({ name }) {
    return this.lines("ran.log").filter((line) => line === name).length
  }

  async work() {
    const { dice } = this.traffic
    while (this.traffic.running) {
      const attempt = this.begin(this.nextName(), dice.below(TOOLS))
      await this.puppet.say(`line ${attempt.name}`)
      const ask = `reins ask --type shell_command --target 'tool${attempt.tool} ${attempt.name}'`
      const asked = this.puppet.shell(`${ask} >> read.log && echo ${attempt.name} >> ran.log`)
      if (dice.below(25) === 0) await this.stopAndCheck()
      let result
      while (this.traffic.running && !(result = await Promise.race([asked, dice.pause(200)])));
      if (result) attempt.endedAt = now()
      this.readLog()
      await dice.pause(500)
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
    this.heard.splice(0, Infinity, ...this.lines("read.log").map((line) => JSON.parse(line).text))
  }

  private lines(log: string) {
    const path = join(this.folder, log)
    return existsSync(path) ? readFileSync(path, "utf8").split("\n").slice(0, -1) : []
  }
}

/** Under a trial rule, it makes a set of files or deletes one, so that changes are always landing. */
export class BuiltInAgent extends BusyAgent {
  private model

  async start() {
    const { computer, owner } = this.traffic
    for (let tool = 0; tool < TOOLS; tool++) computer.folder(`${this.name}/tool${tool}`)
    this.model = await startMockModel((request) => this.think(request))
    const model = ["--model", "mock", "--endpoint", this.model.url, "--context-tokens", "8000"]
    await computer.reins("agent", "add", this.name, "--folder", this.folder, ...model)
    this.id = (await owner.agent(this.name)).id
    const trial = { actionType: "shell_command", pattern: "*", trial: true, within: [this.folder] }
    await owner.addRule(this.id, trial)
  }

  ruleFor = (tool) => ({ actionType: "file_write", pattern: `${this.folder}/tool${tool}/**` })

  timesDone({ name, tool }) {
    if (tool === null) return Number(!existsSync(join(this.folder, name)))
    const made = readdirSync(join(this.folder, `tool${tool}`))
    return made.filter((file) => file.startsWith(name)).length / FILES_PER_WRITE
  }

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
    await this.model.close()
  }

  private async think(request) {
    const { dice } = this.traffic
    this.model.requests.length = 0
    const words = textsOf(request, "user").flatMap((text) => text.match(WORD) ?? [])
    if (new Set(words).size < words.length) this.violations.push(`Told twice: ${words}`)
    this.heard.push(...words.filter((word) => !this.heard.includes(word)))
    const { stops } = this
    const heardCount = this.heard.length
    const last = this.attempts.at(-1)
    if (last) last.endedAt ??= now()
    await dice.pause(400)
    if (request.cancelled || stops !== this.stops) return {}

    const name = this.nextName()
    const tool = dice.below(5) === 0 ? null : dice.below(TOOLS)
    if (tool === null) writeFileSync(join(this.folder, name), name)
    Object.assign(this.begin(name, tool), { heardCount })
    const command =
      tool === null
        ? `f=${name}; rm "$f"`
        : `r=$RANDOM; touch tool${tool}/${name}-$r-{1..${FILES_PER_WRITE}}`
    return { calls: [{ name: "shell", input: { command } }] }
  }
}
