import { cpSync, existsSync } from "node:fs"
import { join, relative } from "node:path"
import Sqlite from "better-sqlite3"
import { pairingPath } from "../state/pairing-file"
import { ensurePrivateFolder } from "../state/home"
import { createPrivateFile, databasePath, openDatabase } from "./database"
import { agentsFolder } from "./roster"

/** A consistent copy, safe to make while the daemon runs. The copy works as a `REINS_HOME`. */
export async function backupHost(home: string, destinationFolder: string): Promise<void> {
  const copyPath = databasePath(destinationFolder)
  if (existsSync(copyPath)) throw new Error(`${destinationFolder} already holds a backup.`)
  const database = openDatabase(home)
  try {
    ensurePrivateFolder(destinationFolder)
    database.prepare("vacuum into ?").run(createPrivateFile(copyPath))
  } finally {
    database.close()
  }

  // What is unsent now may have been sent by the time this copy is restored.
  const copy = new Sqlite(copyPath)
  copy.exec("delete from settings where key = 'unsentAfter'").close()

  for (const path of [pairingPath(home), agentsFolder(home)].filter(existsSync)) {
    const destination = join(destinationFolder, relative(home, path))
    cpSync(path, destination, { recursive: true, verbatimSymlinks: true })
  }
}
