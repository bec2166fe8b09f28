import type { ApprovalRequest, NamedRules, Preview, RequestOutcome, ToPhone } from "@reins/protocol"
import { sql, type Selectable } from "kysely"
import { agentByKey, isVisible } from "../core/agents"
import { notFound } from "../refusals"
import { isoOrNull } from "../storage/columns"
import { query, type Builder, type Params, type Sql } from "../storage/query"
import type { Tables } from "../storage/tables"

export type RequestRow = Selectable<Tables["requests"]>
type StoredOutcome = Omit<RequestOutcome, "status" | "revision"> &
  Pick<ApprovalRequest, "ruleId" | "decidedAt" | "rules">

export function storedOutcome(
  outcome: RequestOutcome,
  decidedAt: number | null,
  rules?: NamedRules,
): string {
  const { decidedBy, ruleIds, closeCause, note, device, corrections, except } = outcome
  const stored: StoredOutcome = {
    decidedBy,
    ruleId: ruleIds[0] ?? null,
    ruleIds,
    closeCause,
    note,
    decidedAt: isoOrNull(decidedAt),
    device,
    except,
    corrections,
    rules,
  }
  return JSON.stringify(stored)
}

export function outcomeOf(
  row: Pick<RequestRow, "status" | "outcome" | "revision">,
): RequestOutcome {
  const { decidedBy, ruleIds, closeCause, note, device, corrections, except } = JSON.parse(
    row.outcome,
  ) as StoredOutcome
  const revision = row.revision || undefined
  return {
    status: row.status,
    except,
    decidedBy,
    ruleIds,
    closeCause,
    note,
    device,
    corrections,
    revision,
  }
}

export function requestOf(
  row: Pick<RequestRow, "status" | "outcome" | "body" | "preview" | "missed">,
): ApprovalRequest {
  const request = JSON.parse(row.body) as ApprovalRequest
  request.preview.body = JSON.parse(row.preview) as Preview["body"]
  request.status = row.status
  if (row.missed) request.missed = true
  return Object.assign(request, JSON.parse(row.outcome) as StoredOutcome)
}

export const requestFrame = (request: ApprovalRequest): ToPhone => ({
  type: request.status === "pending" ? "request.new" : "request.updated",
  request,
})

/** Written out, not bound, so that the database can use its index of pending requests. */
export const PENDING = sql.lit("pending" as const)

/** In place of the column, for lists. */
export const NO_PREVIEW = sql.lit(JSON.stringify(""))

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
    "revision",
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

/** The visible agent of a request that is being read outside a transaction. */
export async function requireAgentOf(
  on: Sql,
  userId: string,
  request: { agentKey: number } | undefined,
) {
  const agent = request && (await on.first(agentByKey, { userId, key: request.agentKey }))
  if (!isVisible(agent)) throw notFound("request")
  return agent
}
