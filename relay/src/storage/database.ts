import type { LiveEvent } from "../live/events"
import type { Sql } from "./query"

/** What a transaction announces once it has committed. */
export interface News {
  events: LiveEvent[]
  /** Runs on this relay, after `events` are delivered and before any later ones. */
  onDelivered(): void
}

export interface Audience {
  deliver(userId: string, events: LiveEvent[]): void
  /** Events may have been missed, so every client must connect again. */
  dropAll(): void
}

export interface Database {
  /** Sees only what is committed. */
  readonly reader: Sql
  /** Names this relay among those that share the database. */
  readonly relayId: string
  /** False while the connection is lost. */
  readonly reachable: boolean
  /** One account's transactions run one at a time, and their events arrive in that order. */
  transact(userId: string, work: (sql: Sql) => Promise<News | void>): Promise<void>
  /** Delivers events that store nothing. */
  broadcast(userId: string, events: LiveEvent[]): Promise<void>
  liveRelayIds(): Promise<string[]>
  /** Clears the copies of deleted rows that the database's own log still holds. */
  scrub(): Promise<void>
  close(): Promise<void>
}
