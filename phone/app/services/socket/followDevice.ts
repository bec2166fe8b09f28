import { addNetworkStateListener } from "expo-network"
import { AppState } from "react-native"
import { flushCache } from "@/services/storage/offlineCache"
import { relayLink } from "."

/** Ties the link to the app's visibility and the network. Returns a function that unties it. */
export function followDevice(): () => void {
  relayLink.setLooking(AppState.currentState !== "background")
  const subscriptions = [
    AppState.addEventListener("change", (state) => {
      relayLink.setLooking(state === "active")
      if (state !== "active") void flushCache()
    }),
    // A relay at home needs no internet, so only the connection itself counts.
    addNetworkStateListener(({ isConnected }) =>
      isConnected === false ? relayLink.drop() : relayLink.wake(),
    ),
  ]
  return () => subscriptions.forEach((subscription) => subscription.remove())
}
