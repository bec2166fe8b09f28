import { pageQuerySchema, type OutboundMessage } from "@reins/protocol"
import type { Change } from "../change"
import type { Handlers } from "../http/handlers"
import { bytesOf, inSpan, readPage, spanOf, type Span } from "../storage/paging"
import { columns, query, type Builder } from "../storage/query"
import type { Tables } from "../storage/tables"

export type MessageRow = Tables["messages"]
const MUTABLE = ["position", "deliverBy", "takingBack", "body"] as const

const byId = query((db, $: { userId: string; id: string }) =>
  db.selectFrom("messages").selectAll().where("userId", "=", $.userId).where("id", "=", $.id),
)
const store = query((db, $: MessageRow) =>
  db
    .insertInto("messages")
    .values(columns($, ["userId", "id", "agentKey", ...MUTABLE]))
    .onConflict((conflict) => conflict.columns(["userId", "id"]).doUpdateSet(columns($, MUTABLE))),
)

// Few are on their way at any moment, so these are found by deadline and not by account.
const sending = query((db) =>
  db
    .selectFrom("messages")
    .selectAll()
    .where("deliverBy", "is not", null)
    .$narrowType<{ deliverBy: number }>(),
)

export async function listSending({ sql, userId }: Change) {
  return (await sql.all(sending, undefined)).filter((row) => row.userId === userId)
}

export const messageOf = ({ body }: Pick<MessageRow, "body">) => JSON.parse(body) as OutboundMessage

export const findMessage = ({ sql, userId }: Change, id: string) => sql.first(byId, { userId, id })

export function announceMessage(change: Change, message: OutboundMessage): void {
  change.toOwners({
    type: message.state === "sending" ? "message.sending" : "message.ack",
    message,
  })
}

export async function saveMessage(
  change: Change,
  row: Omit<MessageRow, "body">,
  message: OutboundMessage,
) {
  const deliverBy = message.state === "sending" ? row.deliverBy : null
  await change.sql.run(store, { ...row, deliverBy, body: JSON.stringify(message) })
  announceMessage(change, message)
}

export const messageRoutes = {
  "GET /agents/:id/messages": async ({ sql, readAgent, input }) => {
    const agent = await readAgent()
    const sent = (db: Builder, span: Span) =>
      db
        .selectFrom("messages")
        .where("agentKey", "=", agent.key)
        .where(inSpan("position", span))
        .orderBy("position", span.order)
        .limit(span.limit)
    const { rows, next } = await readPage(
      spanOf(input(pageQuerySchema), "desc"),
      (span) =>
        sql.once((db) => sent(db, span).select(["position as place", bytesOf("body").as("size")])),
      (span) => sql.once((db) => sent(db, span).select("body")),
    )
    return { items: rows.map(messageOf), next }
  },
} satisfies Handlers
