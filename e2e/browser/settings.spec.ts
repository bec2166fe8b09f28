import type { Page } from "@playwright/test"
import { expect, expectAccessible, test, until } from "../support/browser"
import { call } from "../support/owner"
import {
  button,
  openBecomeDisplay,
  openTab,
  savedToken,
  showPairingCode,
  startDisplayMode,
} from "./app.test-support"

const confirm = (page: Page, name: string) =>
  page.getByRole("dialog").getByRole("button", { name }).click()
const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage))

test("Pro is bought, restored and ended, and holds the notification switches", async ({
  phone,
  owner,
}) => {
  await openTab(phone, "Settings")
  await expect(phone.getByText("This version charges nothing.")).toBeVisible()
  await expectAccessible(phone)
  const urgent = phone.getByRole("switch", { name: "Time-sensitive" })
  await urgent.click()
  await confirm(phone, "Cancel")
  await expect(urgent).not.toBeChecked()
  await button(phone, "Restore").click()
  await expect(phone.getByText("no Pro to restore")).toBeVisible()

  // The second tap of a double tap comes as soon as End Pro has taken the button's place.
  await phone.evaluate(() => {
    const observer = new MutationObserver(() => {
      const end = document.querySelector<HTMLElement>("[aria-label='End Pro']")
      if (end) observer.disconnect()
      end?.click()
    })
    observer.observe(document.body, { subtree: true, childList: true, attributes: true })
  })
  await button(phone, "Purchase").click()
  await expect(phone.getByText(/Active until \d{4}/)).toBeVisible()
  await expect(phone.getByRole("dialog")).toHaveCount(0)
  await urgent.click()
  await expect(urgent).toBeChecked()
  expect(await owner.call("GET /me")).toMatchObject({
    isPro: true,
    notify: { timeSensitive: true },
  })

  await button(phone, "End Pro").click()
  await confirm(phone, "End Pro")
  await expect(urgent).not.toBeChecked()
  expect((await owner.call("GET /me")).isPro).toBe(false)
})

test("Unpair stops the host's agents", async ({ phone, computer, owner }) => {
  const agent = await computer.puppet("Photos")
  await openTab(phone, "Settings")
  await expect(phone.getByTestId("host-row")).toContainText("online")
  await button(phone, "Unpair study-pc").click()
  await confirm(phone, "Unpair")
  await expect(phone.getByText("No computer is paired.")).toBeVisible()
  expect((await agent.run.finished).code).not.toBe(0)
  expect((await owner.call("GET /hosts")).items).toEqual([])
})

test("Sign out revokes the token and clears the cache", async ({ world, phone, computer }) => {
  await computer.puppet("Photos")
  await expect.poll(() => stored(phone)).toContain("Photos")
  const token = await savedToken(phone)
  await openTab(phone, "Settings")
  await button(phone, "Sign out").click()
  await confirm(phone, "Sign out")
  await expect(phone.getByLabel("Email")).toBeVisible()
  expect(await stored(phone)).not.toMatch(/Photos|study-pc|token/)
  const refusal = () => call(world.url, "GET /me", { token }).then(undefined, (error) => error)
  await until(async () => (await refusal()).status === 401, "the token to be refused")
})

test("Delete account unpairs and erases everything", async ({ world, phone, computer, device }) => {
  const agent = await computer.puppet("Photos")
  const tablet = await device()
  await openBecomeDisplay(tablet)
  await startDisplayMode(tablet, await showPairingCode(phone))
  await openTab(phone, "Settings")
  await button(phone, "Delete account").click()
  await expect(phone.getByRole("dialog")).toContainText("agents' conversations")
  const code = await world.printedCode("owner@home.example", () => confirm(phone, "Send code"))
  await phone.getByLabel("One-time code").fill(code)
  await confirm(phone, "Delete forever")
  await expect(phone.getByLabel("Email")).toBeVisible()
  await expect(phone.getByRole("status")).toHaveCount(0)
  await expect(tablet.getByLabel("Email")).toBeVisible()
  expect((await agent.run.finished).code).not.toBe(0)

  const again = await world.signIn()
  expect(await again.frame("snapshot")).toMatchObject({ hosts: [], agents: [], displays: [] })
})
