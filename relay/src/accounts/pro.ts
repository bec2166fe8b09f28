import { DURATIONS, type User } from "@reins/protocol"
import type { Deadline } from "../core/deadline"
import type { Transaction } from "../core/transaction"
import { readUser, updateUser } from "../identity/users"
import { noticeProEnding } from "../push/notices"
import { endGrants } from "../rules/expiry"
import { query } from "../storage/query"

const TERM_MS = 30 * 24 * 60 * 60_000

/** The local billing switch: on for 30 days from now, or off at once. */
export async function switchPro(tx: Transaction, active: boolean): Promise<User> {
  if (!active) return lapse(tx, { proExpiresAt: null })
  const proExpiresAt = tx.now + TERM_MS
  const proWarnAt = proExpiresAt - DURATIONS.proWarning
  tx.wakeAt(proWarnAt)
  return updateUser(tx, () => ({ isPro: 1, proExpiresAt, proWarnAt }))
}

async function lapse(tx: Transaction, fields?: { proExpiresAt: null }): Promise<User> {
  await endGrants(tx)
  return updateUser(tx, () => ({ isPro: 0, proWarnAt: null, ...fields }))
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

/** Notices end with Pro, so the owner is told while they still can be. */
export const proWarningDeadline: Deadline = {
  earliest: query((db) =>
    db
      .selectFrom("users")
      .select(["id as userId", "proWarnAt as at"])
      .where("proWarnAt", "is not", null)
      .orderBy("proWarnAt")
      .limit(1),
  ),
  async settle(tx) {
    const endsAt = Date.parse((await readUser(tx.sql, tx.userId, tx.now)).proExpiresAt ?? "")
    // It may have been renewed, or another relay may have been first.
    const warned = await tx.sql.once((db) =>
      db
        .updateTable("users")
        .set({ proWarnAt: null })
        .where("id", "=", tx.userId)
        .where("proWarnAt", "<=", tx.now)
        .returning("id"),
    )
    if (warned.length > 0) await noticeProEnding(tx, endsAt)
  },
}
