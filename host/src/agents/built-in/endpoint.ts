import { createOpenAICompatible } from "@ai-sdk/openai-compatible"
import type { ModelSetup } from "./model-caller"
import { explainFailure, type ModelAddress } from "./model-failure"
import { fetchFromModel } from "./model-fetch"

export function modelAt(
  address: ModelAddress,
  key?: string,
): Pick<ModelSetup, "model" | "explain"> {
  const provider = createOpenAICompatible({
    name: "own",
    baseURL: address.endpoint,
    apiKey: key,
    fetch: fetchFromModel,
  })
  return {
    model: provider.chatModel(address.model),
    explain(failure) {
      const text = explainFailure(failure, address)
      // Some endpoints quote a key that they refuse.
      return key ? text.replaceAll(key, "[key]") : text
    },
  }
}
