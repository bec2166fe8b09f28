import { readdirSync, readFileSync, statSync } from "node:fs"
import { basename, join } from "node:path"
import { parseEnv } from "node:util"

const LARGEST_BYTES = 256 * 1024
const MOST_FILES = 100
const SECRET_NAME = /key|token|pass|pwd|secret|pin|code|auth|credential/i
/** Shorter values, such as `true` and `3000`, are settings unless their name says otherwise. */
const TELLING_CHARS = 8
const LONG_TOKEN = /[\w+/-]{20,}=*/g
const NAMED_SECRET = /\b\w*(?:password|token|secret)"?\s*[\s:=]\s*"?([^\s",]{4,})/gi

export type KeyValue = [value: string, name: string]

/** Unlike a setting, such as a database's name, which is also an ordinary word elsewhere. */
export const isPlainlyKey = ([value, name]: KeyValue) =>
  SECRET_NAME.test(name) || /^(?=.*\d)[\w+/=.-]{16,}$|:[^/]+@/.test(value)

/** The values in a key file, or in a folder of them, each with a name to show for it. */
export function keyValuesIn(path: string): KeyValue[] {
  try {
    const entry = statSync(path)
    if (entry.isDirectory()) {
      return readdirSync(path, { withFileTypes: true })
        .filter((child) => child.isFile())
        .slice(0, MOST_FILES)
        .flatMap(({ name }) => keyValuesIn(join(path, name)))
    }
    if (!entry.isFile() || entry.size > LARGEST_BYTES) return []
    return valuesOf(basename(path), new TextDecoder().decode(readFileSync(path)))
  } catch {
    // What Reins cannot read, a command cannot either.
    return []
  }
}

function valuesOf(file: string, text: string): KeyValue[] {
  if (/\.pub$|^(known_hosts|authorized_keys)|\.(example|sample)$/.test(file)) return []
  if (!/^\.env|\.env$/.test(file)) {
    const named = [...text.matchAll(NAMED_SECRET)].map(([, value]) => value!)
    return [...named, ...(text.match(LONG_TOKEN) ?? [])].map((value) => [value, `key in ${file}`])
  }
  return Object.entries(parseEnv(text) as Record<string, string>).flatMap(([name, value]) =>
    value
      .split(/\r?\n/)
      .filter((line) => line.length >= (SECRET_NAME.test(name) ? 3 : TELLING_CHARS))
      .map((line): KeyValue => [line, name]),
  )
}
