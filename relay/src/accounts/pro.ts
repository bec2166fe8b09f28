import { Refusal, type User } from "@reins/protocol"
import type { Change } from "../change"
import { endGrants } from "../rules/expiry"
import { query } from "../storage/query"
import type { Deadline } from "../upkeep"
import { readUser, updateUser } from "./users"

const TERM_MS = 30 * 24 * 60 * 60_000

/** The local billing switch: on for 30 days from now, or off at once. */
export async function switchPro(change: Change, active: boolean): Promise<User> {
  if (!active) return lapse(change, { proExpiresAt: null })
  const proExpiresAt = change.now + TERM_MS
  change.wakeAt(proExpiresAt)
  return updateUser(change, () => ({ isPro: 1, proExpiresAt }))
}

async function lapse(change: Change, fields?: { proExpiresAt: null }): Promise<User> {
  await endGrants(change)
  return updateUser(change, () => ({ isPro: 0, ...fields }))
}

/** When Pro ends. A grant never outlasts that, so an offline host ends it on time too. */
export async function requirePro({ sql, userId, now }: Change): Promise<number> {
  const { isPro, proExpiresAt } = await readUser(sql, userId, now)
  if (!isPro || !proExpiresAt) throw new Refusal("pro_required", "Temporary rules need Pro")
  return Date.parse(proExpiresAt)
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
  async settle(change) {
    if (!(await readUser(change.sql, change.userId, change.now)).isPro) await lapse(change)
  },
}
