import { randomUUID } from "node:crypto"
import { isoTime, Refusal, type Session, type User } from "@reins/protocol"
import type { Transaction } from "../core/transaction"
import { signedOut } from "../refusals"
import { isoOrNull } from "../storage/columns"
import { columns, query, type Params, type Sql } from "../storage/query"
import type { Tables } from "../storage/tables"
import { issueToken } from "./tokens"

type UserRow = Tables["users"]
const SETTINGS = ["isPro", "proExpiresAt", "notifyRequests", "timeSensitive", "restoredAt"] as const

const byId = query((db, param: Params<{ id: string }>) =>
  db.selectFrom("users").selectAll().where("id", "=", param("id")),
)
const findOrCreate = query((db, param: Params<Pick<UserRow, "id" | "email" | "createdAt">>) =>
  db
    .insertInto("users")
    .values({
      ...columns(param, ["id", "email", "createdAt"]),
      isPro: 0,
      notifyRequests: 1,
      timeSensitive: 0,
    })
    .onConflict((conflict) => conflict.column("email").doUpdateSet({ email: param("email") }))
    .returningAll(),
)
const update = query((db, param: Params<UserRow>) =>
  db.updateTable("users").set(columns(param, SETTINGS)).where("id", "=", param("id")),
)

function userOf(row: UserRow, now: number): User {
  return {
    id: row.id,
    email: row.email,
    createdAt: isoTime(row.createdAt),
    isPro: row.isPro === 1 && now < (row.proExpiresAt ?? 0),
    proExpiresAt: isoOrNull(row.proExpiresAt),
    notify: { requests: row.notifyRequests === 1, timeSensitive: row.timeSensitive === 1 },
    restoredAt: isoOrNull(row.restoredAt) ?? undefined,
  }
}

async function readRow(sql: Sql, id: string): Promise<UserRow> {
  const row = await sql.first(byId, { id })
  if (!row) throw signedOut()
  return row
}

export const readUser = async (sql: Sql, id: string, now: number) =>
  userOf(await readRow(sql, id), now)

export async function updateUser(tx: Transaction, edit: (row: UserRow) => Partial<UserRow>) {
  const before = await readRow(tx.sql, tx.userId)
  const row = { ...before, ...edit(before) }
  await tx.sql.run(update, row)
  const user = userOf(row, tx.now)
  tx.toOwners({ type: "user.updated", user })
  return user
}

/** The first sign-in makes the account. */
export async function signIn({ sql, now }: Transaction, email: string): Promise<Session> {
  const row = (await sql.first(findOrCreate, { id: randomUUID(), email, createdAt: now }))!
  const token = await issueToken(sql, { userId: row.id, role: "owner", subjectId: row.id })
  return { token, user: userOf(row, now) }
}

/** When Pro ends. A grant never outlasts that, so an offline host ends it on time too. */
export async function requirePro({ sql, userId, now }: Transaction): Promise<number> {
  const { isPro, proExpiresAt } = await readUser(sql, userId, now)
  if (!isPro || !proExpiresAt) throw new Refusal("pro_required", "Temporary rules need Pro")
  return Date.parse(proExpiresAt)
}
