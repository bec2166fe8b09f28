import { sql, type Compilable } from "kysely"
import type { Builder } from "../query"

export const endings = (db: Builder): Compilable[] => [
  db.schema
    .createTable("endings")
    .addColumn("agentKey", "bigint", (column) => column.notNull())
    .addColumn("taskId", "text", (column) => column.notNull())
    .addColumn("seq", "bigint", (column) => column.notNull())
    .addColumn("at", "bigint", (column) => column.notNull())
    .addPrimaryKeyConstraint("endings_key", ["agentKey", "taskId"]),
  db.schema.createIndex("endings_agentKey_at").on("endings").columns(["agentKey", "at"]),
  ...(["earlierEndings", "narrowRules"] as const).map((name) =>
    db.insertInto("conversions").values({ name: sql.lit(name) }),
  ),
]
