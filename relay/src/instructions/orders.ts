import { isoTime, type HostOrder, type OutboundMessage } from "@reins/protocol"
import { sql } from "kysely"
import type { AgentRow } from "../core/agents"
import type { Transaction } from "../core/transaction"
import { query, type Params } from "../storage/query"
import { findInstruction, listSending, instructionOf, saveInstruction } from "./records"

const beingTakenBack = query((db, param: Params<{ userId: string }>) =>
  db
    .selectFrom("instructions")
    .selectAll()
    .where("takingBack", "=", sql.lit(1 as const))
    .where("userId", "=", param("userId")),
)

export function orderFor(instruction: OutboundMessage, deliverBy: number): HostOrder {
  const { source, state, ackAt, readAt, unreadCause, ...words } = instruction
  return { type: "instruction", instruction: { ...words, deliverBy: isoTime(deliverBy) } }
}

/** What may still be delivered, in the order sent. */
export async function missedInstructions(
  tx: Transaction,
  agents: AgentRow[],
): Promise<HostOrder[]> {
  return (await listSending(tx))
    .filter((row) => agents.some(({ key }) => key === row.agentKey))
    .filter((row) => !row.takingBack && tx.now < row.deliverBy)
    .sort((a, b) => a.position - b.position)
    .map((row) => orderFor(instructionOf(row), row.deliverBy))
}

export async function missedTakeBacks(tx: Transaction, agents: AgentRow[]): Promise<HostOrder[]> {
  const orders: HostOrder[] = []
  for (const row of await tx.sql.all(beingTakenBack, tx)) {
    if (!agents.some(({ key }) => key === row.agentKey)) continue
    const instruction = instructionOf(row)
    orders.push({ type: "instruction.takeBack", agentId: instruction.agentId, id: row.id })
    // A host sends no receipt for an instruction that it never had, so it is told of those only once.
    if (instruction.state === "failed")
      await saveInstruction(tx, { ...row, takingBack: 0 }, instruction)
  }
  return orders
}

/** Those that a restored host holds as unread, though it has read or closed them since. */
export async function settledInstructions(
  tx: Transaction,
  agents: AgentRow[],
  unreadIds: string[],
) {
  const orders: HostOrder[] = []
  for (const id of unreadIds) {
    const row = await findInstruction(tx, id)
    if (!row || !agents.some(({ key }) => key === row.agentKey)) continue
    const { state, readAt, unreadCause } = instructionOf(row)
    if (state === "delivered" && (readAt || unreadCause))
      orders.push({ type: "instruction.settled", id })
  }
  return orders
}
