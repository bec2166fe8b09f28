import type { HostEvent, OutboundMessage } from "@reins/protocol"
import type { Deadline } from "../core/deadline"
import type { Transaction } from "../core/transaction"
import { query } from "../storage/query"
import {
  findInstruction,
  listSending,
  instructionOf,
  saveInstruction,
  type InstructionRow,
} from "./records"

/** Receipts only move an instruction forward. A late one shows that it did arrive in time. */
export async function recordReceipt(
  tx: Transaction,
  hostId: string,
  receipt: Extract<HostEvent, { type: "message.receipt" }>,
) {
  const row = await findInstruction(tx, receipt.messageId)
  await tx.agents.owning(row, "message", hostId)
  if (!row) return
  const before = instructionOf(row)
  const readAt = before.readAt ?? receipt.readAt
  const confirmedCause = before.state === "delivered" ? before.unreadCause : null
  const instruction: OutboundMessage = {
    ...before,
    state: "delivered",
    ackAt: before.ackAt ?? receipt.ackAt,
    readAt,
    unreadCause: readAt ? null : (receipt.unreadCause ?? confirmedCause),
  }
  if (JSON.stringify(instruction) === row.body) return
  const takingBack = readAt || instruction.unreadCause ? 0 : row.takingBack
  await saveInstruction(tx, { ...row, takingBack }, instruction)
}

/** `onFailed` is called for each instruction that ran out of time. */
export const instructionDeadline = (
  onFailed: (tx: Transaction, row: InstructionRow) => Promise<void>,
): Deadline => ({
  earliest: query((db) =>
    db
      .selectFrom("instructions")
      .select(["userId", "deliverBy as at"])
      .where("deliverBy", "is not", null)
      .orderBy("deliverBy")
      .limit(1),
  ),
  async settle(tx) {
    for (const row of await listSending(tx)) {
      if (tx.now < row.deliverBy) continue
      await saveInstruction(tx, row, { ...instructionOf(row), state: "failed" })
      await onFailed(tx, row)
    }
  },
})
