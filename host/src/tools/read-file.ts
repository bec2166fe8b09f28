import { readdir } from "node:fs/promises"
import { isGuardedForReading, isKeyPath, quoteWord } from "@reins/rules"
import { z } from "zod"
import type { RunContext } from "../driver/driver"
import { noSuchFile, requireFolder } from "../files/missing"
import { readContent, type TextContent } from "../files/read-content"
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

const SCANS_AT_ONCE = 3

const namedEncodings = new WeakMap<RunContext, Record<string, string>>()

/** The encoding that the model has named for a file in this run. An edit must use the same. */
export const encodingOf = (context: RunContext, real: string) => namedEncodings.get(context)?.[real]

/** `pageBytes` is the most that the model has room for now. */
export function readFileTool(context: RunContext, pageBytes = () => OUTPUT_CHARS): GatedTool {
  const { scene } = context
  return defineTool(context, {
    name: "read_file",
    description:
      "Read a text file, PDF, workbook, letter or picture, or list a folder. Free inside your folder.",
    input: z.object({
      path: pathSchema,
      offset: z
        .number()
        .int()
        .min(0)
        .optional()
        .describe("Where to go on, when a result gives one"),
      encoding: z.string().max(40).optional().describe("Only if letters came out wrong"),
      summary: summarySchema,
    }),
    run({ path, offset = 0, encoding, summary }, call) {
      const named = absolutePath(path, scene)
      const { path: real, inScratch } = context.locate(named)
      if (isInside(scene.folder, named)) requireFolder(scene.folder)
      const isFolder = entryAt(real)?.isDirectory()
      const title = `${isFolder ? "List" : "Read"} ${inScratch ? named : shownPath(real, scene)}`
      const read = async () => {
        if (context.locate(named).path !== real) throw changedSincePreview(named)
        if (!entryAt(real)) throw noSuchFile(inScratch ? named : real)
        const result = await readAt(
          real,
          offset,
          pageBytes(),
          encoding || encodingOf(context, real),
        )
        if (encoding)
          namedEncodings.set(context, { ...namedEncodings.get(context), [real]: encoding })
        return result
      }
      if (inScratch || isFreeToRead(named, real, scene)) return call.free(title, read)
      // Asked as the command that does the same, so one set of rules governs both ways to read.
      const judged = isGuardedForReading(real, scene) || !isGuardedForReading(named, scene)
      const command = `${isFolder ? "ls -Ap" : "cat"} ${quoteWord(judged ? real : named)}`
      return call.act(commandAction(command, summary || title), {
        kind: "call",
        reads: real,
        async perform() {
          const result = await read()
          const mask = isKeyPath(named) || isKeyPath(real) ? context.secrets.maskWith([real]) : null
          return { ...result, text: mask?.(result.text) ?? result.text }
        },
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

async function readAt(
  real: string,
  offset: number,
  pageBytes: number,
  encoding?: string,
): Promise<ToolResult> {
  const content: Awaited<ReturnType<typeof readContent>> = entryAt(real)?.isDirectory()
    ? { text: await listFolder(real) }
    : await readContent(real, encoding)
  if ("picture" in content) return { ...done(`A picture: ${real}`), pictures: [content.picture] }
  const { text, scans = [], drawPages } = content
  const end = pageEnd(content, offset, pageBytes)
  const pictured = scans.filter((scan) => scan.end > offset && scan.end <= end)
  const page = [
    content.encoding &&
      `[Read as ${content.encoding}, which is a guess. If letters look wrong, read it again with another \`encoding\`, such as windows-1252 or windows-1250, before you edit it.]`,
    text.slice(offset, end) || "[No text]",
    end < text.length && `[There is more: read on with offset ${end}]`,
  ]
  return {
    ...done(page.filter(Boolean).join("\n")),
    ...(pictured.length > 0 && { pictures: await drawPages?.(pictured.map(({ page }) => page)) }),
    isPage: true,
  }
}

async function listFolder(folder: string): Promise<string> {
  const entries = await readdir(folder, { withFileTypes: true })
  const names = entries.map((entry) => (entry.isDirectory() ? `${entry.name}/` : entry.name))
  return names.sort().join("\n") || "[Empty folder]"
}

function pageEnd({ text, scans = [] }: TextContent, offset: number, pageBytes: number): number {
  const ahead = scans.filter(({ end }) => end > offset)
  const rest = text.slice(
    offset,
    ahead.length > SCANS_AT_ONCE ? ahead[SCANS_AT_ONCE - 1]?.end : undefined,
  )
  const { read } = new TextEncoder().encodeInto(rest, new Uint8Array(pageBytes))
  if (read === rest.length) return offset + read
  // A row or an amount is not split, unless the line is very long.
  const lineEnd = rest.lastIndexOf("\n", read - 1) + 1
  return offset + (lineEnd > read / 2 ? lineEnd : read)
}
