import { hasFuture, type Schedule } from "@reins/protocol"
import { addDays } from "date-fns/addDays"
import { lightFormat } from "date-fns/lightFormat"
import { z } from "zod"
import { t } from "@/i18n"
import { clockTime, dayAndTime } from "./time"

export const REPEATS = ["once", "hourly", "daily", "weekly", "monthly"] as const
/** Monday first. Cron counts from Sunday. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0]

export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone
export const dateIn = (days: number) => lightFormat(addDays(new Date(), days), "yyyy-MM-dd")

const twoDigits = (number: string | number) => String(number).padStart(2, "0")

/** "18:30" from "18:30", "18.30" or "1830"; "09:00" from "9". A number pad has no colon. */
function clockOf(typed: string): string | undefined {
  const [, hour, minute = "00"] =
    /^([01]?\d|2[0-3])(?:[:.,h ]?([0-5]\d))?$/.exec(typed.trim()) ?? []
  return hour && `${twoDigits(hour)}:${minute}`
}

/** When a schedule starts, as its form holds it. Only the fields of its `repeat` count. */
export interface Timing {
  /** `cron` keeps an expression that the others cannot say. */
  repeat: (typeof REPEATS)[number] | "cron"
  time: string
  minute?: string
  date: string
  days: number[]
  dayOfMonth: string
  cron: string
}

type TimingField = "time" | "minute" | "date" | "days" | "dayOfMonth"

export function invalidFields(timing: Timing): TimingField[] {
  const { repeat, time, minute = "0", date, days, dayOfMonth } = timing
  const invalid = {
    time: repeat !== "cron" && repeat !== "hourly" && !clockOf(time),
    minute: repeat === "hourly" && !/^[0-5]?\d$/.test(minute.trim()),
    date: repeat === "once" && !z.iso.date().safeParse(date.trim()).success,
    days: repeat === "weekly" && days.length === 0,
    dayOfMonth: repeat === "monthly" && !/^(0?[1-9]|[12]\d|3[01])$/.test(dayOfMonth.trim()),
  }
  return (Object.keys(invalid) as TimingField[]).filter((field) => invalid[field])
}

export function newTiming(fields: Partial<Timing> = {}): Timing {
  const usual = { time: "09:00", date: dateIn(1), days: [5], dayOfMonth: "1", cron: "" }
  return { repeat: "weekly", ...usual, ...fields }
}

export function cronOf(timing: Timing): string {
  const { repeat, time, date, days, dayOfMonth, cron } = timing
  if (repeat === "hourly") return `${Number(timing.minute ?? 0)} * * * *`
  if (repeat === "cron") return cron
  const clock = clockOf(time) ?? ""
  if (repeat === "once") return `${date.trim()}T${clock}`
  const [hour, minute] = clock.split(":").map(Number)
  const ofMonth = repeat === "monthly" ? Number(dayOfMonth) : "*"
  const ofWeek = repeat === "weekly" ? [...days].sort().join() : "*"
  return `${minute} ${hour} ${ofMonth} * ${ofWeek}`
}

export function timingOf(cron: string): Timing {
  const [, date, clock] = /^(\d{4}-\d\d-\d\d)T(\d\d:\d\d)(?::00)?$/.exec(cron) ?? []
  if (date && clock) return newTiming({ repeat: "once", date, time: clock })
  const [, past] = /^([0-5]?\d)(?: +\*){4}$/.exec(cron) ?? []
  if (past) return newTiming({ repeat: "hourly", minute: past })
  const [, minute, hour, ofMonth, ofWeek] =
    /^(\d\d?) +(\d\d?) +(\*|\d\d?) +\* +(\*|[0-7](?:,[0-7])*)$/.exec(cron) ?? []
  if (!minute || !hour || !ofWeek || (ofMonth !== "*" && ofWeek !== "*")) {
    return newTiming({ repeat: "cron", cron })
  }
  const time = `${twoDigits(hour)}:${twoDigits(minute)}`
  if (ofMonth !== "*") return newTiming({ repeat: "monthly", time, dayOfMonth: ofMonth })
  if (ofWeek === "*") return newTiming({ repeat: "daily", time })
  const days = [...new Set(ofWeek.split(",").map((day) => Number(day) % 7))]
  return newTiming({ repeat: "weekly", time, days })
}

export const weekdayName = (day: number) =>
  t("schedules.weekdays", { returnObjects: true })[day] ?? ""

/** "Every Mon, Fri at 18:00", with the time zone if it is not this device's. */
export function timingText({
  cron = "",
  timeZone: zone = "",
}: Pick<Schedule, "cron" | "timeZone">): string {
  const { repeat, time, date, days, minute = "0", dayOfMonth: day } = timingOf(cron)
  const names = WEEK.filter((one) => days.includes(one)).map(weekdayName)
  const text = t(`schedules.text.${repeat}`, {
    time,
    minute: twoDigits(minute),
    date,
    day,
    cron,
    days: names.join(", "),
  })
  return zone === deviceTimeZone() ? text : t("schedules.text.inZone", { text, zone })
}

/** "Fri 2027-01-08 18:00" */
export const startText = (time: string) =>
  `${weekdayName(new Date(time).getDay())} ${dayAndTime(time)}`

/** "Fri 18:00" within the week, and the date after that. */
export function shortStartText(time: string): string {
  const start = new Date(time)
  const soon = start < addDays(new Date(), 6)
  return soon
    ? `${weekdayName(start.getDay())} ${clockTime(time)}`
    : lightFormat(start, "yyyy-MM-dd")
}

/** Whether a Stop has something to pause. */
export const hasLiveSchedule = ({ schedules = [] }: { schedules?: Schedule[] }) =>
  schedules.some((schedule) => !schedule.paused && hasFuture(schedule))

/** The soonest start of those that are not paused. */
export function nextStartOf(schedules: Schedule[] = []): string | undefined {
  return schedules
    .flatMap(({ nextAt, paused }) => (nextAt && !paused ? [nextAt] : []))
    .sort((a, b) => Date.parse(a) - Date.parse(b))[0]
}
