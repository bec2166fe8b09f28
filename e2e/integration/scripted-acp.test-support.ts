import { once } from "node:events"
import { mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { createServer, type AddressInfo, type Socket } from "node:net"
import { tmpdir } from "node:os"
import { delimiter, join } from "node:path"
import { Duplex } from "node:stream"
import * as acp from "@agentclientprotocol/sdk"
import { Client } from "@modelcontextprotocol/sdk/client/index.js"
import { StreamableHTTPClientTransport } from "@modelcontextprotocol/sdk/client/streamableHttp.js"
import { onTestFinished } from "vitest"
import { until } from "../support"
import { defineAgent } from "./defined-agent.test-support"

const OPTIONS = (["allow_always", "allow_once", "reject_always", "reject_once"] as const).map(
  (kind) => ({ kind, optionId: kind, name: kind }),
)

/** One prompt, which the test plays out. */
class ScriptedTurn {
  cancelled = false
  private calls = 0

  constructor(
    readonly text: string,
    private readonly client: acp.AgentContext,
    private readonly sessionId: string,
    readonly end: (stopReason?: acp.StopReason, more?: object) => void,
    readonly fail: (error: Error) => void,
  ) {}

  update(update: acp.SessionUpdate) {
    return this.client.notify("session/update", { sessionId: this.sessionId, update })
  }

  say(text: string, sessionUpdate: `agent_${"message" | "thought"}_chunk` = "agent_message_chunk") {
    return this.update({ sessionUpdate, content: { type: "text", text } })
  }

  /** Resolves with the kind of option chosen, or "cancelled". */
  async ask(call: Partial<acp.ToolCallUpdate>, options = OPTIONS) {
    const toolCall = { toolCallId: `call-${++this.calls}`, ...call }
    const params = { sessionId: this.sessionId, toolCall, options }
    const { outcome } = await this.client.request("session/request_permission", params)
    return outcome.outcome === "selected" ? outcome.optionId : outcome.outcome
  }

  askToRun(command: string, toolCallId = command) {
    return this.ask({ toolCallId, kind: "execute", title: command, rawInput: { command } })
  }

  complete(toolCallId: string, text: string, more: Partial<acp.ToolCallUpdate> = {}) {
    const content = [{ type: "content" as const, content: { type: "text" as const, text } }]
    const status = "completed"
    return this.update({ sessionUpdate: "tool_call_update", toolCallId, status, content, ...more })
  }
}

/**
 * An ACP agent that the test scripts. The program that the daemon starts is only a pipe to this
 * process. With `preset` it stands on PATH as opencode.
 */
export async function scriptedAgent({
  preset = false,
  steers = false,
  takesPictures = false,
  signedIn = true,
  version = "1.19.6",
  options = [] as string[],
} = {}) {
  const turns: ScriptedTurn[] = []
  const script = {
    /** The latest session that was opened, and how. */
    session: undefined as acp.NewSessionRequest & { how: string },
    steered: [] as string[],
    /** For each prompt, how many pictures it held. */
    pictures: [] as number[],
    heedsCancel: true,
    remembers: true,
    socket: undefined as Socket,
  }
  let sessions = 0
  const textOf = ({ prompt }) => prompt.map(({ text }) => text).join("")

  const app = acp
    .agent()
    .onRequest("initialize", () => ({
      protocolVersion: 1,
      agentInfo: { name: "scripted", version },
      agentCapabilities: {
        loadSession: true,
        mcpCapabilities: { http: true },
        promptCapabilities: { image: takesPictures },
      },
      _meta: { steering: { supported: steers } },
    }))
    .onRequest("session/new", ({ params }) => {
      if (!signedIn) throw acp.RequestError.authRequired()
      script.session = { ...params, how: "new" }
      return { sessionId: `session-${++sessions}` }
    })
    .onRequest("session/load", async ({ params, client }) => {
      if (!script.remembers) throw acp.RequestError.invalidParams()
      script.session = { ...params, how: `load ${params.sessionId}` }
      await new ScriptedTurn("", client, params.sessionId, null, null).say("An old message")
      return {}
    })
    .onRequest("session/prompt", ({ params, client }) => {
      script.pictures.push(params.prompt.filter(({ type }) => type === "image").length)
      return new Promise((resolve, reject) => {
        const end = (stopReason: acp.StopReason = "end_turn", more = {}) =>
          resolve({ stopReason, ...more })
        turns.push(new ScriptedTurn(textOf(params), client, params.sessionId, end, reject))
      })
    })
    .onRequest("_session/steering", textOf, ({ params }) => {
      script.steered.push(params)
      return { outcome: "injected" }
    })
    .onNotification("session/cancel", () => {
      turns.at(-1).cancelled = true
      if (script.heedsCancel) turns.at(-1).end("cancelled")
    })

  const server = createServer((socket) => {
    script.socket = socket.on("error", () => {})
    const { writable, readable } = Duplex.toWeb(socket)
    app.connect(acp.ndJsonStream(writable, readable as ReadableStream<Uint8Array>))
  })
  await once(server.listen(0, "127.0.0.1"), "listening")

  const bin = mkdtempSync(join(tmpdir(), "reins-agent-"))
  const program = join(bin, "opencode")
  const { port } = server.address() as AddressInfo
  const pipe = `#!${process.execPath}
    const socket = require("net").connect(${port}, "127.0.0.1")
    process.stdin.pipe(socket).pipe(process.stdout)
    socket.on("close", () => { console.error("Lost my model"); process.exit(3) })`
  writeFileSync(program, pipe, { mode: 0o755 })
  onTestFinished(() => {
    server.close()
    rmSync(bin, { recursive: true })
  })

  const how = preset ? ["--with", "opencode", "--model", "mock/mock"] : ["--acp", program]
  const PATH = [bin, process.env.PATH].join(delimiter)
  const agent = await defineAgent([...how, ...options], { PATH })
  let played = 0
  const nextTurn = async () => {
    const turn = await until(() => turns[played], "a prompt")
    played++
    return turn
  }

  return {
    agent,
    script,
    turns,
    nextTurn,

    /** Starts a task, which the model takes up. */
    async begin(task = "Tidy the house") {
      await agent.start(task)
      const turn = await nextTurn()
      await turn.say("On it.")
      return turn
    },

    /** A real MCP client on the server that the session was offered. */
    async connectTools() {
      const { url, headers } = script.session.mcpServers[0] as acp.McpServerHttp
      const requestInit = {
        headers: headers.map(({ name, value }): [string, string] => [name, value]),
      }
      const client = new Client({ name: "scripted", version })
      await client.connect(new StreamableHTTPClientTransport(new URL(url), { requestInit }))
      onTestFinished(() => client.close())
      const call = async (name: string, input: Record<string, unknown>, signal?: AbortSignal) => {
        const { content } = await client.callTool({ name, arguments: input }, undefined, { signal })
        return content[0].text as string
      }
      return { url, client, call, shell: (command: string) => call("shell", { command }) }
    },
  }
}
