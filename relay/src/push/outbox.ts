import { randomUUID } from "node:crypto"
import { DURATIONS, needsAnswer, type Notice } from "@reins/protocol"
import type { Deadline } from "../core/deadline"
import { createRelay } from "../core/relay"
import type { Transaction } from "../core/transaction"
import { logFailure } from "../log"
import { columns, query, type Params } from "../storage/query"
import type { Tables } from "../storage/tables"
import { POST_TIMEOUT_MS, type PostFailure } from "./post"
import { noteOutcome, recipientsOf, send, wants, type Recipient } from "./recipients"

type NoticeRow = Tables["notices"]

/** An app on screen shows a notice itself. By then one that has lost its network is found out. */
const HOLD_MS = DURATIONS.silence
/** If the relay that is sending dies, it or another tries again after this. */
const CLAIM_MS = POST_TIMEOUT_MS + 4000
const LONGEST_WAIT_MS = { request: 30_000, other: 5 * 60_000 }

const STATE = ["dueAt", "attempts", "shown", "heldSince"] as const
const FIXED = ["id", "userId", "deviceId", "tag", "agentId", "body", "expiresAt"] as const

const store = query((db, param: Params<NoticeRow>) =>
  db
    .insertInto("notices")
    .values(columns(param, [...FIXED, ...STATE]))
    .onConflict((conflict) => conflict.column("id").doUpdateSet(columns(param, STATE))),
)
const remove = query((db, param: Params<{ id: string }>) =>
  db.deleteFrom("notices").where("id", "=", param("id")),
)
const withTag = query((db, param: Params<{ userId: string; tag: string }>) =>
  db
    .selectFrom("notices")
    .selectAll()
    .where("userId", "=", param("userId"))
    .where("tag", "=", param("tag")),
)

/** By id. A clock that jumps, as after sleep, must not send these a second time. */
const onTheirWay = new Set<string>()

const noticeOf = ({ body }: NoticeRow) => JSON.parse(body) as Notice

async function schedule(tx: Transaction, row: NoticeRow): Promise<void> {
  await tx.sql.run(store, row)
  if (row.dueAt !== null) tx.wakeAt(row.dueAt)
}

async function settle(tx: Transaction, row: NoticeRow, failure?: PostFailure): Promise<void> {
  const sameTag = await tx.sql.all(withTag, row)
  const stored = sameTag.find(({ deviceId }) => deviceId === row.deviceId)
  if (!stored) return
  // Its successor has waited for it, so as not to overtake it.
  if (stored.id !== row.id) {
    if (stored.attempts === 0 && stored.heldSince === null)
      await schedule(tx, { ...stored, dueAt: tx.now })
    return
  }
  const notice = noticeOf(row)
  if (failure?.isFinal) await tx.sql.run(remove, row)
  else if (failure) {
    const longest = LONGEST_WAIT_MS[notice.request ? "request" : "other"]
    const wait = Math.max(failure.retryAfterMs, Math.min(1000 * 2 ** row.attempts, longest))
    // One that got no answer may have arrived all the same.
    const shown = failure.status === undefined ? stored.shown : row.shown
    await schedule(tx, { ...stored, shown, dueAt: Math.min(tx.now + wait, row.expiresAt) })
  } else if (needsAnswer(notice)) await schedule(tx, { ...stored, dueAt: null })
  else await tx.sql.run(remove, row)
}

/** Claims the notice for this relay, and sends it once that is stored. */
async function dispatch(tx: Transaction, row: NoticeRow, recipient: Recipient): Promise<void> {
  const claim = { dueAt: tx.now + CLAIM_MS, attempts: row.attempts + 1, heldSince: null }
  await schedule(tx, { ...row, ...claim, shown: 1 })
  if (onTheirWay.has(row.id)) return
  const relay = createRelay(tx.relay)
  const attempt = async () => {
    onTheirWay.add(row.id)
    const failure = await send(relay, recipient, noticeOf(row), row.expiresAt)
    if (failure && !recipient.subscription && row.attempts === 0) {
      logFailure("Posting to REINS_PUSH_URL", new Error(`it ${failure.message}`))
    }
    await relay.write(row.userId, async (later) => {
      await noteOutcome(later, recipient, failure)
      await settle(later, row, failure)
    })
  }
  tx.onDelivered(() =>
    relay.tasks.run("Sending a notice", () => attempt().finally(() => onTheirWay.delete(row.id))),
  )
}

function newRow(tx: Transaction, deviceId: string | null, notice: Notice, expiresAt: number) {
  const { tag, agentId = null } = notice
  const body = JSON.stringify(notice)
  const state = { dueAt: tx.now, attempts: 0, shown: 0, heldSince: null } as const
  return { id: randomUUID(), userId: tx.userId, deviceId, tag, agentId, body, expiresAt, ...state }
}

/** Sends it to all that want it, and tries again until `expiresAt`. `write` is called only then. */
export async function notify(
  tx: Transaction,
  write: () => Notice | Promise<Notice>,
  expiresAt: number,
) {
  const recipients = await recipientsOf(tx)
  if (recipients.length === 0) return
  const notice = await write()
  const earlier = await tx.sql.all(withTag, { userId: tx.userId, tag: notice.tag })
  for (const recipient of recipients.filter((one) => wants(one, notice))) {
    const { deviceId } = recipient
    for (const old of earlier) if (old.deviceId === deviceId) await tx.sql.run(remove, old)
    const row = newRow(tx, deviceId, notice, expiresAt)
    if (tx.relay.hub.looking.isLooking(tx.userId, deviceId)) {
      await schedule(tx, { ...row, dueAt: tx.now + HOLD_MS, heldSince: Date.now() })
    } else await dispatch(tx, row, recipient)
  }
}

/** Drops the notices with this tag. Where one may be on a screen, `last` is sent in its place. */
export async function withdraw(tx: Transaction, last: Notice, expiresAt: number): Promise<void> {
  for (const row of await tx.sql.all(withTag, { userId: tx.userId, tag: last.tag })) {
    await tx.sql.run(remove, row)
    // The device that answered withdraws its own.
    if (!row.shown || row.deviceId === tx.device?.id) continue
    const dueAt = row.dueAt ?? tx.now
    await schedule(tx, { ...newRow(tx, row.deviceId, last, expiresAt), dueAt })
  }
}

function wasSeen(tx: Transaction, row: NoticeRow): boolean {
  const { deviceId, heldSince } = row
  if (deviceId === null || heldSince === null || needsAnswer(noticeOf(row))) return false
  return tx.relay.hub.looking.hasLookedSince(tx.userId, deviceId, heldSince)
}

export const noticeDeadline: Deadline = {
  earliest: query((db) =>
    db
      .selectFrom("notices")
      .select(["userId", "dueAt as at"])
      .where("dueAt", "is not", null)
      .orderBy("dueAt")
      .limit(1),
  ),
  async settle(tx) {
    const due = await tx.sql.once((db) =>
      db
        .selectFrom("notices")
        .selectAll()
        .where("userId", "=", tx.userId)
        .where("dueAt", "<=", tx.now),
    )
    const recipients = due.length > 0 ? await recipientsOf(tx) : []
    for (const row of due) {
      const recipient = recipients.find(({ deviceId }) => deviceId === row.deviceId)
      const wanted = recipient && tx.now < row.expiresAt && wants(recipient, noticeOf(row))
      if (wanted && !wasSeen(tx, row)) await dispatch(tx, row, recipient)
      else await tx.sql.run(remove, row)
    }
  },
}
