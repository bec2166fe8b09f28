import type { ApprovalRequest, NamedRules } from "@reins/protocol"
import type { AgentRow } from "../core/agents"
import type { Transaction } from "../core/transaction"
import { query, type Params, type Sql } from "../storage/query"
import { findRule, termsOf } from "./records"

const formerBody = query((db, param: Params<{ id: string; userId: string }>) =>
  db
    .selectFrom("rules")
    .select("formerBody")
    .where("id", "=", param("id"))
    .where("userId", "=", param("userId")),
)

function named(id: string, body: string): NamedRules[number] {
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

/** A request from format 1 gets its rules as they stood at the upgrade. */
export async function addFormerRules(sql: Sql, userId: string, requests: ApprovalRequest[]) {
  const found = new Map<string, NamedRules>()
  for (const request of requests.filter(({ rules }) => !rules)) {
    for (const id of request.ruleIds.filter((id) => !found.has(id))) {
      const body = (await sql.first(formerBody, { id, userId }))?.formerBody
      found.set(id, body ? [named(id, body)] : [])
    }
    const rules = request.ruleIds.flatMap((id) => found.get(id) ?? [])
    if (rules.length > 0) request.rules = rules
  }
  return requests
}
