import { expect, type Locator, type Page } from "@playwright/test"
import type { Owner } from "../support/owner"
import type { Puppet } from "../support/puppet"

export const OFFLINE = "Offline — showing last known state"

export const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole("button", { name, exact: true })
export const seen = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true })
export const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).click()
export const choice = (page: Page, name: string | RegExp) =>
  page.getByRole("checkbox", { name, exact: true })
export const part = (page: Page, id: string) => page.getByTestId(id).filter({ visible: true })
export const ruleRow = (page: Page, pattern: string) =>
  part(page, "rule-row").filter({ has: page.getByText(pattern, { exact: true }) })

export const visit = (page: Page, path: string) =>
  page.goto(new URL(`/app/${path}`, page.url()).href)

/** Has the agent ask, and opens the review. `answer` is what the agent is told in the end. */
export async function reviewOf(
  page: Page,
  owner: Owner,
  agent: Puppet,
  ...ask: [string, ...string[]]
) {
  const answer = agent.ask(...ask)
  const request = await owner.pending(agent.id, ask[0])
  await visit(page, `requests/${request.id}`)
  await expect(button(page, "Allow")).toBeEnabled()
  return { request, answer }
}

/** Gives the agent a past: it asks, and the owner answers from elsewhere. */
export async function answered(owner: Owner, agent: Puppet, target: string, allow = true) {
  const answer = agent.ask(target)
  await owner.decide((await owner.pending(agent.id, target)).id, { allow })
  await answer
}

export const shell = (pattern: string, more = {}) =>
  ({ actionType: "shell_command", pattern, ...more }) as const

export const rows = (page: Page) => part(page, "agent-row")
export const cards = (page: Page) => part(page, "request-card")
export const past = (page: Page) => part(page, "past-request")
export const row = (page: Page, ...texts: string[]) =>
  texts.reduce((found, hasText) => found.filter({ hasText }), rows(page))
export const header = (page: Page) => page.getByTestId("agent-header")

/** Lists recycle their rows, so the order on screen is not the order in the document. */
export function topToBottom(list: Locator) {
  return list.evaluateAll((nodes) =>
    nodes
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((node) => node.textContent),
  )
}

export function expectOrder(list: Locator, ...texts: string[]) {
  return expect
    .poll(() => topToBottom(list))
    .toEqual(texts.map((text) => expect.stringContaining(text)))
}

export async function stop(page: Page) {
  await button(page, "Stop").click()
  await button(page, "Stop agent").click()
}

export const openAgent = (page: Page, name: string) => row(page, name).click()

export const transcriptOf = (page: Page) => page.getByTestId("transcript")
export const composerOf = (page: Page) => page.getByRole("textbox", { name: /^Message / })
export const instruction = (page: Page, text: string) =>
  page.getByTestId("instruction").filter({ hasText: text })

export async function send(page: Page, text: string, label = "Send") {
  await composerOf(page).fill(text)
  await button(page, label).click()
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

export const TABLET = { width: 1024, height: 768 }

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
  page.evaluate(() => JSON.parse(localStorage.getItem("reins.session")!).token)
