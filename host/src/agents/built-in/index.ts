import type { DefinitionOf } from "../../driver/definition"
import type { AgentDriver, RunContext } from "../../driver/driver"
import { builtInTools } from "../../tools"
import { McpServers } from "../../tools/mcp/servers"
import { withNearNames } from "../../tools/near-names"
import type { GatedTool } from "../../tools/tool"
import { AgentLoop } from "./agent-loop"
import { modelAt } from "./endpoint"
import { systemPrompt } from "./system-prompt"

export { tryModel } from "./try-model"

/** A server with a smaller window says so, and the prompt is then made to fit. */
const USUAL_CONTEXT_TOKENS = 32_768
/** Ollama does not say so: past its own default it cuts the prompt, instructions and all. */
const OLLAMA = { port: "11434", contextTokens: 4096 }

export function createBuiltInDriver(
  definition: DefinitionOf<"household">,
  context: RunContext,
): AgentDriver {
  const servers = new McpServers(context, definition.mcpServers ?? {})
  const isOllama = new URL(definition.endpoint).port === OLLAMA.port
  let ownTools: GatedTool[] | undefined
  return new AgentLoop(context, {
    ...modelAt(definition, context.modelKey),
    contextTokens:
      definition.contextTokens ?? (isOllama ? OLLAMA.contextTokens : USUAL_CONTEXT_TOKENS),
    system: () => systemPrompt(context, definition.standingInstructions),
    async tools(signal, pageBytes) {
      ownTools ??= builtInTools(context, pageBytes).map((tool) => withNearNames(context, tool))
      return [...ownTools, ...(await servers.tools(signal))]
    },
    close: () => servers.close(),
  })
}
