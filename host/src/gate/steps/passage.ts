import type { Action, ApprovalRequest } from "@reins/protocol"
import type { GateAnswer } from "../../driver/driver"
import type { Work } from "../../driver/work"
import type { Executor } from "../../executor/executor"
import type { Call } from "../call"
import type { DenialCount } from "../denial-count"
import type { Ledger } from "../ledger"
import type { GatedRun, GateServices } from "../parts"
import type { PendingRequests } from "../pending-requests"
import type { CallState, Ran } from "../states"
import { NETWORK_WAS_USED, type DecisionText } from "../wording"

/** What the steps of one run's gate share. */
export interface Passage {
  services: GateServices
  run: GatedRun
  executor: Executor
  ledger: Ledger
  denials: DenialCount
  requests: PendingRequests
  /** Set while nothing may pass. */
  shut?: Promise<unknown>
  pass(action: Action, work?: Work, signal?: AbortSignal): Promise<GateAnswer>
}

/**
 * A Stop or a deleted rule that this host has missed comes before any approval. If those cannot be had
 * this throws, and what was held is dropped.
 */
export async function catchUp(passage: Passage, ran: Ran | undefined): Promise<void> {
  const { run, services } = passage
  try {
    services.link.refresh()
    for (let hold; run.live && (hold = passage.shut ?? services.link.catchingUp());) {
      await Promise.race([hold, run.ended])
    }
  } catch (error) {
    void ran?.held?.discard()
    throw error
  }
}

/** Ends a call that has left no trace. */
export const refuse = ({ denials }: Passage, { id }: Call, reason: string): CallState => ({
  at: "ended",
  answer: { outcome: "denied", callId: id, reason, pause: denials.paused },
})

/** Records that the call goes no further, and ends it. `request` is one that rules denied at once. */
export function halt(
  passage: Passage,
  call: Call,
  decision: DecisionText,
  { ran, request }: { ran?: Ran; request?: ApprovalRequest } = {},
): CallState {
  const usedNetwork = ran?.irreversible
  const text = usedNetwork ? `${decision.text}. ${NETWORK_WAS_USED}` : decision.text
  passage.ledger.decide(call, { ...decision, text }, request)
  if (decision.outcome !== "returned" || usedNetwork) return refuse(passage, call, text)
  return { at: "ended", answer: { outcome: "returned", callId: call.id } }
}
