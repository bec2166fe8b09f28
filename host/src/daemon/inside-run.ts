import { Refusal } from "@reins/protocol"
import type { Caller } from "../local/calls"
import { findTree } from "../processes/tree"
import { runTagOf } from "../processes/tags"
import type { Run } from "../runs/run"

export function refuseTagged({ tags }: Caller, runTags: number[]): void {
  if (tags.some((tag) => runTags.includes(runTagOf(tag)))) throw refusal()
}

/** An agent must not manage agents, schedules or devices, also after clearing its environment. */
export async function refuseInsideRun(caller: Caller, runs: Run[]): Promise<void> {
  if (runs.length === 0) return
  refuseTagged(
    caller,
    runs.map(({ processes }) => processes.tag),
  )
  const members = await findTree((process) => runs.some((run) => run.processes.includes(process)))
  if (members.some(({ pid }) => pid === caller.pid)) throw refusal()
}

const refusal = () =>
  new Refusal("forbidden", "Only the owner may do this, and it cannot be done from inside a run.")
