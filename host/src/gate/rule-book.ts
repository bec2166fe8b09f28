import type { NamedRules, Rule, RulesUpdate, Scene } from "@reins/protocol"
import { MISSING_SCRIPT, RuleIndex, scriptsNamedBy } from "@reins/rules"
import type { Journal } from "../store/journal"
import type { Roster } from "../store/roster"
import { probeHost } from "./host-probe"

/** One agent's rules. */
class RuleSet {
  version = 0
  readonly index = new RuleIndex()
  readonly byId = new Map<string, Rule>()

  put(rule: Rule): void {
    this.byId.set(rule.id, rule)
    this.index.put(rule)
  }

  remove(id: string): void {
    this.byId.delete(id)
    this.index.remove(id)
  }
}

/** The host's copy of each agent's rules. */
export class RuleBook {
  private readonly sets = new Map<string, RuleSet>()

  constructor(private readonly services: { journal: Journal; roster: Roster }) {}

  versions(): Record<string, number> {
    this.services.journal.flush()
    const rows = this.services.journal
      .sql<{ id: string; version: number }>("select id, rules_version as version from agents")
      .all()
    return Object.fromEntries(rows.map(({ id, version }) => [id, version]))
  }

  indexOf(agentId: string): RuleIndex {
    return this.setOf(agentId).index
  }

  rulesOf(agentId: string): Rule[] {
    return [...this.setOf(agentId).byId.values()]
  }

  named(agentId: string, ruleIds: string[]): NamedRules {
    const { byId } = this.setOf(agentId)
    return ruleIds.map((id) => {
      const { pattern = "(deleted)", actionType, trial } = byId.get(id) ?? {}
      return { id, pattern, actionType, trial }
    })
  }

  /**
   * Applies at once. If the disk is full, the gate is shut until this is stored too.
   * Throws when an update was skipped, so that the link starts over and gets the whole set.
   */
  apply(update: RulesUpdate): void {
    const { journal, roster } = this.services
    const { agentId, version, replace, restored } = update
    const agent = roster.byId(agentId)
    if (!agent) return
    const set = this.setOf(agentId)
    if (!replace && version <= set.version) return
    if (!replace && version !== set.version + 1) throw new Error("a change of rules was missed")
    set.version = version
    const sent = new Set(update.put.map(({ id }) => id))
    const removed = replace ? [...set.byId.keys()].filter((id) => !sent.has(id)) : update.removed
    const restricting = restored && this.rulesOf(agentId).filter(({ effect }) => effect !== "allow")
    const put = update.put.map((rule) => pinned(rule, set.byId.get(rule.id), agent))
    for (const id of removed) set.remove(id)
    for (const rule of put) set.put(rule)

    journal.later(() => {
      const counted = journal.sql("update agents set rules_version = ? where id = ?")
      if (counted.run(version, agentId).changes === 0) return
      const remove = journal.sql("delete from rules where agent_id = ? and id = ?")
      for (const id of removed) remove.run(agentId, id)
      const save = journal.sql("replace into rules values (?, ?, ?)")
      put.forEach((rule, place) => {
        save.run(agentId, rule.id, JSON.stringify(rule))
        if (rule === update.put[place]) return
        const { id: ruleId, scriptPins = {} } = rule
        const pins = { agentId, ruleId, version: rule.version, scriptPins }
        journal.record(agentId, { type: "rule.pinned", ...pins })
      })
      if (restricting) journal.record(agentId, { type: "rules.kept", agentId, rules: restricting })
      journal.record(agentId, { type: "rules.applied", agentId, version })
    })
  }

  forget(agentId: string): void {
    this.sets.delete(agentId)
  }

  dropAll(): void {
    const { journal } = this.services
    journal.later(() => {
      journal.sql("delete from rules").run()
      journal.sql("update agents set rules_version = 0").run()
    })
    for (const agentId of Object.keys(this.versions())) this.sets.set(agentId, new RuleSet())
  }

  private setOf(agentId: string): RuleSet {
    let set = this.sets.get(agentId)
    if (set) return set
    this.sets.set(agentId, (set = new RuleSet()))
    set.version = this.versions()[agentId] ?? 0
    const rows = this.services.journal
      .sql<{ body: string }>("select body from rules where agent_id = ?")
      .all(agentId)
    for (const { body } of rows) set.put(JSON.parse(body) as Rule)
    return set
  }
}

/**
 * A rule typed on the phone comes without hashes, so its scripts are pinned as they are on its
 * first arrival, and the relay is told. Getting the rule again must not bless a changed script.
 */
function pinned(rule: Rule, held: Rule | undefined, scene: Scene): Rule {
  const unpinned = scriptsNamedBy(rule, scene).filter((path) => !rule.scriptPins?.[path])
  if (unpinned.length === 0) return rule
  const earlier = held?.version === rule.version ? held.scriptPins : undefined
  const { hashOf } = probeHost()
  const pins = unpinned.map((path) => [path, earlier?.[path] ?? hashOf(path) ?? MISSING_SCRIPT])
  return { ...rule, scriptPins: { ...rule.scriptPins, ...Object.fromEntries(pins) } }
}
