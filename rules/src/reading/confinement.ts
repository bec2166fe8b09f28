import { isCommand, type CommandNeed } from "../needs/needs"
import type { Reader } from "../shell/reader"

/**
 * Says whether the command runs unconfined, and marks the parts that an ordinary rule then does not
 * cover. The others tell their whole effect, so they are as safe outside a sandbox as in one.
 */
export function noteConfinement(reader: Reader, asksUnconfined: boolean): boolean {
  const { sandbox } = reader.scene
  if (!sandbox) return false
  const commands = reader.needs.filter(isCommand)
  const isUntold = ({ untold, required }: CommandNeed) => required && untold !== undefined
  const byWords =
    commands.some(({ unconfinedBy }) => unconfinedBy) ||
    (sandbox !== "overlay" && commands.some(isUntold))
  if (!byWords && !asksUnconfined) return false
  const ruled = commands.filter(({ required }) => required)
  for (const need of ruled) {
    need.needsUnconfinedRule = !byWords || need.unconfinedBy !== undefined || isUntold(need)
  }
  if (ruled.length === 0) reader.refuse(reader.source, "It asks to run outside the sandbox")
  return true
}
