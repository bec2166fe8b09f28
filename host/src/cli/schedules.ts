import { hasFuture, type Schedule } from "@reins/protocol"
import { thisCaller } from "../local/caller"
import { withDaemon } from "../local/client"
import { localTime } from "../schedules/next-start"
import { reinsHome } from "../state/home"
import { readStore } from "../store"
import { schedulesOf } from "../store/schedules"
import { oneLine } from "../text/plain"
import { printJson, printTable, shortId } from "./print"
import { timingFrom, type TimingOptions } from "./schedule-timing"

const SHOWN_TASK_CHARS = 60

export async function addSchedule(name: string, task: string, options: TimingOptions) {
  const draft = { ...timingFrom(options), task }
  const { nextAt, timeZone, onFile, paused } = await withDaemon(reinsHome(), (daemon) =>
    daemon.call("schedule.add", { caller: thisCaller(), name, draft }),
  )
  if (nextAt) console.log(`Added. It is next due on ${localTime(nextAt, timeZone)} (${timeZone}).`)
  else
    console.log(
      `Added. It starts when ${onFile ? `a file arrives in ${onFile}` : `"${draft.after}" finishes`}.`,
    )
  if (paused)
    console.log("Stop has paused this agent's schedules, until you start it or resume them.")
}

export async function resumeSchedules(name: string): Promise<void> {
  await withDaemon(reinsHome(), (daemon) =>
    daemon.call("schedule.resume", { caller: thisCaller(), name }),
  )
  console.log(`The schedules of "${name}" are not paused now.`)
}

export function listSchedules(name: string | undefined, json: boolean): void {
  const schedules = storedSchedules(name)
  if (json) return printJson(schedules)
  printTable(
    ["ID", "AGENT", "WHEN", "NEXT", "LAST", "TASK"],
    schedules.map((schedule) => [
      shortId(schedule.id),
      schedule.agent,
      whenOf(schedule),
      nextOf(schedule),
      schedule.last?.outcome ?? "-",
      oneLine(schedule.task, SHOWN_TASK_CHARS),
    ]),
    "No schedules yet. Add one in the app, or with reins schedule add.",
  )
}

export async function removeSchedule(given: string): Promise<void> {
  const [found, another] = storedSchedules().filter(({ id }) => [id, shortId(id)].includes(given))
  if (!found || another)
    throw new Error(`"${given}" is not one schedule's id. See reins schedule list.`)
  await withDaemon(reinsHome(), (daemon) =>
    daemon.call("schedule.remove", { caller: thisCaller(), name: found.agent, id: found.id }),
  )
  console.log(`Removed that schedule of "${found.agent}".`)
}

function storedSchedules(name?: string) {
  const found = readStore(reinsHome(), ({ journal, roster }) =>
    (name === undefined ? roster.list() : [roster.named(name)]).flatMap(({ id, handle }) =>
      schedulesOf(journal, id).map((schedule) => ({
        ...schedule,
        agent: handle,
        afterAgent: schedule.after && roster.byId(schedule.after)?.handle,
      })),
    ),
  )
  return found ?? []
}

function whenOf({ cron, timeZone, onFile, afterAgent = "?" }: Schedule & { afterAgent?: string }) {
  if (cron) return `${cron} (${timeZone})`
  return onFile ? `a file in ${onFile}` : `after ${afterAgent}`
}

function nextOf(schedule: Schedule): string {
  const { paused, nextAt, timeZone, problem = "-" } = schedule
  if (paused && hasFuture(schedule)) return "paused by Stop"
  return nextAt ? localTime(nextAt, timeZone) : problem
}
