import { z } from "zod"
import { idSchema, timeSchema } from "./fields"
import { messageTextSchema } from "./messages"

export const scheduleDraftSchema = z.object({
  /** Five cron fields, or a local date and time such as 2027-03-05T18:00 for one start. */
  cron: z.string().trim().min(1, "Enter a time").max(200),
  /** An IANA name such as Europe/Paris. */
  timeZone: z.string().trim().min(1).max(100),
  task: messageTextSchema,
})
export type ScheduleDraft = z.infer<typeof scheduleDraftSchema>

export const scheduleSchema = scheduleDraftSchema.extend({
  id: idSchema,
  agentId: idSchema,
  /** Null once a single start has passed. */
  nextAt: timeSchema.nullable(),
  /** The owner stopped the agent, and has not started it since. */
  paused: z.boolean(),
  last: z.object({ dueAt: timeSchema, outcome: z.enum(["started", "late", "skipped"]) }).nullable(),
})
export type Schedule = z.infer<typeof scheduleSchema>
