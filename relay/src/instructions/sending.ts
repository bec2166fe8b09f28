import { randomUUID } from "node:crypto"
import {
  AGENT_IS_STOPPED,
  DURATIONS,
  isoTime,
  Refusal,
  type OutboundMessage,
} from "@reins/protocol"
import { isStopped, nameOf, reportOf, requireOnline, type AgentRow } from "../core/agents"
import type { Transaction } from "../core/transaction"
import { orderFor } from "./orders"
import {
  announceInstruction,
  findInstruction,
  listSending,
  instructionOf,
  saveInstruction,
} from "./records"

type Optional =
  "id" | "source" | "interrupt" | "sentAt" | "attachments" | "questionId" | "requestId" | "starts"

interface Draft extends Partial<Pick<OutboundMessage, Optional>> {
  text: string
  /** The id of the missed request that it tries again. */
  retries?: string
  /** It waits for an offline host until then, if that is past its 15 seconds. */
  waitsUntil?: number
}

async function startsOnTheirWay(tx: Transaction, agent: AgentRow) {
  return (await listSending(tx)).filter(
    (row) => row.agentKey === agent.key && instructionOf(row).starts,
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

function requireListening(agent: AgentRow, { questionId }: OutboundMessage): void {
  // The answer to an open question wakes an agent whose run has ended.
  if (questionId && agent.questionCount > 0) return
  const { state, runId } = reportOf(agent)
  if (state === "stopped" || (agent.stopId !== null && isStopped(agent, { runId }))) {
    throw new Refusal("agent_stopped", AGENT_IS_STOPPED)
  }
}

function contentOf(agent: AgentRow, id: string, draft: Draft) {
  const { text, source = "typed", interrupt = false, questionId, requestId } = draft
  const attachments = draft.attachments?.length ? draft.attachments : undefined
  return { id, agentId: agent.id, text, source, interrupt, attachments, questionId, requestId }
}

/** The one way for the owner's words to an agent. Sending an id again retries it if it failed. */
export async function sendInstruction(
  tx: Transaction,
  agent: AgentRow,
  draft: Draft,
): Promise<OutboundMessage> {
  const { userId, now, device } = tx
  const { id = randomUUID() } = draft
  const earlier = await findInstruction(tx, id)
  if (earlier && earlier.agentKey !== agent.key) {
    throw new Refusal("bad_input", "id: A message to another agent has that id")
  }
  const before = earlier && instructionOf(earlier)
  const failed = before?.state === "failed" || now >= (earlier?.deliverBy ?? Infinity)
  if (before && !failed) {
    announceInstruction(tx, before)
    return before
  }

  const sentAt = draft.sentAt === undefined ? now : Math.min(now, Date.parse(draft.sentAt))
  const deliverBy = Math.max(sentAt + DURATIONS.instructionAck, draft.waitsUntil ?? 0)
  const starts = draft.starts ?? (before?.starts && reportOf(agent).state === "stopped")
  const instruction: OutboundMessage = {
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
  // A denial stands even if its run has just ended, and the note then gets that receipt.
  else if (!draft.requestId) requireListening(agent, instruction)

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
  await saveInstruction(tx, row, instruction)
  if (instruction.state === "failed") return instruction
  tx.toHost(agent.hostId, orderFor(instruction, deliverBy))
  tx.wakeAt(deliverBy)
  return instruction
}

/** After a Stop, a Start or a note that may not have arrived is not sent again. */
export async function cancelUnsent(tx: Transaction, agent: AgentRow): Promise<void> {
  for (const row of await listSending(tx)) {
    const instruction = instructionOf(row)
    if (row.agentKey !== agent.key || !(instruction.starts || instruction.requestId)) continue
    await saveInstruction(tx, row, { ...instruction, state: "failed" })
  }
}
