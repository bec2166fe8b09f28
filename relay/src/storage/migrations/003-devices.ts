import type { Compilable } from "kysely"
import type { Builder, Dialect } from "../query"

export function devices(_db: Builder, _dialect: Dialect): Compilable[] {
  return []
}
