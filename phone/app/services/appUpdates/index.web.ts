import { relayLink } from "@/services/socket"
import { flushCache } from "@/services/storage/offlineCache"

const reload = () => void flushCache().then(() => location.reload())

/** Installs the service worker, and calls `offer` when the relay serves a newer app than this. */
export function watchForNewBuild(offer: (reload: () => void) => void): () => void {
  // Browsers give a worker only to HTTPS and loopback pages, and the development server has none.
  if (__DEV__ || !("serviceWorker" in navigator)) return () => {}
  const { serviceWorker } = navigator

  const compare = ({ data }: MessageEvent<{ type: string; files: string[] }>) => {
    if (data.type !== "build") return
    const running = [...document.scripts].filter(({ src }) => src)
    if (running.some(({ src }) => !data.files.includes(new URL(src).pathname))) offer(reload)
  }
  // A failure, as with no network, is made good at the next connection.
  const check = () =>
    void serviceWorker
      .register("/service-worker.js")
      .then((registration) => registration.update())
      .catch(() => undefined)

  serviceWorker.addEventListener("message", compare)
  check()
  // A new build comes with a restart of the relay, and so with a new connection.
  const stopChecking = relayLink.onConnected(check)
  return () => {
    stopChecking()
    serviceWorker.removeEventListener("message", compare)
  }
}
