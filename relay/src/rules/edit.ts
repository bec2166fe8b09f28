import { LIMITS, Refusal, type Rule } from "@reins/protocol"
import { sql } from "kysely"
import type { AgentRow } from "../core/agents"
import type { Transaction } from "../core/transaction"
import { bytesOf } from "../storage/paging"
import { columns, query, type Params } from "../storage/query"
import { keptUntil, listedRules, ruleOf, type RuleRow } from "./records"
import { rulesToGive } from "./withholding"

/** A host takes an agent's whole set in one socket message, which has to fit. */
const BYTES_PER_AGENT = 8 * 2 ** 20

const MUTABLE = ["identity", "expiresAt", "version", "deleted", "purgeAt", "body"] as const
const FIXED = ["id", "userId", "agentKey", "createdAt", "hitCount", "lastHitAt"] as const

const store = query((db, param: Params<RuleRow>) =>
  db
    .insertInto("rules")
    .values(columns(param, [...FIXED, ...MUTABLE]))
    .onConflict((conflict) => conflict.column("id").doUpdateSet(columns(param, MUTABLE))),
)
const totals = query((db, param: Params<{ agentKey: number }>) =>
  listedRules(db, param("agentKey")).select([
    sql<number>`count(*)`.as("count"),
    sql<number>`sum(${bytesOf("body")})`.as("bytes"),
  ]),
)

/** Changes to one agent's rules that make one new version. */
export class RulesEdit {
  private readonly version: number
  private readonly changed = new Map<string, Rule>()
  private readonly removed: string[] = []

  constructor(
    readonly tx: Transaction,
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

  async remove(row: RuleRow, purgeAt = keptUntil(this.tx.now)): Promise<void> {
    await this.store({ ...row, deleted: 1, purgeAt })
    this.removed.push(row.id)
  }

  /** Refuses, and so undoes the transaction, if the agent now has too many rules. */
  async checkLimits(): Promise<void> {
    if (this.changed.size === 0) return
    const { count, bytes } = (await this.tx.sql.first(totals, { agentKey: this.agent.key }))!
    if (count > LIMITS.rulesPerAgent)
      throw new Refusal("over_limit", "An agent has at most 10,000 rules")
    if (bytes > BYTES_PER_AGENT)
      throw new Refusal("over_limit", "An agent's rules are at most 8 MB together")
  }

  announce(): void {
    const { tx, agent, removed } = this
    const put = [...this.changed.values()]
    if (put.length === 0 && removed.length === 0) return
    agent.rulesVersion = this.version
    if (agent.link) this.tellHost(put)
    if (agent.paired) tx.toOwners({ type: "rules.changed", agentId: agent.id, put, removed })
  }

  private tellHost(changed: Rule[]): void {
    const { tx, agent, version } = this
    agent.sentRulesVersion = version
    const put = rulesToGive(agent, changed)
    const given = new Set(put)
    // The host may hold an earlier wording of a rule that it cannot be given now.
    const withheld = changed.filter((rule) => !given.has(rule))
    const removed = [...this.removed, ...withheld.map(({ id }) => id)]
    tx.toHost(agent.hostId, {
      type: "rules",
      agentId: agent.id,
      version,
      replace: false,
      put,
      removed,
    })
  }

  private async store(edited: RuleRow): Promise<RuleRow> {
    const row = { ...edited, version: this.version }
    await this.tx.sql.run(store, row)
    if (row.purgeAt !== null) this.tx.wakeAt(row.purgeAt)
    return row
  }
}

export async function editRules<Result>(
  tx: Transaction,
  agent: AgentRow,
  work: (edit: RulesEdit) => Promise<Result>,
) {
  const edit = new RulesEdit(tx, agent)
  const result = await work(edit)
  await edit.checkLimits()
  edit.announce()
  return result
}
