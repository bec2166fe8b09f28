import type { StepKind, TranscriptStep } from "@reins/protocol"
import { useEffect, useMemo, useState } from "react"
import { useOnline, useTranscripts } from "@/models"
import { callRelay, type Problem } from "@/services/api"
import { duration } from "@/theme"

const PAGE = 50

interface Found {
  /** The search that these answer. */
  asked: string
  steps: TranscriptStep[]
  next: string | null
  problem?: Problem
}

/** Newest first. Offline, it looks through the steps that this device holds. */
export function useStepSearch(id: string, words: string, kind: StepKind | undefined) {
  const online = useOnline()
  const search = words.trim()
  const asked = JSON.stringify([id, search, kind])
  const [found, setFound] = useState<Found>()
  const [more, setMore] = useState<{ asked: string; cursor?: string }>()
  if (more && (more.asked !== asked || !online)) setMore(undefined)

  useEffect(() => {
    if (!online) return
    let wanted = true
    const cursor = more?.cursor
    const run = async () => {
      const input = {
        order: "desc" as const,
        limit: PAGE,
        search: search || undefined,
        kind,
        cursor,
      }
      const page = await callRelay("GET /agents/:id/steps", { id, input })
      if (!wanted) return
      setFound((last) => {
        const steps = cursor ? (last?.steps ?? []) : []
        if (!page.ok) return { asked, steps, next: cursor ?? null, problem: page.problem }
        return { asked, steps: [...steps, ...page.data.items], next: page.data.next }
      })
    }
    // Waits for a pause in the typing.
    const timer = setTimeout(run, search && !more ? duration.motion : 0)
    return () => {
      wanted = false
      clearTimeout(timer)
    }
  }, [id, search, kind, asked, more, online])

  const held = useTranscripts((state) => (online ? undefined : state.byAgent[id]?.steps))
  const kept = useMemo(() => {
    const matches = (step: TranscriptStep) =>
      (!kind || step.kind === kind) && step.text.toLowerCase().includes(search.toLowerCase())
    return (held ?? []).filter(matches).reverse()
  }, [held, search, kind])

  const current = online && found?.asked === asked ? found : undefined
  const cursor = current?.next ?? undefined
  return {
    steps: online ? current?.steps : kept,
    problem: current?.problem,
    retry: () => setMore({ asked, cursor }),
    loadMore: () => void (cursor && cursor !== more?.cursor && setMore({ asked, cursor })),
  }
}
