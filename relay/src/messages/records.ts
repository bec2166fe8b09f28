import type { OutboundMessage } from "@reins/protocol"
import type { Transaction } from "../core/transaction"
import { columns, query, type Params } from "../storage/query"
import type { Tables } from "../storage/tables"

export type MessageRow = Tables["messages"]
const MUTABLE = ["position", "deliverBy", "takingBack", "retries", "body"] as const

const byId = query((db, param: Params<{ userId: string; id: string }>) =>
  db
    .selectFrom("messages")
    .selectAll()
    .where("userId", "=", param("userId"))
    .where("id", "=", param("id")),
)
const store = query((db, param: Params<MessageRow>) =>
  db
    .insertInto("messages")
    .values(columns(param, ["userId", "id", "agentKey", ...MUTABLE]))
    .onConflict((conflict) =>
      conflict.columns(["userId", "id"]).doUpdateSet(columns(param, MUTABLE)),
    ),
)

// Few are on their way at any moment, so these are found by deadline and not by account.
const sending = query((db) =>
  db
    .selectFrom("messages")
    .selectAll()
    .where("deliverBy", "is not", null)
    .$narrowType<{ deliverBy: number }>(),
)

export async function listSending({ sql, userId }: Transaction) {
  return (await sql.all(sending, undefined)).filter((row) => row.userId === userId)
}

export const messageOf = ({ body }: Pick<MessageRow, "body">) => JSON.parse(body) as OutboundMessage

export const findMessage = ({ sql, userId }: Transaction, id: string) =>
  sql.first(byId, { userId, id })

export function announceMessage(tx: Transaction, message: OutboundMessage): void {
  tx.toOwners({
    type: message.state === "sending" ? "message.sending" : "message.ack",
    message,
  })
}

export async function saveMessage(
  tx: Transaction,
  row: Omit<MessageRow, "body">,
  message: OutboundMessage,
) {
  const deliverBy = message.state === "sending" ? row.deliverBy : null
  await tx.sql.run(store, { ...row, deliverBy, body: JSON.stringify(message) })
  announceMessage(tx, message)
}
