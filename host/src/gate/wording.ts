import { basename } from "node:path"
import type { CloseCause, NamedRules, RequestOutcome } from "@reins/protocol"
import { CUT_OFF, NOT_RUN, type WorkResult } from "../driver/work"
import type { GateStep } from "./parts"

/** A decision as the transcript shows it, and as the agent is told. */
export type DecisionText = Pick<GateStep, "text" | "outcome" | "rules" | "device">

export const RETURNED: DecisionText = {
  outcome: "returned",
  text: `${NOT_RUN} an instruction from the owner has to be read first`,
}

export const PAUSED: DecisionText = {
  outcome: "denied",
  text: "Denied: paused after three denials in a row, until the owner sends an instruction",
}

export const CHANGED: DecisionText = {
  outcome: "expired",
  text: `${NOT_RUN} what it would act on changed after it was shown, so it is judged again`,
}

export const CLOSINGS: Record<CloseCause, DecisionText> = {
  stopped: { outcome: "denied", text: "Denied: the agent was stopped" },
  interrupted: {
    outcome: "returned",
    text: `${NOT_RUN} the owner interrupted`,
  },
  run_ended: { outcome: "expired", text: `${NOT_RUN} the agent stopped waiting for an answer` },
  over_limit: { outcome: "denied", text: "Denied: it would pass the monthly purchase limit" },
  changed: CHANGED,
  timed_out: { outcome: "expired", text: "Denied: no answer in 10 minutes" },
}

export const HELD_BACK = "It has run, and its changes are held back until they are allowed too."
export const NETWORK_WAS_USED =
  "It had already used the network, and that cannot be taken back. Its file changes were dropped."

/** For a call that was withdrawn just before its changes landed. */
export const droppedResult = (printed: string): WorkResult => ({
  outcome: "failed",
  text: `${CUT_OFF} the owner interrupted. It changed no file.\n${printed}`.trimEnd(),
})

export const triedAgain = (path: string) =>
  `Nothing landed, because ${path} changed meanwhile. The command is tried again.`

export const notLanded = (cause: string, usedNetwork = false) =>
  usedNetwork ? `${cause}\n${NETWORK_WAS_USED} Reins will not run it again.` : cause

export function wordDecision(outcome: RequestOutcome, rules: NamedRules): DecisionText {
  const { status, decidedBy, closeCause, note, device } = outcome
  if (closeCause) return CLOSINGS[closeCause]
  if (decidedBy === "rule") {
    const names = rules.map(({ pattern, trial }) => (trial ? "Look freely" : pattern))
    const named = `${rules.length > 1 ? "rules" : "rule"} "${names.join('", "')}"`
    if (status === "denied") return { outcome: "denied", text: `Denied by ${named}`, rules }
    const text = rules.length > 0 ? `Allowed by ${named}` : "Allowed: it needs no rule"
    return { outcome: "auto_allowed", text, rules }
  }
  if (status === "allowed" && outcome.except) {
    const [first, second, ...others] = outcome.except.map((path) => basename(path))
    const names =
      others.length > 0
        ? `${first}, ${second} and ${others.length} more`
        : [first, second].filter(Boolean).join(" and ")
    return { outcome: "allowed", text: `Allowed by the owner, keeping ${names}`, device }
  }
  if (status === "allowed") return { outcome: "allowed", text: "Allowed by the owner", device }
  if (status !== "denied") return CLOSINGS.timed_out
  // The owner's note follows as an instruction.
  if (decidedBy === "user") return { outcome: "denied", text: "Denied by the owner", device }
  return { outcome: "denied", text: `Denied by the relay${note ? `: ${note}` : ""}` }
}
