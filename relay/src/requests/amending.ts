import type { ApprovalRequest, HostEvent } from "@reins/protocol"
import type { Transaction } from "../core/transaction"
import { columns, query, type Params } from "../storage/query"
import { findRequest, requestOf, type RequestRow } from "./records"

const update = query((db, param: Params<RequestRow>) =>
  db
    .updateTable("requests")
    .set(columns(param, ["actionType", "revision", "body"]))
    .where("key", "=", param("key")),
)

/** Stores what a request now shows, and tells the owner's devices. */
export async function updateRequest(tx: Transaction, row: RequestRow): Promise<ApprovalRequest> {
  await tx.sql.run(update, row)
  const request = requestOf(row)
  tx.toOwners({ type: "request.updated", request })
  return request
}

/** What was answered stays as it was shown, and a resent event takes nothing back. */
export async function amendRequest(
  tx: Transaction,
  hostId: string,
  { requestId, amendment }: Extract<HostEvent, { type: "request.amended" }>,
): Promise<void> {
  const row = await findRequest(tx.sql, tx.userId, requestId)
  await tx.agents.owning(row, "request", hostId)
  if (row?.status !== "pending" || amendment.revision < row.revision) return
  const { changes, trial, failure, ...lasting } = JSON.parse(row.body) as ApprovalRequest
  const { actionType, revision } = amendment
  const amended = {
    ...row,
    actionType,
    revision,
    body: JSON.stringify({ ...lasting, ...amendment }),
  }
  await updateRequest(tx, amended)
}
