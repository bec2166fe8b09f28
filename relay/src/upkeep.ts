import { setImmediate as nextTurn } from "node:timers/promises"
import { proDeadline } from "./accounts/pro"
import { eraseHistories } from "./agents/erasure"
import type { Change } from "./change"
import { releaseDeadLinks } from "./live/presence"
import { logFailure } from "./log"
import { messageDeadline } from "./messages/receipts"
import type { Relay } from "./relay"
import { requestDeadline } from "./requests/closing"
import { ruleDeadline } from "./rules/expiry"
import type { Query } from "./storage/query"

/** A kind of record that falls due. Deadlines live in the database, so a restart loses none. */
export interface Deadline {
  earliest: Query<void, { userId: string; at: number | null }>
  /** Settles all of the account's records that are due. */
  settle(change: Change): Promise<void>
}

/** This also catches what another relay left behind, and what fell due while the computer slept. */
const ROUND_MS = 2000

export class Upkeep {
  private alarm: { at: number; cancel: () => void } | null = null
  private rounds: NodeJS.Timeout | undefined
  private busy = false
  private again = false
  private failing = false

  constructor(private readonly relay: Relay) {}

  async start(): Promise<void> {
    await this.sweep()
    this.rounds = setInterval(() => {
      this.relay.hub.checkPulses(ROUND_MS)
      this.sweepSoon()
    }, ROUND_MS)
    // An erasure that the last shutdown interrupted.
    void eraseHistories(this.relay)
  }

  stop(): void {
    clearInterval(this.rounds)
    this.alarm?.cancel()
  }

  wakeAt(at: number): void {
    if (this.relay.tasks.closing || (this.alarm && this.alarm.at <= at)) return
    this.alarm?.cancel()
    const { clock } = this.relay
    const cancel = clock.after(at - clock.now(), () => {
      this.alarm = null
      this.sweepSoon()
    })
    this.alarm = { at, cancel }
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
        for (const deadline of [requestDeadline, messageDeadline, proDeadline, ruleDeadline]) {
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
      if (next.at > relay.clock.now()) return this.wakeAt(next.at)
      await relay.write(next.userId, settle)
      await nextTurn()
    }
  }
}
