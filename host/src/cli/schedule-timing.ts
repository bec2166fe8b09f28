import { resolve } from "node:path"
import type { ScheduleDraft } from "@reins/protocol"

const TIME = String.raw`([01]?\d|2[0-3]):([0-5]\d)`

/** For each option: what it takes, an example, and the timing that its parts make. */
const FORMS = {
  once: [
    String.raw`(\d{4}-\d\d-\d\d)[ T]${TIME}`,
    '"2027-03-05 18:00"',
    (day, hour, minute) => `${day}T${hour.padStart(2, "0")}:${minute}`,
  ],
  hourly: [":?([0-5]?\\d)", "15", (minute) => `${+minute} * * * *`],
  daily: [`()${TIME}`, "07:30", (_, hour, minute) => `${+minute} ${+hour} * * *`],
  weekly: [
    `(sun|mon|tue|wed|thu|fri|sat)[a-z]* +${TIME}`,
    '"fri 18:00"',
    (day, hour, minute) => `${+minute} ${+hour} * * ${WEEKDAYS.indexOf(day.toLowerCase())}`,
  ],
  monthly: [
    String.raw`(0?[1-9]|[12]\d|3[01]|last) +${TIME}`,
    '"1 09:00" or "last 09:00"',
    (day, hour, minute) => `${+minute} ${+hour} ${+day || "L"} * *`,
  ],
  cron: ["(.+)", '"0 18 * * 1-5"', (fields) => fields],
} satisfies Record<string, [string, string, (...parts: [string, string, string]) => string]>

const WEEKDAYS = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"]

type Form = keyof typeof FORMS
export type TimingOptions = Partial<Record<Form | "onFile" | "after" | "timeZone", string | true>>

/** Its `after` is the agent's name. */
export function timingFrom(options: TimingOptions): Omit<ScheduleDraft, "task"> {
  const forms = [...(Object.keys(FORMS) as Form[]), "onFile", "after"] as const
  const [form, another] = forms.filter((name) => name in options)
  if (!form || another) {
    throw new Error(
      "Give one of --once, --hourly, --daily, --weekly, --monthly, --cron, --on-file or --after.",
    )
  }
  const given = options[form] === true ? "0" : options[form]!
  if (form === "onFile") return { onFile: resolve(given) }
  if (form === "after") return { after: given }
  const [shape, example, build] = FORMS[form]
  const parts = new RegExp(`^${shape}$`, "i").exec(given.trim())
  if (!parts) throw new Error(`--${form} takes a value such as ${example}.`)
  const [, day = "", hour = "", minute = ""] = parts
  const timeZone = String(options.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone)
  return { cron: build(day, hour, minute), timeZone }
}
