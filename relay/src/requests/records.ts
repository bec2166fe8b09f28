import {
  isoTime,
  type ApprovalRequest,
  type Preview,
  type RequestOutcome,
  type ToPhone,
} from "@reins/protocol"
import { sql, type Selectable } from "kysely"
import { query, type Builder, type Params, type Sql } from "../storage/query"
import type { Tables } from "../storage/tables"

export type RequestRow = Selectable<Tables["requests"]>
export type StoredOutcome = Omit<RequestOutcome, "status"> &
  Pick<ApprovalRequest, "ruleId" | "decidedAt">

export function storedOutcome(outcome: RequestOutcome, decidedAt: number | null): string {
  const { decidedBy, ruleIds, closeCause, note } = outcome
  const stored: StoredOutcome = {
    decidedBy,
    ruleId: ruleIds[0] ?? null,
    ruleIds,
    closeCause,
    note,
    decidedAt: decidedAt === null ? null : isoTime(decidedAt),
  }
  return JSON.stringify(stored)
}

export function outcomeOf(row: Pick<RequestRow, "status" | "outcome">): RequestOutcome {
  const { decidedBy, ruleIds, closeCause, note } = JSON.parse(row.outcome) as StoredOutcome
  return { status: row.status, decidedBy, ruleIds, closeCause, note }
}

export function requestOf(row: Pick<RequestRow, "status" | "outcome" | "body" | "preview">) {
  const request = JSON.parse(row.body) as ApprovalRequest
  request.preview.body = JSON.parse(row.preview) as Preview["body"]
  request.status = row.status
  return Object.assign(request, JSON.parse(row.outcome) as StoredOutcome)
}

export const requestFrame = (request: ApprovalRequest): ToPhone => ({
  type: request.status === "pending" ? "request.new" : "request.updated",
  request,
})

/** Written out, not bound, so that the database can use its index of pending requests. */
export const PENDING = sql.lit("pending" as const)

const byId = (db: Builder, param: Params<{ userId: string; id: string }>) =>
  db.selectFrom("requests").where("userId", "=", param("userId")).where("id", "=", param("id"))
const whole = query((db, param: Params<{ userId: string; id: string }>) =>
  byId(db, param).selectAll(),
)
const state = query((db, param: Params<{ userId: string; id: string }>) =>
  byId(db, param).select([
    "key",
    "id",
    "agentKey",
    "runId",
    "actionType",
    "status",
    "expiresAt",
    "outcome",
  ]),
)
const pending = query((db, param: Params<{ userId: string }>) =>
  db
    .selectFrom("requests")
    .select(["key", "id", "agentKey", "status", "createdAt", "expiresAt"])
    .where("status", "=", PENDING)
    .where("userId", "=", param("userId")),
)

export const findRequest = (on: Sql, userId: string, id: string) => on.first(whole, { userId, id })

/** Without its target and preview, which can be large. */
export const findRequestState = (on: Sql, userId: string, id: string) =>
  on.first(state, { userId, id })

/** Oldest first. Sorted here, since asking for an order tempts the database to another index. */
export async function listPending(on: Sql, userId: string) {
  return (await on.all(pending, { userId })).sort(
    (a, b) => a.createdAt - b.createdAt || a.key - b.key,
  )
}
