import { execFile } from "node:child_process"
import { mkdtempSync, realpathSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { promisify } from "node:util"
import { afterAll } from "vitest"
import { quietExpo, root } from "../../scripts/lib/steps.js"

export { root }
export const phone = join(root, "phone")

export function scratchFolder() {
  const folder = realpathSync(mkdtempSync(join(tmpdir(), "reins-native-")))
  afterAll(() => rmSync(folder, { recursive: true, force: true }))
  return folder
}

export function expo(cwd: string, ...args: string[]) {
  // Vitest's NODE_ENV would make Babel compile for tests.
  const env = { ...process.env, ...quietExpo, NODE_ENV: "production" }
  const cli = join(root, "node_modules/expo/bin/cli")
  return promisify(execFile)(process.execPath, [cli, ...args], { cwd, env })
}
