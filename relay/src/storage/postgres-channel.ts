import { randomUUID } from "node:crypto"
import { DURATIONS, Refusal } from "@reins/protocol"
import pg from "pg"
import { logFailure } from "../log"
import type { Subscribers, Announcement } from "./database"
import type { LiveEvent } from "./events"

const CHANNEL = "reins"
/** A notification holds under 8,000 bytes; in base64 this leaves room for its prefix. */
const PIECE_BYTES = 5880
const RECONNECT_MS = 500

interface Envelope {
  id: string
  userId: string
  events: LiveEvent[]
}

const interrupted = () => new Refusal("unavailable", "The relay has lost its database. Try again.")

/**
 * Carries events between relays by LISTEN/NOTIFY. A relay's own events take the same way, so all
 * relays see one order. The listening session also stands for the relay: when it ends, the others
 * take over.
 */
export class PostgresChannel {
  relayId = ""
  private client: pg.Client | null = null
  private closed = false
  private retry: NodeJS.Timeout | undefined
  private pieces: Buffer[] = []
  private readonly awaited = new Map<string, { arrive(): void; fail(error: Error): void }>()

  constructor(
    private readonly config: pg.ClientConfig,
    private readonly subscribers: Subscribers,
  ) {}

  get listening(): boolean {
    return this.client !== null
  }

  async listen(): Promise<void> {
    const relayId = randomUUID()
    const client = new pg.Client({ ...this.config, query_timeout: DURATIONS.silence })
    client.on("error", (error) => this.lose(client, error))
    client.on("notification", ({ payload = "" }) => this.receive(payload))
    this.pieces = []
    try {
      await client.connect()
      await client.query(
        `set application_name = '${relayId}'; set idle_session_timeout = ${DURATIONS.silence}; ` +
          `listen ${CHANNEL}`,
      )
    } catch (error) {
      await client.end()
      throw error
    }
    if (this.closed) return client.end()
    this.client = client
    this.relayId = relayId
  }

  /** Asking also keeps this relay's own session from timing out. */
  async liveRelayIds(): Promise<string[]> {
    const { client } = this
    if (!client) throw interrupted()
    try {
      const { rows } = await client.query<{ id: string }>(
        "select application_name as id from pg_stat_activity where datname = current_database()",
      )
      return rows.map(({ id }) => id)
    } catch (error) {
      this.lose(client, error)
      throw error
    }
  }

  prepare(userId: string, announcement: Announcement) {
    if (!this.client) throw interrupted()
    const id = randomUUID()
    const delivered = new Promise<void>((resolve, fail) => {
      const arrive = () => {
        announcement.onDelivered()
        resolve()
      }
      this.awaited.set(id, { arrive, fail })
    })
    // It can fail before the commit returns and anyone waits for it.
    delivered.catch(() => {})
    const bytes = Buffer.from(JSON.stringify({ id, userId, events: announcement.events }))
    const count = Math.ceil(bytes.length / PIECE_BYTES)
    // Each piece says how many follow, which also stops PostgreSQL from merging equal ones.
    const pieces = Array.from({ length: count }, (_, index) => {
      const start = index * PIECE_BYTES
      return `${count - index - 1} ${bytes.toString("base64", start, start + PIECE_BYTES)}`
    })
    return {
      delivered,
      cancel: () => this.awaited.delete(id),
      send: (client: pg.PoolClient) =>
        client.query(`select pg_notify('${CHANNEL}', piece) from unnest($1::text[]) piece`, [
          pieces,
        ]),
    }
  }

  async close(): Promise<void> {
    this.closed = true
    clearTimeout(this.retry)
    const { client } = this
    this.client = null
    await client?.end()
  }

  /** One transaction's notifications arrive together and in order. */
  private receive(payload: string): void {
    const [following, data = ""] = payload.split(" ")
    this.pieces.push(Buffer.from(data, "base64"))
    if (following !== "0") return
    const text = Buffer.concat(this.pieces.splice(0)).toString()
    const { id, userId, events } = JSON.parse(text) as Envelope
    this.subscribers.deliver(userId, events)
    this.awaited.get(id)?.arrive()
    this.awaited.delete(id)
  }

  private lose(client: pg.Client, error: unknown): void {
    if (client !== this.client) return
    logFailure("Listening to the database", error)
    this.client = null
    void client.end()
    for (const { fail } of this.awaited.values()) fail(interrupted())
    this.awaited.clear()
    this.subscribers.dropAll()
    this.reconnectSoon()
  }

  private reconnectSoon(): void {
    if (this.closed) return
    this.retry = setTimeout(
      () => void this.listen().catch(() => this.reconnectSoon()),
      RECONNECT_MS,
    )
  }
}
