import { PRESETS } from "../agents/outside/presets"
import type { AgentDefinition, Model } from "../driver/definition"
import { variablesNamedBy } from "../tools/mcp/variables"

/** Reins' own settings, then what programs need for language, time, folders, trust and proxies. */
const SETTING =
  /^(PATH|DATABASE_URL|SMTP_\w+|REINS_\w+|LANG(UAGE)?|LC_\w+|TZ|XDG_\w+_HOME|NODE_EXTRA_CA_CERTS|SSL_CERT_(FILE|DIR)|(HTTPS?|ALL|NO)_PROXY|(https?|all|no)_proxy)$/

/** A service starts with a bare environment. It gets the settings, and only the keys in use. */
export function serviceEnvironment(
  env: NodeJS.ProcessEnv,
  definitions: (AgentDefinition | Model)[],
): Record<string, string> {
  const isNeeded = (name: string) =>
    SETTING.test(name) || definitions.some((each) => uses(each, name))
  return Object.fromEntries(
    Object.entries(env).filter(
      (entry): entry is [string, string] => Boolean(entry[1]) && isNeeded(entry[0]),
    ),
  )
}

function uses(definition: AgentDefinition | Model, variable: string): boolean {
  if (definition.driver === "preset") return PRESETS[definition.preset].variables.test(variable)
  if (definition.driver !== "household") return false
  const named = Object.values(definition.mcpServers ?? {}).flatMap(variablesNamedBy)
  return variable === definition.keyVariable || named.includes(variable)
}
