import { randomUUID } from "node:crypto"
import type { Display } from "@reins/protocol"
import { issueToken, revokeTokens } from "../accounts/tokens"
import type { Change } from "../change"
import { notFound } from "../refusals"
import { columns, query, type Sql } from "../storage/query"
import type { Tables } from "../storage/tables"

export type DisplayRow = Tables["displays"]
type DisplayKey = Pick<DisplayRow, "userId" | "id">
const MUTABLE = ["currentItemId", "link", "relayId"] as const

const store = query((db, $: DisplayRow) =>
  db
    .insertInto("displays")
    .values(columns($, ["id", "userId", "name", "pairedAt", ...MUTABLE]))
    .onConflict((conflict) => conflict.column("id").doUpdateSet(columns($, MUTABLE))),
)
const ofAccount = query((db, $: { userId: string }) =>
  db.selectFrom("displays").selectAll().where("userId", "=", $.userId).orderBy("pairedAt"),
)
const byId = query((db, $: DisplayKey) =>
  db.selectFrom("displays").selectAll().where("userId", "=", $.userId).where("id", "=", $.id),
)
const remove = query((db, $: DisplayKey) => db.deleteFrom("displays").where("id", "=", $.id))

const displayOf = ({ id, userId, name, link, currentItemId }: DisplayRow): Display => ({
  id,
  userId,
  name,
  online: link !== null,
  currentItemId,
})

export async function listDisplays(sql: Sql, userId: string): Promise<Display[]> {
  return (await sql.all(ofAccount, { userId })).map(displayOf)
}

export async function requireDisplay(sql: Sql, userId: string, id: string): Promise<DisplayRow> {
  const row = await sql.first(byId, { userId, id })
  if (!row) throw notFound("display")
  return row
}

export async function saveDisplay(change: Change, row: DisplayRow): Promise<Display> {
  await change.sql.run(store, row)
  const display = displayOf(row)
  change.toOwners({ type: "display.updated", display })
  return display
}

export async function pairDisplay(change: Change, name: string) {
  const { sql, userId, now } = change
  const blank = { currentItemId: null, link: null, relayId: null }
  const display = await saveDisplay(change, {
    id: randomUUID(),
    userId,
    name,
    pairedAt: now,
    ...blank,
  })
  return {
    display,
    token: await issueToken(sql, { userId, role: "display", subjectId: display.id }),
  }
}

export async function unpairDisplay(change: Change, id: string): Promise<void> {
  await change.sql.run(remove, await requireDisplay(change.sql, change.userId, id))
  await revokeTokens(change, "subjectId", id)
  change.toOwners({ type: "display.removed", displayId: id })
}

export async function linkDisplay(change: Change, id: string, link: string): Promise<void> {
  const row = await requireDisplay(change.sql, change.userId, id)
  await saveDisplay(change, { ...row, link, relayId: change.relay.db.relayId })
}

export async function unlinkDisplay(change: Change, id: string, link: string): Promise<void> {
  const row = await change.sql.first(byId, { userId: change.userId, id })
  if (row?.link !== link) return
  await saveDisplay(change, { ...row, link: null, relayId: null })
  change.emit({ type: "linked", subjectId: id, link: null })
}
