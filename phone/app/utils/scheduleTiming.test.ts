import {
  cronOf,
  deviceTimeZone,
  invalidFields,
  newTiming,
  timingOf,
  timingText,
} from "./scheduleTiming"

test.each([
  ["2027-03-05T18:00", "Once, on 2027-03-05 at 18:00"],
  ["5 7 * * *", "Every day at 07:05"],
  ["0 18 * * 0,1,5", "Every Mon, Fri, Sun at 18:00"],
  ["30 9 28 * *", "Day 28 of each month at 09:30"],
  ["*/15 9-17 * * 1-5", "Set on the computer: */15 9-17 * * 1-5"],
  ["0 9 13 * 5", "Set on the computer: 0 9 13 * 5"],
  ["0 9 1 6 *", "Set on the computer: 0 9 1 6 *"],
])("%s reads as “%s”, and the form gives it back unchanged", (cron, text) => {
  expect(timingText({ cron, timeZone: deviceTimeZone() })).toBe(text)
  expect(cronOf(timingOf(cron))).toBe(cron)
})

test("Sunday may be 7, and another time zone is named", () =>
  expect(timingText({ cron: "0 8 * * 7", timeZone: "Pacific/Chatham" })).toBe(
    "Every Sun at 08:00 (Pacific/Chatham)",
  ))

test("a time is read as a number pad writes it", () =>
  expect(
    ["9", "930", "0930", "18.30", "18,30", " 0:05 "].map((time) =>
      cronOf(newTiming({ repeat: "daily", time })),
    ),
  ).toEqual(["0 9", "30 9", "30 9", "30 18", "30 18", "5 0"].map((start) => `${start} * * *`)))

test("only the fields of the chosen way to repeat must be right", () => {
  const wrong = { time: "24:00", date: "2027-02-30", days: [], dayOfMonth: "32" }
  const repeats = ["once", "daily", "weekly", "monthly", "cron"] as const
  expect(repeats.map((repeat) => invalidFields(newTiming({ ...wrong, repeat })))).toEqual([
    ["time", "date"],
    ["time"],
    ["time", "days"],
    ["time", "dayOfMonth"],
    [],
  ])
})
