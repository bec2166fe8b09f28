import { REVOKED } from "@reins/protocol"
import { agentsOfHost } from "../core/agents"
import type { Transaction } from "../core/transaction"
import { sha256 } from "../sha256"
import type { RevokeReason } from "../storage/events"
import type { Sql } from "../storage/query"

export async function noteEndedToken(tx: Transaction, hash: string, reason: RevokeReason) {
  await tx.sql.once((db) =>
    db.insertInto("endedTokens").values({ hash, userId: tx.userId, reason }),
  )
}

/** A computer that was unpaired earlier must erase the account's data too. */
export async function noteAccountDeleted({ sql, userId }: Transaction): Promise<void> {
  await sql.once((db) =>
    db
      .updateTable("endedTokens")
      .set({ reason: REVOKED.accountDeleted })
      .where("userId", "=", userId),
  )
}

export async function whyTokenEnded(sql: Sql, token: string): Promise<RevokeReason | undefined> {
  const [ended] = await sql.once((db) =>
    db.selectFrom("endedTokens").select("reason").where("hash", "=", sha256(token)),
  )
  return ended?.reason
}

export async function agentsToErase(sql: Sql, token: string): Promise<string[]> {
  const hash = sha256(token)
  const [held] = await sql.once((db) =>
    db.selectFrom("tokens").selectAll().where("hash", "=", hash),
  )
  const agents = held && (await sql.all(agentsOfHost, { ...held, hostId: held.subjectId }))
  return agents?.filter(({ deleted }) => deleted).map(({ id }) => id) ?? []
}
