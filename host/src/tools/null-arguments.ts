import { z } from "zod"
import type { GatedTool } from "./tool"

const argumentsSchema = z.record(z.string(), z.unknown())

/** Models write `null` for an optional argument that they mean to leave out. */
export function acceptingNulls(tool: GatedTool): GatedTool {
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
