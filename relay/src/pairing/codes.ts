import { randomInt } from "node:crypto"
import {
  DURATIONS,
  isoTime,
  PAIRING_ALPHABET,
  Refusal,
  type PairingCode,
  type PairingTarget,
} from "@reins/protocol"
import { sha256 } from "../accounts/tokens"
import type { Change } from "../change"
import { columns, query, type Sql } from "../storage/query"
import type { Tables } from "../storage/tables"

/** An expired code is kept this long, so that it is called expired and not wrong. */
const REMEMBERED_MS = 24 * 60 * 60_000

const insert = query((db, $: Tables["pairingCodes"]) =>
  db.insertInto("pairingCodes").values(columns($, ["hash", "userId", "target", "expiresAt"])),
)
const byHash = query((db, $: { hash: string }) =>
  db.selectFrom("pairingCodes").selectAll().where("hash", "=", $.hash),
)
const remove = query((db, $: { hash: string }) =>
  db.deleteFrom("pairingCodes").where("hash", "=", $.hash),
)
const removeOld = query((db, $: { userId: string; before: number }) =>
  db.deleteFrom("pairingCodes").where("userId", "=", $.userId).where("expiresAt", "<", $.before),
)

const unknownCode = () => new Refusal("wrong_code", "That pairing code is wrong, or has been used")

export async function createPairingCode(
  change: Change,
  target: PairingTarget,
): Promise<PairingCode> {
  const { sql, userId, now } = change
  const code = Array.from(
    { length: 8 },
    () => PAIRING_ALPHABET[randomInt(PAIRING_ALPHABET.length)],
  ).join("")
  const expiresAt = now + DURATIONS.pairingCode
  await sql.run(removeOld, { userId, before: now - REMEMBERED_MS })
  await sql.run(insert, { hash: sha256(code), userId, target, expiresAt })
  const caFingerprint = change.relay.surroundings.authority?.fingerprint ?? null
  return { code, target, expiresAt: isoTime(expiresAt), caFingerprint }
}

export async function findPairingCode(sql: Sql, code: string, now: number) {
  const row = await sql.first(byHash, { hash: sha256(code) })
  if (!row) throw unknownCode()
  if (now >= row.expiresAt) throw new Refusal("code_expired", "Code expired")
  return row
}

export async function claimPairingCode(change: Change, code: string, target: PairingTarget) {
  const row = await findPairingCode(change.sql, code, change.now)
  if (row.userId !== change.userId) throw unknownCode()
  if (row.target !== target)
    throw new Refusal("wrong_code", `That code is for pairing a ${row.target}`)
  await change.sql.run(remove, row)
}
