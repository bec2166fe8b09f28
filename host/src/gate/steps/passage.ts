import type { ApprovalRequest } from "@reins/protocol"
import type { GateAnswer } from "../../driver/driver"
import type { Executor } from "../../executor/executor"
import type { Call } from "../call"
import type { DenialCount } from "../denial-count"
import type { Ledger } from "../ledger"
import type { GatedRun, GateServices } from "../parts"
import type { PendingRequests } from "../pending-requests"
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
}

/** Thrown by a step to end its call with this answer. */
export class Halt {
  constructor(readonly answer: GateAnswer) {}
}

/** Thrown by a step to have the action judged afresh. `tryFirst` stands on the owner's Allow. */
export class StartOver {
  constructor(readonly tryFirst = false) {}
}

export function refuse({ denials }: Passage, { id }: Call, reason: string): never {
  throw new Halt({ outcome: "denied", callId: id, reason, pause: denials.paused })
}

/** Records that the call goes no further, and ends it. */
export function halt(
  passage: Passage,
  call: Call,
  decision: DecisionText,
  request?: ApprovalRequest,
): never {
  const usedNetwork = call.execution?.irreversible
  const text = usedNetwork ? `${decision.text}. ${NETWORK_WAS_USED}` : decision.text
  passage.ledger.decide(call, { ...decision, text }, request)
  if (decision.outcome !== "returned" || usedNetwork) refuse(passage, call, text)
  throw new Halt({ outcome: "returned", callId: call.id })
}
