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
import { reportOf, requireOnline, type AgentRow } from "../agents/records"
import { isStopped } from "../agents/stop"
import type { Change } from "../change"
import { query } from "../storage/query"
import { announceMessage, findMessage, listSending, messageOf, saveMessage } from "./records"

const beingTakenBack = query((db, $: { userId: string }) =>
  db
    .selectFrom("messages")
    .selectAll()
    .where("takingBack", "=", sql.lit(1 as const))
    .where("userId", "=", $.userId),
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

export async function sendMessage(change: Change, frame: Extract<FromPhone, { type: "message" }>) {
  const { userId, now } = change
  const { id = randomUUID(), agentId, text, source = "typed", interrupt = false } = frame
  const agent = await change.agents.require(agentId)
  const earlier = await findMessage(change, id)
  if (earlier && earlier.agentKey !== agent.key)
    throw new Refusal("bad_input", "id: A message to another agent has that id")
  const before = earlier && messageOf(earlier)
  const failed = before?.state === "failed" || now >= (earlier?.deliverBy ?? Infinity)
  if (before && !failed) return announceMessage(change, before)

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
    change,
    { userId, id, agentKey: agent.key, position, deliverBy, takingBack: 0 },
    message,
  )
  if (message.state === "failed") return
  change.toHost(agent.hostId, instructionOrder(message, deliverBy))
  change.wakeAt(deliverBy)
}

async function requireUnread(change: Change, id: string) {
  const row = await findMessage(change, id)
  const agent = await change.agents.owning(row, "message")
  const message = messageOf(row!)
  if (message.readAt) throw new Refusal("already_read", "The agent has already read it")
  return { row: row!, agent, message }
}

/** Never kept for later, when it would cancel some other action. */
export async function interruptFor(change: Change, id: string): Promise<void> {
  const { row, agent, message } = await requireUnread(change, id)
  if (message.state === "failed" || message.unreadCause) {
    throw new Refusal("bad_input", "That message is not waiting to be read")
  }
  requireOnline(agent)
  await saveMessage(change, row, { ...message, interrupt: true })
  change.toHost(agent.hostId, { type: "instruction.interrupt", agentId: agent.id, id })
}

/** Once a message is delivered, only the host's receipt says whether this came in time. */
export async function takeBack(change: Change, id: string): Promise<void> {
  const { row, agent, message } = await requireUnread(change, id)
  if (message.unreadCause) return announceMessage(change, message)
  const undelivered = message.state === "failed" || (message.state === "sending" && !agent.link)
  const withdrawn = undelivered && ({ state: "failed", unreadCause: "taken_back" } as const)
  await saveMessage(change, { ...row, takingBack: 1 }, { ...message, ...withdrawn })
  change.toHost(agent.hostId, { type: "instruction.takeBack", agentId: agent.id, id })
}

/** What is still within its 15 seconds, in the order sent, and the take-backs not yet answered. */
export async function missedInstructions(change: Change, agents: AgentRow[]): Promise<HostOrder[]> {
  const isTheirs = (row: { agentKey: number }) => agents.some(({ key }) => key === row.agentKey)
  const waiting = (await listSending(change)).filter(isTheirs)
  const orders = waiting
    .filter((row) => !row.takingBack && change.now < row.deliverBy)
    .sort((a, b) => a.position - b.position)
    .map((row) => instructionOrder(messageOf(row), row.deliverBy))
  for (const row of (await change.sql.all(beingTakenBack, change)).filter(isTheirs)) {
    const message = messageOf(row)
    orders.push({ type: "instruction.takeBack", agentId: message.agentId, id: row.id })
    // A host sends no receipt for a message that it never had, so it is told of those only once.
    if (message.state === "failed") await saveMessage(change, { ...row, takingBack: 0 }, message)
  }
  return orders
}
