import type { LiveEvent } from "./events"
import type { Sql } from "./query"

/** What a transaction announces once it has committed. */
export interface Announcement {
  events: LiveEvent[]
  /** Runs on this relay, after `events` are delivered and before any later ones. */
  onDelivered(): void
}

export interface Subscribers {
  deliver(userId: string, events: LiveEvent[]): void
  /** Events may have been missed, so every client must connect again. */
  dropAll(): void
}

export type Work = (sql: Sql) => Promise<Announcement | void>

export interface Database {
  /** Sees only what is committed. */
  readonly reader: Sql
  /** Names this relay among those that share the database. */
  readonly relayId: string
  /** False while the connection is lost. */
  readonly reachable: boolean
  /** One account's transactions run one at a time, and their events arrive in that order. */
  transact(userId: string, work: Work): Promise<void>
  /** Delivers events that store nothing. */
  broadcast(userId: string, events: LiveEvent[]): Promise<void>
  liveRelayIds(): Promise<string[]>
  /** Clears deleted rows out of the files, a piece at a time. True once there is no more to do. */
  scrub(): Promise<boolean>
  close(): Promise<void>
}
