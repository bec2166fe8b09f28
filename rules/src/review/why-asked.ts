import { isCommand } from "../needs/needs"
import { EACH_TIME, NO_RULE, brief } from "../needs/reasons"
import { hasMark } from "../patterns/marks"
import type { RequestVerdict } from "../sandbox/judge-request"
import type { Judging } from "../verdict/judging"
import { isDisplay, showRecipient, someOf } from "./wording"

const MOST_REASONS = 4

const WITHOUT_A_RULE = {
  network_call: "No rule allows this kind of call to this site yet",
  message_send: "No rule allows messages to this recipient yet",
  other: "No rule allows this use of the tool yet",
  file_write: "No rule allows changing files there yet",
} as const

/** Each reason once. Where a rule is merely missing, it says so without repeating the request. */
export function whyAsked({ action }: Judging, { verdict, uncovered }: RequestVerdict): string[] {
  // No rule could cover a command that deletes, so none is said to be missing.
  const deleting = new Set(
    uncovered
      .filter(isCommand)
      .filter(({ deletes }) => deletes)
      .map(({ text }) => text),
  )
  const asking = verdict.parts.filter(
    (part) =>
      part.verdict === "ask" && !(part.actionType === "shell_command" && deleting.has(part.text)),
  )
  const isPlain = (reason: string) => reason.startsWith(NO_RULE) && !reason.includes("Reins")
  const programs = uncovered
    .filter(isCommand)
    .filter(({ text }) => asking.some((part) => part.text === text && isPlain(part.reason)))
    .map(({ words, stem, program }) => (stem === null ? program : words.slice(0, stem).join(" ")))
    .filter((name) => !hasMark(name))
    .map((name) => `“${brief(name)}”`)
  const reasons = asking.flatMap(({ reason, actionType, text }) => {
    if (reason === EACH_TIME)
      return actionType === "purchase" ? "Purchases are always asked" : "Deletes are always asked"
    if (!isPlain(reason)) return reason
    if (actionType === "shell_command")
      return programs.length > 0 ? `No rule allows ${someOf(programs, 3)} yet` : []
    if (actionType === "purchase" || actionType === "file_delete") return []
    const isOneOfSeveral = actionType !== action.actionType || verdict.parts.length > 1
    if (actionType === "message_send" && isDisplay(text))
      return `No rule allows showing things on ${isOneOfSeveral ? brief(showRecipient(text)) : "this display"} yet`
    if (!isOneOfSeveral) return WITHOUT_A_RULE[actionType]
    return `No rule allows ${actionType === "file_write" ? "changing " : ""}${brief(text)} yet`
  })
  return [...new Set(reasons)].slice(0, MOST_REASONS)
}
