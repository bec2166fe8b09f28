import type { Source, AgentReport, TaskFacts, TaskResult, Usage } from "@reins/protocol"
import type { Journal } from "./journal"

const KEPT_TASKS = 20

export interface StoredTask {
  id: string
  runId: string
  startedAt: string
  bySchedule?: boolean
  /** The owner's words that began it, and those that came during it. */
  asked: string[]
  /** Who those came from, each once. */
  setBy?: Source[]
  /** The agents that have passed this work on since a person last had a say. */
  chain?: string[]
  /** When its latest calls ran whose file changes Reins did not see. */
  unseen?: [from: number, to: number][]
  facts: TaskFacts
  /** Its missed requests' actions. */
  missed: string[]
  usage?: Usage
  /** The limit that has paused it. */
  heldBy?: "task" | "month"
  /** What it had used when the owner last let it go on, and whether past the month's limit too. */
  excused?: { usage?: Usage; month?: boolean }
  /** Set once it is over. A task that waits for the owner is not. */
  ended?: { result: TaskResult | "stopped"; said: string }
}

/** Newest first. */
export function recentTasks(journal: Journal, agentId: string, most = KEPT_TASKS): StoredTask[] {
  return journal
    .sql<{ body: string }>("select body from tasks where agent_id = ? order by rowid desc limit ?")
    .all(agentId, most)
    .map(({ body }) => JSON.parse(body) as StoredTask)
}

/** Inside a write. */
export function saveTask(journal: Journal, agentId: string, task: StoredTask): void {
  journal
    .sql(
      `insert into tasks (id, agent_id, body) select ?, id, ? from agents where id = ?
       on conflict (id) do update set body = excluded.body`,
    )
    .run(task.id, JSON.stringify(task), agentId)
  if (!task.ended) return
  journal
    .sql(
      `delete from tasks where rowid in
       (select rowid from tasks where agent_id = ? order by rowid desc limit -1 offset ?)`,
    )
    .run(agentId, KEPT_TASKS)
}

type StoredMonth = NonNullable<AgentReport["month"]>

/** The latest month in which the agent used anything. */
export function latestMonth(journal: Journal, agentId: string): StoredMonth | undefined {
  const row = journal
    .sql<{ month: string | null }>("select month from agents where id = ?")
    .get(agentId)
  return row?.month ? (JSON.parse(row.month) as StoredMonth) : undefined
}

/** Inside a write. */
export function saveMonth(journal: Journal, agentId: string, month: StoredMonth): void {
  journal.sql("update agents set month = ? where id = ?").run(JSON.stringify(month), agentId)
}
