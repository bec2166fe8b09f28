import { questionSchema } from "@reins/protocol"
import { z } from "zod"
import type { RunContext } from "../driver/driver"
import { defineTool, done, RETURNED } from "./define-tool"
import type { GatedTool } from "./tool"

/** It ends the turn rather than waits, so that the answer can come days and restarts later. */
export function askOwnerTool(context: RunContext): GatedTool {
  return defineTool(context, {
    name: "ask_owner",
    description: "Ask the owner a question that only they can answer. Not for permission to act.",
    input: z.object({
      question: questionSchema.shape.question,
      choices: questionSchema.shape.choices.optional().describe("Short answers to tap"),
    }),
    async run({ question, choices }) {
      // What is unread may be the answer.
      if (context.hasUnread()) return RETURNED
      context.askOwner(question, choices)
      return {
        ...done("The owner has been asked. Their answer comes as their next message."),
        question,
      }
    },
  })
}
