import { z } from "zod"
import { deviceAccessSchema } from "./devices"
import { idSchema, nameSchema } from "./fields"
import type { SandboxReport } from "./sandbox"

/** No 0, O, 1, I or L. */
export const PAIRING_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"

export const pairingTargetSchema = z.enum(["host", "display", "device"])
export type PairingTarget = z.infer<typeof pairingTargetSchema>

export interface PairingCode {
  code: string
  target: PairingTarget
  expiresAt: string
  /** SHA-256 of the relay's own certificate authority, in hex, when it uses one. */
  caFingerprint: string | null
}

const CODE_SHAPE = "A pairing code is 8 letters and digits"

const pairingCodeSchema = z
  .string()
  .max(64, CODE_SHAPE)
  .transform((code) => code.replace(/[\s-]/g, "").toUpperCase())
  .pipe(z.string().regex(/^[A-Z0-9]{8}$/, CODE_SHAPE))

export const osSchema = z.enum(["mac", "linux"])

export interface Host {
  id: string
  userId: string
  name: string
  os: z.infer<typeof osSchema>
  pairedAt: string
  lastSeenAt: string
  online: boolean
  /** As of its last connection. */
  protocol?: number
  sandbox?: SandboxReport
}

export const newPairingSchema = z
  .object({ target: pairingTargetSchema, access: deviceAccessSchema.nullish() })
  .refine(({ target, access }) => !access || target === "device", {
    path: ["access"],
    error: "Only a device's code takes it",
  })
export const pairingPeekSchema = z.object({ code: pairingCodeSchema })
export const renameSchema = z.object({ name: nameSchema })
export const claimSchema = renameSchema.extend({ code: pairingCodeSchema })
export const hostClaimSchema = claimSchema.extend({
  os: osSchema,
  /** Made once by the computer, so that pairing again finds the same host. */
  machineId: idSchema,
  /** Without it, a computer that pairs again keeps the name that it has. */
  rename: z.boolean().optional(),
})
export const farewellSchema = z.object({ token: z.string().max(128) })

export interface PairingLink {
  code: string
  relay?: string
  caFingerprint?: string | null
}

/** The text of a pairing QR code. */
export function formatPairingLink({ code, relay, caFingerprint }: PairingLink): string {
  const query = new URLSearchParams({ code })
  if (relay) query.set("relay", relay)
  if (caFingerprint) query.set("ca", caFingerprint)
  return `reins://pair?${query.toString()}`
}

/** The text of Add a device's QR code: a web address, so that any phone's camera opens it. */
export const formatJoinLink = (relay: string, code: string) => `${relay}/app/sign-in?join=${code}`

/** Reads a typed code or a QR code's text. */
export function parsePairingLink(text: string): PairingLink | null {
  const [, relay, joinCode] =
    /^(https?:\/\/[^/]+)\/app\/sign-in\?join=(\w+)$/.exec(text.trim()) ?? []
  if (joinCode) return parsePairingLink(formatPairingLink({ code: joinCode, relay }))
  const query = /^reins:\/\/pair\?(.*)$/i.exec(text.trim())?.[1]
  const fields = new URLSearchParams(query ?? { code: text })
  const code = pairingCodeSchema.safeParse(fields.get("code"))
  if (!code.success) return null
  return {
    code: code.data,
    relay: fields.get("relay") ?? undefined,
    caFingerprint: fields.get("ca"),
  }
}
