import type { Host } from "@reins/protocol"
import { create } from "zustand"
import { relayLink } from "@/services/socket"
import { keepOffline } from "@/services/storage/offlineCache"
import { indexById, without, type ById } from "@/utils/records"

export const useHosts = create<{ byId: ById<Host> }>(() => ({ byId: {} }))

export const useHost = (id: string | undefined) => useHosts((state) => state.byId[id ?? ""])

keepOffline("hosts", useHosts, ({ byId }) => ({ byId }))

relayLink.onBatch((frames) => {
  const before = useHosts.getState().byId
  let byId = before
  for (const frame of frames) {
    if (frame.type === "snapshot") byId = indexById(frame.hosts)
    if (frame.type === "host.updated") byId = { ...byId, [frame.host.id]: frame.host }
    if (frame.type === "host.removed") byId = without(byId, frame.hostId)
  }
  if (byId !== before) useHosts.setState({ byId })
})
