import { z } from "zod"
import { countSchema, idSchema, pathSchema, timeSchema } from "./fields"
import { instructionTextSchema } from "./instructions"

/** What starts it is one of `cron`, `onFile` and `after`. */
const draftFields = z.object({
  /** Five cron fields, or a local date and time such as 2027-03-05T18:00 for one start. */
  cron: z.string().trim().min(1, "Enter a time").max(200).optional(),
  /** With `cron`: an IANA name such as Europe/Paris. */
  timeZone: z.string().trim().min(1).max(100).optional(),
  /** The folder in which a new file starts it. */
  onFile: pathSchema.optional(),
  /** The agent, on the same computer, whose finished task starts it. */
  after: idSchema.optional(),
  task: instructionTextSchema,
})

export const scheduleDraftSchema = draftFields
  .refine(({ cron, onFile, after }) => [cron, onFile, after].filter(Boolean).length === 1, {
    error: "Give one of cron, onFile and after",
  })
  .refine(({ cron, timeZone }) => !cron || !!timeZone, {
    path: ["timeZone"],
    error: "A time needs its time zone",
  })
export type ScheduleDraft = z.infer<typeof scheduleDraftSchema>

export const scheduleEditSchema = scheduleDraftSchema.safeExtend({
  scheduleId: idSchema,
  /** The version that the edit began from. A stale one gets `changed`. */
  ifVersion: countSchema.optional(),
})

export const scheduleSchema = draftFields.extend({
  id: idSchema,
  agentId: idSchema,
  /** Grows with each edit. */
  version: countSchema.default(0),
  /** A past time is a start that waits. Null if no clock will start it, and none waits. */
  nextAt: timeSchema.nullable(),
  /** The owner stopped the agent, and has neither started it nor resumed these since. */
  paused: z.boolean(),
  /** Why nothing can start it now, such as a folder that is gone. */
  problem: z.string().max(1000).optional(),
  last: z
    .object({
      dueAt: timeSchema,
      outcome: z.enum(["started", "late", "skipped"]),
      /** Why it was skipped. `not_done`: the task that it follows failed or was left unfinished. */
      cause: z.enum(["paused", "unpaired", "not_done"]).optional(),
    })
    .nullable(),
})
export type Schedule = z.infer<typeof scheduleSchema>

/** Whether anything can still start it, if it is not paused. */
export const hasFuture = ({ cron, nextAt }: Schedule) => !cron || nextAt !== null
