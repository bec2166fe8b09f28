import { CLOSED_AS, type CloseCause, type RequestOutcome } from "@reins/protocol"
import type { Services } from "../runs/services"
import { Transcript, type StepContent } from "../runs/transcript"

export type Decision = Pick<StepContent, "text" | "outcome" | "rules">
export type NamedRules = NonNullable<StepContent["rules"]>

export const RETURNED: Decision = {
  outcome: "returned",
  text: "Not run: an instruction from the owner has to be read first",
}

export const PAUSED: Decision = {
  outcome: "denied",
  text: "Denied: paused after three denials in a row, until the owner sends an instruction",
}

export const CHANGED: Decision = {
  outcome: "expired",
  text: "Not run: what it would act on changed after it was shown, so it is judged again",
}

const CLOSINGS: Record<CloseCause, Decision> = {
  stopped: { outcome: "denied", text: "Denied: the agent was stopped" },
  interrupted: { outcome: "returned", text: "Not run: the owner interrupted with an instruction" },
  run_ended: { outcome: "expired", text: "Not run: the agent stopped waiting for an answer" },
  timed_out: { outcome: "expired", text: "Denied: no answer in 10 minutes" },
}

export function closedOutcome(cause: CloseCause): RequestOutcome {
  return { ...CLOSED_AS[cause], closeCause: cause, ruleIds: [], note: null }
}

/** How an outcome reads in the transcript, and to the agent. */
export function decisionOf(outcome: RequestOutcome, rules: NamedRules): Decision {
  const { status, decidedBy, closeCause, note } = outcome
  if (closeCause) return CLOSINGS[closeCause]
  if (decidedBy === "rule") {
    const patterns = rules.map(({ pattern }) => `"${pattern}"`).join(", ")
    const named = `${rules.length > 1 ? "rules" : "rule"} ${patterns}`
    if (status === "denied") return { outcome: "denied", text: `Denied by ${named}`, rules }
    const text = rules.length > 0 ? `Allowed by ${named}` : "Allowed: it needs no rule"
    return { outcome: "auto_allowed", text, rules }
  }
  if (status === "allowed") return { outcome: "allowed", text: "Allowed by the owner" }
  if (status !== "denied") return CLOSINGS.timed_out
  const by = decidedBy === "user" ? "the owner" : "the relay"
  return { outcome: "denied", text: `Denied by ${by}${note ? `: ${note}` : ""}` }
}

/** Inside a write: closes the requests that a killed daemon was still waiting on. */
export function closeLeftoverRequests(services: Services): void {
  const { journal, roster } = services
  const leftovers = journal
    .sql<{ id: string; agentId: string }>(
      "delete from pending_requests returning id, agent_id as agentId",
    )
    .all()
  for (const { id, agentId } of leftovers) {
    journal.record(agentId, { type: "request.closed", requestId: id, cause: "run_ended" })
    const transcript = new Transcript(services, agentId, roster.byId(agentId)!.runId!)
    transcript.writer({ kind: "decision", callId: id, ...CLOSINGS.run_ended })()
  }
}
