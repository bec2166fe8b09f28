import {
  dayCountQuerySchema,
  decisionSchema,
  pageQuerySchema,
  requestQuerySchema,
} from "@reins/protocol"
import { wholeList, type RouteCall, type Handlers } from "../core/handlers"
import { decide } from "./decisions"
import { countDays, listRequests } from "./history"
import { markPurchase } from "./marking"
import { dismissRequest, listMissed, retryRequest } from "./missed"
import { findRequest, requestOf, requireAgentOf } from "./records"

export const getRequests = async ({ sql, readAgent, input }: RouteCall) =>
  listRequests(sql, await readAgent(), input(requestQuerySchema))

export const requestRoutes = {
  "GET /agents/:id/requests": getRequests,
  "GET /agents/:id/days": async ({ relay, sql, readAgent, input }) =>
    wholeList(
      await countDays(sql, await readAgent(), relay.clock.now(), input(dayCountQuerySchema)),
    ),
  "GET /requests/:id": async ({ sql, caller: { userId }, id }) => {
    const row = await findRequest(sql, userId, id)
    await requireAgentOf(sql, userId, row)
    return requestOf(row!)
  },
  "POST /requests/:id/decision": ({ write, id, input, caller }) => {
    const decision = input(decisionSchema)
    return write((tx) => decide(tx, id, decision, caller.access))
  },
  "POST /requests/:id/purchase": ({ write, id }) => write((tx) => markPurchase(tx, id)),
  "GET /missed": ({ sql, caller, input }) => listMissed(sql, caller, input(pageQuerySchema)),
  "POST /requests/:id/dismiss": ({ write, id }) => write((tx) => dismissRequest(tx, id)),
  "POST /requests/:id/retry": ({ write, id }) => write((tx) => retryRequest(tx, id)),
} satisfies Handlers
