import { agentPatchSchema, agentStartSchema, isoTime, Refusal } from "@reins/protocol"
import { agentOf, listAgents, requireOnline, type AgentRow } from "../core/agents"
import { DONE, wholeList, type Handlers } from "../core/handlers"
import type { Transaction } from "../core/transaction"
import { flag } from "../storage/columns"
import { eraseHistories, queueErasure } from "./erasure"
import { stopAgent } from "./stop"

function startAgent(tx: Transaction, agent: AgentRow, task: string): void {
  const { name, canStart, status } = agentOf(agent)
  if (!canStart) throw new Refusal("cannot_start", `${name} can only be started on its computer`)
  requireOnline(agent)
  if (status !== "stopped") throw new Refusal("already_running", `${name} is already running`)
  tx.toHost(agent.hostId, { type: "start", agentId: agent.id, task, at: isoTime(tx.now) })
}

async function deleteAgent(tx: Transaction, agent: AgentRow): Promise<void> {
  await stopAgent(tx, agent)
  tx.toHost(agent.hostId, { type: "forget", agentId: agent.id })
  for (const table of ["rules", "messages"] as const) {
    await tx.sql.once((db) => db.deleteFrom(table).where("agentKey", "=", agent.key))
  }
  await queueErasure(tx, agent)
  await tx.reach({ type: "agent.deleted", agent })
  Object.assign(agent, { deleted: 1, report: "{}", name: null })
}

export const agentRoutes = {
  "GET /agents": async ({ sql, caller }) => wholeList(await listAgents(sql, caller.userId)),
  "PATCH /agents/:id": ({ withAgent, input }) => {
    const { name, archived } = input(agentPatchSchema)
    return withAgent(async (_, agent) => {
      if (name !== undefined) agent.name = name
      if (archived !== undefined) Object.assign(agent, { archived: flag(archived), retired: 0 })
      return agentOf(agent)
    })
  },
  "DELETE /agents/:id": async ({ relay, withAgent }) => {
    await withAgent(deleteAgent)
    void eraseHistories(relay)
    return DONE
  },
  "POST /agents/:id/start": async ({ withAgent, input }) => {
    const { task } = input(agentStartSchema)
    await withAgent(async (tx, agent) => startAgent(tx, agent, task))
    return DONE
  },
} satisfies Handlers
