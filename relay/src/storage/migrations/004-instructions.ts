import type { Compilable } from "kysely"
import type { Builder } from "../query"

/** A denial's note is an instruction like any other, and has its place among those. */
export const instructions = (db: Builder): Compilable[] => [
  db.schema.alterTable("messages").renameTo("instructions"),
  db.schema.alterTable("requests").dropColumn("notePosition"),
]
