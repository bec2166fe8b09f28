import type { RuleDraft, Scene } from "@reins/protocol"
import { markWildcards } from "../patterns/glob"
import { UNKNOWN } from "../patterns/marks"
import { patternWords } from "../patterns/shell-pattern"
import { HostView } from "../places/host-view"
import { opensAnyProgram } from "../programs/opens-any-program"
import { pinsOf } from "../review/proposals"
import type { JudgedAction, RuleLike } from "../types"
import type { Script } from "../needs/needs"
import { readAction } from "../reading/read-action"
import { EACH_TIME } from "../needs/reasons"

type Draft = Pick<RuleDraft, "actionType" | "pattern" | "effect">

const allows = ({ effect = "allow" }: Draft) => effect === "allow"

/** Why this rule may not be saved, or null. */
export function refusalOf(draft: Draft): string | null {
  const eachTime = draft.actionType === "purchase" || draft.actionType === "file_delete"
  return eachTime && allows(draft) ? EACH_TIME : null
}

/** Whether the rule lets the agent run any program, so that saving it takes a second confirmation. */
export function runsAnything(draft: Draft): boolean {
  if (draft.actionType !== "shell_command" || !allows(draft)) return false
  return opensAnyProgram(patternWords(draft.pattern, "/home"))
}

function scriptsOf(action: JudgedAction, scene: Scene): Script[] {
  const { needs } = readAction(action, new HostView(scene))
  return needs.flatMap((need) => (need.kind === "command" && need.script) || [])
}

/** The absolute paths of the scripts that an allow rule names: the keys of its `scriptPins`. */
export function scriptsNamedBy(rule: RuleLike, { home, folder }: Scene): string[] {
  if (rule.actionType !== "shell_command" || !allows(rule)) return []
  const target = markWildcards(rule.pattern, "text").replaceAll("\uFDD4", UNKNOWN)
  const scripts = scriptsOf({ actionType: "shell_command", target }, { home, folder })
  return [...new Set(scripts.map(({ path }) => path))]
}

/** Pins a draft to the scripts it names, as they were when the host judged this request. */
export function withScriptPins(draft: RuleDraft, action: JudgedAction, scene: Scene): RuleDraft {
  const named = scriptsNamedBy(draft, scene)
  const { scriptPins: _stale, ...rest } = draft
  return { ...rest, ...pinsOf(scriptsOf(action, scene).filter(({ path }) => named.includes(path))) }
}
