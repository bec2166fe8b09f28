import { existsSync, realpathSync } from "node:fs"
import { refuseTagged } from "../daemon/inside-run"
import { thisCaller } from "../local/caller"
import { connectToDaemon } from "../local/client"
import { runTag } from "../processes/tags"
import { readAgents } from "../store"

/** For a command that works without the daemon, and is not for agents. A running one knows best. */
export async function requireOutsideRun(home: string): Promise<void> {
  if (!existsSync(home)) return
  const caller = thisCaller()
  const daemon = await connectToDaemon(home)
  if (daemon) return daemon.call("checkCaller", { caller }).finally(() => daemon.close())
  const tags = readAgents(home).flatMap(({ runId }) =>
    runId ? runTag(realpathSync(home), runId) : [],
  )
  refuseTagged(caller, tags)
}
