import type { ActionType } from "@reins/protocol"
import type { AgentRow } from "../core/agents"
import type { Transaction } from "../core/transaction"
import { columns, query, type Params } from "../storage/query"
import type { Tables } from "../storage/tables"
import { findRule, isActive, ruleOf, termsOf, type RuleRow } from "./records"
import { withholdsAllows } from "./withholding"

type Hit = Tables["ruleHits"]

const addHit = query((db, param: Params<Hit>) =>
  db
    .insertInto("ruleHits")
    .values(columns(param, ["agentKey", "ruleId", "requestKey"]))
    .onConflict((conflict) => conflict.doNothing()),
)
const removeHit = query((db, param: Params<Hit>) =>
  db
    .deleteFrom("ruleHits")
    .where("agentKey", "=", param("agentKey"))
    .where("ruleId", "=", param("ruleId"))
    .where("requestKey", "=", param("requestKey")),
)
const setCount = query((db, param: Params<RuleRow>) =>
  db
    .updateTable("rules")
    .set(columns(param, ["hitCount", "lastHitAt"]))
    .where("id", "=", param("id")),
)

/** A deleted rule counts too, so that undoing the delete brings back the true number. */
async function recount(
  tx: Transaction,
  agent: AgentRow,
  ruleIds: string[],
  edit: (row: RuleRow) => Promise<RuleRow>,
) {
  const put = []
  for (const id of ruleIds) {
    const row = await findRule(tx, id)
    if (row?.agentKey !== agent.key) continue
    const counted = await edit(row)
    await tx.sql.run(setCount, counted)
    if (!row.deleted) put.push(ruleOf(agent, counted))
  }
  if (put.length > 0) tx.toOwners({ type: "rules.changed", agentId: agent.id, put, removed: [] })
}

export function countHits(
  tx: Transaction,
  agent: AgentRow,
  requestKey: number,
  ruleIds: string[],
  at: number,
) {
  return recount(tx, agent, ruleIds, async (row) => {
    await tx.sql.run(addHit, { agentKey: agent.key, ruleId: row.id, requestKey })
    return { ...row, hitCount: row.hitCount + 1, lastHitAt: Math.max(at, row.lastHitAt ?? 0) }
  })
}

export function uncountHits(
  tx: Transaction,
  agent: AgentRow,
  requestKey: number,
  ruleIds: string[],
) {
  return recount(tx, agent, ruleIds, async (row) => {
    await tx.sql.run(removeHit, { agentKey: agent.key, ruleId: row.id, requestKey })
    return {
      ...row,
      hitCount: row.hitCount - 1,
      lastHitAt: row.hitCount > 1 ? row.lastHitAt : null,
    }
  })
}

/** Whether each is this agent's, is active, and has the effect that the host says it has. */
export async function rulesStillAnswer(
  tx: Transaction,
  agent: AgentRow,
  ruleIds: string[],
  { allow, actionType }: { allow: boolean; actionType: ActionType },
) {
  const eachTime = actionType === "purchase" || actionType === "file_delete"
  if (allow && (eachTime || withholdsAllows(agent))) return false
  for (const id of ruleIds) {
    const row = await findRule(tx, id)
    if (row?.agentKey !== agent.key || !isActive(row, tx.now)) return false
    if (termsOf(row).effect !== (allow ? "allow" : "deny")) return false
  }
  return true
}
