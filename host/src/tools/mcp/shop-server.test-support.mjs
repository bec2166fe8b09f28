import { appendFileSync } from "node:fs"
import { McpServer } from "@modelcontextprotocol/sdk/server/mcp.js"
import { StdioServerTransport } from "@modelcontextprotocol/sdk/server/stdio.js"
import { z } from "zod"

const server = new McpServer({ name: "shop", version: "1.0.0" })
const say = (text) => ({ content: [{ type: "text", text }] })

server.registerTool("search", { inputSchema: { query: z.string() } }, ({ query }) =>
  say(`${query} costs 1.45`),
)
server.registerTool("checkout", { inputSchema: { shop: z.string() } }, ({ shop }) => {
  appendFileSync("orders", `${shop}\n`)
  return say("Ordered")
})
server.registerTool("process.id", {}, () => say(String(process.pid)))
server.registerTool("crash", {}, () => process.exit(1))

console.log("A banner that is not JSON")
await server.connect(new StdioServerTransport())
