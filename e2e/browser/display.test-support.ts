import { expect, type Page } from "@playwright/test"

export const TABLET = { width: 1024, height: 768 }

export const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true })

export const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).click()

/** Opens Pair display on the phone, and returns the code that it shows. */
export async function showPairingCode(phone: Page) {
  await openTab(phone, "Displays")
  await button(phone, "Pair display").click()
  return phone.getByTestId("pairing-code").innerText()
}

export async function openBecomeDisplay(tablet: Page) {
  await openTab(tablet, "Displays")
  await button(tablet, "Use this device as a display").click()
}

export async function startDisplayMode(tablet: Page, code?: string) {
  if (code) await tablet.getByLabel("Pairing code").fill(code)
  await tablet.getByLabel("Display name").fill("Kitchen")
  await button(tablet, "Start display mode").click()
  await expect(tablet.getByText("Nothing to show yet")).toBeVisible()
}

export const savedToken = (page: Page): Promise<string | undefined> =>
  page.evaluate(() => JSON.parse(localStorage.getItem("reins.session")).token)
