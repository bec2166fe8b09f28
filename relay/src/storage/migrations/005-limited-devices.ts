import type { Compilable } from "kysely"
import type { Builder } from "../query"

export const limitedDevices = (db: Builder): Compilable[] => [
  db.schema.alterTable("devices").addColumn("access", "text"),
  db.schema.alterTable("pairingCodes").addColumn("access", "text"),
  db.schema.alterTable("agents").addColumn("stopKeepsSchedules", "integer"),
  db.schema.alterTable("endedTokens").addColumn("deletedAgentIds", "text"),
]
