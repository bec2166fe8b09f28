import { DURATIONS, Refusal, type FromHost } from "@reins/protocol"
import { sendToRelay, type Answer } from "../core/inquiries"
import type { Relay } from "../core/relay"
import type { LiveEvent } from "../storage/events"
import type { Wire } from "./wire"

type CallEvent = Extract<LiveEvent, { type: "call" }>
export type Reply = Extract<FromHost, { type: "reply" }>

/** A Stop never has more pieces of files than this before it on the socket. */
const LARGE_AT_ONCE = 2
const CALLS_AT_ONCE = 64

/** The owner's calls to one host's socket, from when they arrive until it replies. */
export class HostCalls {
  private readonly sent = new Map<string, { relayId: string; large: boolean; deliverBy: number }>()
  private waiting: CallEvent[] = []

  constructor(
    private readonly relay: Relay,
    private readonly userId: string,
    private readonly wire: Wire,
  ) {}

  begin(call: CallEvent): void {
    this.advance()
    if (this.waiting.length + this.unanswered().length >= CALLS_AT_ONCE) {
      const message = `A computer takes at most ${CALLS_AT_ONCE} calls at once. Try again.`
      return this.answer(call, { error: { code: "rate_limited", message } })
    }
    if (!call.large) return this.send(call)
    this.waiting.push(call)
    this.advance()
  }

  reply({ callId, output, error }: Reply): void {
    const call = this.sent.get(callId)
    if (!call) throw new Refusal("not_found", "No such call")
    this.sent.delete(callId)
    this.answer({ id: callId, relayId: call.relayId }, { output, error })
    this.advance()
  }

  /** Sends what can go now, and forgets what nobody waits for any more. */
  advance(): void {
    const now = this.relay.clock.now()
    for (const [id, { deliverBy }] of this.sent)
      if (now > deliverBy + DURATIONS.undo) this.sent.delete(id)
    this.waiting = this.waiting.filter(({ deliverBy }) => now < deliverBy)
    while (
      this.unanswered().filter(({ large }) => large).length < LARGE_AT_ONCE &&
      !this.wire.busy
    ) {
      const next = this.waiting.shift()
      if (!next) return
      this.send(next)
    }
  }

  answer(to: { id: string; relayId: string }, result: Pick<Answer, "output" | "error"> = {}): void {
    this.relay.tasks.run("Passing an answer on", () =>
      sendToRelay(this.relay, this.userId, to.relayId, { type: "answer", id: to.id, ...result }),
    )
  }

  /** One that the host never answers stops counting once its time has passed. */
  private unanswered() {
    return [...this.sent.values()].filter(({ deliverBy }) => this.relay.clock.now() < deliverBy)
  }

  private send({ id, relayId, large, deliverBy, frame }: CallEvent): void {
    this.sent.set(id, { relayId, large, deliverBy })
    this.wire.send(frame)
  }
}
