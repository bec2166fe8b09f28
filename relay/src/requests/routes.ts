import { dayCountQuerySchema, decisionSchema, requestQuerySchema } from "@reins/protocol"
import { agentByKey, isVisible } from "../core/agents"
import { wholeList, type Call, type Handlers } from "../core/handlers"
import { notFound } from "../refusals"
import { decide } from "./decisions"
import { countDays, listRequests } from "./history"
import { findRequest, requestOf } from "./records"

export const getRequests = async ({ sql, readAgent, input }: Call) =>
  listRequests(sql, await readAgent(), input(requestQuerySchema))

export const requestRoutes = {
  "GET /agents/:id/requests": getRequests,
  "GET /agents/:id/days": async ({ relay, sql, readAgent, input }) =>
    wholeList(
      await countDays(sql, await readAgent(), relay.clock.now(), input(dayCountQuerySchema)),
    ),
  "GET /requests/:id": async ({ sql, caller: { userId }, id }) => {
    const row = await findRequest(sql, userId, id)
    if (!row || !isVisible(await sql.first(agentByKey, { userId, key: row.agentKey })))
      throw notFound("request")
    return requestOf(row)
  },
  "POST /requests/:id/decision": ({ write, id, input }) => {
    const decision = input(decisionSchema)
    return write((tx) => decide(tx, id, decision))
  },
} satisfies Handlers
