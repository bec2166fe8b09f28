import type { ApprovalRequest, RequestOutcome } from "@reins/protocol"
import type { GateAnswer } from "../driver/driver"
import type { Execution, Clearance } from "../executor/types"
import type { OpenRequest } from "./open-request"

/** What came of running a call, or of preparing a file tool's changes. */
export interface Ran extends Execution {
  /** What it ran under. A file tool has none. */
  clearance?: Clearance
  /** The owner's Allow covers its words, and was given without seeing its changes. */
  allowedUnseen?: boolean
  /** The deletes and rewrites that the owner left out. */
  except?: string[]
}

/** A trial that was thrown away leaves the call as not yet run. */
export const hasRun = (ran: Ran | undefined): ran is Ran => !!ran && !ran.thrownAway

/** What has been said of a call so far. */
export type Standing =
  /** Nothing. With `tryFirst`, the owner allowed an earlier run whose changes went stale. */
  | { is: "open"; tryFirst?: boolean }
  /** Rules let it begin, held back. `approval` goes on record unless its changes take its place. */
  | { is: "started"; approval: ApprovalRequest }
  /** Its request waits for the owner. */
  | { is: "asked"; request: OpenRequest }
  /** Its request has been allowed, and that is not on record yet. */
  | { is: "answered"; request: OpenRequest; outcome: RequestOutcome }
  /** Its words are allowed, on record. Its changes are still to be judged. */
  | { is: "allowed"; byOwner: boolean; ruleIds: string[] }

/**
 * Where a call stands. Only `Gate` moves it on, with the step of the same name.
 *
 *     arriving → admitting → judging ⇄ running → finished ⤵
 *                              ↓  ↑ ←──────────────────────┘
 *                              ├→ asking → waiting → woken → judging
 *                              └→ landing → ended
 *
 * Any step may end the call. `handedOn` goes on as a new call: for changes that need a request of
 * their own, or because what it would act on has changed.
 */
export type CallState =
  | { at: "arriving"; tryFirst?: boolean }
  | { at: "admitting"; tryFirst?: boolean; ran?: Ran }
  | { at: "judging"; standing: Standing; ran?: Ran }
  | { at: "running"; standing: Standing; clearance: Clearance }
  | { at: "finished"; standing: Standing; ran: Ran }
  | { at: "asking"; pending: ApprovalRequest; ran?: Ran }
  | { at: "waiting"; request: OpenRequest; ran?: Ran }
  | { at: "woken"; request: OpenRequest; ran?: Ran }
  | { at: "landing"; ran: Ran; byOwner: boolean }
  | { at: "handedOn"; next: CallState }
  | { at: "ended"; answer: GateAnswer }

export type At<Name extends CallState["at"]> = Extract<CallState, { at: Name }>
export type Is<Name extends Standing["is"]> = Extract<Standing, { is: Name }>

/** The changes that a call holds back in this state. */
export function heldIn(state: CallState): Execution["held"] {
  if (state.at === "handedOn") return heldIn(state.next)
  return "ran" in state ? state.ran?.held : undefined
}

export const startOver = (tryFirst = false): CallState => ({
  at: "handedOn",
  next: { at: "arriving", tryFirst },
})
