import { LIMITS, mailDraftSchema } from "@reins/protocol"
import { z } from "zod"
import { summarySchema } from "../define-tool"

const timeSchema = z.string().optional()

export const inputSchema = z.object({
  to: z.string().describe("Addresses, with commas between"),
  subject: mailDraftSchema.shape.subject,
  text: mailDraftSchema.shape.text,
  attachments: z.array(z.string()).max(LIMITS.attachments).optional().describe("Paths of files"),
  invite_start: timeSchema.describe("Only for a calendar invitation, such as 2027-03-05T18:00"),
  invite_end: timeSchema,
  invite_place: z.string().max(LIMITS.summaryChars).optional(),
  summary: summarySchema,
})
export type MailInput = z.infer<typeof inputSchema>
