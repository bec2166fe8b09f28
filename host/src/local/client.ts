// Loaded by every `reins ask`, so it imports nothing heavy.
import { realpathSync, statSync } from "node:fs"
import { connect, type Socket } from "node:net"
import { join } from "node:path"
import type { AnswerMessage, Calls, DaemonStatus, InputOf, OutputOf } from "./calls"

export type { AgentSummary, DaemonStatus } from "./calls"

/** Holds a run's credential in its script's environment. */
export const CREDENTIAL_VARIABLE = "REINS_RUN_TOKEN"

export const socketPath = (home: string) => join(home, "daemon.sock")

/** A connection to the running daemon. */
export class DaemonClient {
  private readonly waiting = new Map<number, (answer: Omit<AnswerMessage, "id">) => void>()
  private calls = 0

  constructor(private readonly socket: Socket) {
    let partial = ""
    socket.setEncoding("utf8").on("data", (text: string) => {
      const lines = (partial + text).split("\n")
      partial = lines.pop()!
      for (const line of lines) {
        const answer = JSON.parse(line) as AnswerMessage
        this.waiting.get(answer.id)?.(answer)
        this.waiting.delete(answer.id)
      }
    })
    socket.on("close", () => {
      for (const settle of this.waiting.values()) settle({ error: GONE })
    })
  }

  call<Name extends keyof Calls>(name: Name, input: InputOf<Name>): Promise<OutputOf<Name>> {
    return new Promise((resolve, reject) => {
      if (!this.socket.writable) return reject(new Error(GONE))
      this.waiting.set(++this.calls, ({ output, error }) =>
        error === undefined ? resolve(output as OutputOf<Name>) : reject(new Error(error)),
      )
      this.socket.write(`${JSON.stringify({ id: this.calls, name, input })}\n`)
    })
  }

  close(): void {
    this.socket.destroy()
  }
}

const GONE = "The Reins daemon has stopped, so nothing is approved."
const SILENT = "The Reins daemon does not answer. If it was suspended with Ctrl-Z, run fg there."
const STATUS_PATIENCE_MS = 10_000
const NOT_RUNNING = ["ENOENT", "ECONNREFUSED", "ENOTDIR"]

/** Null when no daemon runs for this state folder. */
export async function connectToDaemon(home: string): Promise<DaemonClient | null> {
  try {
    const path = realpathSync.native(socketPath(home))
    // A stale link into /tmp could lead to a socket that another user has put there since.
    if (statSync(path).uid !== statSync(home).uid) return null
    return await new Promise((resolve, reject) => {
      const socket: Socket = connect(path, () => resolve(new DaemonClient(socket)))
      socket.on("error", reject)
    })
  } catch (error) {
    if (NOT_RUNNING.includes((error as NodeJS.ErrnoException).code ?? "")) return null
    throw error
  }
}

/** Runs `use` on a connection, and fails with advice when no daemon runs. */
export async function withDaemon<Result>(
  home: string,
  use: (daemon: DaemonClient) => Promise<Result>,
): Promise<Result> {
  const daemon = await connectToDaemon(home)
  if (!daemon) throw new Error("Reins is not running. Start it with reins start, or reins host.")
  return use(daemon).finally(() => daemon.close())
}

/** Null when no daemon runs. */
export async function daemonStatus(home: string): Promise<DaemonStatus | null> {
  const daemon = await connectToDaemon(home)
  if (!daemon) return null
  return new Promise((resolve, reject) => {
    const patience = setTimeout(() => {
      reject(new Error(SILENT))
      daemon.close()
    }, STATUS_PATIENCE_MS)
    daemon
      .call("status", {})
      .then(resolve, reject)
      .finally(() => {
        clearTimeout(patience)
        daemon.close()
      })
  })
}
