import type { Changes, Scene } from "@reins/protocol"
import prettyBytes from "pretty-bytes"
import { isCommand, isFileNeed, type CommandNeed, type FileNeed, type Need } from "../needs/needs"
import { brief } from "../needs/reasons"
import { BELOW, showMarks } from "../patterns/marks"
import { guardedSpans } from "../places/guarded"
import { knownFolderOf, liesIn, showPath } from "../places/paths"
import { groupsOfStored } from "../sandbox/change-groups"
import type { JudgedAction, Risk, RiskKind } from "../types"
import type { Judging } from "../verdict/judging"
import { installSentence, isInPackages } from "./installs"
import { countOf, isAgent, isDisplay, showRecipient, someOf } from "./wording"
import { BUT_FOR_KEPT, withoutKept } from "./without-kept"

const GRAVEST_FIRST: RiskKind[] = [
  "unreadable",
  "unconfined",
  "deletes",
  "rewrites",
  "spends_money",
  "runs_as_root",
  "changes_access",
  "stops_programs",
  "touches_guarded",
  "runs_unseen_code",
  "sends_data",
  "writes_outside",
]
const AT_ANY_DEPTH = new RegExp(`^([^${BELOW}]+)/${BELOW}(\\.\\w+)?$`)
export const SETS_ACCESS = ["chmod", "chown", "chgrp", "setfacl"]
const OPEN_TO_ALL = /^[0-7]?[0-7]{2}[2367]$|(?:^|,)[ug]*[oa][ugoa]*[+=][rxX]*w/
const READING_METHODS = ["GET", "HEAD", "OPTIONS"]
const UNCONFINED: Risk = {
  kind: "unconfined",
  text: "Runs outside the sandbox: it can do anything that you can, and cannot be undone",
}

/** One risk of each kind, from the engine's own reading of the action. */
export function risksOf(judging: Judging): Risk[] {
  const { action, reading, host } = judging
  const rest = action.changes && withoutKept(action.changes, action.except)
  const known = rest ?? action.changes
  const changes = action.actionType === "shell_command" || action.except?.length ? known : undefined
  // Once its changes are known, guesses at them only mislead.
  const isSettled = (need: Need) => changes && isFileNeed(need) && !need.lost
  const isOnline = reading.needs.filter(isCommand).some(({ online }) => online)
  const all = [
    ...(reading.unconfined ? [UNCONFINED] : []),
    ...(action.actionType === "message_send"
      ? [{ kind: "sends_data" as const, text: messageSentence(action) }]
      : []),
    ...(known?.rewritten ? [riskOfRewrites(known, host.scene)] : []),
    ...(changes ? risksOfChanges(changes, judging) : []),
    ...reading.risks.filter(({ kind }) => !changes || isOnline || kind !== "runs_unseen_code"),
    ...reading.needs.flatMap((need) => (isSettled(need) ? [] : risksOfNeed(need, host.scene))),
  ]
  return GRAVEST_FIRST.flatMap((kind) => {
    const texts = [...new Set(all.filter((risk) => risk.kind === kind).map((risk) => risk.text))]
    const more = texts.length > 1 ? `, and ${texts.length - 1} more` : ""
    const but = known !== rest && (kind === "deletes" || kind === "rewrites") ? BUT_FOR_KEPT : ""
    return texts.length > 0 ? [{ kind, text: texts[0] + more + but }] : []
  })
}

function risksOfChanges(changes: Changes, { host, isScratch, reading }: Judging): Risk[] {
  const installs = installSentence(reading, changes) !== undefined
  const { deleted } = changes.counts
  const text = `Deletes ${countOf(deleted, "file")} (${prettyBytes(changes.deletedBytes)})`
  return [
    ...(deleted > 0 ? [{ kind: "deletes" as const, text }] : []),
    ...groupsOfStored(changes, host)
      .filter(({ act, path }) => act !== "delete" && path[0] === "/" && !isScratch(path))
      .filter(({ path }) => !(installs && isInPackages(path)))
      .flatMap(({ path }) => risksOfWrite(path, host.scene)),
  ]
}

function riskOfRewrites(changes: Changes, scene: Scene): Risk {
  return { kind: "rewrites", text: rewriteSentence(changes, scene) }
}

export function rewriteSentence({ rewritten = 0, items }: Changes, scene: Scene): string {
  const first = items.find(({ how }) => how === "rewritten")
  const what = rewritten === 1 && first ? shownPath(first.path, scene) : countOf(rewritten, "file")
  return `Rewrites ${what}, losing most of what ${rewritten === 1 ? "it" : "they"} held`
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
  if (recipients.length > 0 && recipients.every(isAgent)) return `Hands work to ${named}`
  return recipients.length > 0 && recipients.every(isDisplay)
    ? `Shows ${picture ? "a photo" : "something"} on ${named}`
    : `Sends a message to ${named}`
}

/** A path as the owner reads it. */
export function shownPath(path: string, scene: Scene): string {
  if (path[0] !== "/") return "files that it does not name"
  const [, folder, ending] = AT_ANY_DEPTH.exec(path) ?? []
  if (!folder) return brief(showPath(path, scene))
  return `${ending ? `${ending} files` : "things"} in ${brief(showPath(folder, scene))} and all its subfolders`
}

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

function risksOfAccess({ program, words, paths }: CommandNeed, scene: Scene): Risk[] {
  if (!SETS_ACCESS.includes(program)) return []
  const isDeep = words.some((word) => /^-[a-zA-Z]*R|^--recursive$/.test(word))
  const opens = program === "chmod" && words.slice(1).some((word) => OPEN_TO_ALL.test(word))
  if (!opens && !isDeep && program === "chmod") return []
  const places = someOf(
    paths.map((path) => shownPath(path, scene)),
    1,
  )
  const what = isDeep ? `everything in ${places}` : places
  const text = opens
    ? `Lets everyone who uses this computer change ${what}`
    : `Changes who may open ${what}`
  return [{ kind: "changes_access", text }]
}

function risksOfNeed(need: Need, scene: Scene): Risk[] {
  switch (need.kind) {
    case "command":
      return risksOfAccess(need, scene)
    case "delete":
    case "write":
      return risksOfFile(need, scene)
    case "network":
      if (need.method === null && need.required)
        return [
          {
            kind: "sends_data",
            text: `Can send anything to ${need.target}, even an order: Reins cannot see inside an encrypted connection`,
          },
        ]
      return need.method === null || READING_METHODS.includes(need.method)
        ? []
        : [{ kind: "sends_data", text: `Sends data to ${showMarks(need.target)}` }]
    case "purchase":
      return [{ kind: "spends_money", text: "Spends money" }]
    default:
      return []
  }
}
