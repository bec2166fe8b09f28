import type { Page } from "@playwright/test"
import { expect, expectAccessible } from "../support/browser"
import { button, seen } from "./app.test-support"
import { choose, expectFitsScreen, pickFile, test } from "./displays.test-support"

test("the exit sheet stays when the finger lifts, and goes when it is left alone", async ({
  tablet,
}) => {
  await tablet.clock.install()
  await tablet.reload()
  await expect(seen(tablet, "Nothing to show yet")).toBeVisible()
  const devtools = await tablet.context().newCDPSession(tablet)
  await devtools.send("Emulation.setTouchEmulationEnabled", { enabled: true })
  await devtools.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints: [{ x: 500, y: 200 }],
  })
  await expect(button(tablet, "Send code")).toBeVisible()
  await devtools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] })
  await tablet.clock.runFor(2000)
  await expect(button(tablet, "Send code")).toBeVisible()
  await tablet.clock.fastForward(30_000)
  await expect(button(tablet, "Send code")).toBeHidden()
})

test("a browser that keeps awake only after a touch asks for one", async ({ tablet }) => {
  await tablet.addInitScript(() => {
    let touched = false
    addEventListener("pointerup", () => (touched = true), true)
    navigator.wakeLock.request = async () => {
      if (!touched) throw new DOMException("Touch first", "NotAllowedError")
      return Object.assign(window, { awake: true }) as never
    }
  })
  await tablet.reload()
  await expect(seen(tablet, "Touch the screen once")).toBeVisible()
  await tablet.getByTestId("display").click()
  await expect.poll(() => tablet.evaluate("window.awake")).toBeTruthy()
  await expect(seen(tablet, "Touch the screen once")).toBeHidden()
})

test("the page stays above a keyboard that only pans it", async ({ phone }) => {
  const cover = (height: number, pageTop: number) =>
    phone.evaluate(
      (values) => {
        for (const [name, value] of Object.entries(values)) {
          Object.defineProperty(visualViewport, name, { value, configurable: true })
        }
        visualViewport.dispatchEvent(new Event("resize"))
      },
      { height, pageTop },
    )
  await cover(500, 120)
  expect(await phone.locator("#root").boundingBox()).toMatchObject({ y: 120, height: 500 })
  await cover(844, 0)
  expect(await phone.locator("#root").boundingBox()).toMatchObject({ y: 0, height: 844 })
})

/** How bright the screen is at each of these shares of its width, half way down. */
async function brightness(page: Page, shares: number[]) {
  const read = async ({ png, shares }) => {
    const image = await createImageBitmap(
      await (await fetch(`data:image/png;base64,${png}`)).blob(),
    )
    const canvas = new OffscreenCanvas(image.width, image.height).getContext("2d")
    canvas.drawImage(image, 0, 0)
    return shares.map((at) => canvas.getImageData(at * image.width, image.height / 2, 1, 1).data[0])
  }
  return page.evaluate(read, { png: (await page.screenshot()).toString("base64"), shares })
}

test("dark and light lines on a transparent ground both show, also after Undo", async ({
  phone,
  tablet,
}) => {
  const png = await phone.evaluate(() => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 300, height: 100 })
    const pen = canvas.getContext("2d")
    pen.fillRect(0, 0, 100, 100)
    pen.fillStyle = "white"
    pen.fillRect(200, 0, 100, 100)
    return canvas.toDataURL().split(",")[1]
  })
  await choose(phone, "Photo")
  await pickFile(phone, Buffer.from(png, "base64"), "image/png")
  await expect(phone.getByRole("img", { name: "The chosen photo" })).toBeAttached()
  await button(phone, "Send").click()
  const stripes = () =>
    expect.poll(() => brightness(tablet, [0.2, 0.5, 0.8])).toEqual([0, 161, 255])
  await stripes()
  await button(phone, "Clear").click()
  await expect(seen(tablet, "Nothing to show yet")).toBeVisible()
  await button(phone, "Undo").click()
  await stripes()
})

test("a list is edited, and what is typed during a slow send is kept", async ({
  phone,
  tablet,
}) => {
  const items = phone.getByLabel("Items")
  await choose(phone, "List")
  await phone.getByLabel("Title").fill("Shopping")
  await items.fill("Milk\nEggs")
  await button(phone, "Send").click()
  await expect(items).toHaveValue("")
  await button(phone, "Edit").click()
  await expect(items).toHaveValue("Milk\nEggs")
  await expectAccessible(phone)

  await phone.route("**/item", async (route) => {
    if (route.request().method() === "PUT") await items.fill("Milk\nEggs\nTea\nJam")
    await route.continue()
  })
  await items.fill("Milk\nEggs\nTea")
  await button(phone, "Replace current").click()
  await expect(tablet.getByTestId("display")).toHaveText("Shopping•Milk•Eggs•Tea")
  await expect(button(phone, "Replace current")).toBeEnabled()
  await expect(items).toHaveValue("Milk\nEggs\nTea\nJam")

  await button(phone, "Rename Kitchen").click()
  await phone.getByLabel("Name", { exact: true }).fill("Hall")
  await button(phone, "Save").click()
  await expect(phone.getByRole("heading", { name: "Hall" })).toBeVisible()
})

test("a crowded dashboard leads with the agent that waits, and leaves ended scripts out", async ({
  phone,
  tablet,
  computer,
  owner,
}) => {
  await choose(phone, "Dashboard")
  await phone.getByLabel("Title").fill("Today")
  for (const name of ["Clock", "Agent status"]) await phone.getByRole("switch", { name }).click()
  await button(phone, "Send").click()
  await expect(seen(phone, "Choose a widget")).toBeVisible()
  for (const name of ["Clock", "Agent status"]) await phone.getByRole("switch", { name }).click()
  await expect(seen(phone, "Choose a widget")).toBeHidden()
  await button(phone, "Send").click()

  await tablet.setViewportSize({ width: 480, height: 640 })
  const ended = await computer.puppet("Aardvark")
  await owner.send({ type: "stop", agentId: ended.id })
  for (let n = 1; n <= 6; n++) await computer.puppet(`Chore ${n}`)
  void (await computer.puppet("Zoo")).ask("git push")
  await expect(tablet.getByTestId("display")).toContainText(/\d\dZoowaitingChore 1.*and \d more$/)
  const listed = await tablet.getByText(/^(waiting|running|stopped)$/).count()
  await expect(seen(tablet, `and ${7 - listed} more`)).toBeVisible()
  await expectFitsScreen(tablet)
})
