import { actionTypeSchema } from "@reins/protocol"
import { z } from "zod"

const toolMappingSchema = z.object({
  actionType: actionTypeSchema,
  /** The argument that holds the target. */
  target: z.string().optional(),
})

/** The usual `mcpServers` entry, plus `tools`, which gives each tool its action type. */
export const mcpServerSchema = z
  .object({
    command: z.string().optional(),
    args: z.array(z.string()).optional(),
    env: z.record(z.string(), z.string()).optional(),
    cwd: z.string().optional(),
    type: z.string().optional(),
    disabled: z.boolean().optional(),
    /** Checked on connecting, since it may hold a `${VARIABLE}`. */
    url: z.string().optional(),
    headers: z.record(z.string(), z.string()).optional(),
    tools: z.record(z.string(), toolMappingSchema).optional(),
  })
  .refine((server) => server.command ?? server.url, "A server needs a command or a url")
export type McpServerDefinition = z.infer<typeof mcpServerSchema>

export const PRESET_NAMES = ["opencode", "gemini", "codex", "claude"] as const
export type PresetName = (typeof PRESET_NAMES)[number]

export const DEMO_NAMES = ["photos", "groceries", "bills"] as const
export type DemoName = (typeof DEMO_NAMES)[number]

const common = z.object({
  folder: z.string(),
  standingInstructions: z.string().optional(),
})

export const agentDefinitionSchema = z.discriminatedUnion("driver", [
  common.extend({
    driver: z.literal("household"),
    model: z.string(),
    endpoint: z.url(),
    /** The name of the daemon's environment variable that holds the model key. */
    keyVariable: z.string().optional(),
    contextTokens: z.number().int().positive().optional(),
    mcpServers: z.record(z.string(), mcpServerSchema).optional(),
  }),
  common.extend({ driver: z.literal("demo"), script: z.enum(DEMO_NAMES) }),
  common.extend({
    driver: z.literal("preset"),
    preset: z.enum(PRESET_NAMES),
    model: z.string().optional(),
  }),
  common.extend({ driver: z.literal("acp"), command: z.string() }),
])
export type AgentDefinition = z.infer<typeof agentDefinitionSchema>
export type DefinitionOf<Driver extends AgentDefinition["driver"]> = Extract<
  AgentDefinition,
  { driver: Driver }
>
