import { randomUUID } from "node:crypto"
import { EventEmitter } from "node:events"
import {
  describeIssue,
  isoTime,
  nameKey,
  nameSchema,
  Refusal,
  type AgentReport,
  type SandboxMode,
} from "@reins/protocol"
import { agentDefinitionSchema, type AgentDefinition } from "../driver/definition"
import { discardFolder, memoryFolder, workFolder } from "../state/agent-folders"
import { closeInstruction, unreadInstructions } from "./instructions"
import type { Journal } from "./journal"
import { forgetAll } from "./memory"
import { closeQuestions } from "./questions"
import { eraseSchedules, schedulesOf } from "./schedules"
import { latestMonth } from "./tasks"

export interface StoredAgent extends AgentReport {
  /** Null for a name that only scripts have run under. */
  definition: AgentDefinition | null
  /** Removed on the computer. Its id is kept, so the same name finds its history again. */
  retired: boolean
  denials: number
  /** A schedule began its latest run, and not the owner. */
  bySchedule: boolean
}

export type RunStatus = Pick<
  StoredAgent,
  "state" | "activity" | "result" | "attention" | "taskId" | "taskFacts"
>
type RunFields = RunStatus &
  Pick<StoredAgent, "kind" | "folder" | "runId" | "startedAt" | "bySchedule">
type Row = Omit<RunFields, "result" | "attention" | "taskId" | "taskFacts" | "bySchedule"> &
  Pick<StoredAgent, "id" | "handle" | "home" | "denials"> & {
    definition: string | null
    retired: number
    bySchedule: number
    result: StoredAgent["result"] | null
    attention: string | null
    taskId: string | null
    taskFacts: string | null
  }

const SELECT = `select id, handle, definition, retired, kind, folder, home, state, run_id as runId,
  started_at as startedAt, activity, denials, result, attention, task_id as taskId, task_facts as taskFacts,
  by_schedule as bySchedule from agents`

/** Scripts and `--acp` programs are the owner's own, and run as they are. */
export const isConfined = ({ kind, definition }: Pick<StoredAgent, "kind" | "definition">) =>
  kind !== "script" && definition?.driver !== "acp"

export function kindOf({ driver }: AgentDefinition): AgentReport["kind"] {
  return driver === "preset" || driver === "acp" ? "outside" : "household"
}

function checkName(name: string): string {
  const checked = nameSchema.safeParse(name.normalize())
  if (!checked.success) throw new Refusal("bad_input", describeIssue(checked.error))
  return checked.data
}

/**
 * The agents of this computer. Methods that change them run inside a journal write.
 * `discarded`: a folder waits to be erased. `handedOff`: a hand-off waits for its receiver.
 */
export class Roster extends EventEmitter<{ discarded: []; handedOff: [] }> {
  /** How this computer runs commands, for the reports. Only a daemon knows. */
  sandbox?: SandboxMode

  constructor(
    private readonly journal: Journal,
    private readonly stateFolder: string,
    /** The user's home folder. */
    private readonly home: string,
  ) {
    super()
  }

  list(): StoredAgent[] {
    return this.journal.sql<Row>(`${SELECT} where not retired order by handle`).all().map(fromRow)
  }

  /** Those that were removed on the computer. */
  retiredIds(): string[] {
    return this.journal.sql<string>("select id from agents where retired").pluck().all()
  }

  byId(id: string): StoredAgent | undefined {
    const row = this.journal.sql<Row>(`${SELECT} where id = ?`).get(id)
    return row && fromRow(row)
  }

  /** For an id from the relay, which a restored or older store may not have. */
  known(id: string): StoredAgent {
    const agent = this.byId(id)
    if (agent && !agent.retired) return agent
    throw new Refusal("not_found", "The computer no longer has this agent.")
  }

  byName(name: string): StoredAgent | undefined {
    const agent = this.everNamed(name)
    return agent?.retired ? undefined : agent
  }

  /** Also one that was removed. An older store can hold names that look alike, so the exact one wins. */
  everNamed(name: string): StoredAgent | undefined {
    const wanted = checkName(name)
    const names = this.journal.sql<Pick<Row, "id" | "handle">>("select id, handle from agents")
    const alike = names.all().filter(({ handle }) => nameKey(handle) === nameKey(wanted))
    const found = alike.find(({ handle }) => handle === wanted) ?? alike[0]
    return found && this.byId(found.id)
  }

  named(name: string): StoredAgent {
    const agent = this.byName(name)
    if (agent) return agent
    throw new Refusal("not_found", `No agent is named "${name}". See reins agent list.`)
  }

  /** The id that this name has, or gets now. */
  enrol(name: string, now: number): string {
    const { id } = this.journal
      .sql<{ id: string }>(
        `insert into agents (id, handle, kind, folder, home, started_at)
         values (?, ?, 'script', '', ?, ?)
         on conflict (handle) do update set retired = 0 returning id`,
      )
      .get(randomUUID(), this.everNamed(name)?.handle ?? checkName(name), this.home, isoTime(now))!
    return id
  }

  define(name: string, given: AgentDefinition, now: number): string {
    const checked = agentDefinitionSchema.safeParse(given)
    if (!checked.success) throw new Refusal("bad_input", describeIssue(checked.error))
    const definition = checked.data
    const id = this.enrol(name, now)
    const before = this.byId(id)!
    this.journal
      .sql("update agents set definition = ? where id = ?")
      .run(JSON.stringify(definition), id)
    // Each driver has its own form of memory.
    if (driverOf(before.definition) !== driverOf(definition)) this.eraseMemory(id)
    const shown = { kind: kindOf(definition), folder: definition.folder }
    this.update(id, before.state === "stopped" ? shown : {})
    return id
  }

  /** Changes an agent, and reports it. */
  update(id: string, change: Partial<RunFields> = {}): void {
    const before = this.byId(id)
    if (!before || before.retired) return
    const { definition, retired, denials, ...agent } = {
      ...before,
      ...change,
      home: this.home,
    }
    this.journal
      .sql(
        `update agents set kind = :kind, folder = :folder, home = :home, state = :state,
         run_id = :runId, started_at = :startedAt, activity = :activity, result = :result,
         attention = :attention, task_id = :taskId, task_facts = :taskFacts,
         by_schedule = :bySchedule where id = :id`,
      )
      .run({
        ...agent,
        bySchedule: Number(agent.bySchedule),
        result: agent.result ?? null,
        attention: agent.attention ? JSON.stringify(agent.attention) : null,
        taskId: agent.taskId ?? null,
        taskFacts: agent.taskFacts ? JSON.stringify(agent.taskFacts) : null,
      })
    const mcpServers = definition?.driver === "household" && definition.mcpServers
    const report: AgentReport = {
      ...agent,
      ...(isConfined({ kind: agent.kind, definition }) && { sandbox: this.sandbox }),
      ...(Object.keys(mcpServers || {}).length > 0 && { usesMcp: true }),
      month: latestMonth(this.journal, id),
      schedules: schedulesOf(this.journal, id),
    }
    this.journal.record(id, { type: "agent", agent: report })
  }

  saveDenials(id: string, denials: number): void {
    this.journal.sql("update agents set denials = ? where id = ?").run(denials, id)
  }

  loadMemory(id: string): unknown {
    const row = this.journal
      .sql<{ body: string }>("select body from memories where agent_id = ?")
      .get(id)
    return row && JSON.parse(row.body)
  }

  saveMemory(id: string, json: string): void {
    this.journal.sql("replace into memories select id, ? from agents where id = ?").run(json, id)
  }

  retire(id: string): void {
    this.journal.sql("update agents set definition = null where id = ?").run(id)
    eraseSchedules(this.journal, id)
    closeQuestions(this.journal, id)
    this.update(id, { state: "stopped", activity: "Removed on the computer", attention: undefined })
    this.journal.sql("update agents set retired = 1 where id = ?").run(id)
    this.eraseBelongings(id)
    for (const unread of unreadInstructions(this.journal, id)) {
      closeInstruction(this.journal, id, unread.id, { readAt: null, unreadCause: "run_ended" })
    }
    this.journal.record(id, { type: "agent.retired", agentId: id })
  }

  /** Leaves nothing of it, its unsent events included. */
  erase(id: string): void {
    this.journal.markErased()
    this.journal.sql("delete from agents where id = ?").run(id)
    this.journal.sql("delete from outbox where agent_id = ?").run(id)
    this.eraseBelongings(id)
  }

  /** For another account, or none: the definitions stay, without their past or what was set for them. */
  startAfresh(now: number): void {
    const defined = this.list()
    const all = this.journal.sql<{ id: string }>("select id from agents").all()
    for (const { id } of all) this.erase(id)
    for (const { handle, definition } of defined) {
      const unset = { standingInstructions: undefined, mail: undefined, limits: undefined }
      if (definition) this.define(handle, { ...definition, ...unset }, now)
    }
  }

  eraseMemory(id: string): void {
    if (forgetAll(this.journal, id)) this.journal.markErased()
    this.discard(memoryFolder(this.stateFolder, id))
  }

  private eraseBelongings(id: string): void {
    this.eraseMemory(id)
    this.discard(workFolder(this.stateFolder, id))
  }

  private discard(folder: string): void {
    try {
      discardFolder(this.stateFolder, folder)
      this.emit("discarded")
    } catch {
      // A folder that cannot be moved must not fail this write, and with it every later one.
    }
  }
}

function driverOf(definition: AgentDefinition | null): string | undefined {
  return definition?.driver === "preset" ? definition.preset : definition?.driver
}

function fromRow(row: Row): StoredAgent {
  const definition = row.definition ? (JSON.parse(row.definition) as AgentDefinition) : null
  return {
    ...row,
    definition,
    result: row.result ?? undefined,
    attention: row.attention ? (JSON.parse(row.attention) as AgentReport["attention"]) : undefined,
    taskId: row.taskId ?? undefined,
    taskFacts: row.taskFacts ? (JSON.parse(row.taskFacts) as AgentReport["taskFacts"]) : undefined,
    retired: row.retired === 1,
    bySchedule: row.bySchedule === 1,
    demo: definition?.driver === "demo" && row.kind !== "script",
    canStart: definition !== null,
  }
}
