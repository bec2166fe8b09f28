import { sql, type Compilable } from "kysely"
import type { Builder } from "../query"

export const undos = (db: Builder): Compilable[] => [
  db.schema
    .createIndex("steps_undos")
    .on("steps")
    .columns(["agentKey", "seq"])
    .where(sql<boolean>`body like '%"undid":{%'`),
]
