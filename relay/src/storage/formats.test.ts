import { copyFileSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { SkippingClock } from "@reins/protocol/testing"
import { expect, it } from "vitest"
import { call } from "../../../e2e/support/bearer"
import { Owner, scratchFolder, Site } from "../testing/site.test-support"

const fixture = (name) => join(import.meta.dirname, "fixtures", name)

async function open(format) {
  const { savedAt, answers } = JSON.parse(readFileSync(fixture(`format-${format}.json`), "utf8"))
  const dataFolder = scratchFolder()
  copyFileSync(fixture(`format-${format}.db`), join(dataFolder, "relay.db"))
  // It stands still, so that nothing in the fixture expires while it is read.
  const clock = Object.assign(new SkippingClock(), { now: () => savedAt })
  const site = await Site.open("sqlite", { dataFolder, clock })
  return { site, answers, owner: new Owner(site.url, answers[0].token) }
}

it.each([1, 3])("opens a database of format %i whole", async (format) => {
  const { site, answers } = await open(format)
  expect(answers.length).toBeGreaterThan(10)
  for (const { route, answer, ...options } of answers) {
    expect(await call(site.url, route, options), route).toMatchObject(answer)
  }
})

it("keeps the history of format 1 as it was when a rule is edited, and knows its rules' equals", async () => {
  const { owner } = await open(1)
  const [{ id: agentId }] = (await owner.call("GET /agents")).items
  const rule = (await owner.rules(agentId)).find(({ hitCount }) => hitCount > 0)
  const { actionType, pattern, effect, within } = rule
  const again = await owner.call("POST /agents/:id/rules", agentId, {
    actionType,
    pattern,
    effect,
    within,
  })
  expect(again.id).toBe(rule.id)

  await owner.call("PATCH /rules/:id", rule.id, { pattern: "echo edited" })
  const { items } = await owner.call("GET /agents/:id/requests", agentId, { ruleId: rule.id })
  const answered = { rules: [{ id: rule.id, pattern }] }
  expect(items).toMatchObject([answered])
  expect(await owner.call("GET /requests/:id", items[0].id)).toMatchObject(answered)
})
