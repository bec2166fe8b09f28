import { rmSync } from "node:fs"
import { join } from "node:path"
import { z } from "zod"
import { readJsonFile, writeJsonFile } from "./json-file"

/** The owner's own SMTP account. */
const mailAccountSchema = z.object({
  host: z.string(),
  port: z.number(),
  /** TLS from the start. Otherwise it is begun with STARTTLS. */
  secure: z.boolean(),
  user: z.string().optional(),
  password: z.string().optional(),
  from: z.object({ name: z.string(), address: z.string() }),
})
export type MailAccount = z.infer<typeof mailAccountSchema>

const mailPath = (home: string) => join(home, "mail.json")

export const readMailAccount = (home: string) =>
  readJsonFile(mailPath(home), mailAccountSchema, "run reins setup")

export function writeMailAccount(home: string, account: MailAccount | null): void {
  if (account) writeJsonFile(mailPath(home), account)
  else rmSync(mailPath(home), { force: true })
}
