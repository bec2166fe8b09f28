import type { RuleDraft, SandboxMode } from "@reins/protocol"
import { brief } from "../needs/reasons"
import { markWildcards } from "../patterns/glob"
import { hasSeveralLines } from "../patterns/shell-pattern"
import { pathOfPattern } from "../places/hosts"
import { isAgent, isDisplay, listOf, showRecipient } from "../review/wording"
import type { RuleLike } from "../types"
import { isRuleActive, namesFrontPage } from "../verdict/compile-rule"
import { needsSandbox, neverAllows, runsUnconfined } from "./drafts"

type Described = RuleLike & Pick<RuleDraft, "minutes">

/** With `sandbox` given as undefined, the agent is one that Reins does not confine. */
interface Context {
  sandbox?: SandboxMode
  now?: number
}

const hasWildcard = (pattern: string) => /[*?]/.test(pattern.replace(/\\[^]/g, ""))
const plain = (pattern: string) => brief(markWildcards(pattern, "text"))
const foldersOf = ({ within = [] }: Described) =>
  listOf(within.map((folder) => (folder === "." ? "its own folder" : folder)))

/** The rule as one plain sentence, which promises only what it does in this context. */
export function describeRule(rule: Described, agentName: string, context: Context = {}): string {
  const { minutes, effect = "allow" } = rule
  const span =
    minutes &&
    (minutes < 60 ? `${minutes} minutes` : minutes === 60 ? "hour" : `${minutes / 60} hours`)
  const lasting = span ? `, for the next ${span}` : ""
  const action = rule.trial ? `try commands in ${foldersOf(rule)}` : actionOf(rule)
  if (context.now !== undefined && !minutes && !isRuleActive(rule, context.now)) {
    const was = { allow: "could", ask: "had to ask to", deny: "was not allowed to" }[effect]
    return `Expired: ${agentName} ${was} ${action}.`
  }
  if (effect === "deny") return `${agentName} may never ${action}${lasting}.`
  if (effect === "ask") return `${agentName} must always ask to ${action}${lasting}.`
  const obstacle = obstacleTo(rule, context)
  if (obstacle) return `${agentName} must still ask to ${action}, because ${obstacle}.`
  if (rule.trial) {
    return context.sandbox === "read_only"
      ? `${agentName} may run commands that only look at ${foldersOf(rule)}, without asking${lasting}.`
      : `${agentName} may ${action} without asking${lasting}; their changes wait for you or a write rule.`
  }
  const isOutside = rule.unconfined || (context.sandbox !== undefined && runsUnconfined(rule))
  return `${agentName} may ${action}${isOutside ? " outside the sandbox," : ""} without asking${lasting}.`
}

/** Why an allow rule approves nothing. */
function obstacleTo(rule: Described, context: Context): string | undefined {
  const { sandbox } = context
  if (rule.trial) {
    const hasNone = sandbox === "none" || ("sandbox" in context && sandbox === undefined)
    return hasNone ? "it has no sandbox" : undefined
  }
  if (neverAllows(rule)) return "that must be approved each time"
  const isShort = sandbox !== undefined && sandbox !== "overlay" && !rule.unconfined
  return isShort && needsSandbox(rule) ? "this computer cannot confine it" : undefined
}

function actionOf(rule: Described): string {
  const { actionType, methods = [], effect = "allow" } = rule
  const pattern = rule.pattern.trim()
  const readsWidely = effect !== "allow"
  const either = (anything: string, exact: string, matching: string) => {
    if (pattern === "*") return anything
    return hasWildcard(pattern)
      ? `${matching} matching ${brief(pattern)}`
      : `${exact} ${plain(pattern)}`
  }
  switch (actionType) {
    case "shell_command": {
      const folders = foldersOf(rule)
      return `run ${commandsOf(pattern, readsWidely)}${folders && ` inside ${folders}`}`
    }
    case "file_write":
      return `write ${filesOf(pattern, readsWidely)}`
    case "file_delete":
      return `delete ${filesOf(pattern, readsWidely)}`
    case "network_call": {
      const verb = methods.length > 0 ? `send ${listOf(methods, "or")} requests to` : "call"
      const subdomains = pattern.startsWith("*.") && !/[*?/]/.test(pattern.slice(2))
      if ((pathOfPattern(pattern) || namesFrontPage(rule)) && !hasWildcard(pattern))
        return `${verb} ${readsWidely ? "pages under" : "the page"} ${plain(pattern)}`
      if (subdomains) return `${verb} any subdomain of ${plain(pattern.slice(2))}`
      return either(
        `${verb} any ${readsWidely ? "" : "public "}host`,
        verb,
        `${verb} ${pathOfPattern(pattern) ? "pages" : "hosts"}`,
      )
    }
    case "message_send":
      if (pattern.startsWith("*@") && !hasWildcard(pattern.slice(2))) {
        return `send messages to anyone at ${plain(pattern.slice(2))}`
      }
      if (isAgent(pattern) && !hasWildcard(pattern))
        return `hand work to ${showRecipient(plain(pattern))}`
      if (isDisplay(pattern) && !hasWildcard(pattern))
        return `show things on ${showRecipient(plain(pattern))}`
      return either("send messages to anyone", "send messages to", "send messages to recipients")
    case "purchase":
      if (methods.length > 0) return `pay through ${plain(pattern)}`
      return either("buy anything", "buy from", "make purchases")
    case "other":
      return either("use any other tool", readsWidely ? "use" : "use exactly", "use tools")
  }
}

function commandsOf(pattern: string, readsWidely: boolean): string {
  if (pattern === "*") return "any command"
  if (hasSeveralLines(pattern)) return `one script of several lines that starts “${plain(pattern)}”`
  if (!hasWildcard(pattern) && readsWidely) return `“${plain(pattern)}”, with or without more words`
  if (!hasWildcard(pattern)) return `exactly “${plain(pattern)}”`
  const stem = pattern.slice(0, -2)
  return pattern.endsWith(" *") && !hasWildcard(stem)
    ? `“${plain(stem)}” with any arguments`
    : `commands matching “${brief(pattern)}”`
}

function filesOf(pattern: string, readsWidely: boolean): string {
  if (!hasWildcard(pattern))
    return readsWidely ? `${plain(pattern)} or anything in it` : `the file ${plain(pattern)}`
  const [, folder = "", depth, ending] = /^([^*?]*\/)?(\*\*\/\*|\*\*?)(\.\w+)?$/.exec(pattern) ?? []
  if (!depth) return `files matching ${brief(pattern)}`
  const where = folder === "" ? "its own folder" : plain(folder.slice(0, -1) || "/")
  return `${ending ? `${ending} files` : "files"} ${depth === "*" && (ending || !readsWidely) ? "directly in" : "anywhere under"} ${where}`
}
