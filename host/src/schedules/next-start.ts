import { isoTime, Refusal } from "@reins/protocol"
import { Cron } from "croner"

interface Timing {
  cron: string
  timeZone?: string
}

/**
 * The first start after `now`, or null. A time that the clocks skip in spring starts as they
 * change, and one that they repeat in autumn starts once.
 */
export function nextStart({ cron, timeZone }: Timing, now: number): string | null {
  const next = new Cron(cron, { timezone: timeZone, mode: "5-part" }).nextRun(new Date(now))
  return next && isoTime(next.getTime())
}

/** As `nextStart`, for a timing that the owner has just given. */
export function firstStart(timing: Timing, now: number): string {
  const refuse = (message: string) => new Refusal("bad_input", message)
  let first: string | null
  try {
    localTime(now, timing.timeZone)
  } catch {
    throw refuse(`"${timing.timeZone}" is not a time zone, such as Europe/Paris.`)
  }
  try {
    first = nextStart(timing, now)
  } catch {
    throw refuse(
      `"${timing.cron}" is neither five cron fields, such as 0 18 * * 5, nor a date and time, such as 2027-03-05T18:00.`,
    )
  }
  if (!first) throw refuse("That time has passed, or never comes.")
  return first
}

export function localTime(at: number | string, timeZone: string | undefined): string {
  return new Date(at).toLocaleString("en-GB", {
    timeZone,
    weekday: "short",
    day: "numeric",
    month: "short",
    year: "numeric",
    hour: "2-digit",
    minute: "2-digit",
  })
}
