import { closeSync, openSync } from "node:fs"
import { join } from "node:path"
import Sqlite, { type Database } from "better-sqlite3"
import { ensurePrivateFolder } from "../state/home"
import { MIGRATIONS } from "./migrations"

export const databasePath = (home: string) => join(home, "host.db")

/** SQLite gives its side files the mode of the main one. */
export function createPrivateFile(path: string): string {
  try {
    // Never an existing file: closing it would release this process's SQLite locks on it.
    closeSync(openSync(path, "wx", 0o600))
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "EEXIST") throw error
  }
  return path
}

/** Opens the store, and brings an older format up to date. */
export function openDatabase(home: string): Database {
  const path = createPrivateFile(databasePath(ensurePrivateFolder(home)))
  const database = new Sqlite(path)
  try {
    const format = () => database.pragma("user_version", { simple: true }) as number
    if (format() > MIGRATIONS.length) {
      throw new Error(`it has format ${format()}, from a newer Reins. Upgrade Reins to use it`)
    }
    database.pragma("journal_mode = WAL")
    database.pragma("synchronous = FULL")
    if (format() < MIGRATIONS.length) {
      const migrate = database.transaction(() => {
        for (const migration of MIGRATIONS.slice(format())) database.exec(migration)
        database.pragma(`user_version = ${MIGRATIONS.length}`)
      })
      migrate.immediate()
    }
    return database
  } catch (error) {
    database.close()
    throw new Error(`Cannot open ${path}: ${(error as Error).message}.`)
  }
}
