import type { InstructionClaim } from "../../driver/driver"

interface Delivery {
  claim: InstructionClaim
  text: string
  /** The agent will put it in the model's next call. */
  taken: boolean
}

/**
 * One turn's instructions on their way in. Handing text to an agent proves nothing: it is read only
 * when the agent has taken it and the model has then answered.
 */
export class Receipts {
  private deliveries: Delivery[] = []

  sent(claim: InstructionClaim, text: string, taken: boolean): void {
    this.deliveries.push({ claim, text, taken })
  }

  markTaken(isTaken: (text: string) => boolean): void {
    for (const delivery of this.deliveries) delivery.taken ||= isTaken(delivery.text)
  }

  modelAnswered(): void {
    while (this.deliveries[0]?.taken) this.deliveries.shift()?.claim.confirm()
  }

  /** Makes the rest unread again, and says whether there were any. */
  releaseRest(): boolean {
    const rest = this.deliveries.splice(0)
    for (const { claim } of rest) claim.release()
    return rest.some(({ claim }) => claim.instructions.length > 0)
  }
}
