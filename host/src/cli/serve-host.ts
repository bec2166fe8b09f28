import { startDaemon } from "../daemon/daemon"
import { reinsHome } from "../state/home"

export async function serveHost(): Promise<void> {
  const stopAsked = new Promise((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, resolve)
  })
  // A closed terminal must not cut short the stopping of agents.
  for (const stream of [process.stdout, process.stderr]) stream.on("error", () => {})
  const daemon = await startDaemon({ home: reinsHome() })
  const { relayUrl, email } = daemon.status()
  console.log(
    relayUrl
      ? `Reins is running, paired with ${email} at ${relayUrl}.`
      : "Reins is running. Pair this computer with reins pair CODE.",
  )
  await stopAsked
  await daemon.close()
  process.exit(0)
}
