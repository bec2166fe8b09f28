import { isoTime, Refusal, stopApplies, type AgentReport } from "@reins/protocol"
import type { Change } from "../change"
import { columns, query } from "../storage/query"
import { reportOf, type AgentRow } from "./records"

const insert = query((db, $: Pick<AgentRow, "userId" | "hostId" | "id" | "report">) =>
  db.insertInto("agents").values({
    ...columns($, ["userId", "hostId", "id", "report"]),
    archived: 0,
    retired: 0,
    deleted: 0,
    pendingCount: 0,
    askedCount: 0,
    automaticCount: 0,
    lastSeq: 0,
    sendCount: 0,
    rulesVersion: 0,
    hostRulesVersion: 0,
  }),
)

export async function recordReport(change: Change, hostId: string, report: AgentReport) {
  const agent = await change.agents.find(report.id)
  if (!agent) return addAgent(change, hostId, report)
  if (agent.hostId !== hostId) throw new Refusal("forbidden", "That agent is on another computer")
  if (agent.deleted) return change.toHost(hostId, { type: "forget", agentId: agent.id })

  const before = reportOf(agent)
  const started = report.state !== "stopped" && report.runId !== before.runId
  // An agent that can ask must not be out of sight.
  if (started || (agent.retired && report.canStart && !before.canStart)) {
    agent.archived = agent.retired = 0
  }
  // The run may have begun while its host was offline, before the owner tapped Stop.
  if (agent.stopAt !== null && stopApplies({ at: isoTime(agent.stopAt) }, report)) {
    agent.stoppedRunId = report.runId
  }
  agent.report = JSON.stringify(report)
}

async function addAgent(change: Change, hostId: string, report: AgentReport): Promise<void> {
  // A computer that lost its records has made a new id for an old name.
  for (const earlier of await change.agents.ofHost(hostId)) {
    if (!earlier.deleted && reportOf(earlier).handle === report.handle) retireAgent(earlier)
  }
  const { userId } = change
  await change.sql.run(insert, { userId, hostId, id: report.id, report: JSON.stringify(report) })
  change.agents.announce(await change.agents.require(report.id))
}

export function retireAgent(agent: AgentRow): void {
  agent.archived = agent.retired = 1
  agent.report = JSON.stringify({ ...reportOf(agent), state: "stopped", canStart: false })
}
