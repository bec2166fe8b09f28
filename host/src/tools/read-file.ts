import { constants } from "node:fs"
import { open, opendir } from "node:fs/promises"
import { StringDecoder } from "node:string_decoder"
import { isGuardedForReading } from "@reins/rules"
import { z } from "zod"
import type { RunContext } from "../driver/driver"
import { OUTPUT_CHARS } from "../text/bounded-text"
import { defineTool, done, summarySchema } from "./define-tool"
import {
  absolutePath,
  changedSincePreview,
  entryAt,
  isInside,
  pathSchema,
  realLocation,
  shownPath,
} from "../paths/agent-paths"
import { commandAction, quoteWord } from "./shell"
import type { GatedTool } from "./tool"

export function readFileTool(context: RunContext): GatedTool {
  const { scene } = context
  return defineTool(context, {
    name: "read_file",
    description: "Read a text file, or list a folder. Inside your folder this needs no approval.",
    input: z.object({
      path: pathSchema,
      offset: z.number().int().min(0).optional().describe("The byte to go on from, in a long file"),
      summary: summarySchema,
    }),
    run({ path, offset = 0, summary }, call) {
      const named = absolutePath(path, scene)
      const real = realLocation(named)
      const isFolder = entryAt(real)?.isDirectory()
      const title = `${isFolder ? "List" : "Read"} ${shownPath(real, scene)}`
      const read = async () => {
        if (realLocation(named) !== real) throw changedSincePreview(named)
        return done(isFolder ? await listFolder(real) : await readPage(real, offset))
      }
      if (isFreeToRead(named, real, scene)) return call.free(title, read)
      // Asked as the command that does the same, so one set of rules governs both ways to read.
      const judged = isGuardedForReading(real, scene) || !isGuardedForReading(named, scene)
      const command = `${isFolder ? "ls -Ap" : "cat"} ${quoteWord(judged ? real : named)}`
      return call.gated(commandAction(command, summary || title), read)
    },
  })
}

export function isFreeToRead(named: string, real: string, scene: RunContext["scene"]): boolean {
  const realScene = {
    home: realLocation(scene.home),
    folder: realLocation(scene.folder),
    stateFolder: realLocation(scene.stateFolder),
  }
  return (
    isInside(realScene.folder, real) &&
    !isGuardedForReading(named, scene) &&
    !isGuardedForReading(real, realScene)
  )
}

async function listFolder(folder: string): Promise<string> {
  const names: string[] = []
  let length = 0
  for await (const entry of await opendir(folder)) {
    length += entry.name.length + 2
    if (length > OUTPUT_CHARS) return [...names.sort(), "[More entries are left out]"].join("\n")
    names.push(entry.isDirectory() ? `${entry.name}/` : entry.name)
  }
  return names.sort().join("\n") || "[Empty folder]"
}

async function readPage(path: string, offset: number): Promise<string> {
  // Without O_NONBLOCK, opening a named pipe would wait for a writer.
  const file = await open(path, constants.O_RDONLY | constants.O_NOFOLLOW | constants.O_NONBLOCK)
  try {
    const stats = await file.stat()
    if (!stats.isFile()) throw new Error(`${path} is not a regular file`)
    const page = Buffer.alloc(Math.max(0, Math.min(OUTPUT_CHARS, stats.size - offset)))
    const { bytesRead } = await file.read(page, 0, page.length, offset)
    const bytes = page.subarray(0, bytesRead)
    if (bytes.includes(0)) throw new Error(`${path} is not UTF-8 text (${stats.size} bytes)`)
    if (offset + bytesRead >= stats.size) return bytes.toString() || "[No text]"
    // The decoder holds back a character that the page cuts in two.
    const text = new StringDecoder().write(bytes)
    const next = offset + Math.min(bytesRead, Buffer.byteLength(text))
    return `${text}\n[${stats.size - next} more bytes: read on with offset ${next}]`
  } finally {
    await file.close()
  }
}
