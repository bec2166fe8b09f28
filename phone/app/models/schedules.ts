import type { Schedule, ScheduleDraft } from "@reins/protocol"
import { callRelay, type Outcome } from "@/services/api"

/** The same for a draft and the schedule that was made from it. */
export const scheduleKey = ({ cron, onFile, after, task }: ScheduleDraft) =>
  `${cron ?? onFile ?? after} ${task}`

export const replaceSchedule = (
  id: string,
  scheduleId: string,
  draft: ScheduleDraft,
  ifVersion?: number,
) =>
  callRelay("PUT /agents/:id/schedules/:scheduleId", {
    id,
    input: { ...draft, scheduleId, ifVersion },
  })

/**
 * Adds a schedule, unless `isEarlierTry` finds one from a call whose answer was lost. That one is
 * replaced, so trying again never doubles it.
 */
export async function addSchedule(
  id: string,
  draft: ScheduleDraft,
  isEarlierTry: (schedule: Schedule) => boolean,
): Promise<Outcome<Schedule>> {
  const listed = await callRelay("GET /agents/:id/schedules", { id })
  if (!listed.ok) return listed
  const earlier = listed.data.items.find(isEarlierTry)
  if (earlier) return replaceSchedule(id, earlier.id, draft)
  return callRelay("POST /agents/:id/schedules", { id, input: draft })
}

export const deleteSchedule = (id: string, scheduleId: string) =>
  callRelay("DELETE /agents/:id/schedules/:scheduleId", { id, input: { scheduleId } })
