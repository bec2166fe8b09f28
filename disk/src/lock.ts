import Sqlite from "better-sqlite3"
import { ensurePrivateFile } from "./private-files"

/**
 * Takes the lock and returns its release; null if another holds it. SQLite's file lock ends with
 * its process, so a crash leaves nothing stale.
 */
export function tryLock(path: string, waitMs = 0): (() => void) | null {
  const lock = new Sqlite(ensurePrivateFile(path), { timeout: waitMs })
  try {
    lock.exec("pragma journal_mode = memory; begin exclusive")
    return () => void lock.close()
  } catch (error) {
    lock.close()
    if (error instanceof Sqlite.SqliteError && error.code === "SQLITE_BUSY") return null
    throw error
  }
}
