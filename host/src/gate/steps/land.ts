import type { Changes } from "@reins/protocol"
import { StaleChanges } from "../../changes"
import { causeOf } from "../../text/cause"
import type { Call } from "../call"
import { keepSome } from "../keep-some"
import { startOver, type At, type CallState } from "../states"
import { droppedResult, notLanded, triedAgain } from "../wording"
import type { Passage } from "./passage"

/** Applies what was held back, all or nothing, and records what came of the call. */
export async function land(
  { executor, ledger, run }: Passage,
  call: Call,
  { ran, byOwner }: At<"landing">,
): Promise<CallState> {
  const { id: callId, work } = call
  const { irreversible, ms } = ran
  let { result } = ran
  let changes: Changes | undefined
  let forOwner: string | undefined
  try {
    const chosen = ran.except && (await keepSome(work!, ran, run.scene))
    const rest = chosen ?? ran
    result = rest.result
    changes = rest.held?.list.length ? rest.held.summary : undefined
    const author = { agentId: run.agentId, runId: run.id, taskId: run.taskId, callId }
    await executor.land(work!, rest, author, changes && call.signal).catch((error: unknown) => {
      void rest.held?.discard()
      throw error
    })
    forOwner = chosen?.forOwner
  } catch (error) {
    const isStale = error instanceof StaleChanges && work?.kind === "command"
    if (isStale && !irreversible && call.mayRunAgain && !call.withdrawn) {
      ledger.output(call, { text: triedAgain(error.path), failed: true })
      return startOver(byOwner || ran.allowedUnseen)
    }
    const wasCutOff = call.withdrawn && error === call.signal.reason
    result = wasCutOff
      ? droppedResult(work?.kind === "command" ? ran.result.text : "")
      : { outcome: "failed", text: notLanded(causeOf(error), irreversible) }
    changes = undefined
  }
  if (changes) run.tasks.isOutdated = true
  // A run that is ending says itself which calls it cut off.
  if (run.live || changes) {
    const flags = { failed: result.outcome === "failed" || undefined }
    ledger.output(call, { text: forOwner ?? result.text, changes, ms, irreversible, ...flags })
  }
  const addresses = ran.clearance?.addresses ?? []
  return { at: "ended", answer: { outcome: "allowed", callId, addresses, result } }
}
