import { join } from "node:path"
import Sqlite from "better-sqlite3"
import { ensurePrivateFolder } from "../state/home"
import { createPrivateFile } from "./database"

/**
 * Makes this process the store's only writer, and returns the release; null if another is.
 * SQLite's file lock ends with its process, so a killed daemon leaves nothing stale.
 */
export function tryLock(home: string): (() => void) | null {
  const path = createPrivateFile(join(ensurePrivateFolder(home), "host.lock"))
  const lock = new Sqlite(path, { timeout: 0 })
  try {
    lock.exec("pragma journal_mode = memory; begin exclusive")
    return () => void lock.close()
  } catch (error) {
    lock.close()
    if (error instanceof Sqlite.SqliteError && error.code === "SQLITE_BUSY") return null
    throw error
  }
}
