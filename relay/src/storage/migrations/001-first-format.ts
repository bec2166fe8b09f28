import { sql, type ColumnDefinitionBuilder, type Compilable } from "kysely"
import type { Builder, Dialect } from "../query"

type Column = ColumnDefinitionBuilder
const required = (column: Column) => column.notNull()
const primary = (column: Column) => column.notNull().primaryKey()
const partOf = (parent: string) => (column: Column) =>
  column.notNull().references(parent).onDelete("cascade")

export function firstFormat(db: Builder, dialect: Dialect): Compilable[] {
  const table = (name: string) => db.schema.createTable(name)
  /** Keys are never reused, so history awaiting erasure cannot pass to a new agent. */
  const keyed = (name: string) =>
    dialect === "sqlite"
      ? table(name).addColumn("key", "integer", (key) => key.primaryKey().autoIncrement())
      : table(name).addColumn("key", "bigserial", (key) => key.primaryKey())
  const index = (name: string, on: string[]) =>
    db.schema
      .createIndex(`${name}_${on.slice(0, 3).join("_")}`)
      .on(name)
      .columns(on)
  const whereSet = (name: string, column: string) =>
    index(name, [column]).where(sql.ref(column), "is not", null)

  return [
    table("users")
      .addColumn("id", "text", primary)
      .addColumn("email", "text", (email) => email.notNull().unique())
      .addColumn("createdAt", "bigint", required)
      .addColumn("isPro", "integer", required)
      .addColumn("proExpiresAt", "bigint")
      .addColumn("notifyRequests", "integer", required)
      .addColumn("timeSensitive", "integer", required),
    index("users", ["isPro", "proExpiresAt"]),

    table("tokens")
      .addColumn("hash", "text", primary)
      .addColumn("userId", "text", partOf("users.id"))
      .addColumn("role", "text", required)
      .addColumn("subjectId", "text", required),
    index("tokens", ["userId", "subjectId"]),

    table("oneTimeCodes")
      .addColumn("email", "text", required)
      .addColumn("purpose", "text", required)
      .addColumn("hash", "text", required)
      .addColumn("expiresAt", "bigint", required)
      .addColumn("tries", "integer", required)
      .addColumn("hourEndsAt", "bigint", required)
      .addColumn("sentThisHour", "integer", required)
      .addPrimaryKeyConstraint("oneTimeCodes_key", ["email", "purpose"]),

    table("pairingCodes")
      .addColumn("hash", "text", primary)
      .addColumn("userId", "text", partOf("users.id"))
      .addColumn("target", "text", required)
      .addColumn("expiresAt", "bigint", required),

    table("hosts")
      .addColumn("id", "text", primary)
      .addColumn("userId", "text", partOf("users.id"))
      .addColumn("machineId", "text", required)
      .addColumn("name", "text", required)
      .addColumn("os", "text", required)
      .addColumn("paired", "integer", required)
      .addColumn("pairedAt", "bigint", required)
      .addColumn("lastSeenAt", "bigint", required)
      .addColumn("link", "text")
      .addColumn("relayId", "text"),
    index("hosts", ["userId", "machineId"]).unique(),
    whereSet("hosts", "relayId"),

    keyed("agents")
      .addColumn("userId", "text", partOf("users.id"))
      .addColumn("hostId", "text", partOf("hosts.id"))
      .addColumn("id", "text", required)
      .addColumn("report", "text", required)
      .addColumn("name", "text")
      .addColumn("archived", "integer", required)
      .addColumn("retired", "integer", required)
      .addColumn("deleted", "integer", required)
      .addColumn("pendingCount", "integer", required)
      .addColumn("askedCount", "bigint", required)
      .addColumn("automaticCount", "bigint", required)
      .addColumn("lastSeq", "bigint", required)
      .addColumn("sendCount", "bigint", required)
      .addColumn("rulesVersion", "bigint", required)
      .addColumn("hostRulesVersion", "bigint", required)
      .addColumn("stopId", "text")
      .addColumn("stopAt", "bigint")
      .addColumn("stoppedRunId", "text"),
    index("agents", ["userId", "id"]).unique(),
    index("agents", ["hostId"]),

    // History has no foreign keys: it is erased a little at a time, after its agent has gone.
    table("steps")
      .addColumn("agentKey", "bigint", required)
      .addColumn("seq", "bigint", required)
      .addColumn("kind", "text", required)
      .addColumn("body", "text", required),
    index("steps", ["agentKey", "seq"]).unique(),
    index("steps", ["agentKey", "kind", "seq"]),

    table("requests")
      .addColumn("key", dialect === "sqlite" ? "integer" : "bigserial", (key) => key.primaryKey())
      .addColumn("userId", "text", required)
      .addColumn("id", "text", required)
      .addColumn("agentKey", "bigint", required)
      .addColumn("runId", "text", required)
      .addColumn("actionType", "text", required)
      .addColumn("status", "text", required)
      .addColumn("automatic", "integer", required)
      .addColumn("createdAt", "bigint", required)
      .addColumn("expiresAt", "bigint", required)
      .addColumn("outcome", "text", required)
      .addColumn("body", "text", required)
      .addColumn("preview", "text", required),
    index("requests", ["userId", "id"]).unique(),
    // Filters and day counts read this index alone.
    index("requests", ["agentKey", "key", "status", "actionType", "automatic", "createdAt"]),
    index("requests", ["status", "userId", "expiresAt"]).where(sql.ref("status"), "=", "pending"),

    table("ruleHits")
      .addColumn("agentKey", "bigint", required)
      .addColumn("ruleId", "text", required)
      .addColumn("requestKey", "bigint", required),
    index("ruleHits", ["agentKey", "ruleId", "requestKey"]).unique(),

    keyed("rules")
      .addColumn("id", "text", (id) => id.notNull().unique())
      .addColumn("userId", "text", required)
      .addColumn("agentKey", "bigint", partOf("agents.key"))
      .addColumn("identity", "text", required)
      .addColumn("expiresAt", "bigint")
      .addColumn("createdAt", "bigint", required)
      .addColumn("hitCount", "bigint", required)
      .addColumn("lastHitAt", "bigint")
      .addColumn("version", "bigint", required)
      .addColumn("deleted", "integer", required)
      .addColumn("purgeAt", "bigint")
      .addColumn("body", "text", required),
    index("rules", ["agentKey", "key"]),
    index("rules", ["agentKey", "identity"]),
    whereSet("rules", "purgeAt"),

    table("messages")
      .addColumn("userId", "text", required)
      .addColumn("id", "text", required)
      .addColumn("agentKey", "bigint", partOf("agents.key"))
      .addColumn("position", "bigint", required)
      .addColumn("deliverBy", "bigint")
      .addColumn("takingBack", "integer", required)
      .addColumn("body", "text", required),
    index("messages", ["userId", "id"]).unique(),
    index("messages", ["agentKey", "position"]),
    index("messages", ["takingBack", "userId"]).where(sql.ref("takingBack"), "=", 1),
    whereSet("messages", "deliverBy"),

    table("displays")
      .addColumn("id", "text", primary)
      .addColumn("userId", "text", partOf("users.id"))
      .addColumn("name", "text", required)
      .addColumn("pairedAt", "bigint", required)
      .addColumn("currentItemId", "text")
      .addColumn("link", "text")
      .addColumn("relayId", "text"),
    index("displays", ["userId"]),
    whereSet("displays", "relayId"),

    table("displayItems")
      .addColumn("displayId", "text", (id) => partOf("displays.id")(id).primaryKey())
      .addColumn("body", "text", required)
      .addColumn("photo", "text"),

    table("erasures").addColumn("agentKey", "bigint", primary),
  ]
}
