import { isUtf8 } from "node:buffer"
import { promisify } from "node:util"
import { gunzip } from "node:zlib"
import { contentIn, dataRanges, reading, type Content } from "../content"
import { isDatabase } from "../databases"
import { keepsMostBytes } from "./bytes"
import { keepsMostPages, MOST_UNPACKED, rowsText, zipText } from "./documents"
import { JPEG_END, pixelsOf } from "./pictures"
import { ENOUGH } from "./share"
import { keepsMostText } from "./text"

/** Larger texts and databases are judged by samples of their bytes. */
const MOST_READ = 16 * 2 ** 20
const MOST_ROWS_BYTES = 4 * 2 ** 20
/** No tidying makes a text this much shorter. */
const LEAST_LEFT = 0.15

/** Whether the second file still holds most of what the first does. False where that cannot be told. */
export async function keepsMost(old: string, now: string, signal?: AbortSignal): Promise<boolean> {
  try {
    return await reading(old, (before) => reading(now, (after) => compare(before, after, signal)))
  } catch {
    signal?.throwIfAborted()
    return false
  }
}

async function compare(old: Content, now: Content, signal?: AbortSignal): Promise<boolean> {
  if (old.size === 0) return true
  const start = old.slice(0, 4096)
  const begins = (mark: string) => start.toString("latin1", 0, mark.length) === mark
  const whole = (content: Content) => content.slice(0, content.size)
  const fits = (most: number) => Math.max(old.size, now.size) <= most
  const bySamples = async () => keepsMostBytes(old, now, await dataRanges(old, signal), signal)

  if (isDatabase(old)) {
    if (!isDatabase(now)) return false
    if (!fits(MOST_ROWS_BYTES)) return bytesInUse(now) >= bytesInUse(old) * ENOUGH && bySamples()
    const [before, after] = [await rowsText(whole(old), signal), await rowsText(whole(now), signal)]
    return keepsMostText(before, after, signal)
  }
  if (!fits(MOST_UNPACKED)) return bySamples()
  if (begins("\xff\xd8") || begins("\x89PNG")) {
    const [before, after] = [pixelsOf(whole(old)), pixelsOf(whole(now))]
    if (!before) return bySamples()
    // A phone may put a second picture or a film after the first, which counts among its tags.
    const [shorter, longer] = [before, after ?? Buffer.alloc(0)].sort((a, b) => a.length - b.length)
    const rest = longer!.subarray(shorter!.length)
    const endsThere = rest.length === 0 || rest.indexOf(JPEG_END) === 0
    return !!after && endsThere && longer!.subarray(0, shorter!.length).equals(shorter!)
  }
  if (begins("PK\x03\x04")) return keepsMostText(zipText(whole(old)), zipText(whole(now)), signal)
  if (begins("\x1f\x8b")) {
    const unpack = async (content: Content) =>
      contentIn(await promisify(gunzip)(whole(content), { maxOutputLength: MOST_UNPACKED }))
    return compare(await unpack(old), await unpack(now), signal)
  }
  const byPages = begins("%PDF") ? await keepsMostPages(whole(old), whole(now), signal) : undefined
  if (byPages !== undefined) return byPages

  const isWide = begins("\xff\xfe")
  if ((start.includes(0) && !isWide) || !fits(MOST_READ)) return bySamples()
  const [before, after] = [textOf(whole(old)), textOf(whole(now))]
  if (after.length < before.trim().length * LEAST_LEFT) return false
  if (sharedEnds(before, after) >= before.trim().length * ENOUGH) return true
  return keepsMostText(before, after, signal)
}

/** Words only have to read the same in both versions, so any encoding of one byte will do. */
function textOf(bytes: Buffer): string {
  const isWide = bytes[0] === 0xff && bytes[1] === 0xfe
  return bytes.toString(isWide ? "utf16le" : isUtf8(bytes) ? "utf8" : "latin1")
}

function sharedEnds(a: string, b: string): number {
  const most = Math.min(a.length, b.length)
  let [start, end] = [0, 0]
  while (start < most && a[start] === b[start]) start++
  while (start + end < most && a[a.length - 1 - end] === b[b.length - 1 - end]) end++
  return start + end
}

/** Deleted rows stay in a database's free pages. */
function bytesInUse(database: Content): number {
  const header = database.slice(0, 100)
  const pageBytes = header.readUInt16BE(16) === 1 ? 2 ** 16 : header.readUInt16BE(16)
  return database.size - header.readUInt32BE(36) * pageBytes
}
