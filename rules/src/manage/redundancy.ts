import type { Scene } from "@reins/protocol"
import { GAP, UNKNOWN, type Span } from "../patterns/marks"
import { guardedSpans } from "../places/guarded"
import { HostView } from "../places/host-view"
import { endpointOf, isPrivateHost } from "../places/hosts"
import { liesIn } from "../places/paths"
import { quoteInPattern } from "../patterns/shell-pattern"
import { judge } from "../sandbox/judge-request"
import type { CompiledRule } from "../verdict/compile-rule"
import { Lookup, bestOf } from "../verdict/lookup"
import { RuleIndex } from "../verdict/rule-index"
import { runsUnconfined } from "./drafts"

/** Another rule in the index that does all this one does, for at least as long. */
export function supersedingRuleId(
  index: RuleIndex,
  ruleId: string,
  { home, folder }: Scene,
  now: number,
): string | undefined {
  const host = new HostView({ home, folder })
  const tables = index.tablesFor(host.scene)
  const rule = tables.byId.get(ruleId)
  if (!rule || !(now < rule.endsAt)) return undefined
  const { actionType, agentId } = rule.rule
  const lookup = new Lookup([tables], agentId, now, host)
  const text = rule.glob.widestMatch + (rule.urlPath?.widestMatch.toLowerCase() ?? "")
  const effects = rule.effect === "ask" ? (["ask", "deny"] as const) : [rule.effect]
  const others = rule.rule.trial
    ? lookup.trialRulesFor(rule.within[0] ?? "")
    : effects.flatMap((effect) => lookup.candidates(effect, actionType, text))
  // Of two equal rules, one stays.
  const wider = others.filter(
    (other) =>
      other !== rule &&
      includes(other, rule, host) &&
      (other.id < rule.id || !includes(rule, other, host)),
  )
  return bestOf(wider)?.id
}

function includes(wide: CompiledRule, narrow: CompiledRule, host: HostView): boolean {
  const asStrict =
    wide.effect === narrow.effect || (wide.effect === "deny" && narrow.effect === "ask")
  const hasFolder = (path: string) => wide.within.some((folder) => liesIn(path, folder))
  const holds = (all: string[], some: string[], has: (item: string) => boolean) =>
    all.length === 0 || (some.length > 0 && some.every(has))
  const text = narrow.glob.widestMatch
  const bare = text.endsWith(GAP + UNKNOWN) ? text.slice(0, -2) : text
  return (
    asStrict &&
    wide.endsAt >= narrow.endsAt &&
    holds(wide.within, narrow.within, hasFolder) &&
    holds(wide.methods, narrow.methods, (method) => wide.methods.includes(method)) &&
    reachesAsFar(wide, narrow) &&
    (!wide.urlPath ||
      (narrow.urlPath !== undefined && wide.urlPath.matches(narrow.urlPath.widestMatch))) &&
    (wide.glob.matches(text, namedSpans(narrow)) || wide.further?.matches(text) === true) &&
    (wide.glob.matches(bare) || wide.further?.matches(bare) === true) &&
    coversWhatItNames(wide, narrow, host)
  )
}

/** A rule that names `ps` lets it out of the sandbox, where `*` does not. */
function reachesAsFar(
  { rule: wide }: CompiledRule,
  { rule: narrow, effect }: CompiledRule,
): boolean {
  if (wide.unconfined || effect !== "allow") return true
  return !narrow.unconfined && (runsUnconfined(wide) || !runsUnconfined(narrow))
}

/** What an allow rule spells out that a wildcard would not cover. */
function namedSpans({ effect, rule, glob }: CompiledRule): Span[] {
  if (effect !== "allow") return []
  if (rule.actionType === "file_write") return guardedSpans(glob.marked)
  const name = rule.actionType === "network_call" && endpointOf(glob.prefix.replace(/:$/, ""))?.name
  return name && isPrivateHost(name) && glob.prefix.startsWith(name) ? [[0, name.length]] : []
}

/** `git *` matches the text of `git -c a=b log` and of `git log > x`, but covers neither. */
function coversWhatItNames(wide: CompiledRule, narrow: CompiledRule, host: HostView): boolean {
  const { actionType } = narrow.rule
  if (actionType !== "shell_command" || narrow.effect !== "allow" || narrow.rule.trial) return true
  if (wide.glob.marked === narrow.glob.marked && !narrow.glob.isLiteral) return true
  const words = narrow.glob.widestMatch
    .replace(/\uFDD0\uFDD1$/, "")
    .replace(/[\uFDD1-\uFDD3]/g, "x")
  const action = {
    actionType,
    target: narrow.wholes[0] ?? words.split(GAP).map(quoteInPattern).join(" "),
  }
  const index = new RuleIndex([{ actionType, pattern: wide.rule.pattern }])
  return judge(index, action, { ...host.scene, now: 0 }).verdict === "allow"
}
