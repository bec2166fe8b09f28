import { isoTime, stopApplies, type Agent, type AgentStatus, type StopAim } from "@reins/protocol"
import { create } from "zustand"
import { relayClock, relayLink } from "@/services/socket"
import { flushCache, keepOffline, takeWithin } from "@/services/storage/offlineCache"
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
  if (!agent) return
  const aim = { runId: agent.runId, at: isoTime(relayClock.now()) }
  useAgents.setState({ keptStops: { ...keptStops, [agentId]: aim } })
  relayLink.send({ type: "stop", agentId, ...aim })
  // A Stop must not sit out the back-off, or a link that has died unnoticed.
  relayLink.wake()
  void flushCache()
}

/** The relay answers every Stop with the agent's status. */
function answers(agent: Agent, aim: StopAim): boolean {
  const { status, schedules = [] } = agent
  const staysStopped = status === "stopped" && schedules.every(({ paused }) => paused)
  return agent.stopRequestedAt !== null || staysStopped || !stopApplies(aim, agent)
}

keepOffline("agents", useAgents, ({ byId, keptStops }) => {
  const owed = ({ id }: Agent) => Number(id in keptStops)
  const mostNeededFirst = Object.values(byId).sort(
    (a, b) => owed(b) - owed(a) || Number(a.archived) - Number(b.archived),
  )
  return { byId: indexById(takeWithin(mostNeededFirst)), keptStops }
})

relayLink.onBatch((frames) => {
  const before = useAgents.getState()
  let { byId, keptStops } = before
  for (const frame of frames) {
    if (frame.type === "snapshot") byId = indexById(frame.agents)
    if (frame.type === "agent.removed") byId = without(byId, frame.agentId)
    if (frame.type === "host.removed") byId = keepWhere(byId, (a) => a.hostId !== frame.hostId)
    if (frame.type !== "agent.status") continue
    const { agent } = frame
    byId = { ...byId, [agent.id]: agent }
    // What arrives with a snapshot comes before the kept Stops have been sent again.
    const aim = relayLink.state === "online" && keptStops[agent.id]
    if (aim && answers(agent, aim)) keptStops = without(keptStops, agent.id)
  }
  if (byId === before.byId) return
  useAgents.setState({ byId, keptStops: keepWhere(keptStops, (_, id) => id in byId) })
})

relayLink.onConnected(() => {
  for (const [agentId, aim] of Object.entries(useAgents.getState().keptStops)) {
    relayLink.send({ type: "stop", agentId, ...aim })
  }
})
