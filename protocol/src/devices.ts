import { z } from "zod"
import type { AgentReport } from "./agents"
import { HAND_OFF_TO, idSchema, nameSchema, type DeviceRef } from "./fields"
import { noticeSwitchesSchema, type NoticeSwitches } from "./notices"
import type { ApprovalRequest } from "./requests"

/** The name of a device that has given none. The app replaces it with its own. */
export const UNNAMED_DEVICE = "Unnamed device"

/** The latest notice that could not be sent. The next that is sent clears it. */
export interface PushFailure {
  at: string
  cause: string
  /** The push service has ended the subscription, so the app makes a new one. */
  ended?: boolean
}

/** All that a limited device may do. A device with none is an owner's, and may do everything. */
export const deviceAccessSchema = z.strictObject({
  agentIds: z
    .array(idSchema)
    .max(500)
    .transform((ids) => [...new Set(ids)]),
  /** It may answer its agents' requests, but not allow one that `needsOwner`. */
  approve: z.boolean().default(false),
})
export type DeviceAccess = z.infer<typeof deviceAccessSchema>

export const seesAgent = (access: DeviceAccess | null | undefined, agentId: string) =>
  !access || access.agentIds.includes(agentId)

const OWNERS_RISKS = ["spends_money", "unconfined", "runs_as_root", "touches_guarded", "unreadable"]

/** No limited device allows it. `risks` are the engine's reading, which finds `sudo` and its like. */
export function needsOwner(
  request: ApprovalRequest,
  risks: { kind: string }[],
  agentKind: AgentReport["kind"],
) {
  const { actionType, target, scene } = request
  if (actionType === "purchase" || request.unconfined) return true
  // It would instruct an agent that may not be the device's.
  if (actionType === "message_send" && target.toLowerCase().includes(HAND_OFF_TO)) return true
  // An `--acp` program runs whatever its model says, and nothing confines it.
  if (actionType === "shell_command" && agentKind === "outside" && !scene.sandbox) return true
  return risks.some(({ kind }) => OWNERS_RISKS.includes(kind))
}

/** A phone, tablet or browser that is signed in to the account. */
export interface Device extends DeviceRef {
  /** Both are null for one that signed in before devices were listed, until it is used. */
  createdAt: string | null
  lastUsedAt: string | null
  /** It is the one that asks. */
  current: boolean
  access: DeviceAccess | null
  notify: NoticeSwitches
  /** The relay holds a Web Push subscription for it. */
  subscribed: boolean
  lastFailure: PushFailure | null
}

export const devicePatchSchema = z
  .object({
    name: nameSchema,
    notify: noticeSwitchesSchema.partial(),
    access: deviceAccessSchema.nullable(),
  })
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

/** From a service worker, which holds no token. The old subscription's `auth` key is its proof. */
export const pushRenewalSchema = z.object({
  oldAuth: keyOfBytes(16),
  subscription: pushSubscriptionSchema,
})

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
