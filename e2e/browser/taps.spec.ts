import { expect, test } from "@playwright/test"
import { repeatMissedTaps } from "../support/taps"

test("a click is repeated only when a hold began under it", async ({ page }) => {
  await repeatMissedTaps(page)
  await page.goto("data:text/html,<div role=button>Allow</div><output></output>")
  const allow = page.getByRole("button")
  await allow.evaluate((control: HTMLElement) => {
    const hold = () => {
      control.ariaDisabled = "true"
    }
    control.addEventListener("mousedown", hold, { once: true })
    control.onclick = () => {
      document.querySelector("output").append(control.ariaDisabled ? "missed " : "taken ")
      control.ariaDisabled = null
    }
  })
  await allow.click()
  await allow.click()
  await expect(page.locator("output")).toHaveText("missed taken taken")
})
