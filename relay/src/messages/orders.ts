import { isoTime, type HostOrder, type OutboundMessage } from "@reins/protocol"
import { sql } from "kysely"
import { isOutdated, type AgentRow } from "../core/agents"
import type { Transaction } from "../core/transaction"
import { query, type Params } from "../storage/query"
import { findMessage, listSending, messageOf, saveMessage } from "./records"

const beingTakenBack = query((db, param: Params<{ userId: string }>) =>
  db
    .selectFrom("messages")
    .selectAll()
    .where("takingBack", "=", sql.lit(1 as const))
    .where("userId", "=", param("userId")),
)

/** An order with words of the owner's, and its place among all that they sent to the agent. */
export interface PlacedOrder {
  position: number
  order: HostOrder
}

export function orderFor(message: OutboundMessage, deliverBy: number): HostOrder {
  const { id, agentId, text, interrupt, device, attachments, questionId, sentAt } = message
  if (message.starts)
    return { type: "start", agentId, task: text, at: sentAt, messageId: id, device }
  const instruction = { id, agentId, text, interrupt, device, attachments, questionId }
  return { type: "instruction", instruction: { ...instruction, deliverBy: isoTime(deliverBy) } }
}

/** What is still within its 15 seconds. */
export async function missedMessages(tx: Transaction, agents: AgentRow[]): Promise<PlacedOrder[]> {
  return (await listSending(tx)).flatMap((row) => {
    const agent = agents.find(({ key }) => key === row.agentKey)
    if (!agent || row.takingBack || tx.now >= row.deliverBy) return []
    const message = messageOf(row)
    // An outdated host could start the task twice, or pass the words on without their files.
    if (isOutdated(agent) && (message.starts || message.attachments)) return []
    return { position: row.position, order: orderFor(message, row.deliverBy) }
  })
}

export async function missedTakeBacks(tx: Transaction, agents: AgentRow[]): Promise<HostOrder[]> {
  const orders: HostOrder[] = []
  for (const row of await tx.sql.all(beingTakenBack, tx)) {
    if (!agents.some(({ key }) => key === row.agentKey)) continue
    const message = messageOf(row)
    orders.push({ type: "instruction.takeBack", agentId: message.agentId, id: row.id })
    // A host sends no receipt for a message that it never had, so it is told of those only once.
    if (message.state === "failed") await saveMessage(tx, { ...row, takingBack: 0 }, message)
  }
  return orders
}

/** Those that a restored host holds as unread, though it has read or closed them since. */
export async function settledMessages(tx: Transaction, agents: AgentRow[], unreadIds: string[]) {
  const orders: HostOrder[] = []
  for (const id of unreadIds) {
    const row = await findMessage(tx, id)
    if (!row || !agents.some(({ key }) => key === row.agentKey)) continue
    const { state, readAt, unreadCause } = messageOf(row)
    if (state === "delivered" && (readAt || unreadCause))
      orders.push({ type: "instruction.settled", id })
  }
  return orders
}
