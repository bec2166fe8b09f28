import type { DefinitionOf } from "../definition"
import type { AgentDriver, RunContext } from "../driver"

export type OutsideDefinition = DefinitionOf<"preset" | "acp">

const NOT_YET = "This build of Reins cannot run outside agents yet."

export function createOutsideDriver(
  _definition: OutsideDefinition,
  context: RunContext,
): AgentDriver {
  return { start: () => context.crashed(NOT_YET), instruct: () => {}, stop: async () => {} }
}

export async function diagnoseOutsideAgent(
  _definition: OutsideDefinition,
): Promise<{ ok: boolean; message: string }> {
  return { ok: false, message: NOT_YET }
}
