import type { ActionType, ApprovalRequest, RequestStatus } from "@reins/protocol"
import { useEffect, useMemo } from "react"
import { useStore } from "zustand"
import { createStore } from "zustand/vanilla"
import { callRelay, type Problem } from "@/services/api"
import { relayLink } from "@/services/socket"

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
  (!actionType || request.actionType === actionType) &&
  (!ruleId || request.ruleIds.includes(ruleId))

interface Pages {
  /** Closed requests, newest first, without their previews. */
  rows: ApprovalRequest[]
  /** Undefined before the first page, and null after the last. */
  next?: string | null
  problem?: Problem
}

function merged(rows: ApprovalRequest[], more: ApprovalRequest[]): ApprovalRequest[] {
  const closed = [...rows, ...more].filter(({ status }) => status !== "pending")
  return [...new Map(closed.map((request) => [request.id, request])).values()].sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  )
}

function openHistory(id: string, filter: RequestFilter) {
  const store = createStore<Pages>(() => ({ rows: [] }))
  /** The read under way, with what closed since it began. */
  let reading: { meanwhile: ApprovalRequest[] } | undefined
  let liveRows = 0

  async function read(cursor?: string): Promise<void> {
    const mine = (reading = { meanwhile: [] })
    const input = { ...filter, cursor, limit: PAGE, brief: true }
    const outcome = await callRelay("GET /agents/:id/requests", { id, input })
    if (reading !== mine) return
    reading = undefined
    if (!outcome.ok) return store.setState({ problem: outcome.problem })
    const { items, next } = outcome.data
    const rows = merged(cursor ? store.getState().rows : mine.meanwhile, items)
    store.setState({ rows, next, problem: undefined })
    // Pending requests are listed apart, and may have filled the whole page.
    if (next && items.every(({ status }) => status === "pending")) await read(next)
  }

  function restart(): void {
    liveRows = 0
    void read()
  }

  function readMore(): void {
    const { next, problem } = store.getState()
    if (!reading && (next || problem)) void read(next ?? undefined)
  }

  function add(requests: ApprovalRequest[]): void {
    if (requests.length === 0) return
    reading?.meanwhile.push(...requests)
    store.setState(({ rows }) => ({ rows: merged(rows, requests) }))
    if ((liveRows += requests.length) > LIVE_ROWS) restart()
  }

  function follow(): () => void {
    restart()
    const endings = [
      relayLink.onConnected(restart),
      relayLink.onBatch((frames) =>
        add(
          frames
            .flatMap((frame) => (frame.type === "request.updated" ? [frame.request] : []))
            .filter((request) => request.agentId === id && passes(request, filter))
            .map((request) => ({ ...request, preview: { ...request.preview, body: "" } })),
        ),
      ),
    ]
    return () => endings.forEach((end) => end())
  }

  return { store, follow, readMore }
}

/** An agent's closed requests, a page at a time, joined by those that close meanwhile. */
export function usePastRequests(agentId: string, { status, actionType, ruleId }: RequestFilter) {
  const history = useMemo(
    () => openHistory(agentId, { status, actionType, ruleId }),
    [agentId, status, actionType, ruleId],
  )
  useEffect(() => history.follow(), [history])
  return { ...useStore(history.store), readMore: history.readMore }
}
