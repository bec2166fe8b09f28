import type { RuleDraft } from "@reins/protocol"
import { isSending } from "../needs/needs"
import { escapePattern } from "../patterns/glob"
import { hasMark } from "../patterns/marks"
import { endpointOf } from "../places/hosts"
import { looksLikePaying } from "../reading/read-action"
import type { JudgedAction } from "../types"

type Narrowing = Partial<Pick<RuleDraft, "pattern" | "within">>

const TRIMMER = /^(?:head|tail|cut|sort|uniq) \*$/
const MOST_PAGES = 20

/**
 * What takes the place of a rule in the form that earlier releases proposed: `head *` or a script for
 * any file, or one sending method for a whole site. Empty for any other rule. `calls` are those allowed
 * so far.
 */
export function narrowedRule(rule: RuleDraft, calls: JudgedAction[]): Narrowing[] {
  const { actionType, pattern, effect = "allow", within = [], methods = [] } = rule
  if (effect !== "allow") return []
  const takesAnyFile = TRIMMER.test(pattern) || (!!rule.scriptPins && pattern.endsWith(" *"))
  if (actionType === "shell_command")
    return within.length === 0 && takesAnyFile ? [{ within: ["."] }] : []
  const [method = "GET"] = methods
  const isProposed = methods.length === 1 && isSending(method) && !/[*?/]/.test(pattern)
  if (actionType !== "network_call" || !isProposed) return []
  const site = endpointOf(pattern)?.target
  const made = calls.filter(
    (call) => call.method === method && endpointOf(call.target)?.target === site,
  )
  // A rule that no call led to was written by the owner.
  if (made.length === 0) return []
  const pages = made
    .filter((call) => !looksLikePaying(call))
    .flatMap(({ target }) => endpointOf(target) ?? [])
    .filter(({ path }) => !hasMark(path))
    .map(({ target, path }) => escapePattern(target + (path || "/")))
  const kept = pages.length > 0 ? [...new Set(pages)].slice(0, MOST_PAGES) : [`${pattern}/`]
  return kept.map((page) => ({ pattern: page }))
}
