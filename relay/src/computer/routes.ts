import {
  ALREADY_DECIDED,
  COMPUTER_INPUTS,
  newAgentSchema,
  Refusal,
  type ComputerRoute,
} from "@reins/protocol"
import { refuseTakenAgentName } from "../agents/names"
import { agentsOfHost, isVisible } from "../core/agents"
import type { AllHandlers, RouteCall } from "../core/handlers"
import { readHost } from "../hosts/records"
import { findRequestState, requireAgentOf } from "../requests/records"
import { callComputer, type Destination } from "./calling"

/** Whom the path's `:id` belongs to, if it is the caller's. */
async function destinationOf(route: ComputerRoute, call: RouteCall): Promise<Destination> {
  const {
    sql,
    caller: { userId },
    id,
  } = call
  if (route.includes(" /hosts/")) return { hostId: (await readHost(sql, userId, id)).id }
  if (route.includes(" /agents/")) return { hostId: (await call.readAgent()).hostId, agentId: id }
  const request = await findRequestState(sql, userId, id)
  const agent = await requireAgentOf(sql, userId, request)
  if (request?.status !== "pending") throw new Refusal("already_decided", ALREADY_DECIDED)
  return { hostId: agent.hostId, agentId: agent.id }
}

/** The computer knows its agents' handles, and not the names that they were given on the phone. */
async function refuseTakenName({ sql, caller: { userId }, id, input }: RouteCall): Promise<void> {
  const agents = await sql.all(agentsOfHost, { userId, hostId: id })
  const present = agents.filter((agent) => isVisible(agent) && !agent.retired)
  refuseTakenAgentName(input(newAgentSchema).name, present)
}

async function forward(route: ComputerRoute, call: RouteCall): Promise<unknown> {
  const destination = await destinationOf(route, call)
  const input = call.input(COMPUTER_INPUTS[route])
  if (route === "POST /hosts/:id/agents") await refuseTakenName(call)
  return callComputer(call, destination, route, input)
}

/** What the computer answers is passed on as it is. */
export const computerRoutes = Object.fromEntries(
  (Object.keys(COMPUTER_INPUTS) as ComputerRoute[]).map((route) => [
    route,
    (call: RouteCall) => forward(route, call),
  ]),
) as AllHandlers<ComputerRoute>
