import { Refusal } from "@reins/protocol"
import { requireOnline } from "../core/agents"
import type { Transaction } from "../core/transaction"
import { announceMessage, findMessage, messageOf, saveMessage } from "./records"

async function requireUnread(tx: Transaction, id: string) {
  const row = await findMessage(tx, id)
  const agent = await tx.agents.owning(row, "message")
  const message = messageOf(row!)
  if (message.readAt) throw new Refusal("already_read", "The agent has already read it")
  return { row: row!, agent, message }
}

/** Never kept for later, when it would cancel some other action. */
export async function interruptFor(tx: Transaction, id: string): Promise<void> {
  const { row, agent, message } = await requireUnread(tx, id)
  if (message.state === "failed" || message.unreadCause) {
    throw new Refusal("bad_input", "That message is not waiting to be read")
  }
  requireOnline(agent)
  await saveMessage(tx, row, { ...message, interrupt: true })
  tx.toHost(agent.hostId, { type: "instruction.interrupt", agentId: agent.id, id })
}

/** Once a message is delivered, only the host's receipt says whether this came in time. */
export async function takeBack(tx: Transaction, id: string): Promise<void> {
  const { row, agent, message } = await requireUnread(tx, id)
  if (message.unreadCause) return announceMessage(tx, message)
  const undelivered = message.state === "failed" || (message.state === "sending" && !agent.link)
  const withdrawn = undelivered && ({ state: "failed", unreadCause: "taken_back" } as const)
  await saveMessage(tx, { ...row, takingBack: 1 }, { ...message, ...withdrawn })
  tx.toHost(agent.hostId, { type: "instruction.takeBack", agentId: agent.id, id })
}
