import { existsSync } from "node:fs"
import Sqlite, { type Database } from "better-sqlite3"
import { ensurePrivateFile } from "./private-files"
import { allowShrinking, rewriteIfDue } from "./scrub"

/** Where a database keeps the number of its format. A new one has format 0. */
export interface FormatMark {
  read(database: Database): number
  write(database: Database, format: number): void
}

const USER_VERSION: FormatMark = {
  read: (database) => database.pragma("user_version", { simple: true }) as number,
  write: (database, format) => void database.pragma(`user_version = ${format}`),
}

interface Formats {
  /** Entry n takes the database from format n to n + 1. A function is called only if it is due. */
  migrations: readonly (string | (() => string))[]
  mark?: FormatMark
}

/** Those still to be run on a database of this format. */
export function migrationsAfter<Migration>(format: number, migrations: readonly Migration[]) {
  if (format <= migrations.length) return migrations.slice(format)
  throw new Error(
    `it has format ${format}, from a newer Reins, and was left untouched. Upgrade Reins to use it`,
  )
}

/** Read-only, since even closing a writable connection can change the file. */
function refuseNewerFormat(path: string, { migrations, mark }: Required<Formats>): void {
  const probe = new Sqlite(path, { readonly: true })
  try {
    migrationsAfter(mark.read(probe), migrations)
  } finally {
    probe.close()
  }
}

function migrate(database: Database, { migrations, mark }: Required<Formats>): void {
  if (mark.read(database) === migrations.length) return
  const upgrade = database.transaction(() => {
    // Read again, since another process may have got here first.
    for (const migration of migrationsAfter(mark.read(database), migrations)) {
      database.exec(typeof migration === "string" ? migration : migration())
    }
    mark.write(database, migrations.length)
  })
  upgrade.immediate()
}

/** Opens a private, durable database, and brings an older format up to date. */
export function openDatabase(path: string, { migrations, mark = USER_VERSION }: Formats): Database {
  let database: Database | undefined
  try {
    if (existsSync(path)) refuseNewerFormat(path, { migrations, mark })
    database = new Sqlite(ensurePrivateFile(path))
    database.pragma("secure_delete = ON")
    allowShrinking(database)
    database.pragma("journal_mode = WAL")
    database.pragma("synchronous = FULL")
    migrate(database, { migrations, mark })
    rewriteIfDue(database)
    return database
  } catch (error) {
    database?.close()
    const damaged = error instanceof Sqlite.SqliteError && /NOTADB|CORRUPT/.test(error.code)
    const advice = damaged ? " Restore it from a backup." : ""
    throw new Error(`Cannot open ${path}: ${(error as Error).message}.${advice}`)
  }
}
