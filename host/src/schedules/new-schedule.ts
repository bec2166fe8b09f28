import { randomUUID } from "node:crypto"
import { resolve } from "node:path"
import { Refusal, type Schedule, type ScheduleDraft } from "@reins/protocol"
import { isInside } from "../paths/agent-paths"
import { realLocation } from "../paths/real-location"
import type { Services } from "../runs/services"
import { isGuardedFolder, requireOffered } from "../setup/offered-folders"
import type { StoredAgent } from "../store/roster"
import { schedulesOf, type Watch } from "../store/schedules"
import { recentTasks } from "../store/tasks"
import { filesIn, marksOf } from "./arrivals"
import { firstStart } from "./next-start"

export interface ScheduleEdit extends ScheduleDraft {
  /** Of the one that it replaces. */
  scheduleId?: string
  ifVersion?: number
  /** At the terminal, any folder may be named. The phone picks from those that it is shown. */
  anyFolder?: boolean
}

export function findSchedule({ journal }: Services, agent: StoredAgent, id: string): Schedule {
  const found = schedulesOf(journal, agent.id).find((each) => each.id === id)
  if (!found) throw new Refusal("not_found", `"${agent.handle}" has no such schedule.`)
  return found
}

function watchedFolder(services: Services, agent: StoredAgent, given: string, anyFolder = false) {
  const folder = realLocation(resolve(agent.folder, given))
  if (!anyFolder && !isInside(realLocation(agent.folder), folder))
    return requireOffered(folder, services)
  if (!isGuardedFolder(folder, services)) return folder
  throw new Refusal("forbidden", "That folder is a guarded place, so it is not watched.")
}

async function presentFiles(folder: string): Promise<Watch> {
  try {
    return { known: marksOf(await filesIn(folder)) }
  } catch {
    throw new Refusal("bad_input", `${folder} is not a folder that can be read.`)
  }
}

function latestTask({ journal, roster }: Services, agent: StoredAgent, afterId: string): Watch {
  const other = roster.byId(afterId)
  if (!other || other.retired) {
    throw new Refusal("not_found", "It can only follow an agent on the same computer.")
  }
  const followed = new Set([afterId])
  for (const id of followed)
    for (const { after } of schedulesOf(journal, id)) if (after) followed.add(after)
  if (followed.has(agent.id)) {
    throw new Refusal("bad_input", `"${agent.handle}" would start itself, and never end.`)
  }
  const ended = recentTasks(journal, afterId).find(({ ended }) => ended)
  return { known: ended ? [ended.id] : [] }
}

/** The schedule that an edit makes. What is already there, or already done, does not start it. */
export async function scheduleFrom(
  services: Services,
  agent: StoredAgent,
  { cron, timeZone, after, task, scheduleId, ifVersion, ...edit }: ScheduleEdit,
): Promise<{ schedule: Schedule; watch?: Watch }> {
  if (!agent.definition) {
    const why = `"${agent.handle}" is a script, which only its own command can start.`
    throw new Refusal("cannot_start", why)
  }
  const before = scheduleId === undefined ? undefined : findSchedule(services, agent, scheduleId)
  if (before && ifVersion !== undefined && ifVersion !== before.version) {
    throw new Refusal("changed", "This schedule was changed on another device after you opened it.")
  }
  const keepsFolder = edit.onFile === before?.onFile
  const onFile =
    keepsFolder || !edit.onFile
      ? edit.onFile
      : watchedFolder(services, agent, edit.onFile, edit.anyFolder)
  const unchanged = before && !cron && onFile === before.onFile && after === before.after
  if (unchanged) return { schedule: { ...before, task, version: before.version + 1 } }

  const { id = randomUUID(), paused = false, last = null, version = 0 } = before ?? {}
  const same = { id, agentId: agent.id, task, paused, last, version: version + 1, nextAt: null }
  if (onFile) return { schedule: { ...same, onFile }, watch: await presentFiles(onFile) }
  if (after) return { schedule: { ...same, after }, watch: latestTask(services, agent, after) }
  const timing = { cron: cron!, timeZone }
  // A start that waits its turn still does when only its task is edited.
  const waiting = before?.cron === cron && before?.timeZone === timeZone && before?.nextAt
  return {
    schedule: { ...same, ...timing, nextAt: waiting || firstStart(timing, services.clock.now()) },
  }
}
