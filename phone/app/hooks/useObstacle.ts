import type { ApprovalRequest } from "@reins/protocol"
import { useAgentStatus, useOnline } from "@/models"
import { useReachable } from "./useReachable"
import { useHasPassed } from "./useRelayTime"

/** Each has its words at `requests.obstacle.*`. */
export type Obstacle = "decided" | "expired" | "offline" | "hostOffline" | "stopping"

/** Why nothing that the agent asked can be answered now, or null. */
export function useAgentObstacle(agentId: string): Obstacle | null {
  const online = useOnline()
  const reachable = useReachable(agentId)
  const status = useAgentStatus(agentId)
  if (!online) return "offline"
  if (status === "stopping" || status === "stopped") return "stopping"
  return reachable && status !== "offline" ? null : "hostOffline"
}

/** Why the request cannot be answered now, or null when it can. */
export function useObstacle({ agentId, status, expiresAt }: ApprovalRequest): Obstacle | null {
  const overdue = useHasPassed(expiresAt)
  const ofAgent = useAgentObstacle(agentId)
  if (status !== "pending") return status === "expired" ? "expired" : "decided"
  return overdue ? "expired" : ofAgent
}
