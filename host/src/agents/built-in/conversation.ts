import type { FilePart, ModelMessage, TextPart, ToolCallPart, ToolResultPart } from "ai"
import { z } from "zod"
import { jpegPart } from "../../files/picture"
import { CUT_OFF } from "../../driver/work"
import { failed, notRun } from "../../tools/define-tool"
import type { ToolResult } from "../../tools/tool"
import { PICTURE_NOT_SHOWN } from "../guidance"
import type { ReasoningDetails } from "./reasoning-details"

/** What the owner said, or one answer of the model with the results of its calls. */
export type Entry = OwnerEntry | ModelEntry

export interface OwnerEntry {
  from: "owner"
  text: string
  pictures?: string[]
  /** What Reins shows as a task begins. Only the latest is worth its room. */
  isOpening?: boolean
}

export interface ModelEntry {
  from: "model"
  text: string
  calls: RecordedCall[]
  /** From an endpoint that sent it as `reasoning_content`. DeepSeek refuses to go on without it. */
  reasoningContent?: string
  /** From OpenRouter, which wants them back unchanged. */
  reasoningDetails?: ReasoningDetails
  /** What Reins has to say to the model about this answer. */
  remark?: string
}

export interface RecordedCall {
  id: string
  name: string
  input: unknown
  /** What a provider wants sent back with the call, such as a signature. */
  providerOptions?: ToolCallPart["providerOptions"]
  started?: boolean
  result?: Pick<ToolResult, "outcome" | "text" | "pictures" | "isPage">
}

interface StoredMemory {
  /** The task that the conversation has come to. */
  taskId?: string
  conversation: Entry[]
}

const memorySchema = z.object({ conversation: z.array(z.looseObject({ from: z.string() })) })

/** An agent redefined from another kind has that kind's memory, and begins afresh. */
export function recall(memory: unknown): StoredMemory {
  return memorySchema.safeParse(memory).success ? (memory as StoredMemory) : { conversation: [] }
}

/** Pictures are too large to store after every call. Their paths stay, to be read again. */
export const memoryOf = ({ taskId, conversation }: StoredMemory): StoredMemory => ({
  taskId,
  conversation: withLatestPictures(conversation, 0),
})

export const fromOwner = (text: string): OwnerEntry => ({ from: "owner", text })

export const REINS_MARK = "[Reins: "
export const fromReins = (text: string) => `${REINS_MARK}${text}]`

export const picturesIn = (entry: Entry): string[] =>
  entry.from === "owner"
    ? (entry.pictures ?? [])
    : entry.calls.flatMap(({ result }) => result?.pictures ?? [])

export function withLatestPictures(conversation: Entry[], most: number): Entry[] {
  let excess = conversation.flatMap(picturesIn).length - most
  return conversation.map((entry): Entry => {
    if (excess <= 0 || picturesIn(entry).length === 0) return entry
    if (entry.from === "owner") {
      return { ...entry, pictures: picturesIn(entry).filter(() => excess-- <= 0) }
    }
    const calls = entry.calls.map((call) => {
      if (!call.result?.pictures || excess <= 0) return call
      const { outcome, text, pictures } = call.result
      excess -= pictures.length
      return { ...call, result: { outcome, text: `${text}\n${PICTURE_NOT_SHOWN}` } }
    })
    return { ...entry, calls }
  })
}

export function toMessages(conversation: Entry[]): ModelMessage[] {
  const messages: ModelMessage[] = []
  const say = (text: string | undefined, pictures: string[]) => {
    const parts = [...textParts(text), ...pictures.map(picturePart)]
    const last = messages.at(-1)
    // Some chat templates refuse two user messages in a row.
    if (last?.role === "user" && Array.isArray(last.content)) last.content.push(...parts)
    else if (parts.length > 0) messages.push({ role: "user", content: parts })
  }
  // Other endpoints refuse the field, and one that sends it wants it on every answer.
  const wantsReasoning = conversation.some((entry) => "reasoningContent" in entry)
  for (const entry of conversation) {
    if (entry.from === "owner") {
      say(entry.text, picturesIn(entry))
      continue
    }
    const reasoning = {
      ...(wantsReasoning && { reasoning_content: entry.reasoningContent ?? "" }),
      ...(entry.reasoningDetails && { reasoning_details: entry.reasoningDetails }),
    }
    messages.push({
      role: "assistant",
      content: [...textParts(entry.text), ...entry.calls.map(callPart)],
      providerOptions: { openaiCompatible: reasoning },
    })
    if (entry.calls.length > 0)
      messages.push({ role: "tool", content: entry.calls.map(resultPart) })
    // A tool's result can hold only text.
    const pictures = picturesIn(entry)
    if (pictures.length > 0) say(fromReins("the pictures that you read, in order."), pictures)
    if (entry.remark) say(fromReins(entry.remark), [])
  }
  return messages
}

const textParts = (text: string | undefined): TextPart[] => (text ? [{ type: "text", text }] : [])

function picturePart(dataUri: string): FilePart {
  const { mimeType, data } = jpegPart(dataUri)
  return { type: "file", mediaType: mimeType, data }
}

function callPart({ id, name, input, providerOptions = {} }: RecordedCall): ToolCallPart {
  // The SDK files Gemini's signature under the provider's name, and sends it only from `google`.
  const [google] = Object.values(providerOptions)
  const signature = google && { providerOptions: { google } }
  return { type: "tool-call", toolCallId: id, toolName: name, input, ...signature }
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
