import { randomUUID } from "node:crypto"
import { isoTime, stopApplies, type HostOrder, type StopAim } from "@reins/protocol"
import type { Change } from "../change"
import { closePending } from "../requests/closing"
import { reportOf, type AgentRow } from "./records"

/** The Stop that the host has yet to confirm. */
export function stopOrder({ id, stopId, stopAt, stoppedRunId }: AgentRow): HostOrder | undefined {
  if (stopId === null || stopAt === null) return undefined
  return { type: "stop", agentId: id, stopId, runId: stoppedRunId, at: isoTime(stopAt) }
}

export async function stopAgent(change: Change, agent: AgentRow, aim: StopAim = {}): Promise<void> {
  const report = reportOf(agent)
  // Also when the Stop was for an earlier run, the phone is answered with the true status.
  change.agents.announce(agent)
  if (!stopApplies(aim, report)) return

  const tapped = aim.at === undefined ? change.now : Math.min(change.now, Date.parse(aim.at))
  agent.stopId = randomUUID()
  agent.stopAt = Math.max(tapped, agent.stopAt ?? 0)
  agent.stoppedRunId = report.runId
  // The order goes first, so that the agent does not take a denial and carry on.
  change.toHost(agent.hostId, stopOrder(agent)!)
  await closePending(change, agent, "stopped")
}

export function confirmStop(agent: AgentRow, stopId: string): void {
  if (agent.stopId === stopId) agent.stopId = agent.stopAt = null
}

/** Whether the owner has stopped the run that a request came from. */
export function isStopped(agent: AgentRow, request: { runId: string | null }): boolean {
  return request.runId === agent.stoppedRunId
}
