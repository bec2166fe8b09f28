import { PROTOCOL_VERSION, protocolOf } from "@reins/protocol"
import { create } from "zustand"
import { relayClock, relayLink, type LinkState } from "@/services/socket"
import { keepOffline } from "@/services/storage/offlineCache"

interface ConnectionState {
  link: LinkState
  /** The stores hold the account's state, from the relay or from the cache. */
  known: boolean
  /** Kept so that deadlines and an offline Stop are on relay time after a cold start too. */
  clockOffset: number
  /** The version that the relay speaks. */
  protocol: number
}

export const useConnection = create<ConnectionState>(() => ({
  link: "connecting",
  known: false,
  clockOffset: 0,
  protocol: PROTOCOL_VERSION,
}))

/** A relay of another version could read an answer differently, so it gets nothing but Stops. */
export const useOnline = () =>
  useConnection(({ link, protocol }) => link === "online" && protocol === PROTOCOL_VERSION)

keepOffline("connection", useConnection, ({ known, clockOffset }) => ({ known, clockOffset }))
useConnection.subscribe(({ clockOffset }, before) => {
  if (clockOffset !== before.clockOffset) relayClock.offset = clockOffset
})
relayLink.onState((link) => useConnection.setState({ link }))
relayLink.onBatch((frames) => {
  const snapshot = frames.findLast(({ type }) => type === "snapshot")
  if (snapshot) useConnection.setState({ protocol: protocolOf(snapshot) })
})
relayLink.onConnected(() => useConnection.setState({ known: true, clockOffset: relayClock.offset }))
