import {
  ALREADY_DECIDED,
  LIMITS,
  Refusal,
  type ApprovalRequest,
  type HostFacts,
  type RequestOutcome,
} from "@reins/protocol"
import type { Call } from "./call"
import type { Ledger } from "./ledger"
import { OpenRequest } from "./open-request"
import type { GateServices } from "./parts"

/** A run's requests that wait for the owner. */
export class PendingRequests {
  private readonly open = new Map<string, OpenRequest>()

  constructor(
    private readonly services: GateServices,
    private readonly ledger: Ledger,
  ) {}

  get ids(): string[] {
    return [...this.open].filter(([, { outcome }]) => !outcome).map(([id]) => id)
  }

  raise(call: Call, pending: ApprovalRequest, facts: HostFacts | null): OpenRequest {
    if (this.open.size >= LIMITS.pendingPerAgent) {
      throw new Refusal("over_limit", `At most ${LIMITS.pendingPerAgent} requests can be pending`)
    }
    this.ledger.raise(call, pending)
    const request = new OpenRequest(this.services.clock, call, pending, facts)
    this.open.set(call.id, request)
    return request
  }

  conclude(call: Call, request: OpenRequest): RequestOutcome {
    const outcome = request.conclude()
    this.open.delete(call.id)
    this.ledger.stopWaiting(call, request.closedHere ?? null)
    return outcome
  }

  /** For a call that has ended, whatever became of its request. */
  abandon(call: Call): void {
    const request = this.open.get(call.id)
    if (!request) return
    request.close("run_ended")
    this.conclude(call, request)
  }

  /** The relay's answer. One for a request that this run is not waiting on changes nothing. */
  answer(requestId: string, outcome: RequestOutcome): void {
    const request = this.open.get(requestId)
    if (request && !request.outcome) request.settle(outcome)
  }

  /** Try it first. Asking again while it runs, or once it has, changes nothing. */
  tryFirst(requestId: string): void {
    const request = this.open.get(requestId)
    if (!request || request.outcome) throw new Refusal("already_decided", ALREADY_DECIDED)
    if (request.trial === "impossible") {
      throw new Refusal("bad_input", "This request cannot be tried first")
    }
    if (request.trial !== "offered") return
    request.trial = "wanted"
    request.stir()
  }

  /** After a change of rules: each is judged again, and offered to the relay if they answer it. */
  offerCovered(): void {
    for (const request of this.open.values()) request.stir()
  }
}
