// What Reins tells every model, built in or outside.
import type { UnreadInstruction } from "../driver/driver"

export const ON_QUESTIONS =
  "The owner is away and may not see your words. When you need a choice or a fact from them, call ask_owner: a question in plain text never reaches them."

/** An instruction with what came with it: the question that it answers, and its files. */
export function instructionText({ text, question, files = [] }: UnreadInstruction): string {
  const answer = question ? `Answer to your question "${question}": ${text}` : text
  return [answer, ...files.map((path) => `Attached: ${path}`)].join("\n")
}

export const NO_PICTURES =
  "This model does not take pictures, so it was given only the file's path."
export const PICTURE_NOT_SHOWN = "[The picture itself is not shown to you.]"
