import type { RuleDraft, Scene } from "@reins/protocol"
import {
  isCommand,
  isDelete,
  isFileNeed,
  isSending,
  type CommandNeed,
  type Need,
  type Script,
} from "../needs/needs"
import { EACH_TIME } from "../needs/reasons"
import { markWildcards } from "../patterns/glob"
import { UNKNOWN } from "../patterns/marks"
import { hasOperator, hasSeveralLines, patternWords } from "../patterns/shell-pattern"
import { HostView } from "../places/host-view"
import { opensAnyProgram } from "../programs/opens-any-program"
import { asSent, looksLikePaying, readAction } from "../reading/read-action"
import { pinsOf } from "../review/proposals"
import type { JudgedAction, RuleLike } from "../types"
import { compileRule, foldersOf } from "../verdict/compile-rule"
import { namesPath } from "../verdict/cover"

type Draft = Omit<RuleDraft, "minutes">

/** Stands in where a rule is looked at apart from any agent. */
const ANY_SCENE: Scene = { home: "/home/owner", folder: "/home/owner/house" }

const SENDERS = ["curl", "wget", "http", "https", "xh"]

const allows = ({ effect = "allow" }: Draft) => effect === "allow"
const isCommandRule = (draft: Draft) => draft.actionType === "shell_command"
const hasWildcard = ({ pattern }: Draft) => /[\uFDD1\uFDD4]/.test(markWildcards(pattern, "text"))

/** What the plainest command that an allow rule matches would need. */
function needsOfExample(draft: Draft): Need[] {
  if (!isCommandRule(draft) || draft.trial || /^\s*[*?]/.test(draft.pattern)) return []
  const target = markWildcards(draft.pattern, "text").replace(/[\uFDD1\uFDD4]/g, "0")
  return readAction({ actionType: "shell_command", target }, new HostView(ANY_SCENE)).needs
}

const commandsOf = (draft: Draft): CommandNeed[] => needsOfExample(draft).filter(isCommand)

/** Whether all that this allow rule matches is a purchase or a delete. */
export function neverAllows(draft: Draft): boolean {
  const { actionType } = draft
  return (
    actionType === "purchase" ||
    actionType === "file_delete" ||
    needsOfExample(draft).some(isDelete) ||
    onlyPays(draft)
  )
}

function onlyPays(draft: Draft): boolean {
  const { actionType, pattern, methods = [] } = draft
  if (actionType !== "network_call")
    return needsOfExample(draft).some((need) => need.kind === "network" && need.pays)
  const paysBy = (method: string) => looksLikePaying({ actionType, target: pattern, method })
  return methods.length > 0 && !hasWildcard(draft) && methods.every(paysBy)
}

/** Whether the rule covers sends to pages that it does not name, one of which may be a checkout. */
export function couldSpend(draft: Draft): boolean {
  if (!allows(draft) || draft.trial) return false
  if (isCommandRule(draft))
    return hasWildcard(draft) && commandsOf(draft).some(({ program }) => SENDERS.includes(program))
  const { actionType, methods = [] } = draft
  const sends = methods.length === 0 || methods.some(isSending)
  return actionType === "network_call" && sends && !namesPath(compileRule("", draft, ANY_SCENE))
}

/** Whether an allow rule for commands lets files change with no write rule. */
export function mayChangeFiles(draft: Draft): boolean {
  if (draft.trial) return false
  const needs = needsOfExample({ ...draft, pattern: draft.pattern.replace(/ \*$/, " a b") })
  const changes = (need: Need) => isFileNeed(need) || (isCommand(need) && !!need.untold)
  return runsAnything(draft) || needs.some(changes)
}

/** `~/Smith, John` is one folder, and `Pictures, Documents` or `~/a, ~/b` are two. */
const foldersIn = (line: string) =>
  line.split(/^\s*[~/]/.test(line) ? /,\s*(?=[~/])/ : ",").flatMap((folder) => folder.trim() || [])

/** A draft as people type it, in the form that does what they meant. */
export function asMeant<Typed extends Draft>(draft: Typed): Typed {
  const { actionType, pattern, within } = draft
  const isFolder = actionType === "file_write" && allows(draft) && /\/\s*$/.test(pattern)
  return {
    ...draft,
    ...(isFolder && { pattern: `${pattern.trim()}**` }),
    ...(within && { within: within.flatMap(foldersIn) }),
  }
}

export const runsUnconfined = (draft: Draft) => commandsOf(draft).some((need) => need.unconfinedBy)

/** Whether it is for code or an unlisted program, which only a sandbox can confine. */
export const needsSandbox = (draft: Draft) =>
  commandsOf(draft).some((need) => need.required && need.untold && !need.unconfinedBy)

/** Why this rule may not be saved, or null. */
export function refusalOf(draft: Draft): string | null {
  if (draft.trial) return refusalOfTrial(draft)
  if (allows(draft) && onlyPays(draft)) return `This looks like paying. ${EACH_TIME}`
  if (allows(draft) && neverAllows(draft))
    return isCommandRule(draft) ? `This command deletes. ${EACH_TIME}` : EACH_TIME
  if (draft.unconfined && !(isCommandRule(draft) && allows(draft)))
    return "Only an Allow rule for commands can reach outside the sandbox"
  if (isCommandRule(draft) && hasWildcard(draft) && hasOperator(draft.pattern))
    return "A pattern covers one command, so with |, ; or > it would match nothing. Give each command a line of its own, and the file a write rule"
  // A command or a tool's arguments may take several lines, and are then matched exactly.
  const isExact = !hasWildcard(draft) && (isCommandRule(draft) || draft.actionType === "other")
  const hasLines = isCommandRule(draft)
    ? hasSeveralLines(draft.pattern)
    : draft.pattern.trim().includes("\n")
  return hasLines && !isExact ? "A rule has one pattern. Save each line as a rule of its own" : null
}

function refusalOfTrial(draft: Draft): string | null {
  if (!isCommandRule(draft) || !allows(draft) || draft.pattern.trim() !== "*")
    return "A trial rule is an Allow rule for commands, with the pattern *"
  if (draft.unconfined) return "A trial runs inside the sandbox, so its rule cannot be unconfined"
  const folders = foldersOf(draft, ANY_SCENE)
  if (folders.length === 0) return "A trial rule needs the folders that it may look in"
  return folders.includes("/") ? "A trial rule cannot open the whole computer: name a folder" : null
}

/** Whether the rule lets the agent run any program, so that saving it takes a second confirmation. */
export function runsAnything(draft: Draft): boolean {
  if (!isCommandRule(draft) || !allows(draft) || draft.trial) return false
  return draft.unconfined === true || opensAnyProgram(patternWords(draft.pattern, "/home"))
}

function scriptsOf(action: JudgedAction, scene: Scene): Script[] {
  const { needs } = readAction(asSent(action), new HostView(scene))
  return needs.flatMap((need) => (need.kind === "command" && need.script) || [])
}

/** The absolute paths of the scripts that an allow rule names: the keys of its `scriptPins`. */
export function scriptsNamedBy(rule: RuleLike, { home, folder }: Scene): string[] {
  if (!isCommandRule(rule) || !allows(rule) || rule.trial) return []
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
