import { cpSync, existsSync } from "node:fs"
import { join, relative } from "node:path"
import { copyDatabase, ensurePrivateFolder } from "@reins/disk"
import { memoriesFolder } from "../state/agent-folders"
import { pairingPath } from "../state/pairing-file"
import { setupPath } from "../state/setup-file"
import { databasePath } from "./database"

/** A consistent copy, safe to make while the daemon runs. The copy works as a `REINS_HOME`. */
export function backupHost(home: string, folder: string): void {
  // What is unsent now may have been sent by the time this copy is restored.
  const edit = "delete from settings where key = 'unsentAfter'"
  copyDatabase(databasePath(home), databasePath(ensurePrivateFolder(folder)), edit)
  for (const path of [pairingPath(home), setupPath(home), memoriesFolder(home)]) {
    if (!existsSync(path)) continue
    cpSync(path, join(folder, relative(home, path)), { recursive: true, verbatimSymlinks: true })
  }
}
