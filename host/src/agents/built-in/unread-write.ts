import { readFileSync } from "node:fs"
import { LIMITS } from "@reins/protocol"
import { z } from "zod"
import type { RunContext } from "../../driver/driver"
import { decodeText } from "../../files/decode-text"
import { absolutePath, entryAt, shownPath } from "../../paths/agent-paths"
import { orNull } from "../../paths/real-location"
import { isFreeToRead } from "../../tools/read-file"
import { SHOWN_CHARS } from "../../tools/write-file"
import type { Entry, RecordedCall } from "./conversation"

const HANDED_BACK = "write_file did not run, since it would replace"

const ALREADY_THERE =
  "write_file did not run, since the file already holds that text. To take text out, give it as `replace`, with empty `content`. If it is wanted twice, send this again."

const inputSchema = z.object({
  path: z.string().min(1),
  content: z.string().nullish(),
  append: z.boolean().nullish(),
  replace: z.string().nullish(),
})

const linesOf = (text = "") => text.split(/[\r\n]+/).flatMap((line) => line.trim() || [])

/**
 * Why a write is handed back: it would replace text that the model has not seen, or add what is
 * there. `earlier` is the conversation that it was written from, so a read in the same answer does
 * not count.
 */
export function unreadWrite(context: RunContext, call: RecordedCall, earlier: Entry[]) {
  const { scene } = context
  const input = call.name === "write_file" && inputSchema.safeParse(call.input).data
  if (!input || input.replace) return undefined
  const locate = (path: string) => orNull(() => context.locate(absolutePath(path, scene)))
  const place = locate(input.path)
  const entry = place && !place.inScratch && orNull(() => entryAt(place.path))
  if (!entry || !entry.isFile() || entry.size === 0 || entry.size > LIMITS.previewBytes)
    return undefined

  const past = earlier.flatMap((one) => (one.from === "model" ? one.calls : []))
  const onFile = past.filter((one) => {
    const path = inputSchema.safeParse(one.input).data?.path
    return path && locate(path)?.path === place.path
  })
  const readAt = onFile.findLastIndex(
    (one) => one.name === "read_file" && one.result?.outcome === "done",
  )
  const handedBackAt = onFile.findLastIndex((one) => one.result?.text.startsWith(HANDED_BACK))
  const named = absolutePath(input.path, scene)
  const bytes = isFreeToRead(named, place.path, scene) && orNull(() => readFileSync(place.path))
  const text = bytes ? decodeText(bytes).text : undefined
  if (input.append) {
    const lines = new Set(linesOf(text))
    const added = linesOf(input.content ?? "")
    const isRepeat = added.length > 0 && added.every((line) => lines.has(line))
    const wasTold = onFile.at(-1)?.result?.text === ALREADY_THERE
    return isRepeat && !wasTold ? ALREADY_THERE : undefined
  }
  // A file can have changed since it was read, so an old read counts only where Reins may not look.
  if (readAt > handedBackAt && (handedBackAt >= 0 || !bytes)) return undefined

  const written = onFile.filter(
    (one) => one.name === "write_file" && one.result?.outcome === "done",
  )
  if (!bytes && written.length > 0) return undefined
  const known = new Set([
    ...linesOf(input.content ?? ""),
    ...past.flatMap(({ result }) => linesOf(result?.text)),
    ...written.flatMap((one) => linesOf(inputSchema.parse(one.input).content ?? "")),
  ])
  const refused = inputSchema.safeParse(onFile[handedBackAt]?.input).data
  const isSentAgain = handedBackAt >= 0 && refused?.content?.trim() === input.content?.trim()
  const isKnown = text !== undefined && linesOf(text).every((line) => known.has(line))
  if (isKnown && !isSentAgain) return undefined
  const advice =
    text !== undefined && text.length <= SHOWN_CHARS
      ? `To change it, send its whole text with your change. It holds:\n${text}`
      : "To change it, read it first."
  return `${HANDED_BACK} text in ${shownPath(place.path, scene)} that you have not read. To add to the file, set append to true. ${advice}`
}
