import { DURATIONS } from "@reins/protocol"
import type { Audience } from "../storage/database"
import type { LiveEvent } from "./events"
import type { Session } from "./session"

/** The sockets on this relay, by account. */
export class Hub implements Audience {
  private readonly sessions = new Map<string, Set<Session>>()
  /** By account and socket, on any relay: when "the app is in the foreground" lapses. */
  private readonly looking = new Map<string, Map<string, number>>()

  add(session: Session): void {
    const { userId } = session.caller
    this.sessions.set(userId, (this.sessions.get(userId) ?? new Set<Session>()).add(session))
  }

  remove(session: Session): void {
    const { userId } = session.caller
    const sessions = this.sessions.get(userId)
    sessions?.delete(session)
    if (sessions?.size === 0) this.sessions.delete(userId)
  }

  deliver(userId: string, events: LiveEvent[]): void {
    if (events.length === 0) return
    for (const event of events) {
      if (event.type === "looking") this.noteLooking(userId, event.link, event.looking)
    }
    for (const session of this.sessions.get(userId) ?? []) session.deliver(events)
  }

  isLooking(userId: string): boolean {
    return this.looking.has(userId)
  }

  checkPulses(elapsed: number): void {
    for (const session of this.all()) session.wire.checkPulse(elapsed)
    for (const [userId, links] of this.looking) {
      for (const [link, until] of links) {
        if (until < performance.now()) this.noteLooking(userId, link, false)
      }
    }
  }

  dropAll(): void {
    for (const session of this.all()) session.wire.drop()
  }

  private all(): Session[] {
    return [...this.sessions.values()].flatMap((sessions) => [...sessions])
  }

  private noteLooking(userId: string, link: string, looking: boolean): void {
    const links = this.looking.get(userId) ?? new Map<string, number>()
    if (looking) links.set(link, performance.now() + DURATIONS.silence)
    else links.delete(link)
    if (links.size > 0) this.looking.set(userId, links)
    else this.looking.delete(userId)
  }
}
