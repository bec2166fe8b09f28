import type { TranscriptStep } from "@reins/protocol"
import { create } from "zustand"
import type { Problem } from "@/services/api"
import { CACHE_ENTRY_CHARS, keepOffline, takeWithin } from "@/services/storage/offlineCache"
import { without, type ById } from "@/utils/records"
import { onAgentGone } from "./agentGone"
import { lastSeqOf } from "./stepWindow"

const KEPT_OFFLINE = 200

/** What a search found: a step's or a message's id, and the words. */
export interface Found {
  id: string
  words: string
}

/** An unbroken run of one agent's steps. */
export interface TranscriptWindow {
  steps: TranscriptStep[]
  /** False until the relay or the cache has said what there is. */
  known: boolean
  /** It stops short of the present, and is not followed. */
  behind: boolean
  /** While behind: the steps last seen at the end, which are the ones to keep offline. */
  latest?: TranscriptStep[]
  /** Model text that is still being written. */
  draft: string
  /** By call: the end of the output of each that is still running. */
  liveOutput?: ById<string>
  /** Changes when the steps are swapped for others. */
  view: number
  /** What this view was opened on. */
  found?: Found
  /** Why the latest page did not come. */
  problem?: Problem
}

const UNKNOWN: TranscriptWindow = { steps: [], known: false, behind: false, draft: "", view: 0 }

export const useTranscripts = create<{ byAgent: ById<TranscriptWindow> }>(() => ({ byAgent: {} }))
export const useTranscript = (agentId: string) =>
  useTranscripts((state) => state.byAgent[agentId] ?? UNKNOWN)

export const windowOf = (agentId: string) => useTranscripts.getState().byAgent[agentId] ?? UNKNOWN

export function changeWindow(agentId: string, fields: Partial<TranscriptWindow>): void {
  useTranscripts.setState(({ byAgent }) => ({
    byAgent: { ...byAgent, [agentId]: { ...windowOf(agentId), ...fields } },
  }))
}

/** The newest steps that this device holds, wherever the reader has gone. */
export function newestSteps({ steps, behind, latest = [] }: TranscriptWindow): TranscriptStep[] {
  const pagedPast = latest.length > 0 && lastSeqOf(steps) > lastSeqOf(latest)
  return (behind && !pagedPast ? latest : steps).slice(-KEPT_OFFLINE)
}

function atRest(held: TranscriptWindow): TranscriptWindow {
  const steps = newestSteps(held)
  return { ...UNKNOWN, steps, known: held.known && (steps.length > 0 || !held.behind) }
}

/** Leaves only what is kept while nobody reads it. */
export function restWindow(agentId: string): void {
  const { byAgent } = useTranscripts.getState()
  const held = byAgent[agentId]
  if (held) useTranscripts.setState({ byAgent: { ...byAgent, [agentId]: atRest(held) } })
}

keepOffline("transcripts", useTranscripts, ({ byAgent }) => {
  const known = Object.entries(byAgent).filter(([, { known }]) => known)
  const share = (CACHE_ENTRY_CHARS * 0.9) / known.length
  const kept = known.map(([agentId, held]): [string, TranscriptWindow] => {
    const rest = atRest(held)
    const steps = takeWithin(rest.steps.reverse(), share).reverse()
    return [agentId, { ...rest, steps, known: steps.length > 0 || held.steps.length === 0 }]
  })
  return { byAgent: Object.fromEntries(kept) }
})

onAgentGone((id) => useTranscripts.setState(({ byAgent }) => ({ byAgent: without(byAgent, id) })))
