import { startDaemon } from "../daemon/daemon"
import { reinsHome } from "../state/home"
import { shutdownAsked } from "../processes/shutdown"

export async function serveHost(): Promise<void> {
  const stopAsked = shutdownAsked()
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
