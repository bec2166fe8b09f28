import { expect, it } from "vitest"
import { timingFrom } from "./schedule-timing"

it.each([
  [{ once: "2027-03-05 8:05" }, "2027-03-05T08:05"],
  [{ hourly: true as const }, "0 * * * *"],
  [{ hourly: ":05" }, "5 * * * *"],
  [{ daily: "07:30" }, "30 7 * * *"],
  [{ weekly: "Friday 18:00" }, "0 18 * * 5"],
  [{ weekly: "sun 00:00" }, "0 0 * * 0"],
  [{ monthly: "01 09:00" }, "0 9 1 * *"],
  [{ monthly: "last 09:00" }, "0 9 L * *"],
  [{ cron: "0 18 * * 1-5" }, "0 18 * * 1-5"],
])("reads %o", (options, cron) => {
  expect(timingFrom({ ...options, timeZone: "UTC" })).toEqual({ cron, timeZone: "UTC" })
})

it.each([
  [{}, "Give one of"],
  [{ daily: "07:30", weekly: "fri 18:00" }, "Give one of"],
  [{ hourly: "60" }, "--hourly takes"],
  [{ daily: "24:00" }, "--daily takes"],
  [{ monthly: "32 09:00" }, "--monthly takes"],
])("refuses %o", (options, cause) => {
  expect(() => timingFrom(options)).toThrow(cause)
})
