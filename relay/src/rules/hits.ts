import type { ActionType } from "@reins/protocol"
import { refusalOf } from "@reins/rules"
import type { AgentRow } from "../agents/records"
import type { Change } from "../change"
import { columns, query } from "../storage/query"
import type { Tables } from "../storage/tables"
import { findRule, isActive, ruleOf, termsOf, type RuleRow } from "./records"

type Hit = Tables["ruleHits"]

const addHit = query((db, $: Hit) =>
  db
    .insertInto("ruleHits")
    .values(columns($, ["agentKey", "ruleId", "requestKey"]))
    .onConflict((conflict) => conflict.doNothing()),
)
const removeHit = query((db, $: Hit) =>
  db
    .deleteFrom("ruleHits")
    .where("agentKey", "=", $.agentKey)
    .where("ruleId", "=", $.ruleId)
    .where("requestKey", "=", $.requestKey),
)
const setCount = query((db, $: RuleRow) =>
  db
    .updateTable("rules")
    .set(columns($, ["hitCount", "lastHitAt"]))
    .where("id", "=", $.id),
)

/** A deleted rule counts too, so that undoing the delete brings back the true number. */
async function recount(
  change: Change,
  agent: AgentRow,
  ruleIds: string[],
  edit: (row: RuleRow) => Promise<RuleRow>,
) {
  const put = []
  for (const id of ruleIds) {
    const row = await findRule(change, id)
    if (row?.agentKey !== agent.key) continue
    const counted = await edit(row)
    await change.sql.run(setCount, counted)
    if (!row.deleted) put.push(ruleOf(agent, counted))
  }
  if (put.length > 0)
    change.toOwners({ type: "rules.changed", agentId: agent.id, put, removed: [] })
}

export function countHits(
  change: Change,
  agent: AgentRow,
  requestKey: number,
  ruleIds: string[],
  at: number,
) {
  return recount(change, agent, ruleIds, async (row) => {
    await change.sql.run(addHit, { agentKey: agent.key, ruleId: row.id, requestKey })
    return { ...row, hitCount: row.hitCount + 1, lastHitAt: Math.max(at, row.lastHitAt ?? 0) }
  })
}

export function uncountHits(
  change: Change,
  agent: AgentRow,
  requestKey: number,
  ruleIds: string[],
) {
  return recount(change, agent, ruleIds, async (row) => {
    await change.sql.run(removeHit, { agentKey: agent.key, ruleId: row.id, requestKey })
    return {
      ...row,
      hitCount: row.hitCount - 1,
      lastHitAt: row.hitCount > 1 ? row.lastHitAt : null,
    }
  })
}

/** Whether each is this agent's, is active, and has the effect that the host says it has. */
export async function rulesStillAnswer(
  change: Change,
  agent: AgentRow,
  ruleIds: string[],
  { allow, actionType }: { allow: boolean; actionType: ActionType },
) {
  if (allow && refusalOf({ actionType, pattern: "*" })) return false
  for (const id of ruleIds) {
    const row = await findRule(change, id)
    if (row?.agentKey !== agent.key || !isActive(row, change.now)) return false
    if (termsOf(row).effect !== (allow ? "allow" : "deny")) return false
  }
  return true
}
