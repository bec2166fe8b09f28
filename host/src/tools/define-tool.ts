import { randomUUID } from "node:crypto"
import { cutText, describeIssue, LIMITS, type Action } from "@reins/protocol"
import { z } from "zod"
import type { GateAnswer, RunContext } from "../driver/driver"
import { NOT_RUN, type Cleared, type Work } from "../driver/work"
import { causeOf } from "../text/cause"
import type { GatedTool, ToolResult } from "./tool"

export const notRun = (why: string): ToolResult => ({
  outcome: "returned",
  text: `${NOT_RUN} ${why}`,
})
export const RETURNED = notRun(
  "the owner has sent an instruction. Read it, then decide whether this is still wanted.",
)

const HIDDEN = /\{\{\s*secret:|\[hidden: /i
const NOT_FILLED =
  "only fetch and browser can use {{secret:NAME}}, and nothing can use a [hidden] value. Leave that part as it is."

export const summarySchema = z
  .string()
  .optional()
  .describe("One short line telling the owner what this is for")

export const done = (text: string): ToolResult => ({ outcome: "done", text })
export const failed = (text: string): ToolResult => ({ outcome: "failed", text })

/** One call of a tool. Whatever `work` throws becomes a failed result on the same card. */
export interface ToolCall {
  signal: AbortSignal
  /** Has the work done, if the gate allows `action`. */
  act(action: Action, work: Work): Promise<ToolResult>
  /** `act`, for work that reaches beyond this computer. */
  gated(action: Action, work: (granted: Cleared) => Promise<ToolResult>): Promise<ToolResult>
  /** Work that needs no permission. An unread instruction still holds it. */
  free(title: string, work: () => Promise<ToolResult>): Promise<ToolResult>
}

interface ToolSpec<Input> {
  name: string
  description: string
  input: z.ZodType<Input>
  /** For a tool whose schema is another program's to check. */
  inputSchema?: Record<string, unknown>
  together?: boolean
  /** It fills in `{{secret:NAME}}`, or only talks of it. Any other tool would pass that on as it is. */
  takesSecrets?: boolean
  run(input: Input, call: ToolCall): Promise<ToolResult>
}

export function defineTool<Input>(context: RunContext, spec: ToolSpec<Input>): GatedTool {
  const { $schema: _dialect, ...inputSchema } =
    spec.inputSchema ?? z.toJSONSchema(spec.input, { io: "input" })
  return {
    name: spec.name,
    description: spec.description,
    inputSchema,
    together: spec.together,
    async run(input, signal) {
      try {
        signal.throwIfAborted()
        if (!spec.takesSecrets && HIDDEN.test(JSON.stringify(input))) throw new Error(NOT_FILLED)
        const result = await spec.run(spec.input.parse(input), beginCall(context, signal))
        return { ...result, text: context.secrets.mask(result.text) }
      } catch (error) {
        if (signal.aborted) return notRun("the owner interrupted.")
        const cause = error instanceof z.ZodError ? describeIssue(error) : causeOf(error)
        const text = `${spec.name} did not run: ${context.secrets.mask(cause)}`
        context.step({ kind: "output", text, failed: true, refusedCall: true })
        return failed(text)
      }
    },
  }
}

function refusalOf(
  answer: Exclude<GateAnswer, { outcome: "allowed" }>,
  signal: AbortSignal,
): ToolResult {
  if (answer.outcome === "returned") return RETURNED
  // Withdrawn by an interruption, which is no verdict on the action.
  if (signal.aborted) return notRun(answer.reason)
  return { outcome: "denied", text: answer.reason, pause: answer.pause }
}

/** `gated`, for what happens between the model's calls. An idle agent stays idle. */
export function gatedApart(context: RunContext, signal: AbortSignal): ToolCall["gated"] {
  return async (action, perform) => {
    const answer = await context.gate(action, signal)
    if (answer.outcome !== "allowed") return refusalOf(answer, signal)
    const result = await perform(answer)
    const flags = { irreversible: true, failed: result.outcome === "failed" || undefined }
    context.step({ kind: "output", callId: answer.callId, text: result.text, ...flags })
    return result
  }
}

function beginCall(context: RunContext, signal: AbortSignal): ToolCall {
  async function act(action: Action, work: Work): Promise<ToolResult> {
    const summary = cutText(action.summary, LIMITS.summaryChars)
    const answer = await context.gate({ ...action, summary }, signal, work)
    return answer.outcome === "allowed" ? answer.result! : refusalOf(answer, signal)
  }

  return {
    signal,
    act,
    gated: (action, perform) => act(action, { kind: "call", perform }),
    async free(title, work) {
      if (context.hasUnread()) return RETURNED
      const callId = randomUUID()
      context.working(title)
      context.step({ kind: "tool_call", callId, text: title })
      const result = await work().catch((error) => failed(causeOf(error)))
      const flag = result.outcome === "failed" ? { failed: true } : {}
      context.step({ kind: "output", callId, text: result.text, ...flag })
      return result
    },
  }
}
