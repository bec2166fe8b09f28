import type { ActionType, Scene } from "@reins/protocol"
import { isDelete, isFileNeed, type Need } from "../needs/needs"
import { showMarks } from "../patterns/marks"
import { showPath } from "../places/paths"
import type { Verdict, VerdictPart } from "../types"
import { coveringRule, isCoverable, wholeRule } from "./cover"
import type { Judging } from "./judging"
import { allowedPart, askedPart, restrictedPart, sumUp } from "./parts"
import { hitsOf } from "./restrict"
import { whyUncovered } from "./why-uncovered"

export interface WordsVerdict {
  verdict: Verdict
  /** The parts that ask for want of an allow rule. */
  uncovered: Need[]
  /** An ask or Never rule hits it, whichever files it turns out to change. */
  restricted: boolean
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

/** Allows a request only when everything that its words say it will do is covered. */
export function judgeWords({ action, reading, lookup, host }: Judging): WordsVerdict {
  const parts: VerdictPart[] = []
  const uncovered: Need[] = []
  const equal = lookup.equalling(reading.wholes)
  const whole = wholeRule(reading, equal, lookup)
  let restricted = false
  for (const need of reading.needs) {
    const hits = hitsOf(need, lookup)
    const required = !("required" in need) || need.required
    // A free command is listed; a wrapper or a change that its command's rule covers is not.
    if (hits.length === 0 && !required && !(need.kind === "command" && need.forms.length > 0))
      continue
    const text = textOf(need, host.scene)
    const actionType = need.kind === "doubt" ? action.actionType : TYPE_OF_NEED[need.kind]
    if (hits.length > 0) {
      restricted ||= !isFileNeed(need) || hits.some(({ certain }) => certain)
      parts.push(restrictedPart(text, actionType, hits))
    } else if (!required) {
      parts.push(allowedPart(text, actionType))
    } else {
      const rule = whole && isCoverable(need) ? whole : coveringRule(need, lookup)
      if (!rule) uncovered.push(need)
      parts.push(
        rule
          ? allowedPart(text, actionType, rule)
          : askedPart(text, actionType, whyUncovered(need, reading, lookup)),
      )
    }
  }
  const wholeHits = equal
    .filter((rule) => rule.effect !== "allow" && rule.within.length === 0)
    .filter((rule) => !parts.some((part) => part.ruleIds.includes(rule.id)))
    .map((rule) => ({ rule, certain: true }))
  if (wholeHits.length > 0) parts.push(restrictedPart(action.target, action.actionType, wholeHits))

  const verdict = sumUp(parts, gravestType(reading.needs) ?? action.actionType)
  return { verdict, uncovered, restricted: restricted || wholeHits.length > 0 }
}

function gravestType(needs: Need[]): ActionType | undefined {
  if (needs.some(({ kind }) => kind === "purchase")) return "purchase"
  return needs.some(isDelete) ? "file_delete" : undefined
}

function textOf(need: Need, scene: Scene): string {
  if (isFileNeed(need)) return need.lost ?? showPath(need.path, scene)
  if (need.kind === "network") return showMarks(need.target)
  return need.kind === "purchase" ? showMarks(need.text) : need.text
}
