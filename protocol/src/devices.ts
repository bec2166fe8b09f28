import { z } from "zod"
import { nameSchema, type DeviceRef } from "./fields"
import { noticeSwitchesSchema, type NoticeSwitches } from "./notices"

/** The name of a device that has given none. The app replaces it with its own. */
export const UNNAMED_DEVICE = "Unnamed device"

/** The latest notice that could not be sent. The next that is sent clears it. */
export interface PushFailure {
  at: string
  cause: string
}

/** A phone, tablet or browser that is signed in as the owner. */
export interface Device extends DeviceRef {
  /** Both are null for one that signed in before devices were listed, until it is used. */
  createdAt: string | null
  lastUsedAt: string | null
  /** It is the one that asks. */
  current: boolean
  notify: NoticeSwitches
  /** The relay holds a Web Push subscription for it. */
  subscribed: boolean
  lastFailure: PushFailure | null
}

export const devicePatchSchema = z
  .object({ name: nameSchema, notify: noticeSwitchesSchema.partial() })
  .partial()

const keyOfBytes = (bytes: number) =>
  z.string().regex(new RegExp(`^[\\w-]{${Math.ceil((bytes * 4) / 3)}}={0,2}$`), "Not a valid key")

/** What a browser's `PushSubscription.toJSON()` gives. */
export const pushSubscriptionSchema = z.object({
  endpoint: z.url({ protocol: /^https?$/, error: "Not a web address" }).max(2048),
  keys: z.object({ p256dh: keyOfBytes(65), auth: keyOfBytes(16) }),
  /** The browser can replace a notification without a sound, so it is sent withdrawals. */
  withdraws: z.boolean().default(false),
})
export type WebPushSubscription = z.infer<typeof pushSubscriptionSchema>

export const pushTestSchema = z.object({ to: z.enum(["device", "address"]) })

/** The relay's `REINS_PUSH_URL`, whose text stays on the relay. */
export interface PushAddress {
  lastFailure: PushFailure | null
}

/** Whether the owner hears of a request while the app is closed. */
export interface NoticeReach {
  isPro: boolean
  /** `on`: it is sent requests, given Pro. */
  devices: { name: string; on: boolean; lastFailure: PushFailure | null }[]
  address: (PushAddress & { on: boolean }) | null
}
