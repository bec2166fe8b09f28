import type { Subscribers } from "../storage/database"
import type { LiveEvent } from "../storage/events"
import { Looking } from "./looking"

/** A socket, or a call that waits for an answer. */
export interface Subscriber {
  readonly userId: string
  deliver(events: LiveEvent[]): void
  /** It may have missed events, or the relay is closing. */
  drop(): void
  checkPulse?(elapsed: number): void
}

/** Those on this relay who hear an account's events. */
export class Hub implements Subscribers {
  readonly looking = new Looking()
  private readonly accounts = new Map<string, Set<Subscriber>>()

  add(subscriber: Subscriber): void {
    const { userId } = subscriber
    this.accounts.set(userId, (this.accounts.get(userId) ?? new Set<Subscriber>()).add(subscriber))
  }

  remove(subscriber: Subscriber): void {
    const subscribers = this.accounts.get(subscriber.userId)
    subscribers?.delete(subscriber)
    if (subscribers?.size === 0) this.accounts.delete(subscriber.userId)
  }

  deliver(userId: string, events: LiveEvent[]): void {
    if (events.length === 0) return
    for (const event of events) if (event.type === "looking") this.looking.note(userId, event)
    for (const subscriber of this.accounts.get(userId) ?? []) subscriber.deliver(events)
  }

  checkPulses(elapsed: number): void {
    for (const subscriber of this.all()) subscriber.checkPulse?.(elapsed)
    this.looking.dropLapsed()
  }

  dropAll(): void {
    for (const subscriber of this.all()) subscriber.drop()
  }

  private all(): Subscriber[] {
    return [...this.accounts.values()].flatMap((subscribers) => [...subscribers])
  }
}
