import { Refusal, stepQuerySchema, type ComputerOutputs } from "@reins/protocol"
import type { RouteCall } from "../core/handlers"
import { getSteps } from "../steps/history"
import { callComputer } from "./calling"

const ROUTE = "GET /agents/:id/changed"
const PATIENCE_MS = 2000

/** A search also finds files that only the computer lists, if that answers soon. */
export async function getStepsWithFiles(call: RouteCall) {
  const { search, kind = "output" } = call.input(stepQuerySchema)
  if (!search || kind !== "output") return getSteps(call)
  const { hostId, id: agentId } = await call.readAgent()
  let timer: NodeJS.Timeout | undefined
  const answer = await Promise.race([
    callComputer(call, { hostId, agentId }, ROUTE, { search }).catch((error: unknown) => {
      if (!(error instanceof Refusal) || error.code === "unauthorized") throw error
    }),
    new Promise<void>((giveUp) => (timer = setTimeout(giveUp, PATIENCE_MS))),
  ]).finally(() => clearTimeout(timer))
  const { items = [] } = (answer ?? {}) as Partial<ComputerOutputs[typeof ROUTE]>
  return getSteps(call, new Map(items.slice(0, 100).map(({ callId, path }) => [callId, path])))
}
