import { randomUUID } from "node:crypto"
import { describeIssue, LIMITS, type Action } from "@reins/protocol"
import { z } from "zod"
import type { GateAnswer, RunContext } from "../driver/driver"
import type { GatedTool, ToolResult } from "./tool"

/** Begins the result of a call that was begun and not seen to its end. */
export const CUT_OFF = "Cut off:"
export const NOT_RUN = "Not run:"
export const notRun = (why: string): ToolResult => ({
  outcome: "returned",
  text: `${NOT_RUN} ${why}`,
})
export const RETURNED = notRun(
  "the owner has sent an instruction. Read it, then decide whether this is still wanted.",
)

export const summarySchema = z
  .string()
  .optional()
  .describe("One short line telling the owner what this is for")

export const done = (text: string): ToolResult => ({ outcome: "done", text })
export const failed = (text: string): ToolResult => ({ outcome: "failed", text })

export const causeOf = (error: unknown) => (error instanceof Error ? error.message : String(error))

type Allowed = Extract<GateAnswer, { outcome: "allowed" }>

/** One call of a tool. Whatever `work` throws becomes a failed result on the same card. */
export interface ToolCall {
  signal: AbortSignal
  /** Does the work only if the gate allows `action`. */
  gated(action: Action, work: (answer: Allowed) => Promise<ToolResult>): Promise<ToolResult>
  /** Work that needs no permission. An unread instruction still holds it. */
  free(title: string, work: () => Promise<ToolResult>): Promise<ToolResult>
}

interface ToolSpec<Input> {
  name: string
  description: string
  input: z.ZodType<Input>
  /** For a tool whose schema is another program's to check. */
  inputSchema?: Record<string, unknown>
  run(input: Input, call: ToolCall): Promise<ToolResult>
}

export function defineTool<Input>(context: RunContext, spec: ToolSpec<Input>): GatedTool {
  const { $schema: _dialect, ...inputSchema } =
    spec.inputSchema ?? z.toJSONSchema(spec.input, { io: "input" })
  return {
    name: spec.name,
    description: spec.description,
    inputSchema,
    async run(input, signal) {
      try {
        signal.throwIfAborted()
        return await spec.run(spec.input.parse(input), beginCall(context, signal))
      } catch (error) {
        if (signal.aborted) return notRun("the owner interrupted.")
        const cause = error instanceof z.ZodError ? describeIssue(error) : causeOf(error)
        const text = `${spec.name} did not run: ${cause}`
        context.step({ kind: "output", text, failed: true })
        return failed(text)
      }
    },
  }
}

function beginCall(context: RunContext, signal: AbortSignal): ToolCall {
  async function perform(callId: string, work: () => Promise<ToolResult>): Promise<ToolResult> {
    let result: ToolResult
    try {
      signal.throwIfAborted()
      result = await work()
    } catch (error) {
      result = failed(signal.aborted ? `${CUT_OFF} the owner interrupted.` : causeOf(error))
    }
    const flag = result.outcome === "failed" ? { failed: true } : {}
    context.step({ kind: "output", callId, text: result.text, ...flag })
    return result
  }

  return {
    signal,
    async gated(action, work) {
      const summary = action.summary.slice(0, LIMITS.summaryChars)
      const answer = await context.gate({ ...action, summary }, signal)
      if (answer.outcome === "returned") return RETURNED
      if (answer.outcome === "denied") {
        // Withdrawn by an interruption, which is no verdict on the action.
        if (signal.aborted && !answer.note) return notRun(answer.reason)
        return { outcome: "denied", text: answer.reason, pause: answer.pause, note: answer.note }
      }
      context.working(summary.slice(0, LIMITS.activityChars))
      return perform(answer.callId, () => work(answer))
    },
    async free(title, work) {
      if (context.hasUnread()) return RETURNED
      const callId = randomUUID()
      context.working(title.slice(0, LIMITS.activityChars))
      context.step({ kind: "tool_call", callId, text: title })
      return perform(callId, work)
    },
  }
}
