import { isoTime, type ApprovalRequest, type CloseCause } from "@reins/protocol"
import { shopsPaidBy } from "@reins/rules"
import { saveIrreversibleCall } from "../store/irreversible-calls"
import type { OutboxEvent } from "../store/journal"
import {
  addPendingRequest,
  removePendingRequest,
  takePendingRequests,
} from "../store/pending-requests"
import { savePurchase } from "../store/purchases"
import type { Call } from "./call"
import type { GatedRun, GateServices, GateStep } from "./parts"
import { CLOSINGS, type DecisionText } from "./wording"

/** Writes a run's calls into its transcript, and puts their requests before the relay. */
export class Ledger {
  /** The calls whose card is in the transcript. */
  private readonly opened = new WeakSet<Call>()

  constructor(
    private readonly services: GateServices,
    private readonly run: GatedRun,
  ) {}

  /** Shows a call that runs before it is decided. */
  open(call: Call): void {
    if (!this.opened.has(call)) this.services.journal.later(this.opening(call))
  }

  /** On disk when this returns. */
  raise(call: Call, request: ApprovalRequest): void {
    const { journal } = this.services
    const opening = this.opening(call, request)
    journal.commit(() => {
      opening()
      addPendingRequest(journal, call.id, this.run.agentId)
    })
  }

  /** `cause` is for a request that the host closed, which the relay has to be told. */
  stopWaiting({ id: requestId }: Call, cause: CloseCause | null): void {
    const { journal } = this.services
    journal.later(() => removePendingRequest(journal, requestId))
    if (cause) this.tell({ type: "request.closed", requestId, cause })
  }

  /** An allow is on disk when this returns. `request` is one that rules answered at once. */
  decide(call: Call, decision: DecisionText, request?: ApprovalRequest): void {
    const { journal, clock } = this.services
    const opening = this.opening(call, request)
    const closing = this.run.transcript.writer({ kind: "decision", callId: call.id, ...decision })
    if (decision.outcome !== "allowed" && decision.outcome !== "auto_allowed") {
      return journal.later(() => (opening(), closing()))
    }
    journal.commit(() => {
      opening()
      closing()
      journal.saveSetting("clock", clock.save())
    })
  }

  output({ id }: Call, step: Omit<GateStep, "kind">): void {
    this.services.journal.later(this.run.transcript.writer({ ...step, kind: "output", callId: id }))
  }

  noteIrreversible({ id: callId, action: { target } }: Call): void {
    const { journal } = this.services
    const { agentId, id: runId, taskId } = this.run
    journal.later(() => saveIrreversibleCall(journal, { agentId, runId, taskId, callId, target }))
  }

  /** On disk when this returns, so that the next purchase is held against it. */
  notePurchase({ id: callId, action }: Call): void {
    const { journal, clock } = this.services
    const { agentId, scene } = this.run
    const { amount, currency } = action
    const purchase = { agentId, callId, amount, currency, shops: shopsPaidBy({ ...action, scene }) }
    journal.commit(() => savePurchase(journal, purchase, clock.now()))
  }

  tell(event: OutboxEvent): void {
    const { journal } = this.services
    journal.later(() => journal.record(this.run.agentId, event))
  }

  private opening(call: Call, request?: ApprovalRequest): () => void {
    const { actionType, target, moreTargets = [] } = call.action
    const text = [target, ...moreTargets].join("\n")
    const step = { kind: "tool_call", callId: call.id, actionType, text } as const
    const card = this.opened.has(call) ? undefined : this.run.transcript.writer(step)
    this.opened.add(call)
    return () => {
      card?.()
      if (request) this.services.journal.record(request.agentId, { type: "request", request })
    }
  }
}

/** Inside a write: closes the requests that a killed daemon was still waiting on. */
export function closeLeftoverRequests({ journal, roster, clock }: GateServices): void {
  for (const { id, agentId } of takePendingRequests(journal)) {
    journal.record(agentId, { type: "request.closed", requestId: id, cause: "run_ended" })
    const place = { agentId, runId: roster.byId(agentId)!.runId!, at: isoTime(clock.now()) }
    journal.recordStep({ ...place, kind: "decision", callId: id, ...CLOSINGS.run_ended })
  }
}
