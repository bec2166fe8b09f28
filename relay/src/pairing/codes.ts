import { randomInt } from "node:crypto"
import {
  DURATIONS,
  isoTime,
  PAIRING_ALPHABET,
  Refusal,
  type PairingCode,
  type PairingTarget,
} from "@reins/protocol"
import type { Transaction } from "../core/transaction"
import { sha256 } from "../sha256"
import { columns, query, type Params, type Sql } from "../storage/query"
import type { Tables } from "../storage/tables"

/** An expired code is kept this long, so that it is called expired and not wrong. */
const REMEMBERED_MS = 24 * 60 * 60_000

const insert = query((db, param: Params<Tables["pairingCodes"]>) =>
  db
    .insertInto("pairingCodes")
    .values(columns(param, ["hash", "userId", "deviceId", "target", "access", "expiresAt"])),
)
const byHash = query((db, param: Params<{ hash: string }>) =>
  db.selectFrom("pairingCodes").selectAll().where("hash", "=", param("hash")),
)
const remove = query((db, param: Params<{ hash: string }>) =>
  db.deleteFrom("pairingCodes").where("hash", "=", param("hash")),
)
const removeOld = query((db, param: Params<{ userId: string; before: number }>) =>
  db
    .deleteFrom("pairingCodes")
    .where("userId", "=", param("userId"))
    .where("expiresAt", "<", param("before")),
)

const unknownCode = () => new Refusal("wrong_code", "That pairing code is wrong, or has been used")

export async function createPairingCode(
  { sql, userId, now, device }: Pick<Transaction, "sql" | "userId" | "now" | "device">,
  target: PairingTarget,
  access: string | null = null,
): Promise<Omit<PairingCode, "caFingerprint">> {
  const code = Array.from(
    { length: 8 },
    () => PAIRING_ALPHABET[randomInt(PAIRING_ALPHABET.length)],
  ).join("")
  const expiresAt = now + DURATIONS.pairingCode
  await sql.run(removeOld, { userId, before: now - REMEMBERED_MS })
  await sql.run(insert, {
    hash: sha256(code),
    userId,
    deviceId: device?.id ?? null,
    target,
    access,
    expiresAt,
  })
  return { code, target, expiresAt: isoTime(expiresAt) }
}

export async function findPairingCode(sql: Sql, code: string, now: number) {
  const row = await sql.first(byHash, { hash: sha256(code) })
  if (!row) throw unknownCode()
  if (now >= row.expiresAt) throw new Refusal("code_expired", "Code expired")
  return row
}

export async function claimPairingCode(tx: Transaction, code: string, target: PairingTarget) {
  const row = await findPairingCode(tx.sql, code, tx.now)
  if (row.userId !== tx.userId) throw unknownCode()
  if (row.target !== target)
    throw new Refusal("wrong_code", `That code is for pairing a ${row.target}`)
  await tx.sql.run(remove, row)
  return row
}
