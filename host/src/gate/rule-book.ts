import type { Action, HostFacts, Rule, RulesUpdate, Scene } from "@reins/protocol"
import {
  judge,
  MISSING_SCRIPT,
  recordFacts,
  review,
  RuleIndex,
  scriptsNamedBy,
  type Verdict,
} from "@reins/rules"
import type { Services } from "../runs/services"
import { probeHost, type Addresses } from "./host-probe"
import type { NamedRules } from "./ledger"

export interface Reading extends Verdict {
  /** What the disk and DNS said, so that the phone reads the request the same way. */
  facts: HostFacts
}

interface Shelf {
  version: number
  index: RuleIndex
  byId: Map<string, Rule>
}

const NO_RULES = new RuleIndex()

/** All that the disk and DNS say about an action, whatever the rules are. */
export function factsAbout(action: Action, scene: Scene, addresses: Addresses): HostFacts {
  const { probe, facts } = recordFacts(probeHost(addresses))
  review(NO_RULES, action, { ...scene, now: 0, probe })
  return facts
}

/** The host's copy of each agent's rules. */
export class RuleBook {
  private readonly shelves = new Map<string, Shelf>()

  constructor(private readonly services: Pick<Services, "journal" | "roster" | "clock">) {}

  versions(): Record<string, number> {
    this.services.journal.flush()
    const rows = this.services.journal
      .sql<{ id: string; version: number }>("select id, rules_version as version from agents")
      .all()
    return Object.fromEntries(rows.map(({ id, version }) => [id, version]))
  }

  read(agentId: string, action: Action, scene: Scene, addresses: Addresses): Reading {
    const { index } = this.shelfOf(agentId)
    const { probe, facts } = recordFacts(probeHost(addresses))
    const setting = { ...scene, now: this.services.clock.now(), probe }
    const verdict = judge(index, { ...action, agentId }, setting)
    // The review screen's risks and proposals rest on facts that the verdict does not need.
    if (verdict.verdict === "ask") review(index, { ...action, agentId }, setting)
    return { ...verdict, facts }
  }

  named(agentId: string, ruleIds: string[]): NamedRules {
    const { byId } = this.shelfOf(agentId)
    return ruleIds.map((id) => ({ id, pattern: byId.get(id)?.pattern ?? "(deleted)" }))
  }

  /**
   * Applies at once. If the disk is full, the gate is shut until this is stored too.
   * Throws when an update was skipped, so that the link starts over and gets the whole set.
   */
  apply(update: RulesUpdate): void {
    const { journal, roster } = this.services
    const { agentId, version, replace } = update
    const agent = roster.byId(agentId)
    if (!agent) return
    const shelf = this.shelfOf(agentId)
    if (!replace && version <= shelf.version) return
    if (!replace && version !== shelf.version + 1) throw new Error("a change of rules was missed")
    shelf.version = version
    const kept = new Set(update.put.map(({ id }) => id))
    const removed = replace ? [...shelf.byId.keys()].filter((id) => !kept.has(id)) : update.removed
    const put = update.put.map((rule) => pinned(rule, shelf.byId.get(rule.id), agent))
    for (const id of removed) {
      shelf.byId.delete(id)
      shelf.index.remove(id)
    }
    for (const rule of put) shelve(shelf, rule)

    journal.later(() => {
      const counted = journal.sql("update agents set rules_version = ? where id = ?")
      if (counted.run(version, agentId).changes === 0) return
      const remove = journal.sql("delete from rules where agent_id = ? and id = ?")
      for (const id of removed) remove.run(agentId, id)
      const save = journal.sql("replace into rules values (?, ?, ?)")
      for (const rule of put) save.run(agentId, rule.id, JSON.stringify(rule))
      journal.record(agentId, { type: "rules.applied", agentId, version })
    })
  }

  forget(agentId: string): void {
    this.shelves.delete(agentId)
  }

  dropAll(): void {
    const { journal } = this.services
    journal.later(() => {
      journal.sql("delete from rules").run()
      journal.sql("update agents set rules_version = 0").run()
    })
    for (const agentId of Object.keys(this.versions())) this.shelves.set(agentId, emptyShelf())
  }

  private shelfOf(agentId: string): Shelf {
    let shelf = this.shelves.get(agentId)
    if (shelf) return shelf
    this.shelves.set(agentId, (shelf = emptyShelf()))
    shelf.version = this.versions()[agentId] ?? 0
    const rows = this.services.journal
      .sql<{ body: string }>("select body from rules where agent_id = ?")
      .all(agentId)
    for (const { body } of rows) shelve(shelf, JSON.parse(body) as Rule)
    return shelf
  }
}

const emptyShelf = (): Shelf => ({ version: 0, index: new RuleIndex(), byId: new Map() })

function shelve({ index, byId }: Shelf, rule: Rule): void {
  byId.set(rule.id, rule)
  index.put(rule)
}

/**
 * A rule typed on the phone comes without hashes, so its scripts are pinned as they are on its
 * first arrival. Getting the same rule again must not bless a script that has changed since.
 */
function pinned(rule: Rule, held: Rule | undefined, scene: Scene): Rule {
  const unpinned = scriptsNamedBy(rule, scene).filter((path) => !rule.scriptPins?.[path])
  if (unpinned.length === 0) return rule
  const earlier = held?.version === rule.version ? held.scriptPins : undefined
  const { hashOf } = probeHost()
  const pins = unpinned.map((path) => [path, earlier?.[path] ?? hashOf(path) ?? MISSING_SCRIPT])
  return { ...rule, scriptPins: { ...rule.scriptPins, ...Object.fromEntries(pins) } }
}
