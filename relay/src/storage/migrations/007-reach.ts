import { sql, type Compilable } from "kysely"
import type { Builder } from "../query"

const THREE_DAYS = sql.lit(3 * 24 * 60 * 60_000)

/** What keeps notices from stopping in silence. */
export const reach = (db: Builder): Compilable[] => [
  db.schema.alterTable("devices").addColumn("renewalHash", "text"),
  db.schema.alterTable("users").addColumn("proWarnAt", "bigint"),
  {
    compile: () =>
      sql`update "users" set "proWarnAt" = "proExpiresAt" - ${THREE_DAYS} where "isPro" = 1`.compile(
        db,
      ),
  },
]
