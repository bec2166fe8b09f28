import {
  ALREADY_DECIDED,
  Refusal,
  type ApprovalRequest,
  type decisionSchema,
  type RequestOutcome,
} from "@reins/protocol"
import { withScriptPins } from "@reins/rules"
import type { z } from "zod"
import type { Change } from "../change"
import { saveDrafts } from "../rules/saving"
import { query } from "../storage/query"
import { announceOutcome, NO_ANSWER } from "./closing"
import { findRequestState, requestOf, storedOutcome, type RequestRow } from "./records"

/** The one conditional write: whoever it finds a row for has won. */
const claim = query(
  (
    db,
    $: Pick<RequestRow, "userId" | "id" | "status" | "outcome"> & { now: number; from: "pending" },
  ) =>
    db
      .updateTable("requests")
      .set({ status: $.status, outcome: $.outcome })
      .where("userId", "=", $.userId)
      .where("id", "=", $.id)
      .where("status", "=", $.from)
      .where("expiresAt", ">", $.now)
      .returningAll(),
)

export async function decide(
  change: Change,
  id: string,
  decision: z.output<typeof decisionSchema>,
): Promise<ApprovalRequest> {
  const { sql, userId, now } = change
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
  const agent = await change.agents.owning(
    row ?? (await findRequestState(sql, userId, id)),
    "request",
  )
  if (!row) throw new Refusal("already_decided", ALREADY_DECIDED)
  agent.pendingCount--

  if (ruleDraft) {
    const request = requestOf(row)
    await saveDrafts(
      change,
      agent,
      ruleDraft.map((draft) => withScriptPins(draft, request, request.scene)),
    )
  }
  return announceOutcome(change, agent, row)
}
