import {
  isoTime,
  type ApprovalRequest,
  type DayCount,
  type dayCountQuerySchema,
  type Page,
  type requestQuerySchema,
} from "@reins/protocol"
import { sql } from "kysely"
import type { z } from "zod"
import type { AgentRow } from "../core/agents"
import { bytesOf, inSpan, readPage, spanOf, type Span } from "../storage/paging"
import { query, type Builder, type Params, type Sql } from "../storage/query"
import { NO_PREVIEW, requestOf } from "./records"

const DAY = 24 * 60 * 60_000
/** A command that was answered on its words keeps its own type. */
const DELETES = sql<boolean>`("actionType" = 'file_delete'
  or ("actionType" = 'shell_command' and body like '%"deletes":true%'))`

export async function listRequests(
  on: Sql,
  agent: AgentRow,
  filter: z.output<typeof requestQuerySchema>,
): Promise<Page<ApprovalRequest>> {
  const { status, actionType, ruleId, brief } = filter
  const matching = (db: Builder, span: Span) => {
    let requests = db
      .selectFrom("requests")
      .where("agentKey", "=", agent.key)
      .where(inSpan("key", span))
    if (status) requests = requests.where("status", "=", status)
    if (actionType === "file_delete") requests = requests.where(DELETES)
    else if (actionType) requests = requests.where("actionType", "=", actionType)
    if (ruleId) {
      const hits = db
        .selectFrom("ruleHits")
        .select("requestKey")
        .where("agentKey", "=", agent.key)
        .where("ruleId", "=", ruleId)
      requests = requests.where("key", "in", hits.where(inSpan("requestKey", span)))
    }
    return requests.orderBy("key", span.order).limit(span.limit)
  }
  const preview = brief ? NO_PREVIEW : sql.ref<string>("preview")
  const size = sql<number>`${bytesOf("body")} + octet_length(${preview})`
  const { rows, next } = await readPage(
    spanOf(filter, "desc"),
    (span) => on.once((db) => matching(db, span).select(["key as place", size.as("size")])),
    (span) =>
      on.once((db) =>
        matching(db, span).select(["status", "outcome", "body", "missed", preview.as("preview")]),
      ),
  )
  return { items: rows.map(requestOf), next }
}

const countsByDay = query((db, param: Params<{ agentKey: number; start: number }>) =>
  db
    .selectFrom("requests")
    .select([
      sql<number>`("createdAt" - cast(${param("start")} as bigint)) / ${sql.lit(DAY)}`.as("index"),
      sql<number>`count(*)`.as("all"),
      sql<number>`sum(automatic)`.as("automatic"),
    ])
    .where("agentKey", "=", param("agentKey"))
    .where("createdAt", ">=", param("start"))
    .groupBy(sql`1`),
)

export async function countDays(
  on: Sql,
  agent: AgentRow,
  now: number,
  { days, utcOffset }: z.output<typeof dayCountQuerySchema>,
): Promise<DayCount[]> {
  const offset = utcOffset * 60_000
  const firstDay = Math.floor((now + offset) / DAY) - days + 1
  const rows = await on.all(countsByDay, { agentKey: agent.key, start: firstDay * DAY - offset })
  const counts = new Map(rows.map((row) => [row.index, row]))
  return Array.from({ length: days }, (_, index) => {
    const { all, automatic } = counts.get(index) ?? { all: 0, automatic: 0 }
    return {
      day: isoTime((firstDay + index) * DAY).slice(0, 10),
      asked: all - automatic,
      automatic,
    }
  })
}
