import { randomUUID } from "node:crypto"
import {
  AGENT_IS_STOPPED,
  DURATIONS,
  isoTime,
  Refusal,
  type OutboundMessage,
} from "@reins/protocol"
import {
  isStopped,
  nameOf,
  reportOf,
  requireOnline,
  requireUpToDate,
  type AgentRow,
} from "../core/agents"
import type { Transaction } from "../core/transaction"
import { orderFor } from "./orders"
import { announceMessage, findMessage, listSending, messageOf, saveMessage } from "./records"

type Optional = "id" | "source" | "interrupt" | "sentAt" | "attachments" | "questionId" | "starts"

interface Draft extends Partial<Pick<OutboundMessage, Optional>> {
  text: string
  /** The id of the missed request that it tries again. */
  retries?: string
}

async function startsOnTheirWay(tx: Transaction, agent: AgentRow) {
  return (await listSending(tx)).filter(
    (row) => row.agentKey === agent.key && messageOf(row).starts,
  )
}

async function requireStartable(tx: Transaction, agent: AgentRow): Promise<void> {
  const { canStart, state } = reportOf(agent)
  const name = nameOf(agent)
  if (!canStart) throw new Refusal("cannot_start", `${name} can only be started on its computer`)
  requireOnline(agent)
  if (state !== "stopped") throw new Refusal("already_running", `${name} is already running`)
  if ((await startsOnTheirWay(tx, agent)).some(({ deliverBy }) => tx.now < deliverBy)) {
    throw new Refusal("already_running", `${name} is already being started`)
  }
}

function requireListening(agent: AgentRow, { questionId, attachments }: OutboundMessage): void {
  if (attachments) requireUpToDate(agent)
  // The answer to an open question wakes an agent whose run has ended.
  if (questionId && agent.questionCount > 0) return
  const { state, runId } = reportOf(agent)
  if (state === "stopped" || (agent.stopId !== null && isStopped(agent, { runId }))) {
    throw new Refusal("agent_stopped", AGENT_IS_STOPPED)
  }
}

function contentOf(agent: AgentRow, id: string, draft: Draft) {
  const { text, source = "typed", interrupt = false, questionId } = draft
  const attachments = draft.attachments?.length ? draft.attachments : undefined
  return { id, agentId: agent.id, text, source, interrupt, attachments, questionId }
}

/** An instruction, an answer or the task of a Start. Sending an id again retries it if it failed. */
export async function sendMessage(
  tx: Transaction,
  agent: AgentRow,
  draft: Draft,
): Promise<OutboundMessage> {
  const { userId, now, device } = tx
  const { id = randomUUID() } = draft
  const earlier = await findMessage(tx, id)
  if (earlier && earlier.agentKey !== agent.key) {
    throw new Refusal("bad_input", "id: A message to another agent has that id")
  }
  const before = earlier && messageOf(earlier)
  const failed = before?.state === "failed" || now >= (earlier?.deliverBy ?? Infinity)
  if (before && !failed) {
    announceMessage(tx, before)
    return before
  }

  const sentAt = draft.sentAt === undefined ? now : Math.min(now, Date.parse(draft.sentAt))
  const deliverBy = sentAt + DURATIONS.messageAck
  const starts = draft.starts ?? (before?.starts && reportOf(agent).state === "stopped")
  const message: OutboundMessage = {
    // A retry keeps its words: the host may have stored the first attempt under this id.
    ...(before ?? contentOf(agent, id, draft)),
    starts: starts || undefined,
    device,
    state: now < deliverBy ? "sending" : "failed",
    sentAt: isoTime(sentAt),
    ackAt: null,
    readAt: null,
    unreadCause: null,
  }
  if (starts) await requireStartable(tx, agent)
  else requireListening(agent, message)

  const retries = draft.retries ?? null
  const position = ++agent.sendCount
  const row = {
    userId,
    id,
    agentKey: agent.key,
    position,
    deliverBy,
    takingBack: 0,
    retries,
  } as const
  await saveMessage(tx, row, message)
  if (message.state === "failed") return message
  tx.toHost(agent.hostId, orderFor(message, deliverBy))
  tx.wakeAt(deliverBy)
  return message
}

/** After a Stop, a Start that may not have arrived is not sent again. */
export async function cancelStarts(tx: Transaction, agent: AgentRow): Promise<void> {
  for (const row of await startsOnTheirWay(tx, agent)) {
    await saveMessage(tx, row, { ...messageOf(row), state: "failed" })
  }
}

/** An outdated host sends no receipt for a Start, but its new run bears the Start's time. */
export async function confirmStart(tx: Transaction, agent: AgentRow, startedAt: string) {
  for (const row of await startsOnTheirWay(tx, agent)) {
    const [message, at] = [messageOf(row), isoTime(tx.now)]
    if (Date.parse(message.sentAt) !== Date.parse(startedAt)) continue
    await saveMessage(tx, row, { ...message, state: "delivered", ackAt: at, readAt: at })
  }
}
