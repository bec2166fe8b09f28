import type { Run } from "../runs/run"
import type { StoredAgent } from "../store/roster"
import type { AgentSummary } from "../local/calls"

/** An agent as the CLI lists it. Without its `run` nothing of it can be working. */
export function summarise(agent: StoredAgent, run?: Run): AgentSummary {
  const { id, handle: name, kind, definition, activity, result } = agent
  const folder = run?.scene.folder ?? definition?.folder ?? agent.folder
  const pendingCount = run?.gate.requests.ids.length ?? 0
  let status: AgentSummary["status"] = agent.state === "stopped" ? "stopped" : "offline"
  if (run) status = !run.live ? "stopping" : pendingCount > 0 ? "waiting" : run.state
  return { id, name, kind, folder, status, pendingCount, activity, result, definition }
}
