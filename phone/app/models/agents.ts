import { isoTime, stopApplies, type Agent, type AgentStatus, type StopAim } from "@reins/protocol"
import { create } from "zustand"
import { relayClock, relayLink } from "@/services/socket"
import { flushCache, keepOffline } from "@/services/storage/offlineCache"
import { indexById, keepWhere, without, type ById } from "@/utils/records"

interface AgentsState {
  byId: ById<Agent>
  /** By agent: each Stop that the relay has yet to confirm. */
  keptStops: ById<StopAim>
}

export const useAgents = create<AgentsState>(() => ({ byId: {}, keptStops: {} }))

export const useAgent = (id: string | undefined) => useAgents((state) => state.byId[id ?? ""])

/** The status to show: "stopping" from the moment the owner confirms Stop. */
export function statusOf(state: AgentsState, id: string): AgentStatus | undefined {
  return state.keptStops[id] ? "stopping" : state.byId[id]?.status
}

export const useAgentStatus = (id: string) => useAgents((state) => statusOf(state, id))

/** Sent now if it can be, and again on each connection until the relay has it. */
export function stopAgent(agentId: string): void {
  const { byId, keptStops } = useAgents.getState()
  const agent = byId[agentId]
  if (!agent || agent.status === "stopped") return
  const aim = { runId: agent.runId, at: isoTime(relayClock.now()) }
  relayLink.send({ type: "stop", agentId, ...aim })
  if (!stillOwed(aim, agent)) return
  useAgents.setState({ keptStops: { ...keptStops, [agentId]: aim } })
  void flushCache()
}

function stillOwed(aim: StopAim, agent: Agent | undefined): boolean {
  if (!agent || agent.stopRequestedAt) return false
  return agent.status !== "stopped" && agent.status !== "stopping" && stopApplies(aim, agent)
}

keepOffline("agents", useAgents, (state) => state)

relayLink.onBatch((frames) => {
  const before = useAgents.getState()
  let { byId } = before
  for (const frame of frames) {
    if (frame.type === "snapshot") byId = indexById(frame.agents)
    if (frame.type === "agent.status") byId = { ...byId, [frame.agent.id]: frame.agent }
    if (frame.type === "agent.removed") byId = without(byId, frame.agentId)
    if (frame.type === "host.removed") byId = keepWhere(byId, (a) => a.hostId !== frame.hostId)
  }
  if (byId === before.byId) return
  const keptStops = keepWhere(before.keptStops, (aim, id) => stillOwed(aim, byId[id]))
  useAgents.setState({ byId, keptStops })
})

relayLink.onConnected(() => {
  for (const [agentId, aim] of Object.entries(useAgents.getState().keptStops)) {
    relayLink.send({ type: "stop", agentId, ...aim })
  }
})
