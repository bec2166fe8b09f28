import type { ChangeDetail, Sheet } from "@reins/protocol"
import { isBmp, isPdf } from "../formats"
import { jpegOf, type Fit, type Pixels } from "../jpeg"
import { unifiedDiff } from "../unified-diff"
import { cellChanges } from "./cell-changes"
import { parseDocument, textOf, type Document, type DocumentText } from "./parse"
import { tableOf } from "./sheet-text"
import { Unreadable } from "./unreadable"

const MOST_DIFF_CHARS = 1_000_000
const SCAN_EDGE = 768
const SAYS_THE_SAME: ChangeDetail = {
  kind: "none",
  reason: "Its words and figures are the same. Its layout, charts or pictures may have changed.",
}

/** All that a reader process does. A job gives null for a file that is not a document. */
export const JOBS = {
  async text(bytes: Buffer): Promise<DocumentText | null> {
    const document = await parseDocument(bytes)
    return document && textOf(document)
  },

  async sheets(bytes: Buffer): Promise<Sheet[] | null> {
    const document = await parseDocument(bytes)
    return document?.kind === "workbook" ? document.sheets.map(tableOf) : null
  },

  /** Pages count from 1. */
  async pages(bytes: Buffer, numbers: number[], edge: number) {
    const { drawPages } = await import("./pdf")
    const { drawn, count } = drawPages(bytes, numbers, edge)
    const fit = { edge, tallEdge: Math.max(edge, ...drawn.map(({ height }) => height)) }
    return { count, pictures: await Promise.all(drawn.map((page) => jpegOf(page, fit))) }
  },

  archive: async (file: string, isZip: boolean) =>
    (await import("./archive")).archiveEntries(file, isZip),

  picture: async (bytes: Buffer, fit: Fit) => jpegOf(await pixelsOf(bytes), fit),

  /** A side is absent where there is no file, or an empty one. */
  async change(name: string, before?: Buffer, after?: Buffer): Promise<ChangeDetail | null> {
    const [old, now] = [
      before && (await parseDocument(before)),
      after && (await parseDocument(after)),
    ]
    if (old === null || now === null) return null
    if (old?.kind === "workbook" && now?.kind === "workbook") {
      const changes = cellChanges(old.sheets, now.sheets)
      return changes.cells.length > 0 ? changes : SAYS_THE_SAME
    }
    const [oldText, newText] = [old, now].map((side) => side && `${textOf(side).text.trimEnd()}\n`)
    // Only a look tells one scan from another.
    if ([old, now].some(isAllScans) || (oldText === newText && [old, now].some(hasScans))) {
      const pdfs = [before, after].filter((bytes): bytes is Buffer => !!bytes && isPdf(bytes))
      const [first, second] = await Promise.all(pdfs.map(firstPage))
      return { kind: "picture", dataUri: second ?? first!, before: second && first }
    }
    if (oldText === newText) return SAYS_THE_SAME
    const body = unifiedDiff(name, oldText ?? null, newText ?? "")
    if (body.length > MOST_DIFF_CHARS) throw new Unreadable("Its text is too long to compare")
    return { kind: "diff", body }
  },
}
export type Jobs = typeof JOBS

const hasScans = (document?: Document) =>
  document?.kind === "pdf" && document.pages.some(({ isScan }) => isScan)
const isAllScans = (document?: Document) =>
  document?.kind === "pdf" && hasScans(document) && document.pages.every(({ text }) => !text)

async function firstPage(bytes: Buffer): Promise<string> {
  const { drawPages } = await import("./pdf")
  return jpegOf(drawPages(bytes, [1], SCAN_EDGE).drawn[0]!, { edge: SCAN_EDGE })
}

/** The two formats that sharp is built without. */
async function pixelsOf(buffer: Buffer): Promise<Pixels> {
  if (!isBmp(buffer)) return (await import("heic-decode")).default({ buffer })
  const { data, width, height } = (await import("bmp-ts")).decode(buffer)
  // It gives the bytes of a pixel backwards, and an opacity of 0 where the file has none.
  data.swap32()
  for (let at = 3; at < data.length; at += 4) data[at] = 255
  return { data, width, height }
}
