import { systemClock, type Clock } from "./clock"

interface Alarm {
  due: number
  callback: () => void
  cancel: () => void
}

/** Runs with real time, and jumps ahead on demand. */
export class SkippingClock implements Clock {
  private readonly alarms = new Set<Alarm>()

  constructor(private skipped = 0) {}

  now(): number {
    return Date.now() + this.skipped
  }

  after(ms: number, callback: () => void): () => void {
    const alarm: Alarm = { due: this.now() + ms, callback, cancel: () => {} }
    this.alarms.add(alarm)
    this.arm(alarm)
    return () => {
      alarm.cancel()
      this.alarms.delete(alarm)
    }
  }

  skip(ms: number): void {
    this.skipped += ms
    for (const alarm of [...this.alarms].sort((a, b) => a.due - b.due)) this.arm(alarm)
  }

  private arm(alarm: Alarm): void {
    alarm.cancel()
    alarm.cancel = systemClock.after(alarm.due - this.now(), () => {
      this.alarms.delete(alarm)
      alarm.callback()
    })
  }
}
