import { randomBytes, randomUUID, timingSafeEqual } from "node:crypto"
import { once } from "node:events"
import { createServer, type IncomingMessage, type ServerResponse } from "node:http"
import type { AddressInfo } from "node:net"
import { Server } from "@modelcontextprotocol/sdk/server/index.js"
import { StreamableHTTPServerTransport } from "@modelcontextprotocol/sdk/server/streamableHttp.js"
import { CallToolRequestSchema, ListToolsRequestSchema } from "@modelcontextprotocol/sdk/types.js"
import { jpegPart } from "../../files/picture"
import { failed } from "../../tools/define-tool"
import type { GatedTool, ToolResult } from "../../tools/tool"

export const SERVER_NAME = "reins"

/** Well inside the minute after which MCP clients give up on a silent call. */
const PROGRESS_MS = 15_000

export interface ToolAddress {
  url: string
  token: string
  headers: Record<string, string>
  names: string[]
}

export interface ToolServer extends ToolAddress {
  close(): void
}

/** Serves one run's tools over MCP, on loopback, to the holder of its token alone. */
export async function startToolServer(tools: GatedTool[], briefing: string): Promise<ToolServer> {
  const token = randomBytes(32).toString("hex")
  const authorization = `Bearer ${token}`
  const sessions = new Map<string, StreamableHTTPServerTransport>()

  async function openSession() {
    const transport: StreamableHTTPServerTransport = new StreamableHTTPServerTransport({
      sessionIdGenerator: randomUUID,
      onsessioninitialized: (id) => void sessions.set(id, transport),
      onsessionclosed: (id) => void sessions.delete(id),
    })
    await mcpServer(tools, briefing).connect(transport)
    return transport
  }

  async function serve(request: IncomingMessage, response: ServerResponse) {
    if (!isSame(request.headers.authorization ?? "", authorization)) {
      return void response.writeHead(403).end()
    }
    const id = request.headers["mcp-session-id"]
    const transport = id ? sessions.get(String(id)) : await openSession()
    if (!transport) return void response.writeHead(404).end()
    // The SDK lets a call go on when its caller hangs up. `auth` is its one way to a handler.
    const hungUp = new AbortController()
    response.once("close", () => hungUp.abort())
    const auth = { token, clientId: SERVER_NAME, scopes: [], extra: { hungUp: hungUp.signal } }
    await transport.handleRequest(Object.assign(request, { auth }), response)
  }

  const http = createServer((request, response) => {
    serve(request, response).catch(() => response.destroy())
  })
  await once(http.listen(0, "127.0.0.1"), "listening")
  return {
    url: `http://127.0.0.1:${(http.address() as AddressInfo).port}/mcp`,
    token,
    headers: { Authorization: authorization },
    names: tools.map(({ name }) => name),
    close() {
      for (const transport of sessions.values()) void transport.close()
      http.close()
      http.closeAllConnections()
    },
  }
}

function isSame(given: string, wanted: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(wanted)]
  return a.length === b.length && timingSafeEqual(a, b)
}

function mcpServer(tools: GatedTool[], instructions: string): Server {
  const server = new Server(
    { name: SERVER_NAME, version: "1" },
    { capabilities: { tools: {} }, instructions },
  )
  server.setRequestHandler(ListToolsRequestSchema, () => ({
    tools: tools.map(({ name, description, inputSchema }) => ({
      name,
      description,
      inputSchema: { ...inputSchema, type: "object" as const },
    })),
  }))
  server.setRequestHandler(CallToolRequestSchema, async ({ params }, call) => {
    const tool = tools.find(({ name }) => name === params.name)
    if (!tool) return reply(failed(`There is no tool named ${params.name}`))

    const progressToken = params._meta?.progressToken
    let progress = 0
    const stillHere = setInterval(() => {
      if (progressToken === undefined) return
      const report = { progressToken, progress: ++progress }
      call.sendNotification({ method: "notifications/progress", params: report }).catch(() => {})
    }, PROGRESS_MS)
    const signal = AbortSignal.any([call.signal, call.authInfo?.extra?.hungUp as AbortSignal])
    const result = await tool.run(params.arguments ?? {}, signal)
    clearInterval(stillHere)
    return reply(result)
  })
  return server
}

const reply = ({ text, pictures = [], outcome }: ToolResult) => ({
  content: [
    { type: "text" as const, text },
    ...pictures.map((picture) => ({ type: "image" as const, ...jpegPart(picture) })),
  ],
  isError: outcome !== "done",
})
