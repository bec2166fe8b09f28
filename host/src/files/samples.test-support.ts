import { readFileSync } from "node:fs"
import { utils, write } from "@e965/xlsx"
import { strToU8, zipSync } from "fflate"
import sharp from "sharp"

/** Written by openpyxl, python-docx, odfpy, ReportLab, pypdf, msoffcrypto and Pillow. */
export const fixture = (name: string) => readFileSync(new URL(`fixtures/${name}`, import.meta.url))

/** A PDF with one line of text on each page. Readers rebuild the index that it lacks. */
export function pdfOf(...pages: string[]): Buffer {
  const font = "<</Type/Font/Subtype/Type1/BaseFont/Helvetica/Encoding/WinAnsiEncoding>>"
  const objects = [
    "<</Type/Catalog/Pages 2 0 R>>",
    `<</Type/Pages/Count ${pages.length}/Kids[${pages.map((_, at) => `${3 + at * 2} 0 R`).join(" ")}]>>`,
    ...pages.flatMap((text, at) => {
      const stream = `BT /F 12 Tf 50 700 Td (${text}) Tj ET`
      return [
        `<</Type/Page/Parent 2 0 R/MediaBox[0 0 612 792]/Contents ${4 + at * 2} 0 R/Resources<</Font<</F${font}>>>>>>`,
        `<</Length ${stream.length}>>\nstream\n${stream}\nendstream`,
      ]
    }),
  ]
  const body = objects.map((object, at) => `${at + 1} 0 obj\n${object}\nendobj\n`).join("")
  return Buffer.from(`%PDF-1.4\n${body}trailer\n<</Root 1 0 R>>\n%%EOF\n`, "latin1")
}

/** A workbook in Excel's old format. */
export const xlsOf = (sheet: string, rows: (string | number)[][]) =>
  write(utils.book_new(utils.aoa_to_sheet(rows), sheet), {
    type: "buffer",
    bookType: "xls",
  }) as Buffer

export function zipOf(files: Record<string, string>): Buffer {
  const members = Object.entries(files).map(([name, text]) => [name, strToU8(text)] as const)
  return Buffer.from(zipSync(Object.fromEntries(members)))
}

export const pngOf = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 4, background: "#0000" } })
    .png()
    .toBuffer()

export const bytesOfUri = (dataUri: string) => Buffer.from(dataUri.split(",")[1]!, "base64")

export const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'
