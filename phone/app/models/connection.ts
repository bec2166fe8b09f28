import { create } from "zustand"
import { relayClock, relayLink, type LinkState } from "@/services/socket"
import { keepOffline } from "@/services/storage/offlineCache"

interface ConnectionState {
  link: LinkState
  /** The stores hold the account's state, from the relay or from the cache. */
  known: boolean
  /** Kept so that deadlines and an offline Stop are on relay time after a cold start too. */
  clockOffset: number
}

export const useConnection = create<ConnectionState>(() => ({
  link: "connecting",
  known: false,
  clockOffset: 0,
}))

export const useOnline = () => useConnection((state) => state.link === "online")

keepOffline("connection", useConnection, ({ known, clockOffset }) => ({ known, clockOffset }))
useConnection.subscribe(({ clockOffset }, before) => {
  if (clockOffset !== before.clockOffset) relayClock.offset = clockOffset
})
relayLink.onState((link) => useConnection.setState({ link }))
relayLink.onConnected(() => useConnection.setState({ known: true, clockOffset: relayClock.offset }))
