import { useAgents, useAgentStatus, usePendingCount } from "@/models"

/** Whether Interrupt would end anything. Reins can withdraw a script's requests, but not its work. */
export function useInterruptible(agentId: string): boolean {
  const status = useAgentStatus(agentId)
  const isScript = useAgents((state) => state.byId[agentId]?.kind === "script")
  const asking = usePendingCount(agentId) > 0
  return status === "running" ? !isScript : status === "waiting" && asking
}
