import type { Page } from "@playwright/test"
import { expect } from "../support/browser"
import type { Owner } from "../support/owner"
import type { Puppet } from "../support/puppet"

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true })
export const choice = (page: Page, name: string | RegExp) =>
  page.getByRole("checkbox", { name, exact: true })
export const part = (page: Page, id: string) => page.getByTestId(id).filter({ visible: true })
export const words = (page: Page, text: string) => page.getByText(text).filter({ visible: true })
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
