import { startMockModel, textsOf } from "../../host/src/agents/built-in/mock-model.test-support"
import { expect, expectAccessible, test } from "../support/browser"
import {
  button,
  cards,
  expectOrder,
  header,
  openTab,
  past,
  row,
  rows,
  seen,
  stop,
  topToBottom,
} from "./app.test-support"

test("three agents on two hosts, answered from two devices", async ({
  phone,
  device,
  world,
  owner,
  computer,
}) => {
  test.slow()
  const kitchen = await world.computer(owner, "kitchen-mini")
  const [bills, photos, namesake] = await Promise.all([
    computer.puppet("bills"),
    computer.puppet("photos"),
    kitchen.puppet("photos"),
  ])
  const tablet = await device({ viewport: { width: 1024, height: 768 } })

  await test.step("a rule answers for its own agent alone", async () => {
    await owner.addRule(photos.id, { actionType: "shell_command", pattern: "du *" })
    for (const album of ["a", "b", "c"]) expect((await photos.ask(`du ${album}`)).code).toBe(0)
    await expect(row(phone, "study-pc", "100% on its own")).toBeVisible()
  })
  const fromKitchen = namesake.ask("du a")
  await owner.pending(namesake.id)

  await test.step("the agent that waits is first on both devices", async () => {
    for (const page of [phone, tablet]) {
      await expectOrder(rows(page), "kitchen-mini", "bills", "photos")
      await expect(
        row(page, "kitchen-mini", "waiting · 1", "Asks: Looks at names and sizes"),
      ).toBeVisible()
      await expectAccessible(page)
    }
  })

  const purchase = bills.ask("Water bill, 38.00", "purchase")
  await owner.pending(bills.id)
  const long = photos.ask(`echo ${"holiday ".repeat(100)}; rm -r Camera`)

  await test.step("the Inbox is oldest first, and offers Allow only for what it shows whole", async () => {
    for (const page of [phone, tablet]) {
      await openTab(page, "Inbox 3")
      await expectOrder(cards(page), "kitchen-mini", "Purchase · study-pc", "holiday")
    }
    await expect(cards(phone).filter({ hasText: "holiday" }).getByRole("button")).toHaveText([
      "Deny",
      "Review",
    ])
    await expectAccessible(phone)
  })

  await test.step("an answer on one device clears the other", async () => {
    const answer = (page, hasText, name) =>
      cards(page).filter({ hasText }).getByRole("button", { name }).click()
    await answer(tablet, "kitchen-mini", "Allow")
    await expect(cards(phone)).toHaveCount(2)
    await answer(phone, "Purchase", "Deny")
    await answer(phone, "holiday", "Deny")
    expect((await Promise.all([fromKitchen, purchase, long])).map(({ code }) => code)).toEqual([
      0, 1, 1,
    ])
    for (const page of [phone, tablet]) await expect(seen(page, "Nothing waiting.")).toBeVisible()
    await expectAccessible(phone)
  })

  await test.step("each agent's history says who decided, and can be filtered", async () => {
    await openTab(phone, "Agents")
    await row(phone, "photos", "study-pc", "75% on its own").click()
    await openTab(phone, "Requests")
    await expectOrder(past(phone), "holiday", "du c", "du b", "du a")
    await expect(past(phone).filter({ hasText: "holiday" })).toContainText(
      /denied.*By you\d\d:\d\d/,
    )
    await expect(past(phone).filter({ hasText: "du a" })).toContainText(
      /auto-allowed.*By rule du \*/,
    )
    await expectAccessible(phone)

    await button(phone, "Status: Any status").click()
    await expectAccessible(phone)
    await phone.getByRole("radio", { name: "Auto-allowed" }).click()
    await expect(past(phone)).toHaveCount(3)
    await photos.ask("du d")
    await expectOrder(past(phone), "du d", "du c", "du b", "du a")
    await button(phone, "Action type: Any action").click()
    await phone.getByRole("radio", { name: "Purchase" }).click()
    await expect(seen(phone, "No request matches.")).toBeVisible()
    await button(phone, "Clear filters").click()
    await expect(past(phone)).toHaveCount(5)
  })

  await test.step("its chart follows what it does", async () => {
    await openTab(phone, "Rules")
    const chart = phone.getByTestId("asked-chart")
    await expect(chart).toContainText(/1 asked you.*4 by rules/)
    await photos.ask("du e")
    await expect(chart).toContainText("5 by rules")
    await expectAccessible(phone)
    await button(phone, "Show 30 days").click()
    await expect(chart).toContainText(/30 days.*5 by rules/)
    await button(phone, "Back").click()
  })

  await test.step("a killed script and a dead computer show on both devices", async () => {
    await openTab(tablet, "Agents")
    bills.run.child.kill("SIGKILL")
    await kitchen.daemon.kill()
    for (const page of [phone, tablet]) {
      await expect(row(page, "bills", "stopped")).toBeVisible()
      await expect(row(page, "kitchen-mini", "offline", "Last seen")).toBeVisible()
    }
    await expectAccessible(phone)
  })

  await test.step("Stop all ends the rest, and waits for the computer that is away", async () => {
    await button(tablet, "Stop all").click()
    await button(tablet, "Stop them all").click()
    await expect(row(phone, "photos", "study-pc", "stopped")).toBeVisible()
    await expect(row(phone, "Stop is waiting for kitchen-mini")).toBeVisible()
    await kitchen.daemon.start()
    await expect(row(phone, "stopped")).toHaveCount(3)
    await expect(button(phone, "Stop all")).toBeHidden()
  })
})

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true })

  test("rows keep their places under a finger", async ({ phone, computer }) => {
    const [, photos] = await Promise.all([computer.puppet("bills"), computer.puppet("photos")])
    await expectOrder(rows(phone), "bills", "photos")
    await expect(row(phone, "bills")).toBeEnabled()
    const { x, y } = await row(phone, "bills").boundingBox()
    const screen = await phone.context().newCDPSession(phone)
    const touchPoints = [{ x: x + 200, y: y + 50 }]
    await screen.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints })
    void photos.ask("du -sh Camera")
    await expect(row(phone, "photos", "waiting")).toBeVisible()
    expect((await topToBottom(rows(phone)))[0]).toContain("bills")
    await screen.send("Input.dispatchTouchEvent", { type: "touchCancel", touchPoints: [] })
    await expectOrder(rows(phone), "photos", "bills")
  })
})

test("a long history pages back to its start, and news does not move it", async ({
  phone,
  owner,
  computer,
}) => {
  const photos = await computer.puppet("photos")
  await owner.addRule(photos.id, { actionType: "shell_command", pattern: "du *" })
  await photos.ask("du first")
  await photos.shell(
    "seq 55 | xargs -P 4 -I{} reins ask --type shell_command --target 'du album{}'",
  )
  await row(phone, "photos").click()
  await openTab(phone, "Requests")
  await past(phone).first().hover()
  const first = past(phone).filter({ hasText: "du first" })
  await expect(async () => {
    await phone.mouse.wheel(0, 3000)
    await expect(first).toBeInViewport({ ratio: 1, timeout: 500 })
  }).toPass()

  await photos.ask("du latest")
  await photos.exit()
  await expect(header(phone)).toContainText("stopped")
  await expect(first).toBeInViewport({ ratio: 1 })
  await expect(async () => {
    await phone.mouse.wheel(0, -9000)
    await expect(past(phone).filter({ hasText: "du latest" })).toBeInViewport({ timeout: 500 })
  }).toPass()
})

test("a defined agent is started again, renamed, archived and deleted", async ({
  phone,
  device,
  owner,
  computer,
}) => {
  const model = await startMockModel(() => ({ text: "All sorted." }))
  const options = ["--folder", computer.folder("house"), "--model", "m", "--endpoint", model.url]
  await computer.reins("agent", "add", "helper", ...options)
  const { id } = await owner.agent("helper")
  const tablet = await device()

  await row(phone, "helper", "stopped").click()
  await button(phone, "Start").click()
  await button(phone, "Start agent").click()
  await expect(phone.getByRole("alert")).toHaveText("Say what it should do")
  await phone.getByRole("textbox", { name: "Task" }).fill("Sort the post")
  await expectAccessible(phone)
  await button(phone, "Start agent").click()
  await expect(row(tablet, "helper", "idle")).toBeVisible()
  await stop(phone)
  await expect(header(phone)).toContainText("stopped")

  await button(phone, "Agent options").click()
  await expectAccessible(phone)
  await button(phone, "Start with a new task").click()
  await phone.getByRole("textbox", { name: "Task" }).fill("Now the bills")
  await button(phone, "Start agent").click()
  await expect(header(phone)).toContainText("idle")
  expect(textsOf(model.requests.at(-1), "user").join()).toContain("Now the bills")
  await model.close()

  await button(phone, "Agent options").click()
  await expect(button(phone, "Start with a new task")).toBeDisabled()
  await phone.getByRole("textbox", { name: "Name" }).fill("  ")
  await button(phone, "Rename").click()
  await expect(phone.getByRole("alert")).toHaveText("Enter a name")
  const name = "Post, parcels and everything else for the whole household"
  await phone.getByRole("textbox", { name: "Name" }).fill(` ${name} `)
  await button(phone, "Rename").click()
  await expect(row(tablet, name)).toBeVisible()
  await expect(button(phone, "Rename")).toBeDisabled()

  await button(phone, "Archive").click()
  for (const page of [phone, tablet]) await expect(button(page, "Archived · 1")).toBeVisible()
  await expect(rows(tablet)).toHaveCount(0)
  await button(tablet, "Archived · 1").click()
  await expectAccessible(tablet)
  await row(tablet, name).click()

  await button(phone, "Archived · 1").click()
  await row(phone, name).click()
  await button(phone, "Agent options").click()
  await button(phone, "Delete agent").click()
  await button(phone, "Delete for good").click()
  await expect(seen(phone, "No agents yet.")).toBeVisible()
  await expect(seen(tablet, "This agent is no longer here.")).toBeVisible()
  await expect(owner.call("GET /agents/:id/steps", id)).rejects.toMatchObject({ status: 404 })
})
