import { readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { expect, test } from "vitest"
import { shop } from "../../host/src/tools/mcp/mcp.test-support"
import { startHousehold, until } from "../support"
import { allSent, definedAgent, stepSaying } from "./host.test-support"
import { site, webWorker } from "./web.test-support"

const POST = ["network_call", "--method", "POST"]
const costing = (amount: string) => ["purchase", "--amount", amount, "--currency", "USD"]

test("once an agent has bought at a site, its rule for the site covers no more sends", async () => {
  const { owner, computer } = await startHousehold()
  const agent = await computer.puppet("shopping")
  await owner.addRule(agent.id, { actionType: "network_call", pattern: "shop.example" })
  expect((await agent.ask("https://shop.example/x7", ...POST)).code).toBe(0)

  const checkout = agent.ask("https://shop.example/checkout", ...POST)
  const order = await owner.pending(agent.id)
  expect(order.actionType).toBe("purchase")
  await owner.decide(order.id, { allow: true })
  expect((await checkout).code).toBe(0)

  await computer.daemon.restart()
  const again = await computer.puppet("shopping", agent.id)
  expect((await again.ask("https://shop.example/offers", "network_call")).code).toBe(0)
  void again.ask("https://shop.example/x7", ...POST)
  expect(await owner.pending(agent.id)).toMatchObject({ target: "https://shop.example/x7" })
})

test("two purchases that each fit the limit cannot pass it together", async () => {
  const { owner, computer } = await startHousehold()
  const agent = await computer.puppet("shopping")
  const limit = (text: string) =>
    computer.reins("agent", "edit", "shopping", "--purchase-limit", text)
  expect((await limit("lots")).stderr).toContain('such as "300 USD"')
  expect((await limit("300 USD")).code).toBe(0)

  const first = agent.ask("a.example", ...costing("200"))
  const second = agent.ask("b.example", ...costing("100,01"))
  const requests = [
    await owner.pending(agent.id, "a.example"),
    await owner.pending(agent.id, "b.example"),
  ]
  await owner.decide(requests[0].id, { allow: true })
  expect((await first).code).toBe(0)
  await owner.decide(requests[1].id, { allow: true })
  expect(await second).toMatchObject({ code: 1, stderr: expect.stringContaining("limit") })
  expect(await owner.call("GET /agents/:id/purchase-limit", agent.id)).toMatchObject({ spent: 200 })
  await owner.frame("request.updated", ({ request }) => request.closeCause === "over_limit")
  const statuses = (await owner.all("requests", agent.id)).map(({ status }) => status)
  expect(statuses.sort()).toEqual(["allowed", "denied"])
})

test("an MCP tool's mapped price is shown, and held against the limit", async () => {
  const { owner, computer } = await startHousehold()
  const pays = (total: unknown) => ({
    calls: [{ name: "shop__checkout", input: { shop: "corner", total } }],
  })
  const { id, folder } = await definedAgent(computer, "shopping", [pays(84.2), pays("216,00")])
  const checkout = { actionType: "purchase", target: "shop", amount: "total", currency: "USD" }
  const file = join(computer.home, "mcp.json")
  writeFileSync(file, JSON.stringify({ mcpServers: { shop: { ...shop, tools: { checkout } } } }))
  await computer.reins("agent", "edit", "shopping", "--mcp", file, "--purchase-limit", "300 USD")
  await computer.reins("run", "shopping", "Buy the groceries")

  const request = await owner.pending(id, "corner")
  expect(request).toMatchObject({ amount: 84.2, currency: "USD", amountFrom: "tool" })
  await owner.decide(request.id, { allow: true })
  await stepSaying(owner, id, "$216.00 would pass the monthly purchase limit of $300.00")
  expect(readFileSync(join(folder, "orders"), "utf8")).toBe("corner\n")
})

test("an order that its changed page sends again is asked, listed and counted once", async () => {
  const { owner, computer, worker, open, browse, allowSite, answer, requests } = await webWorker()
  const store = await site({
    "GET /": `<script>const order = () => fetch("/checkout", { method: "POST", body: "sofa" })</script>
      <button onclick="order(); fetch('/news').then(() => {
        this.textContent = 'Trying again'; order(); fetch('/retried') })">Pay now</button>`,
    "GET /news": () => worker.pending(),
  })
  await allowSite(store.place)
  const limit = { amount: 300, currency: "USD" }
  await owner.call("PUT /agents/:id/purchase-limit", worker.id, { limit })
  await open(store.url)
  const paying = browse("click", { control: "Pay now", amount: 84.2, currency: "USD" })
  await until(() => store.visits.some(({ path }) => path === "/retried"))
  await answer(true)
  expect(await paying).toContain("Trying again")

  await allSent(computer)
  expect(store.sends()).toEqual(["POST /checkout sofa"])
  expect((await requests()).filter(({ actionType }) => actionType === "purchase")).toHaveLength(1)
  expect((await owner.call("GET /agents/:id/purchase-limit", worker.id)).spent).toBe(84.2)
})

test("a purchase that is asked again, since it changed once shown, is listed and counted once", async () => {
  const { owner, computer } = await startHousehold()
  const agent = await computer.puppet("shopping")
  const limit = { amount: 300, currency: "USD" }
  await owner.call("PUT /agents/:id/purchase-limit", agent.id, { limit })
  const script = join(agent.folder, "basket.sh")
  writeFileSync(script, "echo milk", { mode: 0o755 })
  const asking = agent.ask("./basket.sh && curl -d a=1 https://shop.example/checkout")
  const shown = await owner.pending(agent.id)
  writeFileSync(script, "echo sofa")
  await owner.decide(shown.id, { allow: true })
  const second = await owner.pending(agent.id)
  await owner.decide(second.id, { allow: true })
  expect((await asking).code).toBe(0)

  expect((await owner.call("GET /agents/:id/purchase-limit", agent.id)).uncounted).toBe(1)
  const { items } = await owner.call("GET /digest", "", { utcOffset: 0 })
  const listed = items.flatMap(({ agents }) => agents[0].sent)
  expect(listed).toMatchObject([{ id: second.id, actionType: "purchase" }])
})

test("the File delete filter finds a command that deletes", async () => {
  const { owner, computer } = await startHousehold()
  const agent = await computer.puppet("tidy")
  await owner.addRule(agent.id, { actionType: "file_delete", pattern: "**", effect: "deny" })
  await owner.addRule(agent.id, { actionType: "shell_command", pattern: "ls *" })
  await agent.ask("ls")
  await agent.ask("rm a.txt")
  await allSent(computer)
  const { items } = await owner.call("GET /agents/:id/requests", agent.id, {
    actionType: "file_delete",
  })
  expect(items.map(({ target }) => target)).toEqual(["rm a.txt"])
})
