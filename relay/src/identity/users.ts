import { randomUUID } from "node:crypto"
import { isoTime, Refusal, type NotifySettings, type User } from "@reins/protocol"
import type { Transaction } from "../core/transaction"
import { signedOut } from "../refusals"
import { sha256 } from "../sha256"
import { flag, isoOrNull } from "../storage/columns"
import { columns, query, type Params, type Sql } from "../storage/query"
import type { Tables } from "../storage/tables"

type UserRow = Tables["users"]
const SETTINGS = [
  "isPro",
  "proExpiresAt",
  "proWarnAt",
  "notifyRequests",
  "notifyQuestions",
  "notifyFailures",
  "notifyFinished",
  "timeSensitive",
  "restoredAt",
] as const

const byId = query((db, param: Params<{ id: string }>) =>
  db.selectFrom("users").selectAll().where("id", "=", param("id")),
)
const findOrCreate = query(
  (db, param: Params<Pick<UserRow, "id" | "email" | "createdAt" | "signedInFrom">>) =>
    db
      .insertInto("users")
      .values({
        ...columns(param, ["id", "email", "createdAt", "signedInFrom"]),
        isPro: 0,
        notifyRequests: 1,
        notifyQuestions: 1,
        notifyFailures: 1,
        notifyFinished: 1,
        timeSensitive: 0,
      })
      .onConflict((conflict) =>
        conflict.column("email").doUpdateSet(columns(param, ["signedInFrom"])),
      )
      .returning("id"),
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
    notify: {
      requests: row.notifyRequests === 1,
      questions: row.notifyQuestions === 1,
      failures: row.notifyFailures === 1,
      finished: row.notifyFinished === 1,
      timeSensitive: row.timeSensitive === 1,
    },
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

/** The first sign-in makes the account. Returns its id. */
export async function admitUser({ sql, now }: Transaction, email: string, ip: string) {
  const row = { id: randomUUID(), email, createdAt: now, signedInFrom: sha256(ip) }
  return (await sql.first(findOrCreate, row))!.id
}

export async function findUser(sql: Sql, email: string): Promise<UserRow | undefined> {
  const [row] = await sql.once((db) =>
    db.selectFrom("users").selectAll().where("email", "=", email),
  )
  return row
}

export const updateSwitches = (tx: Transaction, patch: Partial<NotifySettings>) =>
  updateUser(tx, (row) => {
    const notify = { ...userOf(row, tx.now).notify, ...patch }
    return {
      notifyRequests: flag(notify.requests),
      notifyQuestions: flag(notify.questions),
      notifyFailures: flag(notify.failures),
      notifyFinished: flag(notify.finished),
      timeSensitive: flag(notify.timeSensitive),
    }
  })

/** When Pro ends. A grant never outlasts that, so an offline host ends it on time too. */
export async function requirePro({ sql, userId, now }: Transaction): Promise<number> {
  const { isPro, proExpiresAt } = await readUser(sql, userId, now)
  if (!isPro || !proExpiresAt) throw new Refusal("pro_required", "Temporary rules need Pro")
  return Date.parse(proExpiresAt)
}
