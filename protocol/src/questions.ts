import { z } from "zod"
import { idSchema, timeSchema } from "./fields"
import { LIMITS } from "./limits"
import { loginSchema } from "./logins"
import { instructionSourceSchema, instructionTextSchema } from "./instructions"

/** An agent's question. It grants nothing and does not expire. */
export const questionSchema = z.object({
  id: idSchema,
  agentId: idSchema,
  runId: idSchema,
  question: instructionTextSchema,
  choices: z.array(z.string().trim().min(1).max(LIMITS.listItemChars)).max(LIMITS.choices),
  /** It asks for a password. Any answer but a choice is saved on the computer, and never stored. */
  login: loginSchema.optional(),
  createdAt: timeSchema,
})
export type Question = z.infer<typeof questionSchema>

/** It is sent as an instruction, and the question closes once that is delivered. */
export const answerSchema = z.object({
  text: instructionTextSchema,
  /** The instruction's id. Sending it again retries a failed answer, and never doubles it. */
  id: idSchema.optional(),
  source: instructionSourceSchema.optional(),
})
