import { fstatSync } from "node:fs"
import { isatty } from "node:tty"

/** Resolves on Ctrl-C, a kill or a closed terminal, leaving the clean-up to the caller. */
export function shutdownAsked(): Promise<unknown> {
  // A closed terminal must not cut short the stopping of agents.
  for (const stream of [process.stdout, process.stderr]) stream.on("error", () => {})
  return new Promise((resolve) => {
    process.on("SIGINT", resolve).on("SIGTERM", resolve)
    if (leftToItself()) return void process.on("SIGHUP", () => {})
    process.on("SIGHUP", resolve)
    // On exit Node restores the terminal, and aborts if that has closed. Dying by the signal skips it.
    process.once("SIGHUP", () =>
      process.once("exit", () => process.removeAllListeners("SIGHUP").kill(process.pid, "SIGHUP")),
    )
  })
}

/** As `nohup` leaves a program: no terminal, and nobody reading. Node forgets to ignore SIGHUP. */
function leftToItself(): boolean {
  const output = fstatSync(1)
  return ![0, 1, 2].some(isatty) && !output.isFIFO() && !output.isSocket()
}
