import { needsOwner, type ApprovalRequest } from "@reins/protocol"
import type { Review } from "@reins/rules"
import { useAgent, useAgentStatus, useDevices, useIsOwner, useOnline } from "@/models"
import { useReachable } from "./useReachable"
import { useHasPassed } from "./useRelayTime"

/** Each has its words at `requests.obstacle.*`. */
export type Obstacle = "decided" | "expired" | "offline" | "hostOffline" | "stopping" | "ownersOnly"

/** The link that is down on the way to the agent, or null. */
export function useLinkObstacle(agentId: string): Obstacle | null {
  const reachable = useReachable(agentId)
  if (!useOnline()) return "offline"
  return reachable ? null : "hostOffline"
}

/** This device is limited, and may at most deny the request. */
export function useNeedsOwner(request: ApprovalRequest, { risks }: Review): boolean {
  const kind = useAgent(request.agentId)?.kind ?? "outside"
  return !useIsOwner() && needsOwner(request, risks, kind)
}

/** Why the request cannot be answered now, or null when it can. */
export function useObstacle({ agentId, status, expiresAt }: ApprovalRequest): Obstacle | null {
  const overdue = useHasPassed(expiresAt)
  const link = useLinkObstacle(agentId)
  const agentStatus = useAgentStatus(agentId)
  const mayAnswer = useDevices(({ access }) => access?.approve ?? true)
  if (status !== "pending") return status === "expired" ? "expired" : "decided"
  if (overdue) return "expired"
  if (!mayAnswer) return "ownersOnly"
  if (link === "offline") return link
  if (agentStatus === "stopping" || agentStatus === "stopped") return "stopping"
  return agentStatus === "offline" ? "hostOffline" : link
}
