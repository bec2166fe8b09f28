import {
  ALREADY_DECIDED,
  LIMITS,
  Refusal,
  type ApprovalRequest,
  type CloseCause,
  type RequestOutcome,
} from "@reins/protocol"
import type { Grant } from "../executor/types"
import type { Call } from "./call"
import { resolveNames } from "./host-probe"
import { judgeCall } from "./judge-call"
import type { Ledger } from "./ledger"
import type { GatedRun, GateServices } from "./parts"
import { allows, closedOutcome, findingsOf } from "./request"

interface Pending {
  call: Call
  revision: number
  /** Set once it is answered or closed. An allow can be withdrawn until it is acted on. */
  outcome?: RequestOutcome
  /** The host closed it, and the relay has to be told. */
  closedHere?: CloseCause
  /** Ends its trial. */
  trial: AbortController
  wake(): void
}

export interface Answer {
  outcome: RequestOutcome
  /** It was given to the request as that now stands, and not before a trial added to it. */
  isCurrent: boolean
}

type RunTrial = (call: Call, grant: Grant, signal: AbortSignal) => Promise<void>

/** A run's requests that wait for the owner, and the trials that add to them meanwhile. */
export class PendingRequests {
  private readonly pending = new Map<string, Pending>()

  constructor(
    private readonly services: GateServices,
    private readonly run: GatedRun,
    private readonly ledger: Ledger,
    private readonly runTrial: RunTrial,
  ) {}

  get ids(): string[] {
    return [...this.pending].filter(([, { outcome }]) => !outcome).map(([id]) => id)
  }

  async ask(call: Call, request: ApprovalRequest): Promise<Answer> {
    const { clock } = this.services
    if (this.pending.size >= LIMITS.pendingPerAgent) {
      throw new Refusal("over_limit", `At most ${LIMITS.pendingPerAgent} requests can be pending`)
    }
    this.ledger.raise(call, request)
    const entry: Pending = { call, revision: 0, trial: new AbortController(), wake() {} }
    const expiresAt = Date.parse(request.expiresAt)
    const cancelExpiry = clock.after(expiresAt - clock.now(), () => close(entry, "timed_out"))
    const withdraw = () => close(entry, call.withdrawn!)
    this.pending.set(call.id, entry)
    call.signal.addEventListener("abort", withdraw)
    if (call.withdrawn) withdraw()
    else await new Promise<void>((resolve) => (entry.wake = resolve))
    cancelExpiry()
    // A computer that slept can get an old allow before its own timer fires.
    if (clock.now() >= expiresAt) close(entry, "timed_out")

    // A command runs once, so an allow takes over the trial that is under way.
    const isCurrent = !call.trying && (entry.outcome!.revision ?? 0) === entry.revision
    await call.trying
    if (allows(entry.outcome!)) call.addresses = await resolveNames(call.action)
    if (entry.outcome!.decidedBy === "rule" && call.overtaken) close(entry, "interrupted")
    call.signal.removeEventListener("abort", withdraw)
    this.pending.delete(call.id)
    this.ledger.stopWaiting(call, entry.closedHere ?? null)
    return { outcome: entry.outcome!, isCurrent }
  }

  /** The relay's answer. One for a request that this run is not waiting on changes nothing. */
  answer(requestId: string, outcome: RequestOutcome): void {
    const entry = this.pending.get(requestId)
    if (entry && !entry.outcome) settle(entry, outcome)
  }

  /** Try it first. Asking again while it runs, or once it has, changes nothing. */
  tryFirst(requestId: string): void {
    const entry = this.pending.get(requestId)
    if (!entry || entry.outcome) throw new Refusal("already_decided", ALREADY_DECIDED)
    const { call } = entry
    if (call.trying || call.execution) return
    const { trialGrant } = judgeCall(this.services, this.run, call)
    if (!trialGrant) throw new Refusal("bad_input", "This request cannot be tried first")
    this.beginTrial(entry, trialGrant)
  }

  /** After a change of rules: asks the relay to settle the requests that they now answer. */
  offerCovered(): void {
    for (const entry of this.pending.values()) this.offer(entry)
  }

  private offer(entry: Pending): void {
    const { call, outcome, revision } = entry
    if (outcome || call.trying) return
    const { verdict, ruleIds, triedByRule, trialGrant } = judgeCall(this.services, this.run, call)
    const allow = verdict === "allow"
    if (verdict !== "deny" && call.overtaken) return
    if (triedByRule && trialGrant) return this.beginTrial(entry, trialGrant)
    if (verdict === "ask" || ruleIds.length === 0) return
    this.ledger.tell({ type: "request.covered", requestId: call.id, allow, ruleIds, revision })
  }

  private beginTrial(entry: Pending, grant: Grant): void {
    const { call } = entry
    call.trying = this.runTrial(call, grant, entry.trial.signal).then(() => {
      call.trying = undefined
      this.amend(entry)
      this.offer(entry)
    })
    this.amend(entry)
  }

  private amend(entry: Pending): void {
    const { call } = entry
    if (entry.outcome) return
    const findings = findingsOf(call, judgeCall(this.services, this.run, call))
    const amendment = { ...findings, revision: ++entry.revision }
    this.ledger.tell({ type: "request.amended", requestId: call.id, amendment })
  }
}

function settle(entry: Pending, outcome: RequestOutcome): void {
  entry.outcome = outcome
  if (!allows(outcome)) entry.trial.abort()
  entry.wake()
}

/** A denial stands; an allow gives way until it has been acted on. */
function close(entry: Pending, cause: CloseCause): void {
  if (entry.outcome && !allows(entry.outcome)) return
  entry.closedHere = cause
  settle(entry, closedOutcome(cause))
}
