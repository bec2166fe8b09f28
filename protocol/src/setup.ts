import { z } from "zod"
import { idSchema, nameSchema, pathSchema } from "./fields"
import { LIMITS } from "./limits"
import { spendingLimitsSchema, type SpendingLimits } from "./tasks"

/** What `reins setup` has made available on a computer. The phone never names a program or a key. */
export interface ComputerSetup {
  home: string
  models: { id: string; label: string; kind: "built_in" | "outside" }[]
  folders: string[]
}

/** `path` is an offered folder, or lies in one. */
export const subfolderQuerySchema = z.object({ path: pathSchema })

const standingInstructionsSchema = z
  .string()
  .trim()
  .max(LIMITS.stepChars, "Standing instructions are at most 20,000 characters")

export const newAgentSchema = z.object({
  name: nameSchema,
  folder: pathSchema,
  modelId: idSchema,
  standingInstructions: standingInstructionsSchema.optional(),
})

export const agentSettingsPatchSchema = z
  .object({
    standingInstructions: standingInstructionsSchema,
    notes: z.string().trim().max(LIMITS.noteChars, "Notes are at most 2,000 characters"),
    limits: spendingLimitsSchema.partial(),
    mail: z.boolean(),
    /** The standing instructions, or else the notes, that the edit began from. If they are others now: `changed`. */
    ifUnchangedFrom: standingInstructionsSchema,
  })
  .partial()
  .refine(
    (patch) => Object.keys(patch).length > 0,
    "Give standingInstructions, mail, notes or limits",
  )

export interface AgentSettings {
  standingInstructions: string
  /** What the agent has written down for its later tasks. */
  notes: string
  limits: SpendingLimits
  /** It has `send_mail`. */
  mail: boolean
  /** The address of the computer's mail account, if it has one. */
  mailFrom?: string
  /** Of its cost, where that is known. */
  currency?: string
  /** The model's or the outside agent's name, for display. */
  model: string
}
