import type { Agent } from "@reins/protocol"
import { useShallow } from "zustand/react/shallow"
import { callRelay } from "@/services/api"
import { hasLiveSchedule } from "@/utils/scheduleTiming"
import { useAgent, useAgents } from "./agents"
import { useOnline } from "./connection"
import { useIsOwner } from "./devices"
import { useHost, useHosts } from "./hosts"

/** With either link down, an agent last seen stopped may have been started since. */
export function useSurelyStopped(id: string): boolean {
  const agent = useAgent(id)
  const hostOnline = useHost(agent?.hostId)?.online ?? false
  return useOnline() && hostOnline && agent?.status === "stopped"
}

/** The ids of the agents that are running, may be, or have a schedule that would start them. */
export function useStoppable(): string[] {
  const online = useOnline()
  const isOwner = useIsOwner()
  const hosts = useHosts((state) => state.byId)
  const mayRun = (agent: Agent) =>
    agent.status !== "stopped" ||
    !online ||
    !hosts[agent.hostId]?.online ||
    (isOwner && hasLiveSchedule(agent))
  return useAgents(
    useShallow(({ byId }) =>
      Object.values(byId)
        .filter(mayRun)
        .map(({ id }) => id),
    ),
  )
}

/** The link that a confirmed Stop is waiting for, if any. */
export function useStopWait(id: string): "relay" | "host" | null {
  const agent = useAgent(id)
  const host = useHost(agent?.hostId)
  const online = useOnline()
  const kept = useAgents((state) => id in state.keptStops)
  if (kept && !online) return "relay"
  return agent?.stopRequestedAt && host?.online === false ? "host" : null
}

// The stores learn of each change from the frame that the relay sends to every device.
export const changeAgent = (id: string, input: Partial<Pick<Agent, "name" | "archived">>) =>
  callRelay("PATCH /agents/:id", { id, input })

export const deleteAgent = (id: string) => callRelay("DELETE /agents/:id", { id })
