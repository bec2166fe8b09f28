import { isDeepStrictEqual } from "node:util"
import { Owner } from "../support/owner"
import { BuiltInAgent, ScriptAgent, unanswered } from "./agents"
import { Answering } from "./answering"
import { now } from "./record"
import { RuleChanges } from "./rule-changes"
import { ScheduledAgent } from "./scheduled-agent"
import { startShop } from "./shop"

/** A script, three built-in agents, and two phones that answer, instruct, undo and change rules. */
export class Traffic {
  readonly phones: Owner[]
  /** Those that act. */
  readonly agents
  readonly scheduled: ScheduledAgent
  readonly rules = new RuleChanges(this)
  shops
  running = true
  undos = 0
  private readonly answering: Answering[]
  private readonly loops: Promise<unknown>[] = []
  private readonly framesSeen = [0, 0]
  private readonly lastSeqs = new Map<string, number>()
  private readonly landings = []
  private serial = 0

  constructor(
    readonly world,
    readonly owner: Owner,
    readonly computer,
    phoneLinks,
    readonly dice,
  ) {
    this.phones = phoneLinks.map((link) => new Owner(link.url, owner.email, owner.token))
    this.answering = this.phones.map((phone) => new Answering(this, phone))
    this.agents = [
      new ScriptAgent(this, "photos"),
      new BuiltInAgent(this, "lists", true),
      new BuiltInAgent(this, "tidy", false),
    ]
    this.scheduled = new ScheduledAgent(this, "clock")
  }

  async begin() {
    this.shops = { library: await startShop(), grocer: await startShop() }
    const all = [...this.agents, this.scheduled]
    for (const agent of all) await agent.start()
    this.loops.push(...all.map((agent) => agent.work()))
    this.repeat(40, () => {
      this.readFrames()
      this.loops.push(...this.answering.flatMap((one) => one.look()))
    })
    for (const agent of this.agents) this.repeat(2000, () => this.rules.change(agent))
    this.repeat(1400, () => this.instruct())
    this.repeat(3000, () => this.undo())
  }

  /** Stops the agents, and ends the phones' loops. */
  async end() {
    this.running = false
    await Promise.all(this.loops)
  }

  close() {
    this.running = false
    for (const one of [...this.phones, ...Object.values(this.shops ?? {})]) one.close()
  }

  say(agent, kind: "instruction" | "note") {
    const word = { text: `${kind}-${++this.serial}`, sentAt: now() }
    agent.words.set(word.text, word)
    return agent.words.get(word.text)
  }

  readFrames() {
    this.phones.forEach((phone, at) => {
      for (const frame of phone.frames.slice(this.framesSeen[at])) {
        this.answering[at].see(frame)
        if (frame.type === "message.ack") this.noteReceipt(frame.message)
        if (at === 0) this.follow(phone, frame)
      }
      this.framesSeen[at] = phone.frames.length
    })
  }

  private repeat(pauseMs: number, act: () => Promise<unknown> | void) {
    const loop = async () => {
      while (this.running) await Promise.all([act()?.catch(unanswered), this.dice.pause(pauseMs)])
    }
    this.loops.push(loop())
  }

  /** Sent from both phones with one id, like a Retry of something that did arrive. */
  async instruct(
    agent = this.dice.pick(this.agents),
    manner = this.dice.pick(["plain", "plain", "interrupt", "take back"]),
  ) {
    const word = this.say(agent, "instruction")
    const { text } = word
    word.interrupts = manner === "interrupt"
    word.takenBack = manner === "take back"
    const message = { type: "message", id: text, agentId: agent.id, text }
    const phones = this.phones.filter(({ connected }) => connected)
    for (const phone of phones) await phone.send({ ...message, interrupt: word.interrupts })
    if (word.takenBack) await phones[0]?.send({ type: "message.takeBack", id: text })
  }

  private noteReceipt({ agentId, text, state, unreadCause }) {
    const word = this.agents.find(({ id }) => id === agentId)?.words.get(text)
    // Until the host has answered, a late receipt may still correct what a phone was told.
    if (!word || state !== "delivered") return
    word.acceptedAt ??= now()
    if (unreadCause) word.excuse ??= { cause: unreadCause, at: now() }
  }

  private follow(phone: Owner, { type, step }) {
    if (type === "snapshot") {
      for (const { id: agentId } of this.agents) {
        const lastSeq = this.lastSeqs.get(agentId) ?? 0
        phone.send({ type: "resume", agentId, lastSeq }).catch(unanswered)
      }
    }
    if (type !== "step") return
    this.lastSeqs.set(step.agentId, step.seq)
    if (step.callId && step.changes && !step.undid) this.landings.push(step)
  }

  private async undo() {
    const { agentId, callId, changes } = this.landings.splice(0).at(-1) ?? {}
    const agent = this.agents.find(({ id }) => id === agentId)
    const attempt = agent?.attempts.find(({ name }) => changes.items[0].path.includes(name))
    if (!attempt || attempt.left) return
    const { chore, name } = attempt
    attempt.left = chore.files()
    await this.dice.pick(this.phones).call("POST /agents/:id/undo", agentId, { callId })
    this.undos++
    if (!isDeepStrictEqual(chore.files(), chore.before)) {
      agent.violations.push(`${name} was not put back by its undo`)
    }
  }
}
