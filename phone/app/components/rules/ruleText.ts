import type { Rule, RuleDraft } from "@reins/protocol"
import { describeRule } from "@reins/rules"
import { t } from "@/i18n"
import { homePath, visibleLine } from "@/utils/visibleText"

const LINE_CHARS = 200

/** A pattern or target may be 64 KB. A row shows its start, and the detail all of it. */
export const lineOf = (text: string) =>
  visibleLine(text.slice(0, LINE_CHARS)) + (text.length > LINE_CHARS ? "…" : "")

export const sentenceOf = (rule: RuleDraft, agentName: string) =>
  visibleLine(describeRule(rule, agentName))

/** Names the scripts that these rules hold to their present content, or "" for none. */
export function pinNoteOf(rules: RuleDraft[], home: string): string {
  const paths = new Set(rules.flatMap(({ scriptPins = {} }) => Object.keys(scriptPins)))
  const scripts = lineOf([...paths].map((path) => homePath(path, home)).join(", "))
  return scripts && t("rules.detail.pinned", { scripts })
}

/** How a rule is narrowed, or "" when it is not. */
export function narrowingOf({ within, methods }: RuleDraft): string {
  if (within?.length) return t("rules.within", { folders: lineOf(within.join(", ")) })
  return methods?.length ? t("rules.methodsOnly", { methods: methods.join(", ") }) : ""
}

/** Newest first. Each word of `search` must be in the rule or in `context`, in any case. */
export function searchRules(rules: Rule[], search: string, context = ""): Rule[] {
  const words = search.toLowerCase().split(/\s+/).filter(Boolean)
  const labels: Record<string, string> = {}
  const matches = ({ pattern, within = [], methods = [], actionType, effect }: Rule) => {
    // Translated once for each kind, not for each of 10,000 rules.
    const label = (labels[actionType + effect] ??=
      `${t(`requests.actionType.${actionType}`)} ${t(`rules.effect.${effect}`)}`)
    const text = [pattern, ...within, ...methods, label, context].join(" ").toLowerCase()
    return words.every((word) => text.includes(word))
  }
  return (words.length > 0 ? rules.filter(matches) : [...rules])
    .sort((a, b) => Number(a.createdAt > b.createdAt) - Number(a.createdAt < b.createdAt))
    .reverse()
}
