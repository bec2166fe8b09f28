import { z } from "zod"
import { idSchema, textOfBytes } from "./fields"
import { GRANT_MINUTES, LIMITS } from "./limits"

export const ACTION_TYPES = [
  "shell_command",
  "file_write",
  "file_delete",
  "network_call",
  "purchase",
  "message_send",
  "other",
] as const
export const actionTypeSchema = z.enum(ACTION_TYPES)
export type ActionType = z.infer<typeof actionTypeSchema>

export const effectSchema = z.enum(["allow", "ask", "deny"])
export type Effect = z.infer<typeof effectSchema>

export const methodSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z-]{1,32}$/, "Not an HTTP method")

export const ruleDraftSchema = z.object({
  actionType: actionTypeSchema,
  pattern: textOfBytes("A pattern", LIMITS.patternBytes).regex(/\S/, "Enter a pattern"),
  effect: effectSchema.optional(),
  within: z.array(z.string().trim().min(1).max(4096)).max(64).optional(),
  methods: z.array(methodSchema).max(16).optional(),
  /** Makes it a temporary grant. */
  minutes: z.literal(GRANT_MINUTES, "A grant lasts 15, 60 or 480 minutes").optional(),
  /** Content hashes, by path, of the scripts this rule was saved for. */
  scriptPins: z.record(z.string().max(4096), z.string().max(128)).optional(),
})
export type RuleDraft = z.infer<typeof ruleDraftSchema>

/** Ignoring a stored rule's `kind` or `expiresAt` would make a grant that was meant to end last. */
export const sentDraftSchema = z
  .looseObject({})
  .refine(
    ({ kind, expiresAt, minutes }) => minutes !== undefined || (kind !== "temporary" && !expiresAt),
    "Make a temporary rule with minutes: 15, 60 or 480, not with kind or expiresAt",
  )
  .pipe(ruleDraftSchema)

export const ruleDraftsSchema = z.preprocess(
  (drafts): unknown => (Array.isArray(drafts) ? drafts : [drafts]),
  z.array(sentDraftSchema).max(LIMITS.pageItems),
)

/** An empty `within` or `methods` lifts that narrowing; `minutes: null` makes the rule lasting. */
export const rulePatchSchema = ruleDraftSchema
  .extend({ minutes: ruleDraftSchema.shape.minutes.nullable() })
  .partial()
export type RulePatch = z.infer<typeof rulePatchSchema>

export const ruleCopySchema = z.object({
  ruleIds: z.array(idSchema).min(1).max(LIMITS.rulesPerAgent),
})

export interface Rule extends Omit<RuleDraft, "minutes"> {
  id: string
  agentId: string
  effect: Effect
  kind: "always" | "temporary"
  expiresAt: string | null
  createdAt: string
  hitCount: number
  lastHitAt: string | null
  /** The agent's `rulesVersion` when this rule last changed. */
  version: number
}
