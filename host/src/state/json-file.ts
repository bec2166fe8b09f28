import { existsSync, readFileSync } from "node:fs"
import { dirname } from "node:path"
import { ensurePrivateFolder, writePrivateFile } from "@reins/disk"
import { describeIssue } from "@reins/protocol"
import { z } from "zod"

/** Null if there is no such file. `remedy` is the command that writes it anew. */
export function readJsonFile<Value>(path: string, schema: z.ZodType<Value>, remedy: string) {
  if (!existsSync(path)) return null
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(readFileSync(path))))
  } catch (error) {
    const cause = error instanceof z.ZodError ? describeIssue(error) : (error as Error).message
    throw new Error(`Cannot read ${path} (${cause}). Correct it, or ${remedy}.`)
  }
}

export function writeJsonFile(path: string, value: object): void {
  ensurePrivateFolder(dirname(path))
  writePrivateFile(path, JSON.stringify(value, null, 2))
}
