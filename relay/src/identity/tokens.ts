import { randomBytes } from "node:crypto"
import type { IncomingMessage } from "node:http"
import { Refusal, SIGNED_OUT } from "@reins/protocol"
import { accessOf } from "../core/access"
import type { Caller, Role } from "../core/caller"
import type { Transaction } from "../core/transaction"
import { signedOut } from "../refusals"
import { sha256 } from "../sha256"
import type { RevokeReason } from "../storage/events"
import { columns, query, type Params, type Sql } from "../storage/query"
import type { Tables } from "../storage/tables"
import { noteEndedToken, whyTokenEnded } from "./ended-tokens"

const insert = query((db, param: Params<Tables["tokens"]>) =>
  db.insertInto("tokens").values(columns(param, ["hash", "userId", "role", "subjectId"])),
)
const byHash = query((db, param: Params<{ hash: string }>) =>
  db
    .selectFrom("tokens")
    .leftJoin("devices", "devices.id", "tokens.subjectId")
    .selectAll("tokens")
    .select(["devices.name", "devices.lastUsedAt", "devices.access"])
    .where("hash", "=", param("hash"))
    .where("devices.signedOutAt", "is", null),
)
const revoking = (column: "hash" | "subjectId" | "userId") =>
  query((db, param: Params<{ userId: string; value: string }>) =>
    db
      .deleteFrom("tokens")
      .where("userId", "=", param("userId"))
      .where(column, "=", param("value"))
      .returning(["hash", "role", "subjectId"]),
  )
const REVOKE = {
  hash: revoking("hash"),
  subjectId: revoking("subjectId"),
  userId: revoking("userId"),
}

export async function issueToken(
  sql: Sql,
  holder: Omit<Tables["tokens"], "hash">,
): Promise<string> {
  const token = randomBytes(32).toString("base64url")
  await sql.run(insert, { ...holder, hash: sha256(token) })
  return token
}

/** Also closes their sockets, on every relay. Its holder is told the `reason`, now or on its return. */
export async function revokeTokens(
  tx: Transaction,
  by: keyof typeof REVOKE,
  value: string,
  reason?: RevokeReason,
) {
  for (const token of await tx.sql.all(REVOKE[by], { userId: tx.userId, value })) {
    tx.emit({ type: "revoked", tokenHash: token.hash, reason })
    if (reason && token.role !== "display") await noteEndedToken(tx, token, reason)
  }
}

/** After a restore, when any of them may be one that was signed out since the backup. */
export async function signOutEveryDevice(tx: Transaction): Promise<void> {
  const devices = await tx.sql.once((db) =>
    db.deleteFrom("devices").where("userId", "=", tx.userId).returning("id"),
  )
  for (const { id } of devices) await revokeTokens(tx, "subjectId", id, "restored")
}

export const bearerOf = (request: IncomingMessage) =>
  /^Bearer +(\S+) *$/i.exec(request.headers.authorization ?? "")?.[1]

async function refusalFor(sql: Sql, token: string | undefined): Promise<Refusal> {
  const reason = token && (await whyTokenEnded(sql, token))
  const why = (SIGNED_OUT as Partial<Record<string, string>>)[reason ?? ""]
  return why ? new Refusal("unauthorized", why) : signedOut()
}

export async function authenticate(
  sql: Sql,
  token: string | undefined,
  roles: Role[],
): Promise<Caller> {
  const row = token && (await sql.first(byHash, { hash: sha256(token) }))
  if (!row) throw await refusalFor(sql, token)
  const { name, access, ...caller } = row
  if (!roles.includes(caller.role)) {
    throw new Refusal("forbidden", `The ${caller.role}'s token cannot do this`)
  }
  if (name === null) return caller
  return { ...caller, device: { id: caller.subjectId, name }, access: accessOf({ access }) }
}

/** Whether its token still holds. It also brings the caller's `access` up to date. */
export async function isValid(sql: Sql, caller: Caller): Promise<boolean> {
  const row = await sql.first(byHash, caller)
  if (row) caller.access = accessOf(row)
  return !!row
}
