import {
  actionSchema,
  describeIssue,
  DURATIONS,
  isoTime,
  LIMITS,
  Refusal,
  type Action,
  type Amendment,
  type ApprovalRequest,
} from "@reins/protocol"
import { oneLine } from "../text/plain"
import type { Call } from "./call"
import type { Judgement } from "./judge-call"
import type { GatedRun } from "./parts"
import type { Ran } from "./states"

const STATUS_OF = { ask: "pending", allow: "auto_allowed", deny: "denied" } as const

export function checkAction(action: Action): Action {
  const summary = oneLine(action.summary, LIMITS.summaryChars)
  const checked = actionSchema.safeParse({ ...action, summary })
  if (checked.success) return checked.data
  throw new Refusal("bad_input", describeIssue(checked.error))
}

/** The part of a request that a trial can change. */
export function findingsOf(
  { action }: Call,
  { scene, trial, actionType: byWords }: Judgement,
  ran: Ran | undefined,
): Omit<Amendment, "revision"> {
  const changes = ran?.held?.summary
  const asJudged = byWords === "purchase" ? byWords : action.actionType
  const actionType = changes?.counts.deleted ? "file_delete" : asJudged
  return { actionType, scene, changes, trial, failure: ran?.failure }
}

/** Pending, or already answered by the rules that `judgement` names. */
export function requestFor(
  call: Call,
  judgement: Judgement,
  ran: Ran | undefined,
  run: GatedRun,
  now: number,
): ApprovalRequest {
  const asks = judgement.verdict === "ask"
  const ruleIds = asks ? [] : judgement.ruleIds
  return {
    ...call.action,
    ...findingsOf(call, judgement, ran),
    ...(!asks && !ran?.held && { trial: undefined }),
    unconfined: judgement.unconfined || undefined,
    deletes:
      (call.action.actionType === "shell_command" && judgement.actionType === "file_delete") ||
      undefined,
    spending: judgement.spending,
    id: call.id,
    agentId: run.agentId,
    runId: run.id,
    taskId: run.taskId,
    setBy: run.setBy,
    createdAt: isoTime(now),
    expiresAt: isoTime(now + DURATIONS.request),
    status: STATUS_OF[judgement.verdict],
    decidedBy: asks ? null : "rule",
    ruleId: ruleIds[0] ?? null,
    ruleIds,
    rules: asks ? undefined : judgement.rules,
    decidedAt: asks ? null : isoTime(now),
    closeCause: null,
    note: null,
  }
}
