import type { Journal } from "./journal"

// The requests that the gate waits on, so that the next daemon can close what a killed one left.
// Each of these is for use inside a write.

export function addPendingRequest(journal: Journal, id: string, agentId: string): void {
  journal.sql("insert into pending_requests values (?, ?)").run(id, agentId)
}

export function removePendingRequest(journal: Journal, id: string): void {
  journal.sql("delete from pending_requests where id = ?").run(id)
}

export function takePendingRequests(journal: Journal): { id: string; agentId: string }[] {
  const take = "delete from pending_requests returning id, agent_id as agentId"
  return journal.sql<{ id: string; agentId: string }>(take).all()
}
