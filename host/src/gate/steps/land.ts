import { StaleChanges } from "../../changes"
import type { WorkResult } from "../../driver/work"
import { causeOf } from "../../text/cause"
import type { Call } from "../call"
import { notLanded, triedAgain } from "../wording"
import { StartOver, type Passage } from "./passage"

/** Applies what was held back, all or nothing, and records what came of the call. */
export async function land({ executor, ledger, run }: Passage, call: Call): Promise<WorkResult> {
  const { id: callId, work } = call
  const { held, irreversible, ms } = call.execution!
  let { result } = call.execution!
  let changes = held?.list.length ? held.summary : undefined
  try {
    await executor.land(work!, call.execution!, { agentId: run.agentId, runId: run.id, callId })
  } catch (error) {
    const isStale = error instanceof StaleChanges && work?.kind === "command"
    if (isStale && !irreversible && call.mayRunAgain) {
      ledger.output(call, { text: triedAgain(error.path), failed: true })
      throw new StartOver(call.ownerAllowed !== undefined)
    }
    result = { outcome: "failed", text: notLanded(causeOf(error), irreversible) }
    changes = undefined
  }
  if (changes) run.changes.isOutdated = true
  // A run that is ending says itself which calls it cut off.
  if (run.live || changes) {
    const flags = { failed: result.outcome === "failed" || undefined }
    ledger.output(call, { text: result.text, changes, ms, irreversible, ...flags })
  }
  return result
}
