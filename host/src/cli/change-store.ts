import { realpathSync } from "node:fs"
import { setTimeout as sleep } from "node:timers/promises"
import { eraseDiscarded } from "../daemon/erase-discarded"
import { connectToDaemon, type DaemonClient } from "../local/client"
import { reinsHome } from "../state/home"
import { openStore } from "../store"
import { lockStore } from "../store/database"
import type { Journal } from "../store/journal"
import type { Roster } from "../store/roster"
import { requireOutsideRun } from "./outside-run"

/** A daemon that holds the lock is starting or stopping for at most this long. */
const PATIENCE_MS = 15_000

/** The store has one writer: the daemon if it runs, and otherwise this command. */
export async function changeStore(
  throughDaemon: (daemon: DaemonClient) => Promise<unknown>,
  directly: (roster: Roster, journal: Journal) => unknown,
): Promise<void> {
  const home = reinsHome()
  for (const began = performance.now(); performance.now() - began < PATIENCE_MS; await sleep(50)) {
    const daemon = await connectToDaemon(home)
    if (daemon) return void (await throughDaemon(daemon).finally(() => daemon.close()))
    const unlock = lockStore(home)
    if (!unlock) continue
    try {
      await requireOutsideRun(home)
      await writeDirectly(realpathSync(home), directly)
      return void (await eraseDiscarded(home))
    } finally {
      unlock()
    }
  }
  throw new Error("Reins is running but does not answer. Restart it.")
}

function writeDirectly(
  stateFolder: string,
  write: (roster: Roster, journal: Journal) => unknown,
): unknown {
  const { journal, roster } = openStore(stateFolder)
  try {
    let result: unknown
    journal.commit(() => void (result = write(roster, journal)))
    return result
  } finally {
    journal.close()
  }
}
