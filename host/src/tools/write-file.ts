import { isUtf8 } from "node:buffer"
import { randomUUID } from "node:crypto"
import * as fs from "node:fs"
import { dirname, join } from "node:path"
import { LIMITS, textOfBytes } from "@reins/protocol"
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
import { isFreeToRead } from "./read-file"
import type { GatedTool } from "./tool"
import { unifiedDiff } from "./unified-diff"

export function writeFileTool(context: RunContext): GatedTool {
  const { scene } = context
  return defineTool(context, {
    name: "write_file",
    description: "Create or change a text file. The owner sees the change as a diff.",
    input: z.object({
      path: pathSchema,
      content: textOfBytes("The content", LIMITS.previewBytes).describe(
        "The whole new text, or the new passage when `replace` is given",
      ),
      replace: z.string().optional().describe("A passage that occurs once, to change only that"),
      summary: summarySchema,
    }),
    run({ path, content, replace, summary }, call) {
      const named = absolutePath(path, scene)
      const real = realLocation(named)
      const shown = shownPath(real, scene)
      const isLinked = named !== real && named !== join(scene.folder, shown)
      // Whether a passage matches would give away text that the owner has not let it read.
      if (replace && !isFreeToRead(named, real, scene)) {
        throw new Error("`replace` works only on files that are free to read. Give the whole text.")
      }
      const before = currentText(real)
      const whole = replace ? replaceOnce(before ?? "", replace, content) : content
      // The round trip turns half a surrogate pair into what the disk will hold.
      const after = Buffer.from(whole).toString()
      return call.gated(
        {
          actionType: "file_write",
          target: real,
          // A link's own name can be a guarded place, such as ~/.bashrc or .git/hooks.
          ...(isLinked ? { moreTargets: [named] } : {}),
          summary: summary || `${before === null ? "Create" : "Change"} ${shown}`,
          preview: { kind: "diff", body: unifiedDiff(shown, before, after) },
        },
        // Synchronous, so that nothing in this process comes between the check and the write.
        async () => {
          if (realLocation(named) !== real || currentText(real) !== before) {
            throw changedSincePreview(shown)
          }
          replaceFile(real, after)
          return done(`Wrote ${shown} (${Buffer.byteLength(after)} bytes)`)
        },
      )
    },
  })
}

function currentText(path: string): string | null {
  const entry = entryAt(path)
  if (!entry) return null
  if (!entry.isFile()) throw new Error(`${path} is not a regular file`)
  if (entry.size > LIMITS.previewBytes) throw new Error(`${path} is over 1 MB, too long to preview`)
  const bytes = fs.readFileSync(path)
  if (!isUtf8(bytes)) throw new Error(`${path} is not UTF-8 text, so no diff can show the change`)
  return bytes.toString()
}

function replaceOnce(text: string, passage: string, replacement: string): string {
  const at = text.indexOf(passage)
  if (at < 0 || text.includes(passage, at + 1)) {
    throw new Error("The passage in `replace` must occur exactly once in the file")
  }
  return text.slice(0, at) + replacement + text.slice(at + passage.length)
}

/** A full disk leaves the old text whole, and a hard link's other names keep it. */
function replaceFile(path: string, text: string): void {
  const existing = entryAt(path)
  if (existing) fs.accessSync(path, fs.constants.W_OK)
  fs.mkdirSync(dirname(path), { recursive: true })
  const draft = join(dirname(path), `.reins-${randomUUID()}`)
  try {
    fs.writeFileSync(draft, text, { flag: "wx", flush: true, mode: existing ? 0o600 : 0o666 })
    if (existing) fs.chmodSync(draft, existing.mode & 0o777)
    fs.renameSync(draft, path)
  } finally {
    fs.rmSync(draft, { force: true })
  }
}
