import { unanswered } from "./agents"
import { TOOLS } from "./chores"
import { now } from "./record"

/** Adds and deletes rules. The last tool only ever gets Never rules, and the others allow rules. */
export class RuleChanges {
  readonly saved = new Map<string, string>()
  /** By rule id: true once a delete was acknowledged, false while its fate is unknown. */
  readonly deleted = new Map<string, boolean>()

  constructor(private readonly traffic) {}

  async change(agent) {
    const { dice, phones } = this.traffic
    const phone = dice.pick(phones)
    const tool = dice.below(TOOLS)
    const effect = tool === TOOLS - 1 ? "deny" : "allow"
    const drafts = agent.rulesFor(tool).map((draft) => ({ ...draft, effect }))
    const held = async () =>
      (await phone.all("rules", agent.id)).filter(({ pattern }) =>
        drafts.some((draft) => draft.pattern === pattern),
      )
    const rules = await held()
    if (rules.length === 0) {
      if (effect === "allow") agent.covers.push({ tool, from: now(), until: Infinity })
      const { items } = await phone.call("POST /agents/:id/rules/batch", agent.id, { drafts })
      for (const { id, pattern } of items) this.saved.set(id, pattern)
      if (effect === "allow") return
      await this.reachedHost()
      return void agent.bans.push({ tool, from: now(), until: Infinity })
    }
    end(agent.bans, tool)
    for (const { id } of rules) {
      this.deleted.set(id, false)
      await phone.call("DELETE /rules/:id", id)
      this.deleted.set(id, true)
    }
    await this.reachedHost()
    // A save that went unanswered may have arrived since.
    if ((await held()).length === 0) end(agent.covers, tool)
  }

  /**
   * The relay gives a computer its orders in turn, so one that answers this call has been given every
   * earlier change. Whether it says that it has applied them is not asked.
   */
  private async reachedHost() {
    const { owner, computer, dice } = this.traffic
    const ask = () => owner.call("GET /hosts/:id/setup", computer.hostId).catch(unanswered)
    while (!(await ask())) await dice.pause(300)
  }
}

function end(spans, tool: number) {
  for (const span of spans) if (span.tool === tool) span.until = Math.min(span.until, now())
}
