/**
 * `revoked`: the relay refuses its token. `duplicate`: another daemon is connected as this computer.
 * `unreadable`: the relay sent something that this version cannot read.
 */
export type LinkState =
  "unpaired" | "connecting" | "online" | "offline" | "revoked" | "duplicate" | "unreadable"

/** No phone sees or answers anything until the computer is paired. */
export const needsPairing = (state: LinkState) => state === "unpaired" || state === "revoked"

export const NOT_PAIRED =
  "This computer is not paired, so no phone can follow or answer its agents. Get a code in the app, then run reins pair CODE."
