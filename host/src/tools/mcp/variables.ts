import type { McpServerDefinition } from "../../driver/definition"

/** `${NAME}`, `${env:NAME}` and `${NAME:-default}`. */
const VARIABLE = /\$\{(?:env:)?(\w+)(?::-([^}]*))?\}/g

export const variablesNamedBy = (server: McpServerDefinition): string[] =>
  [...JSON.stringify(server).matchAll(VARIABLE)].map(([, name]) => name!)

export function withVariables(
  server: McpServerDefinition,
  valueOf: (name: string) => string | undefined,
): McpServerDefinition {
  const fill = (_whole: string, name: string, fallback: string | undefined) => {
    const value = valueOf(name) || fallback
    if (value === undefined) throw new Error(`${name} is not set where Reins was started`)
    return value
  }
  return JSON.parse(JSON.stringify(server), (_key, value: unknown) =>
    typeof value === "string" ? value.replace(VARIABLE, fill) : value,
  )
}
