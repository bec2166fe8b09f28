import type { Locator, Page } from "@playwright/test"

declare global {
  interface Window {
    missedTap?: boolean
  }
}

/** Runs in the page. A tap misses if its control is held as the finger comes down, or as it lifts. */
function watchTaps() {
  let pressed: Element | undefined
  for (const type of ["pointerdown", "pointerup"]) {
    addEventListener(
      type,
      ({ target }) => {
        if (type === "pointerdown") [pressed, window.missedTap] = [target as Element, false]
        window.missedTap ||= !!pressed?.closest("[aria-disabled=true]")
      },
      { capture: true },
    )
  }
}

/** A tap that took the page elsewhere, or closed it, did not miss. */
const missedTap = (page: Page) => page.evaluate(() => window.missedTap).catch(() => false)

let playwrightClick: Locator["click"] | undefined

async function clickUntilTaken(this: Locator, options?: Parameters<Locator["click"]>[0]) {
  do await playwrightClick!.call(this, options)
  while (await missedTap(this.page()))
}

/**
 * The app holds a control for a moment when it moves, and that can begin between Playwright's check
 * that it is enabled and the press. As an owner would, `click` then waits and taps again. A tap that
 * reached an enabled control is never repeated, so one that the app loses still fails its test.
 */
export async function repeatMissedTaps(page: Page) {
  await page.addInitScript(watchTaps)
  // Playwright has no hook for a click, and does not export the class.
  const locators: Locator = Object.getPrototypeOf(page.locator("body"))
  playwrightClick ??= locators.click
  locators.click = clickUntilTaken
}
