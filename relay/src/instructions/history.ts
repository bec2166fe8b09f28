import { setImmediate as nextTurn } from "node:timers/promises"
import {
  instructionQuerySchema,
  searchPattern,
  type OutboundMessage,
  type Page,
} from "@reins/protocol"
import type { AgentRow } from "../core/agents"
import type { RouteCall } from "../core/handlers"
import { beyond, bytesOf, inSpan, readPage, spanOf, type Span } from "../storage/paging"
import type { Builder, Sql } from "../storage/query"
import { instructionOf } from "./records"

/** A search reads this many instructions, then lets other work have a turn. */
const SEARCH_WINDOW = 500

function readInstructions(sql: Sql, agent: AgentRow, wanted: Span) {
  const sent = (db: Builder, span: Span) =>
    db
      .selectFrom("instructions")
      .where("agentKey", "=", agent.key)
      .where(inSpan("position", span))
      .orderBy("position", span.order)
      .limit(span.limit)
  return readPage(
    wanted,
    (span) =>
      sql.once((db) => sent(db, span).select(["position as place", bytesOf("body").as("size")])),
    (span) => sql.once((db) => sent(db, span).select(["position", "body"])),
  )
}

async function search(sql: Sql, agent: AgentRow, start: Span, text: string) {
  const pattern = searchPattern(text)
  const items: OutboundMessage[] = []
  let last = 0
  for (let span = { ...start, limit: SEARCH_WINDOW }; ; await nextTurn()) {
    const { rows, next } = await readInstructions(sql, agent, span)
    for (const row of rows) {
      const instruction = instructionOf(row)
      if (!pattern.test(instruction.text.normalize())) continue
      if (items.length === start.limit) return { items, next: String(last) }
      items.push(instruction)
      last = row.position
    }
    if (!next) return { items, next }
    span = beyond(span, Number(next))
  }
}

export async function getInstructions({
  sql,
  readAgent,
  input,
}: RouteCall): Promise<Page<OutboundMessage>> {
  const agent = await readAgent()
  const filter = input(instructionQuerySchema)
  const span = spanOf(filter, "desc")
  if (filter.search) return search(sql, agent, span, filter.search)
  const { rows, next } = await readInstructions(sql, agent, span)
  return { items: rows.map(instructionOf), next }
}
