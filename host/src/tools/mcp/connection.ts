import type { Client } from "@modelcontextprotocol/sdk/client/index.js"
import { SseError } from "@modelcontextprotocol/sdk/client/sse.js"
import {
  ToolListChangedNotificationSchema,
  type CallToolResult,
  type Tool,
} from "@modelcontextprotocol/sdk/types.js"
import type { McpServerDefinition } from "../../driver/definition"
import type { RunContext } from "../../driver/driver"
import { causeOf } from "../../text/cause"
import { connect, explain, statusOf } from "./connect"

const SILENT_CALL_MS = 10 * 60_000
const MOST_TOOLS = 500
/** A server that takes longer than this to fail would slow every step, so it is tried less often. */
const SLOW_FAILURE_MS = 5000
const AFTER_SLOW_FAILURE_MS = 5 * 60_000

/** The server refused the request unread, so sending it again cannot double it. */
const isLostSession = (error: unknown) =>
  statusOf(error) === 404 ||
  (statusOf(error) === 400 && /session|not initialized/i.test(causeOf(error)))

/** One MCP server. It is started when first needed, and again whenever it is lost. */
export class McpConnection {
  private client: Promise<Client> | undefined
  private listed: Promise<Tool[]> | undefined
  private nextTryAt = 0
  private readonly reported = new Set<string>()
  private readonly closing = new AbortController()

  constructor(
    private readonly context: RunContext,
    readonly name: string,
    readonly server: McpServerDefinition,
  ) {}

  /** Never rejects: a server that is down has none for now. */
  async tools(): Promise<Tool[]> {
    const begun = performance.now()
    if (begun < this.nextTryAt) return []
    try {
      const tools = await (this.listed ??= this.withClient(listTools))
      this.checkMappings(tools)
      return tools
    } catch (error) {
      this.listed = undefined
      const now = performance.now()
      if (now - begun > SLOW_FAILURE_MS) this.nextTryAt = now + AFTER_SLOW_FAILURE_MS
      this.reportOnce("start", `The MCP server ${this.name} did not start: ${explain(error)}`)
      return []
    }
  }

  async call(
    name: string,
    input: Record<string, unknown>,
    signal: AbortSignal,
  ): Promise<CallToolResult> {
    const options = {
      signal,
      timeout: SILENT_CALL_MS,
      resetTimeoutOnProgress: true,
      onprogress: () => {},
    }
    try {
      const call = (client: Client) =>
        client.callTool({ name, arguments: input }, undefined, options)
      return (await this.withClient(call)) as CallToolResult
    } catch (cause) {
      throw new Error(`The MCP server ${this.name} failed: ${explain(cause)}`, { cause })
    }
  }

  async close(): Promise<void> {
    this.closing.abort()
    await this.disconnect()
  }

  private async withClient<Value>(use: (client: Client) => Promise<Value>): Promise<Value> {
    const wasConnected = this.client !== undefined
    try {
      return await use(await this.connected())
    } catch (error) {
      if (!wasConnected || !isLostSession(error)) throw error
      await this.disconnect()
      return use(await this.connected())
    }
  }

  private connected(): Promise<Client> {
    if (this.client) return this.client
    const forget = () => {
      if (this.client === opening) this.client = this.listed = undefined
    }
    const opening = (this.client = connect(this.context, this.server, this.closing.signal))
    opening.then((client) => {
      this.reported.delete("start")
      client.onclose = forget
      // An SSE session ends with its stream.
      client.onerror = (error) => void (error instanceof SseError && client.close())
      client.setNotificationHandler(ToolListChangedNotificationSchema, () => {
        this.listed = undefined
      })
    }, forget)
    return opening
  }

  private async disconnect(): Promise<void> {
    const { client } = this
    this.client = this.listed = undefined
    await Promise.allSettled([client?.then((open) => open.close())])
  }

  private checkMappings(tools: Tool[]): void {
    const names = tools.map((tool) => tool.name)
    for (const mapped of Object.keys(this.server.tools ?? {})) {
      if (names.includes(mapped)) continue
      const text = `The MCP server ${this.name} has no tool ${mapped} to map. It has: ${names.join(", ")}`
      this.reportOnce(`tool ${mapped}`, text)
    }
  }

  private reportOnce(subject: string, text: string): void {
    if (!this.reported.has(subject)) this.context.step({ kind: "output", text, failed: true })
    this.reported.add(subject)
  }
}

async function listTools(client: Client): Promise<Tool[]> {
  const tools: Tool[] = []
  let cursor: string | undefined
  do {
    const page = await client.listTools({ cursor })
    tools.push(...page.tools)
    if (tools.length > MOST_TOOLS) throw new Error(`it lists more than ${MOST_TOOLS} tools`)
    cursor = page.tools.length > 0 ? page.nextCursor : undefined
  } while (cursor)
  return tools
}
