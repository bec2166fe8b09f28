import { Owner } from "../support/owner"

const unanswered = () => undefined

/** Agents and two phones at work, with a record of all that was acknowledged to them. */
export class Traffic {
  readonly phones: Owner[]
  /** By request id, the answers that the relay accepted. */
  readonly decisions = new Map<string, boolean[]>()
  readonly savedRules = new Map<string, string>()
  /** By rule id: true once a delete was acknowledged, false while its fate is unknown. */
  readonly deletedRules = new Map<string, boolean>()
  readonly agents: { id: string; name: string; folder: string }[] = []
  private readonly loops: Promise<unknown>[] = []
  private running = true
  private serial = 0

  constructor(private readonly scene) {
    const { owner, phoneLinks } = scene
    this.phones = phoneLinks.map((link) => new Owner(link.url, owner.email, owner.token))
  }

  async begin(names: string[]) {
    for (const name of names) {
      const puppet = await this.scene.computer.puppet(name)
      this.agents.push({ id: puppet.id, name, folder: puppet.folder })
      this.loops.push(this.work(name, puppet))
    }
    this.repeat(60, () => this.answerFromBothPhones())
    this.repeat(900, () => this.changeARule())
    this.repeat(700, () => this.instruct())
    this.repeat(500, () => this.followTranscripts())
  }

  /** Ends the scripts and the phones' loops. */
  async end() {
    this.running = false
    await Promise.all(this.loops)
  }

  private repeat(pauseMs: number, act: () => Promise<unknown>) {
    const loop = async () => {
      while (this.running) await Promise.all([act(), this.scene.dice.pause(pauseMs)])
    }
    this.loops.push(loop())
  }

  /** The script acts, by adding a line to ran.log, only when `reins ask` exits 0. */
  private async work(name, puppet) {
    const { computer, dice } = this.scene
    const { id } = puppet
    while (this.running) {
      const target = `tool${dice.below(6)} ${name}-${++this.serial}`
      await puppet.say(`line ${name}-${this.serial}`)
      const ask = `reins ask --type shell_command --target '${target}' >> read.log`
      const asked = puppet.shell(`${ask} && echo '${target}' >> ran.log`)
      let result
      while (this.running && !(result = await Promise.race([asked, dice.pause(200)])));
      while (this.running && result.code === null) {
        await dice.pause(200)
        puppet = await computer.puppet(name, id).catch(() => puppet)
        if (puppet.run.child.exitCode === null) break
      }
    }
    await puppet.exit()
  }

  private async answerFromBothPhones() {
    const { dice } = this.scene
    const { id } = dice.pick(this.agents)
    const query = { status: "pending" } as const
    const page = await dice
      .pick(this.phones)
      .call("GET /agents/:id/requests", id, query)
      .catch(unanswered)
    for (const request of page?.items ?? []) {
      const answer = async (phone) => {
        const allow = dice.below(4) > 0
        if (!(await phone.decide(request.id, { allow }).catch(unanswered))) return
        this.decisions.set(request.id, [...(this.decisions.get(request.id) ?? []), allow])
      }
      await Promise.all(this.phones.map(answer))
    }
  }

  private async changeARule() {
    const { dice } = this.scene
    const phone = dice.pick(this.phones)
    const kept = [...this.savedRules.keys()].filter((id) => !this.deletedRules.has(id))
    if (kept.length > 6) {
      const id = dice.pick(kept)
      this.deletedRules.set(
        id,
        Boolean(await phone.call("DELETE /rules/:id", id).catch(unanswered)),
      )
      return
    }
    const draft = { actionType: "shell_command", pattern: `tool${dice.below(5)} *` } as const
    const agent = dice.pick(this.agents)
    const rule = await phone.call("POST /agents/:id/rules", agent.id, draft).catch(unanswered)
    if (rule) this.savedRules.set(rule.id, rule.pattern)
  }

  /** Sent from both phones with one id, like a Retry of something that did arrive. */
  private async instruct() {
    const id = `instruction-${++this.serial}`
    const agentId = this.scene.dice.pick(this.agents).id
    for (const phone of this.phones.filter(({ connected }) => connected)) {
      await phone.send({ type: "message", id, agentId, text: id })
    }
  }

  private async followTranscripts() {
    const phone = this.phones[0]
    for (const { id } of phone.connected ? this.agents : []) {
      const last = phone.frames.findLast(
        (frame) => frame.type === "step" && frame.step.agentId === id,
      )
      await phone.send({ type: "resume", agentId: id, lastSeq: last?.["step"].seq ?? 0 })
    }
  }
}
