import type { CommandNeed, Need, NetworkNeed, Reading } from "../needs/needs"
import { guardedSpans } from "../places/guarded"
import { liesIn } from "../places/paths"
import type { CompiledRule } from "./compile-rule"
import { MOST_GUESSES, bestOf, type Lookup } from "./lookup"

/** The paths of a command that lie outside these folders. */
export const straysFrom = (folders: string[], { paths }: CommandNeed) =>
  paths.filter((path) => folders.length > 0 && !folders.some((folder) => liesIn(path, folder)))

export function scriptIsUnchanged({ rule }: CompiledRule, { script }: CommandNeed): boolean {
  const saved = script && rule.scriptPins?.[script.path]
  return !script || saved === undefined || script.pin === null || saved === script.pin
}

/** Whether a pattern has this program as one of its words, with or without a folder. */
export const namesProgram = (pattern: string, program: string | undefined) =>
  program !== undefined && pattern.split(/[\s;&|()`'"/]+/).includes(program)

export function reachesFarEnough({ rule }: CompiledRule, need: CommandNeed): boolean {
  return (
    !need.needsUnconfinedRule ||
    rule.unconfined === true ||
    namesProgram(rule.pattern, need.unconfinedBy)
  )
}

/** An exact rule without folders opens only the places that it spells out. */
export const opensEnough = ({ glob, within }: CompiledRule, { lentBy }: CommandNeed) =>
  !lentBy || !glob.isLiteral || within.length > 0

/** Of rules whose patterns match, those that cover the command. Links are followed only if need be. */
function fitting(rules: CompiledRule[], need: CommandNeed, lookup: Lookup): CompiledRule[] {
  const able = rules.filter(
    (rule) =>
      scriptIsUnchanged(rule, need) && reachesFarEnough(rule, need) && opensEnough(rule, need),
  )
  const direct = able.filter(
    ({ within }) => within.length === 0 || straysFrom(within, need).length === 0,
  )
  if (direct.length > 0) return direct
  return able
    .slice(0, MOST_GUESSES)
    .filter((rule) => straysFrom(lookup.foldersOf(rule), need).length === 0)
}

export function matchingCommand(need: CommandNeed, lookup: Lookup): CompiledRule[] {
  const rules: CompiledRule[] = []
  for (const { text, spelled } of need.forms) {
    for (const rule of lookup.candidates("allow", "shell_command", text)) {
      if (rule.glob.matches(text, spelled)) rules.push(rule)
    }
  }
  return rules
}

export function writeRuleFor(
  path: string,
  newContent: boolean,
  lookup: Lookup,
): CompiledRule | undefined {
  const matching = (name: string) => {
    const rules = lookup.candidates("allow", "file_write", name)
    const spelled = rules.length > 0 ? guardedSpans(name, newContent) : []
    return rules.filter(({ glob }) => glob.matches(name, spelled))
  }
  return bestOf(lookup.allowingAt(path, matching))
}

/** Whether a network rule spells out one path, whatever it says of the query. */
export const namesPath = ({ glob, urlPath, beforeQuery }: CompiledRule) =>
  glob.isLiteral && (beforeQuery ?? urlPath)?.isLiteral === true

/** No wildcard covers a rewrite. */
export function rewriteRuleFor(path: string, lookup: Lookup): CompiledRule | undefined {
  const naming = (name: string) =>
    lookup
      .candidates("allow", "file_write", name)
      .filter(({ glob }) => glob.isLiteral && glob.matches(name))
  return bestOf(lookup.allowingAt(path, naming))
}

function networkRuleFor(need: NetworkNeed, lookup: Lookup): CompiledRule | undefined {
  const { target, path, query, spelled, method } = need
  // The query must not stand in for the end of a path, as in `/checkout?x=/status`.
  const coversPage = ({ urlPath, beforeQuery }: CompiledRule) =>
    !urlPath ||
    urlPath.matches(path) ||
    (beforeQuery?.matches(path) && urlPath.matches(path + query))
  const covers = (rule: CompiledRule) =>
    rule.glob.matches(target, [[0, spelled]]) &&
    (rule.methods.length === 0 || rule.methods.includes(method ?? "")) &&
    (!need.atShop || namesPath(rule)) &&
    coversPage(rule)
  const text = (target + path + query).toLowerCase()
  return bestOf(lookup.candidates("allow", "network_call", text).filter(covers))
}

/** The allow rule that covers one part. */
export function coveringRule(need: Need, lookup: Lookup): CompiledRule | undefined {
  switch (need.kind) {
    case "command":
      return bestOf(fitting(matchingCommand(need, lookup), need, lookup))
    case "write":
      return (
        (need.unnamed ? undefined : writeRuleFor(need.path, true, lookup)) ??
        (need.namedBy && coveringRule(need.namedBy, lookup))
      )
    case "network":
      return networkRuleFor(need, lookup)
    case "message_send":
    case "other": {
      const rules = lookup.candidates("allow", need.kind, need.text)
      return bestOf(rules.filter(({ glob }) => glob.matches(need.text)))
    }
    default:
      return undefined
  }
}

/** The allow rule, among those that equal the whole request, that covers it. */
export function wholeRule({ needs }: Reading, equal: CompiledRule[], lookup: Lookup) {
  let rules = equal.filter(({ effect }) => effect === "allow")
  for (const need of rules.length > 0 ? needs : []) {
    if (need.kind !== "command") continue
    rules = fitting(rules, need.lentBy === "words" ? { ...need, lentBy: undefined } : need, lookup)
  }
  return bestOf(rules)
}

/** False for what not even a rule for the whole request covers. */
export function isCoverable(need: Need): boolean {
  if (need.kind === "doubt") return need.coverable
  return need.kind !== "purchase" && !(need.kind === "delete" && need.required)
}
