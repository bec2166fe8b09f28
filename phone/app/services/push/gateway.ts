import type { Notice, WebPushSubscription } from "@reins/protocol"
import type { Permission } from "@/services/permission"

export type NoticeChoice = "allow" | "deny" | "open"

export interface NoticeTap {
  notice: Notice
  choice: NoticeChoice
  /** The token that was registered when the notification was raised. */
  token: string
}

/** A browser's link to its own push service. */
export interface WebPush {
  /** Call it from a tap: Safari asks for permission only then. Null without permission. */
  subscribe(relayKey: string): Promise<WebPushSubscription | null>
  current(): Promise<WebPushSubscription | null>
  unsubscribe(): Promise<void>
  /** Why this browser cannot subscribe, if it cannot. */
  obstacle(): "needsHomeScreen" | "unsupported" | null
}

/** The native app raises its own notifications. A browser is sent them by the relay. */
export interface PushGateway {
  /** Notifications are raised only between this and `unregister`, and carry the token. */
  register(token: string): Promise<void>
  /** Also withdraws every notification. */
  unregister(): Promise<void>
  /** Is also told, once, of the tap that started the app. Returns a function that stops it. */
  onNotification(handler: (tap: NoticeTap) => void): () => void
  raise(notice: Notice, timeSensitive: boolean): Promise<void>
  withdraw(isStale: (notice: Notice) => boolean): Promise<void>
  permission(): Promise<Permission>
  webPush?: WebPush
}
