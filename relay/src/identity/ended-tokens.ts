import { REVOKED } from "@reins/protocol"
import { agentsOfHost } from "../core/agents"
import type { Transaction } from "../core/transaction"
import { sha256 } from "../sha256"
import type { RevokeReason } from "../storage/events"
import type { Sql } from "../storage/query"

async function deletedAgentsOf(sql: Sql, userId: string, hostId: string): Promise<string[]> {
  const agents = await sql.all(agentsOfHost, { userId, hostId })
  return agents.filter(({ deleted }) => deleted).map(({ id }) => id)
}

/** A computer that is offline has yet to hear of the agents that were deleted. */
export async function noteEndedToken(
  { sql, userId }: Transaction,
  { hash, subjectId }: { hash: string; subjectId: string },
  reason: RevokeReason,
) {
  const deletedAgentIds = JSON.stringify(await deletedAgentsOf(sql, userId, subjectId))
  await sql.once((db) =>
    db.insertInto("endedTokens").values({ hash, userId, reason, deletedAgentIds }),
  )
}

/** For a computer's token, whether it still holds or has ended. */
export async function agentsToErase(sql: Sql, token: string): Promise<string[]> {
  const hash = sha256(token)
  const [held] = await sql.once((db) =>
    db.selectFrom("tokens").selectAll().where("hash", "=", hash),
  )
  if (held) return deletedAgentsOf(sql, held.userId, held.subjectId)
  const [ended] = await sql.once((db) =>
    db.selectFrom("endedTokens").select("deletedAgentIds").where("hash", "=", hash),
  )
  return JSON.parse(ended?.deletedAgentIds ?? "[]") as string[]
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
