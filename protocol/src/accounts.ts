import { z } from "zod"
import { idSchema, nameSchema, timeSchema } from "./fields"
import { noticeSwitchesSchema } from "./notices"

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

/** The switches are those of the relay's push address. Each device has its own. */
export const notifySettingsSchema = noticeSwitchesSchema.extend({ timeSensitive: z.boolean() })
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

const signInCodeSchema = z
  .string()
  .max(64, "The code is 6 digits")
  .transform((code) => code.replace(/[\s-]/g, ""))
  .pipe(z.string().regex(/^\d{6}$/, "The code is 6 digits"))

export const codeRequestSchema = z.object({ email: emailSchema })
export const oneTimeCodeSchema = z.object({ code: signInCodeSchema })
export const verifySchema = oneTimeCodeSchema.extend({
  email: emailSchema,
  /** Of the device that signs in. */
  name: nameSchema.optional(),
})

export interface CodeSent {
  sentBy: "email" | "terminal"
}

/** The Stops that were still waiting on the device. They are carried out first. */
export const signOutSchema = z
  .object({
    stops: z
      .array(
        z.object({
          agentId: idSchema,
          runId: idSchema.nullable().optional(),
          at: timeSchema.optional(),
        }),
      )
      .optional(),
  })
  .optional()
export type WaitingStop = NonNullable<NonNullable<z.infer<typeof signOutSchema>>["stops"]>[number]

export const userPatchSchema = z.object({ notify: notifySettingsSchema.partial() })
export const proSwitchSchema = z.object({ active: z.boolean() })
