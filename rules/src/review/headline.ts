import { shortenText } from "@reins/protocol/text"
import { isCommand, isFileNeed } from "../needs/needs"
import { brief } from "../needs/reasons"
import { showMarks } from "../patterns/marks"
import type { JudgedRequest } from "../types"
import { startJudging, type Judging } from "../verdict/judging"
import { RuleIndex } from "../verdict/rule-index"
import { commandHeadline } from "./command-headline"
import { describeChanges } from "./describe-changes"
import { installSentence } from "./installs"
import { priceOf, purchaseHeadline } from "./purchase-headline"
import { messageSentence, rewriteSentence, shownPath } from "./risks"
import { someOf } from "./wording"
import { BUT_FOR_KEPT, withoutKept } from "./without-kept"

const MOST_CHARS = 200
const NO_RULES = new RuleIndex()

const read = (request: JudgedRequest) =>
  startJudging(NO_RULES, request, { ...request.scene, now: 0 })

/** One sentence on what a request does, from Reins' own reading and never the agent's summary. */
export function headlineOf(request: JudgedRequest): string {
  const sentence = sentenceOfRest(read(request)).replace(/[\p{Cc}\p{Bidi_Control}]+/gu, " ")
  return shortenText(sentence, MOST_CHARS)
}

function sentenceOfRest(judging: Judging): string {
  const { changes, except } = judging.action
  const pays = judging.reading.needs.some(({ kind }) => kind === "purchase")
  if (!changes || !except?.length || pays) return sentenceOf(judging)
  const rest = withoutKept(changes, except)
  return rest ? describeChanges(rest) : describeChanges(changes) + BUT_FOR_KEPT
}

function sentenceOf(judging: Judging): string {
  const { action, reading, host } = judging
  const { actionType, target, changes } = action
  if (action.unreadable) return "Does something that Reins could not read"
  const paths = reading.needs.filter(isFileNeed).map(({ path }) => shownPath(path, host.scene))
  const files =
    paths.length > 2 ? `${new Set(paths).size} files` : someOf(paths, 2) || brief(target)
  const pays = reading.needs.some(({ kind }) => kind === "purchase")
  const call = reading.needs.find((need) => need.kind === "network")
  const site = call && brief(showMarks(call.target))
  if (changes?.rewritten === changes?.total && changes?.rewritten)
    return rewriteSentence(changes, host.scene)
  switch (actionType) {
    case "shell_command": {
      if (pays) return purchaseHeadline(action, site)
      const installs = installSentence(reading, changes)
      if (installs) return installs
      const lost = reading.needs.filter(isFileNeed).find((need) => need.lost)?.lost
      if (!changes) return commandHeadline(judging)
      return lost ? `${describeChanges(changes)}, losing ${lost}` : describeChanges(changes)
    }
    case "file_write":
      if (changes?.rewritten) return describeChanges(changes)
      return `${changes && changes.counts.created === changes.total ? "Creates" : "Writes to"} ${files}`
    case "file_delete":
      return changes && changes.counts.deleted > paths.length
        ? `${describeChanges(changes)} in ${files}`
        : `Deletes ${files}`
    case "network_call": {
      if (!call) return `Calls ${brief(target)}`
      const [control, price] = [action.control?.trim().replace(/\s+/g, " "), priceOf(action)]
      if (control) return `Presses ${brief(control)} on ${site}${price ? `, for ${price}` : ""}`
      if (pays) return purchaseHeadline(action, site)
      if (call.method === null) return `Opens a connection to ${call.target}`
      const verb = call.sends && call.method !== "OPTIONS" ? "Sends data to" : "Reads"
      return `${verb} ${brief(showMarks(call.target + call.path))}`
    }
    case "message_send":
      return messageSentence(action)
    case "purchase":
      return purchaseHeadline(action)
    case "other":
      return `Uses the tool ${brief(target.split(/ ?[{[]/, 1)[0] || target)}`
  }
}

/** Why undo cannot reach what a request does, or null where it can. */
export function irreversibleReason(request: JudgedRequest): string | null {
  const { action, reading } = read(request)
  const { sandbox } = request.scene
  if (reading.needs.some(({ kind }) => kind === "purchase")) return "A purchase cannot be undone"
  switch (action.actionType) {
    case "message_send":
      return "A message cannot be taken back"
    case "network_call":
      return "A network call cannot be undone"
    case "other":
      return "Reins cannot undo what this tool does"
  }
  if (!sandbox) return "The agent's own program does this, so Reins cannot undo it"
  if (action.actionType !== "shell_command") return null
  const commands = reading.needs.filter(isCommand)
  if (reading.unconfined) return "It runs outside the sandbox, so it cannot be undone"
  const mayChange =
    reading.needs.some(isFileNeed) || commands.some((need) => need.required && !need.looks)
  if (sandbox !== "overlay" && mayChange)
    return "This computer cannot hold a command's changes back, so they cannot be undone"
  return commands.some(({ online }) => online)
    ? "What it sends over the network cannot be undone"
    : null
}
