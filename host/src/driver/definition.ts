import { actionTypeSchema, currencySchema, spendingLimitsSchema } from "@reins/protocol"
import { z } from "zod"

const toolMappingSchema = z.object({
  actionType: actionTypeSchema,
  /** The argument that holds the target. */
  target: z.string().optional(),
  /** For a purchase: the argument that holds its price. */
  amount: z.string().optional(),
  /** The argument that holds the price's currency, or the currency itself. */
  currency: z.string().optional(),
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

export const DEMO_NAMES = ["downloads", "photos", "groceries", "bills"] as const
export type DemoName = (typeof DEMO_NAMES)[number]

const common = z.object({
  folder: z.string(),
  standingInstructions: z.string().optional(),
  /** It has `send_mail`. */
  mail: z.boolean().optional(),
  limits: spendingLimitsSchema.partial().optional(),
})

/** `household` is the built-in agent's name in the store and on the wire. */
const builtInModel = z.object({
  driver: z.literal("household"),
  model: z.string(),
  endpoint: z.url(),
  /** The name of the daemon's environment variable that holds the model key. */
  keyVariable: z.string().optional(),
  contextTokens: z.number().int().positive().optional(),
  mcpServers: z.record(z.string(), mcpServerSchema).optional(),
})
const presetModel = z.object({
  driver: z.literal("preset"),
  preset: z.enum(PRESET_NAMES),
  model: z.string().optional(),
})
const acpModel = z.object({ driver: z.literal("acp"), command: z.string() })

const price = z.number().min(0)
/** For a million tokens. `cached`: input that the server had seen before. */
const priced = {
  prices: z
    .object({ input: price, output: price, cached: price.optional(), currency: currencySchema })
    .optional(),
}

/** What an agent runs on. */
export const modelSchema = z.discriminatedUnion("driver", [
  builtInModel.extend(priced),
  presetModel.extend(priced),
  acpModel.extend(priced),
])
export type Model = z.infer<typeof modelSchema>

/** What stays the same over a change of key, window, prices or MCP servers. */
export function identityOf(model: Model | AgentDefinition): unknown[] {
  if (model.driver === "household") return [model.endpoint, model.model]
  if (model.driver === "preset") return [model.preset, model.model]
  return model.driver === "acp" ? [model.command] : []
}

export const agentDefinitionSchema = z.discriminatedUnion("driver", [
  common.extend(builtInModel.shape),
  common.extend({ driver: z.literal("demo"), script: z.enum(DEMO_NAMES) }),
  common.extend(presetModel.shape),
  common.extend(acpModel.shape),
])
export type AgentDefinition = z.infer<typeof agentDefinitionSchema>
export type DefinitionOf<Driver extends AgentDefinition["driver"]> = Extract<
  AgentDefinition,
  { driver: Driver }
>
