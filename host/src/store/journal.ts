import { randomUUID } from "node:crypto"
import { EventEmitter } from "node:events"
import type { HostEvent, TranscriptStep } from "@reins/protocol"
import Sqlite, { type Database, type Statement } from "better-sqlite3"

type Unnumbered<Event> = Event extends unknown ? Omit<Event, "n"> : never
export type OutboxEvent = Unnumbered<HostEvent>
export type UnsavedStep = Omit<TranscriptStep, "id" | "seq">

type Write = () => void

const RETRY_MS = 1000

/**
 * All writes to the store, in the order they were asked for. An event is recorded inside the
 * write it reports, so that neither can exist without the other.
 */
export class Journal extends EventEmitter<{ recorded: [agentIds: string[]]; fault: [Error] }> {
  /** Why the latest write failed, until one succeeds. */
  fault: Error | null = null
  private readonly statements = new Map<string, Statement>()
  private readonly touched = new Set<string>()
  private queue: Write[] = []
  private retry?: NodeJS.Timeout
  private readonly transact: (writes: Write[]) => void

  constructor(private readonly database: Database) {
    super()
    this.transact = database.transaction((writes: Write[]) => {
      for (const write of writes) write()
    })
  }

  sql<Row = unknown>(text: string): Statement<unknown[], Row> {
    let statement = this.statements.get(text)
    if (!statement) this.statements.set(text, (statement = this.database.prepare(text)))
    return statement as Statement<unknown[], Row>
  }

  /** On disk when this returns. If it throws, `write` has not happened and never will. */
  commit(write: Write): void {
    try {
      this.transact([...this.queue, write])
    } catch (error) {
      if (error instanceof Sqlite.SqliteError) this.failed(error)
      throw error
    } finally {
      if (this.touched.size > 0) queueMicrotask(() => this.announce())
    }
    this.queue = []
    this.fault = null
  }

  /** Shares one commit with its neighbours, and waits for room if the disk is full. */
  later(write: Write): void {
    if (this.queue.push(write) === 1) setImmediate(() => this.flush())
  }

  flush(): void {
    if (this.queue.length === 0 || !this.database.open) return
    try {
      this.commit(() => {})
    } catch (error) {
      this.failed(error as Error)
    }
  }

  /** Only inside a write. */
  record(agentId: string, event: OutboxEvent): void {
    this.sql("insert into outbox (agent_id, body) values (?, ?)").run(
      agentId,
      JSON.stringify(event),
    )
    this.touched.add(agentId)
  }

  /** Only inside a write. */
  recordStep(step: UnsavedStep): void {
    const counted = this.sql<{ seq: number }>(
      "update agents set last_seq = last_seq + 1 where id = ? returning last_seq as seq",
    ).get(step.agentId)
    if (!counted) return
    this.record(step.agentId, { type: "step", step: { id: randomUUID(), ...counted, ...step } })
  }

  setting<Value>(key: SettingKey): Value | null {
    const row = this.sql<{ value: string }>("select value from settings where key = ?").get(key)
    return row ? (JSON.parse(row.value) as Value) : null
  }

  /** Only inside a write. */
  saveSetting(key: SettingKey, value: unknown): void {
    this.sql("replace into settings values (?, ?)").run(key, JSON.stringify(value))
  }

  close(): void {
    this.flush()
    clearTimeout(this.retry)
    this.removeAllListeners()
    this.database.close()
  }

  private announce(): void {
    const agentIds = [...this.touched]
    this.touched.clear()
    if (agentIds.length > 0) this.emit("recorded", agentIds)
  }

  private failed(error: Error): void {
    if (!this.fault) this.emit("fault", error)
    this.fault = error
    clearTimeout(this.retry)
    this.retry = setTimeout(() => this.flush(), RETRY_MS).unref()
  }
}

/**
 * `owner`: the account and host that the agent ids belong to. `clock`: see `HostClock`.
 * `unsentAfter`: no outbox row past this position has ever left this computer.
 */
type SettingKey = "owner" | "clock" | "unsentAfter"
