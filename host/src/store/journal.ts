import { randomUUID } from "node:crypto"
import { EventEmitter } from "node:events"
import { scrub } from "@reins/disk"
import type { HostEvent, TranscriptStep } from "@reins/protocol"
import Sqlite, { type Database, type Statement } from "better-sqlite3"

type Unnumbered<Event> = Event extends unknown ? Omit<Event, "n"> : never
export type OutboxEvent = Unnumbered<HostEvent>
export type UnsavedStep = Omit<TranscriptStep, "id" | "seq">

type Write = () => void

const RETRY_MS = 1000
const SCRUB_EVERY_MS = 50

/**
 * All writes to the store, in the order they were asked for. An event is recorded inside the
 * write it reports, so that neither can exist without the other.
 */
export class Journal extends EventEmitter<{ recorded: [agentIds: string[]]; fault: [Error] }> {
  /** Why the latest write failed, until one succeeds. */
  fault: Error | null = null
  private readonly statements = new Map<string, Statement>()
  private readonly touched = new Set<string>()
  private readonly muted = new Set<string>()
  private queue: Write[] = []
  private retry?: NodeJS.Timeout
  private scrubber?: NodeJS.Timeout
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
    if (this.muted.has(agentId)) return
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

  /** The relay has deleted this agent, so nothing more is said of it. */
  mute(agentId: string): void {
    this.muted.add(agentId)
    this.later(() => this.sql("delete from outbox where agent_id = ?").run(agentId))
  }

  /** Only inside a write, which deletes something that must not be left in the file or its log. */
  markErased(): void {
    this.saveSetting("scrubDue", true)
    this.scrubSoon()
  }

  /** Also for what an earlier process marked and did not finish. */
  scrubSoon(afterMs = SCRUB_EVERY_MS): void {
    clearTimeout(this.scrubber)
    this.scrubber = setTimeout(() => {
      if (!this.scrubIfDue()) this.scrubSoon(Math.min(afterMs * 1.2, RETRY_MS))
    }, afterMs).unref()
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
    if (this.scrubber) this.scrubIfDue()
    clearTimeout(this.scrubber)
    clearTimeout(this.retry)
    this.removeAllListeners()
    this.database.close()
  }

  /** False while there is more to do. */
  private scrubIfDue(): boolean {
    try {
      if (!this.setting("scrubDue")) return true
      if (!scrub(this.database)) return false
      this.saveSetting("scrubDue", false)
      return true
    } catch {
      // A full or failing disk, which the next write reports.
      return false
    }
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
 * `scrubDue`: see `markErased`.
 */
type SettingKey = "owner" | "clock" | "unsentAfter" | "scrubDue"
