import { DURATIONS } from "@reins/protocol"
import type { LiveEvent } from "../storage/events"

/** Long enough to judge a notice that was held back. */
const REMEMBERED_MS = 3 * DURATIONS.silence

interface Look {
  deviceId: string
  limited?: boolean
  /** The real time of its last ping from the foreground. Pings do not follow a moved clock. */
  at: number
  ended: boolean
}

/** Which apps are in the foreground, on any relay. */
export class Looking {
  /** By account and socket. */
  private readonly accounts = new Map<string, Map<string, Look>>()

  /** With null, whether any owner's device is. A phone that has just lost its network still counts. */
  isLooking(userId: string, deviceId: string | null): boolean {
    const lapsed = Date.now() - DURATIONS.silence
    return this.looksOf(userId, deviceId).some(({ at, ended }) => !ended && at > lapsed)
  }

  hasLookedSince(userId: string, deviceId: string, time: number): boolean {
    return this.looksOf(userId, deviceId).some(({ at }) => at > time)
  }

  note(userId: string, event: Extract<LiveEvent, { type: "looking" }>): void {
    const { link, deviceId, looking, limited } = event
    const looks = this.accounts.get(userId) ?? new Map<string, Look>()
    const at = looking ? Date.now() : (looks.get(link)?.at ?? 0)
    this.accounts.set(userId, looks.set(link, { deviceId, limited, at, ended: !looking }))
  }

  dropLapsed(): void {
    for (const [userId, looks] of this.accounts) {
      for (const [link, { at }] of looks) if (at < Date.now() - REMEMBERED_MS) looks.delete(link)
      if (looks.size === 0) this.accounts.delete(userId)
    }
  }

  private looksOf(userId: string, deviceId: string | null): Look[] {
    const looks = [...(this.accounts.get(userId)?.values() ?? [])]
    return looks.filter((look) => (deviceId === null ? !look.limited : look.deviceId === deviceId))
  }
}
