import { randomUUID } from "node:crypto"
import { once } from "node:events"
import { createServer, type RequestListener } from "node:http"
import type { AddressInfo } from "node:net"
import { McpServer } from "@modelcontextprotocol/sdk/server/mcp.js"
import { SSEServerTransport } from "@modelcontextprotocol/sdk/server/sse.js"
import { StreamableHTTPServerTransport } from "@modelcontextprotocol/sdk/server/streamableHttp.js"
import { expect, onTestFinished, test } from "vitest"
import { z } from "zod"
import { connect } from "./mcp.test-support"

async function listen(serve: RequestListener) {
  const http = createServer(serve)
  await once(http.listen(0, "127.0.0.1"), "listening")
  onTestFinished(() => void http.close().closeAllConnections())
  return `http://127.0.0.1:${(http.address() as AddressInfo).port}/mcp`
}

function doorServer(knocks: unknown[] = []) {
  const server = new McpServer({ name: "door", version: "1.0.0" })
  server.registerTool("knock", { inputSchema: { times: z.number().optional() } }, (input) => {
    knocks.push(input)
    return { content: [{ type: "text", text: "Who is it?" }] }
  })
  server.registerTool("learn", {}, async ({ sendNotification }) => {
    server.registerTool("ring", {}, () => ({ content: [] }))
    await sendNotification({ method: "notifications/tools/list_changed" })
    return { content: [] }
  })
  return server
}

async function remoteDoor() {
  const sessions = new Map<unknown, StreamableHTTPServerTransport>()
  const state = { up: true, knocks: [] as unknown[], sessions }
  const url = await listen(async (request, response) => {
    if (!state.up) return response.destroy()
    const id = request.headers["mcp-session-id"]
    if (id && !sessions.has(id)) return response.writeHead(404).end("Session not found")
    if (id) return sessions.get(id)!.handleRequest(request, response)
    const transport: StreamableHTTPServerTransport = new StreamableHTTPServerTransport({
      sessionIdGenerator: randomUUID,
      onsessioninitialized: (id) => void sessions.set(id, transport),
    })
    await doorServer(state.knocks).connect(transport)
    await transport.handleRequest(request, response)
  })
  return { state, ...connect({ door: { url } }) }
}

test("after the server restarts, a call is asked once and made once", async () => {
  const { state, run, use, tools } = await remoteDoor()
  await tools()
  state.sessions.clear()
  expect((await use("door__knock", { times: null })).text).toBe("Who is it?")
  expect([state.knocks, run.asked.length]).toEqual([[{}], 1])
})

test("a server that is down at first has its tools once it is up", async () => {
  const { state, run, tools } = await remoteDoor()
  state.up = false
  expect([await tools(), await tools(), run.steps.length]).toEqual([[], [], 1])
  state.up = true
  expect(await tools()).toHaveLength(2)
})

test("a changed list of tools is read again", async () => {
  const { use, tools } = await remoteDoor()
  await use("door__learn")
  expect((await tools()).map(({ name }) => name)).toContain("door__ring")
})

test.each([undefined, "sse"])("an SSE server works with type %s", async (type) => {
  let transport: SSEServerTransport
  const url = await listen(async (request, response) => {
    if (request.url !== "/mcp") return transport.handlePostMessage(request, response)
    if (request.method !== "GET") return response.writeHead(405).end()
    await doorServer().connect((transport = new SSEServerTransport("/messages", response)))
  })
  expect((await connect({ door: { url, type } }).use("door__knock")).text).toBe("Who is it?")
})

test("a server that wants OAuth says so", async () => {
  const url = await listen((_request, response) => response.writeHead(401).end())
  const { run, tools } = connect({ door: { url } })
  await tools()
  expect(run.steps[0]?.text).toMatch(/wants a sign-in .*OAuth.*`headers`/)
})
