import type { PairingTarget } from "@reins/protocol"
import type { Flag, Presence } from "./columns"

export interface AccountTables {
  users: {
    id: string
    email: string
    createdAt: number
    isPro: Flag
    proExpiresAt: number | null
    /** When to say that Pro is about to end. Null once that is done. */
    proWarnAt: number | null
    /** These four switch the push address. */
    notifyRequests: Flag
    notifyQuestions: Flag
    notifyFailures: Flag
    notifyFinished: Flag
    /** The push address's PushFailure. */
    pushFailure: string | null
    /** A hash of the IP address that it last signed in from. */
    signedInFrom: string | null
    timeSensitive: Flag
    /** Set from a restore until the owner has seen so. */
    restoredAt: number | null
  }
  tokens: {
    hash: string
    userId: string
    role: "owner" | "host" | "display"
    /** The device, host or display that it stands for. */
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
  devices: {
    id: string
    userId: string
    name: string
    createdAt: number | null
    lastUsedAt: number | null
    /** Set from the command line. Its token is void at once, and the relay does the rest. */
    signedOutAt: number | null
    /** Its DeviceAccess, or null on an owner's. */
    access: string | null
    /** Its NoticeSwitches, WebPushSubscription and PushFailure. */
    notify: string
    subscription: string | null
    pushFailure: string | null
    /** Of its latest subscription's `auth` key. It outlasts one that the push service ended. */
    renewalHash: string | null
  }
  notices: {
    /** New with each body, so that a send which ends late cannot settle a newer one. */
    id: string
    userId: string
    /** Null for the push address. */
    deviceId: string | null
    tag: string
    agentId: string | null
    body: string
    /** Null once sent. A request's or a question's then stays, to be withdrawn. */
    dueAt: number | null
    expiresAt: number
    attempts: number
    /** It has been sent, or is on its way. */
    shown: Flag
    /** The real time from which it was held back, because the app was on screen. */
    heldSince: number | null
  }
  /** Addresses that may make an account on a relay that sends mail. */
  invitations: { email: string }
  /** What a relay makes once and keeps. */
  relayValues: { name: "pushKeys" | "firstAccount"; value: string }
  pairingCodes: {
    hash: string
    userId: string
    /** It ends when the device that asked for it is signed out. */
    deviceId: string | null
    target: PairingTarget
    /** The DeviceAccess of the device that joins with it. */
    access: string | null
    expiresAt: number
  }
  displays: Presence & {
    id: string
    userId: string
    name: string
    pairedAt: number
    currentItemId: string | null
  }
  displayItems: { displayId: string; body: string; photo: string | null }
}
