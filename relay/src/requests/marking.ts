import { Refusal, type ApprovalRequest } from "@reins/protocol"
import type { Transaction } from "../core/transaction"
import { ruleEngine } from "../rules/engine"
import { saveDrafts } from "../rules/saving"
import { updateRequest } from "./amending"
import { findRequest, requestOf } from "./records"

/** The owner says that a call is a purchase. An ask rule remembers that for its path. */
export async function markPurchase(tx: Transaction, id: string): Promise<ApprovalRequest> {
  const row = await findRequest(tx.sql, tx.userId, id)
  const agent = await tx.agents.owning(row, "request")
  const request = requestOf(row!)
  if (request.actionType === "purchase") return request
  const drafts = (await ruleEngine()).purchaseMarks(request)
  if (drafts.length === 0)
    throw new Refusal("bad_input", "Only a network call that shows its path can be marked")
  await saveDrafts(tx, agent, drafts)
  const actionType = "purchase" as const
  const body = JSON.stringify({ ...(JSON.parse(row!.body) as object), actionType })
  return updateRequest(tx, { ...row!, actionType, body })
}
