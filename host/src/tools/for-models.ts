import { z } from "zod"
import type { GatedTool } from "./tool"

const argumentsSchema = z.record(z.string(), z.unknown())

/** A tool as real models and their servers can use it. */
export function forModels(tool: GatedTool): GatedTool {
  return { ...acceptingNulls(tool), inputSchema: withoutFinePrint(tool.inputSchema) }
}

/**
 * llama.cpp turns a schema into a grammar, and refuses the whole request over a pattern that it
 * cannot convert or a long length. The tool still checks its input.
 */
function withoutFinePrint(schema: GatedTool["inputSchema"]): GatedTool["inputSchema"] {
  const isFinePrint = (key: string, value: unknown) =>
    (/^(pattern|(min|max)(Length|Items))$/.test(key) && typeof value !== "object") ||
    value === Number.MAX_SAFE_INTEGER
  return JSON.parse(JSON.stringify(schema), (key, value: unknown) =>
    isFinePrint(key, value) ? undefined : value,
  )
}

/** Models write `null` for an optional argument that they mean to leave out. */
function acceptingNulls(tool: GatedTool): GatedTool {
  const required = z.array(z.string()).catch([]).parse(tool.inputSchema.required)
  const properties = argumentsSchema.catch({}).parse(tool.inputSchema.properties)
  const meansNull = (name: string) =>
    required.includes(name) || /"null"|"nullable":true/.test(JSON.stringify(properties[name] ?? {}))
  return {
    ...tool,
    run(input, signal) {
      const given = argumentsSchema.safeParse(input).data
      if (!given) return tool.run(input, signal)
      const meant = Object.entries(given).filter(
        ([name, value]) => value !== null || meansNull(name),
      )
      return tool.run(Object.fromEntries(meant), signal)
    },
  }
}
