import { Owner } from "../support/owner"
import { BuiltInAgent, ScriptAgent, TOOLS } from "./agents"
import { now } from "./record"

const unanswered = () => undefined

/** Two scripts, two built-in agents, and two phones that answer, instruct and change rules. */
export class Traffic {
  readonly phones: Owner[]
  readonly agents
  readonly savedRules = new Map<string, string>()
  /** By rule id: true once a delete was acknowledged, false while its fate is unknown. */
  readonly deletedRules = new Map<string, boolean>()
  running = true
  private readonly loops: Promise<unknown>[] = []
  private readonly framesSeen = [0, 0]
  private serial = 0

  constructor(
    readonly owner: Owner,
    readonly computer,
    phoneLinks,
    readonly dice,
  ) {
    this.phones = phoneLinks.map((link) => new Owner(link.url, owner.email, owner.token))
    this.agents = [
      ...["photos", "bills"].map((name) => new ScriptAgent(this, name)),
      ...["lists", "tidy"].map((name) => new BuiltInAgent(this, name)),
    ]
  }

  async begin() {
    for (const agent of this.agents) await agent.start()
    this.loops.push(...this.agents.map((agent) => agent.work()))
    this.repeat(60, () => this.answerFromBothPhones())
    for (const agent of this.agents) this.repeat(2000, () => this.changeARule(agent))
    this.repeat(700, () => this.instruct())
    this.repeat(500, () => this.followTranscripts())
    this.repeat(20, async () => this.noteDeliveries())
  }

  /** Stops the agents, and ends the phones' loops. */
  async end() {
    this.running = false
    await Promise.all(this.loops)
  }

  private repeat(pauseMs: number, act: () => Promise<unknown>) {
    const loop = async () => {
      while (this.running) await Promise.all([act(), this.dice.pause(pauseMs)])
    }
    this.loops.push(loop())
  }

  private async answerFromBothPhones() {
    const { dice } = this
    const agent = dice.pick(this.agents)
    const page = await dice
      .pick(this.phones)
      .call("GET /agents/:id/requests", agent.id, { status: "pending" })
      .catch(unanswered)
    for (const { id, target } of page?.items ?? []) {
      const answer = async (phone) => {
        const allow = dice.below(3) > 0
        const note = allow || dice.below(2) ? undefined : this.say(agent, "note")
        const sent = { requestId: id, target, allow, won: false }
        agent.answers.push(sent)
        sent.won = Boolean(await phone.decide(id, { allow, note: note?.text }).catch(unanswered))
        if (note && sent.won) note.acceptedAt = now()
      }
      await Promise.all(this.phones.map(answer))
    }
  }

  /** The last tool never gets a rule. */
  private async changeARule(agent) {
    const { dice } = this
    const phone = dice.pick(this.phones)
    const tool = dice.below(TOOLS - 1)
    const draft = agent.ruleFor(tool)
    const ruleOf = async () =>
      (await phone.all("rules", agent.id)).find(({ pattern }) => pattern === draft.pattern) ?? null
    const rule = await ruleOf().catch(unanswered)
    if (rule === null) {
      agent.covers.push({ tool, from: now(), until: Infinity })
      const saved = await phone.call("POST /agents/:id/rules", agent.id, draft).catch(unanswered)
      if (saved) this.savedRules.set(saved.id, saved.pattern)
    } else if (rule) {
      const deleted = await phone.call("DELETE /rules/:id", rule.id).catch(unanswered)
      this.deletedRules.set(rule.id, Boolean(deleted))
      if (!deleted) return
      while (!(await phone.rulesOnHost(agent.id).catch(unanswered))) await dice.pause(200)
      if ((await ruleOf().catch(unanswered)) !== null) return
      for (const cover of agent.covers) {
        if (cover.tool === tool) cover.until = Math.min(cover.until, now())
      }
    }
  }

  private say(agent, kind: "instruction" | "note") {
    const word = { text: `${kind}-${++this.serial}`, isNote: kind === "note", sentAt: now() }
    agent.words.set(word.text, word)
    return agent.words.get(word.text)
  }

  /** Sent from both phones with one id, like a Retry of something that did arrive. */
  private async instruct() {
    const agent = this.dice.pick(this.agents)
    const { text } = this.say(agent, "instruction")
    for (const phone of this.phones.filter(({ connected }) => connected)) {
      await phone.send({ type: "message", id: text, agentId: agent.id, text })
    }
  }

  private noteDeliveries() {
    this.phones.forEach(({ frames }, at) => {
      for (const frame of frames.slice(this.framesSeen[at])) {
        if (frame.type !== "message.ack" || frame.message.state !== "delivered") continue
        const { agentId, text } = frame.message
        const word = this.agents.find(({ id }) => id === agentId).words.get(text)
        if (word) word.acceptedAt ??= now()
      }
      this.framesSeen[at] = frames.length
    })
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
