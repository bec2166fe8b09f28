import { existsSync } from "node:fs"
import { mkdir, readFile, rm, symlink, writeFile } from "node:fs/promises"
import { dirname } from "node:path"
import JSON5 from "json5"
import { z } from "zod"
import { decodeText } from "../../../files/decode-text"
import { causeOf } from "../../../text/cause"

export type Table = Record<string, unknown>

const tableSchema = z.record(z.string(), z.unknown())

/** The value as a table, or else an empty one. */
export const tableOf = (value: unknown): Table => tableSchema.safeParse(value).data ?? {}

export function pick(table: Table, keys: RegExp): Table {
  return Object.fromEntries(Object.entries(table).filter(([key]) => keys.test(key)))
}

/** One of the owner's config files. A missing or blank one is an empty table. */
export async function readTable(
  path: string,
  parse: (text: string) => unknown = JSON5.parse,
): Promise<Table> {
  if (!existsSync(path)) return {}
  try {
    const text = decodeText(await readFile(path)).text
    return text.trim() ? tableOf(parse(text)) : {}
  } catch (error) {
    // Later lines quote the file, which may hold a key.
    throw new Error(`Cannot read ${path}: ${causeOf(error).split("\n")[0]}`)
  }
}

async function clear(path: string): Promise<void> {
  await mkdir(dirname(path), { recursive: true, mode: 0o700 })
  await rm(path, { force: true })
}

export async function writePrivate(path: string, content: string | Table): Promise<void> {
  await clear(path)
  const text = typeof content === "string" ? content : JSON.stringify(content, null, 2)
  await writeFile(path, text, { mode: 0o600 })
}

/** A link, since with a copy a renewed token would sign the owner's own program out. */
export async function shareSignIn(ownerFile: string, path: string): Promise<void> {
  await clear(path)
  if (existsSync(ownerFile)) await symlink(ownerFile, path)
}
