import { emailSchema } from "@reins/protocol"
import { z } from "zod"
import { url } from "./url"

/** Apple refuses every push whose contact is at a name that the internet does not know. */
export function isPublicContact(contact: string): boolean {
  const name = /^(?:mailto:[^@\s]+@|https:\/\/)([\w.-]+\.[a-z]{2,})(?:[:/]|$)/i.exec(contact)?.[1]
  return !!name && !/\.(localhost|local|invalid|test|example|internal|lan|home|arpa)$/i.test(name)
}

/** For signing in, mail and notifications. */
export const ACCOUNT_SETTINGS = {
  SMTP_URL: url(/^smtps?$/, "smtps://user:password@mail.example.com"),
  SMTP_FROM: z.string().optional(),
  REINS_PUSH_URL: url(/^https?$/, "https://push.example.com/reins"),
  /** Lets a browser's subscription name a private or plain HTTP address. */
  REINS_PUSH_ALLOW_PRIVATE: z.stringbool("Expected true or false").default(false),
  /** Whom a push service may contact about this relay. */
  REINS_PUSH_CONTACT: z
    .string()
    .refine(isPublicContact, "Expected mailto: or https:// and a public name")
    .optional(),
  /** Who may make an account on a relay that sends mail, beside its first and those invited. */
  REINS_SIGN_UP: z
    .string()
    .transform((list) => (list === "anyone" ? list : list.split(",")))
    .pipe(
      z.union([z.literal("anyone"), z.array(emailSchema)], "Expected anyone, or email addresses"),
    )
    .default([]),
  REINS_SIGN_IN_RATE: z.coerce
    .number("Expected a number of requests a minute")
    .int()
    .min(1)
    .default(60),
}
