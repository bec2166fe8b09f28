import { loginSchema, questionSchema } from "@reins/protocol"
import { z } from "zod"
import type { RunContext } from "../driver/driver"
import { defineTool, done, RETURNED } from "./define-tool"
import type { GatedTool } from "./tool"

const ASKS_FOR_PASSWORD =
  /\b(what|enter|give|provide|send|share|tell|need|type)\b[^.?!]*\b(your|the|its)\b[^.?!]*\b(passwor[dt]|pass ?(phrase|code)|pin|api key)\b|\b(password|pin)\?$/i
const IS_ONE_TIME = /one.?time|verification|\b(otp|2fa|sms)\b/i
const DECLINE = "Do not sign in"

/** It ends the turn rather than waits, so that the answer can come days and restarts later. */
export function askOwnerTool(context: RunContext): GatedTool {
  return defineTool(context, {
    name: "ask_owner",
    description: "Ask the owner a question that only they can answer. Not for permission to act.",
    input: z.object({
      question: questionSchema.shape.question,
      choices: questionSchema.shape.choices.optional().describe("Short answers to tap"),
      login: z.string().optional().describe("Only to get a password or PIN: a name for it"),
      site: z.string().optional().describe("With `login`: the site's address"),
    }),
    takesSecrets: true,
    async run({ question, choices, login: name, site }) {
      // What is unread may be the answer.
      if (context.hasUnread()) return RETURNED
      const login = name ? loginSchema.parse({ name, site }) : undefined
      const isInChat = !login && !choices?.length && !IS_ONE_TIME.test(question)
      if (isInChat && ASKS_FOR_PASSWORD.test(question)) {
        throw new Error(
          "Ask for a password with `login` and `site`. If it is not one that you want, give `choices`.",
        )
      }
      if (login) context.secrets.refuseTaken(login)
      context.askOwner(question, login ? [DECLINE] : choices, login)
      return {
        ...done("The owner has been asked. Their answer comes as their next message."),
        question,
      }
    },
  })
}
