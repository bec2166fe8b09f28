import type { ActionType } from "@reins/protocol"
import type { CommandNeed, FileNeed, Need, NetworkNeed } from "../needs/needs"
import { Glob } from "../patterns/glob"
import { BELOW, UNKNOWN, hasMark } from "../patterns/marks"
import { siteOf } from "../places/hosts"
import { liesIn, parentOf } from "../places/paths"
import { shopOf, type CompiledRule } from "./compile-rule"
import { MOST_GUESSES, startsIn, type Lookup } from "./lookup"

/** An ask or deny rule that a part runs into. A hit that is not certain only asks. */
export interface Hit {
  rule: CompiledRule
  certain: boolean
}

/** True for a certain hit, false for a possible one, and undefined for a miss. */
type Test = (rule: CompiledRule) => boolean | undefined

const NO_HITS: Hit[] = []
const RESTRICTING = ["deny", "ask"] as const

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
    case "purchase":
      return shopsIn(need.text).flatMap((shop) => hitsAmong("purchase", shop, lookup, on(shop)))
    default:
      return hitsAmong(need.kind, need.text, lookup, on(need.text))
  }
}

/** Tests the rules that may match a text. Where those are too many, one that may hit is enough. */
function hitsAmong(actionType: ActionType, text: string, lookup: Lookup, test: Test): Hit[] {
  const hits: Hit[] = []
  for (const effect of RESTRICTING) {
    const guesses = lookup.guesses(effect, actionType, text)
    const untried = guesses[MOST_GUESSES]
    const before = hits.length
    const sure = lookup.candidates(effect, actionType, text)
    for (const rule of guesses.length > 0 ? new Set([...sure, ...guesses]) : sure) {
      const certain = test(rule)
      if (certain !== undefined) hits.push({ rule, certain })
      if (untried && certain !== undefined && (certain || !sure.includes(rule))) break
    }
    if (untried && hits.length === before) hits.push({ rule: untried, certain: false })
  }
  return hits
}

const on =
  (text: string): Test =>
  ({ glob, further }) => {
    if (glob.matches(text) || further?.matches(text)) return true
    return hasMark(text) && (further ?? glob).mayMatch(text) ? false : undefined
  }

/** A purchase's target as it is, and each address in it with the site that it belongs to. */
function shopsIn(target: string): string[] {
  const addresses = target.slice(0, 1000).match(/[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+/gu) ?? []
  const names = [
    target,
    target.replace(/[:,;].*/s, ""),
    target.replace(/\/.*/s, ""),
    ...addresses,
    ...addresses.map(siteOf),
  ]
  return [...new Set(names.flatMap((name) => [shopOf(name), name.toLowerCase()]))]
}

function commandHits(need: CommandNeed, lookup: Lookup): Hit[] {
  const views = need.views((start) => lookup.watchesCommandsFrom(start))
  const hits: Hit[] = []
  for (const view of views.length > 1 ? new Set(views) : views)
    hits.push(...hitsAmong("shell_command", view, lookup, on(view)))
  if (hits.length === 0) return NO_HITS
  // One path inside its folders is enough for a rule that holds back.
  return hits.flatMap((hit) => {
    const within = lookup.foldersOf(hit.rule)
    const touches = need.paths.some((path) => within.some((folder) => liesIn(path, folder)))
    if (within.length === 0 || touches) return [hit]
    const mayTouch = need.paths.some(
      (path) => path.includes(UNKNOWN) || within.some((folder) => isAtOrAbove(path, folder)),
    )
    return mayTouch ? [{ ...hit, certain: false }] : []
  })
}

function isAtOrAbove(path: string, folder: string): boolean {
  if (!hasMark(path)) return liesIn(folder, path)
  return (
    new Glob(path, "path").matches(folder) || new Glob(`${path}/${BELOW}`, "path").matches(folder)
  )
}

function fileHits(actionType: ActionType, need: FileNeed, lookup: Lookup): Hit[] {
  if (!lookup.restricts(actionType)) return NO_HITS
  const hitsAt = (path: string) => pathHits(actionType, need, path, lookup)
  const hits = hitsAt(need.path)
  if (need.written !== need.path) hits.push(...hitsAt(need.written))
  for (const link of lookup.links) {
    const inside = liesIn(need.path, link.real)
    if (!inside && !(need.tree && isAtOrAbove(need.path, link.real))) continue
    const name = link.written + (inside ? need.path.slice(link.real.length) : "")
    hits.push(...hitsAt(name).filter(({ rule }) => startsIn(rule, link)))
  }
  return hits
}

function pathHits(actionType: ActionType, need: FileNeed, path: string, lookup: Lookup): Hit[] {
  const { tree, movedTo } = need
  const holds = ({ glob, further }: CompiledRule, text: string) =>
    glob.matches(text) || further?.matches(text) === true
  // An unknown word may climb out of the folder written before it.
  const isUnknown = path.includes(UNKNOWN)
  const written = path.replaceAll(UNKNOWN, BELOW)
  const inside = `${path === "/" ? "" : path}/${BELOW}`
  const test: Test = (rule) => {
    const { glob } = rule
    if (actionType === "file_delete" && movedTo !== undefined && holds(rule, movedTo))
      return undefined
    if (isUnknown) return holds(rule, written)
    if (holds(rule, path) || (hasMark(path) && glob.mayMatch(path))) return true
    if (hasMark(path) && !/\.\w+$/.test(glob.marked) && rule.further?.mayMatch(path)) return false
    if (!tree || !glob.mayMatch(inside)) return undefined
    const certain = isAtOrAbove(path, parentOf(glob.prefix))
    return certain || movedTo === undefined ? certain : undefined
  }
  if (!isUnknown) return hitsAmong(actionType, tree ? inside : path, lookup, test)
  const surely = written[0] === "/" ? hitsAmong(actionType, written, lookup, test) : []
  return [...surely, ...hitsAmong(actionType, UNKNOWN, lookup, test)]
}

function networkHits({ target, path, query, method }: NetworkNeed, lookup: Lookup): Hit[] {
  const onHost = on(target)
  const paths = path === UNKNOWN ? [] : [`${path}/`.toLowerCase(), `${path}${query}/`.toLowerCase()]
  const test: Test = (rule) => {
    const { methods, urlPath } = rule
    const onMethod = methods.length === 0 || methods.includes(method ?? "")
    const onPath = !urlPath || paths.some((one) => urlPath.matches(one))
    if ((!onMethod && method !== null) || (!onPath && path !== UNKNOWN)) return undefined
    const certain = onHost(rule)
    return certain && onMethod && onPath
  }
  const texts = path === UNKNOWN ? [`${target}/${UNKNOWN}`] : paths.map((one) => target + one)
  return [...new Set(texts)].flatMap((text) => hitsAmong("network_call", text, lookup, test))
}
