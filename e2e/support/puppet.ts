import type { Socket } from "node:net"
import { createInterface } from "node:readline"
import type { Finished, Launched } from "./command"

/** A real script agent under `reins run`, steered by the test. */
export class Puppet {
  private readonly waiting = new Map<number, (result: Finished) => void>()
  private calls = 0

  constructor(
    readonly id: string,
    readonly folder: string,
    /** The `reins run` process. */
    readonly run: Launched,
    private readonly socket: Socket,
  ) {
    createInterface({ input: socket })
      .on("line", (line) => {
        const { id, ...result } = JSON.parse(line)
        this.waiting.get(id)?.(result)
      })
      .on("error", () => {})
    socket.on("close", () => {
      for (const resolve of this.waiting.values()) resolve({ code: null, stdout: "", stderr: "" })
    })
  }

  /** `reins ask`. Its `code` is null if the script was killed first. */
  ask(target: string, type = "shell_command", ...more: string[]) {
    return this.reins("ask", "--type", type, "--target", target, ...more)
  }

  reins(...args: string[]) {
    return this.order({ command: ["reins", ...args] })
  }

  shell(script: string) {
    return this.order({ command: ["bash", "-c", script] })
  }

  /** Prints a line, which becomes transcript. */
  say(text: string) {
    return this.order({ say: text })
  }

  exit(code = 0) {
    void this.order({ exit: code })
    return this.run.finished
  }

  private order(order: object) {
    return new Promise<Finished>((resolve) => {
      if (this.socket.destroyed) return resolve({ code: null, stdout: "", stderr: "" })
      this.waiting.set(++this.calls, resolve)
      this.socket.write(JSON.stringify({ id: this.calls, ...order }) + "\n")
    })
  }
}
