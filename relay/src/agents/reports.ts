import { isoTime, Refusal, stopApplies, type AgentReport } from "@reins/protocol"
import { reportOf, type AgentRow } from "../core/agents"
import type { Transaction } from "../core/transaction"
import { columns, query, type Params } from "../storage/query"
import { settleName } from "./names"

const insert = query((db, param: Params<Pick<AgentRow, "userId" | "hostId" | "id" | "report">>) =>
  db.insertInto("agents").values({
    ...columns(param, ["userId", "hostId", "id", "report"]),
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
    sentRulesVersion: 0,
    awaitsKeptRules: 0,
    questionCount: 0,
  }),
)

export async function recordReport(tx: Transaction, hostId: string, report: AgentReport) {
  const agent = await tx.agents.find(report.id)
  if (!agent) return addAgent(tx, hostId, report)
  if (agent.hostId !== hostId) throw new Refusal("forbidden", "That agent is on another computer")
  if (agent.deleted) return tx.toHost(hostId, { type: "forget", agentId: agent.id })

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
  if (report.attention?.at !== before.attention?.at) await noteAttention(tx, agent, report)
}

async function noteAttention(tx: Transaction, agent: AgentRow, { attention }: AgentReport) {
  if (attention) await tx.reach({ type: "attention", agent, attention })
}

async function addAgent(tx: Transaction, hostId: string, report: AgentReport): Promise<void> {
  // A computer that lost its records has made a new id for an old name.
  for (const earlier of await tx.agents.ofHost(hostId)) {
    if (!earlier.deleted && reportOf(earlier).handle === report.handle) retireAgent(earlier)
  }
  const { userId } = tx
  await tx.sql.run(insert, { userId, hostId, id: report.id, report: JSON.stringify(report) })
  const agent = await tx.agents.require(report.id)
  tx.agents.announce(agent)
  await settleName(tx, agent)
  await noteAttention(tx, agent, report)
}

export function retireAgent(agent: AgentRow): void {
  agent.archived = agent.retired = 1
  markGone(agent)
}

/** Its computer no longer has it, so it does not run, and nothing can start it. */
export function markGone(agent: AgentRow): void {
  const { attention, schedules, ...report } = reportOf(agent)
  agent.report = JSON.stringify({ ...report, state: "stopped", canStart: false })
}
