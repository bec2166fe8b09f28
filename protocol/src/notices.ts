import { z } from "zod"
import type { DeviceRef } from "./fields"
import type { Question } from "./questions"
import type { ApprovalRequest } from "./requests"
import { factsText, type TaskFacts } from "./tasks"
import { shortenText } from "./text"

export const NOTICE_KINDS = ["requests", "questions", "failures", "finished"] as const
export type NoticeKind = (typeof NOTICE_KINDS)[number]

export const noticeSwitchesSchema = z.object({
  requests: z.boolean(),
  questions: z.boolean(),
  failures: z.boolean(),
  finished: z.boolean(),
})
export type NoticeSwitches = z.infer<typeof noticeSwitchesSchema>

/** What a notification says. The relay writes it for Web Push, and the native app for itself. */
export interface Notice {
  /** `closed` and `missed` take the place, without a sound, of the notice with the same tag. */
  kind: NoticeKind | "test" | "pro" | "joined" | "closed" | "missed"
  /** A newer notice with the same tag replaces this one. */
  tag: string
  title: string
  body: string
  /** The screen that it opens, after `/app/`. */
  path: string
  agentId?: string
  /** `whole`: the body holds the whole action, so Allow may be offered. */
  request?: { id: string; revision: number; whole: boolean }
}

/** A Web Push message, before encryption. */
export interface PushedNotice extends Notice {
  userId: string
  timeSensitive: boolean
}

export const needsAnswer = ({ kind }: Notice) => kind === "requests" || kind === "questions"

export const requestTag = (id: string) => `request:${id}`
export const questionTag = (id: string) => `question:${id}`

/** What a small phone's notification shows without cutting. */
const ROOM = { actionChars: 100, actionLines: 3, bodyChars: 300 }
/** Would hide or reorder text, or pass for a plain space. */
const UNSEEN = /[^\P{C}\n]|[^\P{Z} ]|[\p{Default_Ignorable_Code_Point}\u2800]/gu

const oneLine = (text: string, limit: number) =>
  shortenText(text.replace(UNSEEN, " ").replace(/\s+/g, " ").trim(), limit)

/** All that the action is aimed at and holds, or null where a notification cannot show that. */
function actionInFull(request: ApprovalRequest): string | null {
  const { actionType, target, method = "GET", preview, cwd, scene } = request
  if (request.unreadable || request.unconfined || request.picture) return null
  if (request.moreTargets?.length || request.folders?.length) return null
  // There is no room to name the files that would be lost.
  if (request.changes?.counts.deleted || request.changes?.rewritten) return null
  const aim = actionType === "network_call" ? `${method} ${target}` : target
  const body = preview.body.trim()
  const repeated = [aim, target].find((heading) => `${body}\n`.startsWith(`${heading}\n`)) ?? ""
  const lines = [
    aim,
    body.slice(repeated.length).trim(),
    cwd && cwd !== scene.folder && `in ${cwd}`,
  ]
  const text = lines.filter(Boolean).join("\n")
  const fits = text.length <= ROOM.actionChars && text.split("\n").length <= ROOM.actionLines
  return fits && text.search(UNSEEN) < 0 ? text : null
}

/** Reins' own reading and the action itself, never the agent's summary of it. */
export function requestNotice(
  request: ApprovalRequest,
  agentName: string,
  reading: { headline: string; risks: { text: string }[] },
): Notice {
  const { id, agentId, revision = 0 } = request
  const child = request.setBy?.find(({ limited }) => limited)
  const sentences = new Set([reading.headline, ...reading.risks.map(({ text }) => text)])
  const lead = [...sentences].map((line) => oneLine(line, ROOM.bodyChars))
  const action = actionInFull(request)
  const inFull = [...lead, action].join("\n")
  const whole = action !== null && inFull.length <= ROOM.bodyChars
  return {
    kind: "requests",
    tag: requestTag(id),
    title: `${agentName} is asking${child ? `, for ${child.name}` : ""}`,
    body: whole
      ? inFull
      : `${shortenText(lead.join("\n"), ROOM.bodyChars)}\nReview it before you allow it.`,
    path: `requests/${id}`,
    agentId,
    request: { id, revision, whole },
  }
}

export function questionNotice({ id, agentId, question }: Question, agentName: string): Notice {
  return {
    kind: "questions",
    tag: questionTag(id),
    title: `${agentName} has a question`,
    body: oneLine(question.replace(/(\*\*|`)(.+?)\1/g, "$2"), ROOM.bodyChars),
    path: "inbox",
    agentId,
  }
}

const OUTCOMES = {
  done: "has finished",
  unfinished: "did not finish",
  paused: "has paused",
  failed: "has failed",
  silent: "may be stuck",
}

/** For a task that has ended or run into trouble. One that needs the owner has asked a question. */
export function outcomeNotice(
  agent: { id: string; name: string },
  outcome: keyof typeof OUTCOMES,
  detail: string,
  facts?: TaskFacts,
): Notice {
  // Reins' facts come first, where a phone does not cut them off.
  const lead = facts ? `${factsText(facts)}\n` : ""
  return {
    kind: outcome === "done" ? "finished" : "failures",
    tag: `agent:${agent.id}`,
    title: `${agent.name} ${OUTCOMES[outcome]}`,
    body: (lead + oneLine(detail, ROOM.bodyChars - lead.length)).trim(),
    path: `agents/${agent.id}/transcript`,
    agentId: agent.id,
  }
}

export const joinedNotice = ({ id, name }: DeviceRef): Notice => ({
  kind: "joined",
  tag: `device:${id}`,
  title: `${name} has signed in`,
  body: "If you do not know it, sign it out under Devices.",
  path: "devices",
})

export const TEST_NOTICE: Notice = {
  kind: "test",
  tag: "test",
  title: "Reins can reach you",
  body: "This is the test that you asked for.",
  path: "settings",
}
