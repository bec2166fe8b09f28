import { createOpenAICompatible } from "@ai-sdk/openai-compatible"
import type { ModelSetup } from "./model-caller"
import { explainFailure, type ModelAddress } from "./model-failure"
import { fetchFromModel } from "./model-fetch"
import { serverWindow } from "./server-window"
import { yieldingToStrictServers } from "./strict-server"

export function modelAt(
  address: ModelAddress,
  key?: string,
): Pick<ModelSetup, "model" | "explain" | "serverWindow"> {
  const provider = createOpenAICompatible({
    name: "own",
    baseURL: address.endpoint,
    apiKey: key,
    includeUsage: true,
    fetch: yieldingToStrictServers(fetchFromModel),
  })
  return {
    model: provider.chatModel(address.model),
    serverWindow: (signal) => serverWindow(address, key, signal),
    explain(failure) {
      const text = explainFailure(failure, address)
      // Some endpoints quote a key that they refuse.
      return key ? text.replaceAll(key, "[key]") : text
    },
  }
}
