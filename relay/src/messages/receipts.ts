import type { HostEvent, OutboundMessage } from "@reins/protocol"
import type { Deadline } from "../core/deadline"
import type { Transaction } from "../core/transaction"
import { query } from "../storage/query"
import { findMessage, listSending, messageOf, saveMessage, type MessageRow } from "./records"

/** Receipts only move a message forward. A late one shows that it did arrive in time. */
export async function recordReceipt(
  tx: Transaction,
  hostId: string,
  receipt: Extract<HostEvent, { type: "message.receipt" }>,
) {
  const row = await findMessage(tx, receipt.messageId)
  await tx.agents.owning(row, "message", hostId)
  if (!row) return
  const before = messageOf(row)
  const readAt = before.readAt ?? receipt.readAt
  const confirmedCause = before.state === "delivered" ? before.unreadCause : null
  const message: OutboundMessage = {
    ...before,
    state: "delivered",
    ackAt: before.ackAt ?? receipt.ackAt,
    readAt,
    unreadCause: readAt ? null : (receipt.unreadCause ?? confirmedCause),
  }
  if (JSON.stringify(message) === row.body) return
  const takingBack = readAt || message.unreadCause ? 0 : row.takingBack
  await saveMessage(tx, { ...row, takingBack }, message)
}

/** `onFailed` is called for each message that ran out of time. */
export const messageDeadline = (
  onFailed: (tx: Transaction, row: MessageRow) => Promise<void>,
): Deadline => ({
  earliest: query((db) =>
    db
      .selectFrom("messages")
      .select(["userId", "deliverBy as at"])
      .where("deliverBy", "is not", null)
      .orderBy("deliverBy")
      .limit(1),
  ),
  async settle(tx) {
    for (const row of await listSending(tx)) {
      if (tx.now < row.deliverBy) continue
      await saveMessage(tx, row, { ...messageOf(row), state: "failed" })
      await onFailed(tx, row)
    }
  },
})
