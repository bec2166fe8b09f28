import { randomUUID } from "node:crypto"
import { isoTime, stopApplies, type HostOrder, type StopAim } from "@reins/protocol"
import { readAgent, reportOf, type AgentRow } from "../core/agents"
import type { Relay } from "../core/relay"
import type { Transaction } from "../core/transaction"
import { cancelUnsent } from "../instructions/sending"
import { closeQuestions } from "../questions/records"
import { closePending } from "../requests/closing"
import { flag } from "../storage/columns"

/** The Stop that the host has yet to confirm. */
export function stopOrder(agent: AgentRow): HostOrder | undefined {
  const { id, stopId, stopAt, stoppedRunId } = agent
  const keepsSchedules = agent.stopKeepsSchedules === 1 || undefined
  if (stopId === null || stopAt === null) return undefined
  return {
    type: "stop",
    agentId: id,
    stopId,
    runId: stoppedRunId,
    at: isoTime(stopAt),
    keepsSchedules,
  }
}

/** Marks the agent with a new Stop, unless that was meant for an earlier run. */
function aimStop(agent: AgentRow, aim: StopAim, now: number, limited = false): boolean {
  const report = reportOf(agent)
  if (!stopApplies(aim, report)) return false
  const tapped = aim.at === undefined ? now : Math.min(now, Date.parse(aim.at))
  const ownerWaits = agent.stopId !== null && !agent.stopKeepsSchedules
  agent.stopKeepsSchedules = flag(limited && !ownerWaits)
  agent.stopId = randomUUID()
  agent.stopAt = Math.max(tapped, agent.stopAt ?? 0)
  agent.stoppedRunId = report.runId
  return true
}

export async function stopAgent(
  tx: Transaction,
  agent: AgentRow,
  aim: StopAim = {},
): Promise<void> {
  // Also when the Stop was for an earlier run, the phone is answered with the true status.
  tx.agents.announce(agent)
  if (!aimStop(agent, aim, tx.now, tx.device?.limited)) return
  // The order goes first, so that the agent does not take a denial and carry on.
  tx.toHost(agent.hostId, stopOrder(agent)!)
  await closePending(tx, agent, "stopped")
  await closeQuestions(tx, agent)
  await cancelUnsent(tx, agent)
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
