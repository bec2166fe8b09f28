import type { ActionType, Effect, RuleDraft, Scene } from "@reins/protocol"
import { isSending } from "../needs/needs"
import { Glob, markWildcards } from "../patterns/glob"
import { BELOW, GAP, UNKNOWN } from "../patterns/marks"
import { hasSeveralLines, patternWords, trimBlanks } from "../patterns/shell-pattern"
import { pathOfPattern, tidyHostPattern } from "../places/hosts"
import { resolvePath } from "../places/paths"
import type { RuleLike } from "../types"

export interface CompiledRule {
  id: string
  rule: RuleLike
  effect: Effect
  glob: Glob
  /** What an ask or deny rule hits as well: the command with more words, or what is in the folder. */
  further?: Glob
  /** The path that a network rule is narrowed to. */
  urlPath?: Glob
  /** Where that path goes on into a query, the part before it. */
  beforeQuery?: Glob
  /** What it is indexed by. */
  anchors: string[]
  /** The requests that it equals as a whole, when it is a shell pattern without wildcards. */
  wholes: string[]
  within: string[]
  methods: string[]
  endsAt: number
}

/** `*.jpg` names files, so nothing lies in what it matches. */
const NAMES_FILES = /[\uFDD2-\uFDD4][^/]*\.\w+$|\uFDD3$/

type Globs = Pick<CompiledRule, "glob" | "further" | "urlPath" | "beforeQuery">

/** `shop.example/` is the whole site, but in an allow rule for sends it is the one page. */
export function namesFrontPage({ pattern, methods, effect = "allow" }: RuleLike): boolean {
  const isRoot = pathOfPattern(pattern) === "" && pattern.trim().endsWith("/")
  return isRoot && effect === "allow" && tidyMethods(methods).some(isSending)
}

function globsOf(rule: RuleLike, scene: Scene): Globs {
  const { actionType, pattern, effect = "allow" } = rule
  const restricts = effect !== "allow"
  switch (actionType) {
    case "shell_command": {
      // Lines are whole commands, so they must not pass for the words of one.
      const lines = hasSeveralLines(pattern) && !restricts ? "\0" : ""
      const words = patternWords(pattern, scene.home).join(GAP) + lines
      const widens = restricts && !words.endsWith(UNKNOWN)
      return {
        glob: new Glob(words),
        further: widens ? new Glob(words + GAP + UNKNOWN) : undefined,
      }
    }
    case "file_write":
    case "file_delete": {
      const resolved = resolvePath(markWildcards(pattern.trim(), "path"), scene)
      const path = resolved.replace(/(?:\/\uFDD3)+(?=\/|$)/g, `/${BELOW}`)
      const inside = `${path === "/" ? "" : path}/${BELOW}`
      const further =
        restricts && !NAMES_FILES.test(path.slice(-256)) ? new Glob(inside, "path") : undefined
      return { glob: new Glob(path, "path"), further }
    }
    case "network_call": {
      const glob = new Glob(markWildcards(tidyHostPattern(pattern), "text"))
      const path = markWildcards(pathOfPattern(pattern), "text")
      if (path === "") return namesFrontPage(rule) ? { glob, urlPath: new Glob("") } : { glob }
      if (!restricts) {
        const page = /^(.*?)\\?\?/s.exec(pathOfPattern(pattern))?.[1]
        const beforeQuery = page ? new Glob(markWildcards(page, "text")) : undefined
        return { glob, urlPath: new Glob(path), beforeQuery }
      }
      // The path of a call is matched with a slash after it, so this takes in what lies below.
      return {
        glob,
        urlPath: new Glob(`${path.toLowerCase().replace(/\/\uFDD1$/, "")}/${UNKNOWN}`),
      }
    }
    default: {
      const text = markWildcards(tidyPattern(actionType, pattern), "text")
      const widens = restricts && actionType !== "message_send"
      return { glob: new Glob(text), further: widens ? new Glob(`${text} ${UNKNOWN}`) : undefined }
    }
  }
}

function tidyPattern(actionType: ActionType, pattern: string): string {
  if (actionType === "network_call") return tidyHostPattern(pattern) + pathOfPattern(pattern)
  if (actionType === "message_send") return pattern.trim().toLowerCase()
  if (actionType === "purchase") return shopOf(pattern)
  return actionType === "other" ? pattern : trimBlanks(pattern)
}

/** A shop's name or address, in the one form in which those are compared. */
export const shopOf = (text: string) =>
  text
    .trim()
    .toLowerCase()
    .replace(/^https?:\/\/(?:www\.)?|^www\.|[./]$/g, "")

export function compileRule(id: string, rule: RuleLike, scene: Scene): CompiledRule {
  const { glob, further, urlPath, beforeQuery } = globsOf(rule, scene)
  const isShell = rule.actionType === "shell_command"
  const typed = trimBlanks(rule.pattern)
  const indexed = urlPath ? new Glob(glob.marked + urlPath.marked.toLowerCase()) : glob
  return {
    id,
    rule,
    effect: rule.effect ?? "allow",
    glob,
    further,
    urlPath,
    beforeQuery,
    anchors: indexed.anchors,
    wholes: isShell && glob.isLiteral ? [...new Set([markWildcards(typed, "text"), typed])] : [],
    within: isShell ? foldersOf(rule, scene) : [],
    methods: rule.actionType === "network_call" ? tidyMethods(rule.methods) : [],
    endsAt: endOf(rule),
  }
}

export const foldersOf = ({ within = [] }: Pick<RuleLike, "within">, scene: Scene) =>
  within.map((folder) => resolvePath(folder.trim().replace(/\/\*\*?$/, "/"), scene))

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
    ...(actionType === "network_call" && namesFrontPage(draft) ? ["front page"] : []),
    ...(draft.trial ? ["trial"] : []),
    ...(draft.unconfined ? ["unconfined"] : []),
  ])
}
