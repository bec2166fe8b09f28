import type { User } from "@reins/protocol"
import type { AgentRow } from "../core/agents"
import type { Relay } from "../core/relay"
import type { Transaction } from "../core/transaction"
import { signOutEveryDevice } from "../identity/tokens"
import { updateUser } from "../identity/users"
import { resendRules } from "../rules/syncing"

async function setRestoredAt(tx: Transaction, restoredAt: number | null): Promise<User> {
  for (const agent of await tx.agents.ofAccount()) {
    if (agent.deleted || (agent.restoredAt === null && restoredAt === null)) continue
    agent.restoredAt = restoredAt
    if (restoredAt !== null) agent.awaitsKeptRules = 1
    await resendRules(tx, agent)
  }
  return updateUser(tx, () => ({ restoredAt }))
}

/** The backup may hold rules that were deleted since, and tokens that were signed out. */
export async function noteRestore(tx: Transaction): Promise<void> {
  await setRestoredAt(tx, tx.now)
  await signOutEveryDevice(tx)
}

export const acceptRestore = (tx: Transaction) => setRestoredAt(tx, null)

/** Before the relay listens. The mark goes last, so a crash on the way only repeats this. */
export async function noticeBackup(relay: Relay): Promise<void> {
  const { reader } = relay.db
  if ((await reader.once((db) => db.selectFrom("backups").select("madeAt"))).length === 0) return
  for (const { id } of await reader.once((db) => db.selectFrom("users").select("id"))) {
    await relay.write(id, noteRestore)
  }
  await relay.write("", ({ sql }) => sql.once((db) => db.deleteFrom("backups")))
  relay.print(
    "This relay was restored from a backup. Every phone is signed out, and no rule approves " +
      "anything until you sign in and check your rules.",
  )
}

/**
 * Whether a host holds rules that this database never sent it, which is how a copied file or a
 * pg_dump shows. `known` is every agent that the database has of that host.
 */
export function showsRestore(known: AgentRow[], held: Map<string, number>): boolean {
  const noted = known.some(
    (agent) => agent.restoredAt !== null || (agent.awaitsKeptRules && !agent.deleted),
  )
  if (known.length === 0 || noted) return false
  const sent = new Map(known.map(({ id, sentRulesVersion }) => [id, sentRulesVersion]))
  return [...held].some(([id, version]) => version > (sent.get(id) ?? 0))
}
