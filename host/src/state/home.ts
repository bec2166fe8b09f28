import { chmodSync, mkdirSync } from "node:fs"
import { resolve } from "node:path"
import envPaths from "env-paths"

/** Reins' state folder: `REINS_HOME`, or the platform's data folder. */
export function reinsHome(env: NodeJS.ProcessEnv = process.env): string {
  return resolve(env.REINS_HOME || envPaths("reins", { suffix: "" }).data)
}

export function ensurePrivateFolder(folder: string): string {
  mkdirSync(folder, { recursive: true, mode: 0o700 })
  chmodSync(folder, 0o700)
  return folder
}
