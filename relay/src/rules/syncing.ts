import type { RulesUpdate } from "@reins/protocol"
import type { AgentRow } from "../core/agents"
import type { Transaction } from "../core/transaction"
import { query, type Params } from "../storage/query"
import { listedRules, ruleOf } from "./records"

const wholeSet = query((db, param: Params<{ agentKey: number }>) =>
  listedRules(db, param("agentKey")).selectAll().orderBy("key"),
)

/**
 * The whole set, unless the host holds the current version and is known to. After either side is
 * restored from a backup, equal numbers alone would not mean equal rules.
 */
export async function missedRules(
  tx: Transaction,
  agent: AgentRow,
  held: number,
): Promise<RulesUpdate | undefined> {
  if (held === agent.rulesVersion && held === agent.hostRulesVersion) return undefined
  if (held > agent.rulesVersion) agent.rulesVersion = held + 1
  agent.hostRulesVersion = Math.min(held, agent.hostRulesVersion)
  const put = (await tx.sql.all(wholeSet, { agentKey: agent.key })).map((row) => ruleOf(agent, row))
  return { agentId: agent.id, version: agent.rulesVersion, replace: true, put, removed: [] }
}

export function confirmRules(agent: AgentRow, version: number): void {
  if (version <= agent.rulesVersion)
    agent.hostRulesVersion = Math.max(agent.hostRulesVersion, version)
}
