import { create } from "zustand"
import { relayClock } from "@/services/socket"
import { keepOffline } from "@/services/storage/offlineCache"
import type { ById } from "@/utils/records"

/** When the owner last said "Not now" to each offered rule, on this device. */
export const useDeclinedOffers = create<{ at: ById<number> }>(() => ({ at: {} }))

export function declineOffer(key: string): void {
  useDeclinedOffers.setState(({ at }) => ({ at: { ...at, [key]: relayClock.now() } }))
}

keepOffline("declinedOffers", useDeclinedOffers, ({ at }) => ({ at }))
