import { once } from "node:events"
import { framesOf, type Routes } from "@reins/protocol"
import WebSocket from "ws"

const PATIENCE_MS = 30_000

interface CallOptions {
  id?: string
  input?: unknown
  token?: string
}

/** A refusal is thrown as an Error with its `status` and `code`. */
export async function call<Name extends keyof Routes>(
  url: string,
  route: Name,
  { id = "", input, token }: CallOptions = {},
): Promise<Routes[Name]["output"]> {
  const [method, path] = route.replace(":id", encodeURIComponent(id)).split(" ")
  const inQuery = method === "GET"
  const query =
    inQuery && input ? `?${new URLSearchParams(input as Record<string, string>).toString()}` : ""
  const response = await fetch(`${url}${path}${query}`, {
    method,
    body: inQuery ? undefined : JSON.stringify(input),
    headers: {
      "content-type": "application/json",
      // A connection that is kept would be dead after a restart, before this process notices.
      connection: "close",
      ...(token && { authorization: `Bearer ${token}` }),
    },
  })
  const answer = (await response.json()) as { code: string; message: string }
  if (response.ok) return answer as never
  throw Object.assign(new Error(answer.message), { status: response.status, code: answer.code })
}

type Of<Frame, Type> = Extract<Frame, { type: Type }>

/** A socket that keeps all it receives. */
export class Client<Frame extends { type: string }> {
  readonly frames: Frame[] = []
  /** The frames again, as they were grouped in socket messages. */
  readonly messages: Frame[][] = []
  readonly closed: Promise<number>
  private readonly taken = new Set<Frame>()

  constructor(readonly socket: WebSocket) {
    socket.on("error", () => {})
    socket.on("message", (data: Buffer) => {
      const frames = framesOf<Frame>(data.toString())
      this.messages.push(frames)
      for (const frame of frames) this.frames.push(frame)
    })
    this.closed = new Promise((resolve) => socket.once("close", resolve))
  }

  send(frames: unknown): void {
    this.socket.send(JSON.stringify(frames))
  }

  all<Type extends Frame["type"]>(type: Type): Of<Frame, Type>[] {
    return this.frames.filter((frame): frame is Of<Frame, Type> => frame.type === type)
  }

  /** The first such frame that no earlier call has returned, already here or still to come. */
  async next<Type extends Frame["type"]>(
    type: Type,
    test: (frame: Of<Frame, Type>) => unknown = () => true,
  ): Promise<Of<Frame, Type>> {
    const signal = AbortSignal.timeout(PATIENCE_MS)
    for (let index = 0; ; index++) {
      while (index === this.frames.length) {
        await once(this.socket, "message", { signal }).catch(() => {
          throw new Error(`No ${type} frame where ${test.toString()}`)
        })
      }
      const frame = this.frames[index] as Of<Frame, Type>
      if (frame.type !== type || this.taken.has(frame) || !test(frame)) continue
      this.taken.add(frame)
      return frame
    }
  }

  async close(): Promise<void> {
    this.socket.close()
    await this.closed
  }
}

export function socketTo(url: string, path: string, token?: string): WebSocket {
  const headers = token ? { authorization: `Bearer ${token}` } : {}
  return new WebSocket(url.replace("http", "ws") + path, { headers })
}
