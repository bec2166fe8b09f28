import type { Agent, Rule, RuleDraft } from "@reins/protocol"
import { couldSpend, describeRule, runsAnything } from "@reins/rules"
import { t } from "@/i18n"
import { relayClock } from "@/services/socket"
import { homePath, visibleLine } from "@/utils/visibleText"

const LINE_CHARS = 200

/** A pattern or target may be 64 KB. A row shows its start, and the detail all of it. */
export const lineOf = (text: string) =>
  visibleLine(text.slice(0, LINE_CHARS)) + (text.length > LINE_CHARS ? "…" : "")

/** What the rule does for this agent, now. */
export const sentenceOf = (rule: RuleDraft, { name, sandbox }: Pick<Agent, "name" | "sandbox">) =>
  visibleLine(describeRule(rule, name, { sandbox, now: relayClock.now() }))

/** A rule in a few characters. A trial rule's pattern would read as "anything". */
export const ruleName = ({ pattern, trial }: Pick<Rule, "pattern" | "trial">) =>
  trial ? t("rules.trialName") : lineOf(pattern)

export const leavesSandbox = ({ unconfined, effect = "allow" }: RuleDraft) =>
  !!unconfined && effect === "allow"

const BREADTHS = [
  ["unconfined", leavesSandbox],
  ["anything", runsAnything],
  ["spending", couldSpend],
] as const

/** The gravest reason why saving these rules takes a second confirmation. */
export function breadthOf(drafts: RuleDraft[]) {
  for (const [kind, applies] of BREADTHS) {
    const draft = drafts.find(applies)
    if (draft) return { kind, draft }
  }
}

/** Names the scripts that these rules hold to their present content, or "" for none. */
export function pinNoteOf(rules: RuleDraft[], home: string): string {
  const paths = new Set(rules.flatMap(({ scriptPins = {} }) => Object.keys(scriptPins)))
  const scripts = lineOf([...paths].map((path) => homePath(path, home)).join(", "))
  return scripts && t("rules.detail.pinned", { scripts })
}

/** Newest first. Each word of `search` must be in the rule or its sentence, in any case. */
export function searchRules(rules: Rule[], search: string, agentName = ""): Rule[] {
  const words = search.toLowerCase().split(/\s+/).filter(Boolean)
  const labels: Record<string, string> = {}
  const matches = (rule: Rule) => {
    const { pattern, within = [], methods = [], actionType, effect } = rule
    // Translated once for each kind, not for each of 10,000 rules.
    const label = (labels[actionType + effect] ??=
      `${t(`requests.actionType.${actionType}`)} ${t(`rules.effect.${effect}`)}`)
    const sentence = describeRule(rule, agentName)
    const text = [pattern, ...within, ...methods, label, sentence].join(" ").toLowerCase()
    return words.every((word) => text.includes(word))
  }
  return (words.length > 0 ? rules.filter(matches) : [...rules])
    .sort((a, b) => Number(a.createdAt > b.createdAt) - Number(a.createdAt < b.createdAt))
    .reverse()
}
