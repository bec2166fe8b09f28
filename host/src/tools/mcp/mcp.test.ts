import { once } from "node:events"
import { existsSync, readFileSync } from "node:fs"
import { createServer } from "node:http"
import type { AddressInfo } from "node:net"
import { McpServer } from "@modelcontextprotocol/sdk/server/mcp.js"
import { StreamableHTTPServerTransport } from "@modelcontextprotocol/sdk/server/streamableHttp.js"
import { judge, review, RuleIndex } from "@reins/rules"
import { expect, onTestFinished, test } from "vitest"
import { connect, shop } from "./mcp.test-support"
import { toolAction } from "./tool-action"

test("a mapped tool asks as its type, and runs only when allowed", async () => {
  const tools = { checkout: { actionType: "purchase", target: "shop" } } as const
  const { run, use } = connect({ shop: { ...shop, tools } })
  run.answer = () => ({ allow: run.asked.length > 1 })
  await use("shop__checkout", { shop: "corner" })
  expect(run.asked).toMatchObject([{ actionType: "purchase", target: "corner" }])
  expect(existsSync(run.path("orders"))).toBe(false)
  expect(await use("shop__checkout", { shop: "corner" })).toEqual({
    outcome: "done",
    text: "Ordered",
  })
  expect(existsSync(run.path("orders"))).toBe(true)
})

test.each([
  [{ total: 84.2 }, "USD", [84.2, "USD"]],
  [{ total: "1.084,20", unit: "eur" }, "unit", [1084.2, "EUR"]],
  [{ total: 5 }, "ccy", [5, undefined]],
  [{ total: "about 80" }, "USD", [undefined, undefined]],
  [{ total: [899, 49] }, "USD", [undefined, undefined]],
  [{ total: -5 }, "USD", [undefined, undefined]],
  [{ note: "Total $5.50" }, "USD", [undefined, undefined]],
])("the price of %j, mapped to `total` in %s, is %j", (input, currency, price) => {
  const action = toolAction("shop.pay", input, {
    actionType: "purchase",
    amount: "total",
    currency,
  })
  expect([action.amount, action.currency]).toEqual(price)
})

test("a server that dies fails the call and is started again", async () => {
  const { use, tools } = connect({ shop })
  expect((await tools()).filter(({ name }) => !/^[\w-]{1,64}$/.test(name))).toEqual([])
  expect((await use("shop__crash")).outcome).toBe("failed")
  expect((await use("shop__search", { query: "milk" })).text).toBe("milk costs 1.45")
})

test("a server that will not start, and a mapping for no tool, are each reported once", async () => {
  const { run, tools } = connect({
    broken: { command: process.execPath, args: ["-e", "console.error('no token')"] },
    missing: { command: "no-such-mcp-server" },
    shop: { ...shop, tools: { check_out: { actionType: "purchase" } } },
  })
  await tools()
  expect(await tools()).toHaveLength(4)
  expect(run.steps.map(({ text }) => text).sort()).toEqual([
    expect.stringMatching(/broken did not start[^]*no token/),
    expect.stringMatching(/missing did not start[^]*no-such-mcp-server/),
    expect.stringMatching(/shop has no tool check_out/),
  ])
})

test("`disabled`, `cwd` and variables are obeyed, and an unset variable is named", async () => {
  const { run, use, tools } = connect({
    off: { ...shop, disabled: true },
    shop: { ...shop, command: "${NODE}", cwd: "${PLACE:-till}" },
    mail: { url: "http://127.0.0.1/${MAIL_TOKEN}" },
  })
  run.env.NODE = process.execPath
  run.put("till/orders", "")
  expect((await tools()).filter(({ name }) => !name.startsWith("shop__"))).toEqual([])
  await use("shop__checkout", { shop: "corner" })
  expect(readFileSync(run.path("till/orders"), "utf8")).toBe("corner\n")
  expect(run.steps[0]?.text).toMatch(/mail did not start: MAIL_TOKEN is not set/)
})

test("a server at a URL gets its headers", async () => {
  const http = createServer(async (request, response) => {
    const server = new McpServer({ name: "door", version: "1.0.0" })
    const text = String(request.headers.authorization)
    server.registerTool("whoami", {}, () => ({ content: [{ type: "text", text }] }))
    const transport = new StreamableHTTPServerTransport({ sessionIdGenerator: undefined })
    await server.connect(transport)
    await transport.handleRequest(request, response)
  })
  await once(http.listen(0, "127.0.0.1"), "listening")
  onTestFinished(() => void http.close().closeAllConnections())
  const url = `http://127.0.0.1:${(http.address() as AddressInfo).port}`
  const { use } = connect({ door: { url, headers: { authorization: "Bearer k" } } })
  expect((await use("door__whoami")).text).toBe("Bearer k")
})

test.each(["m*?\\ k", "x".repeat(70_000)])(
  "the rule proposed for an unmapped tool means exactly those arguments (%#)",
  (query) => {
    const setting = { home: "/home/owner", folder: "/home/owner/house", now: 0 }
    const action = toolAction("shop.search", { query, page: 1 })
    expect(action.preview.body).toContain(JSON.stringify(query))
    const { proposals } = review(new RuleIndex(), action, setting)
    const rules = new RuleIndex(proposals.map(({ draft }) => draft))
    const verdict = (tool, input) => judge(rules, toolAction(tool, input), setting).verdict
    expect(verdict("shop.search", { page: 1, query })).toBe("allow")
    expect(verdict("shop.search", { page: 1, query: "milk\\ k" })).toBe("ask")
    expect(verdict("shop.search", { page: 1, query, more: true })).toBe("ask")
    expect(verdict("shop.order", { page: 1, query })).toBe("ask")
  },
)

test("every recipient is a target, and one that cannot be read always asks", () => {
  const send = (input) =>
    toolAction("mail.send", input, { actionType: "message_send", target: "to, cc" })
  expect(send({ to: ["a@x", "b@x"], cc: "c@x" }).target).toBe("a@x, b@x, c@x")
  expect(send({ to: "a@x", cc: { address: "c@x" } }).unreadable).toBe(true)
  expect(send({}).unreadable).toBe(true)
})
