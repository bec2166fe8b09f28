import { once } from "node:events"
import type { RunContext } from "../../driver/driver"
import type { Pictures } from "./pictures"
import type { Program } from "./program"
import type { Receipts } from "./receipts"
import { steeringText } from "./wording"

/** Puts instructions into a running turn, for an agent that offers that. */
export class Steering {
  /** An instruction has come in this turn, and has not been sent. */
  instructed = false
  private sending = Promise.resolve(false)

  constructor(
    private readonly context: RunContext,
    private readonly program: Program,
    private readonly turn: { signal: AbortSignal; receipts: Receipts; pictures: Pictures },
  ) {}

  /** Whether the agent took any. One send at a time, so that instructions keep their order. */
  send(mustWait: () => boolean): Promise<boolean> {
    return (this.sending = this.sending.then(() => !mustWait() && this.sendUnread()))
  }

  private async sendUnread(): Promise<boolean> {
    const { signal, receipts, pictures } = this.turn
    if (!this.program.canSteer || !this.instructed || signal.aborted) return false
    const claim = this.context.claimInstructions()
    this.instructed = false
    if (claim.instructions.length === 0) return false
    const text = steeringText(claim.instructions)
    const accepted = await Promise.race([
      pictures.of(claim.instructions).then((pictures) => this.program.steer(text, pictures)),
      once(signal, "abort").then(() => false),
    ])
    if (accepted && !signal.aborted) {
      receipts.sent(claim, text, false)
      return true
    }
    claim.release()
    this.instructed = true
    return false
  }
}
