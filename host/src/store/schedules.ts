import type { Schedule } from "@reins/protocol"
import type { Journal } from "./journal"

type Optional = "cron" | "timeZone" | "onFile" | "after" | "problem"
type Row = Omit<Schedule, Optional | "paused" | "last"> &
  Record<Optional | "last", string | null> & { paused: number }

/** What a start that is not a clock's remembers. It stays on this computer. */
export interface Watch {
  /** Marks of the files that start nothing, or the id of the last task that was followed. */
  known: string[]
  /** The agents that passed on the work of the start that waits. */
  chain?: string[]
  /** It was paused for going round in a circle, so the owner has had a say when it next runs. */
  wentRound?: boolean
}

/** Oldest first; of every agent if none is named. */
export function schedulesOf(journal: Journal, agentId?: string): Schedule[] {
  return journal
    .sql<Row>(
      `select schedules.id, agent_id as agentId, cron, time_zone as timeZone, on_file as onFile,
         after_id as "after", task, version, next_at as nextAt, problem, last,
         schedules_paused as paused
       from schedules join agents on agents.id = agent_id
       where agent_id = coalesce(?, agent_id) order by schedules.rowid`,
    )
    .all(agentId ?? null)
    .map(({ cron, timeZone, onFile, after, problem, ...row }) => ({
      ...row,
      ...(cron && timeZone && { cron, timeZone }),
      ...(onFile && { onFile }),
      ...(after && { after }),
      ...(problem && { problem }),
      paused: row.paused === 1,
      last: row.last ? (JSON.parse(row.last) as Schedule["last"]) : null,
    }))
}

export function watchOf(journal: Journal, scheduleId: string): Watch {
  const json = journal
    .sql<string | null>("select watch from schedules where id = ?")
    .pluck()
    .get(scheduleId)
  return json ? (JSON.parse(json) as Watch) : { known: [] }
}

/** Inside a write, as is the rest. Without `watch`, the stored one stays. */
export function saveSchedule(journal: Journal, schedule: Schedule, watch?: Watch): void {
  const { id, agentId, task, version, nextAt, last } = schedule
  const { cron = "", timeZone = "", onFile = null, after = null, problem = null } = schedule
  journal
    .sql(
      `insert into schedules
         (id, agent_id, cron, time_zone, on_file, after_id, task, version, next_at, problem, last, watch)
       values
         (:id, :agentId, :cron, :timeZone, :onFile, :after, :task, :version, :nextAt, :problem, :last, :watch)
       on conflict (id) do update
       set cron = :cron, time_zone = :timeZone, on_file = :onFile, after_id = :after, task = :task,
         version = :version, next_at = :nextAt, problem = :problem, last = :last,
         watch = coalesce(:watch, watch)`,
    )
    .run({
      ...{ id, agentId, cron, timeZone, onFile, after, task, version, nextAt, problem },
      last: last && JSON.stringify(last),
      watch: watch ? JSON.stringify(watch) : null,
    })
}

export function saveKnown(journal: Journal, scheduleId: string, known: string[]): void {
  journal
    .sql("update schedules set watch = ? where id = ?")
    .run(JSON.stringify({ known }), scheduleId)
}

/** The one that is named, or else all of the agent's. */
export function eraseSchedules(journal: Journal, agentId: string, scheduleId?: string): void {
  journal
    .sql("delete from schedules where agent_id = ? and id = coalesce(?, id)")
    .run(agentId, scheduleId ?? null)
  setSchedulesPaused(journal, agentId, schedulesOf(journal, agentId)[0]?.paused ?? false)
}

/** An agent with no schedules has none to pause, so one that is made later does start. */
export function setSchedulesPaused(journal: Journal, agentId: string, paused: boolean): void {
  journal
    .sql(
      `update agents set schedules_paused = ? and exists (select 1 from schedules where agent_id = agents.id)
       where id = ?`,
    )
    .run(Number(paused), agentId)
}
