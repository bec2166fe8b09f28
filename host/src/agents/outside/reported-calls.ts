import { randomUUID } from "node:crypto"
import { EventEmitter, once } from "node:events"
import type { ToolCallUpdate } from "@agentclientprotocol/sdk"
import type { RunContext } from "../../driver/driver"
import { tableOf } from "./presets/files"
import { installAdvice } from "./presets"
import type { Preset } from "./presets/preset"
import { SERVER_NAME } from "./tool-server"

/** A tool call as the agent has described it so far. */
export interface ReportedCall extends ToolCallUpdate {
  /** The gate's id for it, once allowed. */
  allowedAs?: string
  finished?: boolean
}

const REPORT_WAIT_MS = 5000

const FIELDS = [
  "kind",
  "status",
  "title",
  "name",
  "content",
  "locations",
  "rawInput",
  "rawOutput",
] as const

/** One turn's tool calls. Their fields come in pieces, before and after a permission request. */
export class ReportedCalls {
  private readonly calls = new Map<string, ReportedCall>()
  private readonly events = new EventEmitter().setMaxListeners(0)

  constructor(private readonly lentNames: string[]) {}

  has(toolCallId: string): boolean {
    return this.calls.has(toolCallId)
  }

  merge(update: ToolCallUpdate): ReportedCall {
    const call = this.calls.get(update.toolCallId) ?? { toolCallId: update.toolCallId }
    this.calls.set(update.toolCallId, call)
    const given = FIELDS.map((field) => [field, update[field] ?? call[field]])
    Object.assign(call, Object.fromEntries(given))
    this.events.emit("report")
    return call
  }

  /** Waits a few seconds at most for that many calls of lent tools to be reported. */
  async untilLent(count: number, signal: AbortSignal): Promise<void> {
    const tooLong = new AbortController()
    const timer = setTimeout(() => tooLong.abort(), REPORT_WAIT_MS)
    const patience = AbortSignal.any([signal, tooLong.signal])
    while (this.lentCount < count && !patience.aborted) {
      await once(this.events, "report", { signal: patience }).catch(() => {})
    }
    clearTimeout(timer)
  }

  private get lentCount(): number {
    return [...this.calls.values()].filter((call) => this.isLent(call)).length
  }

  /** A call is under way, or its result may not yet be in the agent's conversation. */
  get anyOpen(): boolean {
    return [...this.calls.values()].some(
      (call) =>
        !call.finished && (call.allowedAs || call.status === "in_progress" || this.isLent(call)),
    )
  }

  /** One of the agent's own tools is at work, so its model is waiting. */
  get ownRunning(): boolean {
    return [...this.calls.values()].some((call) => call.allowedAs && !call.finished)
  }

  /**
   * Whether it calls one of Reins' tools, which pass the gate by themselves. A model can choose the
   * title or the id of a command, so those count only on a call that is no command.
   */
  isLent({ toolCallId, name, title, kind, rawInput }: ReportedCall): boolean {
    const input = tableOf(rawInput)
    const isPlain = (kind ?? "other") === "other"
    const label = name ?? (isPlain && rawInput ? title : undefined)
    return this.lentNames.some(
      (tool) =>
        label === `mcp__${SERVER_NAME}__${tool}` ||
        label === `${SERVER_NAME}_${tool}` ||
        (isPlain && toolCallId.startsWith(`mcp_${SERVER_NAME}_${tool}__`)) ||
        (title === `${SERVER_NAME}: ${tool}` &&
          input.server === SERVER_NAME &&
          Object.keys(input).every((key) => ["server", "tool", "arguments"].includes(key))),
    )
  }
}

export function textOf({ content }: ReportedCall): string {
  return (content ?? [])
    .flatMap((part) =>
      part.type === "content" && part.content.type === "text" ? part.content.text : [],
    )
    .join("\n")
}

function outputOf(call: ReportedCall): string {
  const { rawOutput } = call
  const raw = typeof rawOutput === "string" ? rawOutput : JSON.stringify(rawOutput)
  return textOf(call) || raw || "[No output]"
}

const WORK_KINDS = ["read", "edit", "delete", "move", "search", "execute", "fetch"]

/** Whether it works on the computer or the network. Listing MCP resources does neither. */
function doesWork({ kind, rawInput }: ReportedCall): boolean {
  return WORK_KINDS.includes(kind ?? "") && !/mcp_resource/.test(String(tableOf(rawInput).tool))
}

/** Puts the end of one of the agent's own calls in the transcript. */
export function showFinished(context: RunContext, call: ReportedCall, preset?: Preset): void {
  const callId = call.allowedAs ?? randomUUID()
  const failed = call.status === "failed"
  const title = call.title ?? call.name ?? "A tool"
  const unasked = !call.allowedAs && !failed && doesWork(call)
  if (!call.allowedAs) {
    context.step({
      kind: "tool_call",
      callId,
      text: unasked ? `Ran without asking: ${title}` : title,
    })
  }
  context.step({ kind: "output", callId, text: outputOf(call), ...(failed && { failed }) })
  if (unasked && preset) {
    context.crashed(
      `${preset.title} used a tool of its own that Reins had switched off, so it was stopped. Go back to the tested version. ${installAdvice(preset)}`,
    )
  }
}
