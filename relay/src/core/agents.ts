import { Refusal, type Agent, type AgentReport, type AgentStatus } from "@reins/protocol"
import type { Selectable } from "kysely"
import { notFound } from "../refusals"
import { isoOrNull, type Flag } from "../storage/columns"
import { query, type Builder, type Operand, type Params, type Sql } from "../storage/query"
import type { Tables } from "../storage/tables"

/** With its host's state, and its account's. */
export type AgentRow = Selectable<Tables["agents"]> & {
  paired: Flag
  link: string | null
  restoredAt: number | null
}

const agentsOf = (db: Builder, userId: Operand<string>) =>
  db
    .selectFrom("agents")
    .innerJoin("hosts", "hosts.id", "agents.hostId")
    .innerJoin("users", "users.id", "agents.userId")
    .selectAll("agents")
    .select(["hosts.paired", "hosts.link", "users.restoredAt"])
    .where("agents.userId", "=", userId)

export const agentById = query((db, param: Params<{ userId: string; id: string }>) =>
  agentsOf(db, param("userId")).where("agents.id", "=", param("id")),
)
export const agentByKey = query((db, param: Params<{ userId: string; key: number }>) =>
  agentsOf(db, param("userId")).where("agents.key", "=", param("key")),
)
export const agentsOfHost = query((db, param: Params<{ userId: string; hostId: string }>) =>
  agentsOf(db, param("userId")).where("agents.hostId", "=", param("hostId")).orderBy("agents.key"),
)
export const agentsOfAccount = query((db, param: Params<{ userId: string }>) =>
  agentsOf(db, param("userId")).orderBy("agents.key"),
)

export const reportOf = (agent: AgentRow) => JSON.parse(agent.report) as AgentReport

export const nameOf = (agent: AgentRow, report = reportOf(agent)) => agent.name ?? report.handle

export const isVisible = (agent: AgentRow | undefined): agent is AgentRow & { deleted: 0 } =>
  agent?.deleted === 0 && agent.paired === 1

function statusOf(agent: AgentRow, { state, runId }: AgentReport): AgentStatus {
  // A question outlasts a restart of the daemon, and the run with it.
  if (state === "stopped" && agent.questionCount === 0) return "stopped"
  if (agent.link === null) return "offline"
  if (agent.stopId !== null && agent.stoppedRunId === runId) return "stopping"
  return agent.pendingCount + agent.questionCount > 0 ? "waiting" : state
}

/** It adds to the parsed report in place, since a list of agents spends most of its time here. */
export function agentOf(agent: AgentRow): Agent {
  const report = reportOf(agent)
  const { attention } = report
  return Object.assign(report, {
    hostId: agent.hostId,
    name: nameOf(agent, report),
    status: statusOf(agent, report),
    state: undefined,
    attention: attention?.at === agent.dismissedAttention ? undefined : attention,
    pendingCount: agent.pendingCount,
    questionCount: agent.questionCount,
    archived: agent.archived === 1,
    stopRequestedAt: isoOrNull(agent.stopAt),
    rulesVersion: agent.rulesVersion,
    hostRulesVersion: agent.hostRulesVersion,
    askedCount: agent.askedCount,
    automaticCount: agent.automaticCount,
  })
}

export async function listAgents(sql: Sql, userId: string): Promise<Agent[]> {
  return (await sql.all(agentsOfAccount, { userId })).filter(isVisible).map(agentOf)
}

/** With `hostId`, only if it is that host's. */
export async function readAgent(sql: Sql, userId: string, id: string, hostId?: string) {
  const agent = await sql.first(agentById, { userId, id })
  if (!isVisible(agent) || (hostId && agent.hostId !== hostId)) throw notFound("agent")
  return agent
}

export function requireOnline(agent: AgentRow): void {
  if (agent.link !== null) return
  throw new Refusal("host_offline", `${nameOf(agent)}'s computer is offline`)
}

/** Whether the owner has stopped the run that a request came from. */
export function isStopped(agent: AgentRow, request: { runId: string | null }): boolean {
  return request.runId === agent.stoppedRunId
}
