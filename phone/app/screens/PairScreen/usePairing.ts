import type { DeviceAccess, PairingCode, PairingTarget } from "@reins/protocol"
import { useEffect, useEffectEvent, useState } from "react"
import { useHosts } from "@/models"
import { callRelay, type Outcome } from "@/services/api"
import { relayClock, relayLink } from "@/services/socket"

/** Asks for a code, and calls `onPaired` with the name of whatever pairs while it is shown. */
export function usePairing(
  target: PairingTarget,
  access: DeviceAccess | null,
  onPaired: (name: string) => void,
) {
  const [round, setRound] = useState(0)
  const [outcome, setOutcome] = useState<Outcome<PairingCode>>()
  const paired = useEffectEvent(onPaired)

  useEffect(() => {
    let wanted = true
    let stop = () => {}
    const begin = async () => {
      // A display has no pairing time, so a new one is told from those that were there.
      const displays = target === "display" ? await callRelay("GET /displays") : undefined
      const code = await callRelay("POST /pairing", { input: { target, access } })
      if (!wanted) return
      setOutcome(displays?.ok === false ? displays : code)
      const finish = (name: string | undefined) => {
        if (name === undefined || !wanted) return
        wanted = false
        paired(name)
      }
      if (displays?.ok)
        stop = watchDisplays(new Set(displays.data.items.map(({ id }) => id)), finish)
      else if (target === "host") stop = watchHosts(finish)
      else if (target === "device") stop = watchDevices(finish)
    }
    void begin()
    return () => {
      wanted = false
      stop()
    }
  }, [target, access, round])

  const regenerate = () => {
    setOutcome(undefined)
    setRound(round + 1)
  }
  return { outcome, regenerate }
}

type Finish = (name: string | undefined) => void

const watchDevices = (finish: Finish) =>
  relayLink.onFrame("devices.changed", ({ joined }) => finish(joined?.name))

function watchDisplays(known: Set<string>, finish: Finish) {
  return relayLink.onBatch((frames) => {
    const displays = frames.flatMap((frame) => {
      if (frame.type === "snapshot") return frame.displays
      return frame.type === "display.updated" ? [frame.display] : []
    })
    finish(displays.find(({ id }) => !known.has(id))?.name)
  })
}

/** A computer that pairs again keeps its id, and gets a new `pairedAt`. */
function watchHosts(finish: Finish) {
  const began = relayClock.now()
  const listed = relayLink.state === "online"
  return useHosts.subscribe(({ byId }, before) => {
    const host = Object.values(byId).find(
      ({ id, pairedAt }) =>
        pairedAt !== before.byId[id]?.pairedAt && (listed || Date.parse(pairedAt) >= began),
    )
    finish(host?.name)
  })
}
