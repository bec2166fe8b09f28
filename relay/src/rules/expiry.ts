import type { Deadline } from "../core/deadline"
import type { Transaction } from "../core/transaction"
import { query, type Params } from "../storage/query"
import { RulesEdit } from "./edit"
import { termsOf, type RuleRow } from "./records"

type Moment = { userId: string; now: number }

const runningGrants = query((db, param: Params<Moment>) =>
  db
    .selectFrom("rules")
    .selectAll()
    .where("purgeAt", ">", param("now"))
    .where("expiresAt", ">", param("now"))
    .where("userId", "=", param("userId")),
)
const endDeletedGrant = query((db, param: Params<{ id: string; now: number }>) =>
  db
    .updateTable("rules")
    .set({ expiresAt: param("now") })
    .where("id", "=", param("id")),
)
const due = query((db, param: Params<Moment>) =>
  db
    .selectFrom("rules")
    .selectAll()
    .where("purgeAt", "<=", param("now"))
    .where("userId", "=", param("userId")),
)
const purge = query((db, param: Params<Moment>) =>
  db.deleteFrom("rules").where("purgeAt", "<=", param("now")).where("userId", "=", param("userId")),
)

/** One new version for each agent that has any of these rules. */
async function editEach(
  tx: Transaction,
  rows: RuleRow[],
  apply: (edit: RulesEdit, row: RuleRow) => Promise<unknown>,
) {
  const edits = new Map<number, RulesEdit>()
  for (const row of rows) {
    const agent = await tx.agents.byKey(row.agentKey)
    if (!agent) continue
    const edit = edits.get(agent.key) ?? new RulesEdit(tx, agent)
    edits.set(agent.key, edit)
    await apply(edit, row)
  }
  for (const edit of edits.values()) await edit.announce()
}

/** Pro has lapsed. A temporary ask or deny rule runs on, since ending it would approve more. */
export async function endGrants(tx: Transaction): Promise<void> {
  const { sql, now } = tx
  const grants = (await sql.all(runningGrants, tx)).filter((row) => termsOf(row).effect === "allow")
  await editEach(tx, grants, (edit, row) =>
    row.deleted
      ? sql.run(endDeletedGrant, { id: row.id, now })
      : edit.put({ ...row, expiresAt: now }),
  )
}

export const ruleDeadline: Deadline = {
  earliest: query((db) =>
    db
      .selectFrom("rules")
      .select(["userId", "purgeAt as at"])
      .where("purgeAt", "is not", null)
      .orderBy("purgeAt")
      .limit(1),
  ),
  async settle(tx) {
    const listed = (await tx.sql.all(due, tx)).filter((row) => !row.deleted)
    await editEach(tx, listed, (edit, row) => edit.remove(row, tx.now))
    await tx.sql.run(purge, tx)
  },
}
