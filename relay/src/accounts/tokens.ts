import { createHash, randomBytes } from "node:crypto"
import type { IncomingMessage } from "node:http"
import { Refusal } from "@reins/protocol"
import type { Change } from "../change"
import { signedOut } from "../refusals"
import { columns, query, type Sql } from "../storage/query"
import type { Tables } from "../storage/tables"

export type Caller = Tables["tokens"]
export type Role = Caller["role"]

export const sha256 = (text: string) => createHash("sha256").update(text).digest("hex")

const insert = query((db, $: Caller) =>
  db.insertInto("tokens").values(columns($, ["hash", "userId", "role", "subjectId"])),
)
const byHash = query((db, $: { hash: string }) =>
  db.selectFrom("tokens").selectAll().where("hash", "=", $.hash),
)
const revoking = (column: "hash" | "subjectId" | "userId") =>
  query((db, $: { userId: string; value: string }) =>
    db
      .deleteFrom("tokens")
      .where("userId", "=", $.userId)
      .where(column, "=", $.value)
      .returning("hash"),
  )
const REVOKE = {
  hash: revoking("hash"),
  subjectId: revoking("subjectId"),
  userId: revoking("userId"),
}

export async function issueToken(sql: Sql, holder: Omit<Caller, "hash">): Promise<string> {
  const token = randomBytes(32).toString("base64url")
  await sql.run(insert, { ...holder, hash: sha256(token) })
  return token
}

/** Also closes their sockets, on every relay. */
export async function revokeTokens(change: Change, by: keyof typeof REVOKE, value: string) {
  for (const { hash } of await change.sql.all(REVOKE[by], { userId: change.userId, value })) {
    change.emit({ type: "revoked", tokenHash: hash })
  }
}

export const bearerOf = (request: IncomingMessage) =>
  /^Bearer +(\S+) *$/i.exec(request.headers.authorization ?? "")?.[1]

export async function authenticate(sql: Sql, token: string | undefined, roles: Role[]) {
  const caller = token && (await sql.first(byHash, { hash: sha256(token) }))
  if (!caller) throw signedOut()
  if (!roles.includes(caller.role)) {
    throw new Refusal("forbidden", `The ${caller.role}'s token cannot do this`)
  }
  return caller
}

export const isValid = async (sql: Sql, caller: Caller) => !!(await sql.first(byHash, caller))
