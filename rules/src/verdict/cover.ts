import type { Scene } from "@reins/protocol"
import { hasMark, showMarks } from "../patterns/marks"
import { codeSpans, guardedSpans } from "../places/guarded"
import { liesIn, shortenHome } from "../places/paths"
import type { CompiledRule } from "./compile-rule"
import { bestOf, type Lookup } from "./lookup"
import type { CommandNeed, Need, Reading } from "../needs/needs"
import { EACH_TIME, brief, guardedReason } from "../needs/reasons"

export const showPath = (path: string, scene: Scene) => showMarks(shortenHome(path, scene.home))

const staysWithin = ({ within }: CompiledRule, { paths }: CommandNeed) =>
  within.length === 0 || paths.every((path) => within.some((folder) => liesIn(path, folder)))

function scriptIsUnchanged({ rule }: CompiledRule, { script }: CommandNeed): boolean {
  const saved = script && rule.scriptPins?.[script.path]
  return !script || saved === undefined || script.pin === null || saved === script.pin
}

const fits = (rule: CompiledRule, need: CommandNeed) =>
  staysWithin(rule, need) && scriptIsUnchanged(rule, need)

function matchingCommand(need: CommandNeed, lookup: Lookup): CompiledRule[] {
  const rules: CompiledRule[] = []
  for (const { text, spelled } of need.forms) {
    for (const rule of lookup.allowing("shell_command", text)) {
      if (rule.glob.matches(text, spelled)) rules.push(rule)
    }
  }
  return rules
}

/** The allow rule that covers one part. */
export function coveringRule(need: Need, lookup: Lookup): CompiledRule | undefined {
  switch (need.kind) {
    case "command":
      return bestOf(matchingCommand(need, lookup).filter((rule) => fits(rule, need)))
    case "write": {
      const spelled = guardedSpans(need.path)
      const among = (rules: CompiledRule[]) =>
        bestOf(rules.filter(({ glob }) => !need.unnamed && glob.matches(need.path, spelled)))
      return (
        among(lookup.allowing("file_write", need.path)) ??
        among(lookup.linked("file_write", "allowing")) ??
        (need.namedBy && coveringRule(need.namedBy, lookup))
      )
    }
    case "network":
      return bestOf(
        lookup
          .allowing("network_call", need.target)
          .filter(({ glob }) => glob.matches(need.target, [[0, need.spelled]]))
          .filter(({ methods }) => methods.length === 0 || methods.includes(need.method ?? "")),
      )
    case "message_send":
    case "other":
      return bestOf(
        lookup.allowing(need.kind, need.text).filter(({ glob }) => glob.matches(need.text)),
      )
    default:
      return undefined
  }
}

/** The allow rule, among those that equal the whole request, that covers it. */
export function wholeRule({ needs }: Reading, equal: CompiledRule[]): CompiledRule | undefined {
  const suits = (rule: CompiledRule) =>
    rule.effect === "allow" && needs.every((need) => need.kind !== "command" || fits(rule, need))
  return bestOf(equal.filter(suits))
}

/** False for what not even a rule for the whole request covers. */
export function isCoverable(need: Need): boolean {
  if (need.kind === "doubt") return need.coverable
  return need.kind !== "purchase" && !(need.kind === "delete" && need.required)
}

export function whyUncovered(need: Need, reading: Reading, lookup: Lookup, scene: Scene): string {
  switch (need.kind) {
    case "doubt":
      return need.reason
    case "delete":
    case "purchase":
      return EACH_TIME
    case "command":
      return whyCommandAsks(need, reading, lookup, scene)
    case "write": {
      const path = showPath(need.path, scene)
      if (hasMark(need.path)) return `No rule covers writing ${path}, whose name is not known yet`
      if (guardedSpans(need.path).length === 0) return `No rule covers writing ${path}`
      return codeSpans(need.path).length > 0
        ? `${path} is code, so a rule must name the file or its ending`
        : guardedReason(path)
    }
    case "network":
      return need.spelled > 0
        ? `${need.target} is on this computer or its network, so a rule must name it`
        : `No rule covers ${need.method ?? "calls"} to ${showMarks(need.target)}`
    default:
      return `No rule covers ${brief(need.text)}`
  }
}

function whyCommandAsks(need: CommandNeed, reading: Reading, lookup: Lookup, scene: Scene): string {
  const wholes = lookup.equalling(reading.wholes)
  const near = matchingCommand(need, lookup)
  if (need.script && [...near, ...wholes].some((rule) => !scriptIsUnchanged(rule, need))) {
    return `${showPath(need.script.path, scene)} has changed since its rule was saved`
  }
  const straysOf = ({ within }: CompiledRule) =>
    need.paths.filter((path) => !within.some((folder) => liesIn(path, folder)))
  const fewest = Math.min(...near.map((rule) => straysOf(rule).length))
  const narrowed = bestOf(near.filter((rule) => straysOf(rule).length === fewest))
  const stray = narrowed && straysOf(narrowed)[0]
  if (narrowed && stray) {
    const where = stray[0] === "/" ? showPath(stray, scene) : "A path that is not known yet"
    return `${where} is outside the folders of the rule ${brief(narrowed.rule.pattern)}`
  }
  return need.caution ?? `No rule covers ${brief(need.text)}`
}
