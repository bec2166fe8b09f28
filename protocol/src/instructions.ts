import { z } from "zod"
import type { DeviceRef } from "./fields"
import type { Attachment } from "./files"
import { LIMITS } from "./limits"
import { pageQuerySchema } from "./pages"
import { stepQuerySchema } from "./steps"

export const instructionTextSchema = z
  .string()
  .trim()
  .min(1, "Enter a message")
  .max(LIMITS.instructionChars, "A message is at most 4,000 characters")

export const instructionSourceSchema = z.enum(["typed", "voice"])

/** Why a delivered instruction will never be read. */
export const unreadCauseSchema = z.enum(["run_ended", "taken_back"])
export type UnreadCause = z.infer<typeof unreadCauseSchema>

export const instructionQuerySchema = pageQuerySchema.extend({
  search: stepQuerySchema.shape.search,
})

/** An instruction as the relay records it. The wire and the screens call it a message. */
export interface OutboundMessage {
  id: string
  agentId: string
  text: string
  source: z.infer<typeof instructionSourceSchema>
  interrupt: boolean
  state: "sending" | "delivered" | "failed"
  /** The latest attempt: Retry moves it. */
  sentAt: string
  ackAt: string | null
  readAt: string | null
  unreadCause: UnreadCause | null
  device?: DeviceRef
  attachments?: Attachment[]
  /** The question that it answers. */
  questionId?: string
  /** The request whose denial it is the note of. It waits for the host as long as that would have. */
  requestId?: string
  /** It is the task of a Start. */
  starts?: boolean
}
