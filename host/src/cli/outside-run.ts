import { realpathSync } from "node:fs"
import { refuseTagged } from "../daemon/inside-run"
import { thisCaller } from "../local/caller"
import { runTag } from "../processes/tags"
import { readAgents } from "../store"

/** For a command that changes things without the daemon, which would otherwise refuse it. */
export function requireOutsideRun(home: string): void {
  const runIds = readAgents(home).flatMap(({ runId }) => runId ?? [])
  refuseTagged(
    thisCaller(),
    runIds.map((runId) => runTag(realpathSync(home), runId)),
  )
}
