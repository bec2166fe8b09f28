import { randomUUID } from "node:crypto"
import pg from "pg"

export async function onPostgres(url: string, statement: string): Promise<unknown[]> {
  const client = new pg.Client(url)
  await client.connect()
  return (await client.query(statement).finally(() => client.end())).rows
}

/** A database for one test alone on this PostgreSQL server; without one, the relay's SQLite. */
export async function createDatabase(server: string | undefined) {
  if (!server) return { env: {}, drop: () => {} }
  const name = `reins_${randomUUID().replaceAll("-", "")}`
  await onPostgres(server, `create database ${name}`)
  return {
    env: { DATABASE_URL: Object.assign(new URL(server), { pathname: name }).href },
    drop: async () => void (await onPostgres(server, `drop database ${name} with (force)`)),
  }
}
