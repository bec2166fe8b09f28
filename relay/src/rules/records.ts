import {
  DURATIONS,
  isoTime,
  type DeviceRef,
  type Page,
  type Rule,
  type RuleDraft,
} from "@reins/protocol"
import type { Selectable } from "kysely"
import type { AgentRow } from "../core/agents"
import type { Transaction } from "../core/transaction"
import { sha256 } from "../sha256"
import { isoOrNull } from "../storage/columns"
import { bytesOf, inSpan, readPage, spanOf, type PageQuery, type Span } from "../storage/paging"
import { query, type Builder, type Operand, type Params, type Sql } from "../storage/query"
import type { Tables } from "../storage/tables"
import { ruleEngine } from "./engine"

export type RuleRow = Omit<Selectable<Tables["rules"]>, "key">
/** What a rule says, apart from how long it lasts. */
export type Terms = Omit<RuleDraft, "minutes"> & Pick<Rule, "effect">

const bodyOf = ({ body }: { body: string }) => JSON.parse(body) as Terms & Pick<Rule, "device">

export function termsOf(row: { body: string }): Terms {
  const { device: _, ...terms } = bodyOf(row)
  return terms
}

export const identityOf = async (terms: Terms) => sha256((await ruleEngine()).ruleKey(terms))

/** The columns that hold what a rule says, and who saved it. */
export const storedTerms = async (terms: Terms, device: DeviceRef | undefined) => ({
  identity: await identityOf(terms),
  body: JSON.stringify({ ...terms, device }),
})

export const ruleOf = (agent: AgentRow, row: RuleRow): Rule => ({
  id: row.id,
  agentId: agent.id,
  ...bodyOf(row),
  kind: row.expiresAt === null ? "always" : "temporary",
  expiresAt: isoOrNull(row.expiresAt),
  createdAt: isoTime(row.createdAt),
  hitCount: row.hitCount,
  lastHitAt: isoOrNull(row.lastHitAt),
  version: row.version,
})

export const isActive = ({ deleted, expiresAt }: RuleRow, now: number) =>
  !deleted && (expiresAt === null || now < expiresAt)

/** Both an expired grant and a deleted rule are kept for a day. */
export const keptUntil = (endedAt: number) => endedAt + DURATIONS.expiredGrantListed

export const listedRules = (db: Builder, agentKey: Operand<number>) =>
  db.selectFrom("rules").where("agentKey", "=", agentKey).where("deleted", "=", 0)

const byId = query((db, param: Params<{ userId: string; id: string }>) =>
  db
    .selectFrom("rules")
    .selectAll()
    .where("id", "=", param("id"))
    .where("userId", "=", param("userId")),
)

const wholeSet = query((db, param: Params<{ key: number }>) =>
  listedRules(db, param("key")).selectAll().orderBy("key"),
)

export async function allRulesOf({ sql }: Transaction, agent: AgentRow): Promise<Rule[]> {
  return (await sql.all(wholeSet, agent)).map((row) => ruleOf(agent, row))
}

/** A deleted one too. */
export const findRule = ({ sql, userId }: Transaction, id: string) =>
  sql.first(byId, { userId, id })

export async function listRules(
  sql: Sql,
  agent: AgentRow,
  now: number,
  page: PageQuery,
): Promise<Page<Rule>> {
  const listed = (db: Builder, span: Span) =>
    listedRules(db, agent.key)
      .where((is) => is.or([is("purgeAt", "is", null), is("purgeAt", ">", now)]))
      .where(inSpan("key", span))
      .orderBy("key", span.order)
      .limit(span.limit)
  const { rows, next } = await readPage(
    spanOf(page, "asc"),
    (span) =>
      sql.once((db) => listed(db, span).select(["key as place", bytesOf("body").as("size")])),
    (span) => sql.once((db) => listed(db, span).selectAll()),
  )
  return { items: rows.map((row) => ruleOf(agent, row)), next }
}
