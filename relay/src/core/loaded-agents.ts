import type { ToPhone } from "@reins/protocol"
import { notFound } from "../refusals"
import type { LiveEvent } from "../storage/events"
import { columns, query, type Params, type Sql } from "../storage/query"
import {
  agentById,
  agentByKey,
  agentOf,
  agentsOfAccount,
  agentsOfHost,
  isVisible,
  type AgentRow,
} from "./agents"

const SHOWN = [
  "report",
  "name",
  "archived",
  "retired",
  "pendingCount",
  "questionCount",
  "dismissedAttention",
  "askedCount",
  "automaticCount",
  "rulesVersion",
  "hostRulesVersion",
  "stopId",
  "stopAt",
  "stoppedRunId",
] as const
const MUTABLE = [
  ...SHOWN,
  "deleted",
  "lastSeq",
  "stopKeepsSchedules",
  "sendCount",
  "sentRulesVersion",
  "awaitsKeptRules",
] as const

const update = query((db, param: Params<AgentRow>) =>
  db.updateTable("agents").set(columns(param, MUTABLE)).where("key", "=", param("key")),
)

interface Entry {
  agent: AgentRow
  stored: AgentRow
  announce: boolean
}

interface AccountWriter {
  readonly sql: Sql
  readonly userId: string
  toOwners(frame: ToPhone): void
  emit(event: LiveEvent): void
}

/**
 * The agents that one transaction has read. Code edits their fields in place; at the end each is
 * written and announced once, however many events touched it.
 */
export class LoadedAgents {
  private readonly entries = new Map<string, Entry>()

  constructor(private readonly tx: AccountWriter) {}

  async find(id: string): Promise<AgentRow | undefined> {
    const loaded = this.entries.get(id)
    if (loaded) return loaded.agent
    const row = await this.tx.sql.first(agentById, { userId: this.tx.userId, id })
    return row && this.keep(row)
  }

  /** For the key in one of this account's records. The agent may have been deleted. */
  async byKey(key: number): Promise<AgentRow | undefined> {
    for (const { agent } of this.entries.values()) if (agent.key === key) return agent
    const row = await this.tx.sql.first(agentByKey, { userId: this.tx.userId, key })
    return row && this.keep(row)
  }

  /** One that the owner can see. */
  async require(id: string): Promise<AgentRow> {
    const agent = await this.find(id)
    if (!isVisible(agent)) throw notFound("agent")
    return agent
  }

  /** The visible agent that a record belongs to; without one, the record is not found either. */
  async owning(record: { agentKey: number } | undefined, what: string, hostId?: string) {
    const agent = record && (await this.byKey(record.agentKey))
    if (!isVisible(agent) || (hostId && agent.hostId !== hostId)) throw notFound(what)
    return agent
  }

  async reportedBy(hostId: string, id: string): Promise<AgentRow> {
    const agent = await this.require(id)
    if (agent.hostId !== hostId) throw notFound("agent")
    return agent
  }

  async ofHost(hostId: string): Promise<AgentRow[]> {
    const rows = await this.tx.sql.all(agentsOfHost, { userId: this.tx.userId, hostId })
    return rows.map((row) => this.keep(row))
  }

  async ofAccount(): Promise<AgentRow[]> {
    const rows = await this.tx.sql.all(agentsOfAccount, { userId: this.tx.userId })
    return rows.map((row) => this.keep(row))
  }

  /** Sends its status even if none of its own fields has changed. */
  announce(agent: AgentRow): void {
    const entry = this.entries.get(agent.id)
    if (entry) entry.announce = true
  }

  async save(): Promise<void> {
    let announced = false
    for (const { agent, stored, announce } of this.entries.values()) {
      const differs = (field: keyof AgentRow) => agent[field] !== stored[field]
      if (MUTABLE.some(differs)) await this.tx.sql.run(update, agent)
      if (isVisible(agent)) {
        if (!announce && !SHOWN.some(differs)) continue
        this.tx.toOwners({ type: "agent.status", agent: agentOf(agent) })
      } else if (isVisible(stored)) {
        this.tx.toOwners({ type: "agent.removed", agentId: stored.id })
      } else continue
      announced = true
    }
    if (announced) this.tx.emit({ type: "agents.changed" })
  }

  private keep(stored: AgentRow): AgentRow {
    const entry = this.entries.get(stored.id) ?? { agent: { ...stored }, stored, announce: false }
    this.entries.set(stored.id, entry)
    return entry.agent
  }
}
