import type { Sql } from "./query"
import type { Tables } from "./tables"

type Name = Tables["relayValues"]["name"]

export async function readRelayValue(sql: Sql, name: Name): Promise<string | undefined> {
  const [row] = await sql.once((db) =>
    db.selectFrom("relayValues").select("value").where("name", "=", name),
  )
  return row?.value
}

/** The first writer wins, among several relays too. Returns what is stored. */
export async function keepRelayValue(sql: Sql, name: Name, value: string): Promise<string> {
  await sql.once((db) =>
    db
      .insertInto("relayValues")
      .values({ name, value })
      .onConflict((conflict) => conflict.doNothing()),
  )
  return (await readRelayValue(sql, name)) ?? value
}
