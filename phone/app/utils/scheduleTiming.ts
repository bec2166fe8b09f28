import type { Schedule } from "@reins/protocol"
import { addDays } from "date-fns/addDays"
import { lightFormat } from "date-fns/lightFormat"
import { z } from "zod"
import { t } from "@/i18n"
import { clockTime, dayAndTime } from "./time"

export const REPEATS = ["once", "daily", "weekly", "monthly"] as const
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
const timingFields = z.object({
  /** `cron` keeps an expression that the other four cannot say. */
  repeat: z.enum([...REPEATS, "cron"]),
  time: z.string(),
  date: z.string(),
  days: z.array(z.number()),
  dayOfMonth: z.string(),
  cron: z.string(),
})
export type Timing = z.infer<typeof timingFields>

type TimingField = "time" | "date" | "days" | "dayOfMonth"

export function invalidFields({ repeat, time, date, days, dayOfMonth }: Timing): TimingField[] {
  const invalid = {
    time: repeat !== "cron" && !clockOf(time),
    date: repeat === "once" && !z.iso.date().safeParse(date.trim()).success,
    days: repeat === "weekly" && days.length === 0,
    dayOfMonth: repeat === "monthly" && !/^(0?[1-9]|[12]\d|3[01])$/.test(dayOfMonth.trim()),
  }
  return (Object.keys(invalid) as TimingField[]).filter((field) => invalid[field])
}

export const timingSchema = timingFields.refine((timing) => invalidFields(timing).length === 0)

export function newTiming(fields: Partial<Timing> = {}): Timing {
  const usual = { time: "09:00", date: dateIn(1), days: [5], dayOfMonth: "1", cron: "" }
  return { repeat: "weekly", ...usual, ...fields }
}

export function cronOf({ repeat, time, date, days, dayOfMonth, cron }: Timing): string {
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
  const { repeat, time, date, days, dayOfMonth: day } = timingOf(cron)
  const names = WEEK.filter((one) => days.includes(one)).map(weekdayName)
  const text = t(`schedules.text.${repeat}`, { time, date, day, cron, days: names.join(", ") })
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

/** The soonest start of those that are not paused. */
export function nextStartOf(schedules: Schedule[] = []): string | undefined {
  return schedules
    .flatMap(({ nextAt, paused }) => (nextAt && !paused ? [nextAt] : []))
    .sort((a, b) => Date.parse(a) - Date.parse(b))[0]
}
