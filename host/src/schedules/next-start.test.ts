import { describe, expect, it } from "vitest"
import { firstStart, nextStart } from "./next-start"

function starts(cron: string, timeZone: string, from: string, count: number) {
  const found: (string | null)[] = []
  for (let at: string | null = from; at && found.length < count;) {
    found.push((at = nextStart({ cron, timeZone }, Date.parse(at))))
  }
  return found.map((at) => at?.slice(5, 16) ?? null)
}

describe("a schedule's starts", () => {
  it.each([
    ["Europe/Paris", "30 2", "2027-03-27", ["03-27T01:30", "03-28T01:00", "03-29T00:30"]],
    ["Europe/Paris", "30 2", "2027-10-30", ["10-30T00:30", "10-31T00:30", "11-01T01:30"]],
    ["America/New_York", "30 2", "2027-03-13", ["03-13T07:30", "03-14T07:00", "03-15T06:30"]],
    ["America/New_York", "30 1", "2027-11-06", ["11-06T05:30", "11-07T05:30", "11-08T06:30"]],
  ])("are one a day in %s at %s, over the clock change after %s", (zone, time, from, expected) => {
    expect(starts(`${time} * * *`, zone, from, 3)).toEqual(expected)
  })

  it("do not come again after a restart in the repeated hour", () => {
    for (const restart of ["00:45", "01:00", "01:29"]) {
      const from = `2027-10-31T${restart}Z`
      expect(starts("30 2 * * *", "Europe/Paris", from, 1)).toEqual(["11-01T01:30"])
    }
  })

  it("are one for a date and time, in its own zone", () => {
    const found = starts("2027-03-05T18:00", "Europe/Paris", "2027-01-01", 5)
    expect(found).toEqual(["03-05T17:00", null])
  })

  it.each([
    ["2026-12-31T18:00", "UTC", "has passed"],
    ["0 9 31 2 *", "UTC", "never comes"],
    ["* * * * * *", "UTC", "five cron fields"],
    ["2027-02-31T18:00", "UTC", "five cron fields"],
    ["0 9 * * *", "Mars/Olympus", "not a time zone"],
  ])("are refused for %s in %s", (cron, timeZone, cause) => {
    expect(() => firstStart({ cron, timeZone }, Date.parse("2027-01-01"))).toThrow(cause)
  })
})
