import { randomUUID } from "node:crypto"
import { join } from "node:path"
import { openDatabase, scrub, tryLock, type FormatMark } from "@reins/disk"
import Sqlite from "better-sqlite3"
import type { Subscribers, Database } from "./database"
import { DATABASE_FILE } from "./files"
import { migrationsFor, READ_FORMAT, writeFormat } from "./migrations"
import { Sql } from "./query"

const LOCK_WAIT_MS = 1000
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

const FORMAT_TABLE: FormatMark = {
  read(database) {
    const exists = database.prepare("select 1 from sqlite_master where name = 'format'").get()
    return exists ? Number(database.prepare(READ_FORMAT).pluck().get()) : 0
  },
  write: (database, format) => void database.exec(writeFormat(format)),
}

export function openSqlite(folder: string, subscribers: Subscribers): Database {
  // Two relays on one file would miss each other's events.
  const unlock = tryLock(join(folder, "relay.lock"), LOCK_WAIT_MS)
  if (!unlock) throw new Error(`Another relay is already running on ${folder}`)
  try {
    return openLocked(join(folder, DATABASE_FILE), subscribers, unlock)
  } catch (error) {
    unlock()
    throw error
  }
}

/** For the command line, while a relay may run. What it announces reaches none of that relay's sockets. */
export const openSqliteBeside = (folder: string, subscribers: Subscribers): Database =>
  openLocked(join(folder, DATABASE_FILE), subscribers, () => {})

function openLocked(path: string, subscribers: Subscribers, unlock: () => void): Database {
  const writer = openDatabase(path, { migrations: migrationsFor("sqlite"), mark: FORMAT_TABLE })
  const reader = new Sqlite(path, { readonly: true })
  for (const connection of [writer, reader]) connection.pragma(CACHE)
  const write = preparing(writer)
  const sql = new Sql("sqlite", write)

  let queue: Promise<unknown> = Promise.resolve()
  function inTurn<Result>(work: () => Promise<Result> | Result): Promise<Result> {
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
          const announcement = await work(sql)
          write("commit")
          if (!announcement) return
          subscribers.deliver(userId, announcement.events)
          announcement.onDelivered()
        } finally {
          if (writer.inTransaction) write("rollback")
        }
      }),
    broadcast: async (userId, events) => subscribers.deliver(userId, events),
    liveRelayIds: async () => [database.relayId],
    scrub: () => inTurn(() => scrub(writer)),
    close: () =>
      inTurn(() => {
        reader.close()
        writer.close()
        unlock()
      }),
  }
  return database
}
