import type { UnreadCause } from "@reins/protocol"
import type { UnreadInstruction } from "../driver/driver"
import type { Journal } from "./journal"

interface Receipt {
  messageId: string
  ackAt: string
  readAt: string | null
  unreadCause: UnreadCause | null
}

/** Reports an instruction as it is stored. False if there is none of that id. */
export function recordReceipt(journal: Journal, agentId: string, id: string): boolean {
  const receipt = journal
    .sql<Receipt>(
      `select id as messageId, ack_at as ackAt, read_at as readAt, unread_cause as unreadCause
       from instructions where agent_id = ? and id = ?`,
    )
    .get(agentId, id)
  if (receipt) journal.record(agentId, { type: "message.receipt", ...receipt })
  return receipt !== undefined
}

export function unreadInstructions(journal: Journal, agentId: string): UnreadInstruction[] {
  return journal
    .sql<UnreadInstruction>(
      `select id, text from instructions
       where agent_id = ? and read_at is null and unread_cause is null order by position`,
    )
    .all(agentId)
}

/** Inside a write. Only its id and receipt are kept, to answer a repeat. */
export function closeInstruction(
  journal: Journal,
  agentId: string,
  id: string,
  { readAt, unreadCause }: Pick<Receipt, "readAt" | "unreadCause">,
): void {
  journal
    .sql(
      "update instructions set text = '', read_at = ?, unread_cause = ? where agent_id = ? and id = ?",
    )
    .run(readAt, unreadCause, agentId, id)
  recordReceipt(journal, agentId, id)
}
