import type { Question, UnreadCause } from "@reins/protocol"
import type { UnreadInstruction } from "../driver/driver"
import type { Journal } from "./journal"

export interface StoredInstruction extends UnreadInstruction {
  questionId?: string
  /** On an answer: the question that it closed, which opens again if it is taken back. */
  asked?: Question
  /** On a note: the request that it denied. */
  requestId?: string
}

interface Receipt {
  messageId: string
  ackAt: string
  readAt: string | null
  unreadCause: UnreadCause | null
}

type Row = Pick<StoredInstruction, "id" | "text"> & {
  kind: StoredInstruction["kind"] | null
  details: string
}

export function hasInstruction(journal: Journal, agentId: string, id: string): boolean {
  return !!journal.sql("select 1 from instructions where agent_id = ? and id = ?").get(agentId, id)
}

/** Inside a write. It is unread, and behind all that the agent has. */
export function saveInstruction(
  journal: Journal,
  agentId: string,
  { id, text, kind, ...details }: StoredInstruction,
  ackAt: string,
): void {
  journal
    .sql(
      `insert or ignore into instructions (agent_id, id, text, kind, details, ack_at)
       select id, ?, ?, ?, ?, ? from agents where id = ?`,
    )
    .run(id, text, kind ?? null, JSON.stringify(details), ackAt, agentId)
}

/** Inside a write: reports it as it is stored. The relay knows nothing of a notice. */
export function recordReceipt(journal: Journal, agentId: string, id: string): void {
  const receipt = journal
    .sql<Receipt>(
      `select id as messageId, ack_at as ackAt, read_at as readAt, unread_cause as unreadCause
       from instructions where agent_id = ? and id = ? and kind is not 'notice'`,
    )
    .get(agentId, id)
  if (receipt) journal.record(agentId, { type: "message.receipt", ...receipt })
}

export function unreadInstructions(journal: Journal, agentId: string): StoredInstruction[] {
  return journal
    .sql<Row>(
      `select id, text, kind, details from instructions
       where agent_id = ? and read_at is null and unread_cause is null order by position`,
    )
    .all(agentId)
    .map(({ kind, details, ...row }) => ({
      ...row,
      ...(kind && { kind }),
      ...(JSON.parse(details) as object),
    }))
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
      `update instructions set text = '', details = '{}', read_at = ?, unread_cause = ?
       where agent_id = ? and id = ?`,
    )
    .run(readAt, unreadCause, agentId, id)
  recordReceipt(journal, agentId, id)
}

/** Inside a write. With no receipt, since the relay knows better what became of it. */
export function eraseInstruction(journal: Journal, agentId: string, id: string): void {
  journal.sql("delete from instructions where agent_id = ? and id = ?").run(agentId, id)
}
