import Sqlite, { type Database } from "better-sqlite3"

const INCREMENTAL = 2
/** Rewriting this much holds everything else up for about a second. */
const REWRITE_BYTES = 128 * 2 ** 20
/** A number in the file's header that SQLite leaves to us. */
const REWRITE_DUE = "application_id"
const PAGES_AT_ONCE = 2000

const numberOf = (database: Database, pragma: string) =>
  database.pragma(pragma, { simple: true }) as number

/**
 * Only this clears the scraps that SQLite leaves when it moves rows between pages. False if the disk
 * has no room for the copy, or another process is writing.
 */
function rewrite(database: Database): boolean {
  try {
    database.exec("vacuum")
    if (numberOf(database, REWRITE_DUE)) database.pragma(`${REWRITE_DUE} = 0`)
    return true
  } catch (error) {
    if (error instanceof Sqlite.SqliteError && /BUSY|FULL|IOERR/.test(error.code)) return false
    throw error
  }
}

/** A file that was made without this setting is rewritten, once. */
export function allowShrinking(database: Database): void {
  if (numberOf(database, "auto_vacuum") === INCREMENTAL) return
  database.pragma(`auto_vacuum = ${INCREMENTAL}`)
  if (numberOf(database, "auto_vacuum") !== INCREMENTAL) rewrite(database)
}

export function rewriteIfDue(database: Database): void {
  if (numberOf(database, REWRITE_DUE) && rewrite(database)) emptyLog(database)
}

function emptyLog(database: Database): boolean {
  const [result] = database.pragma("wal_checkpoint(TRUNCATE)") as { busy: number }[]
  return result?.busy === 0
}

/** True once no free page is left. */
function shrink(database: Database, rewriteBytes: number): boolean {
  const usedPages = numberOf(database, "page_count") - numberOf(database, "freelist_count")
  if (usedPages * numberOf(database, "page_size") <= rewriteBytes && rewrite(database)) return true
  database.pragma(`${REWRITE_DUE} = 1`)
  if (numberOf(database, "auto_vacuum") !== INCREMENTAL) return true
  database.pragma(`incremental_vacuum(${PAGES_AT_ONCE})`)
  return numberOf(database, "freelist_count") === 0
}

/**
 * Clears deleted rows out of the file and its log, and gives their space back. It does a short
 * piece of that, outside any transaction: call it again a little later until it returns true.
 * A file too large to rewrite meanwhile may keep scraps of them until it is next opened.
 */
export function scrub(database: Database, rewriteBytes = REWRITE_BYTES): boolean {
  const patience = numberOf(database, "busy_timeout")
  // Waiting for a backup to finish reading would hold up every request.
  database.pragma("busy_timeout = 0")
  try {
    return emptyLog(database) && shrink(database, rewriteBytes) && emptyLog(database)
  } finally {
    database.pragma(`busy_timeout = ${patience}`)
  }
}
