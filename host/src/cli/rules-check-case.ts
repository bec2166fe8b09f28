import {
  LIMITS,
  actionSchema,
  approvalRequestSchema,
  changesSchema,
  ruleDraftSchema,
  countSchema,
  sandboxModeSchema,
  sceneSchema,
  type ChangeKind,
} from "@reins/protocol"
import { RuleIndex, review, type Review } from "@reins/rules"
import { z } from "zod"

/** Other programs write null for a field they have no value for. */
const withoutNulls = (value: unknown) =>
  value !== null && typeof value === "object" && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).filter(([, field]) => field !== null))
    : value

const timeSchema = z
  .union([z.string(), z.number()])
  .transform((time) => new Date(time))
  .pipe(z.date("Not a time"))
const idSchema = z.union([z.string(), z.number()]).transform(String).optional()
const absolutePathSchema = z.string().startsWith("/", "Not an absolute path")

const ruleSchema = ruleDraftSchema.omit({ minutes: true }).extend({
  id: idSchema,
  agentId: idSchema,
  kind: z.enum(["always", "temporary"]).optional(),
  expiresAt: timeSchema.transform((time) => time.toISOString()).optional(),
})

/** Only the list is needed, and it is taken as whole unless `total` says otherwise. */
const listedChangesSchema = changesSchema
  .partial()
  .extend({
    items: z.array(changesSchema.shape.items.element.extend({ bytes: countSchema.default(0) })),
  })
  .transform(({ items, ...given }) => {
    const count = (kind: ChangeKind) =>
      items.filter((item) => item.kind === kind && item.entry !== "folder").length
    const counts = {
      created: count("created"),
      changed: count("changed"),
      moved: count("moved"),
      deleted: count("deleted"),
    }
    const rewritten = items.filter(({ how }) => how === "rewritten").length
    return {
      counts,
      rewritten,
      total: items.length,
      intoFolders: 0,
      deletedBytes: 0,
      ...given,
      items,
    }
  })

const requestSchema = approvalRequestSchema
  .pick({
    actionType: true,
    moreTargets: true,
    method: true,
    hasBody: true,
    fields: true,
    control: true,
    amount: true,
    currency: true,
    cwd: true,
    unreadable: true,
    folders: true,
    unconfined: true,
    trial: true,
  })
  .extend({
    target: z.literal("").or(actionSchema.shape.target),
    agentId: idSchema,
    changes: listedChangesSchema.optional(),
    preview: actionSchema.shape.preview.optional().catch(undefined),
    body: z.string().optional(),
    scene: sceneSchema.pick({ sandbox: true, shops: true }).optional(),
  })
  .transform(({ body, ...request }) =>
    body
      ? { ...request, hasBody: true, preview: { kind: "http" as const, body: `\n\n${body}` } }
      : request,
  )

const caseSchema = z.preprocess(
  withoutNulls,
  z.object({
    rules: z
      .array(z.preprocess(withoutNulls, ruleSchema))
      .max(LIMITS.rulesPerAgent, `An agent has at most ${LIMITS.rulesPerAgent} rules`)
      .default([]),
    request: z.preprocess(withoutNulls, requestSchema),
    home: absolutePathSchema.default("/home/owner"),
    folder: z.string().regex(/^[/~]/, "Not an absolute path").default("/home/owner/house"),
    stateFolder: absolutePathSchema.optional(),
    sandbox: sandboxModeSchema.optional(),
    now: timeSchema.optional(),
  }),
)

/** Judges one case, with paths as text. Throws an error that names the field at fault. */
export function reviewCase(input: unknown): Review {
  const parsed = caseSchema.safeParse(input)
  if (!parsed.success) {
    const [issue] = parsed.error.issues
    throw new Error([issue?.path.join("."), issue?.message].filter(Boolean).join(": "))
  }
  const { rules, request, now = new Date(), ...scene } = parsed.data
  // Rules that share an id must not replace each other, so the index goes by position.
  const index = new RuleIndex(rules.map((rule, position) => ({ ...rule, id: String(position) })))
  const result = review(index, request, { ...request.scene, ...scene, now: now.getTime() })
  const named = (ids: string[]) => ids.map((position) => rules[Number(position)]?.id ?? position)
  return {
    ...result,
    ruleIds: named(result.ruleIds),
    parts: result.parts.map((part) => ({ ...part, ruleIds: named(part.ruleIds) })),
  }
}
