import * as fs from "node:fs"
import { dirname, join } from "node:path"
import { isDeepStrictEqual } from "node:util"
import { LIMITS, textOfBytes } from "@reins/protocol"
import { isKeyPath } from "@reins/rules"
import { z } from "zod"
import type { RunContext } from "../driver/driver"
import { decodeText, isText, type DecodedText } from "../files/decode-text"
import { encodeLike, withPlainLineEnds } from "../files/edit-text"
import { exactSpelling, lookAlikeOf, noSuchFile, requireFolder } from "../files/missing"
import { isPdf } from "../files/formats"
import { unifiedDiff } from "../files/unified-diff"
import { defineTool, done, summarySchema } from "./define-tool"
import {
  absolutePath,
  changedSincePreview,
  entryAt,
  isInside,
  pathSchema,
  shownPath,
} from "../paths/agent-paths"
import { orNull } from "../paths/real-location"
import { encodingOf, isFreeToRead } from "./read-file"
import type { GatedTool } from "./tool"

/** A file this short is shown with a write that is refused, which saves a weak model a step. */
export const SHOWN_CHARS = 1000

export function writeFileTool(context: RunContext): GatedTool {
  const { scene } = context
  return defineTool(context, {
    name: "write_file",
    description: "Create a text file, add to its end, or change it.",
    input: z.object({
      path: pathSchema,
      content: textOfBytes("The content", LIMITS.previewBytes).describe(
        "The whole new text, or only the new part with `append` or `replace`",
      ),
      append: z.boolean().optional().describe("True only to add new lines at the end"),
      replace: z
        .string()
        .optional()
        .describe(
          "Old text that occurs once, which `content` takes the place of. To remove it, leave `content` empty",
        ),
      summary: summarySchema,
    }),
    run({ path, content, append, replace, summary }, call) {
      const named = absolutePath(path, scene)
      const { path: real, inScratch } = context.locate(named)
      const shown = inScratch ? named : shownPath(real, scene)
      const isLinked = named !== real && named !== join(scene.folder, shown)
      const isReadable = inScratch || isFreeToRead(named, real, scene)
      const checkFolder = () => isInside(scene.folder, named) && requireFolder(scene.folder)
      checkFolder()
      if (append && !content)
        throw new Error("There is nothing to add. To remove text, give it as `replace`.")
      if (append && replace) throw new Error("Give `append` or `replace`, not both.")
      // Whether a passage matches would give away text that the owner has not let it read.
      if (replace && !isReadable) {
        throw new Error("`replace` works only on files that are free to read. Give the whole text.")
      }
      const before = currentBytes(real)
      if (!before && replace) throw noSuchFile(inScratch ? named : real)
      if (!before && isReadable) refuseLookAlike(real)
      const { after, diff } = planEdit(
        shown,
        before,
        { content, append, replace },
        encodingOf(context, real),
      )
      // The preview is stored on the relay, where the keys that it replaces do not belong.
      const holdsKeys = isKeyPath(named) || isKeyPath(real)
      const report = append
        ? `Added to the end of ${shown}`
        : `Wrote ${shown} (${after.length} bytes)`
      if (inScratch) {
        return call.free(`Write ${shown}`, async () => {
          fs.mkdirSync(dirname(real), { recursive: true })
          fs.writeFileSync(real, after)
          return done(report)
        })
      }
      if (before) fs.accessSync(real, fs.constants.W_OK)
      return call.act(
        {
          actionType: "file_write",
          target: real,
          // A link's own name can be a guarded place, such as ~/.bashrc or .git/hooks.
          ...(isLinked ? { moreTargets: [named] } : {}),
          summary: summary || `${!before ? "Create" : append ? "Add to" : "Change"} ${shown}`,
          preview: { kind: "diff", body: holdsKeys ? unifiedDiff(shown, null, content) : diff },
        },
        {
          kind: "write",
          path: real,
          bytes: after,
          report,
          check() {
            checkFolder()
            const isSame = isDeepStrictEqual(currentBytes(real), before)
            if (context.locate(named).path !== real || !isSame) throw changedSincePreview(shown)
          },
        },
      )
    },
  })
}

function currentBytes(path: string): Buffer | null {
  const entry = entryAt(path)
  if (!entry) return null
  if (!entry.isFile()) throw new Error(`${path} is not a regular file`)
  if (entry.size > LIMITS.previewBytes) throw new Error(`${path} is over 1 MB, too long to preview`)
  return fs.readFileSync(path)
}

/** The owner could not tell the two files apart. */
function refuseLookAlike(path: string): void {
  const alike = lookAlikeOf(path)
  if (alike && alike !== path)
    throw new Error(`A file has nearly that name. ${exactSpelling(alike)}`)
}

function planEdit(
  name: string,
  before: Buffer | null,
  { content, append, replace }: { content: string; append?: boolean; replace?: string },
  encoding?: string,
) {
  // The round trip turns half a surrogate pair into what the disk will hold.
  const given = Buffer.from(content).toString()
  if (!before?.length && !replace) {
    return { after: Buffer.from(given), diff: unifiedDiff(name, before && "", given) }
  }
  const original = editableText(name, before ?? Buffer.alloc(0), encoding)
  const oldText = withPlainLineEnds(original.text)
  const written = withPlainLineEnds(given).replace(/^\ufeff/, "")
  const whole = append ? withLinesAdded(oldText, written) : written
  const newText = replace ? replaceOnce(oldText, withPlainLineEnds(replace), written) : whole
  return { after: encodeLike(original, newText), diff: unifiedDiff(name, oldText, newText) }
}

/** Text that would be written back byte for byte, so that the diff is the whole change. */
function editableText(name: string, bytes: Buffer, encoding?: string): DecodedText {
  const decoded = decodeText(bytes, encoding)
  const isExact = () => encodeLike(decoded, decoded.text).equals(bytes)
  if (isText(decoded) && !isPdf(bytes) && orNull(isExact)) return decoded
  throw new Error(`${name} is not plain text, so no diff can show the change`)
}

/** What is added stands on lines of its own, whichever side lacks the line end. */
function withLinesAdded(text: string, added: string): string {
  const joint = text.endsWith("\n") || added.startsWith("\n") ? "" : "\n"
  return text + joint + added + (added.endsWith("\n") ? "" : "\n")
}

function replaceOnce(text: string, passage: string, replacement: string): string {
  const at = text.indexOf(passage)
  if (at < 0 || text.includes(passage, at + 1)) {
    const hint = text.length <= SHOWN_CHARS ? `It holds:\n${text}` : "Read it first."
    throw new Error(`The passage in \`replace\` must occur exactly once in the file. ${hint}`)
  }
  const [head, tail] = [text.slice(0, at), text.slice(at + passage.length)]
  const emptiesLine =
    !replacement &&
    !passage.endsWith("\n") &&
    /(^|\n)$/.test(head.slice(-1)) &&
    tail.startsWith("\n")
  return head + replacement + (emptiesLine ? tail.slice(1) : tail)
}
