// What packed files say. Two from one template share most of their bytes, and one saved again shares none.
import { createHash } from "node:crypto"
import { inflateSync } from "node:zlib"
import Sqlite from "better-sqlite3"
import { unzipSync } from "fflate"
import { orNull } from "../../paths/real-location"
import { breathe } from "../pace"
import { ENOUGH, sum } from "./share"

/** Unpacking is done in one go, on the daemon's own thread. */
export const MOST_UNPACKED = 32 * 2 ** 20

const OFFICE_MARK = /^(\[Content_Types\]\.xml|META-INF\/manifest\.xml)$/
const OFFICE_TEXT =
  /^(content|xl\/(sharedStrings|worksheets\/[^/]+)|word\/(document|footnotes)|ppt\/slides\/[^/]+)\.xml$/
const OFFICE_PICTURE = /(^|\/)(media|Pictures)\/./
/** A cell that holds only the number of a shared string, which each program counts its own way. */
const SHARED_CELL = /<c [^<>]*t="s"[^<>]*><v>\d+<\/v>/g
const BLOCK_END = /<\/(c|si|f|w:p|a:p|text:p|text:h)>/g

/** A line for each cell, paragraph and picture of an office file, or each member of another zip. */
export function zipText(bytes: Buffer): string {
  const members = new Map<string, number>()
  let room = MOST_UNPACKED
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      members.set(name, originalSize)
      if (!OFFICE_TEXT.test(name)) return false
      if ((room -= originalSize) < 0) throw new Error("It is too large to compare")
      return true
    },
  })
  const isOffice = [...members.keys()].some((name) => OFFICE_MARK.test(name))
  const texts = Object.values(isOffice ? parts : {}).map((xml) =>
    new TextDecoder()
      .decode(xml)
      .replace(SHARED_CELL, "")
      .replace(BLOCK_END, "\n")
      .replace(/<[^<>]*>/g, ""),
  )
  const others = [...members]
    .filter(([name, size]) => size > 0 && (!isOffice || OFFICE_PICTURE.test(name)))
    .map(([name, size]) => (isOffice ? `picture ${size}` : `${name} ${size}`))
  return [...texts, ...others].join("\n")
}

/** A line for each row of a SQLite database. What only lingers in its free pages is not there. */
export async function rowsText(bytes: Buffer, signal?: AbortSignal): Promise<string> {
  // A copy in memory cannot have a log, so its header must not ask for one.
  const database = new Sqlite(Buffer.from(bytes).fill(1, 18, 20), { readonly: true })
  const lines: string[] = []
  const quoted = (name: string) => `"${name.replaceAll('"', '""')}"`
  const textOf = (value: unknown) => (Buffer.isBuffer(value) ? digest(value) : String(value ?? ""))
  try {
    const tables = database
      .prepare<[], string>("SELECT name FROM sqlite_schema WHERE type = 'table' AND rootpage > 0")
      .pluck()
    const columnsOf = database.prepare<[string], string>("SELECT name FROM pragma_table_info(?)")
    for (const table of tables.all().filter((name) => !name.startsWith("sqlite_"))) {
      const columns = columnsOf.pluck().all(table).map(quoted).join()
      const rows = database.prepare<[], unknown[]>(`SELECT ${columns} FROM ${quoted(table)}`)
      for (const row of rows.raw().iterate()) {
        lines.push(row.map(textOf).join(" "))
        await breathe(signal)
      }
    }
    return lines.join("\n")
  } finally {
    database.close()
  }
}

const digest = (bytes: Buffer) => createHash("sha1").update(bytes).digest("hex")

/** Fonts, colour profiles and the file's own tables. */
const PDF_FURNITURE = /\/(Length1|Type1C|CIDFontType0C|OpenType|ObjStm|XRef|Metadata|N \d)\b/

/** The sizes of what a PDF's pages draw and of its pictures, by digest. */
async function pdfStreams(bytes: Buffer, signal?: AbortSignal) {
  const streams = { drawn: new Map<string, number>(), pictures: new Map<string, number>() }
  for (let at = 0, start; (start = bytes.indexOf("stream", at)) >= 0;) {
    await breathe(signal)
    const end = bytes.indexOf("endstream", start)
    if (end < 0) break
    const heading = bytes.toString("latin1", Math.max(at, start - 2000), start).split(/\d\s+obj/)
    const stored = bytes.subarray(start + (bytes[start + 6] === 0x0d ? 8 : 7), end)
    at = end + "endstream".length
    if (PDF_FURNITURE.test(heading.at(-1)!)) continue
    const isPicture = /\/Subtype\s*\/Image/.test(heading.at(-1)!)
    const inflated =
      !isPicture && orNull(() => inflateSync(stored, { maxOutputLength: MOST_UNPACKED }))
    const content = Buffer.from((inflated || stored).toString("latin1").trim(), "latin1")
    if (content.includes("begincmap")) continue
    streams[isPicture ? "pictures" : "drawn"].set(digest(content), content.length)
  }
  return streams
}

/** Undefined where the old one has nothing to go by. */
export async function keepsMostPages(old: Buffer, now: Buffer, signal?: AbortSignal) {
  const [before, after] = [await pdfStreams(old, signal), await pdfStreams(now, signal)]
  if (before.drawn.size + before.pictures.size === 0) return undefined
  return (["drawn", "pictures"] as const).every((kind) => {
    const kept = [...before[kind]].filter(([key]) => after[kind].has(key))
    return sum(kept.map(([, size]) => size)) >= sum([...before[kind].values()]) * ENOUGH
  })
}
