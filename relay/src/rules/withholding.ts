import type { Rule } from "@reins/protocol"
import { isOutdated, type AgentRow } from "../core/agents"
import type { Transaction } from "../core/transaction"
import { query, type Params } from "../storage/query"
import { protocolNeededBy } from "./fields"
import { listedRules, termsOf, type Terms } from "./records"

const restricting = query((db, param: Params<{ key: number }>) =>
  listedRules(db, param("key")).select("body").where("body", "not like", '%"effect":"allow"%'),
)

const understands = (agent: AgentRow, rule: Terms) =>
  protocolNeededBy(rule) <= (agent.protocol ?? 1)

/**
 * Whether no allow rule may reach the agent or settle its requests: after a restore, and while its
 * computer lacks a Never or ask rule that could narrow one.
 */
export async function withholdsAllows(tx: Transaction, agent: AgentRow): Promise<boolean> {
  if (agent.restoredAt !== null || agent.awaitsKeptRules) return true
  if (!isOutdated(agent)) return false
  return (await tx.sql.all(restricting, agent)).some((row) => !understands(agent, termsOf(row)))
}

export const mayBeGiven = (agent: AgentRow, rule: Rule, withholding: boolean) =>
  understands(agent, rule) && !(withholding && rule.effect === "allow")
