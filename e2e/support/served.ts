import { fork, type ChildProcess } from "node:child_process"
import { once } from "node:events"
import { programs } from "./programs"

/** A relay or a daemon as a real process, which can be killed and started again on its state. */
export class Served {
  /** All it has printed, over restarts. */
  output = ""
  port = 0
  private child!: ChildProcess

  constructor(
    private readonly part: "relay" | "host",
    private readonly options: object,
    readonly env: NodeJS.ProcessEnv,
    /** How far its clock is ahead. */
    public skipped = 0,
  ) {}

  get pid() {
    return this.child?.pid
  }

  get running() {
    return this.child?.exitCode === null && this.child.signalCode === null
  }

  async start() {
    const { part, skipped, env } = this
    const options = { ...this.options, port: this.port }
    const child = fork((await programs()).serve, [JSON.stringify({ part, skipped, options })], {
      env,
      execArgv: [],
      stdio: ["ignore", "pipe", "pipe", "ipc"],
    })
    this.child = child
    for (const stream of [child.stdout, child.stderr]) {
      stream?.setEncoding("utf8").on("data", (text) => (this.output += text))
    }
    this.port = await new Promise((resolve, reject) => {
      child.once("message", (ready: { port?: number }) => resolve(ready.port ?? 0))
      child.once("close", () => reject(new Error(`The ${part} did not start:\n${this.output}`)))
    })
  }

  /** SIGKILL by default; SIGTERM shuts it down in good order. */
  async kill(signal: NodeJS.Signals = "SIGKILL") {
    if (!this.running) return
    const ended = once(this.child, "exit")
    this.child.kill(signal)
    await ended
  }

  async restart(signal?: NodeJS.Signals) {
    await this.kill(signal)
    await this.start()
  }

  async skip(ms: number) {
    this.skipped += ms
    if (!this.running) return
    this.child.send({ skip: ms })
    await once(this.child, "message")
  }
}
