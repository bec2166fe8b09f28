import type { Page } from "@playwright/test"
import { expect } from "../support/browser"

export const OFFLINE = "Offline — showing last known state"

export const rows = (page: Page) => page.getByTestId("agent-row").filter({ visible: true })
export const row = (page: Page, ...texts: string[]) =>
  texts.reduce((found, hasText) => found.filter({ hasText }), rows(page))
export const cards = (page: Page) => page.getByTestId("request-card").filter({ visible: true })
export const past = (page: Page) => page.getByTestId("past-request").filter({ visible: true })
export const header = (page: Page) => page.getByTestId("agent-header")
export const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true })
export const seen = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true })
export const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).click()

/** Lists recycle their rows, so the order on screen is not the order in the document. */
export function topToBottom(list: ReturnType<typeof rows>) {
  return list.evaluateAll((nodes) =>
    nodes
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((node) => node.textContent),
  )
}

export function expectOrder(list: ReturnType<typeof rows>, ...texts: string[]) {
  return expect
    .poll(() => topToBottom(list))
    .toEqual(texts.map((text) => expect.stringContaining(text)))
}

export async function stop(page: Page) {
  await button(page, "Stop").click()
  await button(page, "Stop agent").click()
}
