import { randomUUID } from "node:crypto"
import { existsSync } from "node:fs"
import { join } from "node:path"
import Sqlite from "better-sqlite3"
import type { Audience, Database } from "./database"
import { DATABASE_FILE, ensurePrivateFile } from "./files"
import { migrate, refuseNewerFormat } from "./migrate"
import { Sql } from "./query"

const BUSY_MS = 5000
const CACHE = "cache_size = -4000"

function preparing(connection: Sqlite.Database) {
  const statements = new Map<string, Sqlite.Statement>()
  return (text: string, values: unknown[] = []): unknown[] => {
    let statement = statements.get(text)
    if (!statement) statements.set(text, (statement = connection.prepare(text)))
    if (statement.reader) return statement.all(values)
    statement.run(values)
    return []
  }
}

/** Read-only, since even closing a writable connection can change the file. */
function checkFormat(path: string): void {
  const probe = new Sqlite(path, { readonly: true })
  try {
    if (!probe.prepare("select 1 from sqlite_master where name = 'format'").get()) return
    refuseNewerFormat(Number(probe.prepare("select version from format").pluck().get()))
  } catch (error) {
    if (!(error instanceof Sqlite.SqliteError)) throw error
    throw new Error(`Cannot read ${path} (${error.message}). Restore it from a backup.`)
  } finally {
    probe.close()
  }
}

/** Two relays on one file would miss each other's events. The system frees this lock on a crash. */
function lockFolder(folder: string): Sqlite.Database {
  const lock = new Sqlite(ensurePrivateFile(join(folder, "relay.lock")), { timeout: 1000 })
  try {
    lock.pragma("journal_mode = MEMORY")
    return lock.exec("begin exclusive")
  } catch (error) {
    lock.close()
    if (!(error instanceof Sqlite.SqliteError && error.code === "SQLITE_BUSY")) throw error
    throw new Error(`Another relay is already running on ${folder}`)
  }
}

export async function openSqlite(folder: string, audience: Audience): Promise<Database> {
  const path = join(folder, DATABASE_FILE)
  if (existsSync(path)) checkFormat(path)
  const lock = lockFolder(folder)
  const writer = new Sqlite(ensurePrivateFile(path), { timeout: BUSY_MS })
  for (const setting of ["journal_mode = WAL", "synchronous = FULL", "secure_delete = ON", CACHE]) {
    writer.pragma(setting)
  }
  const reader = new Sqlite(path, { readonly: true })
  reader.pragma(CACHE)
  const write = preparing(writer)
  const sql = new Sql("sqlite", write)

  let queue: Promise<unknown> = Promise.resolve()
  function inTurn(work: () => Promise<void> | void): Promise<void> {
    const turn = queue.then(work)
    queue = turn.catch(() => {})
    return turn
  }

  const database: Database = {
    reader: new Sql("sqlite", preparing(reader)),
    relayId: randomUUID(),
    reachable: true,
    transact: (userId, work) =>
      inTurn(async () => {
        write("begin immediate")
        try {
          const news = await work(sql)
          write("commit")
          if (!news) return
          audience.deliver(userId, news.events)
          news.onDelivered()
        } finally {
          if (writer.inTransaction) write("rollback")
        }
      }),
    broadcast: async (userId, events) => audience.deliver(userId, events),
    liveRelayIds: async () => [database.relayId],
    scrub: () =>
      inTurn(() => {
        // Waiting for a backup to finish reading would hold up every request.
        writer.pragma("busy_timeout = 0")
        writer.pragma("wal_checkpoint(TRUNCATE)")
        writer.pragma(`busy_timeout = ${BUSY_MS}`)
      }),
    close: () => inTurn(() => [reader, writer, lock].forEach((connection) => connection.close())),
  }
  try {
    await database.transact("", (sql) => migrate(sql, "sqlite"))
  } catch (error) {
    await database.close()
    throw error
  }
  return database
}
