import type { Scene } from "@reins/protocol"
import type { CommandNeed, Need, NetworkNeed, Reading } from "../needs/needs"
import { EACH_TIME, NO_RULE, brief, guardedReason } from "../needs/reasons"
import { hasMark, showMarks } from "../patterns/marks"
import { guardedSpans } from "../places/guarded"
import { showPath } from "../places/paths"
import {
  matchingCommand,
  opensEnough,
  reachesFarEnough,
  scriptIsUnchanged,
  straysFrom,
} from "./cover"
import { MOST_GUESSES, bestOf, type Lookup } from "./lookup"

export function whyUncovered(need: Need, reading: Reading, lookup: Lookup): string {
  switch (need.kind) {
    case "doubt":
      return need.reason
    case "delete":
    case "purchase":
      return EACH_TIME
    case "command":
      return whyCommandAsks(need, reading, lookup)
    case "write": {
      const reason = whyWriteAsks(need.path, true, lookup.host.scene)
      return hasMark(need.path) && reason.startsWith(NO_RULE)
        ? `${reason}, whose name is not known yet`
        : reason
    }
    case "network":
      return whyCallAsks(need)
    default:
      return `${NO_RULE} ${brief(need.text)}`
  }
}

export function whyWriteAsks(path: string, newContent: boolean, scene: Scene): string {
  const shown = showPath(path, scene)
  if (guardedSpans(path, false).length > 0) return guardedReason(shown)
  return guardedSpans(path, newContent).length > 0
    ? `${shown} is code, so a rule must name the file or its ending`
    : `${NO_RULE} writing ${shown}`
}

function whyCallAsks({ target, spelled, method, path, atShop }: NetworkNeed): string {
  const site = showMarks(target)
  if (atShop && method === null)
    return `Reins cannot see whether an encrypted connection to ${site} buys something`
  if (atShop)
    return `Purchases from ${site} are watched, so a rule must name the page that it sends to`
  if (spelled > 0) return `${target} is on this computer or its network, so a rule must name it`
  if (method === null) return `${NO_RULE} all that a private connection to ${target} could do`
  return `${NO_RULE} ${method} to ${brief(showMarks(target + path))}`
}

function whyCommandAsks(need: CommandNeed, reading: Reading, lookup: Lookup): string {
  const { scene } = lookup.host
  const near = matchingCommand(need, lookup).slice(0, MOST_GUESSES)
  const matching = [...near, ...lookup.equalling(reading.wholes)]
  if (need.script && matching.some((rule) => !scriptIsUnchanged(rule, need))) {
    return `${showPath(need.script.path, scene)} has changed since its rule was saved`
  }
  const tooShort = matching.find((rule) => !reachesFarEnough(rule, need))
  if (tooShort) {
    return `It runs outside the sandbox, which the rule ${brief(tooShort.rule.pattern)} does not cover`
  }
  const exact = matching.find((rule) => !opensEnough(rule, need))
  if (exact) return `It would see a place that the rule ${brief(exact.rule.pattern)} does not name`
  const strays = new Map(near.map((rule) => [rule, straysFrom(lookup.foldersOf(rule), need)]))
  const fewest = Math.min(...[...strays.values()].map(({ length }) => length))
  const narrowed = bestOf(near.filter((rule) => strays.get(rule)?.length === fewest))
  const stray = narrowed && strays.get(narrowed)?.[0]
  if (narrowed && stray) {
    const where = stray[0] === "/" ? showPath(stray, scene) : "A path that is not known yet"
    return `${where} is outside the folders of the rule ${brief(narrowed.rule.pattern)}`
  }
  return need.caution ?? `${NO_RULE} ${brief(need.text)}`
}
