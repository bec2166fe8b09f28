import type { Agent, AgentStatus } from "@reins/protocol"
import { byName } from "@/utils/records"

/** Running and idle share a rank: an agent goes between them too often to move its row. */
const RANK: Record<AgentStatus, number> = {
  waiting: 0,
  running: 1,
  idle: 1,
  stopping: 1,
  stopped: 2,
  offline: 2,
}

/** Archiving never hides an agent that is at work or asks for something. */
const isPutAway = ({ archived, status }: Agent) =>
  archived && (status === "stopped" || status === "offline" || status === "idle")

export interface LineUp {
  listed: string[]
  archived: string[]
}

/** The agents' ids, those that need the owner first and then by name. */
export function lineUp(agents: Agent[]): LineUp {
  const sorted = [...agents].sort(
    (a, b) => RANK[a.status] - RANK[b.status] || byName(a, b) || a.id.localeCompare(b.id),
  )
  const idsOf = (putAway: boolean) =>
    sorted.filter((agent) => isPutAway(agent) === putAway).map(({ id }) => id)
  return { listed: idsOf(false), archived: idsOf(true) }
}
