import { randomUUID } from "node:crypto"
import {
  CLOSE_DUPLICATE_HOST,
  CLOSE_OTHER_PROTOCOL,
  CLOSE_UNAUTHORIZED,
  DURATIONS,
  PROTOCOL_VERSION,
  reconnectDelay,
  REVOKED,
  updateNeeded,
  type FromHost,
  type HostOrder,
  type StepDraftFrame,
  type ToHost,
} from "@reins/protocol"
import WebSocket from "ws"
import type { Pairing } from "../state/pairing-file"
import type { HostClock } from "./host-clock"
import type { LinkState } from "./link-state"
import type { Outbox } from "./outbox"
import { readFrames } from "./read-frames"

export type Welcome = Extract<ToHost, { type: "welcome" }>

export interface LinkHandlers {
  hello(): Omit<Extract<FromHost, { type: "hello" }>, "type" | "protocol" | "instanceId">
  /** Throwing drops the link, so that the next welcome brings the orders again. */
  obey(orders: HostOrder[]): void
  /** In place of `obey` for a welcome's orders. The outbox starts to send once it returns. */
  welcomed(welcome: Welcome): void
  /** `reason` is one of `REVOKED`. */
  revoked(reason: string): void
  duplicated(): void
  log(line: string): void
}

const HANDSHAKE_MS = 3000
/** How long an action waits on an attempt to reach a relay that was unreachable just before. */
const RETRY_HOLD_MS = 1000
const FIRST_RETRY_MS = 100
const LONGEST_RETRY_MS = 2000
const DRAFT_BUFFER_BYTES = 256 * 1024

const DUPLICATE =
  "Another Reins is connected as this computer, from a copy of its state folder. Stop one of them, and start the other again."

/** The host's socket to the relay. It keeps reconnecting until the relay turns it away. */
export class RelayLink {
  state: LinkState = "unpaired"
  pairing: Pairing | null = null
  /** Why the last connection ended. */
  problem: string | null = null
  /** Why nothing may be approved: the owner's latest word may exist, and cannot be had. */
  blocked: string | null = null
  private readonly instanceId = randomUUID()
  private socket: WebSocket | null = null
  private timer?: NodeJS.Timeout
  private attempts = 0
  private unreadableMessages = 0
  private helloAt = 0
  /** Wall time, which unlike a timer goes on while the computer sleeps. */
  private heardAt = 0
  private hold: { over: Promise<void>; release: () => void } | null = null

  constructor(
    private readonly clock: HostClock,
    private readonly outbox: Outbox,
    private readonly handlers: LinkHandlers,
  ) {}

  /** Connects with this pairing from now on, or with none. */
  use(pairing: Pairing | null): void {
    this.hangUp()
    this.pairing = pairing
    this.attempts = this.unreadableMessages = 0
    this.problem = null
    if (!pairing) return this.settle("unpaired")
    this.state = "connecting"
    this.connect(pairing)
  }

  /** Before an action is judged: if the relay can be reached, its orders come first. */
  refresh(): void {
    if (this.state === "online" && this.silent()) this.use(this.pairing)
    else if (this.state === "offline" && !this.socket) this.connect(this.pairing!)
  }

  /**
   * Set while orders that this host missed, such as a Stop or a deleted rule, may be about to
   * arrive. Nothing is approved until it resolves. Throws while the link is `blocked`.
   */
  catchingUp(): Promise<void> | null {
    if (this.blocked && !this.hold) throw new Error(this.blocked)
    return this.hold?.over ?? null
  }

  /** Drafts are not worth queueing: the next one, or the step, replaces this. */
  sendDraft(draft: StepDraftFrame): void {
    if (this.state !== "online" || this.outbox.backlogOf(draft.agentId)) return
    if (this.socket!.bufferedAmount < DRAFT_BUFFER_BYTES) this.send(draft)
  }

  /** Never queued: by the next connection the owner has been told that the call failed. */
  reply(frame: Extract<FromHost, { type: "reply" }>): void {
    if (this.state === "online") this.send(frame)
  }

  private connect(pairing: Pairing): void {
    clearTimeout(this.timer)
    this.holdGate()
    if (this.state === "offline")
      this.timer = setTimeout(() => this.settle("offline"), RETRY_HOLD_MS)
    const socket = new WebSocket(`${pairing.relayUrl.replace(/\/+$/, "")}/host/ws`, {
      headers: { authorization: `Bearer ${pairing.token}` },
      ca: pairing.ca,
      handshakeTimeout: HANDSHAKE_MS,
      // A welcome can hold every rule of every agent.
      maxPayload: 0,
    })
    this.socket = socket
    socket.on("open", () => this.greet())
    socket.on("message", (data) => this.receive(String(data)))
    socket.on("unexpected-response", (_request, { statusCode }) => {
      if (statusCode === 401) this.revoke(REVOKED.unpaired)
      else this.drop(`The relay answered HTTP ${statusCode}`)
    })
    socket.on("error", (error: NodeJS.ErrnoException) =>
      this.drop(error.message || `${error.code}`),
    )
    socket.on("close", (code, reason) => this.closed(code, String(reason)))
  }

  private closed(code: number, reason: string): void {
    if (code === CLOSE_DUPLICATE_HOST) {
      // No second try, which could take the link whenever the other's drops for a moment.
      this.block("duplicate", DUPLICATE)
      return this.handlers.duplicated()
    }
    if (code === CLOSE_OTHER_PROTOCOL) return this.awaitUpdate(reason)
    if (code !== CLOSE_UNAUTHORIZED) return this.drop("The connection closed")
    if (reason !== REVOKED.replaced) return this.revoke(reason)
    // `reins pair` is about to store the new token, unless it ran on a copy of this state folder.
    this.hangUp()
    this.state = "connecting"
    this.holdGate()
    this.timer = setTimeout(() => this.revoke(reason), DURATIONS.restTimeout)
  }

  private greet(): void {
    clearTimeout(this.timer)
    this.state = "connecting"
    this.holdGate()
    this.heardAt = Date.now()
    this.helloAt = this.clock.local.now()
    const { instanceId } = this
    this.send({ type: "hello", protocol: PROTOCOL_VERSION, instanceId, ...this.handlers.hello() })
    this.timer = setInterval(() => {
      if (this.silent()) this.drop("The relay went silent")
      else this.ping()
    }, DURATIONS.heartbeat)
  }

  private ping(): void {
    this.send({ type: "ping", askedAt: this.clock.local.now() })
  }

  private silent(): boolean {
    return Math.abs(Date.now() - this.heardAt) > DURATIONS.silence
  }

  private receive(message: string): void {
    this.heardAt = Date.now()
    const read = readFrames(message)
    if ("problem" in read) return this.distrust(read.problem, read.stops)
    if ("otherProtocol" in read) {
      this.awaitUpdate(updateNeeded({ computer: PROTOCOL_VERSION, relay: read.otherProtocol }))
      return this.handlers.obey(read.stops)
    }
    try {
      const orders: HostOrder[] = []
      for (const frame of read.frames) {
        if (frame.type === "welcome") this.welcome(frame)
        else if (frame.type === "ack") this.outbox.acknowledge(frame.through)
        else if (frame.type === "pong") this.clock.sync(frame.now, frame.askedAt ?? this.helloAt)
        else if (frame.type === "error") this.handlers.log(`The relay refused: ${frame.message}`)
        else orders.push(frame)
      }
      if (orders.length > 0) this.handlers.obey(orders)
    } catch (error) {
      this.drop(`Could not apply the relay's message: ${(error as Error).message}`)
    }
  }

  /** Meanwhile it is as if the relay were unreachable. */
  private awaitUpdate(problem: string): void {
    if (this.problem !== problem) this.problem = null
    this.drop(problem, reconnectDelay(this.attempts))
  }

  private welcome(welcome: Welcome): void {
    this.clock.sync(welcome.now, this.helloAt)
    this.handlers.welcomed(welcome)
    this.outbox.connect((message) => this.socket?.send(message), welcome.lastSeqs)
    if (this.problem) this.handlers.log("Connected to the relay again.")
    this.attempts = 0
    this.problem = this.blocked = null
    this.settle("online")
    // A welcome takes the relay a while to gather, so a pong tells the time better.
    this.ping()
  }

  private send(frame: FromHost): void {
    this.socket?.send(JSON.stringify(frame))
  }

  private drop(problem: string, longestDelay = LONGEST_RETRY_MS): void {
    this.hangUp()
    if (!this.problem) this.handlers.log(`No link to the relay (${problem}). Rules still apply.`)
    this.problem = problem
    this.settle("offline")
    const delay = Math.min(FIRST_RETRY_MS * 2 ** this.attempts++, longestDelay)
    this.timer = setTimeout(() => this.connect(this.pairing!), delay * (0.5 + Math.random() / 2))
  }

  private distrust(problem: string, stops: HostOrder[]): void {
    const cause = `This Reins cannot read what the relay sent (${problem}). Update Reins on this computer.`
    this.block("unreadable", cause)
    const delay = reconnectDelay(this.unreadableMessages++)
    this.timer = setTimeout(() => this.connect(this.pairing!), delay)
    this.handlers.obey(stops)
  }

  private block(state: LinkState, cause: string): void {
    this.hangUp()
    if (this.blocked !== cause) this.handlers.log(`Nothing is approved. ${cause}`)
    this.problem = this.blocked = cause
    this.settle(state)
  }

  private revoke(reason: string): void {
    this.hangUp()
    this.settle("revoked")
    this.handlers.revoked(reason)
  }

  private hangUp(): void {
    clearTimeout(this.timer)
    this.socket
      ?.removeAllListeners()
      .on("error", () => {})
      .terminate()
    this.socket = null
    this.outbox.disconnect()
  }

  private holdGate(): void {
    if (this.hold) return
    let release!: () => void
    this.hold = { over: new Promise((resolve) => (release = resolve)), release }
  }

  private settle(state: LinkState): void {
    this.state = state
    this.hold?.release()
    this.hold = null
  }
}
