import type { DashboardAgent, Display, DisplayItem } from "@reins/protocol"
import { create } from "zustand"
import { callRelay } from "@/services/api"
import { relayLink } from "@/services/socket"
import { keepOffline } from "@/services/storage/offlineCache"
import { indexById, without, type ById } from "@/utils/records"
import { beginDisplaySession, beginOwnerSession, revokingCall, useSession } from "./session"

/** The owner's displays. */
export const useDisplays = create<{ byId: ById<Display> }>(() => ({ byId: {} }))

/** What this device shows in display mode. `item` is undefined until the relay has said. */
export const useShown = create<{ item?: DisplayItem | null; agents?: DashboardAgent[] }>(() => ({}))

export async function becomeDisplay(input: { code: string; name: string }) {
  const outcome = await revokingCall(() => callRelay("POST /pairing/display", { input }))
  if (outcome.ok) await beginDisplaySession(outcome.data.token)
  return outcome
}

export async function exitDisplayMode(input: { code: string }) {
  const outcome = await revokingCall(() => callRelay("POST /display/exit", { input }))
  if (outcome.ok) await beginOwnerSession(outcome.data)
  return outcome
}

keepOffline("displays", useDisplays, ({ byId }) => ({ byId }))
keepOffline("shown", useShown, (state) => state)

relayLink.onBatch((frames) => {
  for (const frame of frames) {
    const { byId } = useDisplays.getState()
    if (frame.type === "snapshot") {
      useDisplays.setState({ byId: indexById(frame.displays) })
    } else if (frame.type === "display.updated") {
      useDisplays.setState({ byId: { ...byId, [frame.display.id]: frame.display } })
    } else if (frame.type === "display.removed") {
      useDisplays.setState({ byId: without(byId, frame.displayId) })
    } else if (frame.type === "display.agents") {
      useShown.setState({ agents: frame.agents })
    } else if (frame.type === "display.item" && useSession.getState().role === "display") {
      useShown.setState({ item: frame.item })
    }
  }
})
