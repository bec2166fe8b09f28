import { z } from "zod"
import { LIMITS } from "./limits"

/** The parts of a mail that the owner can correct before allowing it. */
export const mailDraftSchema = z.object({
  subject: z
    .string()
    .trim()
    .min(1, "Enter a subject")
    .max(LIMITS.summaryChars, "A subject is at most 500 characters")
    .regex(/^\P{Cc}*$/u, "A subject is one line"),
  text: z.string().max(LIMITS.stepChars, "A mail's text is at most 20,000 characters"),
})

export const correctionsSchema = mailDraftSchema.partial()
export type Corrections = z.infer<typeof correctionsSchema>
