import type { RuleDraft } from "@reins/protocol"
import { markWildcards } from "../patterns/glob"
import { brief } from "../needs/reasons"

type Described = Pick<
  RuleDraft,
  "actionType" | "pattern" | "effect" | "within" | "methods" | "minutes"
>

const hasWildcard = (pattern: string) => /[*?]/.test(pattern.replace(/\\[^]/g, ""))
const plain = (pattern: string) => brief(markWildcards(pattern, "text"))

function listOf(items: string[], joiner: string): string {
  return items.length > 1
    ? `${items.slice(0, -1).join(", ")} ${joiner} ${items.at(-1)}`
    : items.join("")
}

/** The rule as one plain sentence. */
export function describeRule(rule: Described, agentName: string): string {
  const deed = deedOf(rule)
  const { minutes } = rule
  const span =
    minutes &&
    (minutes < 60 ? `${minutes} minutes` : minutes === 60 ? "hour" : `${minutes / 60} hours`)
  const lasting = span ? `, for the next ${span}` : ""
  if (rule.effect === "deny") return `${agentName} may never ${deed}${lasting}.`
  if (rule.effect === "ask") return `${agentName} must always ask to ${deed}${lasting}.`
  return `${agentName} may ${deed} without asking${lasting}.`
}

function deedOf({ actionType, pattern: typed, within = [], methods = [] }: Described): string {
  const pattern = typed.trim()
  const either = (anything: string, exact: string, matching: string) => {
    if (pattern === "*") return anything
    return hasWildcard(pattern)
      ? `${matching} matching ${brief(pattern)}`
      : `${exact} ${plain(pattern)}`
  }
  switch (actionType) {
    case "shell_command": {
      const folders = within.map((folder) => (folder === "." ? "its own folder" : folder))
      return `run ${commandsOf(pattern)}${folders.length > 0 ? ` inside ${listOf(folders, "and")}` : ""}`
    }
    case "file_write":
      return `write ${filesOf(pattern)}`
    case "file_delete":
      return `delete ${filesOf(pattern)}`
    case "network_call": {
      const verb = methods.length > 0 ? `send ${listOf(methods, "or")} requests to` : "call"
      const subdomains = pattern.startsWith("*.") && !hasWildcard(pattern.slice(2))
      if (subdomains) return `${verb} any subdomain of ${plain(pattern.slice(2))}`
      return either(`${verb} any public host`, verb, `${verb} hosts`)
    }
    case "message_send":
      if (pattern.startsWith("*@") && !hasWildcard(pattern.slice(2))) {
        return `send messages to anyone at ${plain(pattern.slice(2))}`
      }
      return either("send messages to anyone", "send messages to", "send messages to recipients")
    case "purchase":
      return either("buy anything", "buy from", "make purchases")
    case "other":
      return either("use any other tool", "use exactly", "use tools")
  }
}

function commandsOf(pattern: string): string {
  if (pattern === "*") return "any command"
  if (!hasWildcard(pattern)) return `exactly “${plain(pattern)}”`
  const stem = pattern.slice(0, -2)
  return pattern.endsWith(" *") && !hasWildcard(stem)
    ? `“${plain(stem)}” with any arguments`
    : `commands matching “${brief(pattern)}”`
}

function filesOf(pattern: string): string {
  if (!hasWildcard(pattern)) return `the file ${plain(pattern)}`
  const [, folder = "", depth, ending] = /^([^*?]*\/)?(\*\*\/\*|\*\*?)(\.\w+)?$/.exec(pattern) ?? []
  if (!depth) return `files matching ${brief(pattern)}`
  const where = folder === "" ? "its own folder" : plain(folder.slice(0, -1) || "/")
  return `${ending ? `${ending} files` : "files"} ${depth === "*" ? "directly in" : "anywhere under"} ${where}`
}
