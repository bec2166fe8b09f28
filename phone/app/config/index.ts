import { Platform } from "react-native"

export const buildSettings = {
  bugsnagKey: process.env.EXPO_PUBLIC_BUGSNAG_KEY,
  /** The web app is served by its relay. On a phone this only prefills Sign in. */
  relayAddress:
    process.env.EXPO_PUBLIC_RELAY_URL ?? (Platform.OS === "web" ? window.location.origin : ""),
  asksForRelay: Platform.OS !== "web",
}
