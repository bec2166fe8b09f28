import type { ComputerHandlers } from "./computer-calls"

/** What the computer does for each of the owner's routes that it answers. */
export function computerHandlers(): ComputerHandlers {
  return {}
}
