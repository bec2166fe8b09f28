import {
  ALREADY_DECIDED,
  firstStray,
  isLoss,
  needsOwner,
  Refusal,
  type ApprovalRequest,
  type decisionSchema,
  type DeviceAccess,
} from "@reins/protocol"
import type { z } from "zod"
import { ownersOnly } from "../core/access"
import { reportOf, type AgentRow } from "../core/agents"
import type { Transaction } from "../core/transaction"
import { sendInstruction } from "../instructions/sending"
import { ruleEngine } from "../rules/engine"
import { saveDrafts } from "../rules/saving"
import { sha256 } from "../sha256"
import { columns, query, type Params } from "../storage/query"
import { announceOutcome, NO_ANSWER } from "./closing"
import { findRequestState, requestOf, storedOutcome, type RequestRow } from "./records"

type Claim = Pick<RequestRow, "userId" | "id" | "status" | "outcome"> & { now: number }

/** The one conditional write: whoever it finds a row for has won. */
const claim = query((db, param: Params<Claim>) =>
  db
    .updateTable("requests")
    .set(columns(param, ["status", "outcome"]))
    .where("userId", "=", param("userId"))
    .where("id", "=", param("id"))
    // Bound, so that the database does not take its index of pending requests for this.
    .where("status", "=", "pending")
    .where("expiresAt", ">", param("now"))
    .returningAll(),
)

async function refuseOwnersRequest(
  request: ApprovalRequest,
  agent: AgentRow,
  now: number,
): Promise<void> {
  const { review, RuleIndex } = await ruleEngine()
  const { risks } = review(new RuleIndex(), request, { ...request.scene, now })
  if (needsOwner(request, risks, reportOf(agent).kind)) {
    throw ownersOnly(
      "allow a purchase, a hand-off, or what reaches keys or runs outside the sandbox",
    )
  }
}

/** A mistyped path must not pass for a file that was kept. The host checks a list that is cut here. */
function refuseStray(except: string[], { changes }: ApprovalRequest): void {
  const { items = [], counts, rewritten = 0 } = changes ?? {}
  const isCut = items.filter(isLoss).length < (counts?.deleted ?? 0) + rewritten
  const stray = !isCut && firstStray(except, items)
  if (stray)
    throw new Refusal("bad_input", `except: This request does not delete or rewrite ${stray}`)
}

/** A refusal undoes all of it, so a rule is saved only with the answer that won. */
export async function decide(
  tx: Transaction,
  id: string,
  decision: z.output<typeof decisionSchema>,
  access: DeviceAccess | undefined,
): Promise<ApprovalRequest> {
  const { sql, userId, now, device } = tx
  const { allow, ruleDraft, note = null, revision = 0 } = decision
  const except = decision.except?.length ? decision.except : undefined
  if (except && !allow) throw new Refusal("bad_input", "except: Only an Allow leaves files out")
  if (allow && note) throw new Refusal("bad_input", "note: Only a denial takes a note")
  if (access && ruleDraft) throw ownersOnly("save a rule")
  const { corrections } = decision
  if (access && corrections) throw ownersOnly("correct a mail")
  const status = allow ? "allowed" : "denied"
  const outcome = storedOutcome(
    { ...NO_ANSWER, status, decidedBy: "user", corrections, except, note, device },
    now,
  )

  const row = await sql.first(claim, { userId, id, now, status, outcome })
  const agent = await tx.agents.owning(row ?? (await findRequestState(sql, userId, id)), "request")
  if (!row) throw new Refusal("already_decided", ALREADY_DECIDED)
  if (allow && revision !== row.revision) {
    throw new Refusal("changed", "This request now shows more than you saw. Look at it again.")
  }
  if (corrections && !(allow && requestOf(row).mail)) {
    throw new Refusal("bad_input", "corrections: Only the allow of a mail takes corrections")
  }
  if (except) refuseStray(except, requestOf(row))
  if (access && allow) await refuseOwnersRequest(requestOf(row), agent, now)
  if (note) {
    // Ahead of the denial, and as patient as it, so that the agent never gets that without the note.
    const words = { id: `note:${sha256(id)}`, text: note, requestId: id }
    await sendInstruction(tx, agent, { ...words, waitsUntil: row.expiresAt })
  }

  if (ruleDraft) {
    const [request, { withScriptPins }] = [requestOf(row), await ruleEngine()]
    const drafts = ruleDraft.map((draft) => withScriptPins(draft, request, request.scene))
    await saveDrafts(tx, agent, drafts)
  }
  return announceOutcome(tx, agent, row, "pending")
}
