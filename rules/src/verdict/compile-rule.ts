import type { ActionType, Effect, RuleDraft, Scene } from "@reins/protocol"
import { Glob, markWildcards } from "../patterns/glob"
import { BELOW, GAP } from "../patterns/marks"
import { patternWords, trimBlanks } from "../patterns/shell-pattern"
import { tidyHostPattern } from "../places/hosts"
import { resolvePath } from "../places/paths"
import type { RuleLike } from "../types"

export interface CompiledRule {
  id: string
  rule: RuleLike
  effect: Effect
  glob: Glob
  /** The requests that it equals as a whole, when it is a shell pattern without wildcards. */
  wholes: string[]
  within: string[]
  methods: string[]
  endsAt: number
}

export function compilePattern(actionType: ActionType, pattern: string, scene: Scene): Glob {
  switch (actionType) {
    case "shell_command":
      return new Glob(patternWords(pattern, scene.home).join(GAP))
    case "file_write":
    case "file_delete": {
      const path = resolvePath(markWildcards(pattern.trim(), "path"), scene)
      return new Glob(path.replace(/(?:\/\uFDD3)+(?=\/|$)/g, `/${BELOW}`), "path")
    }
    default:
      return new Glob(markWildcards(tidyPattern(actionType, pattern), "text"))
  }
}

function tidyPattern(actionType: ActionType, pattern: string): string {
  if (actionType === "network_call") return tidyHostPattern(pattern)
  if (actionType === "message_send") return pattern.trim().toLowerCase()
  return actionType === "other" ? pattern : trimBlanks(pattern)
}

export function compileRule(id: string, rule: RuleLike, scene: Scene): CompiledRule {
  const glob = compilePattern(rule.actionType, rule.pattern, scene)
  const isShell = rule.actionType === "shell_command"
  const typed = trimBlanks(rule.pattern)
  return {
    id,
    rule,
    effect: rule.effect ?? "allow",
    glob,
    wholes: isShell && glob.isLiteral ? [...new Set([markWildcards(typed, "text"), typed])] : [],
    within: isShell
      ? (rule.within ?? []).map((folder) =>
          resolvePath(folder.trim().replace(/\/\*\*?$/, "/"), scene),
        )
      : [],
    methods: rule.actionType === "network_call" ? tidyMethods(rule.methods) : [],
    endsAt: endOf(rule),
  }
}

/** A temporary rule whose end is missing or unreadable is never active. */
function endOf({ kind, expiresAt }: RuleLike): number {
  if (kind === "always" || (kind === undefined && !expiresAt)) return Infinity
  return Date.parse(expiresAt ?? "") || -Infinity
}

export const isRuleActive = (rule: RuleLike, now: number) => now < endOf(rule)

const tidyMethods = (methods: string[] = []) => methods.map((name) => name.trim().toUpperCase())
const sortedOnce = (list: string[]) => [...new Set(list)].sort()

/** Equal for two drafts of the same rule, whatever their duration and script pins. */
export function ruleKey(draft: Omit<RuleDraft, "minutes">): string {
  const { actionType, pattern, effect = "allow", within = [], methods } = draft
  const plainWords = actionType === "shell_command" && !/['"\\\n]/.test(pattern)
  const tidy = tidyPattern(actionType, pattern)
  return JSON.stringify([
    actionType,
    effect,
    plainWords ? tidy.replace(/[ \t]+/g, " ") : tidy,
    sortedOnce(within.map((folder) => folder.trim().replace(/(.)\/$/, "$1"))),
    sortedOnce(tidyMethods(methods)),
  ])
}
