import {
  ruleDraftSchema,
  type Agent,
  type ApprovalRequest,
  type Rule,
  type RuleDraft,
} from "@reins/protocol"
import { z } from "zod"
import type { RuleBook } from "@/models"

/** What the editor was opened for: a request, a saved rule, or with neither a new rule. */
export interface Subject {
  agent: Agent
  book: RuleBook
  request?: ApprovalRequest
  rule?: Rule
}

const { actionType, pattern, effect, within, methods } = ruleDraftSchema.shape

export const foldersIn = (lines: string) =>
  lines
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean)

const entrySchema = z.object({
  actionType,
  effect: effect.unwrap(),
  pattern,
  /** One folder a line. */
  within: z.string().superRefine((lines, context) => {
    const message = within.safeParse(foldersIn(lines)).error?.issues[0]?.message
    if (message) context.addIssue({ code: "custom", message })
  }),
  methods: methods.unwrap(),
  /** Its place among the rules that the editor opened with. An added exception has none. */
  origin: z.number().optional(),
})

export const ruleFormSchema = z.object({
  entries: z.array(entrySchema),
  /** "kept" leaves a grant that is being edited to end when it would have. */
  lasts: z.union([z.enum(["always", "kept"]), ruleDraftSchema.shape.minutes.unwrap()]),
})
export type RuleForm = z.infer<typeof ruleFormSchema>
export type Entry = RuleForm["entries"][number]

export const entryOf = (draft: RuleDraft, origin?: number): Entry => ({
  origin,
  actionType: draft.actionType,
  effect: draft.effect ?? "allow",
  pattern: draft.pattern,
  within: draft.within?.join("\n") ?? "",
  methods: draft.methods ?? [],
})

/** A narrowing left over from another action type is dropped. */
export function draftOf(entry: Entry, lasts: RuleForm["lasts"] = "always"): RuleDraft {
  return {
    actionType: entry.actionType,
    effect: entry.effect,
    pattern: entry.pattern,
    within: entry.actionType === "shell_command" ? foldersIn(entry.within) : [],
    methods: entry.actionType === "network_call" ? entry.methods : [],
    ...(typeof lasts === "number" && { minutes: lasts }),
  }
}

export const isComplete = (entry: Entry) => entrySchema.safeParse(entry).success
