import type { TranscriptStep } from "@reins/protocol"
import { callRelay, type Problem } from "@/services/api"
import { relayLink } from "@/services/socket"
import { without } from "@/utils/records"
import { appended, bounded, lastSeqOf } from "./stepWindow"
import {
  changeWindow,
  newestSteps,
  restWindow,
  windowOf,
  type Found,
  type TranscriptWindow,
} from "./transcriptWindow"

export { useTranscript, useTranscripts } from "./transcriptWindow"
export type { Found, TranscriptWindow }

const PAGE = 100
/** Further behind than this, the newest page is shown at once and the rest is left to paging. */
const CATCH_UP_STEPS = 500
/** Arrivals wait this long to be shown together, so that a flood is known for one from its start. */
export const GATHER_MS = 150

const NOTHING_LIVE = { draft: "", liveOutput: undefined }

interface Reader {
  screens: number
  atEnd: boolean
  /** `resume` has been sent on this connection. */
  following: boolean
  /** The page being fetched. Only the latest asked for is used. */
  fetching?: object
  /** What has arrived and is yet to be shown. */
  gathered?: Pick<TranscriptWindow, "steps" | "draft" | "liveOutput">
}

/** By agent whose transcript is open. */
const readers = new Map<string, Reader>()

function follow(agentId: string, reader: Reader): void {
  if (windowOf(agentId).behind) changeWindow(agentId, { behind: false, latest: undefined })
  const lastSeq = lastSeqOf(windowOf(agentId).steps)
  reader.following = relayLink.send({ type: "resume", agentId, lastSeq })
}

function unfollow(agentId: string, reader: Reader): void {
  if (reader.following) relayLink.send({ type: "unfollow", agentId })
  reader.following = false
  reader.gathered = undefined
}

function fallBehind(agentId: string, reader: Reader): void {
  unfollow(agentId, reader)
  changeWindow(agentId, { behind: true, latest: newestSteps(windowOf(agentId)), ...NOTHING_LIVE })
}

function swap(agentId: string, steps: TranscriptStep[], found?: Found): void {
  changeWindow(agentId, {
    steps,
    found,
    known: true,
    ...NOTHING_LIVE,
    view: windowOf(agentId).view + 1,
  })
}

/** Oldest first. Nothing, if it failed or is no longer wanted. */
async function fetchPage(id: string, reader: Reader, order: "asc" | "desc", beyond?: number) {
  const ticket = (reader.fetching = {})
  if (windowOf(id).problem) changeWindow(id, { problem: undefined })
  const input = { order, limit: PAGE, cursor: beyond?.toString() }
  const page = await callRelay("GET /agents/:id/steps", { id, input })
  if (readers.get(id) !== reader || reader.fetching !== ticket) return undefined
  reader.fetching = undefined
  if (!page.ok) return void changeWindow(id, { problem: page.problem })
  const { items, next } = page.data
  return { steps: order === "asc" ? items : [...items].reverse(), more: next !== null }
}

/** Brings the window up to the present, and follows it from its last step. */
export async function showLatest(agentId: string): Promise<Problem | void> {
  const reader = readers.get(agentId)
  if (!reader) return
  unfollow(agentId, reader)
  const page = await fetchPage(agentId, reader, "desc")
  const { steps, known, behind, problem } = windowOf(agentId)
  if (!page) {
    if (!problem || !known || readers.get(agentId) !== reader) return problem
    // Without the relay, the end is the newest that this device has.
    const kept = newestSteps(windowOf(agentId))
    if (behind && kept.length === 0) return problem
    if (behind) swap(agentId, kept)
    follow(agentId, reader)
    return problem
  }
  const missed = lastSeqOf(page.steps) - lastSeqOf(steps)
  // A relay restored from a backup can be short of what this device has seen.
  const tooFar = missed > CATCH_UP_STEPS || missed < 0
  if (steps.length > 0 && !behind && !tooFar) {
    changeWindow(agentId, { steps: appended(steps, page.steps) })
  } else if (missed > 0 && !reader.atEnd && !behind) {
    return fallBehind(agentId, reader)
  } else {
    reader.atEnd = true
    swap(agentId, page.steps)
  }
  follow(agentId, reader)
}

export async function loadOlderSteps(agentId: string): Promise<void> {
  const reader = readers.get(agentId)
  const first = windowOf(agentId).steps[0]
  if (!reader || reader.fetching || !first || first.seq === 1) return
  const page = await fetchPage(agentId, reader, "desc", first.seq)
  if (!page || windowOf(agentId).steps[0] !== first) return
  const joined = [...page.steps, ...windowOf(agentId).steps]
  const steps = bounded(joined, "oldest")
  if (steps !== joined) fallBehind(agentId, reader)
  changeWindow(agentId, { steps })
}

export async function loadNewerSteps(agentId: string): Promise<void> {
  const reader = readers.get(agentId)
  if (!reader || reader.fetching || !windowOf(agentId).behind) return
  const page = await fetchPage(agentId, reader, "asc", lastSeqOf(windowOf(agentId).steps))
  if (!page) return
  changeWindow(agentId, { steps: bounded(appended(windowOf(agentId).steps, page.steps), "newest") })
  if (!page.more) follow(agentId, reader)
}

/** Opens the steps round this one, in a transcript that is open. */
export async function showStep(
  agentId: string,
  seq: number,
  found: Found,
): Promise<Problem | void> {
  const reader = readers.get(agentId)
  if (!reader) return
  const { steps } = windowOf(agentId)
  if (steps.some((step) => step.seq === seq)) {
    reader.atEnd = false
    return swap(agentId, steps, found)
  }
  const page = await fetchPage(agentId, reader, "asc", Math.max(0, seq - PAGE / 2))
  if (!page?.steps.length) {
    const { problem, behind } = windowOf(agentId)
    // This took the place of the fetch that would have started following.
    if (!reader.following && !reader.fetching && !behind) void showLatest(agentId)
    return problem
  }
  fallBehind(agentId, reader)
  reader.atEnd = false
  swap(agentId, page.steps, found)
  if (!page.more) follow(agentId, reader)
}

/** Old steps are dropped to make room only while the reader is at the end. */
export function setReadingAtEnd(agentId: string, atEnd: boolean): void {
  const reader = readers.get(agentId)
  if (reader) reader.atEnd = atEnd
}

/** Follows an agent's steps until the returned function is called. */
export function openTranscript(agentId: string): () => void {
  const reader = readers.get(agentId) ?? { screens: 0, atEnd: true, following: false }
  readers.set(agentId, reader)
  if (++reader.screens === 1) void showLatest(agentId)
  return () => {
    if (--reader.screens > 0) return
    unfollow(agentId, reader)
    readers.delete(agentId)
    restWindow(agentId)
  }
}

function showGathered(agentId: string, reader: Reader): void {
  if (!reader.gathered) return
  const { steps: arrived, ...live } = reader.gathered
  reader.gathered = undefined
  const joined = appended(windowOf(agentId).steps, arrived)
  const steps = bounded(joined, reader.atEnd ? "newest" : "oldest")
  // What the reader is looking at stays. The rest waits on the relay.
  if (steps !== joined && !reader.atEnd) return fallBehind(agentId, reader)
  changeWindow(agentId, { steps, ...live })
  if (lastSeqOf(arrived) > lastSeqOf(steps)) follow(agentId, reader)
}

function gatheredFor(agentId: string): Reader["gathered"] {
  const reader = readers.get(agentId)
  if (!reader?.following) return undefined
  if (!reader.gathered) setTimeout(() => showGathered(agentId, reader), GATHER_MS)
  const { draft, liveOutput } = windowOf(agentId)
  return (reader.gathered ??= { steps: [], draft, liveOutput })
}

relayLink.onBatch((frames) => {
  for (const frame of frames) {
    if (frame.type === "step") {
      const { agentId, kind, callId } = frame.step
      const gathered = gatheredFor(agentId)
      if (!gathered) continue
      gathered.steps.push(frame.step)
      if (kind === "thought") gathered.draft = ""
      if (kind === "output" && callId && gathered.liveOutput) {
        gathered.liveOutput = without(gathered.liveOutput, callId)
      }
    } else if (frame.type === "step.draft") {
      const { agentId, callId, text } = frame
      const gathered = gatheredFor(agentId)
      if (!gathered) continue
      if (callId) gathered.liveOutput = { ...gathered.liveOutput, [callId]: text }
      else gathered.draft = text
    } else if (frame.type === "agent.status") {
      const { id, status } = frame.agent
      if (status !== "stopped" && status !== "offline") continue
      Object.assign(gatheredFor(id) ?? {}, NOTHING_LIVE)
    }
  }
})

relayLink.onState((state) => {
  for (const [agentId, reader] of readers) {
    // A session that has ended leaves nothing to show.
    if (state === "offline") showGathered(agentId, reader)
    reader.gathered = undefined
    reader.following = false
    const { draft, liveOutput } = windowOf(agentId)
    if (draft || liveOutput) changeWindow(agentId, NOTHING_LIVE)
    if (state === "online" && !windowOf(agentId).behind) void showLatest(agentId)
  }
})
