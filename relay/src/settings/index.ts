import { describeIssue } from "@reins/protocol"
import { z } from "zod"
import { ACCOUNT_SETTINGS } from "./accounts"
import { url } from "./url"

const ipSchema = z.union([z.ipv4(), z.ipv6()], "Expected an IP address")
const PROXIES = "Expected a number of proxies, or their addresses"

const settingsSchema = z
  .object({
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//i, "Expected an address such as postgres://user@host/reins")
      .optional(),
    REINS_PUBLIC_URL: url(/^https?$/, "https://reins.example.com"),
    REINS_BIND: ipSchema.optional(),
    REINS_TLS_CERT: z.string().optional(),
    REINS_TLS_KEY: z.string().optional(),
    /** How many proxies stand in front (`true` is one), or their addresses. */
    REINS_TRUST_PROXY: z
      .union(
        [
          z.string().regex(/^\d+$/).transform(Number),
          z.stringbool().transform(Number),
          z
            .string()
            .transform((list) => list.split(/\s*,\s*/))
            .pipe(z.array(z.union([ipSchema, z.cidrv4(), z.cidrv6()], PROXIES))),
        ],
        PROXIES,
      )
      .default(0),
    ...ACCOUNT_SETTINGS,
  })
  .refine((set) => !set.REINS_TLS_CERT === !set.REINS_TLS_KEY, {
    error: "Set both REINS_TLS_CERT and REINS_TLS_KEY, or neither",
  })

export type Settings = z.output<typeof settingsSchema>

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined])
  const result = settingsSchema.safeParse(Object.fromEntries(given))
  if (!result.success) throw new Error(describeIssue(result.error))
  return result.data
}
