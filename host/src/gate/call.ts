import { randomUUID } from "node:crypto"
import type { Action, CloseCause } from "@reins/protocol"
import type { Work } from "../driver/work"
import type { Addresses } from "./host-probe"

/** For a command whose files keep changing before its changes can land. */
const MOST_RUNS = 3

/**
 * One card in the transcript, with at most one request. It holds what comes from outside while the
 * call is on its way; where it stands is its `CallState`.
 */
export class Call {
  /** Also its request's. */
  readonly id: string = randomUUID()
  /** The DNS answers that it is judged on. */
  addresses: Addresses = new Map()
  /** An instruction came after it began. Read or not, no rule answers its pending request now. */
  overtaken = false
  private cause?: CloseCause
  private readonly controller = new AbortController()
  readonly signal = this.controller.signal

  constructor(
    readonly action: Action,
    /** Absent where the agent does the work itself. */
    readonly work: Work | undefined,
    private readonly number = 1,
  ) {}

  get withdrawn(): CloseCause | undefined {
    return this.cause
  }

  get mayRunAgain(): boolean {
    return this.number < MOST_RUNS
  }

  withdraw(cause: CloseCause): void {
    this.cause ??= cause
    this.controller.abort()
  }

  /** The call that takes the same action further, on a card of its own. */
  successor({ afresh }: { afresh: boolean }): Call {
    const next = new Call(this.action, this.work, this.number + Number(afresh))
    next.addresses = this.addresses
    next.overtaken = this.overtaken
    if (this.cause) next.withdraw(this.cause)
    return next
  }
}
