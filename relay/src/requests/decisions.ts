import {
  ALREADY_DECIDED,
  Refusal,
  type ApprovalRequest,
  type decisionSchema,
  type RequestOutcome,
} from "@reins/protocol"
import { withScriptPins } from "@reins/rules"
import type { z } from "zod"
import type { Transaction } from "../core/transaction"
import { saveDrafts } from "../rules/saving"
import { query, type Params } from "../storage/query"
import { announceOutcome, NO_ANSWER } from "./closing"
import { findRequestState, requestOf, storedOutcome, type RequestRow } from "./records"

/** The one conditional write: whoever it finds a row for has won. */
const claim = query(
  (
    db,
    param: Params<
      Pick<RequestRow, "userId" | "id" | "status" | "outcome"> & { now: number; from: "pending" }
    >,
  ) =>
    db
      .updateTable("requests")
      .set({ status: param("status"), outcome: param("outcome") })
      .where("userId", "=", param("userId"))
      .where("id", "=", param("id"))
      .where("status", "=", param("from"))
      .where("expiresAt", ">", param("now"))
      .returningAll(),
)

export async function decide(
  tx: Transaction,
  id: string,
  decision: z.output<typeof decisionSchema>,
): Promise<ApprovalRequest> {
  const { sql, userId, now } = tx
  const { allow, ruleDraft, note = null } = decision
  if (allow && note) throw new Refusal("bad_input", "note: Only a denial takes a note")
  const status = allow ? "allowed" : "denied"
  const outcome: RequestOutcome = { ...NO_ANSWER, status, decidedBy: "user", note }

  const row = await sql.first(claim, {
    userId,
    id,
    now,
    from: "pending",
    status,
    outcome: storedOutcome(outcome, now),
  })
  const agent = await tx.agents.owning(row ?? (await findRequestState(sql, userId, id)), "request")
  if (!row) throw new Refusal("already_decided", ALREADY_DECIDED)
  agent.pendingCount--

  if (ruleDraft) {
    const request = requestOf(row)
    await saveDrafts(
      tx,
      agent,
      ruleDraft.map((draft) => withScriptPins(draft, request, request.scene)),
    )
  }
  return announceOutcome(tx, agent, row)
}
