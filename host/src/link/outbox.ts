import type { Journal } from "../store/journal"

/** The most that one agent has on the wire, and so the most it can put ahead of another. */
const WINDOW_CHARS = 64 * 1024
const MESSAGE_CHARS = 512 * 1024
/** Acknowledged rows go in batches; sending one again after a crash is harmless. */
const SWEEP_MS = 250
const UNSENT = "agent_id = :agentId and position > :after and body ->> 'type' = 'step'"

/** One agent's events on the present connection. */
interface AgentQueue {
  sentThrough: number
  charsInFlight: number
  /** Set while it has rows that are not on the wire yet. */
  behind: { caughtUp: Promise<void>; resolve: () => void } | null
}

interface Flight {
  n: number
  agentId: string
  position: number
  chars: number
}

/**
 * Sends stored events until they are acknowledged: in order for each agent, and fairly between
 * agents. That reorders rows, so events are numbered as they are sent, anew on each connection.
 */
export class Outbox {
  private send: ((message: string) => void) | null = null
  private readonly queues = new Map<string, AgentQueue>()
  private flights: Flight[] = []
  private lastNumber = 0
  private readonly acknowledged = new Map<string, number>()
  private sweeper?: NodeJS.Timeout

  constructor(private readonly journal: Journal) {
    journal.on("recorded", (agentIds) => this.wake(agentIds))
    this.markUnsent()
  }

  get connected(): boolean {
    return this.send !== null
  }

  get drained(): boolean {
    return this.flights.length === 0
  }

  count(): number {
    this.sweep()
    return this.journal.sql<{ n: number }>("select count(*) as n from outbox").get()!.n
  }

  /** Resolves once this agent's events are all on the wire; null if they are, or cannot be. */
  backlogOf(agentId: string): Promise<void> | null {
    return this.queues.get(agentId)?.behind?.caughtUp ?? null
  }

  connect(send: (message: string) => void, lastSeqs: Record<string, number>): void {
    this.journal.commit(() => {
      for (const [agentId, lastSeq] of Object.entries(lastSeqs)) this.continueFrom(agentId, lastSeq)
      this.journal.saveSetting("unsentAfter", null)
    })
    this.send = send
    const agents = this.journal
      .sql<{ id: string }>("select distinct agent_id as id from outbox")
      .all()
    this.wake(agents.map(({ id }) => id))
  }

  disconnect(): void {
    if (!this.send) return
    this.send = null
    for (const queue of this.queues.values()) queue.behind?.resolve()
    this.queues.clear()
    this.flights = []
    this.markUnsent()
    this.sweep()
  }

  acknowledge(through: number): void {
    const waiting = this.flights.findIndex(({ n }) => n > through)
    const landed = this.flights.splice(0, waiting < 0 ? Infinity : waiting)
    for (const { agentId, position, chars } of landed) {
      this.queues.get(agentId)!.charsInFlight -= chars
      this.acknowledged.set(agentId, position)
    }
    this.sweeper ??= setTimeout(() => this.sweep(), SWEEP_MS)
    this.pump()
  }

  private wake(agentIds: string[]): void {
    if (!this.send) return
    for (const agentId of agentIds) {
      const queue = this.queues.get(agentId) ?? { sentThrough: 0, charsInFlight: 0, behind: null }
      this.queues.set(agentId, queue)
      if (queue.behind) continue
      let resolve!: () => void
      queue.behind = { caughtUp: new Promise((done) => (resolve = done)), resolve }
    }
    this.pump()
  }

  private pump(): void {
    let message = ""
    for (const [agentId, queue] of this.queues) {
      if (queue.behind && queue.charsInFlight < WINDOW_CHARS) message += this.take(agentId, queue)
      if (message.length < MESSAGE_CHARS) continue
      this.send?.(`[${message.slice(1)}]`)
      message = ""
    }
    if (message) this.send?.(`[${message.slice(1)}]`)
  }

  /** Fills the queue's window. Each frame comes with a comma before it. */
  private take(agentId: string, queue: AgentQueue): string {
    const rows = this.journal
      .sql<{ position: number; body: string }>(
        "select position, body from outbox where agent_id = ? and position > ? order by position",
      )
      .iterate(agentId, queue.sentThrough)
    let frames = ""
    for (const { position, body } of rows) {
      const n = ++this.lastNumber
      frames += `,{"n":${n},${body.slice(1)}`
      this.flights.push({ n, agentId, position, chars: body.length })
      queue.sentThrough = position
      queue.charsInFlight += body.length
      if (queue.charsInFlight >= WINDOW_CHARS) return frames
    }
    queue.behind?.resolve()
    queue.behind = null
    return frames
  }

  private sweep(): void {
    clearTimeout(this.sweeper)
    this.sweeper = undefined
    const remove = this.journal.sql("delete from outbox where agent_id = ? and position <= ?")
    for (const [agentId, position] of this.acknowledged) {
      this.journal.later(() => remove.run(agentId, position))
    }
    this.acknowledged.clear()
    this.journal.flush()
  }

  private markUnsent(): void {
    this.journal.later(() => {
      if (this.journal.setting("unsentAfter") !== null) return
      const { last } = this.journal
        .sql<{ last: number }>("select coalesce(max(position), 0) as last from outbox")
        .get()!
      this.journal.saveSetting("unsentAfter", last)
    })
  }

  /** How many of the agent's steps the relay has and this store never saw, as after a restore. */
  stepsMissed(agentId: string, relaySeq: number): number {
    const row = this.journal
      .sql<{ next: number }>(
        `select coalesce(
           (select body ->> '$.step.seq' from outbox where ${UNSENT} order by position limit 1),
           last_seq + 1
         ) as next from agents where id = :agentId`,
      )
      .get({ agentId, after: this.unsentAfter() })
    return row ? Math.max(0, relaySeq + 1 - row.next) : 0
  }

  private unsentAfter(): number {
    return this.journal.setting<number>("unsentAfter") ?? Number.MAX_SAFE_INTEGER
  }

  /** New steps follow those that were missed. */
  private continueFrom(agentId: string, relaySeq: number): void {
    const shift = BigInt(this.stepsMissed(agentId, relaySeq))
    if (shift === 0n) return
    this.journal
      .sql(
        `update outbox set body = json_set(body, '$.step.seq', (body ->> '$.step.seq') + :shift)
         where ${UNSENT}`,
      )
      .run({ agentId, after: this.unsentAfter(), shift })
    this.journal.sql("update agents set last_seq = last_seq + ? where id = ?").run(shift, agentId)
  }
}
