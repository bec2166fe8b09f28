import { countSchema, fromHostSchema, Refusal, type FromHost } from "@reins/protocol"
import { recordReport, retireAgent } from "../agents/reports"
import { confirmStop } from "../agents/stop"
import type { Transaction } from "../core/transaction"
import { recordReceipt } from "../messages/receipts"
import { parse } from "../refusals"
import { closeForHost, coverByRules } from "../requests/closing"
import { recordRequest } from "../requests/intake"
import { confirmRules } from "../rules/syncing"
import { StepBatch } from "../steps/batch"
import { errorFrame, fieldOf, idIn } from "./session"

/**
 * Applies what a host sent, in one transaction. A refused event is acknowledged like the rest, so
 * each handler refuses before it writes.
 */
export async function applyBurst(tx: Transaction, hostId: string, burst: unknown[]): Promise<void> {
  const steps = new StepBatch(tx)
  let through: number | undefined
  for (const frame of burst) {
    try {
      const event = parse(fromHostSchema, frame)
      if ("n" in event) through = event.n
      await apply(tx, hostId, event, steps)
    } catch (error) {
      if (!(error instanceof Refusal)) throw error
      through = countSchema.safeParse(fieldOf(frame, "n")).data ?? through
      refuse(tx, hostId, frame, error)
    }
  }
  await steps.store()
  if (through !== undefined) tx.toHost(hostId, { type: "ack", through })
}

async function apply(tx: Transaction, hostId: string, event: FromHost, steps: StepBatch) {
  const own = (agentId: string) => tx.agents.reportedBy(hostId, agentId)
  switch (event.type) {
    case "step":
      return steps.add(await own(event.step.agentId), event.step)
    case "step.draft":
      return steps.draft(await own(event.agentId), event)
    case "agent":
      return recordReport(tx, hostId, event.agent)
    case "agent.retired":
      return retireAgent(await own(event.agentId))
    case "request":
      return recordRequest(tx, await own(event.request.agentId), event.request)
    case "request.closed":
      return closeForHost(tx, hostId, event.requestId, event.cause)
    case "request.covered":
      return coverByRules(tx, hostId, event)
    case "message.receipt":
      return recordReceipt(tx, hostId, event)
    case "rules.applied":
      return confirmRules(await own(event.agentId), event.version)
    case "stop.done":
      return confirmStop(await own(event.agentId), event.stopId)
    default:
      throw new Refusal("bad_input", "A host says hello only once")
  }
}

function refuse(tx: Transaction, hostId: string, frame: unknown, refusal: Refusal): void {
  const requestId = idIn(fieldOf(frame, "request"), "id")
  tx.toHost(hostId, errorFrame(refusal, { requestId: requestId ?? idIn(frame, "requestId") }))
  if (!requestId) return
  // Nobody will see this request, so its agent should not wait ten minutes for an answer.
  tx.toHost(hostId, {
    type: "decision",
    requestId,
    status: "denied",
    decidedBy: null,
    ruleIds: [],
    closeCause: null,
    note: refusal.message,
  })
}
