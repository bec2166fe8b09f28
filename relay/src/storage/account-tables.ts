import type { PairingTarget } from "@reins/protocol"
import type { Flag, Presence } from "./columns"

export interface AccountTables {
  users: {
    id: string
    email: string
    createdAt: number
    isPro: Flag
    proExpiresAt: number | null
    notifyRequests: Flag
    timeSensitive: Flag
    /** Set from a restore until the owner has seen so. */
    restoredAt: number | null
  }
  tokens: {
    hash: string
    userId: string
    role: "owner" | "host" | "display"
    /** The user, host or display that it stands for. */
    subjectId: string
  }
  oneTimeCodes: {
    email: string
    purpose: string
    hash: string
    expiresAt: number
    tries: number
    hourEndsAt: number
    sentThisHour: number
  }
  pairingCodes: { hash: string; userId: string; target: PairingTarget; expiresAt: number }
  displays: Presence & {
    id: string
    userId: string
    name: string
    pairedAt: number
    currentItemId: string | null
  }
  displayItems: { displayId: string; body: string; photo: string | null }
}
