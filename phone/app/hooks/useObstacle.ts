import type { AgentStatus, ApprovalRequest } from "@reins/protocol"
import { useAgent, useAgentStatus, useHost, useOnline } from "@/models"
import { useHasPassed } from "./useRelayTime"

/** Each has its words at `requests.obstacle.*`. */
export type Obstacle = "decided" | "expired" | "offline" | "hostOffline" | "stopping"

interface Circumstances {
  overdue: boolean
  online: boolean
  hostOnline: boolean
  agentStatus: AgentStatus | undefined
}

function obstacleTo(request: ApprovalRequest, now: Circumstances): Obstacle | null {
  if (request.status === "expired") return "expired"
  if (request.status !== "pending") return "decided"
  if (now.overdue) return "expired"
  if (!now.online) return "offline"
  if (now.agentStatus === "stopping" || now.agentStatus === "stopped") return "stopping"
  if (!now.hostOnline || now.agentStatus === "offline") return "hostOffline"
  return null
}

/** Why the request cannot be answered now, or null when it can. */
export function useObstacle(request: ApprovalRequest): Obstacle | null {
  return obstacleTo(request, {
    overdue: useHasPassed(request.expiresAt),
    online: useOnline(),
    hostOnline: useHost(useAgent(request.agentId)?.hostId)?.online ?? false,
    agentStatus: useAgentStatus(request.agentId),
  })
}
