import { readFileSync, realpathSync, statSync } from "node:fs"
import { describeIssue } from "@reins/protocol"
import { z } from "zod"
import {
  agentDefinitionSchema,
  mcpServerSchema,
  PRESET_NAMES,
  type AgentDefinition,
} from "../driver/definition"
import { typedPath } from "../state/home"
import { limitsFrom, tokenCount, type LimitOptions } from "./spending-options"

export interface DefinitionOptions extends LimitOptions {
  folder?: string
  /** Kept beside the definition, since a script has none. */
  purchaseLimit?: string
  model?: string
  endpoint?: string
  keyEnv?: string
  contextTokens?: string
  instructions?: string
  mail?: boolean
  mcp?: string
  with?: string
  acp?: string
}

type Driver = AgentDefinition["driver"]

/** Besides those that every agent takes. */
const OPTIONS_OF: Record<Driver, (keyof DefinitionOptions)[]> = {
  household: ["model", "endpoint", "keyEnv", "contextTokens", "mcp"],
  preset: ["with", "model"],
  acp: ["acp"],
  demo: [],
}

const NAME_OF: Record<Driver, string> = {
  household: "an agent on your own model",
  preset: "--with",
  acp: "--acp",
  demo: "a demo agent",
}

const serversSchema = z.record(z.string(), mcpServerSchema)

/** `before` with these options laid over it. An empty value clears an optional setting. */
export function definitionFrom(
  options: DefinitionOptions,
  before: AgentDefinition | null,
): AgentDefinition {
  const driver = driverFor(options, before)
  for (const option of Object.values(OPTIONS_OF).flat()) {
    if (options[option] === undefined || OPTIONS_OF[driver].includes(option)) continue
    const flag = option.replace(/[A-Z]/, (letter) => `-${letter.toLowerCase()}`)
    throw new Error(`--${flag} does not go with ${NAME_OF[driver]}.`)
  }

  const changes = {
    folder: read(options.folder, folderAt),
    standingInstructions: read(options.instructions, String),
    mail: options.mail,
    limits: limitsFrom(options, before?.limits),
    model: read(options.model, String),
    endpoint: read(options.endpoint, endpointAt),
    keyVariable: read(options.keyEnv, variableNamed),
    contextTokens: read(options.contextTokens, (text) => tokenCount("--context-tokens", text)),
    mcpServers: read(options.mcp, serversIn),
    preset: read(options.with, presetNamed),
    command: read(options.acp, String),
  }
  const kept =
    before?.driver === driver
      ? before
      : {
          folder: before?.folder,
          mail: before?.mail,
          standingInstructions: before?.standingInstructions,
        }
  const given = Object.entries(changes).filter(([, value]) => value !== undefined)
  const merged = Object.entries({ ...kept, ...Object.fromEntries(given), driver })
  const definition = Object.fromEntries(merged.filter(([, value]) => value !== null))

  if (!definition.folder) throw new Error("Give the agent's folder with --folder.")
  if (driver === "household" && !(definition.model && definition.endpoint)) {
    throw new Error(
      'Say what it runs on: --model M --endpoint URL, or --with NAME, or --acp "COMMAND".',
    )
  }
  const checked = agentDefinitionSchema.safeParse(definition)
  if (!checked.success) throw new Error(describeIssue(checked.error))
  return checked.data
}

function driverFor(options: DefinitionOptions, before: AgentDefinition | null): Driver {
  if (options.acp !== undefined) return "acp"
  if (options.with !== undefined) return "preset"
  return options.endpoint !== undefined ? "household" : (before?.driver ?? "household")
}

/** Undefined: not given. Null: cleared. */
function read<Value>(text: string | undefined, parse: (text: string) => Value) {
  if (text === undefined) return undefined
  return text.trim() === "" ? null : parse(text.trim())
}

export function folderAt(path: string): string {
  const folder = typedPath(path)
  if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`There is no folder at ${folder}.`)
  }
  return realpathSync.native(folder)
}

export function endpointAt(url: string): string {
  if (/^https?:\/\//i.test(url) && URL.canParse(url)) {
    return url.replace(/(\/chat\/completions)?\/*$/, "")
  }
  throw new Error("The endpoint is a web address, such as http://localhost:11434/v1.")
}

export function variableNamed(name: string): string {
  if (/^[A-Za-z_]\w*$/.test(name)) return name
  throw new Error("Give the name of an environment variable, not the key itself.")
}

function presetNamed(name: string): string {
  const preset = PRESET_NAMES.find((known) => known === name.toLowerCase())
  if (preset) return preset
  throw new Error(`--with takes one of: ${PRESET_NAMES.join(", ")}.`)
}

function serversIn(path: string) {
  try {
    const file: unknown = JSON.parse(new TextDecoder().decode(readFileSync(typedPath(path))))
    return z.object({ mcpServers: serversSchema }).parse(file).mcpServers
  } catch (error) {
    const cause = error instanceof z.ZodError ? describeIssue(error) : (error as Error).message
    throw new Error(`Cannot use ${path}: ${cause}`)
  }
}
