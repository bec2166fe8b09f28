import { randomUUID } from "node:crypto"
import { setImmediate as nextTurn } from "node:timers/promises"
import {
  framesOf,
  idSchema,
  isoTime,
  pingSchema,
  Refusal,
  type ErrorFrame,
  type ToHost,
  type ToPhone,
} from "@reins/protocol"
import type { z } from "zod"
import type { Caller } from "../core/caller"
import type { Subscriber } from "../core/hub"
import type { Relay } from "../core/relay"
import type { Transaction } from "../core/transaction"
import { isValid } from "../identity/tokens"
import { asRefusal } from "../refusals"
import type { LiveEvent } from "../storage/events"
import type { Wire } from "./wire"

/** The most that is handled before other sockets get their turn. */
const BURST_FRAMES = 500
/** With this much unhandled, the socket is not read, and the sender has to wait. */
const BACKLOG_BYTES = 2 ** 20
const FRAMES_PER_MESSAGE = 50_000

export type Ping = z.output<typeof pingSchema>
type About = Pick<ErrorFrame, "requestId" | "messageId" | "agentId">

/** A field of a frame that has not been validated. */
export const fieldOf = (frame: unknown, name: string): unknown =>
  (frame as Record<string, unknown> | null | undefined)?.[name]
export const idIn = (frame: unknown, name: string) => idSchema.safeParse(fieldOf(frame, name)).data

export const errorFrame = ({ code, message }: Refusal, about?: About): ErrorFrame => ({
  type: "error",
  code,
  message,
  ...about,
})

/** A connected phone, display or host. Its frames are handled in order, a burst at a time. */
export abstract class Session implements Subscriber {
  readonly link = randomUUID()
  /** Its first frame has been sent, and it hears every later event. */
  protected live = false
  private backlog: unknown[] = []
  private backlogBytes = 0
  private working: Promise<void> | null = null

  constructor(
    protected readonly relay: Relay,
    readonly caller: Caller,
    readonly wire: Wire,
  ) {}

  get userId(): string {
    return this.caller.userId
  }

  drop(): void {
    this.wire.drop()
  }

  checkPulse(elapsed: number): void {
    this.wire.checkPulse(elapsed)
  }

  /** Resolves once the socket has closed and what it sent has been handled. */
  async serve(): Promise<void> {
    const { socket } = this.wire
    this.relay.hub.add(this)
    socket.on("message", (data: Buffer) => this.receive(data))
    this.working = this.work(() => this.begin())
    await new Promise((resolve) => socket.once("close", resolve))
    await this.working
    this.relay.hub.remove(this)
    await this.relay.tasks.insist("Closing a socket", () => this.end())
  }

  deliver(events: LiveEvent[]): void {
    const frames: string[] = []
    let revoked
    for (const event of events) {
      if (event.type === "revoked" && event.tokenHash === this.caller.hash) revoked = event
      const frame = this.live && this.frameFor(event)
      if (frame) frames.push(frame)
    }
    if (frames.length > 0) this.wire.send(`[${frames.join(",")}]`)
    if (revoked) this.wire.revoke(revoked.reason)
  }

  protected abstract begin(): Promise<void>
  protected abstract handle(burst: unknown[]): Promise<void>
  protected abstract frameFor(event: LiveEvent): string | undefined
  protected abstract end(): Promise<void>
  protected pinged(_ping: Ping): void {}

  protected send(frame: ToPhone | ToHost): void {
    this.wire.send(JSON.stringify(frame))
  }

  protected refuse(error: unknown, about?: About): void {
    this.send(errorFrame(asRefusal("Handling a frame", error), about))
  }

  /** Sends the state that `read` finds, with no event missed or repeated after it. */
  protected async goLive(read: (tx: Transaction) => Promise<ToPhone | ToHost>): Promise<void> {
    await this.relay.write(this.caller.userId, async (tx) => {
      if (!(await isValid(tx.sql, this.caller))) return this.wire.revoke()
      const first = await read(tx)
      tx.onDelivered(() => {
        this.send(first)
        this.live = true
      })
    })
  }

  private receive(data: Buffer): void {
    if (this.wire.cutOff) return
    let frames
    try {
      frames = framesOf(data.toString())
    } catch {
      return this.refuse(new Refusal("bad_input", "A socket message must be JSON"))
    }
    if (frames.length > FRAMES_PER_MESSAGE) {
      return this.refuse(new Refusal("over_limit", "A socket message holds at most 50,000 frames"))
    }
    // A lone ping skips the backlog, since its answer sets the sender's clock.
    if (this.live && frames.length === 1 && this.answerPing(frames[0])) return
    for (const frame of frames) this.backlog.push(frame)
    this.backlogBytes += data.length
    if (this.backlogBytes > BACKLOG_BYTES) this.wire.socket.pause()
    // Waiting a turn gathers all that arrived together into one burst.
    this.working ??= this.work(nextTurn)
  }

  private answerPing(frame: unknown): boolean {
    const ping = fieldOf(frame, "type") === "ping" && pingSchema.safeParse(frame).data
    if (!ping) return false
    this.send({ type: "pong", now: isoTime(this.relay.clock.now()), askedAt: ping.askedAt })
    this.pinged(ping)
    return true
  }

  private async work(first: () => Promise<void>): Promise<void> {
    try {
      await first()
      for (let start = 0; start < this.backlog.length && !this.wire.cutOff;) {
        const burst = this.backlog.slice(start, start + BURST_FRAMES)
        start += burst.length
        const frames = burst.filter((frame) => !this.answerPing(frame))
        if (frames.length > 0) await this.handle(frames)
        if (start < this.backlog.length) await nextTurn()
      }
    } catch (error) {
      // Nothing was acknowledged, so the client sends it again when it reconnects.
      this.refuse(error)
      this.wire.drop()
    }
    this.backlog = []
    this.backlogBytes = 0
    this.working = null
    this.wire.socket.resume()
  }
}
