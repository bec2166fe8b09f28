// The parts of migrations that need the rule engine or JSON. Each runs once, whole or not at all.
import type { ApprovalRequest, TranscriptStep } from "@reins/protocol"
import { sql as raw } from "kysely"
import { narrowRules } from "./rules/narrowing"
import { identityOf, termsOf } from "./rules/records"
import { named } from "./rules/wording"
import { fileEnding } from "./steps/endings"
import type { Database } from "./storage/database"
import type { Sql } from "./storage/query"
import type { Tables } from "./storage/tables"

/** What makes two rules equal has changed. */
async function ruleIdentities(sql: Sql): Promise<void> {
  for (const rule of await sql.once((db) => db.selectFrom("rules").select(["id", "body"]))) {
    const identity = await identityOf(termsOf(rule))
    await sql.once((db) => db.updateTable("rules").set({ identity }).where("id", "=", rule.id))
  }
}

/** Requests of format 1 name their rules by id alone. They get them as format 2 saved them. */
async function answeringRules(sql: Sql): Promise<void> {
  const formerBody = raw<string>`"formerBody"`
  const rules = await sql.once((db) =>
    db
      .selectFrom("rules")
      .select(["id", formerBody.as("body")])
      .where(formerBody, "is not", null),
  )
  const byId = new Map(rules.map(({ id, body }) => [id, named(id, body)]))
  for (const { id: ruleId } of rules) {
    const answered = await sql.once((db) =>
      db
        .selectFrom("ruleHits")
        .innerJoin("requests", "requests.key", "ruleHits.requestKey")
        .select(["requests.key", "requests.outcome"])
        .where("ruleHits.ruleId", "=", ruleId),
    )
    for (const request of answered) {
      const stored = JSON.parse(request.outcome) as Pick<ApprovalRequest, "ruleIds" | "rules">
      if (stored.rules) continue
      stored.rules = stored.ruleIds.flatMap((id) => byId.get(id) ?? [])
      const outcome = JSON.stringify(stored)
      await sql.once((db) =>
        db.updateTable("requests").set({ outcome }).where("key", "=", request.key),
      )
    }
  }
  await sql.once((db) => db.schema.alterTable("rules").dropColumn("formerBody"))
}

async function earlierEndings(sql: Sql): Promise<void> {
  const rows = await sql.once((db) =>
    db
      .selectFrom("steps")
      .select(["agentKey", "body"])
      .where("kind", "=", "output")
      .where("body", "like", '%"result":"%')
      .orderBy("seq"),
  )
  for (const { agentKey, body } of rows) {
    await fileEnding(sql, agentKey, JSON.parse(body) as TranscriptStep)
  }
}

const CONVERSIONS: Record<Tables["conversions"]["name"], (sql: Sql) => Promise<void>> = {
  ruleIdentities,
  answeringRules,
  earlierEndings,
  narrowRules,
}

export function convertStored(db: Database): Promise<void> {
  return db.transact("", async (sql) => {
    for (const { name } of await sql.once((db) => db.deleteFrom("conversions").returning("name"))) {
      await CONVERSIONS[name](sql)
    }
  })
}
