import { readdir } from "node:fs/promises"
import { isGuardedForReading, quoteWord } from "@reins/rules"
import { z } from "zod"
import type { RunContext } from "../driver/driver"
import { noSuchFile, requireFolder } from "../files/missing"
import { readContent } from "../files/read-content"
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
import { commandAction } from "./shell"
import type { GatedTool, ToolResult } from "./tool"

/** `pageBytes` is the most that the model has room for now. */
export function readFileTool(context: RunContext, pageBytes = () => OUTPUT_CHARS): GatedTool {
  const { scene } = context
  return defineTool(context, {
    name: "read_file",
    description: "Read a text file, PDF or picture, or list a folder. Free inside your folder.",
    input: z.object({
      path: pathSchema,
      offset: z
        .number()
        .int()
        .min(0)
        .optional()
        .describe("Where to go on, when a result gives one"),
      summary: summarySchema,
    }),
    run({ path, offset = 0, summary }, call) {
      const named = absolutePath(path, scene)
      const { path: real, inScratch } = context.locate(named)
      if (isInside(scene.folder, named)) requireFolder(scene.folder)
      const isFolder = entryAt(real)?.isDirectory()
      const title = `${isFolder ? "List" : "Read"} ${inScratch ? named : shownPath(real, scene)}`
      const read = async () => {
        if (context.locate(named).path !== real) throw changedSincePreview(named)
        if (!entryAt(real)) throw noSuchFile(inScratch ? named : real)
        return readAt(real, offset, pageBytes())
      }
      if (inScratch || isFreeToRead(named, real, scene)) return call.free(title, read)
      // Asked as the command that does the same, so one set of rules governs both ways to read.
      const judged = isGuardedForReading(real, scene) || !isGuardedForReading(named, scene)
      const command = `${isFolder ? "ls -Ap" : "cat"} ${quoteWord(judged ? real : named)}`
      return call.act(commandAction(command, summary || title), {
        kind: "call",
        reads: real,
        perform: read,
      })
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

async function readAt(real: string, offset: number, pageBytes: number): Promise<ToolResult> {
  const content = entryAt(real)?.isDirectory()
    ? { text: await listFolder(real) }
    : await readContent(real, offset + pageBytes)
  if ("picture" in content) return { ...done(`A picture: ${real}`), picture: content.picture }
  return { ...done(pageOf(content.text, offset, pageBytes)), isPage: true }
}

async function listFolder(folder: string): Promise<string> {
  const entries = await readdir(folder, { withFileTypes: true })
  const names = entries.map((entry) => (entry.isDirectory() ? `${entry.name}/` : entry.name))
  return names.sort().join("\n") || "[Empty folder]"
}

function pageOf(text: string, offset: number, pageBytes: number): string {
  const rest = text.slice(offset)
  const { read } = new TextEncoder().encodeInto(rest, new Uint8Array(pageBytes))
  if (read === rest.length) return rest || "[No text]"
  // A row or an amount is not split, unless the line is very long.
  const lineEnd = rest.lastIndexOf("\n", read - 1) + 1
  const length = lineEnd > read / 2 ? lineEnd : read
  return `${rest.slice(0, length)}\n[There is more: read on with offset ${offset + length}]`
}
