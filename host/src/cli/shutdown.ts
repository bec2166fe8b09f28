/** Resolves on Ctrl-C, a kill or a closed terminal, leaving the clean-up to the caller. */
export function shutdownAsked(): Promise<unknown> {
  // A closed terminal must not cut short the stopping of agents.
  for (const stream of [process.stdout, process.stderr]) stream.on("error", () => {})
  // On exit Node restores the terminal, and aborts if that has closed. Dying by the signal skips it.
  process.once("SIGHUP", () =>
    process.once("exit", () => process.removeAllListeners("SIGHUP").kill(process.pid, "SIGHUP")),
  )
  return new Promise((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, resolve)
  })
}
