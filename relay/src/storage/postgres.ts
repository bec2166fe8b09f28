import { migrationsAfter } from "@reins/disk"
import pg from "pg"
import { logFailure } from "../log"
import type { Database, Subscribers, Work } from "./database"
import { CREATE_FORMAT_TABLE, migrationsFor, READ_FORMAT, writeFormat } from "./migrations"
import { PostgresChannel } from "./postgres-channel"
import { Sql } from "./query"

const types = new pg.TypeOverrides()
types.setTypeParser(pg.types.builtins.INT8, Number)

const statementNames = new Map<string, string>()

function sqlOn(client: pg.Pool | pg.PoolClient): Sql {
  return new Sql("postgres", async (text, values) => {
    if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`)
    return (await client.query({ name: statementNames.get(text), text, values })).rows
  })
}

const beginLocked = (name: string) =>
  `begin; select pg_advisory_xact_lock(hashtextextended(${pg.escapeLiteral(name)}, 0))`

async function migrate(pool: pg.Pool): Promise<void> {
  const client = await pool.connect()
  try {
    await client.query(`${beginLocked("")}; ${CREATE_FORMAT_TABLE}`)
    const { rows } = await client.query<{ version: number }>(READ_FORMAT)
    const migrations = migrationsFor("postgres")
    const due = migrationsAfter(rows[0]?.version ?? 0, migrations)
    for (const migration of due) await client.query(migration())
    if (due.length > 0) await client.query(writeFormat(migrations.length))
    await client.query("commit")
  } finally {
    // Closing the connection also undoes a migration that failed.
    client.release(true)
  }
}

export async function openPostgres(url: string, subscribers: Subscribers): Promise<Database> {
  const config = { connectionString: url, types, connectionTimeoutMillis: 10_000 }
  // A relay that freezes inside a transaction must not hold an account's lock for good.
  const poolOf = () =>
    new pg.Pool({ ...config, max: 8, idle_in_transaction_session_timeout: 20_000 })
      .on("error", (error) => logFailure("A database connection", error))
      // The query in progress reports the failure; unheard, the event would end the process.
      .on("connect", (client) => client.on("error", () => {}))
  const [readers, writers] = [poolOf(), poolOf()]
  const channel = new PostgresChannel(config, subscribers)

  // Waiting here, not on the database's lock, keeps a busy account from taking every connection.
  const turns = new Map<string, Promise<unknown>>()
  function inTurn<Result>(line: string, work: () => Promise<Result>): Promise<Result> {
    const turn = (turns.get(line) ?? Promise.resolve()).then(work)
    const settled: Promise<unknown> = turn
      .catch(() => {})
      .then(() => turns.get(line) === settled && turns.delete(line))
    turns.set(line, settled)
    return turn
  }

  async function transact(line: string, userId: string, work: Work): Promise<void> {
    const posted = await inTurn(line, async () => {
      const client = await writers.connect()
      let posted
      try {
        await client.query(beginLocked(line))
        const announcement = await work(sqlOn(client))
        if (announcement) posted = channel.prepare(userId, announcement)
        await posted?.send(client)
        await client.query("commit")
        client.release()
        return posted
      } catch (error) {
        posted?.cancel()
        await client.query("rollback").then(
          () => client.release(),
          () => client.release(true),
        )
        throw error
      }
    })
    await posted?.delivered
  }

  const database: Database = {
    reader: sqlOn(readers),
    get relayId() {
      return channel.relayId
    },
    get reachable() {
      return channel.listening
    },
    transact: (userId, work) => transact(userId, userId, work),
    // In a line of their own, so that no write of the account waits behind pieces of a file.
    broadcast: (userId, events) =>
      transact(`broadcast ${userId}`, userId, async () => ({ events, onDelivered() {} })),
    liveRelayIds: () => channel.liveRelayIds(),
    // PostgreSQL recycles its log and vacuums on its own schedule.
    scrub: async () => true,
    async close() {
      await Promise.all([channel.close(), readers.end(), writers.end()])
    },
  }

  try {
    await migrate(writers)
    await channel.listen()
  } catch (error) {
    await database.close()
    const { message, code } = error as NodeJS.ErrnoException
    throw new Error(`Cannot open the database at DATABASE_URL: ${message || code}`)
  }
  return database
}
