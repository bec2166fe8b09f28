import type { Page } from "@playwright/test"

export const openAgent = (page: Page, name: string) =>
  page.getByTestId("agent-row").filter({ hasText: name }).click()

export const transcriptOf = (page: Page) => page.getByTestId("transcript")
export const composerOf = (page: Page) => page.getByRole("textbox", { name: /^Message / })
export const instruction = (page: Page, text: string) =>
  page.getByTestId("instruction").filter({ hasText: text })

export async function send(page: Page, text: string, button = "Send") {
  await composerOf(page).fill(text)
  await page.getByRole("button", { name: button, exact: true }).click()
}

/** The rows in view, top to bottom. The list recycles its elements, so their order means nothing. */
export function rowsInView(page: Page) {
  return transcriptOf(page).evaluate((list) => {
    const frame = list.getBoundingClientRect()
    const kinds = ["thought", "call", "output", "instruction", "request-card", "draft"]
    return [...list.querySelectorAll<HTMLElement>(kinds.map((id) => `[data-testid=${id}]`).join())]
      .map((row) => ({ text: row.innerText, box: row.getBoundingClientRect() }))
      .filter(({ box }) => box.bottom > frame.top && box.top < frame.bottom)
      .sort((a, b) => a.box.top - b.box.top)
      .map(({ text, box }) => ({ text, top: Math.round(box.top) }))
  })
}
