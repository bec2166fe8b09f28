import type { Call } from "../call"
import { connectionsOf } from "../connections"
import { foresee } from "../judge-call"
import type { At, CallState, Is, Standing } from "../states"
import { CLOSINGS, droppedResult, RETURNED, wordDecision } from "../wording"
import { catchUp, halt, type Passage } from "./passage"

/** The one place where a call runs, as a trial or not. */
export async function run(
  passage: Passage,
  call: Call,
  { standing, clearance }: At<"running">,
): Promise<CallState> {
  const { target, summary } = call.action
  const signal = standing.is === "asked" ? standing.request.refused : call.signal
  // The network cannot be held back, and a Stop reports the calls that it knows to be under way.
  const putOnRecord = () => {
    try {
      if (standing.is === "started") standing = recordStart(passage, call, standing)
    } catch {
      call.withdraw("run_ended")
    }
  }
  const open = connectionsOf(call.action, clearance.hosts ?? [], {
    byOwner: standing.is === "allowed" && standing.byOwner,
    foresee: (action) => foresee(passage.services, passage.run, action),
    ask: (action, ended) => passage.pass(action, undefined, ended),
  })
  const connect: typeof open = async (...connection) => {
    putOnRecord()
    return signal.aborted ? null : open(...connection)
  }

  passage.ledger.open(call)
  passage.run.context.working(summary)
  signal.addEventListener("abort", putOnRecord)
  const job = { callId: call.id, target, work: call.work!, clearance, signal, connect }
  const execution = await passage.executor.execute(job, passage.run)
  if (execution.irreversible) passage.ledger.noteIrreversible(call)
  if (standing.is !== "allowed" || execution.held?.list.length) await catchUp(passage, execution)
  signal.removeEventListener("abort", putOnRecord)
  const allowedUnseen = standing.is === "allowed" && standing.byOwner
  return { at: "finished", standing, ran: { ...execution, clearance, allowedUnseen } }
}

/** Whether what it did is judged, or there is nothing left to judge. */
export function finish(passage: Passage, call: Call, { standing, ran }: At<"finished">): CallState {
  const judging = (standing: Standing): CallState => ({ at: "judging", standing, ran })
  if (standing.is === "asked") {
    const { request } = standing
    return request.outcome ? { at: "waiting", request, ran } : judging(standing)
  }
  const changesNothing = !ran.held?.list.length
  if (standing.is === "allowed") {
    const { byOwner } = standing
    if (call.withdrawn && ran.held && !changesNothing) {
      const dropped = { ...ran, held: undefined, result: droppedResult(ran.result.text) }
      return { at: "landing", ran: dropped, byOwner }
    }
    return changesNothing ? { at: "landing", ran, byOwner } : judging(standing)
  }
  if (call.withdrawn) return halt(passage, call, CLOSINGS[call.withdrawn], { ran })
  // It is no longer under way, so an instruction that came meanwhile comes first.
  if (ran.thrownAway && call.overtaken) return halt(passage, call, RETURNED)
  if (standing.is === "started" && changesNothing && !ran.clearance?.confinement?.trial) {
    return { at: "finished", standing: recordStart(passage, call, standing), ran }
  }
  return judging(standing)
}

function recordStart({ ledger, denials }: Passage, call: Call, { approval }: Is<"started">) {
  ledger.decide(call, wordDecision(approval, approval.rules ?? []), approval)
  denials.note(approval)
  return { is: "allowed", byOwner: false, ruleIds: approval.ruleIds } satisfies Standing
}
