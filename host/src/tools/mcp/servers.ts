import { createHash } from "node:crypto"
import { addAbortListener } from "node:events"
import type { CallToolResult, Tool } from "@modelcontextprotocol/sdk/types.js"
import { z } from "zod"
import type { McpServerDefinition } from "../../driver/definition"
import type { RunContext } from "../../driver/driver"
import { bounded } from "../../text/bounded-text"
import { defineTool, done, failed } from "../define-tool"
import { forModels } from "../for-models"
import type { GatedTool } from "../tool"
import { McpConnection } from "./connection"
import { toolAction } from "./tool-action"

const TOOL_NAME_CHARS = 64

/** The owner's MCP servers for one run. */
export class McpServers {
  private readonly connections: McpConnection[]

  constructor(
    private readonly context: RunContext,
    servers: Record<string, McpServerDefinition>,
  ) {
    this.connections = Object.entries(servers)
      .filter(([, server]) => !server.disabled)
      .map(([name, server]) => new McpConnection(context, name, server))
  }

  /** A server that will not start leaves a failed step and no tools. Aborting only stops the wait. */
  tools(signal: AbortSignal): Promise<GatedTool[]> {
    const lists = this.connections.map(async (connection) =>
      (await connection.tools()).map((tool) => forModels(this.gated(connection, tool))),
    )
    return new Promise((resolve, reject) => {
      addAbortListener(signal, () => resolve([]))
      Promise.all(lists).then((tools) => resolve(tools.flat()), reject)
    })
  }

  async close(): Promise<void> {
    await Promise.all(this.connections.map((connection) => connection.close()))
  }

  private gated(connection: McpConnection, tool: Tool): GatedTool {
    const { name, server } = connection
    return defineTool(this.context, {
      name: nameForModel(name, tool.name),
      description: tool.description ?? tool.name,
      input: z.record(z.string(), z.unknown()),
      inputSchema: tool.inputSchema,
      run: (input, call) =>
        call.gated(
          toolAction(`${name}.${tool.name}`, input, server.tools?.[tool.name]),
          async () => {
            const result = await connection.call(tool.name, input, call.signal)
            return (result.isError ? failed : done)(bounded(textOf(result)))
          },
        ),
    })
  }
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
