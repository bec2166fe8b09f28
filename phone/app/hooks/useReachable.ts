import { useAgent, useHost, useOnline } from "@/models"

/** Whether the agent's computer can be asked something now. */
export function useReachable(agentId: string): boolean {
  const host = useHost(useAgent(agentId)?.hostId)
  return useOnline() && !!host?.online
}
