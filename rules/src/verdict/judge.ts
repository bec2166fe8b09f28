import type { ActionType, Effect, Scene } from "@reins/protocol"
import { showMarks } from "../patterns/marks"
import { HostView } from "../places/host-view"
import type { JudgedAction, SceneNow, Verdict, VerdictPart } from "../types"
import { coveringRule, isCoverable, showPath, wholeRule, whyUncovered } from "./cover"
import { Lookup, bestOf } from "./lookup"
import type { Need, Reading } from "../needs/needs"
import { readAction } from "../reading/read-action"
import { EACH_TIME, brief } from "../needs/reasons"
import { hitsOf, type Hit } from "./restrict"
import type { RuleIndex } from "./rule-index"

export interface Judgement {
  verdict: Verdict
  /** The parts that ask for want of an allow rule. */
  uncovered: Need[]
}

const TYPE_OF_NEED = {
  command: "shell_command",
  write: "file_write",
  delete: "file_delete",
  network: "network_call",
  message_send: "message_send",
  other: "other",
  purchase: "purchase",
} as const satisfies Record<string, ActionType>

/** Allows a request only when everything it will do is covered by the agent's active rules. */
export function judge(index: RuleIndex, action: JudgedAction, setting: SceneNow): Verdict {
  const host = new HostView(setting)
  const lookup = new Lookup([index.tablesFor(host.scene)], action.agentId, setting.now, host)
  return judgeReading(action, readAction(action, host), lookup, host.scene).verdict
}

export function judgeReading(
  action: JudgedAction,
  reading: Reading,
  lookup: Lookup,
  scene: Scene,
): Judgement {
  const parts: VerdictPart[] = []
  const uncovered: Need[] = []
  const equal = lookup.equalling(reading.wholes)
  const whole = wholeRule(reading, equal)
  for (const need of reading.needs) {
    const hits = hitsOf(need, lookup)
    const required = !("required" in need) || need.required
    // A free command is listed; a wrapper or a change that its command's rule covers is not.
    if (hits.length === 0 && !required && !(need.kind === "command" && need.forms.length > 0))
      continue
    const text = textOf(need, scene)
    const actionType = need.kind === "doubt" ? action.actionType : TYPE_OF_NEED[need.kind]
    if (hits.length > 0) {
      parts.push(restrictedPart(text, actionType, hits))
    } else if (!required) {
      parts.push({ text, actionType, verdict: "allow", ruleIds: [], reason: "Needs no rule" })
    } else {
      const rule = whole && isCoverable(need) ? whole : coveringRule(need, lookup)
      if (!rule) uncovered.push(need)
      parts.push({
        text,
        actionType,
        verdict: rule ? "allow" : "ask",
        ruleIds: rule ? [rule.id] : [],
        reason: rule
          ? `Covered by ${brief(rule.rule.pattern)}`
          : whyUncovered(need, reading, lookup, scene),
      })
    }
  }
  const wholeHits = equal
    .filter((rule) => rule.effect !== "allow" && rule.within.length === 0)
    .filter((rule) => !parts.some((part) => part.ruleIds.includes(rule.id)))
    .map((rule) => ({ rule, certain: true }))
  if (wholeHits.length > 0) parts.push(restrictedPart(action.target, action.actionType, wholeHits))

  const deletes = reading.needs.some((need) => need.kind === "delete" && need.required)
  return { verdict: sumUp(parts, deletes ? "file_delete" : action.actionType), uncovered }
}

function textOf(need: Need, scene: Scene): string {
  if ("path" in need) return showPath(need.path, scene)
  return need.kind === "network" ? showMarks(need.target) : need.text
}

function restrictedPart(text: string, actionType: ActionType, hits: Hit[]): VerdictPart {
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

function sumUp(parts: VerdictPart[], actionType: ActionType): Verdict {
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
