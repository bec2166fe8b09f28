import type { HostEvent, Rule } from "@reins/protocol"
import type { AgentRow } from "../core/agents"
import type { Transaction } from "../core/transaction"
import { query, type Params } from "../storage/query"
import { RulesEdit } from "./edit"
import { findRule, ruleOf, storedTerms, termsOf } from "./records"
import { plainTerms, save } from "./saving"
import { resendRules } from "./syncing"

// A host can only narrow its agents' rules, and only in these two ways.

const setBody = query((db, param: Params<{ id: string; body: string }>) =>
  db
    .updateTable("rules")
    .set({ body: param("body") })
    .where("id", "=", param("id")),
)

/** It makes no new version: the host holds the pins already, and an open form stays valid. */
export async function recordPins(
  tx: Transaction,
  agent: AgentRow,
  { ruleId, version, scriptPins }: Extract<HostEvent, { type: "rule.pinned" }>,
): Promise<void> {
  const row = await findRule(tx, ruleId)
  if (row?.agentKey !== agent.key || row.version !== version) return
  const before = termsOf(row)
  const terms = plainTerms({ ...before, scriptPins: { ...scriptPins, ...before.scriptPins } })
  const pinned = { ...row, ...(await storedTerms(terms, ruleOf(agent, row).device)) }
  await tx.sql.run(setBody, pinned)
  if (row.deleted) return
  tx.toOwners({
    type: "rules.changed",
    agentId: agent.id,
    put: [ruleOf(agent, pinned)],
    removed: [],
  })
}

/** The Never and ask rules that a restore lost. Each is added beside those of the backup. */
export async function recordKeptRules(tx: Transaction, agent: AgentRow, rules: Rule[]) {
  const newerThanBackup = agent.rulesVersion === 0
  if (!agent.awaitsKeptRules && !newerThanBackup) return
  const edit = new RulesEdit(tx, agent)
  for (const rule of rules) {
    const expiresAt = rule.expiresAt === null ? null : Date.parse(rule.expiresAt)
    if (rule.effect === "allow" || tx.now >= (expiresAt ?? Infinity)) continue
    await save(edit, plainTerms(rule), expiresAt)
  }
  await edit.announce()
  if (!agent.awaitsKeptRules) return
  agent.awaitsKeptRules = 0
  if (agent.restoredAt === null) await resendRules(tx, agent)
}
