import { expect } from "../support/browser"
import { button, choice, header, part, row, seen, stop } from "./app.test-support"
import { goBack, inspect, openOption, test } from "./built-in.test-support"

test.use({ timezoneId: "Europe/Paris" })

const DAY = 24 * 60 * 60 * 1000
const field = (page, name) => page.getByRole("textbox", { name, exact: true })

test("schedules are made, edited and deleted in a plain form, and none is doubled", async ({
  phone,
  owner,
  builtIn,
}) => {
  const { id } = await builtIn("Shopping", [])
  const crons = async () =>
    (await owner.call("GET /agents/:id/schedules", id)).items.map(({ cron }) => cron).sort()
  await openOption(phone, "Schedules")
  await inspect(phone, "schedules-empty")
  await button(phone, "Add a schedule").click()
  await field(phone, "Time").fill("25:00")
  await button(phone, "Save schedule").click()
  await expect(phone.getByRole("alert")).toHaveText([
    "Say what it should do",
    "Enter a time such as 18:30",
  ])
  await field(phone, "Task").fill("Make the list")
  await field(phone, "Time").fill("1730")
  await choice(phone, "Mon").click()
  await inspect(phone, "schedule-editor")

  const loseAnswer = async (route) => {
    if (route.request().method() !== "POST") return route.continue()
    await route.fetch()
    await route.abort()
  }
  await phone.route("**/schedules", loseAnswer)
  await button(phone, "Save schedule").click()
  await expect(seen(phone, /Can't reach the relay/)).toBeVisible()
  await phone.unroute("**/schedules")
  await button(phone, "Save schedule").click()
  await expect(part(phone, "schedule")).toHaveText(
    /^Every Mon, Fri at 17:30Make the listNext start (Mon|Fri) \S+ 17:30$/,
  )

  const byHand = { cron: "*/20 9-17 1 6 *", timeZone: "UTC", task: "Check the offers" }
  await owner.call("POST /agents/:id/schedules", id, byHand)
  await part(phone, "schedule")
    .filter({ hasText: `${byHand.cron} (UTC)` })
    .click()
  await field(phone, "Task").fill("Check the prices")
  await inspect(phone, "schedule-cron")
  await button(phone, "Save schedule").click()
  await expect(part(phone, "schedule").filter({ hasText: "Check the prices" })).toBeVisible()
  await inspect(phone, "schedules")
  expect(await crons()).toEqual([byHand.cron, "30 17 * * 1,5"])

  await part(phone, "schedule").filter({ hasText: "Make the list" }).click()
  await choice(phone, "Once").click()
  await field(phone, "Date").fill("2001-01-01")
  await button(phone, "Save schedule").click()
  await expect(phone.getByRole("alert")).toContainText(/pass/)
  await choice(phone, "Monthly").click()
  await expect(phone.getByRole("alert")).toHaveCount(0)
  await field(phone, "Day of the month").fill("31")
  await expect(seen(phone, "A month without this day is skipped.")).toBeVisible()
  await button(phone, "Save schedule").click()
  await part(phone, "schedule").filter({ hasText: "Day 31 of each month at 17:30" }).click()
  await button(phone, "Delete schedule").click()
  await button(phone, "Delete").click()
  await expect.poll(crons).toEqual([byHand.cron])
})

test("a schedule says when it was late, waits and is paused", async ({
  phone,
  world,
  owner,
  builtIn,
}) => {
  const { id } = await builtIn("Shopping", [{ text: "Working", hold: new Promise(() => {}) }])
  const cron = `0 ${(new Date().getUTCHours() + 12) % 24} * * *`
  await owner.call("POST /agents/:id/schedules", id, {
    cron,
    timeZone: "UTC",
    task: "Make the list",
  })
  await openOption(phone, "Schedules")
  const schedule = part(phone, "schedule")
  await world.skip(DAY)
  await expect(schedule).toContainText("and started late")
  await world.skip(DAY)
  await expect(schedule).toContainText(/Due .* waiting its turn/)
  await goBack(phone, 2)

  await stop(phone)
  await expect(header(phone)).toContainText("stopped")
  await openOption(phone, "Schedules")
  await expect(schedule).toContainText(/Paused.*Skipped .* its schedules were paused/)
  await inspect(phone, "schedules-paused")
  await goBack(phone, 3)
  await expect(row(phone, "Shopping", "schedules paused")).toBeVisible()
})
