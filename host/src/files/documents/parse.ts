import { strFromU8, unzipSync } from "fflate"
import { isCompound, isPdf, isZip } from "../formats"
import { letterText } from "./letter"
import { sheetText, type SheetCells } from "./sheet-text"
import { locked, Unreadable } from "./unreadable"

const MOST_UNPACKED_BYTES = 256 * 2 ** 20
const WORD_PART = /^word\/(header|document|footnotes|endnotes|comments|footer)\d*\.xml$/
const WORD_ORDER = ["header", "document", "footnotes", "endnotes", "comments", "footer"]

export type Document =
  | { kind: "pdf"; pages: { text: string; isScan: boolean }[] }
  | { kind: "letter"; text: string }
  | { kind: "workbook"; sheets: SheetCells[] }

export interface DocumentText {
  text: string
  /** The pages that are pictures, and where each one's note ends in `text`. */
  scans: { page: number; end: number }[]
}

/** By its content, whatever its name. */
export async function parseDocument(bytes: Buffer): Promise<Document | null> {
  if (isPdf(bytes)) return { kind: "pdf", pages: (await import("./pdf")).readPages(bytes) }
  if (isZip(bytes)) return parseArchive(bytes)
  if (!isCompound(bytes)) return null
  const { readWorkbook, hasStream } = await import("./workbook")
  if (hasStream(bytes, "EncryptedPackage")) throw locked("file")
  if (!hasStream(bytes, "Workbook")) return null
  return { kind: "workbook", sheets: readWorkbook(bytes, "excel") }
}

async function parseArchive(bytes: Buffer): Promise<Document | null> {
  const sizes = new Map<string, number>()
  unzipSync(bytes, { filter: ({ name, originalSize }) => !sizes.set(name, originalSize) })
  const names = [...sizes.keys()]
  const isOpenDocument =
    sizes.has("mimetype") && (sizes.has("content.xml") || sizes.has("encrypted-package"))
  const wordParts = names.filter((name) => WORD_PART.test(name))
  if (!isOpenDocument && !sizes.has("xl/workbook.xml") && wordParts.length === 0) return null
  if ([...sizes.values()].reduce((sum, size) => sum + size) > MOST_UNPACKED_BYTES) {
    throw new Unreadable("The file unpacks to over 256 MB, too large to read")
  }
  const part = (wanted: string) => {
    const found = unzipSync(bytes, { filter: ({ name }) => name === wanted })[wanted]
    return found ? strFromU8(found) : ""
  }
  const letter = (parts: string[]): Document => ({
    kind: "letter",
    text: parts.map(part).filter(Boolean).map(letterText).filter(Boolean).join("\n"),
  })
  if (wordParts.length > 0) {
    const place = (name: string) => WORD_ORDER.indexOf(WORD_PART.exec(name)?.[1] ?? "")
    return letter(wordParts.sort((a, b) => place(a) - place(b) || a.localeCompare(b)))
  }
  if (isOpenDocument && part("META-INF/manifest.xml").includes("encryption-data")) {
    throw locked("file")
  }
  // Headers and footers are among the styles.
  if (isOpenDocument && !part("mimetype").includes("spreadsheet")) {
    return letter(["styles.xml", "content.xml"])
  }
  const { readWorkbook } = await import("./workbook")
  return { kind: "workbook", sheets: readWorkbook(bytes, isOpenDocument ? "open" : "excel") }
}

export function textOf(document: Document): DocumentText {
  if (document.kind === "letter") return { text: document.text, scans: [] }
  if (document.kind === "workbook") {
    return { text: document.sheets.map(sheetText).join("\n"), scans: [] }
  }
  const { pages } = document
  const whole: DocumentText = { text: "", scans: [] }
  for (const [at, { text, isScan }] of pages.entries()) {
    const note = isScan ? "[This page is a scan or a picture]" : text ? "" : "[This page is blank]"
    const page = [text, note].filter(Boolean).join("\n")
    whole.text += pages.length > 1 ? `[Page ${at + 1} of ${pages.length}]\n${page}\n` : page
    if (isScan) whole.scans.push({ page: at + 1, end: whole.text.length })
  }
  return whole
}
