import { createOpenAICompatible } from "@ai-sdk/openai-compatible"
import { builtInTools } from "../../tools"
import { McpServers } from "../../tools/mcp/servers"
import type { DefinitionOf } from "../../driver/definition"
import type { AgentDriver, RunContext } from "../../driver/driver"
import { AgentLoop } from "./agent-loop"
import { explainModelFailure } from "./model-failure"
import { systemPrompt } from "./system-prompt"
import { fetchAsStream } from "./whole-answers"

/** Ollama's own default. It cuts a longer prompt silently, instructions and all. */
const DEFAULT_CONTEXT_TOKENS = 4096

export function createBuiltInDriver(
  definition: DefinitionOf<"household">,
  context: RunContext,
): AgentDriver {
  const { modelKey } = context
  const provider = createOpenAICompatible({
    name: "household",
    baseURL: definition.endpoint,
    apiKey: modelKey,
    fetch: fetchAsStream,
  })
  const ownTools = builtInTools(context)
  const servers = new McpServers(context, definition.mcpServers ?? {})
  return new AgentLoop(context, {
    model: provider.chatModel(definition.model),
    contextTokens: definition.contextTokens ?? DEFAULT_CONTEXT_TOKENS,
    system: () => systemPrompt(context, definition.standingInstructions),
    tools: async (signal) => [...ownTools, ...(await servers.tools(signal))],
    explain(failure) {
      const text = explainModelFailure(failure, definition)
      // Some endpoints quote a key that they refuse.
      return modelKey ? text.replaceAll(modelKey, "[key]") : text
    },
    close: () => servers.close(),
  })
}
