import { sql, type ColumnDefinitionBuilder, type Compilable } from "kysely"
import type { Builder } from "../query"

type Column = ColumnDefinitionBuilder
const required = (column: Column) => column.notNull()
const zeroAtFirst = (column: Column) => column.notNull().defaultTo(0)

export function secondProtocol(db: Builder): Compilable[] {
  const alter = (table: string) => db.schema.alterTable(table)
  const index = (table: string, on: string[]) =>
    db.schema
      .createIndex(`${table}_${on.join("_")}`)
      .on(table)
      .columns(on)

  return [
    alter("users").addColumn("restoredAt", "bigint"),

    alter("hosts").addColumn("protocol", "integer"),
    alter("hosts").addColumn("instanceId", "text"),
    alter("hosts").addColumn("sandbox", "text"),
    db.updateTable("hosts").set({ protocol: sql.lit(1) }),

    alter("agents").addColumn("questionCount", "integer", zeroAtFirst),
    alter("agents").addColumn("dismissedAttention", "text"),
    alter("agents").addColumn("awaitsKeptRules", "integer", zeroAtFirst),
    alter("agents").addColumn("sentRulesVersion", "bigint", zeroAtFirst),
    db.updateTable("agents").set({ sentRulesVersion: sql.ref("rulesVersion") }),

    alter("requests").addColumn("revision", "bigint", zeroAtFirst),
    alter("requests").addColumn("notePosition", "bigint"),
    alter("requests").addColumn("missed", "integer", zeroAtFirst),
    index("requests", ["missed", "userId", "key"]).where(sql.ref("missed"), "=", 1),
    index("requests", ["agentKey", "createdAt", "automatic"]),

    alter("rules").addColumn("formerBody", "text"),
    db
      .updateTable("rules")
      .set(sql.ref("formerBody"), sql.ref("body"))
      .where("hitCount", ">", sql.lit(0)),
    // What makes two rules equal has changed, so this is worked out again at the next edit.
    db.updateTable("rules").set({ identity: sql.lit("") }),

    alter("messages").addColumn("retries", "text"),

    db.schema
      .createTable("questions")
      .addColumn("userId", "text", required)
      .addColumn("id", "text", required)
      .addColumn("agentKey", "bigint", (key) =>
        key.notNull().references("agents.key").onDelete("cascade"),
      )
      .addColumn("createdAt", "bigint", required)
      .addColumn("answerId", "text")
      .addColumn("body", "text", required),
    index("questions", ["userId", "id"]).unique(),

    db.schema
      .createTable("endedTokens")
      .addColumn("hash", "text", (hash) => hash.notNull().primaryKey())
      .addColumn("userId", "text", (id) => id.references("users.id").onDelete("set null"))
      .addColumn("reason", "text", required),

    db.schema.createTable("backups").ifNotExists().addColumn("madeAt", "bigint", required),
  ]
}
