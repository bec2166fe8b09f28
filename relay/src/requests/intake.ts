import {
  DURATIONS,
  isoTime,
  LIMITS,
  Refusal,
  type ApprovalRequest,
  type RequestOutcome,
} from "@reins/protocol"
import { isStopped, type AgentRow } from "../core/agents"
import type { Transaction } from "../core/transaction"
import { countHits } from "../rules/hits"
import { nameRules } from "../rules/wording"
import { flag } from "../storage/columns"
import { columns, query, type Params } from "../storage/query"
import { closedBy, isMissed, NO_ANSWER } from "./closing"
import {
  findRequestState,
  requestFrame,
  requestOf,
  storedOutcome,
  type RequestRow,
} from "./records"

const FIELDS = [
  "userId",
  "id",
  "agentKey",
  "runId",
  "actionType",
  "status",
  "automatic",
  "createdAt",
  "expiresAt",
  "outcome",
  "body",
  "preview",
  "missed",
  "revision",
] as const

const insert = query((db, param: Params<Omit<RequestRow, "key">>) =>
  db
    .insertInto("requests")
    .values(columns(param, FIELDS))
    .onConflict((conflict) => conflict.columns(["userId", "id"]).doNothing())
    .returning("key"),
)

/** A host may say that rules answered, or that it gave up. It never speaks for the owner. */
function reportedOutcome({
  status,
  decidedBy,
  ruleIds,
  closeCause,
}: ApprovalRequest): RequestOutcome {
  if (closeCause) return closedBy(closeCause)
  if (decidedBy === "rule" && (status === "auto_allowed" || status === "denied")) {
    return { ...NO_ANSWER, status, decidedBy, ruleIds: [...new Set(ruleIds)] }
  }
  if (status === "pending") return { ...NO_ANSWER, status }
  throw new Refusal("forbidden", "Only the owner or a rule decides a request")
}

/** Why a pending request cannot wait for the owner, if it cannot. */
function dismissal(tx: Transaction, agent: AgentRow, request: ApprovalRequest, expiresAt: number) {
  if (isStopped(agent, request)) return closedBy("stopped")
  if (tx.now >= expiresAt) return closedBy("timed_out")
  if (agent.pendingCount < LIMITS.pendingPerAgent) return undefined
  const note = `An agent has at most ${LIMITS.pendingPerAgent} pending requests`
  return { ...NO_ANSWER, status: "denied", note } satisfies RequestOutcome
}

export async function recordRequest(tx: Transaction, agent: AgentRow, sent: ApprovalRequest) {
  const { sql, userId, now } = tx
  const reported = reportedOutcome(sent)
  // A host whose clock is ahead cannot keep a request open longer.
  const createdAt = Math.min(Date.parse(sent.createdAt), now)
  const expiresAt = Math.min(Date.parse(sent.expiresAt), createdAt + DURATIONS.request)
  const dismissed = reported.status === "pending" && dismissal(tx, agent, sent, expiresAt)
  const outcome = dismissed || reported
  const decidedAt =
    outcome.status === "pending"
      ? null
      : Math.min(now, dismissed ? expiresAt : Date.parse(sent.decidedAt ?? sent.createdAt))

  const { status: _, decidedBy, ruleId, ruleIds, decidedAt: __, closeCause, note, ...rest } = sent
  const { device, missed, ...asked } = rest
  const rules = sent.rules ?? (await nameRules(tx, agent, outcome.ruleIds))
  const times = { createdAt: isoTime(createdAt), expiresAt: isoTime(expiresAt) }
  const row = {
    userId,
    id: sent.id,
    agentKey: agent.key,
    runId: sent.runId,
    actionType: sent.actionType,
    status: outcome.status,
    automatic: flag(outcome.decidedBy === "rule"),
    createdAt,
    expiresAt,
    outcome: storedOutcome(outcome, decidedAt, rules),
    body: JSON.stringify({ ...asked, ...times, preview: { kind: sent.preview.kind, body: "" } }),
    missed: isMissed(outcome),
    revision: sent.revision ?? 0,
    preview: JSON.stringify(sent.preview.body),
  }
  const inserted = await sql.first(insert, row)
  if (!inserted) {
    if ((await findRequestState(sql, userId, sent.id))?.agentKey === agent.key) return
    throw new Refusal("bad_input", "Another agent's request has that id")
  }

  const request = requestOf(row)
  tx.toOwners(requestFrame(request))
  if (row.automatic) {
    agent.automaticCount++
    return countHits(tx, agent, inserted.key, outcome.ruleIds, decidedAt ?? now)
  }
  agent.askedCount++
  if (dismissed) tx.toHost(agent.hostId, { type: "decision", requestId: sent.id, ...dismissed })
  if (outcome.status !== "pending") return
  agent.pendingCount++
  tx.wakeAt(expiresAt)
  await tx.reach({ type: "request.opened", agent, request })
}
