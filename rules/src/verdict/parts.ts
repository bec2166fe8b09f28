import type { ActionType, Effect } from "@reins/protocol"
import { EACH_TIME, brief } from "../needs/reasons"
import type { Verdict, VerdictPart } from "../types"
import type { CompiledRule } from "./compile-rule"
import { bestOf } from "./lookup"
import type { Hit } from "./restrict"

/** A part that this rule covers, or that needs none. */
export function allowedPart(text: string, actionType: ActionType, by?: CompiledRule): VerdictPart {
  const name = by?.rule.trial ? "the rule to look freely" : by && brief(by.rule.pattern)
  const reason = name ? `Covered by ${name}` : "Needs no rule"
  return { text, actionType, verdict: "allow", ruleIds: by ? [by.id] : [], reason }
}

export function askedPart(text: string, actionType: ActionType, reason: string): VerdictPart {
  return { text, actionType, verdict: "ask", ruleIds: [], reason }
}

export function restrictedPart(text: string, actionType: ActionType, hits: Hit[]): VerdictPart {
  const certain = hits.filter((hit) => hit.certain).map((hit) => hit.rule)
  const denying = certain.filter((rule) => rule.effect === "deny")
  const rule = bestOf(denying) ?? bestOf(certain) ?? bestOf(hits.map((hit) => hit.rule))
  const name = `${rule?.effect === "deny" ? "Never" : "ask"} rule ${brief(rule?.rule.pattern ?? "")}`
  return {
    text,
    actionType,
    verdict: denying.length > 0 ? "deny" : "ask",
    ruleIds: rule ? [rule.id] : [],
    reason: certain.length > 0 ? `The ${name} applies` : `The ${name} may apply once this runs`,
  }
}

export function sumUp(parts: VerdictPart[], actionType: ActionType): Verdict {
  let verdict: Effect = "allow"
  for (const part of parts)
    if (part.verdict !== "allow" && verdict !== "deny") verdict = part.verdict
  const ruleIds = new Set<string>()
  const reasons: string[] = []
  for (const part of parts) {
    if (part.verdict !== verdict) continue
    for (const id of part.ruleIds) ruleIds.add(id)
    const tells = verdict !== "allow" || part.ruleIds.length > 0
    if (tells && reasons.length < 3 && !reasons.includes(part.reason)) reasons.push(part.reason)
  }
  const eachTime = verdict === "ask" && (actionType === "file_delete" || actionType === "purchase")
  const reason = eachTime ? EACH_TIME : reasons.join(". ") || "Needs no rule"
  return { verdict, actionType, ruleIds: [...ruleIds], reason, parts: withoutRepeats(parts) }
}

/** A command is read once for each folder that it may run in. */
function withoutRepeats(parts: VerdictPart[]): VerdictPart[] {
  if (new Set(parts.map(({ text }) => text)).size === parts.length) return parts
  const keyOf = (part: VerdictPart) => [part.actionType, part.text, part.reason].join("\n")
  return [...new Map(parts.map((part) => [keyOf(part), part])).values()]
}
