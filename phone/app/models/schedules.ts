import type { Schedule, ScheduleDraft } from "@reins/protocol"
import { callRelay, type Outcome } from "@/services/api"

export const replaceSchedule = (id: string, scheduleId: string, draft: ScheduleDraft) =>
  callRelay("PUT /agents/:id/schedules/:scheduleId", { id, input: { ...draft, scheduleId } })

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
