import { copyFileSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { SkippingClock } from "@reins/protocol/testing"
import Sqlite from "better-sqlite3"
import { expect, it } from "vitest"
import { call } from "../../../e2e/support/bearer"
import { Owner, scratchFolder, Site } from "../testing/site.test-support"

const fixture = (name) => join(import.meta.dirname, "fixtures", name)

async function open(format, before?: (db: Sqlite.Database) => void) {
  const { savedAt, answers } = JSON.parse(readFileSync(fixture(`format-${format}.json`), "utf8"))
  const dataFolder = scratchFolder()
  copyFileSync(fixture(`format-${format}.db`), join(dataFolder, "relay.db"))
  if (before) {
    const db = new Sqlite(join(dataFolder, "relay.db"))
    before(db)
    db.close()
  }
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

it("narrows the rules that were proposed for any file, or for a whole site's sends", async () => {
  const post = { actionType: "network_call", effect: "allow", methods: ["POST"] }
  const bodies = [
    { actionType: "shell_command", effect: "allow", pattern: "head *" },
    {
      actionType: "shell_command",
      effect: "allow",
      pattern: "./a.py *",
      scriptPins: { "/a.py": "0" },
    },
    { ...post, pattern: "shop.example" },
    { ...post, pattern: "typed.example" },
  ]
  let agent
  const { owner } = await open(3, (db) => {
    const request = db.prepare("select * from requests").get()
    agent = db.prepare("select * from agents where key = ?").get(request.agentKey)
    const copy = (table, { key, ...row }) =>
      db
        .prepare(
          `insert into ${table} ("${Object.keys(row).join('", "')}") values (@${Object.keys(row).join(", @")})`,
        )
        .run({ ...row, id: crypto.randomUUID(), agentKey: agent.key })
    const rule = db.prepare(`select * from rules where not deleted and "expiresAt" is null`).get()
    db.exec("delete from rules")
    for (const body of bodies) copy("rules", { ...rule, body: JSON.stringify(body) })
    for (const path of ["checkout", "cart/add", "login"]) {
      const call = {
        actionType: "network_call",
        method: "POST",
        target: `https://shop.example/${path}`,
      }
      const body = JSON.stringify({ ...JSON.parse(request.body), ...call })
      copy("requests", { ...request, actionType: "network_call", status: "allowed", body })
    }
  })
  const rules = await owner.rules(agent.id)
  expect(rules).toMatchObject([
    { pattern: "head *", within: ["."] },
    { pattern: "./a.py *", within: ["."] },
    { pattern: "shop.example/login", methods: ["POST"] },
    { pattern: "typed.example" },
    { pattern: "shop.example/cart/add", methods: ["POST"] },
  ])
  expect(rules[0].version).toBeGreaterThan(agent.hostRulesVersion)
})
