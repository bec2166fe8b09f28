import { LIMITS, type RequestStatus } from "@reins/protocol"
import { useEffect, useMemo } from "react"
import { relayLink } from "@/services/socket"
import { indexById } from "@/utils/records"
import { refreshRoute, useRelayQuery } from "./useRelayQuery"

const ROUTE = "GET /agents/:id/requests"
const RECENT = 200

/** An agent's latest closed requests, and its older denials too, which a new rule must respect. */
export function useRequestHistory(id: string, status?: RequestStatus) {
  const latest = useRelayQuery(ROUTE, { id, input: { brief: true, limit: RECENT, status } })
  const denied = useRelayQuery(ROUTE, {
    id,
    input: { brief: true, limit: LIMITS.pageItems, status: "denied" },
  })
  const reload = () => void refreshRoute(ROUTE, id)
  useEffect(
    () =>
      relayLink.onFrame("request.updated", ({ request }) => {
        if (request.agentId === id && request.decidedBy === "user") void refreshRoute(ROUTE, id)
      }),
    [id],
  )

  const history = useMemo(() => {
    if (!latest.data || !denied.data) return undefined
    const recent = latest.data.items.filter((request) => request.status !== "pending")
    return { recent, all: Object.values(indexById([...recent, ...denied.data.items])) }
  }, [latest.data, denied.data])

  return { history, problem: latest.problem ?? denied.problem, reload }
}
