import { readdirSync, readlinkSync, type Stats } from "node:fs"
import { rm } from "node:fs/promises"
import { basename, dirname, join } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"
import { z } from "zod"
import type { RunContext } from "../driver/driver"
import { noSuchFile, requireFolder } from "../files/missing"
import {
  absolutePath,
  changedSincePreview,
  entryAt,
  isInside,
  pathSchema,
  realLocation,
  shownPath,
} from "../paths/agent-paths"
import { defineTool, done, summarySchema, type ToolCall } from "./define-tool"
import type { GatedTool, ToolResult } from "./tool"

/** An outside agent's parallel calls arrive one by one. */
const GATHER_MS = 25
/** As many as one request can name. */
const MOST_TOGETHER = 1000

interface Deletion {
  real: string
  shown: string
  entry: Stats
  summary?: string
  /** Where its name leads now. */
  locate(): string
}

export function deleteFileTool(context: RunContext): GatedTool {
  const { scene } = context
  let gathering: { deletions: Deletion[]; result: Promise<ToolResult> } | undefined

  function gather(call: ToolCall) {
    const deletions: Deletion[] = []
    const result = sleep(GATHER_MS).then(() => {
      if (gathering?.deletions === deletions) gathering = undefined
      return deleteTogether(call, deletions)
    })
    return { deletions, result }
  }

  return defineTool(context, {
    name: "delete_file",
    description:
      "Delete one file, link or empty folder. The owner is asked every time, once for all such calls in one answer.",
    together: true,
    input: z.object({ path: pathSchema, summary: summarySchema }),
    async run({ path, summary }, call) {
      const named = absolutePath(path, scene)
      if (isInside(scene.folder, named)) requireFolder(scene.folder)
      // The last name is not followed: deleting a link leaves what it points to.
      const locate = () => join(context.locate(dirname(named)).path, basename(named))
      const real = locate()
      const shown = shownPath(real, scene)
      const entry = entryAt(real)
      const isOwn = isInside(realLocation(scene.folder), real)
      if (!entry) throw isOwn ? noSuchFile(real) : new Error(`${named} does not exist`)
      if (context.locate(dirname(named)).inScratch) {
        return call.free(`Delete ${named}`, async () => {
          await rm(real, { recursive: true })
          return done(`Deleted ${named}`)
        })
      }
      const emptied = (name: string) =>
        gathering?.deletions.some((d) => d.real === join(real, name))
      if (entry.isDirectory() && !readdirSync(real).every(emptied)) {
        throw new Error(`${shown} is a folder that is not empty`)
      }
      if (!gathering || gathering.deletions.length >= MOST_TOGETHER) gathering = gather(call)
      gathering.deletions.push({ real, shown, entry, summary, locate })
      const result = await gathering.result
      if (result.outcome !== "done") return result
      const isKept = entryAt(real)?.ino === entry.ino
      return done(
        isKept
          ? `Not deleted: the owner chose to keep ${shown}. Leave it alone.`
          : `Deleted ${shown}`,
      )
    },
  })
}

function deleteTogether(call: ToolCall, given: Deletion[]): Promise<ToolResult> {
  const deletions = [...new Map(given.map((deletion) => [deletion.real, deletion])).values()]
  const [first, ...others] = deletions as [Deletion, ...Deletion[]]
  const what = others.length > 0 ? `${deletions.length} files` : first.shown
  const lines = deletions.map(({ real, entry }) => `Delete ${real}\n${describeEntry(real, entry)}`)
  const paths = deletions.map(({ real }) => real)
  return call.act(
    {
      actionType: "file_delete",
      target: first.real,
      ...(others.length > 0 && { moreTargets: paths.slice(1) }),
      summary: (others.length === 0 && first.summary) || `Delete ${what}`,
      preview: { kind: "text", body: lines.join("\n\n") },
    },
    {
      kind: "delete",
      paths: paths.filter((path) => !paths.includes(dirname(path))),
      report: `Deleted ${what}`,
      check() {
        const changed = deletions.find((deletion) => !isUnchanged(deletion))
        if (changed) throw changedSincePreview(changed.shown)
      },
    },
  )
}

function describeEntry(path: string, entry: Stats): string {
  if (entry.isSymbolicLink()) return `A link to ${readlinkSync(path)}, which is kept`
  if (entry.isDirectory()) return "An empty folder"
  return `A file of ${entry.size.toLocaleString("en")} bytes`
}

function isUnchanged({ real, entry, locate }: Deletion): boolean {
  const now = locate() === real ? entryAt(real) : undefined
  return now?.ino === entry.ino && now.size === entry.size && now.ctimeMs === entry.ctimeMs
}
