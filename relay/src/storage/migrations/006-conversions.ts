import { sql, type Compilable } from "kysely"
import type { Builder } from "../query"

/** What SQL cannot work out is named here, and done by `conversions.ts` before the relay listens. */
export const conversions = (db: Builder): Compilable[] => [
  db.schema.createTable("conversions").addColumn("name", "text", (name) => name.notNull()),
  ...(["ruleIdentities", "answeringRules"] as const).map((name) =>
    db.insertInto("conversions").values({ name: sql.lit(name) }),
  ),
]
