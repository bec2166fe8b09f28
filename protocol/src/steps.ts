import { z } from "zod"
import { idSchema, timeSchema } from "./fields"
import { LIMITS } from "./limits"
import { pageQuerySchema } from "./pages"
import { actionTypeSchema } from "./rules"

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
  /** Shared by a tool call, its decision and its output. For a gated call, the request's id. */
  callId: idSchema.optional(),
  /** On a tool call that passed the gate. */
  actionType: actionTypeSchema.optional(),
  /** On a decision. `returned`: handed back unrun, because an instruction was unread. */
  outcome: z.enum(["allowed", "auto_allowed", "denied", "expired", "returned"]).optional(),
  /** On a decision made by rules, as they stood then. */
  rules: z.array(z.object({ id: idSchema, pattern: z.string() })).optional(),
  /** On a user_message that came from the phone. */
  messageId: idSchema.optional(),
  /** An output that reports a failure or a crash. */
  failed: z.boolean().optional(),
  /** The text was cut at the limit. */
  truncated: z.boolean().optional(),
})
export type TranscriptStep = z.infer<typeof stepSchema>

/** `cursor` is a seq, itself excluded. */
export const stepQuerySchema = pageQuerySchema.extend({
  kind: stepKindSchema.optional(),
  /** Plain text, in any letter case. */
  search: z.string().trim().max(LIMITS.searchChars).optional(),
})

/** Model text so far, not stored. An empty text, or the agent's next thought, ends it. */
export const stepDraftSchema = z.object({
  type: z.literal("step.draft"),
  agentId: idSchema,
  text: z.string().max(LIMITS.stepChars),
})
export type StepDraftFrame = z.infer<typeof stepDraftSchema>
