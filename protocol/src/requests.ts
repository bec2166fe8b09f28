import { z } from "zod"
import { changesSchema } from "./changes"
import {
  countSchema,
  deviceRefSchema,
  idSchema,
  pathSchema,
  sourceSchema,
  textOfBytes,
  timeSchema,
} from "./fields"
import { LIMITS } from "./limits"
import { correctionsSchema, mailDraftSchema } from "./mail"
import { instructionTextSchema } from "./instructions"
import { amountSchema, currencySchema, spendingSchema } from "./money"
import { pageQuerySchema } from "./pages"
import { actionTypeSchema, methodSchema, namedRulesSchema, ruleDraftsSchema } from "./rules"
import { sandboxModeSchema, sandboxReportSchema } from "./sandbox"

export const previewSchema = z.object({
  kind: z.enum(["command", "diff", "http", "text"]),
  body: textOfBytes("A preview", LIMITS.previewBytes),
})
export type Preview = z.infer<typeof previewSchema>

/** What an agent intends to do. */
export const actionSchema = z.object({
  actionType: actionTypeSchema,
  target: textOfBytes("A target", LIMITS.targetBytes).min(1, "A target cannot be empty"),
  /** The further files of a change to several. */
  moreTargets: z.array(z.string().max(4096)).max(1000).optional(),
  /** The agent's own words. Shown, never trusted. */
  summary: z.string().max(LIMITS.summaryChars),
  preview: previewSchema,
  /** An `http` preview is the request line, the headers, an empty line and the body. */
  method: methodSchema.optional(),
  /** It has a body, which makes even a GET a send. */
  hasBody: z.boolean().optional(),
  /** What a page sends, in plain rows. */
  fields: z
    .array(z.object({ name: z.string().max(1000), value: z.string().max(LIMITS.stepChars) }))
    .max(LIMITS.pageItems)
    .optional(),
  /** The words on the button or link whose press makes the request. */
  control: z.string().max(LIMITS.summaryChars).optional(),
  /** What it costs, where that is known. A network call with an amount is a purchase. */
  amount: amountSchema.optional(),
  currency: currencySchema.optional(),
  /** Whose figure that is. The model's own is shown as such. */
  amountFrom: z.enum(["script", "tool", "agent"]).optional(),
  /** What the owner may correct in a mail. */
  mail: mailDraftSchema.optional(),
  /** Where a command starts, when that is not the agent's folder. */
  cwd: z.string().max(4096).optional(),
  /** The real action could not be read, so no allow rule covers it. */
  unreadable: z.boolean().optional(),
  /** Why it must be asked even if a rule allows it. */
  askAnyway: z.string().max(LIMITS.summaryChars).optional(),
  /** Further folders that a command asks to work in. */
  folders: z.array(pathSchema).max(16).optional(),
  /** It runs outside the sandbox, so it can do anything and cannot be undone. */
  unconfined: z.boolean().optional(),
  /** A small JPEG, as a data URI, of the photo that it would show or the page that it is on. */
  picture: z.string().max(300_000).startsWith("data:image/jpeg;base64,").optional(),
})
export type Action = z.infer<typeof actionSchema>

/**
 * What the engine learned from the host's disk and DNS while judging. With it the phone and the
 * relay read the request exactly as the host did. Only `rules` interprets the keys.
 */
export const hostFactsSchema = z.record(
  z.string(),
  z.union([z.string(), z.boolean(), z.null(), z.array(z.string())]),
)
export type HostFacts = z.infer<typeof hostFactsSchema>

export const sceneSchema = z.object({
  home: z.string().max(4096),
  folder: z.string().max(4096),
  /** Reins' own state folder. */
  stateFolder: z.string().max(4096).optional(),
  /** Absent where Reins does not perform the action, as for a script: the words alone decide. */
  sandbox: sandboxModeSchema.optional(),
  mirror: sandboxReportSchema.shape.mirror,
  /** The sites where the agent has bought. */
  shops: z.array(z.string().max(4096)).optional(),
  facts: hostFactsSchema.optional(),
})
export type Scene = z.infer<typeof sceneSchema>

export const requestStatusSchema = z.enum([
  "pending",
  "allowed",
  "denied",
  "auto_allowed",
  "expired",
])
export type RequestStatus = z.infer<typeof requestStatusSchema>

/** Why a request closed without an answer to it, or in spite of an allow. */
export const closeCauseSchema = z.enum([
  "stopped",
  "interrupted",
  "run_ended",
  "timed_out",
  "over_limit",
  "changed",
])
export type CloseCause = z.infer<typeof closeCauseSchema>

/**
 * `offered`: Try it first may be used. `done`: `changes` is what Allow will land. The rest say why a
 * trial was thrown away, so that the request stands on its words.
 */
export const trialStateSchema = z.enum([
  "offered",
  "running",
  "done",
  "too_large",
  "needs_network",
  "failed",
])
export type TrialState = z.infer<typeof trialStateSchema>

export const approvalRequestSchema = actionSchema.extend({
  id: idSchema,
  agentId: idSchema,
  runId: idSchema,
  taskId: idSchema.optional(),
  createdAt: timeSchema,
  expiresAt: timeSchema,
  scene: sceneSchema,
  status: requestStatusSchema,
  decidedBy: z.enum(["user", "rule"]).nullable(),
  /** The first of `ruleIds`. */
  ruleId: idSchema.nullable(),
  /** Every rule that answered it; each counts one hit. */
  ruleIds: z.array(idSchema),
  decidedAt: timeSchema.nullable(),
  closeCause: closeCauseSchema.nullable(),
  /** The owner's note on a denial. */
  note: z.string().nullable(),
  rules: namedRulesSchema.optional(),
  /** Who set its task, and who has added to that since. */
  setBy: z.array(sourceSchema).optional(),
  /** What the owner changed in a mail as they allowed it. */
  corrections: correctionsSchema.optional(),
  /** The deletes and rewrites that the owner left out as they allowed it: files, or folders of them. */
  except: z.array(pathSchema).max(LIMITS.exceptions).optional(),
  /** Who answered it. */
  device: deviceRefSchema.optional(),
  /** What it will do to files. It has landed once the request is allowed and acted on. */
  changes: changesSchema.optional(),
  trial: trialStateSchema.optional(),
  /** The command has run and failed, so `changes` may be half a job. This is the end of its output. */
  failure: z.string().max(1000).optional(),
  /** It is a command whose words delete. */
  deletes: z.boolean().optional(),
  /** On a purchase by an agent that has a monthly limit. */
  spending: spendingSchema.optional(),
  /** Grows when a trial adds to what the request shows. Absent means 0. */
  revision: countSchema.optional(),
  /** It ran out of time unanswered, and has been neither dismissed nor tried again. */
  missed: z.boolean().optional(),
})
export type ApprovalRequest = z.infer<typeof approvalRequestSchema>

/** The fields of a pending request that a trial replaces, all together. */
export const amendmentSchema = approvalRequestSchema
  .pick({ actionType: true, scene: true, changes: true, trial: true, failure: true })
  .extend({ revision: countSchema })
export type Amendment = z.infer<typeof amendmentSchema>

/** `revision` is the request's when it was answered. */
export const requestOutcomeSchema = approvalRequestSchema.pick({
  status: true,
  decidedBy: true,
  ruleIds: true,
  closeCause: true,
  note: true,
  device: true,
  except: true,
  corrections: true,
  revision: true,
})
export type RequestOutcome = z.infer<typeof requestOutcomeSchema>

export const CLOSED_AS = {
  stopped: { status: "denied", decidedBy: "user" },
  interrupted: { status: "denied", decidedBy: "user" },
  over_limit: { status: "denied", decidedBy: null },
  changed: { status: "expired", decidedBy: null },
  run_ended: { status: "expired", decidedBy: null },
  timed_out: { status: "expired", decidedBy: null },
} as const satisfies Record<CloseCause, Partial<RequestOutcome>>

export const decisionSchema = z.object({
  allow: z.boolean(),
  /** Saved in the same write as the decision, or neither is. */
  ruleDraft: ruleDraftsSchema.optional(),
  note: instructionTextSchema.optional(),
  except: approvalRequestSchema.shape.except,
  /** With an allow of a mail. */
  corrections: correctionsSchema.optional(),
  /** The revision that the owner saw. An allow of an older one gets `changed`. */
  revision: countSchema.optional(),
})

export const requestQuerySchema = pageQuerySchema.extend({
  status: requestStatusSchema.optional(),
  actionType: actionTypeSchema.optional(),
  /** Only those this rule answered. */
  ruleId: idSchema.optional(),
  /** Leaves each preview's body empty, for lists and dry runs. */
  brief: z.stringbool().optional(),
})
