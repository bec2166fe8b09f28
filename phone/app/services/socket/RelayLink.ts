import {
  CLOSE_UNAUTHORIZED,
  DURATIONS,
  framesOf,
  reconnectDelay,
  RelayClock,
  systemClock,
  type FromPhone,
  type ToPhone,
} from "@reins/protocol"
import { noAnswer, type Outcome } from "@/services/api/outcome"
import { reportFault } from "@/services/crashReports"
import { dial } from "./dial"

/** `connecting` is only the first moments, when it is too early to say "Offline". */
export type LinkState = "connecting" | "online" | "offline"
export type FrameOf<Type extends ToPhone["type"]> = Extract<ToPhone, { type: Type }>

interface Destination {
  address: string
  token: string
  onUnauthorized(reason?: string): void
  /** A browser hides why a handshake failed, so the session asks over REST. */
  onRefusedHandshake(): void
}

/** Frames that arrive this soon after a batch wait for the next, to keep renders few. */
const BATCH_GAP = 50
/** How long a link that may have died during sleep gets to prove itself. */
const PROOF_WAIT = 3000

type Timer = ReturnType<typeof setTimeout> | undefined

class Listeners<Value> {
  private readonly all = new Set<(value: Value) => void>()

  add(listener: (value: Value) => void): () => void {
    this.all.add(listener)
    return () => void this.all.delete(listener)
  }

  tell(value: Value): void {
    for (const listener of [...this.all]) {
      try {
        listener(value)
      } catch (error) {
        // One store's fault must not keep frames from the others.
        reportFault(error)
      }
    }
  }
}

/** The one socket to the relay. Subscriptions outlive reconnections and sessions. */
export class RelayLink {
  readonly clock = new RelayClock(systemClock)
  state: LinkState = "connecting"

  private readonly batches = new Listeners<ToPhone[]>()
  private readonly states = new Listeners<LinkState>()
  private destination?: Destination
  private socket?: WebSocket
  private queue: ToPhone[] = []
  private attempt = 0
  private looking = true
  private timers: Partial<Record<"retry" | "silence" | "beat" | "batch" | "patience", Timer>> = {}

  open(destination: Destination): void {
    this.close()
    this.destination = destination
    this.connect()
    // The attempt goes on, but cached state must not pass for live all that time.
    this.schedule("patience", PROOF_WAIT, () => {
      if (this.state === "connecting") this.become("offline")
    })
  }

  close(): void {
    this.destination = undefined
    this.queue = []
    this.attempt = 0
    this.hangUp()
    this.become("connecting")
  }

  /** False when offline. Nothing is queued. */
  send(frame: FromPhone): boolean {
    if (this.state !== "online") return false
    this.socket?.send(JSON.stringify(frame))
    return true
  }

  /** Sends a frame and waits until `read` finds the relay's answer among those that follow. */
  confirm<Data>(
    frame: FromPhone,
    read: (answer: ToPhone) => Outcome<Data> | undefined,
  ): Promise<Outcome<Data>> {
    return new Promise((resolve) => {
      // Frames already received are not answers to this one.
      this.deliver()
      if (!this.send(frame)) return resolve(noAnswer("unreachable"))
      const settle = (outcome: Outcome<Data> | undefined) => {
        if (!outcome) return
        endings.forEach((end) => end())
        resolve(outcome)
      }
      const endings = [
        this.onBatch((frames) => frames.forEach((answer) => settle(read(answer)))),
        this.onState(() => settle(noAnswer("unconfirmed"))),
        systemClock.after(DURATIONS.restTimeout, () => settle(noAnswer("timeout"))),
      ]
    })
  }

  /** Frames in order of arrival. A busy store applies each batch in one update. */
  onBatch(listener: (frames: ToPhone[]) => void): () => void {
    return this.batches.add(listener)
  }

  onFrame<Type extends ToPhone["type"]>(type: Type, listener: (frame: FrameOf<Type>) => void) {
    return this.onBatch((frames) => {
      for (const frame of frames) if (frame.type === type) listener(frame as FrameOf<Type>)
    })
  }

  onState(listener: (state: LinkState) => void): () => void {
    return this.states.add(listener)
  }

  /** Called on every connection, once its snapshot is in the stores. */
  onConnected(listener: () => void): () => void {
    return this.onState((state) => state === "online" && listener())
  }

  setLooking(looking: boolean): void {
    this.looking = looking
    if (looking) this.wake()
    else {
      this.deliver()
      this.ping()
    }
  }

  /** Skips the back-off, or tests a link that looks alive. */
  wake(): void {
    if (!this.destination) return
    this.attempt = 0
    if (!this.socket) return this.connect()
    if (this.state !== "online") return
    this.ping()
    this.schedule("silence", PROOF_WAIT, () => this.drop())
  }

  /** Gives up on the current socket and tries again after the back-off. */
  drop(): void {
    if (!this.socket) return
    this.deliver()
    this.hangUp()
    this.become("offline")
    if (!this.destination) return
    this.schedule("retry", reconnectDelay(this.attempt++), () => this.connect())
  }

  private connect(): void {
    const { destination } = this
    if (!destination) return
    this.hangUp()
    const socket = dial(`${destination.address.replace(/^http/, "ws")}/ws`, destination.token)
    this.socket = socket
    this.schedule("silence", DURATIONS.restTimeout, () => this.drop())
    socket.onopen = () => this.beat()
    socket.onmessage = ({ data }) => this.receive(data)
    socket.onclose = ({ code, reason }) => {
      if (code === CLOSE_UNAUTHORIZED) return destination.onUnauthorized(reason)
      if (this.state !== "online") destination.onRefusedHandshake()
      this.drop()
    }
  }

  private receive(message: string): void {
    this.schedule("silence", DURATIONS.silence, () => this.drop())
    for (const frame of framesOf<ToPhone>(message)) {
      if (frame.type === "pong") this.clock.sync(frame.now, frame.askedAt)
      if (frame.type === "snapshot") this.clock.sync(frame.now)
      this.queue.push(frame)
    }
    // Android freezes timers in the background, where a notification must not wait for one.
    if (this.timers.batch === undefined || !this.looking) this.deliver()
  }

  private deliver(): void {
    const frames = this.queue
    if (frames.length === 0) return
    this.queue = []
    this.schedule("batch", BATCH_GAP, () => this.deliver())
    this.batches.tell(frames)
    // A pong can overtake the snapshot, and says nothing about the account's state.
    if (this.socket && frames.some(({ type }) => type === "snapshot" || type === "display.item")) {
      this.attempt = 0
      this.become("online")
    }
  }

  private beat(): void {
    this.ping()
    this.schedule("beat", DURATIONS.heartbeat, () => this.beat())
  }

  private ping(): void {
    const frame: FromPhone = { type: "ping", askedAt: systemClock.now(), looking: this.looking }
    if (this.socket?.readyState === WebSocket.OPEN) this.socket.send(JSON.stringify(frame))
  }

  private schedule(name: keyof RelayLink["timers"], ms: number, task: () => void): void {
    clearTimeout(this.timers[name])
    this.timers[name] = setTimeout(() => {
      this.timers[name] = undefined
      task()
    }, ms)
  }

  private hangUp(): void {
    Object.values(this.timers).forEach((timer) => clearTimeout(timer))
    this.timers = {}
    if (!this.socket) return
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null
    this.socket.close()
    this.socket = undefined
  }

  private become(state: LinkState): void {
    if (state === this.state) return
    this.state = state
    this.states.tell(state)
  }
}
