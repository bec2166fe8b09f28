import { jsonSchema, streamText, tool, type LanguageModel } from "ai"
import { causeOf, failed } from "../../tools/define-tool"
import type { GatedTool } from "../../tools/tool"
import { toMessages, type Entry, type ModelEntry } from "./conversation"

/** Room for the largest file that can be written. A model stuck on repeat would never end. */
const LONGEST_ANSWER = 2_000_000

export interface Question {
  model: LanguageModel
  system: string
  conversation: Entry[]
  tools: GatedTool[]
  signal: AbortSignal
  /** Called once, when the model begins to answer. Status 200 alone can still bring an error. */
  onAccepted(): void
  onDraft(text: string): void
}

export interface Answer {
  /** What had arrived by the end. It holds no calls after a failure or an interruption. */
  entry: ModelEntry
  reasoning: string
  /** The model ran out of room to write in. */
  cutShort: boolean
  failure?: unknown
}

/** One model call. Its tools are only declared, so nothing runs until the whole answer is in. */
export async function askModel(question: Question): Promise<Answer> {
  const entry: ModelEntry = { from: "model", text: "", calls: [] }
  const answer: Answer = { entry, reasoning: "", cutShort: false }
  let accepted = false
  let length = 0
  const accept = (text = "") => {
    if (!accepted) question.onAccepted()
    accepted = true
    length += text.length
    if (length > LONGEST_ANSWER) throw new Error("its answer went on past two million characters")
  }
  const hangUp = new AbortController()

  try {
    const { fullStream } = streamText({
      model: question.model,
      system: question.system,
      messages: toMessages(question.conversation),
      tools: Object.fromEntries(
        question.tools.map(({ name, description, inputSchema }) => [
          name,
          tool({ description, inputSchema: jsonSchema(inputSchema) }),
        ]),
      ),
      abortSignal: AbortSignal.any([question.signal, hangUp.signal]),
      maxRetries: 1,
      // The default prints the request, conversation included. Errors arrive in the stream too.
      onError: () => {},
    })
    for await (const part of fullStream) {
      question.signal.throwIfAborted()
      switch (part.type) {
        case "error":
          throw part.error
        case "reasoning-delta":
          accept(part.text)
          question.onDraft((answer.reasoning += part.text))
          break
        case "text-delta":
          accept(part.text)
          question.onDraft((entry.text += part.text))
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
      }
    }
    question.signal.throwIfAborted()
  } catch (error) {
    hangUp.abort()
    entry.calls = []
    if (!question.signal.aborted) answer.failure = error
  }
  return answer
}
