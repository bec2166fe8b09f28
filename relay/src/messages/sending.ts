import { randomUUID } from "node:crypto"
import {
  AGENT_IS_STOPPED,
  DURATIONS,
  isoTime,
  Refusal,
  type FromPhone,
  type HostOrder,
  type OutboundMessage,
} from "@reins/protocol"
import { sql } from "kysely"
import { isStopped, reportOf, requireOnline, type AgentRow } from "../core/agents"
import type { Transaction } from "../core/transaction"
import { query, type Params } from "../storage/query"
import { announceMessage, findMessage, listSending, messageOf, saveMessage } from "./records"

const beingTakenBack = query((db, param: Params<{ userId: string }>) =>
  db
    .selectFrom("messages")
    .selectAll()
    .where("takingBack", "=", sql.lit(1 as const))
    .where("userId", "=", param("userId")),
)

function instructionOrder(
  { id, agentId, text, interrupt }: OutboundMessage,
  deliverBy: number,
): HostOrder {
  return {
    type: "instruction",
    instruction: { id, agentId, text, interrupt, deliverBy: isoTime(deliverBy) },
  }
}

export async function sendMessage(tx: Transaction, frame: Extract<FromPhone, { type: "message" }>) {
  const { userId, now } = tx
  const { id = randomUUID(), agentId, text, source = "typed", interrupt = false } = frame
  const agent = await tx.agents.require(agentId)
  const earlier = await findMessage(tx, id)
  if (earlier && earlier.agentKey !== agent.key)
    throw new Refusal("bad_input", "id: A message to another agent has that id")
  const before = earlier && messageOf(earlier)
  const failed = before?.state === "failed" || now >= (earlier?.deliverBy ?? Infinity)
  if (before && !failed) return announceMessage(tx, before)

  const { state, runId } = reportOf(agent)
  if (state === "stopped" || (agent.stopId !== null && isStopped(agent, { runId }))) {
    throw new Refusal("agent_stopped", AGENT_IS_STOPPED)
  }

  const sentAt = frame.sentAt === undefined ? now : Math.min(now, Date.parse(frame.sentAt))
  const deliverBy = sentAt + DURATIONS.messageAck
  // A retry keeps its words: the host may have stored the first attempt under this id.
  const message: OutboundMessage = {
    ...(before ?? { id, agentId, text, source, interrupt }),
    state: now < deliverBy ? "sending" : "failed",
    sentAt: isoTime(sentAt),
    ackAt: null,
    readAt: null,
    unreadCause: null,
  }
  const position = ++agent.sendCount
  await saveMessage(
    tx,
    { userId, id, agentKey: agent.key, position, deliverBy, takingBack: 0, retries: null },
    message,
  )
  if (message.state === "failed") return
  tx.toHost(agent.hostId, instructionOrder(message, deliverBy))
  tx.wakeAt(deliverBy)
}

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

/** What is still within its 15 seconds, in the order sent, and the take-backs not yet answered. */
export async function missedInstructions(
  tx: Transaction,
  agents: AgentRow[],
): Promise<HostOrder[]> {
  const isTheirs = (row: { agentKey: number }) => agents.some(({ key }) => key === row.agentKey)
  const waiting = (await listSending(tx)).filter(isTheirs)
  const orders = waiting
    .filter((row) => !row.takingBack && tx.now < row.deliverBy)
    .sort((a, b) => a.position - b.position)
    .map((row) => instructionOrder(messageOf(row), row.deliverBy))
  for (const row of (await tx.sql.all(beingTakenBack, tx)).filter(isTheirs)) {
    const message = messageOf(row)
    orders.push({ type: "instruction.takeBack", agentId: message.agentId, id: row.id })
    // A host sends no receipt for a message that it never had, so it is told of those only once.
    if (message.state === "failed") await saveMessage(tx, { ...row, takingBack: 0 }, message)
  }
  return orders
}
