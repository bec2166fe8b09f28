import { randomUUID } from "node:crypto"
import type { Action, ApprovalRequest, CloseCause, TrialState } from "@reins/protocol"
import type { Work, WorkResult } from "../driver/work"
import type { Execution, Grant } from "../executor/types"
import type { Addresses } from "./host-probe"

/** For a command whose files keep changing before its changes can land. */
const MOST_RUNS = 3

/** One attempt at an action, on its way through the gate. */
export class Call {
  /** Also its request's. A call whose changes need a second request goes on under a new one. */
  id: string = randomUUID()
  addresses: Addresses = new Map()
  /** Its card is in the transcript. */
  opened = false
  /** Its request, once the relay is to be told of it. */
  request?: ApprovalRequest
  /** The rules' answer to its words, not recorded yet, since its changes may be about to join it. */
  deferred?: ApprovalRequest
  /** The rules that its request has counted a hit for. */
  ruleIds: string[] = []
  /** What it ran under, and what came of that. */
  grant?: Grant
  execution?: Execution
  thrownAway?: Execution["thrownAway"]
  /** A trial of its pending request is under way. */
  trying?: Promise<void>
  landing?: Promise<WorkResult>
  /** How much the owner's own Allow has covered. */
  ownerAllowed?: "words" | "changes"
  /** An instruction came after it began. Read or not, no rule answers its pending request now. */
  overtaken = false
  withdrawn?: CloseCause
  private readonly controller = new AbortController()
  readonly signal = this.controller.signal
  private readonly giveUp = () => this.withdraw("run_ended")

  constructor(
    readonly action: Action,
    /** Absent where the agent does the work itself. */
    readonly work: Work | undefined,
    private readonly attempt: number,
    /** The agent's own, by which it stops waiting. */
    private readonly given: AbortSignal | undefined,
  ) {
    given?.addEventListener("abort", this.giveUp)
    if (given?.aborted) this.giveUp()
  }

  get mayRunAgain(): boolean {
    return this.attempt < MOST_RUNS
  }

  get trial(): TrialState | undefined {
    if (this.work?.kind !== "command") return undefined
    if (this.trying) return "running"
    return this.execution?.held ? "done" : this.thrownAway
  }

  withdraw(cause: CloseCause): void {
    this.withdrawn ??= cause
    this.controller.abort()
  }

  end(): void {
    this.given?.removeEventListener("abort", this.giveUp)
    void this.execution?.held?.discard()
  }
}
