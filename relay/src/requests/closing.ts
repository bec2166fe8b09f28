import {
  CLOSED_AS,
  type CloseCause,
  type HostEvent,
  type HostOrder,
  type NamedRules,
  type RequestOutcome,
  type RequestStatus,
} from "@reins/protocol"
import { isStopped, type AgentRow } from "../core/agents"
import type { Deadline } from "../core/deadline"
import type { Transaction } from "../core/transaction"
import { countHits, rulesStillAnswer, uncountHits } from "../rules/hits"
import { nameRules } from "../rules/wording"
import { flag } from "../storage/columns"
import { columns, query, type Params } from "../storage/query"
import {
  findRequestState,
  listPending,
  outcomeOf,
  PENDING,
  requestOf,
  storedOutcome,
  type RequestRow,
} from "./records"

export const NO_ANSWER = {
  decidedBy: null,
  ruleIds: [],
  closeCause: null,
  note: null,
} satisfies Partial<RequestOutcome>

export const closedBy = (closeCause: CloseCause): RequestOutcome => ({
  ...NO_ANSWER,
  ...CLOSED_AS[closeCause],
  closeCause,
})

const overwrite = query(
  (db, param: Params<Pick<RequestRow, "key" | "status" | "outcome" | "missed">>) =>
    db
      .updateTable("requests")
      .set(columns(param, ["status", "outcome", "missed"]))
      .where("key", "=", param("key"))
      .returningAll(),
)

export const isMissed = ({ closeCause }: RequestOutcome) => flag(closeCause === "timed_out")

/** Tells everyone of the outcome in `row`, and gives the request back. */
export async function announceOutcome(
  tx: Transaction,
  agent: AgentRow,
  row: RequestRow,
  before: RequestStatus,
) {
  const request = requestOf(row)
  tx.toOwners({ type: "request.updated", request })
  tx.toHost(agent.hostId, { type: "decision", requestId: row.id, ...outcomeOf(row) })
  if (before === "pending") {
    agent.pendingCount--
    await tx.reach({ type: "request.closed", agent, request })
  }
  return request
}

async function settle(
  tx: Transaction,
  agent: AgentRow,
  { key, status }: Pick<RequestRow, "key" | "status">,
  outcome: RequestOutcome,
  { at = tx.now, rules }: { at?: number; rules?: NamedRules } = {},
) {
  const row = await tx.sql.first(overwrite, {
    key,
    status: outcome.status,
    outcome: storedOutcome({ ...outcome, device: tx.device }, at, rules),
    missed: isMissed(outcome),
  })
  if (row) await announceOutcome(tx, agent, row, status)
}

export async function closePending(
  tx: Transaction,
  agent: AgentRow,
  cause: CloseCause,
  spared?: Set<string>,
) {
  if (agent.pendingCount === 0) return
  for (const request of await listPending(tx.sql, tx.userId)) {
    if (request.agentKey !== agent.key || spared?.has(request.id)) continue
    await settle(tx, agent, request, closedBy(cause))
  }
}

/** The host no longer waits, so an allow that it has not acted on never took effect. */
export async function closeForHost(tx: Transaction, hostId: string, id: string, cause: CloseCause) {
  const request = await findRequestState(tx.sql, tx.userId, id)
  const agent = await tx.agents.owning(request, "request", hostId)
  if (!request) return
  const { status, closeCause, ruleIds } = outcomeOf(request)
  // `run_ended` may be this relay's guess from a `hello`, which the host now corrects.
  const guessed = closeCause === "run_ended" && cause !== closeCause
  if ((status === "denied" || status === "expired") && !guessed) return
  if (status === "auto_allowed") await uncountHits(tx, agent, request.key, ruleIds)
  await settle(tx, agent, request, closedBy(cause))
}

/** The owner may have answered first, or deleted the rule since; then this changes nothing. */
export async function coverByRules(
  tx: Transaction,
  hostId: string,
  event: Extract<HostEvent, { type: "request.covered" }>,
) {
  const request = await findRequestState(tx.sql, tx.userId, event.requestId)
  const agent = await tx.agents.owning(request, "request", hostId)
  if (request?.status !== "pending" || tx.now >= request.expiresAt) return
  if ((event.revision ?? 0) !== request.revision) return
  const ruleIds = [...new Set(event.ruleIds)]
  if (!(await rulesStillAnswer(tx, agent, ruleIds, { ...event, actionType: request.actionType })))
    return
  const rules = await nameRules(tx, agent, ruleIds)
  const status = event.allow ? "auto_allowed" : "denied"
  await settle(tx, agent, request, { ...NO_ANSWER, status, decidedBy: "rule", ruleIds }, { rules })
  await countHits(tx, agent, request.key, ruleIds, tx.now)
}

/** Answers what a returning host still waits on, and closes what it does not. */
export async function missedDecisions(tx: Transaction, agents: AgentRow[], awaited: Set<string>) {
  for (const agent of agents) await closePending(tx, agent, "run_ended", awaited)
  const orders: HostOrder[] = []
  for (const requestId of awaited) {
    const request = await findRequestState(tx.sql, tx.userId, requestId)
    const agent = agents.find(({ key }) => key === request?.agentKey)
    if (!request || !agent) continue
    let outcome = outcomeOf(request)
    const allowed = outcome.status === "allowed" || outcome.status === "auto_allowed"
    // An allow that was overtaken by a Stop, or by the request's own deadline, comes too late.
    const cause = isStopped(agent, request) ? "stopped" : tx.now >= request.expiresAt && "timed_out"
    if (allowed && cause) {
      await closeForHost(tx, agent.hostId, requestId, cause)
      outcome = closedBy(cause)
    }
    if (outcome.status !== "pending") orders.push({ type: "decision", requestId, ...outcome })
  }
  return orders
}

export const requestDeadline: Deadline = {
  earliest: query((db) =>
    db
      .selectFrom("requests")
      .select(["userId", "expiresAt as at"])
      .where("status", "=", PENDING)
      .orderBy("expiresAt")
      .limit(1),
  ),
  async settle(tx) {
    for (const request of await listPending(tx.sql, tx.userId)) {
      const agent = tx.now >= request.expiresAt && (await tx.agents.byKey(request.agentKey))
      if (agent) await settle(tx, agent, request, closedBy("timed_out"), { at: request.expiresAt })
    }
  },
}
