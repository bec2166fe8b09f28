import type { Permission } from "@/services/permission"

export type NoticeChoice = "allow" | "deny" | "open"

export interface NoticeTap {
  requestId: string
  choice: NoticeChoice
  /** The token that was registered when the notification was raised. */
  token: string
}

export interface PushGateway {
  /** Notifications are raised only between this and `unregister`, and carry the token. */
  register(token: string): Promise<void>
  /** Also withdraws every notification. */
  unregister(): Promise<void>
  /** Is also told, once, of the tap that started the app. Returns a function that stops it. */
  onNotification(handler: (tap: NoticeTap) => void): () => void
}

export interface RequestNotice {
  requestId: string
  title: string
  body: string
  /** The body is the whole action, so Allow may be offered. */
  whole: boolean
  timeSensitive: boolean
}

/** With no vendor, the app raises notifications itself, from what its socket hears. */
export interface LocalPushGateway extends PushGateway {
  raise(notice: RequestNotice): Promise<void>
  withdrawAllBut(requestIds: string[]): Promise<void>
  permission(): Promise<Permission>
}
