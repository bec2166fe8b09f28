import type { ApprovalRequest, CloseCause, Clock, HostFacts, RequestOutcome } from "@reins/protocol"
import type { Call } from "./call"
import { allows, closedOutcome } from "./outcomes"

/** A request that waits for the owner. Whatever bears on it wakes its call, which judges it again. */
export class OpenRequest {
  /** Set once it is answered or closed. An allow can be withdrawn until it is acted on. */
  outcome?: RequestOutcome
  /** The host closed it, and the relay has to be told. */
  closedHere?: CloseCause
  /** `wanted`: the owner tapped Try it first. `begun`: no second trial follows. */
  trial: "impossible" | "offered" | "wanted" | "begun" | "shown"
  private shownRevision = 0
  private readonly refusal = new AbortController()
  /** Aborts when it is denied or closed, which ends its trial. */
  readonly refused = this.refusal.signal
  private readonly expiresAt: number
  private readonly cancelExpiry: () => void
  private isStirred = false
  private resume?: () => void

  constructor(
    private readonly clock: Clock,
    private readonly call: Call,
    { expiresAt, trial }: ApprovalRequest,
    /** What the disk said of its words as it was shown. Held changes check their own files. */
    readonly facts: HostFacts | null,
  ) {
    this.trial = trial === "offered" ? "offered" : "impossible"
    this.expiresAt = Date.parse(expiresAt)
    this.cancelExpiry = clock.after(this.expiresAt - clock.now(), () => this.close("timed_out"))
    call.signal.addEventListener("abort", this.withdraw)
    if (call.withdrawn) this.withdraw()
  }

  get revision(): number {
    return this.shownRevision
  }

  nextRevision(): number {
    return ++this.shownRevision
  }

  /** Resolves once something has happened to it, also since the last wait. */
  async stirred(): Promise<void> {
    if (!this.isStirred && !this.outcome) await new Promise<void>((wake) => (this.resume = wake))
    this.isStirred = false
  }

  stir(): void {
    this.isStirred = true
    this.resume?.()
  }

  settle(outcome: RequestOutcome): void {
    this.outcome = outcome
    if (!allows(outcome)) this.refusal.abort()
    this.stir()
  }

  /** A denial stands; an allow gives way until it has been acted on. */
  close(cause: CloseCause): void {
    if (this.outcome && !allows(this.outcome)) return
    this.closedHere = cause
    this.settle(closedOutcome(cause))
  }

  /** Its last word. Nothing changes it after this. */
  conclude(): RequestOutcome {
    if (!this.outcome) this.close("run_ended")
    // A computer that slept can get an old allow before its own timer fires.
    if (this.clock.now() >= this.expiresAt) this.close("timed_out")
    if (this.outcome!.decidedBy === "rule" && this.call.overtaken) this.close("interrupted")
    this.cancelExpiry()
    this.call.signal.removeEventListener("abort", this.withdraw)
    return this.outcome!
  }

  private readonly withdraw = () => this.close(this.call.withdrawn!)
}
