import type { ActionType } from "@reins/protocol"
import { Glob } from "../patterns/glob"
import { BELOW, UNKNOWN } from "../patterns/marks"
import { liesIn, parentOf } from "../places/paths"
import type { CompiledRule } from "./compile-rule"
import type { Lookup } from "./lookup"
import type { CommandNeed, FileNeed, Need, NetworkNeed } from "../needs/needs"

/** An ask or deny rule that a part runs into. A hit that is not certain only asks. */
export interface Hit {
  rule: CompiledRule
  certain: boolean
}

const NO_HITS: Hit[] = []

export function hitsOf(need: Need, lookup: Lookup): Hit[] {
  switch (need.kind) {
    case "doubt":
      return NO_HITS
    case "command":
      return lookup.restricts("shell_command") ? commandHits(need, lookup) : NO_HITS
    case "write":
      return fileHits("file_write", need, lookup)
    case "delete":
      return [...fileHits("file_delete", need, lookup), ...fileHits("file_write", need, lookup)]
    case "network":
      return networkHits(need, lookup)
    default:
      return textHits(need.kind, need.text, lookup)
  }
}

function textHits(actionType: ActionType, text: string, lookup: Lookup): Hit[] {
  const rules = lookup.restricting(actionType, text)
  if (rules.length === 0) return NO_HITS
  return rules
    .filter(({ glob }) => glob.mayMatch(text))
    .map((rule) => ({ rule, certain: rule.glob.matches(text) }))
}

function commandHits(need: CommandNeed, lookup: Lookup): Hit[] {
  const views = need.views((start) => lookup.watchesCommandsFrom(start))
  const hits: Hit[] = []
  for (const view of views.length > 1 ? new Set(views) : views)
    hits.push(...textHits("shell_command", view, lookup))
  if (hits.length === 0) return NO_HITS
  // One path inside its folders is enough for a rule that holds back.
  return hits.flatMap((hit) => {
    const { within } = hit.rule
    const touches = need.paths.some((path) => within.some((folder) => liesIn(path, folder)))
    if (within.length === 0 || touches) return [hit]
    const mayTouch = need.paths.some(
      (path) => path.includes(UNKNOWN) || within.some((folder) => isAtOrAbove(path, folder)),
    )
    return mayTouch ? [{ ...hit, certain: false }] : []
  })
}

function isAtOrAbove(path: string, folder: string): boolean {
  if (path === "/") return true
  return (
    new Glob(path, "path").matches(folder) || new Glob(`${path}/${BELOW}`, "path").matches(folder)
  )
}

function fileHits(actionType: ActionType, need: FileNeed, lookup: Lookup): Hit[] {
  if (!lookup.restricts(actionType)) return NO_HITS
  return [...new Set([need.path, need.written])].flatMap((exact) => {
    // An unknown word may climb out of the folder written before it.
    const path = exact.includes(UNKNOWN) ? UNKNOWN : exact
    const inside = `${path === "/" ? "" : path}/${BELOW}`
    return lookup
      .restricting(actionType, need.tree ? path + BELOW : path)
      .concat(lookup.linked(actionType, "restricting"))
      .flatMap((rule): Hit[] => {
        const { glob } = rule
        const staysCovered = need.movedTo !== undefined && glob.matches(need.movedTo)
        if (staysCovered && actionType === "file_delete") return []
        if (path === UNKNOWN)
          return [{ rule, certain: glob.matches(exact.replaceAll(UNKNOWN, BELOW)) }]
        if (glob.mayMatch(path)) return [{ rule, certain: true }]
        if (!need.tree || !glob.mayMatch(inside)) return []
        const certain = isAtOrAbove(path, parentOf(glob.prefix))
        return certain || need.movedTo === undefined ? [{ rule, certain }] : []
      })
  })
}

function networkHits({ target, method }: NetworkNeed, lookup: Lookup): Hit[] {
  return textHits("network_call", target, lookup).flatMap((hit) => {
    const { methods } = hit.rule
    if (methods.length === 0 || methods.includes(method ?? "")) return [hit]
    return method === null ? [{ ...hit, certain: false }] : []
  })
}
