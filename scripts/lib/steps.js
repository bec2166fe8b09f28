import { spawnSync } from "node:child_process"
import { createHash } from "node:crypto"
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs"
import { dirname, join } from "node:path"
import { fileURLToPath } from "node:url"

export const root = fileURLToPath(new URL("../..", import.meta.url))

export const quietExpo = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" }

/** Runs a command to its end, and ends this script if it fails. */
export function run(command, args, { cwd = root, env = {} } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ["ignore", "inherit", "inherit"],
  })
  if (status === 0) return
  console.error(`\n${[command, ...args].join(" ")} failed${error ? `: ${error.message}` : ""}`)
  process.exit(status ?? 1)
}

function filesUnder(path) {
  if (!existsSync(path)) return []
  if (!statSync(path).isDirectory()) return [path]
  return readdirSync(path)
    .filter((name) => !/^(node_modules|dist|ios|android|\..*)$|\.test\.tsx?$/.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name)))
}

export function fingerprint(inputs) {
  // Native modules are built for one Node ABI.
  const hash = createHash("sha256").update(process.versions.modules)
  for (const file of inputs.flatMap((input) => filesUnder(join(root, input)))) {
    hash.update(file.slice(root.length)).update(readFileSync(file))
  }
  return hash.digest("hex")
}

/** Does `work` unless `output` exists and was made from the same `inputs`. */
export async function step({ name, title, inputs, output }, work) {
  const stamp = join(root, "node_modules/.cache/reins", name)
  const wanted = fingerprint(inputs)
  const upToDate = existsSync(stamp) && readFileSync(stamp, "utf8") === wanted
  if (upToDate && existsSync(join(root, output))) return
  console.error(`→ ${title}`)
  await work()
  mkdirSync(dirname(stamp), { recursive: true })
  writeFileSync(stamp, wanted)
}
