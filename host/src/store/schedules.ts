import type { Schedule } from "@reins/protocol"
import type { Journal } from "./journal"

type Row = Omit<Schedule, "paused" | "last"> & { paused: number; last: string | null }

/** Oldest first; of every agent if none is named. */
export function schedulesOf(journal: Journal, agentId?: string): Schedule[] {
  return journal
    .sql<Row>(
      `select schedules.id, agent_id as agentId, cron, time_zone as timeZone, task,
         next_at as nextAt, last, schedules_paused as paused
       from schedules join agents on agents.id = agent_id
       where agent_id = coalesce(?, agent_id) order by schedules.rowid`,
    )
    .all(agentId ?? null)
    .map((row) => ({
      ...row,
      paused: row.paused === 1,
      last: row.last ? (JSON.parse(row.last) as Schedule["last"]) : null,
    }))
}

/** Inside a write, as is the rest. */
export function saveSchedule(journal: Journal, { paused, last, ...schedule }: Schedule): void {
  journal
    .sql(
      `insert into schedules values (:id, :agentId, :cron, :timeZone, :task, :nextAt, :last)
       on conflict (id) do update
       set cron = :cron, time_zone = :timeZone, task = :task, next_at = :nextAt, last = :last`,
    )
    .run({ ...schedule, last: last && JSON.stringify(last) })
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
