import type { ModelMessage, TextPart, ToolCallPart, ToolResultPart } from "ai"
import { z } from "zod"
import { CUT_OFF, failed, notRun } from "../../tools/define-tool"
import type { ToolResult } from "../../tools/tool"

/** What the owner said, or one answer of the model with the results of its calls. */
export type Entry = OwnerEntry | ModelEntry

export interface OwnerEntry {
  from: "owner"
  text: string
}

export interface ModelEntry {
  from: "model"
  text: string
  calls: RecordedCall[]
}

export interface RecordedCall {
  id: string
  name: string
  input: unknown
  /** What a provider wants sent back with the call, such as a signature. */
  providerOptions?: ToolCallPart["providerOptions"]
  started?: boolean
  result?: Pick<ToolResult, "outcome" | "text">
}

export interface Memory {
  conversation: Entry[]
}

const memorySchema = z.object({ conversation: z.array(z.looseObject({ from: z.string() })) })

/** An agent redefined from another kind has that kind's memory, and begins afresh. */
export function recall(memory: unknown): Entry[] {
  return memorySchema.safeParse(memory).success ? (memory as Memory).conversation : []
}

export const fromOwner = (text: string): OwnerEntry => ({ from: "owner", text })

export function toMessages(conversation: Entry[]): ModelMessage[] {
  const messages: ModelMessage[] = []
  for (const entry of conversation) {
    const last = messages.at(-1)
    const text: TextPart[] = entry.text ? [{ type: "text", text: entry.text }] : []
    if (entry.from === "owner") {
      // Some chat templates refuse two user messages in a row.
      if (last?.role === "user" && Array.isArray(last.content)) last.content.push(...text)
      else messages.push({ role: "user", content: text })
      continue
    }
    messages.push({ role: "assistant", content: [...text, ...entry.calls.map(callPart)] })
    if (entry.calls.length > 0)
      messages.push({ role: "tool", content: entry.calls.map(resultPart) })
  }
  return messages
}

function callPart({ id, name, input, providerOptions }: RecordedCall): ToolCallPart {
  return { type: "tool-call", toolCallId: id, toolName: name, input, providerOptions }
}

function resultPart(call: RecordedCall): ToolResultPart {
  const { outcome, text } = call.result ?? lostResult(call)
  const output: ToolResultPart["output"] =
    outcome === "denied"
      ? { type: "execution-denied", reason: text }
      : { type: outcome === "done" ? "text" : "error-text", value: text }
  return { type: "tool-result", toolCallId: call.id, toolName: call.name, output }
}

/** A Stop or a crash leaves calls without results, and endpoints refuse such a conversation. */
function lostResult({ started }: RecordedCall): ToolResult {
  if (!started) return notRun("the run ended first.")
  return failed(
    `${CUT_OFF} the run ended during this call, so it may or may not have happened. Check before repeating it.`,
  )
}
