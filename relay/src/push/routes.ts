import { ECDH } from "node:crypto"
import {
  DURATIONS,
  pushRenewalSchema,
  pushSubscriptionSchema,
  pushTestSchema,
  Refusal,
  TEST_NOTICE,
  type PushAddress,
  type WebPushSubscription,
} from "@reins/protocol"
import { ownersOnly } from "../core/access"
import { DONE, type RouteCall, type Handlers, type OpenCall } from "../core/handlers"
import type { Transaction } from "../core/transaction"
import { deviceOf, failureOf, listDevices, requireDevice, saveDevice } from "../devices/records"
import { readUser } from "../identity/users"
import { notFound } from "../refusals"
import { sha256 } from "../sha256"
import { looksPublic, NOT_PUBLIC } from "./post"
import { causeOf, noteOutcome, recipientsOf, send } from "./recipients"
import { pushKeys } from "./web-push"

async function addressOf({ relay, sql, caller }: RouteCall): Promise<PushAddress | null> {
  if (!relay.settings.REINS_PUSH_URL || caller.access) return null
  const [user] = await sql.once((db) =>
    db.selectFrom("users").select("pushFailure").where("id", "=", caller.userId),
  )
  return { lastFailure: user ? failureOf(user) : null }
}

async function requirePro({ relay, sql, caller }: RouteCall): Promise<void> {
  if ((await readUser(sql, caller.userId, relay.clock.now())).isPro) return
  throw new Refusal("pro_required", "Notifications need Pro")
}

function checkSubscription({ relay }: OpenCall, { endpoint, keys }: WebPushSubscription): void {
  if (!relay.settings.REINS_PUSH_ALLOW_PRIVATE && !looksPublic(endpoint)) {
    throw new Refusal("bad_input", `The push service ${NOT_PUBLIC}`)
  }
  try {
    ECDH.convertKey(Buffer.from(keys.p256dh, "base64url"), "prime256v1")
  } catch {
    throw new Refusal("bad_input", "keys.p256dh: Not a valid key")
  }
}

const renewalHashOf = (auth: string) => sha256(auth.replace(/=+$/, ""))

async function keepSubscription(tx: Transaction, id: string, given: WebPushSubscription | null) {
  const device = await requireDevice(tx.sql, tx.userId, id)
  const subscription = given && JSON.stringify(given)
  const pushFailure = given && subscription === device.subscription ? device.pushFailure : null
  const renewalHash = given && renewalHashOf(given.keys.auth)
  return saveDevice(tx, device, { subscription, pushFailure, renewalHash })
}

export const pushRenewalRoutes = {
  "POST /push/renewal": async (call) => {
    const { oldAuth, subscription } = call.input(pushRenewalSchema)
    checkSubscription(call, subscription)
    const [device] = await call.sql.once((db) =>
      db
        .selectFrom("devices")
        .select(["id", "userId"])
        .where("renewalHash", "=", renewalHashOf(oldAuth)),
    )
    if (!device) throw notFound("subscription")
    await call.relay.write(device.userId, (tx) => keepSubscription(tx, device.id, subscription))
    return DONE
  },
} satisfies Handlers

export const pushRoutes = {
  "GET /push": async (call) => ({
    publicKey: (await pushKeys(call.relay)).publicKey,
    address: await addressOf(call),
  }),
  "PUT /push/subscription": async (call) => {
    const subscription = call.input(pushSubscriptionSchema)
    checkSubscription(call, subscription)
    await requirePro(call)
    return call.write((tx) => keepSubscription(tx, call.caller.subjectId, subscription))
  },
  "DELETE /push/subscription": ({ write, caller }) =>
    write((tx) => keepSubscription(tx, caller.subjectId, null)),
  "POST /push/test": async (call) => {
    const { relay, caller, write, input } = call
    const deviceId = input(pushTestSchema).to === "device" ? caller.subjectId : null
    if (!deviceId && caller.access) throw ownersOnly()
    await requirePro(call)
    const recipient = (await write(recipientsOf)).find((one) => one.deviceId === deviceId)
    if (!recipient) {
      const lack = deviceId
        ? "This device's notifications are off"
        : "This relay has no push address"
      throw new Refusal("bad_input", lack)
    }
    const failure = await send(relay, recipient, TEST_NOTICE, relay.clock.now() + DURATIONS.request)
    await write((tx) => noteOutcome(tx, recipient, failure))
    if (failure) throw new Refusal("unavailable", causeOf(recipient, failure))
    return DONE
  },
} satisfies Handlers

export const hostPushRoutes = {
  "GET /host/notifications": async (call) => {
    const { relay, sql, caller } = call
    const { isPro, notify } = await readUser(sql, caller.userId, relay.clock.now())
    const address = await addressOf(call)
    const devices = (await listDevices(sql, caller.userId)).map((row) => {
      const { name, subscribed, notify, lastFailure } = deviceOf(row)
      return { name, on: subscribed && notify.requests, lastFailure }
    })
    return { isPro, devices, address: address && { ...address, on: notify.requests } }
  },
} satisfies Handlers
