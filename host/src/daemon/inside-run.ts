import { Refusal } from "@reins/protocol"
import type { Caller } from "../local/calls"
import { findTree } from "../processes/tree"
import { runTagOf } from "../processes/tags"
import type { Run } from "../runs/run"

export function refuseTagged({ tags }: Caller, runTags: number[]): void {
  if (tags.some((tag) => runTags.includes(runTagOf(tag)))) throw refusal()
}

/** An agent must not define, start or stop agents, also after clearing its environment. */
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
  new Refusal(
    "forbidden",
    "Agents cannot be defined, started or stopped from inside a run, nor Reins set up.",
  )
