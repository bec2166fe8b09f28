import type { NamedRules } from "@reins/protocol"
import type { AgentRow } from "../core/agents"
import type { Transaction } from "../core/transaction"
import { findRule, termsOf } from "./records"

export function named(id: string, body: string): NamedRules[number] {
  const { pattern, actionType, trial } = termsOf({ body })
  return { id, pattern, actionType, trial }
}

/** As they stand now, to be kept with the request that they answer. */
export async function nameRules(tx: Transaction, agent: AgentRow, ruleIds: string[]) {
  const rules: NamedRules = []
  for (const id of ruleIds) {
    const row = await findRule(tx, id)
    if (row?.agentKey === agent.key) rules.push(named(id, row.body))
  }
  return rules.length > 0 ? rules : undefined
}
