import { isScratch, isStatePath, type RuleIndex } from "@reins/rules"
import type { RunContext } from "../driver/driver"
import { realLocation } from "../paths/real-location"
import type { Sandbox } from "../sandbox/types"

/** Where a file tool's path leads, as a command would find it. Reins' own files are refused. */
export function locateForTool(
  path: string,
  scene: RunContext["scene"],
  rules: RuleIndex,
  sandbox: Sandbox | null,
  now: number,
): ReturnType<RunContext["locate"]> {
  const found = scene.sandbox === "overlay" ? sandbox?.locate(path) : undefined
  // A folder under /tmp that a rule names is the real one.
  const isNamed = (real: string) => real === path && !isScratch(rules, real, { ...scene, now })
  if (found?.inScratch && !isNamed(realLocation(path))) return found
  const real = found && !found.inScratch ? found.path : realLocation(path)
  if (isStatePath(real, { ...scene, folder: realLocation(scene.folder) })) {
    throw new Error(`${path} belongs to Reins, and no agent can reach it`)
  }
  return { path: real, inScratch: false }
}
