import { LIMITS } from "@reins/protocol"
import { jsonSchema, streamText, tool, type LanguageModel, type LanguageModelUsage } from "ai"
import { z } from "zod"
import type { Spent } from "../../driver/driver"
import { causeOf } from "../../text/cause"
import { failed } from "../../tools/define-tool"
import type { GatedTool } from "../../tools/tool"
import { toMessages, type Entry, type ModelEntry } from "./conversation"
import { splitThinking } from "./answer-text"
import { joinDetails, reasoningDetailsSchema } from "./reasoning-details"
import { writtenCall } from "./written-call"

/** Room for the largest file that can be written. A model stuck on repeat would never end. */
const LONGEST_ANSWER = 2_000_000

/** What the SDK does not pass on. */
const deltaSchema = z.object({
  reasoning_content: z.string().nullish(),
  reasoning_details: reasoningDetailsSchema.nullish(),
})
const chunkSchema = z.object({
  choices: z
    .tuple([z.object({ delta: deltaSchema })])
    .optional()
    .catch(undefined),
  error: z.looseObject({}).optional().catch(undefined),
})

interface Prompt {
  model: LanguageModel
  system: string
  conversation: Entry[]
  tools: Omit<GatedTool, "run">[]
  signal: AbortSignal
  /** Called once, when the model begins to answer. Status 200 alone can still bring an error. */
  onAccepted(): void
  onDraft(text: string): void
}

export interface Answer {
  /** What had arrived by the end. It holds no calls after a failure or an interruption. */
  entry: ModelEntry
  reasoning: string
  /** The model began to answer, so it has read the prompt. */
  accepted: boolean
  /** The model ran out of room to write in. */
  cutShort: boolean
  /** As the server counts it, if it says. */
  usage?: Spent
  failure?: unknown
}

/** One model call. Its tools are only declared, so nothing runs until the whole answer is in. */
export async function askModel(prompt: Prompt): Promise<Answer> {
  const entry: ModelEntry = { from: "model", text: "", calls: [] }
  const answer: Answer = { entry, reasoning: "", accepted: false, cutShort: false }
  let length = 0
  const accept = (text = "") => {
    if (!answer.accepted) prompt.onAccepted()
    answer.accepted = true
    length += text.length
    if (length > LONGEST_ANSWER) throw new Error("its answer went on past two million characters")
  }
  const hangUp = new AbortController()

  try {
    const { fullStream } = streamText({
      model: prompt.model,
      system: prompt.system,
      // Given here, the SDK does not check the whole conversation against its schema on every call.
      prepareStep: () => ({ messages: toMessages(prompt.conversation) }),
      prompt: "",
      tools: Object.fromEntries(
        prompt.tools.map(({ name, description, inputSchema }) => [
          name,
          tool({ description, inputSchema: jsonSchema(inputSchema) }),
        ]),
      ),
      abortSignal: AbortSignal.any([prompt.signal, hangUp.signal]),
      maxRetries: 0,
      includeRawChunks: true,
      // The default prints the request, conversation included. Errors arrive in the stream too.
      onError: () => {},
    })
    for await (const part of fullStream) {
      prompt.signal.throwIfAborted()
      switch (part.type) {
        case "error":
          throw part.error
        case "raw": {
          const { choices, error } = chunkSchema.catch({}).parse(part.rawValue)
          if (error) throw error
          const { reasoning_content: content, reasoning_details: details } =
            choices?.[0].delta ?? {}
          if (typeof content === "string")
            entry.reasoningContent = (entry.reasoningContent ?? "") + content
          if (details?.length) joinDetails((entry.reasoningDetails ??= []), details)
          break
        }
        case "reasoning-delta":
          accept(part.text)
          prompt.onDraft((answer.reasoning += part.text))
          break
        case "text-delta":
          accept(part.text)
          entry.text += part.text
          if (entry.text.length <= LIMITS.stepChars) prompt.onDraft(draftOf(entry.text))
          break
        case "tool-input-delta":
          accept(part.delta)
          break
        case "tool-call":
          accept()
          entry.calls.push({
            id: part.toolCallId,
            name: part.toolName,
            input: part.invalid ? {} : part.input,
            providerOptions: part.providerMetadata,
            result: part.invalid ? failed(causeOf(part.error)) : undefined,
          })
          break
        case "finish":
          if (!part.rawFinishReason) throw new Error("its answer was not a whole chat completion")
          accept()
          answer.cutShort = part.finishReason === "length"
          answer.usage = spentIn(part.totalUsage)
      }
    }
    prompt.signal.throwIfAborted()
  } catch (error) {
    hangUp.abort()
    entry.calls = []
    if (!prompt.signal.aborted) answer.failure = error
  }
  const { thinking, words } = splitThinking(entry.text)
  const isWhole = answer.failure === undefined && !prompt.signal.aborted && !answer.cutShort
  const written = isWhole && entry.calls.length === 0 && writtenCall(words, prompt.tools)
  entry.text = written ? "" : words
  if (written) entry.calls.push(written)
  return { ...answer, reasoning: answer.reasoning + thinking }
}

function spentIn({ inputTokens, outputTokens, inputTokenDetails }: LanguageModelUsage) {
  if (inputTokens === undefined) return undefined
  const whole = (count = 0) => Math.max(0, Math.round(count))
  const cachedTokens = whole(inputTokenDetails.cacheReadTokens)
  return { inputTokens: whole(inputTokens), outputTokens: whole(outputTokens), cachedTokens }
}

function draftOf(text: string): string {
  const { thinking, words } = splitThinking(text)
  return words || thinking
}
