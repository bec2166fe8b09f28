import { Refusal, tryAgainText, type ApprovalRequest, type Page } from "@reins/protocol"
import { sql } from "kysely"
import { reportOf, requireOnline } from "../core/agents"
import type { Caller } from "../core/caller"
import type { Transaction } from "../core/transaction"
import { findInstruction, type InstructionRow } from "../instructions/records"
import { sendInstruction } from "../instructions/sending"
import { sha256 } from "../sha256"
import { taskWords } from "../steps/task-words"
import type { Flag } from "../storage/columns"
import { bytesOf, inSpan, readPage, spanOf, type PageQuery, type Span } from "../storage/paging"
import { query, type Builder, type Params, type Sql } from "../storage/query"
import { findRequest, NO_PREVIEW, requestOf, type RequestRow } from "./records"

const update = query((db, param: Params<Pick<RequestRow, "key" | "missed">>) =>
  db
    .updateTable("requests")
    .set({ missed: param("missed") })
    .where("key", "=", param("key")),
)

export async function listMissed(
  on: Sql,
  { userId, access }: Caller,
  page: PageQuery,
): Promise<Page<ApprovalRequest>> {
  if (access?.agentIds.length === 0) return { items: [], next: null }
  const missed = (db: Builder, span: Span) =>
    db
      .selectFrom("requests")
      // Written out, not bound, so that the database can use its index of missed requests.
      .where("missed", "=", sql.lit(1 as const))
      .where("userId", "=", userId)
      .where(inSpan("key", span))
      .where((is) =>
        is.exists(
          is
            .selectFrom("agents")
            .innerJoin("hosts", "hosts.id", "agents.hostId")
            .select("agents.key")
            .whereRef("agents.key", "=", "requests.agentKey")
            .where("agents.deleted", "=", 0)
            .where("hosts.paired", "=", 1)
            .$if(!!access, (agents) => agents.where("agents.id", "in", access!.agentIds)),
        ),
      )
      .orderBy("key", span.order)
      .limit(span.limit)
  const { rows, next } = await readPage(
    spanOf(page, "desc"),
    (span) =>
      on.once((db) => missed(db, span).select(["key as place", bytesOf("body").as("size")])),
    (span) =>
      on.once((db) =>
        missed(db, span).select(["status", "outcome", "body", "missed", NO_PREVIEW.as("preview")]),
      ),
  )
  return { items: rows.map(requestOf), next }
}

async function setMissed(tx: Transaction, row: RequestRow, missed: Flag): Promise<ApprovalRequest> {
  const request = requestOf({ ...row, missed })
  if (row.missed === missed) return request
  await tx.sql.run(update, { key: row.key, missed })
  tx.toOwners({ type: "request.updated", request })
  return request
}

async function requireRequest(tx: Transaction, id: string) {
  const row = await findRequest(tx.sql, tx.userId, id)
  return { agent: await tx.agents.owning(row, "request"), row: row! }
}

export async function dismissRequest(tx: Transaction, id: string): Promise<ApprovalRequest> {
  return setMissed(tx, (await requireRequest(tx, id)).row, 0)
}

export async function makeGood(tx: Transaction, hostId: string, id: string): Promise<void> {
  const row = await findRequest(tx.sql, tx.userId, id)
  await tx.agents.owning(row, "request", hostId)
  await setMissed(tx, row!, 0)
}

/** It approves nothing. One request has one message, so a second tap or device sends no other. */
export async function retryRequest(tx: Transaction, id: string) {
  const { row, agent } = await requireRequest(tx, id)
  const messageId = `retry:${sha256(id)}`
  if (!row.missed && !(await findInstruction(tx, messageId))) {
    throw new Refusal("already_decided", "That request is not among the missed ones")
  }
  requireOnline(agent)
  const request = await setMissed(tx, row, 0)
  const text = tryAgainText(request.target, await taskWords(tx.sql, agent.key, request))
  const starts = reportOf(agent).state === "stopped"
  return sendInstruction(tx, agent, { id: messageId, text, starts, retries: id })
}

/** A Try again that did not reach the computer leaves the request waiting. */
export async function missAgain(tx: Transaction, { retries }: InstructionRow): Promise<void> {
  const row = retries && (await findRequest(tx.sql, tx.userId, retries))
  if (row) await setMissed(tx, row, 1)
}
