import pg from "pg"
import { logFailure } from "../log"
import type { Audience, Database } from "./database"
import { migrate } from "./migrate"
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

export async function openPostgres(url: string, audience: Audience): Promise<Database> {
  const config = { connectionString: url, types, connectionTimeoutMillis: 10_000 }
  // A relay that freezes inside a transaction must not hold an account's lock for good.
  const poolOf = () =>
    new pg.Pool({ ...config, max: 8, idle_in_transaction_session_timeout: 20_000 })
      .on("error", (error) => logFailure("A database connection", error))
      // The query in progress reports the failure; unheard, the event would end the process.
      .on("connect", (client) => client.on("error", () => {}))
  const [readers, writers] = [poolOf(), poolOf()]
  const channel = new PostgresChannel(config, audience)

  // Waiting here, not on the database's lock, keeps a busy account from taking every connection.
  const turns = new Map<string, Promise<unknown>>()
  function inTurn<Result>(userId: string, work: () => Promise<Result>): Promise<Result> {
    const turn = (turns.get(userId) ?? Promise.resolve()).then(work)
    const settled: Promise<unknown> = turn
      .catch(() => {})
      .then(() => turns.get(userId) === settled && turns.delete(userId))
    turns.set(userId, settled)
    return turn
  }

  const database: Database = {
    reader: sqlOn(readers),
    get relayId() {
      return channel.relayId
    },
    get reachable() {
      return channel.listening
    },
    async transact(userId, work) {
      const posted = await inTurn(userId, async () => {
        const client = await writers.connect()
        let posted
        try {
          const lock = `pg_advisory_xact_lock(hashtextextended(${pg.escapeLiteral(userId)}, 0))`
          await client.query(`begin; select ${lock}`)
          const news = await work(sqlOn(client))
          if (news) posted = channel.prepare(userId, news)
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
    },
    broadcast: (userId, events) =>
      database.transact(userId, async () => ({ events, onDelivered() {} })),
    liveRelayIds: () => channel.liveRelayIds(),
    // PostgreSQL recycles its log and vacuums on its own schedule.
    scrub: async () => {},
    async close() {
      await Promise.all([channel.close(), readers.end(), writers.end()])
    },
  }

  try {
    await database.transact("", (sql) => migrate(sql, "postgres"))
    await channel.listen()
  } catch (error) {
    await database.close()
    const { message, code } = error as NodeJS.ErrnoException
    throw new Error(`Cannot open the database at DATABASE_URL: ${message || code}`)
  }
  return database
}
