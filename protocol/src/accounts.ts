import { z } from "zod"

export interface User {
  id: string
  email: string
  createdAt: string
  isPro: boolean
  proExpiresAt: string | null
  notify: NotifySettings
  /** The relay was restored from a backup. No rule approves anything until the owner has seen so. */
  restoredAt?: string
}

export const notifySettingsSchema = z.object({ requests: z.boolean(), timeSensitive: z.boolean() })
export type NotifySettings = z.infer<typeof notifySettingsSchema>

export interface Session {
  token: string
  user: User
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, "An email address is at most 254 characters")
  .pipe(z.email({ pattern: z.regexes.html5Email, error: "Enter a valid email address" }))

export const signInCodeSchema = z
  .string()
  .max(64, "The code is 6 digits")
  .transform((code) => code.replace(/[\s-]/g, ""))
  .pipe(z.string().regex(/^\d{6}$/, "The code is 6 digits"))

export const codeRequestSchema = z.object({ email: emailSchema })
export const verifySchema = z.object({ email: emailSchema, code: signInCodeSchema })
export const userPatchSchema = z.object({ notify: notifySettingsSchema.partial() })
export const proSwitchSchema = z.object({ active: z.boolean() })
