import {
  isoTime,
  needsAnswer,
  NOTICE_KINDS,
  seesAgent,
  type DeviceAccess,
  type Notice,
  type NoticeSwitches,
  type User,
  type WebPushSubscription,
} from "@reins/protocol"
import { accessOf } from "../core/access"
import type { Relay } from "../core/relay"
import type { Transaction } from "../core/transaction"
import { listDevices, saveDevice, switchesOf } from "../devices/records"
import { readUser } from "../identity/users"
import { logFailure } from "../log"
import { post, PostFailure } from "./post"
import { sendWebPush } from "./web-push"

/** A device's browser, or with no `deviceId` and no `subscription`, the relay's push address. */
export interface Recipient {
  user: User
  deviceId: string | null
  subscription: WebPushSubscription | null
  switches: NoticeSwitches
  access?: DeviceAccess
}

/** Those that can be sent notices. Without Pro there are none. */
export async function recipientsOf(tx: Transaction): Promise<Recipient[]> {
  const user = await readUser(tx.sql, tx.userId, tx.now)
  if (!user.isPro) return []
  const browsers = (await listDevices(tx.sql, tx.userId)).flatMap((device): Recipient[] => {
    if (device.subscription === null) return []
    const subscription = JSON.parse(device.subscription) as WebPushSubscription
    return [
      {
        user,
        deviceId: device.id,
        subscription,
        switches: switchesOf(device),
        access: accessOf(device),
      },
    ]
  })
  if (!tx.relay.settings.REINS_PUSH_URL) return browsers
  return [...browsers, { user, deviceId: null, subscription: null, switches: user.notify }]
}

/** A limited device hears only of its agents, and of requests only if it may answer them. */
function concerns(access: DeviceAccess, { kind, agentId }: Notice): boolean {
  if (kind === "closed") return true
  return !!agentId && seesAgent(access, agentId) && (kind !== "requests" || access.approve)
}

export function wants({ switches, subscription, access }: Recipient, notice: Notice): boolean {
  const { kind } = notice
  if (access && !concerns(access, notice)) return false
  const switched = NOTICE_KINDS.find((one) => one === kind)
  if (switched) return switches[switched]
  if (kind === "missed") return switches.requests
  if (kind === "pro") return true
  return kind === "joined" ? subscription !== null : !!subscription?.withdraws
}

const ADDRESS_MESSAGES: Partial<Record<Notice["kind"], string>> = {
  requests: "Open Reins to review the request.",
  questions: "Open Reins to answer it.",
  failures: "Open Reins to see why.",
  finished: "Open Reins to see what it did.",
  missed: "It counts as denied. Open Reins to try it again.",
  pro: "Notifications stop then. Open Reins to renew it.",
  test: "This is the test that you asked for.",
}

/** Nothing encrypts this, so it says who needs the owner, and never what for. */
function addressBody(user: User, notice: Notice, expiresAt: number): string {
  const { kind, title, path, agentId, request } = notice
  return JSON.stringify({
    kind,
    title,
    message: ADDRESS_MESSAGES[kind],
    path: `/app/${path}`,
    timeSensitive: isUrgent(user, notice),
    userId: user.id,
    agentId,
    requestId: request?.id,
    expiresAt: isoTime(expiresAt),
  })
}

const isUrgent = (user: User, notice: Notice) => user.notify.timeSensitive && needsAnswer(notice)

/** Resolves with why it failed, if it did. */
export async function send(
  relay: Relay,
  { user, subscription }: Recipient,
  notice: Notice,
  expiresAt: number,
): Promise<PostFailure | undefined> {
  try {
    if (subscription) {
      const pushed = { ...notice, userId: user.id, timeSensitive: isUrgent(user, notice) }
      return void (await sendWebPush(relay, subscription, pushed, expiresAt))
    }
    await post(relay.settings.REINS_PUSH_URL!, {
      headers: { "content-type": "application/json" },
      body: addressBody(user, notice, expiresAt),
      publicOnly: false,
    })
  } catch (error) {
    if (error instanceof PostFailure) return error
    logFailure("Sending a notice", error)
    return new PostFailure("was sent nothing, and the relay's terminal says why")
  }
}

const hasEnded = ({ subscription }: Recipient, failure?: PostFailure) =>
  subscription !== null && (failure?.status === 404 || failure?.status === 410)

export function causeOf(recipient: Recipient, failure: PostFailure): string {
  if (hasEnded(recipient, failure)) {
    return "The push service has ended this subscription. Turn notifications on again."
  }
  return `The push ${recipient.subscription ? "service" : "address"} ${failure.message}.`
}

/** Keeps the failure for Settings and `reins doctor`, or clears the last one. */
export async function noteOutcome(tx: Transaction, recipient: Recipient, failure?: PostFailure) {
  const ended = hasEnded(recipient, failure) || undefined
  const pushFailure = failure
    ? JSON.stringify({ at: isoTime(tx.now), cause: causeOf(recipient, failure), ended })
    : null
  if (recipient.deviceId === null) {
    await tx.sql.once((db) =>
      db.updateTable("users").set({ pushFailure }).where("id", "=", tx.userId),
    )
    return
  }
  const device = (await listDevices(tx.sql, tx.userId)).find(({ id }) => id === recipient.deviceId)
  // It may have subscribed anew while this was on its way.
  if (!device || device.subscription !== JSON.stringify(recipient.subscription)) return
  await saveDevice(tx, device, ended ? { pushFailure, subscription: null } : { pushFailure })
}
