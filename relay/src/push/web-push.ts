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

/** Apple asks for a new token no more than once an hour. The library's last for 12. */
const TOKEN_REUSE_MS = 6 * 60 * 60_000
const MOST_TOKENS = 100
const tokens = new Map<string, { header: string; until: number }>()

async function authorizationFor(relay: Relay, endpoint: string): Promise<string> {
  const { getVapidHeaders } = await import("web-push")
  const { publicKey, privateKey } = await pushKeys(relay)
  const [audience, contact] = [new URL(endpoint).origin, contactOf(relay)]
  const key = `${audience} ${contact} ${publicKey}`
  const kept = tokens.get(key)
  if (kept && Date.now() < kept.until) return kept.header
  const header = getVapidHeaders(
    audience,
    contact,
    publicKey,
    privateKey,
    "aes128gcm",
  ).Authorization
  if (tokens.size >= MOST_TOKENS) tokens.clear()
  tokens.set(key, { header, until: Date.now() + TOKEN_REUSE_MS })
  return header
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
    headers: { Authorization: await authorizationFor(relay, subscription.endpoint) },
    TTL: Math.max(1, Math.ceil((expiresAt - relay.clock.now()) / 1000)),
    urgency: needsAnswer(notice) || notice.kind === "test" ? "high" : "normal",
    // A withdrawal then replaces a notice that the service still holds for a phone that is off.
    topic: createHash("sha256").update(notice.tag).digest("base64url").slice(0, 32),
  })
  const publicOnly = !relay.settings.REINS_PUSH_ALLOW_PRIVATE
  await post(subscription.endpoint, { headers, body, publicOnly })
}
