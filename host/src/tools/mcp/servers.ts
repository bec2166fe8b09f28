import { createHash } from "node:crypto"
import { once } from "node:events"
import { Client } from "@modelcontextprotocol/sdk/client/index.js"
import { StreamableHTTPClientTransport } from "@modelcontextprotocol/sdk/client/streamableHttp.js"
import type { CallToolResult, Tool } from "@modelcontextprotocol/sdk/types.js"
import { z } from "zod"
import { version } from "../../../package.json"
import type { McpServerDefinition } from "../../driver/definition"
import type { RunContext } from "../../driver/driver"
import { bounded } from "../../text/bounded-text"
import { causeOf, defineTool, done, failed } from "../define-tool"
import type { GatedTool } from "../tool"
import { ProcessTransport } from "./process-transport"
import { toolAction } from "./tool-action"

const SILENT_CALL_MS = 10 * 60_000
const MOST_TOOLS = 500
const TOOL_NAME_CHARS = 64

/** The owner's MCP servers for one run. Each starts when first needed, and again if it dies. */
export class McpServers {
  private readonly connections = new Map<string, Promise<GatedTool[]>>()
  private readonly clients = new Set<Client>()

  constructor(
    private readonly context: RunContext,
    private readonly servers: Record<string, McpServerDefinition>,
  ) {}

  /** A server that will not start leaves a failed step and no tools. Aborting only stops the wait. */
  async tools(signal: AbortSignal): Promise<GatedTool[]> {
    const lists = Object.entries(this.servers).map(([name, server]) => {
      const connection = this.connections.get(name) ?? this.connect(name, server)
      this.connections.set(name, connection)
      return connection
    })
    return (await Promise.race([Promise.all(lists), once(signal, "abort").then(() => [])])).flat()
  }

  async close(): Promise<void> {
    await Promise.allSettled([...this.clients].map((client) => client.close()))
  }

  private async connect(name: string, server: McpServerDefinition): Promise<GatedTool[]> {
    const client = new Client({ name: "reins", version })
    const transport = this.transportTo(server)
    this.clients.add(client)
    try {
      await client.connect(transport)
      const tools = await listTools(client)
      client.onclose = () => {
        this.clients.delete(client)
        this.connections.delete(name)
      }
      for (const mapped of Object.keys(server.tools ?? {})) {
        if (tools.some((tool) => tool.name === mapped)) continue
        const known = tools.map((tool) => tool.name).join(", ")
        this.report(`The MCP server ${name} has no tool ${mapped} to map. It has: ${known}`)
      }
      return tools.map((tool) => this.gated(name, server, client, tool))
    } catch (error) {
      const output = transport instanceof ProcessTransport ? `\n${transport.errorOutput}` : ""
      this.report(`The MCP server ${name} did not start: ${causeOf(error)}${output}`.trimEnd())
      await Promise.allSettled([client.close()])
      return []
    }
  }

  private transportTo({ command, args = [], env, url = "", headers }: McpServerDefinition) {
    const { context } = this
    const cwd = context.scene.folder
    return command
      ? new ProcessTransport(() => context.spawn(command, args, { cwd, env }))
      : new StreamableHTTPClientTransport(new URL(url), { requestInit: { headers } })
  }

  private gated(name: string, server: McpServerDefinition, client: Client, tool: Tool): GatedTool {
    return defineTool(this.context, {
      name: nameForModel(name, tool.name),
      description: tool.description ?? tool.name,
      input: z.record(z.string(), z.unknown()),
      inputSchema: tool.inputSchema,
      run: (input, call) =>
        call.gated(
          toolAction(`${name}.${tool.name}`, input, server.tools?.[tool.name]),
          async () => {
            const result = (await client.callTool(
              { name: tool.name, arguments: input },
              undefined,
              {
                signal: call.signal,
                timeout: SILENT_CALL_MS,
                resetTimeoutOnProgress: true,
                onprogress: () => {},
              },
            )) as CallToolResult
            return (result.isError ? failed : done)(bounded(textOf(result)))
          },
        ),
    })
  }

  private report(text: string): void {
    this.context.step({ kind: "output", text, failed: true })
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

/** Endpoints accept few characters in a name. The hash keeps two altered names apart. */
function nameForModel(server: string, tool: string): string {
  const name = `${server}__${tool}`
  if (/^[\w-]+$/.test(name) && name.length <= TOOL_NAME_CHARS) return name
  const hash = createHash("sha256").update(name).digest("hex").slice(0, 7)
  return `${name.replace(/[^\w-]/g, "_").slice(0, TOOL_NAME_CHARS - 8)}_${hash}`
}

function textOf({ content, structuredContent }: CallToolResult): string {
  const parts = content.map((part) => {
    if (part.type === "text") return part.text
    if (part.type === "resource_link") return part.uri
    if (part.type === "resource" && "text" in part.resource) return part.resource.text
    return `[${part.type} content, which is not text]`
  })
  return parts.join("\n") || (structuredContent ? JSON.stringify(structuredContent) : "[No output]")
}
