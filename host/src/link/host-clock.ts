import { RelayClock, type Clock } from "@reins/protocol"

export interface SavedClock {
  /** The relay's time less this computer's. */
  offset: number
  /** The relay's time when this was saved. Time never starts again before it. */
  reached: number
}

/** Smaller differences between the wall clock and elapsed time are only rounding and slewing. */
const SET_BACK_MS = 250
const LOOK_EVERY_MS = 1000
const PROMPT_ANSWER_MS = 1000

/** A local clock that cannot be set back, and whose deadlines do not sleep with the computer. */
class SteadyClock implements Clock {
  private correction = 0
  private last: { wall: number; elapsed: number }

  constructor(readonly wall: Clock) {
    this.last = { wall: wall.now(), elapsed: performance.now() }
  }

  now(): number {
    const reading = { wall: this.wall.now(), elapsed: performance.now() }
    const lost = reading.elapsed - this.last.elapsed - (reading.wall - this.last.wall)
    if (lost > SET_BACK_MS) this.correction += Math.round(lost)
    this.last = reading
    return reading.wall + this.correction
  }

  after(ms: number, callback: () => void): () => void {
    const due = this.now() + ms
    const wait = (): (() => void) =>
      this.wall.after(Math.min(due - this.now(), LOOK_EVERY_MS), () => {
        if (this.now() >= due) callback()
        else cancel = wait()
      })
    let cancel = wait()
    return () => cancel()
  }
}

/** The relay's time on this computer, also while offline and after a restart. */
export class HostClock implements Clock {
  readonly local: SteadyClock
  private readonly relay: RelayClock

  constructor(wall: Clock, saved: SavedClock | null) {
    this.local = new SteadyClock(wall)
    const offset = saved ? Math.max(saved.offset, saved.reached - wall.now()) : 0
    this.relay = new RelayClock(this.local, offset)
  }

  now(): number {
    return this.relay.now()
  }

  after(ms: number, callback: () => void): () => void {
    return this.relay.after(ms, callback)
  }

  /** `askedAt` is from `local`. A slow answer is used only if it proves this clock wrong. */
  sync(relayNow: string, askedAt: number): void {
    const trip = this.local.now() - askedAt
    const lead = this.now() - Date.parse(relayNow)
    if (trip <= PROMPT_ANSWER_MS || lead < 0 || lead > trip) this.relay.sync(relayNow, askedAt)
  }

  save(): SavedClock {
    const reached = this.now()
    return { offset: reached - this.local.wall.now(), reached }
  }
}
