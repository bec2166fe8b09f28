import { LIMITS, fitsBytes } from "@reins/protocol/limits"
import { pays } from "../money/paying"
import { bodyOf } from "../money/payload"
import { UNKNOWN, withoutForgedMarks } from "../patterns/marks"
import { isStatePath } from "../places/guarded"
import type { HostView } from "../places/host-view"
import { endpointOf, isAddress, isPrivateHost, type Endpoint } from "../places/hosts"
import { expandHome, joinPath, resolvePath, tidyPath } from "../places/paths"
import { readShell } from "./read-shell"
import type { JudgedAction } from "../types"
import { isSending, refusal, type Need, type Reading } from "../needs/needs"
import { STATE_FOLDER_REASON } from "../needs/reasons"

const MOST_RECIPIENTS = 1000
const IN_A_TUNNEL = { method: null, path: UNKNOWN, query: "", sends: true }

const targetsOf = (action: JudgedAction) => [action.target, ...(action.moreTargets ?? [])]

/** A command that deletes or pays is stored as that, and so is a call that pays. */
export function asSent(action: JudgedAction): JudgedAction {
  const { actionType, preview } = action
  if (actionType !== "file_delete" && actionType !== "purchase") return action
  if (preview?.kind === "command") return { ...action, actionType: "shell_command" }
  const wasCall = actionType === "purchase" && preview?.kind === "http"
  return wasCall ? { ...action, actionType: "network_call" } : action
}

function sendingOf(action: JudgedAction, { path, query }: Endpoint) {
  const { hasBody, fields, control, preview, amount } = action
  const method = (action.method ?? "GET").trim().toUpperCase()
  const sends = isSending(method) || hasBody === true
  const body = sends && preview ? bodyOf(preview.body) : undefined
  // Cancelling an order, or asking what a server permits, buys nothing.
  const mayBuy = sends && method !== "DELETE" && method !== "OPTIONS"
  const paying = amount !== undefined || pays({ sends: mayBuy, path, query, body, fields, control })
  return method === "CONNECT" ? IN_A_TUNNEL : { method, path, query, sends, pays: paying }
}

/** Whether a network call is a purchase by what it shows, whatever the owner has marked. */
export function looksLikePaying(action: JudgedAction): boolean {
  return targetsOf(action)
    .flatMap((target) => endpointOf(target) ?? [])
    .map((endpoint) => sendingOf(action, endpoint))
    .some((sending) => "pays" in sending && sending.pays)
}

/** The folder that relative paths start at. */
export const startOf = ({ cwd }: JudgedAction, { scene }: HostView) =>
  cwd ? resolvePath(cwd, scene) : scene.folder

/** The further folders that a command asks to work in, links followed. */
export const foldersAskedFor = ({ folders = [] }: JudgedAction, host: HostView) =>
  folders.map((folder) => host.follow(resolvePath(withoutForgedMarks(folder), host.scene)))

export function readAction(action: JudgedAction, host: HostView): Reading {
  if (!fitsBytes(action.target, LIMITS.targetBytes)) {
    const reason = `A target is at most ${LIMITS.targetBytes / 1024} KB`
    return {
      needs: [refusal(action.target.slice(0, 80), reason)],
      wholes: [],
      risks: [],
      partial: true,
    }
  }
  const start = startOf(action, host)
  const reading: Reading =
    action.actionType === "shell_command"
      ? readShell(
          action.moreTargets ? targetsOf(action).join("\n") : action.target,
          start,
          host,
          action.unconfined === true,
        )
      : {
          needs: targetsOf(action).flatMap((target) => needsOf(action, target, start, host)),
          wholes: [],
          risks: [],
        }
  for (const folder of foldersAskedFor(action, host)) {
    if (isStatePath(folder, host.scene)) reading.needs.push(refusal(folder, STATE_FOLDER_REASON))
    for (const need of reading.needs) {
      if (need.kind !== "command" || !need.untold) continue
      need.paths.push(folder)
      need.folders.push(folder)
    }
  }
  if (action.askAnyway) reading.needs.push(refusal(action.target, action.askAnyway))
  if (action.unreadable) {
    const reason = "The real action could not be read"
    reading.needs.push(refusal(action.target, reason))
    reading.risks.push({ kind: "unreadable", text: reason })
  }
  return reading
}

function needsOf(action: JudgedAction, raw: string, start: string, host: HostView): Need[] {
  const target = withoutForgedMarks(raw)
  if (target.trim() === "") return [refusal(raw, "The target is empty")]
  switch (action.actionType) {
    case "file_write":
    case "file_delete":
      return fileNeeds(action.actionType === "file_write" ? "write" : "delete", target, start, host)
    case "network_call": {
      const endpoint = endpointOf(target)
      if (!endpoint) return [refusal(raw, "The address names no host")]
      const { name } = endpoint
      const spelled = isPrivateHost(name) || host.resolvesPrivately(name) ? name.length : 0
      const seen = sendingOf(action, endpoint)
      return [{ kind: "network", target: endpoint.target, spelled, required: true, ...seen }]
    }
    case "message_send":
      return recipientNeeds(target)
    default:
      return [{ kind: action.actionType === "purchase" ? "purchase" : "other", text: target }]
  }
}

function fileNeeds(
  kind: "write" | "delete",
  target: string,
  start: string,
  host: HostView,
): Need[] {
  if (/^~[^/]*\//.test(target) && target[1] !== "/") {
    return [refusal(target, "The path starts at another user's home folder")]
  }
  if (target.includes("\0")) return [refusal(target, "The path holds a null character")]
  const joined = joinPath(start, expandHome(target, host.scene.home))
  const written = tidyPath(joined)
  // A tool may resolve `..` before or after it follows links.
  return [...new Set([host.follow(written), host.follow(joined)])].flatMap((path): Need[] => {
    const need: Need = { kind, path, written, required: true, tree: kind === "delete" }
    return isStatePath(path, host.scene) ? [refusal(target, STATE_FOLDER_REASON), need] : [need]
  })
}

function recipientNeeds(target: string): Need[] {
  const recipients = target.toLowerCase().split(/[,;\r\n]/)
  if (recipients.length > MOST_RECIPIENTS)
    return [refusal(target, "It has too many recipients to check")]
  const needs = recipients.flatMap((recipient): Need[] => {
    const text = (/^[^<>@]*<([^<>]+)>\s*$/.exec(recipient)?.[1] ?? recipient).trim()
    if (text === "") return []
    // Two addresses in one recipient would both slip under one `*`.
    const several = /@.*[\s<>].*@|^[^@]+@[^@]*@/.test(text.slice(0, 400)) || text.length > 400
    const need: Need = { kind: "message_send", text }
    return several ? [need, refusal(text, "It is not clear who the recipient is")] : [need]
  })
  return needs.length > 0 ? needs : [refusal(target, "The message names no recipient")]
}

/** The names to resolve before judging, so that `HostProbe.resolvesPrivately` can answer at once. */
export function hostNamesOf(action: JudgedAction): string[] {
  if (action.actionType !== "network_call") return []
  const endpoints = targetsOf(action).flatMap((target): Endpoint | [] => endpointOf(target) ?? [])
  return [...new Set(endpoints.map(({ name }) => name))].filter((name) => !isAddress(name))
}
