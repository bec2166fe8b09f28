import { agentPatchSchema, agentStartSchema, seesAgent } from "@reins/protocol"
import { agentOf, listAgents, reportOf } from "../core/agents"
import { DONE, wholeList, type Handlers } from "../core/handlers"
import { sendInstruction } from "../instructions/sending"
import { flag } from "../storage/columns"
import { deleteAgent, eraseHistories } from "./erasure"
import { renameAgent } from "./names"

export const agentRoutes = {
  "GET /agents": async ({ sql, caller: { userId, access } }) =>
    wholeList((await listAgents(sql, userId)).filter(({ id }) => seesAgent(access, id))),
  "PATCH /agents/:id": ({ withAgent, input }) => {
    const { name, archived } = input(agentPatchSchema)
    return withAgent(async (tx, agent) => {
      if (name !== undefined) await renameAgent(tx, agent, name)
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
    const { task, id, attachments } = input(agentStartSchema)
    const message = await withAgent((tx, agent) =>
      sendInstruction(tx, agent, { id, text: task, attachments, starts: true }),
    )
    return { ...DONE, message }
  },
  "DELETE /agents/:id/attention": ({ withAgent }) =>
    withAgent(async (_, agent) => {
      agent.dismissedAttention = reportOf(agent).attention?.at ?? null
      return DONE
    }),
  "GET /agents/:id/schedules": async ({ readAgent }) =>
    wholeList(reportOf(await readAgent()).schedules ?? []),
} satisfies Handlers
