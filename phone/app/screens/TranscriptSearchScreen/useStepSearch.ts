import type { FoundStep, StepKind, TranscriptStep } from "@reins/protocol"
import { useEffect, useMemo } from "react"
import { useShallow } from "zustand/react/shallow"
import { receiptText } from "@/components/steps/receipts"
import { useRelayPages } from "@/hooks/useRelayQuery"
import { useThrottled } from "@/hooks/useThrottled"
import {
  loadInstructions,
  useAgents,
  useDevices,
  useInstructions,
  useOnline,
  useThisDeviceId,
  useTranscripts,
} from "@/models"
import { duration } from "@/theme"
import { nameOf } from "@/utils/changeText"
import { findWords } from "@/utils/findWords"
import { shownText, storedWording } from "@/components/steps/stepText"

const PAGE = 50

/** A step, or an instruction that was never read and so has no step and no `seq`. */
export type SearchHit = Pick<TranscriptStep, "id" | "at" | "kind" | "text"> & {
  seq?: number
  receipt?: string
  /** The changed file that was found, and the call that changed it. */
  file?: string
  callId?: string
}

/** Newest first, in the words on screen. Offline, it looks through what this device holds. */
export function useStepSearch(id: string, typed: string, kind: StepKind | undefined) {
  const online = useOnline()
  const deviceId = useThisDeviceId()
  const words = useThrottled(typed.trim(), duration.motion)
  const or = useDevices(({ byId }) => storedWording(words, Object.values(byId)))
  const { items, problem, complete, loadMore, reload } = useRelayPages(
    "GET /agents/:id/steps",
    { id, input: { order: "desc", limit: PAGE, search: words || undefined, or, kind } },
    { enabled: online, gcTime: 0 },
  )
  const held = useTranscripts((state) => (online ? undefined : state.byAgent[id]?.steps))
  const name = useAgents((state) => state.byId[id]?.name ?? "")
  const unread = useInstructions(
    useShallow(({ byId }) =>
      Object.values(byId).filter((one) => one.agentId === id && !one.readAt),
    ),
  )
  useEffect(() => void loadInstructions(id), [id])

  const hits = useMemo(() => {
    if (online && !items) return undefined
    const matches = (hit: SearchHit) =>
      (!kind || hit.kind === kind) &&
      (!words || !!findWords(`${hit.text}\n${hit.receipt ?? ""}`.normalize(), words))
    const shown = (step: FoundStep): SearchHit => {
      const isNamed = ({ path }: { path: string }) =>
        !!words && !!findWords(nameOf(path).normalize(), words)
      const file = step.file ?? (step.callId && step.changes?.items.find(isNamed)?.path)
      return { ...step, file, text: file ? nameOf(file) : shownText(step, deviceId) }
    }
    // Any device's decision is stored in the same words.
    const steps = (online ? (items ?? []) : [...(held ?? [])].reverse()).map(shown).filter(matches)
    // An older instruction waits for the page that it belongs on, so that rows never move.
    const since = online && !complete ? Date.parse(items?.at(-1)?.at ?? "") : 0
    const instructions = unread
      .map((instruction): SearchHit => {
        const { id, sentAt: at, text } = instruction
        return { id, at, text, kind: "user_message", receipt: receiptText(instruction, name) }
      })
      .filter((hit) => matches(hit) && Date.parse(hit.at) >= since)
    return [...steps, ...instructions].sort((a, b) => Date.parse(b.at) - Date.parse(a.at))
  }, [online, items, held, unread, complete, words, kind, name, deviceId])

  const mayFindMore = online && !complete && hits?.length === 0
  useEffect(() => {
    if (mayFindMore) loadMore()
  })

  return {
    hits: mayFindMore ? undefined : hits,
    words,
    problem: online ? problem : undefined,
    reload,
    loadMore,
  }
}
