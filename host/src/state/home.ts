import { homedir } from "node:os"
import { resolve } from "node:path"
import envPaths from "env-paths"

/** Absolute. A shell leaves `~` as it is in quotes, after `=`, and in a file of settings. */
export const typedPath = (path: string) => resolve(path.replace(/^~(?=\/|$)/, () => homedir()))

/** Reins' state folder: `REINS_HOME`, or the platform's data folder. */
export function reinsHome(env: NodeJS.ProcessEnv = process.env): string {
  return typedPath(env.REINS_HOME || envPaths("reins", { suffix: "" }).data)
}
