import type { Grant } from "../../executor/types"
import type { Call } from "../call"
import { connectionsOf, type AskToConnect } from "../connections"
import type { Passage } from "./passage"

/** A command that its words allow shares one request with its changes, if it ends this soon. */
const DEFER_MS = 1000

/** Has the executor run the call. A trial that is thrown away leaves it as not yet run. */
export async function execute(
  { executor, ledger, run }: Passage,
  call: Call,
  grant: Grant,
  askToConnect: AskToConnect,
  signal = call.signal,
): Promise<void> {
  const { target, summary } = call.action
  const recordDeferred = () => {
    try {
      ledger.recordDeferred(call)
    } catch {
      call.withdraw("run_ended")
    }
  }
  const open = connectionsOf(target, grant.hosts ?? [], askToConnect)
  const connect: typeof open = async (...connection) => {
    recordDeferred()
    return signal.aborted ? null : open(...connection)
  }
  ledger.open(call)
  run.context.working(summary)
  const timer = call.deferred && setTimeout(recordDeferred, DEFER_MS)
  signal.addEventListener("abort", recordDeferred)
  const job = { callId: call.id, target, work: call.work!, grant, signal, connect }
  const execution = await executor.execute(job)
  signal.removeEventListener("abort", recordDeferred)
  clearTimeout(timer)
  if (execution.irreversible) ledger.noteIrreversible(call)
  if (execution.thrownAway) call.thrownAway = execution.thrownAway
  else Object.assign(call, { grant, execution })
}
