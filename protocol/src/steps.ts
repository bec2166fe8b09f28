import { z } from "zod"
import { changesSchema } from "./changes"
import {
  countSchema,
  deviceRefSchema,
  idSchema,
  pathSchema,
  sourceSchema,
  timeSchema,
} from "./fields"
import { LIMITS } from "./limits"
import { pageQuerySchema } from "./pages"
import { actionTypeSchema, namedRulesSchema } from "./rules"
import { taskFactsSchema, taskResultSchema, usageSchema } from "./tasks"

export const stepKindSchema = z.enum(["thought", "tool_call", "output", "user_message", "decision"])
export type StepKind = z.infer<typeof stepKindSchema>

export const stepSchema = z.object({
  id: idSchema,
  agentId: idSchema,
  /** Counts from 1 over all of an agent's runs, without gaps. */
  seq: z.number().int().min(1),
  at: timeSchema,
  kind: stepKindSchema,
  text: z.string().max(LIMITS.stepChars),
  runId: idSchema,
  /** Absent on an undo and on Reins' own lines between tasks. A task lasts over its `needs_you`. */
  taskId: idSchema.optional(),
  /** Shared by a tool call, its decision and its output. For a gated call, the request's id. */
  callId: idSchema.optional(),
  /** On a tool call that passed the gate. */
  actionType: actionTypeSchema.optional(),
  /** On a decision. `returned`: handed back unrun, because an instruction was unread. */
  outcome: z.enum(["allowed", "auto_allowed", "denied", "expired", "returned"]).optional(),
  /** On a decision made by rules, as they stood then. */
  rules: namedRulesSchema.optional(),
  /** On a user_message that came from the phone. */
  messageId: idSchema.optional(),
  /** An output that reports a failure or a crash. */
  failed: z.boolean().optional(),
  /** The text was cut at the limit. */
  truncated: z.boolean().optional(),
  /** On a decision or a user_message: who gave it. */
  device: deviceRefSchema.optional(),
  /** On a user_message from a schedule, and on the output that holds another agent's hand-off. */
  from: sourceSchema.optional(),
  /** On a user_message or a hand-off: where its attachments landed. */
  files: z.array(pathSchema).optional(),
  /** On the tool call that asks a question, and on the user_message that answers it. */
  questionId: idSchema.optional(),
  /** On a call's output, what landed. Beside `result`, all that has landed in the task. */
  changes: changesSchema.optional(),
  /** On a call's output: it did something that no undo reaches. */
  irreversible: z.boolean().optional(),
  /** On a call's output: how long it ran. */
  ms: countSchema.optional(),
  /** On the output that ends a task. */
  result: taskResultSchema.optional(),
  /** On the output that ends or stops a task, as are the next three. They cover all of it so far. */
  facts: taskFactsSchema.optional(),
  usage: usageSchema.optional(),
  /** The start of the owner's words that began it. */
  task: z.string().max(LIMITS.activityChars).optional(),
  /** The agent's closing line. Shown, never trusted. */
  said: z.string().max(LIMITS.activityChars).optional(),
  /** On the output that marks a Stop, and on that of a call which it cut off. */
  stopped: z.boolean().optional(),
  /** On the output of an undo, which has a `callId` and `changes` of its own: what it undid. */
  undid: z
    .object({
      callId: idSchema.optional(),
      taskId: idSchema.optional(),
      runId: idSchema.optional(),
      /** Only some files were asked for, or some had to be left. */
      partly: z.boolean().optional(),
    })
    .optional(),
})
export type TranscriptStep = z.infer<typeof stepSchema>

/** `cursor` is a seq, itself excluded. */
/** `file` is the one among its changes whose name a search matched. */
export type FoundStep = TranscriptStep & { file?: string }

export const stepQuerySchema = pageQuerySchema.extend({
  kind: stepKindSchema.optional(),
  /** See `searchPattern`. */
  search: z.string().trim().max(LIMITS.searchChars).optional(),
  /** A step that has these words is found too. */
  or: z.string().trim().max(LIMITS.searchChars).optional(),
})

/** Model text so far, not stored. An empty text, or the agent's next thought, ends it. */
export const stepDraftSchema = z.object({
  type: z.literal("step.draft"),
  agentId: idSchema,
  text: z.string().max(LIMITS.stepChars),
  /** That call is running, until its output step comes. `text` is the end of its output, if any. */
  callId: idSchema.optional(),
})
export type StepDraftFrame = z.infer<typeof stepDraftSchema>
export * from "./tasks"
