import { unanswered } from "./agents"
import { now } from "./record"

/** One phone's owner, who answers what that phone shows, however stale it is by then. */
export class Answering {
  private readonly pending = new Map()
  private readonly looking = new Set<string>()

  constructor(
    private readonly traffic,
    private readonly phone,
  ) {}

  see(frame) {
    if (frame.type === "snapshot") this.pending.clear()
    const { request } = frame
    if (request?.status === "pending") this.pending.set(request.id, request)
    else if (request) this.pending.delete(request.id)
  }

  /** The answers that it begins. */
  look(): Promise<unknown>[] {
    const waiting = [...this.pending.values()].filter(({ id }) => !this.looking.has(id))
    return waiting.map(async (request) => {
      this.looking.add(request.id)
      await this.answer(request).catch(unanswered)
      this.looking.delete(request.id)
    })
  }

  private async answer(request) {
    const { phone, traffic } = this
    const { dice } = traffic
    const { id, agentId, revision, trial } = request
    const agent = traffic.agents.find((agent) => agent.id === agentId)
    await dice.pause(trial === "offered" ? 900 : 300)
    if (trial === "offered" && dice.below(2)) return phone.call("POST /requests/:id/trial", id)
    if (trial === "running" && dice.below(4)) return

    if (dice.below(12) === 0) {
      // The answer that follows comes too late.
      await traffic.instruct(agent, "interrupt")
      await dice.pause(800)
    }
    const allow = dice.below(4) > 0
    const note = allow || dice.below(2) ? undefined : traffic.say(agent, "note").text
    const added = await this.linesAdded(request)
    const sent = { request, added, allow, sentAt: now(), won: false }
    agent.answers.push(sent)
    // A program may leave out the first revision.
    await phone.decide(id, { allow, note, revision: revision || undefined })
    sent.won = true
  }

  private async linesAdded({ id: callId, agentId, changes }) {
    const path = changes?.items.find(({ kind }) => kind === "changed")?.path
    if (!path) return []
    const { body } = await this.phone.call("GET /agents/:id/change", agentId, { callId, path })
    return body.match(/(?<=^\+)[^+].*/gm) ?? []
  }
}
