import type { OutboundMessage } from "@reins/protocol"
import type { Transaction } from "../core/transaction"
import { columns, query, type Params } from "../storage/query"
import type { Tables } from "../storage/tables"

export type InstructionRow = Tables["instructions"]
const MUTABLE = ["position", "deliverBy", "takingBack", "retries", "body"] as const

const byId = query((db, param: Params<{ userId: string; id: string }>) =>
  db
    .selectFrom("instructions")
    .selectAll()
    .where("userId", "=", param("userId"))
    .where("id", "=", param("id")),
)
const store = query((db, param: Params<InstructionRow>) =>
  db
    .insertInto("instructions")
    .values(columns(param, ["userId", "id", "agentKey", ...MUTABLE]))
    .onConflict((conflict) =>
      conflict.columns(["userId", "id"]).doUpdateSet(columns(param, MUTABLE)),
    ),
)

// Few are on their way at any moment, so these are found by deadline and not by account.
const sending = query((db) =>
  db
    .selectFrom("instructions")
    .selectAll()
    .where("deliverBy", "is not", null)
    .$narrowType<{ deliverBy: number }>(),
)

export async function listSending({ sql, userId }: Transaction) {
  return (await sql.all(sending, undefined)).filter((row) => row.userId === userId)
}

export const instructionOf = ({ body }: Pick<InstructionRow, "body">) =>
  JSON.parse(body) as OutboundMessage

export const findInstruction = ({ sql, userId }: Transaction, id: string) =>
  sql.first(byId, { userId, id })

export function announceInstruction(tx: Transaction, instruction: OutboundMessage): void {
  tx.toOwners({
    type: instruction.state === "sending" ? "message.sending" : "message.ack",
    message: instruction,
  })
}

export async function saveInstruction(
  tx: Transaction,
  row: Omit<InstructionRow, "body">,
  instruction: OutboundMessage,
) {
  const deliverBy = instruction.state === "sending" ? row.deliverBy : null
  await tx.sql.run(store, { ...row, deliverBy, body: JSON.stringify(instruction) })
  announceInstruction(tx, instruction)
}
