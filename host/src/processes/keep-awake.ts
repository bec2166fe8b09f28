import { spawn, type ChildProcess } from "node:child_process"

/**
 * Holds idle sleep off through a program that does so while its command runs. That command is
 * `cat` on a pipe from this process, so the hold ends with the daemon, however that ends.
 */
export class KeepAwake {
  private holder: ChildProcess | null = null

  /** One that is missing or refused is not tried again. */
  constructor(private inhibitor: string[]) {}

  set(wanted: boolean): void {
    if (wanted) return void (this.holder ?? this.hold())
    this.holder?.stdin?.destroy()
    this.holder = null
  }

  private hold(): void {
    const [program, ...args] = this.inhibitor
    if (!program) return
    const holder = spawn(program, [...args, "cat"], {
      stdio: ["pipe", "ignore", "ignore"],
      detached: true,
    })
    this.holder = holder
    holder.on("error", () => {})
    holder.on("close", () => {
      if (this.holder !== holder) return
      this.holder = null
      this.inhibitor = []
    })
  }
}
