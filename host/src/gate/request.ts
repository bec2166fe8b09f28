import {
  actionSchema,
  describeIssue,
  DURATIONS,
  isoTime,
  LIMITS,
  Refusal,
  type Action,
  type ApprovalRequest,
  type RequestOutcome,
} from "@reins/protocol"
import type { Run } from "../runs/run"
import { oneLine } from "../text/plain"
import type { Reading } from "./rule-book"

const STATUS_OF = { ask: "pending", allow: "auto_allowed", deny: "denied" } as const

export const allows = ({ status }: RequestOutcome) =>
  status === "allowed" || status === "auto_allowed"

export function checkAction(action: Action): Action {
  const summary = oneLine(action.summary, LIMITS.summaryChars)
  const checked = actionSchema.safeParse({ ...action, summary })
  if (checked.success) return checked.data
  throw new Refusal("bad_input", describeIssue(checked.error))
}

/** Pending, or already answered by the rules that `reading` names. */
export function requestFor(
  id: string,
  action: Action,
  reading: Reading,
  run: Run,
  now: number,
): ApprovalRequest {
  const asks = reading.verdict === "ask"
  const ruleIds = asks ? [] : reading.ruleIds
  return {
    ...action,
    id,
    agentId: run.agentId,
    runId: run.id,
    createdAt: isoTime(now),
    expiresAt: isoTime(now + DURATIONS.request),
    scene: { ...run.scene, facts: reading.facts },
    status: STATUS_OF[reading.verdict],
    decidedBy: asks ? null : "rule",
    ruleId: ruleIds[0] ?? null,
    ruleIds,
    decidedAt: asks ? null : isoTime(now),
    closeCause: null,
    note: null,
  }
}
