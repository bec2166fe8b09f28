import { z } from "zod"
import { url } from "./url"

/** For signing in, mail and notifications. */
export const ACCOUNT_SETTINGS = {
  SMTP_URL: url(/^smtps?$/, "smtps://user:password@mail.example.com"),
  SMTP_FROM: z.string().optional(),
  REINS_PUSH_URL: url(/^https?$/, "https://push.example.com/reins"),
  REINS_SIGN_IN_RATE: z.coerce
    .number("Expected a number of requests a minute")
    .int()
    .min(1)
    .default(60),
}
