import type { AgentDefinition } from "../driver/definition"
import type { AgentDriver, RunContext } from "../driver/driver"
import { requireFolder } from "../files/missing"

/** Imported on first use: a daemon that only runs scripts loads no model or protocol library. */
export async function loadDriver(
  definition: AgentDefinition,
  context: RunContext,
): Promise<AgentDriver> {
  requireFolder(definition.folder)
  switch (definition.driver) {
    case "household":
      return (await import("../agents/built-in")).createBuiltInDriver(definition, context)
    case "demo":
      return (await import("../agents/demo")).createDemoDriver(definition, context)
    default:
      return (await import("../agents/outside")).createOutsideDriver(definition, context)
  }
}
