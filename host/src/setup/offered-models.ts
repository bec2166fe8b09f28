import { createHash } from "node:crypto"
import { basename } from "node:path"
import type { ComputerSetup } from "@reins/protocol"
import { identityOf, type AgentDefinition, type Model, type PresetName } from "../driver/definition"

export const PRESET_TITLES: Record<PresetName, string> = {
  opencode: "opencode",
  gemini: "Gemini CLI",
  codex: "Codex",
  claude: "Claude Code",
}

/** It outlasts a change of key, window or MCP servers, so setting a model up again replaces it. */
export function modelId(model: Model): string {
  return createHash("sha256")
    .update(JSON.stringify(identityOf(model)))
    .digest("hex")
    .slice(0, 12)
}

/** For the phone, which is told no address, argument or key. */
export function modelLabel(model: Model | AgentDefinition): string {
  switch (model.driver) {
    case "household":
      return model.model
    case "preset":
      return PRESET_TITLES[model.preset] + (model.model ? ` (${model.model})` : "")
    case "acp":
      return basename(model.command.split(/\s+/).find((word) => !word.includes("=")) ?? "")
    case "demo":
      return "A scripted demo"
  }
}

export function describeModels(models: Model[]): ComputerSetup["models"] {
  const labels = models.map(modelLabel)
  return models.map((model, index) => {
    const nth = labels.slice(0, index + 1).filter((label) => label === labels[index]).length
    return {
      id: modelId(model),
      label: labels[index] + (nth > 1 ? ` (${nth})` : ""),
      kind: model.driver === "household" ? "built_in" : "outside",
    }
  })
}
