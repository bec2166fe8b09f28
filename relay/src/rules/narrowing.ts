// Rules that earlier releases proposed too widely.
import { randomUUID } from "node:crypto"
import type { ApprovalRequest } from "@reins/protocol"
import { sql as raw } from "kysely"
import type { Sql } from "../storage/query"
import { identityOf, termsOf } from "./records"

const MOST_CALLS = 2000

async function allowedCalls(sql: Sql, agentKey: number): Promise<ApprovalRequest[]> {
  const rows = await sql.once((db) =>
    db
      .selectFrom("requests")
      .select("body")
      .where("agentKey", "=", agentKey)
      .where("actionType", "=", "network_call")
      .where("status", "in", ["allowed", "auto_allowed"])
      .where("body", "not like", '%"method":"GET"%')
      .orderBy("key", "desc")
      .limit(MOST_CALLS),
  )
  return rows.map(({ body }) => JSON.parse(body) as ApprovalRequest)
}

/** Each keeps its id and hits. A new version takes the change to the agent's computer. */
export async function narrowRules(sql: Sql): Promise<void> {
  const rules = await sql.once((db) => db.selectFrom("rules").selectAll())
  if (rules.length === 0) return
  const { narrowedRule } = await import("@reins/rules")
  for (const { key, ...row } of rules) {
    const terms = termsOf(row)
    const calls = terms.methods?.some((method) => method !== "GET")
      ? await allowedCalls(sql, row.agentKey)
      : []
    const [first, ...more] = narrowedRule(terms, calls)
    if (!first) continue
    const [agent] = await sql.once((db) =>
      db
        .updateTable("agents")
        .set({ rulesVersion: raw`"rulesVersion" + 1` })
        .where("key", "=", row.agentKey)
        .returning("rulesVersion"),
    )
    const stored = async (narrowing: typeof first) => ({
      identity: await identityOf({ ...terms, ...narrowing }),
      body: JSON.stringify({ ...(JSON.parse(row.body) as object), ...narrowing }),
      version: agent?.rulesVersion ?? row.version,
    })
    const edited = await stored(first)
    await sql.once((db) => db.updateTable("rules").set(edited).where("key", "=", key))
    for (const narrowing of more) {
      const added = { ...row, ...(await stored(narrowing)), id: randomUUID(), hitCount: 0 }
      await sql.once((db) => db.insertInto("rules").values({ ...added, lastHitAt: null }))
    }
  }
}
