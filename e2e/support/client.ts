import { once } from "node:events"
import { framesOf } from "@reins/protocol"
import WebSocket from "ws"
import { PATIENCE_MS } from "./until"

const PING_MS = 5000

export type FrameOf<Frame, Type> = Extract<Frame, { type: Type }>

export function socketTo(url: string, path: string, token?: string): WebSocket {
  const headers = token ? { authorization: `Bearer ${token}` } : {}
  return new WebSocket(url.replace("http", "ws") + path, { headers })
}

/** A phone's or a host's socket, which keeps all that it receives. */
export class Client<Frame extends { type: string }> {
  /** The frames of the latest socket message. */
  latest: Frame[] = []
  readonly closed: Promise<number>
  /** Replace it to take frames as they come, and keep none. */
  onFrame = (frame: Frame): unknown => this.frames.push(frame)
  private readonly taken = new Set<Frame>()

  constructor(
    readonly socket: WebSocket,
    readonly frames: Frame[] = [],
  ) {
    socket.setMaxListeners(0).on("error", () => {})
    socket.on("message", (data: Buffer) => {
      this.latest = framesOf<Frame>(data.toString())
      for (const frame of this.latest) this.onFrame(frame)
    })
    this.closed = new Promise((resolve) => socket.once("close", resolve))
  }

  get isOpen(): boolean {
    return this.socket.readyState === WebSocket.OPEN
  }

  send(frames: unknown): void {
    this.socket.send(JSON.stringify(frames))
  }

  /** The relay closes a socket that stays silent. */
  keepPinging(): this {
    const timer = setInterval(() => this.isOpen && this.send({ type: "ping" }), PING_MS)
    void this.closed.then(() => clearInterval(timer))
    return this
  }

  all<Type extends Frame["type"]>(type: Type): FrameOf<Frame, Type>[] {
    return this.frames.filter((frame): frame is FrameOf<Frame, Type> => frame.type === type)
  }

  /** The first such frame, already here or still to come. */
  async first<Type extends Frame["type"]>(
    type: Type,
    test: (frame: FrameOf<Frame, Type>) => unknown,
    what = String(test),
  ): Promise<FrameOf<Frame, Type>> {
    const signal = AbortSignal.timeout(PATIENCE_MS)
    for (let index = 0; ; index++) {
      while (index === this.frames.length) {
        await once(this.socket, "message", { signal }).catch(() => {
          throw new Error(`No ${type} frame where ${what}`)
        })
      }
      const frame = this.frames[index] as FrameOf<Frame, Type>
      if (frame.type === type && test(frame)) return frame
    }
  }

  /** The first that no earlier call of this has returned. */
  next<Type extends Frame["type"]>(
    type: Type,
    test: (frame: FrameOf<Frame, Type>) => unknown = () => true,
  ) {
    const { taken } = this
    return this.first(
      type,
      (frame) => !taken.has(frame) && test(frame) && taken.add(frame),
      `${test}`,
    )
  }

  /** Resolves when `test` has passed a frame still to come. From now on none is kept. */
  watch(test: (frame: Frame) => unknown): Promise<void> {
    return new Promise((resolve, reject) => {
      this.onFrame = (frame) => {
        if (frame.type === "error") reject(new Error(JSON.stringify(frame)))
        else if (test(frame)) resolve()
      }
    })
  }

  async close(): Promise<void> {
    this.socket.close()
    await this.closed
  }
}
