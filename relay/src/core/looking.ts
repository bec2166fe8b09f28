import { DURATIONS } from "@reins/protocol"
import type { LiveEvent } from "../storage/events"

/** Which apps are in the foreground, on any relay. */
export class Looking {
  /** By account and socket: when it lapses. */
  private readonly accounts = new Map<string, Map<string, number>>()

  isLooking(userId: string): boolean {
    return this.accounts.has(userId)
  }

  note(userId: string, { link, looking }: Extract<LiveEvent, { type: "looking" }>): void {
    const links = this.accounts.get(userId) ?? new Map<string, number>()
    if (looking) links.set(link, performance.now() + DURATIONS.silence)
    else links.delete(link)
    if (links.size > 0) this.accounts.set(userId, links)
    else this.accounts.delete(userId)
  }

  dropLapsed(): void {
    for (const [userId, links] of this.accounts) {
      for (const [link, until] of links) if (until < performance.now()) links.delete(link)
      if (links.size === 0) this.accounts.delete(userId)
    }
  }
}
