import { CLOSE_UNAUTHORIZED, DURATIONS } from "@reins/protocol"
import type { WebSocket } from "ws"

/** Past this, whatever can wait is held back, so that an urgent frame has little before it. */
const BUSY_BYTES = 256 * 1024
/** A client this far behind is cut off. It catches up from the database when it returns. */
const STALLED_BYTES = 16 * 2 ** 20
/** A small message costs far more memory to queue than its bytes. */
const STALLED_MESSAGES = 10_000

/** One socket's sending side and pulse. */
export class Wire {
  /** The relay ended it, so what it had sent and is still queued must not be acted on. */
  cutOff = false
  private silentFor = 0
  private queued = 0
  private readonly onTaken = () => void this.queued--

  constructor(readonly socket: WebSocket) {
    const heard = () => (this.silentFor = 0)
    socket.on("message", heard).on("pong", heard)
    socket.on("ping", (data) => {
      heard()
      if (this.admit()) socket.pong(data, false, this.onTaken)
    })
    // A protocol error closes the socket, and that is all there is to do about it.
    socket.on("error", () => {})
  }

  get open(): boolean {
    return this.socket.readyState === this.socket.OPEN
  }

  get busy(): boolean {
    return this.socket.bufferedAmount > BUSY_BYTES
  }

  send(message: string): void {
    if (this.admit()) this.socket.send(message, this.onTaken)
  }

  /** Resolves once the system has taken the message, or the socket has closed. */
  sendPaced(message: string): Promise<void> {
    return new Promise((resolve) => this.socket.send(message, () => setImmediate(resolve)))
  }

  /** Calls back if the other end still answers. */
  probe(onAnswer: () => void): void {
    if (this.open) this.socket.once("pong", onAnswer).ping()
  }

  /** Time is counted in ticks, so that a relay which was itself held up blames nobody. */
  checkPulse(elapsed: number): void {
    const before = this.silentFor
    this.silentFor = this.socket.isPaused ? 0 : before + elapsed
    if (this.silentFor >= DURATIONS.silence) this.drop()
    else if (before <= DURATIONS.heartbeat && this.silentFor > DURATIONS.heartbeat) {
      this.socket.ping()
    }
  }

  revoke(reason = "unauthorized"): void {
    this.close(CLOSE_UNAUTHORIZED, reason)
  }

  close(code: number, reason: string): void {
    this.cutOff = true
    this.socket.close(code, reason)
  }

  drop(): void {
    this.cutOff = true
    this.socket.terminate()
  }

  /** Counts one more message in the queue, if the socket can take it. */
  private admit(): boolean {
    const waiting = this.socket.bufferedAmount
    if (waiting > STALLED_BYTES || (waiting > 0 && this.queued > STALLED_MESSAGES)) this.drop()
    if (this.open) this.queued++
    return this.open
  }
}
