import type { AgentDriver, RunContext } from "../../driver/driver"
import { OutsideDriver } from "./outside-driver"
import type { OutsideDefinition } from "./program"

export { diagnoseOutsideAgent } from "./diagnose"

export function createOutsideDriver(
  definition: OutsideDefinition,
  context: RunContext,
): AgentDriver {
  return new OutsideDriver(definition, context)
}
