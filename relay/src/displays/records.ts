import { randomUUID } from "node:crypto"
import { nameKey, Refusal, type Display } from "@reins/protocol"
import type { Transaction } from "../core/transaction"
import { issueToken, revokeTokens } from "../identity/tokens"
import { notFound } from "../refusals"
import { renameRecipient } from "../rules/recipients"
import { columns, query, type Params, type Sql } from "../storage/query"
import type { Tables } from "../storage/tables"

export type DisplayRow = Tables["displays"]
type DisplayKey = Pick<DisplayRow, "userId" | "id">
const MUTABLE = ["name", "currentItemId", "link", "relayId"] as const

const store = query((db, param: Params<DisplayRow>) =>
  db
    .insertInto("displays")
    .values(columns(param, ["id", "userId", "pairedAt", ...MUTABLE]))
    .onConflict((conflict) => conflict.column("id").doUpdateSet(columns(param, MUTABLE))),
)
const ofAccount = query((db, param: Params<{ userId: string }>) =>
  db.selectFrom("displays").selectAll().where("userId", "=", param("userId")).orderBy("pairedAt"),
)
const byId = query((db, param: Params<DisplayKey>) =>
  db
    .selectFrom("displays")
    .selectAll()
    .where("userId", "=", param("userId"))
    .where("id", "=", param("id")),
)
const remove = query((db, param: Params<DisplayKey>) =>
  db.deleteFrom("displays").where("id", "=", param("id")),
)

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

export async function saveDisplay(tx: Transaction, row: DisplayRow): Promise<Display> {
  await tx.sql.run(store, row)
  const display = displayOf(row)
  tx.toOwners({ type: "display.updated", display })
  return display
}

/** An agent names the display that it means, so no two may look alike. */
async function refuseTakenName({ sql, userId }: Transaction, name: string, ownId?: string) {
  const others = (await listDisplays(sql, userId)).filter(({ id }) => id !== ownId)
  const alike = others.find((other) => nameKey(other.name) === nameKey(name))
  if (alike) throw new Refusal("name_taken", `Another display is called ${alike.name}`)
}

export async function renameDisplay(tx: Transaction, id: string, name: string): Promise<Display> {
  const row = await requireDisplay(tx.sql, tx.userId, id)
  await refuseTakenName(tx, name, id)
  if (name !== row.name) await renameRecipient(tx, `display:${row.name}`, `display:${name}`)
  return saveDisplay(tx, { ...row, name })
}

export async function pairDisplay(tx: Transaction, name: string) {
  const { sql, userId, now } = tx
  await refuseTakenName(tx, name)
  const blank = { currentItemId: null, link: null, relayId: null }
  const display = await saveDisplay(tx, {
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

export async function unpairDisplay(tx: Transaction, id: string): Promise<void> {
  await tx.sql.run(remove, await requireDisplay(tx.sql, tx.userId, id))
  await revokeTokens(tx, "subjectId", id)
  tx.toOwners({ type: "display.removed", displayId: id })
}

export async function linkDisplay(tx: Transaction, id: string, link: string): Promise<void> {
  const row = await requireDisplay(tx.sql, tx.userId, id)
  await saveDisplay(tx, { ...row, link, relayId: tx.relay.db.relayId })
}

export async function unlinkDisplay(tx: Transaction, id: string, link: string): Promise<void> {
  const row = await tx.sql.first(byId, { userId: tx.userId, id })
  if (row?.link !== link) return
  await saveDisplay(tx, { ...row, link: null, relayId: null })
  tx.emit({ type: "linked", subjectId: id, link: null })
}
