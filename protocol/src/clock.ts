/**
 * Every deadline the owner can see runs on a Clock. Heartbeats and back-off use plain timers:
 * they measure the link, and must not fire when a test moves the clock.
 */
export interface Clock {
  now(): number
  /** Calls back once `ms` have passed. Returns a function that cancels it. */
  after(ms: number, callback: () => void): () => void
}

const LONGEST_TIMER = 2 ** 31 - 1

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, callback) {
    let timer: ReturnType<typeof setTimeout>
    const wait = (left: number) => {
      timer =
        left > LONGEST_TIMER
          ? setTimeout(() => wait(left - LONGEST_TIMER), LONGEST_TIMER)
          : setTimeout(callback, Math.max(0, left))
    }
    wait(ms)
    return () => clearTimeout(timer)
  },
}

/** The relay's time as seen from a phone or host, whose own clock may be wrong. */
export class RelayClock implements Clock {
  constructor(
    private readonly local: Clock,
    public offset = 0,
  ) {}

  now(): number {
    return this.local.now() + this.offset
  }

  after(ms: number, callback: () => void): () => void {
    return this.local.after(ms, callback)
  }

  /**
   * `askedAt` is the local time of the ping that `relayNow` answers. Taking the relay's reading
   * as made at that moment errs towards later, so a delayed answer never prolongs a deadline.
   */
  sync(relayNow: string, askedAt: number = this.local.now()): void {
    this.offset = Date.parse(relayNow) - askedAt
  }
}

export function isoTime(ms: number): string {
  return new Date(ms).toISOString()
}
