import {
  AGENT_IS_STOPPED,
  DURATIONS,
  isoTime,
  messageTextSchema,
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
export const isOpen = (message: OutboundMessage) => !message.readAt && !message.unreadCause

const held = (id: string) => useInstructions.getState().byId[id]
const newestFirst = (byId: ById<SentInstruction>) =>
  Object.values(byId)
    .reverse()
    .sort((a, b) => Date.parse(b.sentAt) - Date.parse(a.sentAt))
const deadlineOf = ({ sentAt }: OutboundMessage) => Date.parse(sentAt) + DURATIONS.messageAck

/** For each load under way: the messages that changed since it began, and so are newer here. */
const loads = new Set<Set<string>>()

function put(messages: SentInstruction[]): void {
  if (messages.length === 0) return
  for (const changed of loads) for (const { id } of messages) changed.add(id)
  const closed: ById<number> = {}
  const kept = newestFirst({ ...useInstructions.getState().byId, ...indexById(messages) }).filter(
    (one) => isOpen(one) || (closed[one.agentId] = (closed[one.agentId] ?? 0) + 1) <= RECENT,
  )
  useInstructions.setState({ byId: indexById(kept.reverse()) })
}

const fromRelay = (message: OutboundMessage): SentInstruction =>
  isOpen(message) && held(message.id)?.takingBack ? { ...message, takingBack: true } : message

function transmit(message: OutboundMessage): boolean {
  const { id, agentId, text, source, interrupt, sentAt, attachments } = message
  const fields = { id, agentId, text, source, interrupt, sentAt, attachments }
  return relayLink.send({ type: "message", ...fields })
}

function attempt(message: Omit<OutboundMessage, "state" | "sentAt">): Outcome<OutboundMessage> {
  const status = statusOf(useAgents.getState(), message.agentId)
  if (status === "stopped" || status === "stopping") {
    return refused({ code: "agent_stopped", message: AGENT_IS_STOPPED })
  }
  const sending = { ...message, state: "sending" as const, sentAt: isoTime(relayClock.now()) }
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
  const checked = messageTextSchema.safeParse(text)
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
  const message = held(id)
  if (message?.state !== "failed") return { ok: true, data: message }
  const { refusal: _, ...again } = message
  return attempt(again)
}

/** For a message that goes by a route: holds the answer, unless a frame has brought a later word. */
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
  const message = held(id)
  if (outcome.ok && message && isOpen(message)) put([{ ...message, takingBack: true }])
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
      .filter((message) => !changed.has(message.id))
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

/** The relay fails a message too, but a phone that has lost its link would never hear of it. */
function watchDeadlines(): void {
  clearTimeout(deadline)
  const wait = Math.min(...onTheirWay().map(deadlineOf)) - relayClock.now()
  if (wait === Infinity) return
  deadline = setTimeout(() => {
    const overdue = onTheirWay().filter((message) => deadlineOf(message) <= relayClock.now())
    const failed = indexById(overdue.map((message) => ({ ...message, state: "failed" as const })))
    // Not through `put`: this is a guess, and a load under way knows better.
    useInstructions.setState(({ byId }) => ({ byId: { ...byId, ...failed } }))
  }, wait)
}
useInstructions.subscribe(watchDeadlines)

function messageIn(frame: ToPhone): SentInstruction | undefined {
  if (frame.type === "message.sending" || frame.type === "message.ack") {
    return fromRelay(frame.message)
  }
  if (frame.type !== "error") return undefined
  const message = held(frame.messageId ?? "")
  if (message?.state !== "sending") return undefined
  return { ...message, state: "failed", refusal: frame.message }
}

relayLink.onBatch((frames) => put(frames.flatMap((frame) => messageIn(frame) ?? [])))

relayLink.onConnected(() => {
  // With their first `sentAt`, so a reconnection never extends the 15 seconds.
  for (const message of onTheirWay()) {
    // A task or an answer is known here only from the relay, which therefore has it.
    const byRoute = message.starts || message.questionId
    if (!byRoute && deadlineOf(message) > relayClock.now()) transmit(message)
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
