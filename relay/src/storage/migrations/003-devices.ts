import { sql, type ColumnDefinitionBuilder, type Compilable } from "kysely"
import type { Builder } from "../query"

type Column = ColumnDefinitionBuilder
const required = (column: Column) => column.notNull()
const primary = (column: Column) => column.notNull().primaryKey()
const onAtFirst = (column: Column) => column.notNull().defaultTo(1)
const partOf = (parent: string) => (column: Column) => column.references(parent).onDelete("cascade")
const ofAccount = (column: Column) => partOf("users.id")(column).notNull()

const switches = (on: boolean) =>
  sql.lit(JSON.stringify({ requests: on, questions: on, failures: on, finished: on }))

export function devices(db: Builder): Compilable[] {
  const table = (name: string) => db.schema.createTable(name)
  const alter = (name: string) => db.schema.alterTable(name)
  const index = (name: string, on: string[]) =>
    db.schema
      .createIndex(`${name}_${on.join("_")}`)
      .on(name)
      .columns(on)
  const text = (statement: ReturnType<typeof sql>) => ({ compile: () => statement.compile(db) })

  return [
    alter("users").addColumn("notifyQuestions", "integer", onAtFirst),
    alter("users").addColumn("notifyFailures", "integer", onAtFirst),
    alter("users").addColumn("notifyFinished", "integer", onAtFirst),
    alter("users").addColumn("pushFailure", "text"),
    alter("users").addColumn("signedInFrom", "text"),
    text(sql`
      update "users" set "notifyQuestions" = 0, "notifyFailures" = 0, "notifyFinished" = 0
      where "notifyRequests" = 0`),

    table("devices")
      .addColumn("id", "text", primary)
      .addColumn("userId", "text", ofAccount)
      .addColumn("name", "text", required)
      .addColumn("createdAt", "bigint")
      .addColumn("lastUsedAt", "bigint")
      .addColumn("signedOutAt", "bigint")
      .addColumn("notify", "text", required)
      .addColumn("subscription", "text")
      .addColumn("pushFailure", "text"),
    index("devices", ["userId"]),
    index("devices", ["signedOutAt"]).where(sql.ref("signedOutAt"), "is not", null),
    // Each owner's token becomes a device.
    text(sql`update "tokens" set "subjectId" = substr("hash", 1, 16) where "role" = 'owner'`),
    text(sql`
      insert into "devices" ("id", "userId", "name", "notify")
      select "subjectId", "userId",
        'Unnamed device ' || row_number() over (partition by "userId" order by "hash"),
        case "notifyRequests" when 1 then ${switches(true)} else ${switches(false)} end
      from "tokens" join "users" on "users"."id" = "userId" where "role" = 'owner'`),
    alter("pairingCodes").addColumn("deviceId", "text", partOf("devices.id")),

    table("notices")
      .addColumn("id", "text", primary)
      .addColumn("userId", "text", ofAccount)
      .addColumn("deviceId", "text", partOf("devices.id"))
      .addColumn("tag", "text", required)
      .addColumn("agentId", "text")
      .addColumn("body", "text", required)
      .addColumn("dueAt", "bigint")
      .addColumn("expiresAt", "bigint", required)
      .addColumn("attempts", "integer", required)
      .addColumn("shown", "integer", required)
      .addColumn("heldSince", "bigint"),
    index("notices", ["userId", "tag"]),
    index("notices", ["dueAt"]).where(sql.ref("dueAt"), "is not", null),

    table("invitations").addColumn("email", "text", primary),
    table("relayValues").addColumn("name", "text", primary).addColumn("value", "text", required),
    // A relay that has accounts has had its first.
    text(sql`insert into "relayValues" select 'firstAccount', '' from "users" limit 1`),

    // Displays that share a name are numbered, in the order of their pairing.
    text(sql`
      update "displays" set "name" = "name" || ' (' || "ranked"."place" || ')'
      from (
        select "id", row_number() over (
          partition by "userId", lower("name") order by "pairedAt", "id") as "place"
        from "displays") as "ranked"
      where "ranked"."id" = "displays"."id" and "ranked"."place" > 1`),
  ]
}
