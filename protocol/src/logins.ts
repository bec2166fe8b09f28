import { z } from "zod"
import { nameSchema } from "./fields"

function originOf(text: string): string | undefined {
  try {
    const url = new URL(text.includes("://") ? text : `https://${text}`)
    const isPlain = /^https?:$/.test(url.protocol) && !url.username && !/\s/.test(text)
    return isPlain ? url.origin : undefined
  } catch {
    return undefined
  }
}

/** A scheme, host and port. Takes any address on the site; without a scheme it is HTTPS. */
export const siteSchema = z
  .string()
  .trim()
  .max(2000)
  .transform(originOf)
  .pipe(z.string("Enter the site's address, such as https://library.example"))

export const loginSchema = z.object({
  name: nameSchema.regex(/^[^{}:"\\]*$/, "A login's name cannot hold { } : \" or \\"),
  site: siteSchema,
})
export type Login = z.infer<typeof loginSchema>

export const loginDraftSchema = loginSchema.extend({
  value: z
    .string()
    .min(3, "A password or PIN has at least 3 characters")
    .max(4000, "A password is at most 4,000 characters")
    .regex(/^[^\r\n\0]*$/, "A password is one line"),
})
export type LoginDraft = z.infer<typeof loginDraftSchema>

export interface Logins {
  items: Login[]
  /** Where the agent has cookies or other stored data, and so may be signed in. */
  sites: string[]
}

/** What a model writes, and reads, in place of a secret's value. */
export const placeholderFor = (name: string) => `{{secret:${name}}}`
