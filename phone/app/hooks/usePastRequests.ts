import type { ActionType, ApprovalRequest, RequestStatus } from "@reins/protocol"
import { useEffect, useEffectEvent, useMemo, useState } from "react"
import { relayLink } from "@/services/socket"
import { indexById } from "@/utils/records"
import { useRelayPages } from "./useRelayQuery"

export interface RequestFilter {
  status?: RequestStatus
  actionType?: ActionType
  /** Only those that this rule answered. */
  ruleId?: string
}

const PAGE = 50
/** After this many live rows the list starts afresh, so a busy agent cannot fill the memory. */
const LIVE_ROWS = 2000

export const passes = (request: ApprovalRequest, { status, actionType, ruleId }: RequestFilter) =>
  (!status || request.status === status) &&
  (!actionType ||
    request.actionType === actionType ||
    (actionType === "file_delete" && !!request.deletes)) &&
  (!ruleId || request.ruleIds.includes(ruleId))

const isClosed = ({ status }: ApprovalRequest) => status !== "pending"

/** An agent's closed requests, newest first and without previews, joined by those that close. */
export function usePastRequests(id: string, filter: RequestFilter) {
  const { items, problem, complete, loading, loadMore, reload } = useRelayPages(
    "GET /agents/:id/requests",
    { id, input: { ...filter, limit: PAGE, brief: true } },
    { gcTime: 0 },
  )
  const [live, setLive] = useState<ApprovalRequest[]>([])
  const belongs = (request: ApprovalRequest) => request.agentId === id && passes(request, filter)

  const add = useEffectEvent((requests: ApprovalRequest[]) => {
    const closed = requests
      .filter((request) => isClosed(request) && belongs(request))
      .map((request) => ({ ...request, preview: { ...request.preview, body: "" } }))
    if (closed.length === 0) return
    const full = live.length > LIVE_ROWS
    setLive((held) => (full ? closed : [...held, ...closed]))
    if (full) reload()
  })
  useEffect(
    () =>
      relayLink.onBatch((frames) =>
        add(frames.flatMap((frame) => (frame.type === "request.updated" ? [frame.request] : []))),
      ),
    [],
  )

  // Pending requests are listed apart, and may have filled every page so far.
  const onlyPending = !loading && !!items && !items.some(isClosed)
  useEffect(() => {
    if (onlyPending) loadMore()
  })

  const { status, actionType, ruleId } = filter
  const rows = useMemo(
    () =>
      Object.values(indexById([...(items ?? []).filter(isClosed), ...live]))
        .filter((one) => one.agentId === id && passes(one, { status, actionType, ruleId }))
        .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
    [items, live, id, status, actionType, ruleId],
  )
  return { rows, problem, complete, loadMore, reload }
}
