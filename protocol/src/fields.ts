import { z } from "zod"
import { fitsBytes, LIMITS } from "./limits"

export const idSchema = z.string().regex(/^[\w.:-]{1,128}$/, "Not a valid id")

/** Always the relay's time, whoever wrote it. */
export const timeSchema = z.iso.datetime({ offset: true })

export const countSchema = z.number().int().min(0)

export const pathSchema = z.string().min(1).max(4096)

/** The signed-in device that decided, saved or sent something, by its name at that time. */
export const deviceRefSchema = z.object({
  id: idSchema,
  name: z.string(),
  limited: z.boolean().optional(),
})
export type DeviceRef = z.infer<typeof deviceRefSchema>

/** Where the words that set a task came from. `computer`: they were typed at its terminal. */
export const sourceSchema = z.object({
  kind: z.enum(["device", "computer", "schedule", "agent"]),
  /** These are the device's or the agent's. */
  id: idSchema.optional(),
  name: z.string().optional(),
  limited: z.boolean().optional(),
  /** The agents that have passed this work on since a person last had a say, in order. */
  chain: z.array(idSchema).optional(),
})
export type Source = z.infer<typeof sourceSchema>

/** Another agent is written to as the recipient `agent:NAME`. */
export const HAND_OFF_TO = "agent:"

export const nameSchema = z
  .string()
  .trim()
  .min(1, "Enter a name")
  .max(LIMITS.nameChars, `A name is at most ${LIMITS.nameChars} characters`)
  .regex(/^[^\p{Cc}\u202a-\u202e\u2066-\u2069]*$/u, "A name cannot hold control characters")
  .regex(/[^\s\p{Default_Ignorable_Code_Point}\p{Cf}\p{M}\u2800]/u, "Enter a name that can be seen")

/** Two names with one key would look alike, so they cannot stand side by side. */
export function nameKey(name: string): string {
  const seen = name.normalize("NFKC").replace(/\p{Default_Ignorable_Code_Point}/gu, "")
  return seen.replace(/\s+/g, " ").trim().toLowerCase()
}

export function textOfBytes(what: string, limit: number) {
  const size = limit >= 2 ** 20 ? `${limit / 2 ** 20} MB` : `${limit / 1024} KB`
  return z.string().refine((text) => fitsBytes(text, limit), {
    error: `${what} is at most ${size}`,
    abort: true,
  })
}

/** The first problem of a failed parse, as one line that names the field. */
export function describeIssue(error: z.ZodError): string {
  const [issue] = error.issues
  if (!issue) return "Invalid input"
  return issue.path.length > 0 ? `${issue.path.join(".")}: ${issue.message}` : issue.message
}
