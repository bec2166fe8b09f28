import { randomUUID } from "node:crypto"
import pg from "pg"

async function execute(server: string, statement: string) {
  const client = new pg.Client(server)
  await client.connect()
  await client.query(statement).finally(() => client.end())
}

/** SQLite, or with `E2E_DATABASE_URL` a PostgreSQL database for this test alone. */
export async function createDatabase() {
  const server = process.env.E2E_DATABASE_URL
  if (!server) return { env: {}, drop: () => {} }
  const name = `reins_${randomUUID().replaceAll("-", "")}`
  await execute(server, `create database ${name}`)
  return {
    env: { DATABASE_URL: Object.assign(new URL(server), { pathname: name }).href },
    drop: () => execute(server, `drop database ${name} with (force)`),
  }
}
