import type { Change } from "../change"
import { query } from "../storage/query"
import type { Deadline } from "../upkeep"
import { termsOf, type RuleRow } from "./records"
import { Revision } from "./revision"

type Moment = { userId: string; now: number }

const runningGrants = query((db, $: Moment) =>
  db
    .selectFrom("rules")
    .selectAll()
    .where("purgeAt", ">", $.now)
    .where("expiresAt", ">", $.now)
    .where("userId", "=", $.userId),
)
const endDeletedGrant = query((db, $: { id: string; now: number }) =>
  db.updateTable("rules").set({ expiresAt: $.now }).where("id", "=", $.id),
)
const due = query((db, $: Moment) =>
  db.selectFrom("rules").selectAll().where("purgeAt", "<=", $.now).where("userId", "=", $.userId),
)
const purge = query((db, $: Moment) =>
  db.deleteFrom("rules").where("purgeAt", "<=", $.now).where("userId", "=", $.userId),
)

/** One new version for each agent that has any of these rules. */
async function reviseEach(
  change: Change,
  rows: RuleRow[],
  edit: (revision: Revision, row: RuleRow) => Promise<unknown>,
) {
  const revisions = new Map<number, Revision>()
  for (const row of rows) {
    const agent = await change.agents.byKey(row.agentKey)
    if (!agent) continue
    const revision = revisions.get(agent.key) ?? new Revision(change, agent)
    revisions.set(agent.key, revision)
    await edit(revision, row)
  }
  for (const revision of revisions.values()) revision.announce()
}

/** Pro has lapsed. A temporary ask or deny rule runs on, since ending it would approve more. */
export async function endGrants(change: Change): Promise<void> {
  const { sql, now } = change
  const grants = (await sql.all(runningGrants, change)).filter(
    (row) => termsOf(row).effect === "allow",
  )
  await reviseEach(change, grants, (revision, row) =>
    row.deleted
      ? sql.run(endDeletedGrant, { id: row.id, now })
      : revision.put({ ...row, expiresAt: now }),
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
  async settle(change) {
    const listed = (await change.sql.all(due, change)).filter((row) => !row.deleted)
    await reviseEach(change, listed, (revision, row) => revision.remove(row, change.now))
    await change.sql.run(purge, change)
  },
}
