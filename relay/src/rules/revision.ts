import { LIMITS, Refusal, type Rule } from "@reins/protocol"
import { sql } from "kysely"
import type { AgentRow } from "../agents/records"
import type { Change } from "../change"
import { bytesOf } from "../storage/paging"
import { columns, query } from "../storage/query"
import { keptUntil, listedRules, ruleOf, type RuleRow } from "./records"

/** A host takes an agent's whole set in one socket message, which has to fit. */
const BYTES_PER_AGENT = 8 * 2 ** 20

const MUTABLE = ["identity", "expiresAt", "version", "deleted", "purgeAt", "body"] as const
const FIXED = ["id", "userId", "agentKey", "createdAt", "hitCount", "lastHitAt"] as const

const store = query((db, $: RuleRow) =>
  db
    .insertInto("rules")
    .values(columns($, [...FIXED, ...MUTABLE]))
    .onConflict((conflict) => conflict.column("id").doUpdateSet(columns($, MUTABLE))),
)
const totals = query((db, $: { agentKey: number }) =>
  listedRules(db, $.agentKey).select([
    sql<number>`count(*)`.as("count"),
    sql<number>`sum(${bytesOf("body")})`.as("bytes"),
  ]),
)

/** Changes to one agent's rules that make one new version. */
export class Revision {
  private readonly version: number
  private readonly changed = new Map<string, Rule>()
  private readonly removed: string[] = []

  constructor(
    readonly change: Change,
    readonly agent: AgentRow,
  ) {
    this.version = agent.rulesVersion + 1
  }

  async put(row: RuleRow): Promise<Rule> {
    const purgeAt = row.expiresAt === null ? null : keptUntil(row.expiresAt)
    const rule = ruleOf(this.agent, await this.store({ ...row, deleted: 0, purgeAt }))
    this.changed.set(rule.id, rule)
    return rule
  }

  async remove(row: RuleRow, purgeAt = keptUntil(this.change.now)): Promise<void> {
    await this.store({ ...row, deleted: 1, purgeAt })
    this.removed.push(row.id)
  }

  /** Refuses, and so undoes the change, if the agent now has too many rules. */
  async checkLimits(): Promise<void> {
    if (this.changed.size === 0) return
    const { count, bytes } = (await this.change.sql.first(totals, { agentKey: this.agent.key }))!
    if (count > LIMITS.rulesPerAgent)
      throw new Refusal("over_limit", "An agent has at most 10,000 rules")
    if (bytes > BYTES_PER_AGENT)
      throw new Refusal("over_limit", "An agent's rules are at most 8 MB together")
  }

  announce(): void {
    const { change, agent, version, removed } = this
    if (this.changed.size === 0 && removed.length === 0) return
    agent.rulesVersion = version
    const update = { agentId: agent.id, put: [...this.changed.values()], removed }
    change.toHost(agent.hostId, { type: "rules", version, replace: false, ...update })
    if (agent.paired) change.toOwners({ type: "rules.changed", ...update })
  }

  private async store(edited: RuleRow): Promise<RuleRow> {
    const row = { ...edited, version: this.version }
    await this.change.sql.run(store, row)
    if (row.purgeAt !== null) this.change.wakeAt(row.purgeAt)
    return row
  }
}

export async function revise<Result>(
  change: Change,
  agent: AgentRow,
  work: (revision: Revision) => Promise<Result>,
) {
  const revision = new Revision(change, agent)
  const result = await work(revision)
  await revision.checkLimits()
  revision.announce()
  return result
}
