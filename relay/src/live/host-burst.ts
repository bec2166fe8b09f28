import { countSchema, fromHostSchema, Refusal, type FromHost } from "@reins/protocol"
import { z } from "zod"
import { recordReport, retireAgent } from "../agents/reports"
import { confirmStop } from "../agents/stop"
import type { Transaction } from "../core/transaction"
import { recordReceipt } from "../instructions/receipts"
import { closeQuestion, openQuestion } from "../questions/records"
import { parse } from "../refusals"
import { amendRequest } from "../requests/amending"
import { closeForHost, coverByRules } from "../requests/closing"
import { recordRequest } from "../requests/intake"
import { makeGood } from "../requests/missed"
import { recordKeptRules, recordPins } from "../rules/from-host"
import { confirmRules } from "../rules/syncing"
import { StepBatch } from "../steps/batch"
import { errorFrame, fieldOf, idIn } from "./session"

/** Every step passes through it. It is made at the first burst, which keeps the start quick. */
let compiledSchema: typeof fromHostSchema | undefined

/**
 * Applies what a host sent, in one transaction. A refused event is acknowledged like the rest, so
 * each handler refuses before it writes.
 */
export async function applyBurst(tx: Transaction, hostId: string, burst: unknown[]): Promise<void> {
  const schema = (compiledSchema ??= z.compile(fromHostSchema))
  const steps = new StepBatch(tx)
  let through: number | undefined
  for (const frame of burst) {
    try {
      const event = parse(schema, frame)
      if ("n" in event) through = event.n
      await apply(tx, hostId, event, steps)
    } catch (error) {
      if (!(error instanceof Refusal)) throw error
      through = countSchema.safeParse(fieldOf(frame, "n")).data ?? through
      if (!(await followsDelete(tx, hostId, frame, error))) refuse(tx, hostId, frame, error)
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
    case "request.amended":
      return amendRequest(tx, hostId, event)
    case "request.closed":
      return closeForHost(tx, hostId, event.requestId, event.cause)
    case "request.madeGood":
      return makeGood(tx, hostId, event.requestId)
    case "request.covered":
      return coverByRules(tx, hostId, event)
    case "question":
      return openQuestion(tx, await own(event.question.agentId), event.question)
    case "question.closed":
      return closeQuestion(tx, hostId, event.questionId)
    case "message.receipt":
      return recordReceipt(tx, hostId, event)
    case "rules.applied":
      return confirmRules(await own(event.agentId), event.version)
    case "rule.pinned":
      return recordPins(tx, await own(event.agentId), event)
    case "rules.kept":
      return recordKeptRules(tx, await own(event.agentId), event.rules)
    case "stop.done":
      return confirmStop(await own(event.agentId), event.stopId)
    default:
      throw new Refusal("bad_input", "A host says hello only once")
  }
}

/** A deleted agent's last events were on their way already, so they are no fault. */
async function followsDelete(tx: Transaction, hostId: string, frame: unknown, { code }: Refusal) {
  if (code !== "not_found") return false
  const record = fieldOf(frame, "step") ?? fieldOf(frame, "request") ?? fieldOf(frame, "question")
  const agentId = idIn(record ?? frame, "agentId")
  return (await tx.agents.ofHost(hostId)).some(
    ({ id, deleted }) => deleted && id === (agentId ?? id),
  )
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
