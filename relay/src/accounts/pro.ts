import type { User } from "@reins/protocol"
import type { Deadline } from "../core/deadline"
import type { Transaction } from "../core/transaction"
import { readUser, updateUser } from "../identity/users"
import { endGrants } from "../rules/expiry"
import { query } from "../storage/query"

const TERM_MS = 30 * 24 * 60 * 60_000

/** The local billing switch: on for 30 days from now, or off at once. */
export async function switchPro(tx: Transaction, active: boolean): Promise<User> {
  if (!active) return lapse(tx, { proExpiresAt: null })
  const proExpiresAt = tx.now + TERM_MS
  tx.wakeAt(proExpiresAt)
  return updateUser(tx, () => ({ isPro: 1, proExpiresAt }))
}

async function lapse(tx: Transaction, fields?: { proExpiresAt: null }): Promise<User> {
  await endGrants(tx)
  return updateUser(tx, () => ({ isPro: 0, ...fields }))
}

export const proDeadline: Deadline = {
  earliest: query((db) =>
    db
      .selectFrom("users")
      .select(["id as userId", "proExpiresAt as at"])
      .where("isPro", "=", 1)
      .orderBy("proExpiresAt")
      .limit(1),
  ),
  async settle(tx) {
    if (!(await readUser(tx.sql, tx.userId, tx.now)).isPro) await lapse(tx)
  },
}
