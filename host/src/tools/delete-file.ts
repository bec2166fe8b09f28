import { readlinkSync, rmdirSync, unlinkSync, type Stats } from "node:fs"
import { basename, dirname, join } from "node:path"
import { z } from "zod"
import type { RunContext } from "../driver/driver"
import { defineTool, done, summarySchema } from "./define-tool"
import {
  absolutePath,
  changedSincePreview,
  entryAt,
  pathSchema,
  realLocation,
  shownPath,
} from "../paths/agent-paths"
import type { GatedTool } from "./tool"

export function deleteFileTool(context: RunContext): GatedTool {
  const { scene } = context
  return defineTool(context, {
    name: "delete_file",
    description: "Delete one file, link or empty folder for good. The owner is asked every time.",
    input: z.object({ path: pathSchema, summary: summarySchema }),
    run({ path, summary }, call) {
      const named = absolutePath(path, scene)
      // The last name is not followed: deleting a link leaves what it points to.
      const locate = () => join(realLocation(dirname(named)), basename(named))
      const real = locate()
      const shown = shownPath(real, scene)
      const entry = entryAt(real)
      if (!entry) throw new Error(`${shown} does not exist`)
      return call.gated(
        {
          actionType: "file_delete",
          target: real,
          summary: summary || `Delete ${shown}`,
          preview: { kind: "text", body: `Delete ${real}\n${describeEntry(real, entry)}` },
        },
        async () => {
          if (locate() !== real || !isUnchanged(entry, entryAt(real))) {
            throw changedSincePreview(shown)
          }
          if (entry.isDirectory()) rmdirSync(real)
          else unlinkSync(real)
          return done(`Deleted ${shown}`)
        },
      )
    },
  })
}

function describeEntry(path: string, entry: Stats): string {
  if (entry.isSymbolicLink()) return `A link to ${readlinkSync(path)}, which is kept`
  if (entry.isDirectory()) return "A folder, deleted only if it is empty"
  return `A file of ${entry.size.toLocaleString("en")} bytes`
}

function isUnchanged(before: Stats, now: Stats | undefined): boolean {
  return now?.ino === before.ino && now.size === before.size && now.ctimeMs === before.ctimeMs
}
