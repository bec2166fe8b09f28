import type { RequestOutcome } from "@reins/protocol"
import type { GatedRun, GateServices } from "./parts"
import { allows } from "./outcomes"

const DENIALS_BEFORE_PAUSE = 3

/** Pauses an agent that keeps trying variants of what the owner refuses. */
export class DenialCount {
  constructor(
    private readonly services: GateServices,
    private readonly run: GatedRun,
    private count: number,
  ) {
    run.inbox.on("read", () => this.set(0))
  }

  /** An unread instruction ends the pause as it is read. */
  get paused(): boolean {
    return this.count >= DENIALS_BEFORE_PAUSE && !this.run.inbox.hasUnread
  }

  note(outcome: RequestOutcome): void {
    // A script cannot invent variants, and a rule that denies it troubles no one.
    const troublesNoOne = outcome.decidedBy === "rule" && !this.run.definition
    const withdrawn = outcome.closeCause !== null && outcome.closeCause !== "timed_out"
    if (allows(outcome)) this.set(0)
    else if (!troublesNoOne && !withdrawn) this.set(this.count + 1)
  }

  private set(count: number): void {
    if (count === this.count) return
    this.count = count
    const { journal, roster } = this.services
    journal.later(() => roster.saveDenials(this.run.agentId, count))
  }
}
