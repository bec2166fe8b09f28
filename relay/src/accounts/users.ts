import { randomUUID } from "node:crypto"
import { isoTime, type Session, type User } from "@reins/protocol"
import type { Change } from "../change"
import { signedOut } from "../refusals"
import { columns, query, type Sql } from "../storage/query"
import type { Tables } from "../storage/tables"
import { issueToken } from "./tokens"

type UserRow = Tables["users"]
const SETTINGS = ["isPro", "proExpiresAt", "notifyRequests", "timeSensitive"] as const

const byId = query((db, $: { id: string }) =>
  db.selectFrom("users").selectAll().where("id", "=", $.id),
)
const findOrCreate = query((db, $: Pick<UserRow, "id" | "email" | "createdAt">) =>
  db
    .insertInto("users")
    .values({
      ...columns($, ["id", "email", "createdAt"]),
      isPro: 0,
      notifyRequests: 1,
      timeSensitive: 0,
    })
    .onConflict((conflict) => conflict.column("email").doUpdateSet({ email: $.email }))
    .returningAll(),
)
const update = query((db, $: UserRow) =>
  db.updateTable("users").set(columns($, SETTINGS)).where("id", "=", $.id),
)

export const isoOrNull = (time: number | null) => (time === null ? null : isoTime(time))

function userOf(row: UserRow, now: number): User {
  return {
    id: row.id,
    email: row.email,
    createdAt: isoTime(row.createdAt),
    isPro: row.isPro === 1 && now < (row.proExpiresAt ?? 0),
    proExpiresAt: isoOrNull(row.proExpiresAt),
    notify: { requests: row.notifyRequests === 1, timeSensitive: row.timeSensitive === 1 },
  }
}

async function readRow(sql: Sql, id: string): Promise<UserRow> {
  const row = await sql.first(byId, { id })
  if (!row) throw signedOut()
  return row
}

export const readUser = async (sql: Sql, id: string, now: number) =>
  userOf(await readRow(sql, id), now)

export async function updateUser(change: Change, edit: (row: UserRow) => Partial<UserRow>) {
  const before = await readRow(change.sql, change.userId)
  const row = { ...before, ...edit(before) }
  await change.sql.run(update, row)
  const user = userOf(row, change.now)
  change.toOwners({ type: "user.updated", user })
  return user
}

/** The first sign-in makes the account. */
export async function signIn({ sql, now }: Change, email: string): Promise<Session> {
  const row = (await sql.first(findOrCreate, { id: randomUUID(), email, createdAt: now }))!
  const token = await issueToken(sql, { userId: row.id, role: "owner", subjectId: row.id })
  return { token, user: userOf(row, now) }
}
