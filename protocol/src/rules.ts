import { z } from "zod"
import { countSchema, deviceRefSchema, idSchema, textOfBytes, timeSchema } from "./fields"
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
  /** A trial rule: any command may be tried in the folders of `within`, and its changes decide. */
  trial: z.boolean().optional(),
  /** It also covers commands that run outside the sandbox. */
  unconfined: z.boolean().optional(),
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
  .extend({
    minutes: ruleDraftSchema.shape.minutes.nullable(),
    /** The `version` that the form was opened on. If the rule has a newer one: `changed`. */
    ifVersion: countSchema,
    /** Further rules, saved together with the edit or not at all. */
    add: ruleDraftsSchema,
  })
  .partial()
export type RulePatch = z.infer<typeof rulePatchSchema>

export const ruleCopySchema = z.object({
  ruleIds: z.array(idSchema).min(1).max(LIMITS.rulesPerAgent),
  /** Points what names the first agent's folder at this agent's. */
  retarget: z.boolean().optional(),
})

export const ruleSchema = ruleDraftSchema.omit({ minutes: true }).extend({
  id: idSchema,
  agentId: idSchema,
  effect: effectSchema,
  kind: z.enum(["always", "temporary"]),
  expiresAt: timeSchema.nullable(),
  createdAt: timeSchema,
  hitCount: countSchema,
  lastHitAt: timeSchema.nullable(),
  /** The agent's `rulesVersion` when this rule last changed. */
  version: countSchema,
  /** Who last saved it. */
  device: deviceRefSchema.optional(),
})
export type Rule = z.infer<typeof ruleSchema>

/** Rules as they stood when they answered, so that an edit does not rewrite history. */
export const namedRulesSchema = z.array(
  ruleSchema.pick({ id: true, pattern: true, trial: true }).extend({
    actionType: actionTypeSchema.optional(),
  }),
)
export type NamedRules = z.infer<typeof namedRulesSchema>
