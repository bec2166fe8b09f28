import { RelayLink } from "./RelayLink"

export type { FrameOf, LinkState } from "./RelayLink"

export const relayLink = new RelayLink()

/** The relay's time. Every deadline is read from it, since this device's clock may be wrong. */
export const relayClock = relayLink.clock
