import {
  isoTime,
  type AgentDay,
  type ApprovalRequest,
  type DigestDay,
  type digestQuerySchema,
  type Page,
  type TranscriptStep,
} from "@reins/protocol"
import { sql } from "kysely"
import type { z } from "zod"
import { agentsOfAccount, isVisible, type AgentRow } from "../core/agents"
import { NO_PREVIEW, requestOf } from "../requests/records"
import { query, type Builder, type Params, type Sql } from "../storage/query"
import { withUndone } from "./undone"

const DAY = 24 * 60 * 60_000
const DAYS_IN_A_PAGE = 3
const MOST_LISTED = 50

type Day = { agentKey: number; start: number; end: number }

const latest = {
  request: query((db, param: Params<Omit<Day, "start">>) =>
    db
      .selectFrom("requests")
      .select(sql<number | null>`max("createdAt")`.as("at"))
      .where("agentKey", "=", param("agentKey"))
      .where("createdAt", "<", param("end")),
  ),
  ending: query((db, param: Params<Omit<Day, "start">>) =>
    db
      .selectFrom("endings")
      .select(sql<number | null>`max(at)`.as("at"))
      .where("agentKey", "=", param("agentKey"))
      .where("at", "<", param("end")),
  ),
}

const endings = query((db, param: Params<Day>) =>
  db
    .selectFrom("endings")
    .innerJoin("steps", (on) =>
      on.onRef("steps.agentKey", "=", "endings.agentKey").onRef("steps.seq", "=", "endings.seq"),
    )
    .select("steps.body")
    .where("endings.agentKey", "=", param("agentKey"))
    .where("at", ">=", param("start"))
    .where("at", "<", param("end"))
    .orderBy("at", "desc")
    .limit(MOST_LISTED + 1),
)

const requestsOf = (db: Builder, param: Params<Day>) =>
  db
    .selectFrom("requests")
    .where("agentKey", "=", param("agentKey"))
    .where("createdAt", ">=", param("start"))
    .where("createdAt", "<", param("end"))

const sent = query((db, param: Params<Day>) =>
  requestsOf(db, param)
    .select(["status", "outcome", "body", "missed", NO_PREVIEW.as("preview")])
    .where(sql<boolean>`status in ('allowed', 'auto_allowed')`)
    .where(
      sql<boolean>`("actionType" in ('purchase', 'message_send') or ("actionType" = 'network_call'
        and (body like '%"method":"P%' or body like '%"method":"DELETE"%')))`,
    )
    .orderBy(sql`"actionType" = 'purchase'`, "desc")
    .orderBy("createdAt", "desc")
    .limit(MOST_LISTED + 1),
)

const approved = query((db, param: Params<Day>) =>
  requestsOf(db, param)
    .select("outcome")
    .where("status", "=", sql.lit("auto_allowed" as const))
    .orderBy("createdAt"),
)

function endingOf({ body }: { body: string }): TranscriptStep {
  const step = JSON.parse(body) as TranscriptStep
  return { ...step, changes: step.changes && { ...step.changes, items: [] } }
}

function approvalsIn(rows: { outcome: string }[]): AgentDay["approvals"] {
  const byRule = new Map<string, AgentDay["approvals"][number]>()
  for (const { outcome } of rows) {
    for (const rule of (JSON.parse(outcome) as Pick<ApprovalRequest, "rules">).rules ?? [])
      byRule.set(rule.id, { rule, count: (byRule.get(rule.id)?.count ?? 0) + 1 })
  }
  return [...byRule.values()].sort((one, other) => other.count - one.count)
}

async function dayOf(on: Sql, agent: AgentRow, start: number): Promise<AgentDay[]> {
  const day = { agentKey: agent.key, start, end: start + DAY }
  const lists = {
    endings: await withUndone(on, agent.key, (await on.all(endings, day)).map(endingOf)),
    sent: (await on.all(sent, day)).map((row) => ({ ...requestOf(row), picture: undefined })),
    approvals: approvalsIn(await on.all(approved, day)),
  }
  const lengths = Object.values(lists).map(({ length }) => length)
  if (lengths.every((length) => length === 0)) return []
  return [
    {
      agentId: agent.id,
      endings: lists.endings.slice(0, MOST_LISTED),
      sent: lists.sent.slice(0, MOST_LISTED),
      approvals: lists.approvals.slice(0, MOST_LISTED),
      more: lengths.some((length) => length > MOST_LISTED),
    },
  ]
}

async function lastActive(on: Sql, agents: AgentRow[], end: number): Promise<number | undefined> {
  const times: number[] = []
  for (const { key: agentKey } of agents) {
    for (const last of Object.values(latest)) {
      const { at } = (await on.first(last, { agentKey, end }))!
      if (at !== null) times.push(at)
    }
  }
  return times.length > 0 ? Math.max(...times) : undefined
}

/** The latest days on which something happened. It reads only those, however long the history. */
export async function readDigest(
  on: Sql,
  userId: string,
  { utcOffset, cursor = Number.MAX_SAFE_INTEGER }: z.output<typeof digestQuerySchema>,
): Promise<Page<DigestDay>> {
  const offset = utcOffset * 60_000
  const agents = (await on.all(agentsOfAccount, { userId })).filter(isVisible)
  const items: DigestDay[] = []
  let end = cursor
  for (let at; (at = await lastActive(on, agents, end)) !== undefined;) {
    if (items.length === DAYS_IN_A_PAGE) return { items, next: String(end) }
    end = Math.floor((at + offset) / DAY) * DAY - offset
    const active: AgentDay[] = []
    for (const agent of agents) active.push(...(await dayOf(on, agent, end)))
    if (active.length > 0) items.push({ day: isoTime(end + offset).slice(0, 10), agents: active })
  }
  return { items, next: null }
}
