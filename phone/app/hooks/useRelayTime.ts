import { useCallback, useEffect, useState, useSyncExternalStore } from "react"
import { relayClock, relayLink } from "@/services/socket"
import { duration } from "@/theme"

/** The relay's time, renewed every `everyMs`. */
export function useRelayNow(everyMs: number = duration.tick): number {
  const [now, setNow] = useState(() => relayClock.now())
  useEffect(() => {
    const renew = () => setNow(relayClock.now())
    const timer = setInterval(renew, everyMs)
    const stop = relayLink.onFrame("pong", renew)
    return () => {
      clearInterval(timer)
      stop()
    }
  }, [everyMs])
  return now
}

/** Renders again only when the answer changes. */
export function useHasPassed(time: string | null | undefined): boolean {
  const watch = useCallback((check: () => void) => {
    const timer = setInterval(check, duration.tick)
    return () => clearInterval(timer)
  }, [])
  return useSyncExternalStore(watch, () => !!time && Date.parse(time) <= relayClock.now())
}
