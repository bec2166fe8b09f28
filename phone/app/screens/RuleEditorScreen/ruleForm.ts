import {
  ruleDraftSchema,
  type Agent,
  type ApprovalRequest,
  type Rule,
  type RuleDraft,
} from "@reins/protocol"
import { asMeant, refusalOf } from "@reins/rules"
import { z } from "zod"
import { lineOf } from "@/components/rules/ruleText"
import { t } from "@/i18n"
import type { RuleBook } from "@/models"

/** What the editor was opened for: a request, a saved rule, or with neither a new rule. */
export interface Subject {
  agent: Agent
  book: RuleBook
  request?: ApprovalRequest
  rule?: Rule
}

const { actionType, pattern, effect, within, methods } = ruleDraftSchema.shape

export const linesIn = (text: string) =>
  text
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean)

const fieldsSchema = z.object({
  actionType,
  effect: effect.unwrap(),
  pattern: z.string(),
  /** The pattern is one command of several lines. Otherwise each line is a rule of its own. */
  multiline: z.boolean(),
  /** One folder a line. */
  within: z.string(),
  methods: methods.unwrap(),
  trial: z.boolean(),
  unconfined: z.boolean(),
  /** Its place among the rules that the editor opened with. An added exception has none. */
  origin: z.number().optional(),
})
export type Entry = z.infer<typeof fieldsSchema>

/** Only a rule that allows commands can be a trial rule, or reach outside the sandbox. */
export const allowsCommands = (entry: Entry) =>
  entry.actionType === "shell_command" && entry.effect === "allow"

export const isTrial = (entry: Entry) => entry.trial && allowsCommands(entry)

const entrySchema = fieldsSchema.superRefine((entry, context) => {
  const refuse = (field: keyof Entry, message: string | false | undefined) => {
    if (message) context.addIssue({ code: "custom", path: [field], message })
  }
  const folders = linesIn(entry.within)
  if (isTrial(entry)) refuse("within", folders.length === 0 && t("rules.editor.trialNeedsFolder"))
  else refuse("pattern", pattern.safeParse(entry.pattern).error?.issues[0]?.message)
  refuse("within", within.safeParse(folders).error?.issues[0]?.message)
})

export const ruleFormSchema = z.object({
  entries: z.array(entrySchema),
  /** "kept" leaves a grant that is being edited to end when it would have. */
  lasts: z.union([z.enum(["always", "kept"]), ruleDraftSchema.shape.minutes.unwrap()]),
})
export type RuleForm = z.infer<typeof ruleFormSchema>

export const entryOf = (draft: RuleDraft, origin?: number): Entry => ({
  origin,
  actionType: draft.actionType,
  effect: draft.effect ?? "allow",
  pattern: draft.pattern,
  multiline: draft.pattern.includes("\n"),
  within: draft.within?.join("\n") ?? "",
  methods: draft.methods ?? [],
  trial: !!draft.trial,
  unconfined: !!draft.unconfined,
})

function patternsOf(entry: Entry): string[] {
  if (isTrial(entry)) return ["*"]
  return entry.multiline || !entry.pattern.includes("\n") ? [entry.pattern] : linesIn(entry.pattern)
}

/** What is left over from another action type or effect is dropped. */
export function draftsOf(entry: Entry, lasts: RuleForm["lasts"] = "always"): RuleDraft[] {
  const trial = isTrial(entry)
  return patternsOf(entry).map((text) =>
    asMeant({
      actionType: entry.actionType,
      effect: entry.effect,
      pattern: text,
      within: entry.actionType === "shell_command" ? linesIn(entry.within) : [],
      methods: entry.actionType === "network_call" ? entry.methods : [],
      ...(trial && { trial }),
      ...(entry.unconfined && !trial && allowsCommands(entry) && { unconfined: true }),
      ...(typeof lasts === "number" && { minutes: lasts }),
    }),
  )
}

export const isComplete = (entry: Entry) => entrySchema.safeParse(entry).success

/** Why no such rule may exist. One that is only unfinished has its error beside the field. */
export function refusalIn(entry: Entry): string | undefined {
  if (isTrial(entry) && !isComplete(entry)) return undefined
  const drafts = draftsOf(entry)
  const refused = drafts.find(refusalOf)
  if (!refused) return undefined
  const reason = refusalOf(refused)!
  return drafts.length > 1
    ? t("rules.editor.refusedLine", { pattern: lineOf(refused.pattern), reason })
    : reason
}
