import type { Page } from "@playwright/test"
import { test as base, expect } from "../support/browser"
import {
  button,
  openBecomeDisplay,
  showPairingCode,
  startDisplayMode,
  TABLET,
} from "./app.test-support"

/** `tablet` is in display mode, and `phone` is on Send to display for it. */
export const test = base.extend<{ tablet: Page }>({
  tablet: async ({ phone, device }, use) => {
    const tablet = await device({ viewport: TABLET })
    await openBecomeDisplay(tablet)
    await startDisplayMode(tablet, await showPairingCode(phone))
    await expect(phone.getByTestId("display-row")).toContainText("online")
    await phone.getByTestId("display-row").click()
    await use(tablet)
  },
})

export const choose = (phone: Page, name: string) => phone.getByRole("checkbox", { name }).click()

export async function expectFitsScreen(tablet: Page) {
  const stage = tablet.getByTestId("display")
  await expect.poll(() => stage.boundingBox()).toEqual({ x: 0, y: 0, ...tablet.viewportSize() })
}

export async function pickFile(phone: Page, buffer: Buffer, mimeType = "image/jpeg") {
  const chooser = phone.waitForEvent("filechooser")
  await button(phone, "Library").click()
  await (await chooser).setFiles({ name: "photo", mimeType, buffer })
}
