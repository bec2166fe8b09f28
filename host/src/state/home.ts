import { chmodSync, mkdirSync, statSync } from "node:fs"
import { homedir } from "node:os"
import { resolve } from "node:path"
import envPaths from "env-paths"

/** The sticky bit marks a folder that everyone shares, such as /tmp. */
const SHARED = 0o1000

/** Absolute. A shell leaves `~` as it is in quotes, after `=`, and in a file of settings. */
export const typedPath = (path: string) => resolve(path.replace(/^~(?=\/|$)/, () => homedir()))

/** Reins' state folder: `REINS_HOME`, or the platform's data folder. */
export function reinsHome(env: NodeJS.ProcessEnv = process.env): string {
  return typedPath(env.REINS_HOME || envPaths("reins", { suffix: "" }).data)
}

export function ensurePrivateFolder(folder: string): string {
  mkdirSync(folder, { recursive: true, mode: 0o700 })
  if (statSync(folder).mode & SHARED) {
    throw new Error(`${folder} is shared with other users. Give Reins a folder of its own.`)
  }
  chmodSync(folder, 0o700)
  return folder
}
