import { setImmediate as nextTurn } from "node:timers/promises"
import { ACCOUNT_DEADLINES } from "./accounts/deadlines"
import { resumeErasing } from "./agents/erasure"
import type { Deadline } from "./core/deadline"
import type { Relay } from "./core/relay"
import { releaseDeadLinks } from "./live/presence"
import { logFailure } from "./log"
import { instructionDeadline } from "./instructions/receipts"
import { requestDeadline } from "./requests/closing"
import { missAgain } from "./requests/missed"
import { ruleDeadline } from "./rules/expiry"

const DEADLINES = [
  requestDeadline,
  instructionDeadline(missAgain),
  ruleDeadline,
  ...ACCOUNT_DEADLINES,
]

/** This also catches what another relay left behind, and what fell due while the computer slept. */
const ROUND_MS = 2000

export class Upkeep {
  private rounds: NodeJS.Timeout | undefined
  private busy = false
  private again = false
  private failing = false

  constructor(private readonly relay: Relay) {}

  async start(): Promise<void> {
    this.relay.alarm.start(() => this.sweepSoon())
    await this.sweep()
    this.rounds = setInterval(() => {
      this.relay.hub.checkPulses(ROUND_MS)
      this.sweepSoon()
    }, ROUND_MS)
    resumeErasing(this.relay)
  }

  stop(): void {
    clearInterval(this.rounds)
    this.relay.alarm.stop()
  }

  private sweepSoon(): void {
    if (this.busy) this.again = true
    else this.relay.tasks.run("Upkeep", () => this.sweep())
  }

  private async sweep(): Promise<void> {
    this.busy = true
    try {
      do {
        this.again = false
        await releaseDeadLinks(this.relay)
        for (const deadline of DEADLINES) {
          await this.settleDue(deadline)
        }
      } while (this.again && !this.relay.tasks.closing)
      this.failing = false
    } catch (error) {
      if (!this.failing) logFailure("Upkeep", error)
      this.failing = true
    }
    this.busy = false
  }

  private async settleDue({ earliest, settle }: Deadline): Promise<void> {
    const { relay } = this
    while (!relay.tasks.closing) {
      const next = await relay.db.reader.first(earliest, undefined)
      if (!next || next.at === null) return
      if (next.at > relay.clock.now()) return relay.alarm.wakeAt(next.at)
      await relay.write(next.userId, settle)
      await nextTurn()
    }
  }
}
