import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants"
import { lightFormat } from "date-fns/lightFormat"
import { t } from "@/i18n"

/** "09:41", in this device's time zone. */
export const clockTime = (time: string | number) => lightFormat(new Date(time), "HH:mm")

/** "2027-01-06 09:41" */
export const dayAndTime = (time: string | number) => lightFormat(new Date(time), "yyyy-MM-dd HH:mm")

/** "9:12" up to ten minutes, then "42 min", then "7 h 5 min". */
export function spanText(ms: number): string {
  const seconds = Math.max(0, Math.ceil(ms / 1000))
  const minutes = Math.floor(seconds / 60)
  if (minutes <= 10) return `${minutes}:${String(seconds % 60).padStart(2, "0")}`
  if (minutes < 60) return t("common.minutes", { minutes })
  return t("common.hours", { hours: Math.floor(minutes / 60), minutes: minutes % 60 })
}

export function agoText(time: string, now: number): string {
  const ms = now - Date.parse(time)
  const whole = (unit: number) => ({ count: Math.floor(ms / unit) })
  if (ms < millisecondsInMinute) return t("common.justNow")
  if (ms < millisecondsInHour) return t("common.minutesAgo", whole(millisecondsInMinute))
  if (ms < millisecondsInDay) return t("common.hoursAgo", whole(millisecondsInHour))
  return t("common.daysAgo", whole(millisecondsInDay))
}
