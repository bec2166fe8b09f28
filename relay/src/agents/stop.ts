import { randomUUID } from "node:crypto"
import { isoTime, stopApplies, type HostOrder, type StopAim } from "@reins/protocol"
import type { Change } from "../change"
import type { Relay } from "../relay"
import { closePending } from "../requests/closing"
import { readAgent, reportOf, type AgentRow } from "./records"

/** The Stop that the host has yet to confirm. */
export function stopOrder({ id, stopId, stopAt, stoppedRunId }: AgentRow): HostOrder | undefined {
  if (stopId === null || stopAt === null) return undefined
  return { type: "stop", agentId: id, stopId, runId: stoppedRunId, at: isoTime(stopAt) }
}

/** Marks the agent with a new Stop, unless that was meant for an earlier run. */
function aimStop(agent: AgentRow, aim: StopAim, now: number): boolean {
  const report = reportOf(agent)
  if (!stopApplies(aim, report)) return false
  const tapped = aim.at === undefined ? now : Math.min(now, Date.parse(aim.at))
  agent.stopId = randomUUID()
  agent.stopAt = Math.max(tapped, agent.stopAt ?? 0)
  agent.stoppedRunId = report.runId
  return true
}

export async function stopAgent(change: Change, agent: AgentRow, aim: StopAim = {}): Promise<void> {
  // Also when the Stop was for an earlier run, the phone is answered with the true status.
  change.agents.announce(agent)
  if (!aimStop(agent, aim, change.now)) return
  // The order goes first, so that the agent does not take a denial and carry on.
  change.toHost(agent.hostId, stopOrder(agent)!)
  await closePending(change, agent, "stopped")
}

/** A Stop that cannot be stored, as on a full disk, still goes to a connected host. */
export async function passOnUnstored(
  relay: Relay,
  userId: string,
  stop: StopAim & { agentId: string },
) {
  const agent = await readAgent(relay.db.reader, userId, stop.agentId)
  if (!aimStop(agent, stop, relay.clock.now())) return
  const frame = JSON.stringify(stopOrder(agent))
  await relay.db.broadcast(userId, [{ type: "host", hostId: agent.hostId, frame }])
}

export function confirmStop(agent: AgentRow, stopId: string): void {
  if (agent.stopId === stopId) agent.stopId = agent.stopAt = null
}

/** Whether the owner has stopped the run that a request came from. */
export function isStopped(agent: AgentRow, request: { runId: string | null }): boolean {
  return request.runId === agent.stoppedRunId
}
