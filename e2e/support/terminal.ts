import { signInAt } from "./bearer"
import type { Launched } from "./command"
import { Owner } from "./owner"
import { until } from "./until"

/** What an owner reads and types where `reins start` or `reins relay` runs. */
export class Terminal {
  constructor(readonly command: Launched) {}

  /** The last match of `pattern`'s first group, once it is printed. */
  read(pattern: RegExp, from = 0) {
    const { output, child } = this.command
    return until(() => {
      const match = [...output.stdout.slice(from).matchAll(new RegExp(pattern, "g"))].at(-1)
      if (!match && child.exitCode !== null) throw new Error(`It ended: ${output.stderr}`)
      return match && (match[1] ?? match[0])
    }, `${pattern} in the terminal`)
  }

  address() {
    return this.read(/Reins is at (\S+)/)
  }

  type(line: string) {
    this.command.child.stdin.write(`${line}\n`)
  }

  async signIn(url: string, email = "owner@home.example") {
    const from = this.command.output.stdout.length
    const token = await signInAt(url, email, () => this.read(/Sign-in code for \S+: (\d{6})/, from))
    return new Owner(url, email, token)
  }

  pressCtrlC() {
    this.command.child.kill("SIGINT")
    return this.command.finished
  }
}
