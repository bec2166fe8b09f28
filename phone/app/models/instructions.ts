import {
  AGENT_IS_STOPPED,
  DURATIONS,
  isoTime,
  instructionTextSchema,
  type OutboundMessage,
  type ToPhone,
} from "@reins/protocol"
import { randomUUID } from "expo-crypto"
import { create } from "zustand"
import { callRelay, refused, type Outcome } from "@/services/api"
import { noAnswer } from "@/services/api/outcome"
import { relayClock, relayLink } from "@/services/socket"
import { flushCache, keepOffline, takeWithin } from "@/services/storage/offlineCache"
import { indexById, keepWhere, without, type ById } from "@/utils/records"
import { onAgentGone } from "./agentGone"
import { statusOf, useAgents } from "./agents"

/** For each agent: how many are fetched, and how many closed ones are held. */
const RECENT = 100

export interface SentInstruction extends OutboundMessage {
  /** The relay's words, when it refused the latest attempt. */
  refusal?: string
  /** Asked for on this device, and not yet answered by the host. */
  takingBack?: boolean
}

export const useInstructions = create<{ byId: ById<SentInstruction> }>(() => ({ byId: {} }))

/** Neither read nor withdrawn, so the owner can still act on it. */
export const isOpen = (instruction: OutboundMessage) =>
  !instruction.readAt && !instruction.unreadCause

const held = (id: string) => useInstructions.getState().byId[id]
const newestFirst = (byId: ById<SentInstruction>) =>
  Object.values(byId)
    .reverse()
    .sort((a, b) => Date.parse(b.sentAt) - Date.parse(a.sentAt))
const deadlineOf = ({ sentAt }: OutboundMessage) => Date.parse(sentAt) + DURATIONS.instructionAck

/** For each load under way: the instructions that changed since it began, and so are newer here. */
const loads = new Set<Set<string>>()

function put(instructions: SentInstruction[]): void {
  if (instructions.length === 0) return
  for (const changed of loads) for (const { id } of instructions) changed.add(id)
  const closed: ById<number> = {}
  const kept = newestFirst({
    ...useInstructions.getState().byId,
    ...indexById(instructions),
  }).filter(
    (one) => isOpen(one) || (closed[one.agentId] = (closed[one.agentId] ?? 0) + 1) <= RECENT,
  )
  useInstructions.setState({ byId: indexById(kept.reverse()) })
}

const fromRelay = (instruction: OutboundMessage): SentInstruction =>
  isOpen(instruction) && held(instruction.id)?.takingBack
    ? { ...instruction, takingBack: true }
    : instruction

function transmit(instruction: OutboundMessage): boolean {
  const { id, agentId, text, source, interrupt, sentAt, attachments } = instruction
  const fields = { id, agentId, text, source, interrupt, sentAt, attachments }
  return relayLink.send({ type: "message", ...fields })
}

function attempt(instruction: Omit<OutboundMessage, "state" | "sentAt">): Outcome<OutboundMessage> {
  const status = statusOf(useAgents.getState(), instruction.agentId)
  if (status === "stopped" || status === "stopping") {
    return refused({ code: "agent_stopped", message: AGENT_IS_STOPPED })
  }
  const sending = { ...instruction, state: "sending" as const, sentAt: isoTime(relayClock.now()) }
  if (!transmit(sending)) return noAnswer("unreachable")
  put([sending])
  // If the app ends now, its next start must still know to ask what became of this.
  void flushCache()
  return { ok: true, data: sending }
}

/** Answers at once, and never queues. Follow the receipts by id in `useInstructions`. */
export function sendInstruction(
  agentId: string,
  text: string,
  {
    source = "typed",
    interrupt = false,
    attachments,
  }: Partial<Pick<OutboundMessage, "source" | "interrupt" | "attachments">> = {},
): Outcome<OutboundMessage> {
  const checked = instructionTextSchema.safeParse(text)
  if (!checked.success) {
    return refused({ code: "bad_input", message: checked.error.issues[0]?.message ?? "" })
  }
  const receipts = { ackAt: null, readAt: null, unreadCause: null }
  return attempt({
    id: randomUUID(),
    agentId,
    text: checked.data,
    source,
    interrupt,
    attachments,
    ...receipts,
  })
}

/** Under the same id, so it is read once even if the first attempt did arrive. */
export function retryInstruction(id: string): Outcome<unknown> {
  const instruction = held(id)
  if (instruction?.state !== "failed") return { ok: true, data: instruction }
  const { refusal: _, ...again } = instruction
  return attempt(again)
}

/** For an instruction that goes by a route: holds the answer, unless a frame has brought a later word. */
export async function followInstruction(
  id: string,
  send: () => Promise<Outcome<OutboundMessage>>,
): Promise<Outcome<OutboundMessage>> {
  const changed = new Set<string>()
  loads.add(changed)
  const outcome = await send()
  loads.delete(changed)
  if (outcome.ok && !changed.has(id)) put([outcome.data])
  return outcome
}

function amend(type: "message.interrupt" | "message.takeBack", id: string) {
  return relayLink.confirm<OutboundMessage>({ type, id }, (frame) => {
    if (frame.type === "error" && frame.messageId === id) return refused(frame)
    if (!("message" in frame) || frame.type === "error" || frame.message.id !== id) return undefined
    return { ok: true, data: frame.message }
  })
}

export const interruptWith = (id: string) => amend("message.interrupt", id)

export async function takeBackInstruction(id: string): Promise<Outcome<unknown>> {
  const outcome = await amend("message.takeBack", id)
  const instruction = held(id)
  if (outcome.ok && instruction && isOpen(instruction)) put([{ ...instruction, takingBack: true }])
  if (outcome.ok || outcome.problem.code !== "not_found") return outcome
  // It never reached the relay, so this device holds the only copy.
  useInstructions.setState(({ byId }) => ({ byId: without(byId, id) }))
  return { ok: true, data: undefined }
}

export async function loadInstructions(id: string): Promise<void> {
  const changed = new Set<string>()
  loads.add(changed)
  const page = await callRelay("GET /agents/:id/messages", { id, input: { limit: RECENT } })
  loads.delete(changed)
  if (!page.ok) return
  const { items, next } = page.data
  put(
    items
      .filter((instruction) => !changed.has(instruction.id))
      .map(fromRelay)
      .reverse(),
  )
  if (!next) return
  // One that has slipped off the page would keep an old receipt for good.
  const listed = indexById(items)
  const current = (one: SentInstruction) =>
    one.agentId !== id || one.state === "failed" || one.id in listed || changed.has(one.id)
  useInstructions.setState(({ byId }) => ({ byId: keepWhere(byId, current) }))
}

/** Not a note, which waits for its computer as its denial does. */
const onTheirWay = () =>
  Object.values(useInstructions.getState().byId).filter(
    ({ state, requestId }) => state === "sending" && !requestId,
  )

let deadline: ReturnType<typeof setTimeout> | undefined

/** The relay fails an instruction too, but a phone that has lost its link would never hear of it. */
function watchDeadlines(): void {
  clearTimeout(deadline)
  const wait = Math.min(...onTheirWay().map(deadlineOf)) - relayClock.now()
  if (wait === Infinity) return
  deadline = setTimeout(() => {
    const overdue = onTheirWay().filter(
      (instruction) => deadlineOf(instruction) <= relayClock.now(),
    )
    const failed = indexById(
      overdue.map((instruction) => ({ ...instruction, state: "failed" as const })),
    )
    // Not through `put`: this is a guess, and a load under way knows better.
    useInstructions.setState(({ byId }) => ({ byId: { ...byId, ...failed } }))
  }, wait)
}
useInstructions.subscribe(watchDeadlines)

function instructionIn(frame: ToPhone): SentInstruction | undefined {
  if (frame.type === "message.sending" || frame.type === "message.ack") {
    return fromRelay(frame.message)
  }
  if (frame.type !== "error") return undefined
  const instruction = held(frame.messageId ?? "")
  if (instruction?.state !== "sending") return undefined
  return { ...instruction, state: "failed", refusal: frame.message }
}

relayLink.onBatch((frames) => put(frames.flatMap((frame) => instructionIn(frame) ?? [])))

relayLink.onConnected(() => {
  // With their first `sentAt`, so a reconnection never extends the 15 seconds.
  for (const instruction of onTheirWay()) {
    // A task or an answer is known here only from the relay, which therefore has it.
    const byRoute = instruction.starts || instruction.questionId
    if (!byRoute && deadlineOf(instruction) > relayClock.now()) transmit(instruction)
  }
  const open = Object.values(useInstructions.getState().byId).filter(isOpen)
  new Set(open.map(({ agentId }) => agentId)).forEach((id) => void loadInstructions(id))
})

keepOffline("instructions", useInstructions, ({ byId }) => {
  const unread = newestFirst(byId).filter(({ readAt }) => !readAt)
  return { byId: indexById(takeWithin(unread).reverse()) }
})

onAgentGone((id) =>
  useInstructions.setState(({ byId }) => ({ byId: keepWhere(byId, (one) => one.agentId !== id) })),
)
