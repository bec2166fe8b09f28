import type { ApprovalRequest, Page } from "@reins/protocol"
import { useEffect, useMemo, useState } from "react"
import { showProblem } from "@/components"
import { useRelayQuery } from "@/hooks/useRelayQuery"
import { callRelay } from "@/services/api"
import { relayLink } from "@/services/socket"
import { indexById } from "@/utils/records"

const PAGE = 50

/** The requests a rule answered, newest first, growing at both ends. */
export function useAnswered(id: string, ruleId: string) {
  const input = { ruleId, brief: true, limit: PAGE }
  const { data: first, problem, reload } = useRelayQuery("GET /agents/:id/requests", { id, input })
  const [live, setLive] = useState<ApprovalRequest[]>([])
  const [older, setOlder] = useState<Page<ApprovalRequest> & { after: typeof first }>()
  useEffect(
    () =>
      relayLink.onFrame("request.updated", ({ request }) => {
        if (request.ruleIds.includes(ruleId)) setLive((seen) => [request, ...seen])
      }),
    [ruleId],
  )

  // Older pages follow on from one first page, and are dropped when that is read again.
  const rest = older?.after === first ? older : undefined
  const requests = useMemo(() => {
    if (!first) return undefined
    const all = Object.values(indexById([...live, ...first.items, ...(rest?.items ?? [])]))
    return all.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
  }, [live, first, rest])

  const loadOlder = async () => {
    const cursor = (rest ?? first)?.next
    if (!cursor) return
    const page = await callRelay("GET /agents/:id/requests", { id, input: { ...input, cursor } })
    if (!page.ok) return showProblem(page.problem, () => void loadOlder())
    setOlder({ ...page.data, after: first, items: [...(rest?.items ?? []), ...page.data.items] })
  }
  return { requests, problem, reload, loadOlder }
}
