import type { Changes, Scene } from "@reins/protocol"
import prettyBytes from "pretty-bytes"
import { isCommand, isFileNeed, type FileNeed, type Need } from "../needs/needs"
import { brief } from "../needs/reasons"
import { showMarks } from "../patterns/marks"
import { guardedSpans } from "../places/guarded"
import { knownFolderOf, liesIn, showPath } from "../places/paths"
import { groupsOfStored } from "../sandbox/change-groups"
import type { JudgedAction, Risk, RiskKind } from "../types"
import type { Judging } from "../verdict/judging"
import { countOf, isDisplay, showRecipient, someOf } from "./wording"

const GRAVEST_FIRST: RiskKind[] = [
  "unreadable",
  "unconfined",
  "deletes",
  "spends_money",
  "runs_as_root",
  "stops_programs",
  "touches_guarded",
  "runs_unseen_code",
  "sends_data",
  "writes_outside",
]
const READING_METHODS = ["GET", "HEAD", "OPTIONS"]
const UNCONFINED: Risk = {
  kind: "unconfined",
  text: "Runs outside the sandbox: it can do anything that you can, and cannot be undone",
}

/** One risk of each kind, from the engine's own reading of the action. */
export function risksOf(judging: Judging): Risk[] {
  const { action, reading, host } = judging
  const changes = action.actionType === "shell_command" ? action.changes : undefined
  // Once its changes are known, guesses at them only mislead.
  const isSettled = (need: Need) => changes && isFileNeed(need) && !need.lost
  const isOnline = reading.needs.filter(isCommand).some(({ online }) => online)
  const all = [
    ...(reading.unconfined ? [UNCONFINED] : []),
    ...(action.actionType === "message_send"
      ? [{ kind: "sends_data" as const, text: messageSentence(action) }]
      : []),
    ...(changes ? risksOfChanges(changes, judging) : []),
    ...reading.risks.filter(({ kind }) => !changes || isOnline || kind !== "runs_unseen_code"),
    ...reading.needs.flatMap((need) => (isSettled(need) ? [] : risksOfNeed(need, host.scene))),
  ]
  return GRAVEST_FIRST.flatMap((kind) => {
    const texts = [...new Set(all.filter((risk) => risk.kind === kind).map((risk) => risk.text))]
    const more = texts.length > 1 ? `, and ${texts.length - 1} more` : ""
    return texts.length > 0 ? [{ kind, text: texts[0] + more }] : []
  })
}

function risksOfChanges(changes: Changes, { host, isScratch }: Judging): Risk[] {
  const { deleted } = changes.counts
  const text = `Deletes ${countOf(deleted, "file")} (${prettyBytes(changes.deletedBytes)})`
  return [
    ...(deleted > 0 ? [{ kind: "deletes" as const, text }] : []),
    ...groupsOfStored(changes, host)
      .filter(({ act, path }) => act !== "delete" && path[0] === "/" && !isScratch(path))
      .flatMap(({ path }) => risksOfWrite(path, host.scene)),
  ]
}

export function messageSentence({ target, picture }: JudgedAction): string {
  const recipients = target
    .split(/[,;]/)
    .map((recipient) => recipient.trim())
    .filter(Boolean)
  const named = someOf(
    recipients.map((recipient) => brief(showRecipient(recipient))),
    2,
  )
  return recipients.length > 0 && recipients.every(isDisplay)
    ? `Shows ${picture ? "a photo" : "something"} on ${named}`
    : `Sends a message to ${named}`
}

/** A path as the owner reads it. */
export const shownPath = (path: string, scene: Scene) =>
  path[0] === "/" ? brief(showPath(path, scene)) : "files that it does not name"

function risksOfWrite(path: string, scene: Scene): Risk[] {
  const shown = shownPath(path, scene)
  const risks: Risk[] = []
  if (guardedSpans(path, false).length > 0) {
    risks.push({ kind: "touches_guarded", text: `Changes a guarded place: ${shown}` })
  }
  if (path[0] !== "/") {
    risks.push({
      kind: "writes_outside",
      text: "Writes to a place that is not known until it runs",
    })
  } else if (!liesIn(knownFolderOf(path), scene.folder)) {
    risks.push({ kind: "writes_outside", text: `Writes outside the agent's folder: ${shown}` })
  }
  return risks
}

function risksOfFile(need: FileNeed, scene: Scene): Risk[] {
  const shown = need.lost ?? shownPath(need.path, scene)
  if (need.kind === "delete" && need.required)
    return [{ kind: "deletes", text: `Deletes ${shown}` }]
  const emptied: Risk[] = need.empties ? [{ kind: "deletes", text: `Empties ${shown}` }] : []
  return [...emptied, ...risksOfWrite(need.path, scene)]
}

function risksOfNeed(need: Need, scene: Scene): Risk[] {
  switch (need.kind) {
    case "delete":
    case "write":
      return risksOfFile(need, scene)
    case "network":
      if (need.method === null && need.required)
        return [{ kind: "sends_data", text: `Can send anything to ${need.target}` }]
      return need.method === null || READING_METHODS.includes(need.method)
        ? []
        : [{ kind: "sends_data", text: `Sends data to ${showMarks(need.target)}` }]
    case "purchase":
      return [{ kind: "spends_money", text: "Spends money" }]
    default:
      return []
  }
}
