import type { Clock } from "@reins/protocol"

/** Rings once at the earliest time that it was given. */
export class Alarm {
  private set: { at: number; cancel: () => void } | null = null
  private ring: (() => void) | null = null

  constructor(private readonly clock: Clock) {}

  start(ring: () => void): void {
    this.ring = ring
  }

  stop(): void {
    this.ring = null
    this.set?.cancel()
  }

  wakeAt(at: number): void {
    if (!this.ring || (this.set && this.set.at <= at)) return
    this.set?.cancel()
    const cancel = this.clock.after(at - this.clock.now(), () => {
      this.set = null
      this.ring?.()
    })
    this.set = { at, cancel }
  }
}
