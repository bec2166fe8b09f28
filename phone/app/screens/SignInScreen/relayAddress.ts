import { z } from "zod"
import { buildSettings } from "@/config"
import { t } from "@/i18n"

const ADDRESS = /^(https?:\/\/)?([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(\/.*)?$/
const LOOPBACK = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:|$)/

/** Takes an address as people type or paste it, and gives its origin. */
const typedAddressSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(ADDRESS, t("signIn.relayInvalid"))
  .transform((text) => {
    const [, scheme = "https://", host, port = ""] = ADDRESS.exec(text) ?? []
    return scheme + host + port
  })
  .refine(
    (origin) => origin.startsWith("https:") || LOOPBACK.test(origin),
    t("signIn.relayInsecure"),
  )

export const relayAddressSchema = buildSettings.asksForRelay ? typedAddressSchema : z.string()
