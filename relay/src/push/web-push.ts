import { createHash } from "node:crypto"
import { needsAnswer, type PushedNotice, type WebPushSubscription } from "@reins/protocol"
import type { Relay } from "../core/relay"
import { isPublicContact } from "../settings/accounts"
import { keepRelayValue, readRelayValue } from "../storage/relay-values"
import { post } from "./post"

/** The standard wants a contact. This one is well formed, and tells nothing of the owner. */
const NO_CONTACT = "mailto:reins@example.com"

/** Made on first use and kept in the database, so that every relay on it signs alike. */
export async function pushKeys(relay: Relay): Promise<{ publicKey: string; privateKey: string }> {
  const kept = await readRelayValue(relay.db.reader, "pushKeys")
  if (kept) return JSON.parse(kept)
  const { generateVAPIDKeys } = await import("web-push")
  const made = JSON.stringify(generateVAPIDKeys())
  return JSON.parse(
    await relay.write("push keys", ({ sql }) => keepRelayValue(sql, "pushKeys", made)),
  )
}

function contactOf({ settings }: Relay): string {
  const { REINS_PUSH_CONTACT, REINS_PUBLIC_URL = "" } = settings
  return REINS_PUSH_CONTACT ?? (isPublicContact(REINS_PUBLIC_URL) ? REINS_PUBLIC_URL : NO_CONTACT)
}

/** Encrypts it for this browser alone, and posts it to the browser's push service. */
export async function sendWebPush(
  relay: Relay,
  subscription: WebPushSubscription,
  notice: PushedNotice,
  expiresAt: number,
): Promise<void> {
  const { generateRequestDetails } = await import("web-push")
  const { headers, body } = generateRequestDetails(subscription, JSON.stringify(notice), {
    vapidDetails: { subject: contactOf(relay), ...(await pushKeys(relay)) },
    TTL: Math.max(1, Math.ceil((expiresAt - relay.clock.now()) / 1000)),
    urgency: needsAnswer(notice) || notice.kind === "test" ? "high" : "normal",
    // A withdrawal then replaces a notice that the service still holds for a phone that is off.
    topic: createHash("sha256").update(notice.tag).digest("base64url").slice(0, 32),
  })
  const publicOnly = !relay.settings.REINS_PUSH_ALLOW_PRIVATE
  await post(subscription.endpoint, { headers, body, publicOnly })
}
