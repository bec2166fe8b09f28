import { existsSync, renameSync, rmSync } from "node:fs"
import { join } from "node:path"
import { bundle } from "../../scripts/lib/bundle.js"
import { fingerprint, root } from "../../scripts/lib/steps.js"
import { breaking } from "../faults/breaks"

const SOURCES = [
  "protocol/src",
  "rules/src",
  "disk/src",
  "relay/src",
  "host/src",
  "e2e/support/programs",
  "e2e/faults/breaks.ts",
]

export const webFolder = join(root, "dist/web")

async function build() {
  const broken = process.env.BREAK
  const inputs = [...SOURCES, "package-lock.json", "scripts/lib/bundle.js"]
  const folder = join(root, ".cache/e2e", fingerprint(inputs).slice(0, 16) + (broken ?? ""))
  if (!existsSync(folder)) {
    const draft = `${folder}.${process.pid}`
    const entries = {
      reins: "host/src/cli/main.ts",
      serve: "e2e/support/programs/serve.ts",
      puppet: "e2e/support/programs/puppet.ts",
    }
    await bundle(entries, draft, broken ? [breaking(broken)] : [])
    try {
      renameSync(draft, folder)
    } catch {
      // Another worker finished the same build first.
      rmSync(draft, { recursive: true })
    }
  }
  const path = (name: string) => join(folder, `${name}.js`)
  return { reins: path("reins"), serve: path("serve"), puppet: path("puppet") }
}

let built: ReturnType<typeof build>

/** The CLI and the test programs, bundled from the current source as a release is. */
export const programs = () => (built ??= build())
