import { randomBytes } from "node:crypto"
import { read, write } from "@e965/xlsx"
import { zipSync } from "fflate"
import sharp from "sharp"
import { expect, test } from "vitest"
import { documentText, readApart } from "."
import { pictureOf } from "../picture"
import { bytesOfUri, fixture, pdfOf, pngOf } from "../samples.test-support"

test.each([
  [
    "letter.docx",
    "4 Elm Road\nDear Ms Müller,\nSam is away on Friday & Monday.\nDay | Reason\nFriday | Dentist",
  ],
  ["letter.odt", "Dear Ms Müller,\nSam is  away"],
  ["budget.ods", "[Sheet: Budget]\nA1: Electricity | B1: 60.10\n"],
  ["budget.xlsx", "A4: Electricity | B4: 58.40 | C4: 60.10\nA5: Total | B5: =SUM(B2:B4)"],
  ["budget.xlsx", "[Sheet: Notes]\nA1: Paid | B1: 2027-01-04 | C1: 12345678901234"],
  ["japanese.pdf", "電気料金 6,715円"],
  [
    "form.pdf",
    `[Field child, "Child's name"] Sam Lee\n[Field swims] Yes (ticked)\n[Field allergy] (not ticked)\n[Field travel] car`,
  ],
])("%s is read by what it says", async (name, said) => {
  expect(await documentText(fixture(name))).toContain(said)
})

test("a changed cell is named, with its row and column", async () => {
  const sides = [fixture("budget.xlsx"), fixture("budget-wrong-cell.xlsx")] as const
  expect(await readApart("change", "budget.xlsx", ...sides)).toEqual({
    kind: "cells",
    cells: [{ text: "Budget, C4: 60.10 → 67.15", label: "Electricity · December" }],
    more: 0,
  })
})

test("a change that the number format hides, and a formula typed over, are both shown", async () => {
  const book = read(fixture("budget.xlsx"), { cellNF: true })
  const saved = (cells: object) => {
    Object.assign(book.Sheets.Budget!, cells)
    return write(book, { type: "buffer" }) as Buffer
  }
  const before = saved({ B5: { t: "n", v: 996.6, f: "SUM(B2:B4)" } })
  const after = saved({ B5: { t: "n", v: 996.6 }, C4: { t: "n", v: 60.104, z: "0.00" } })
  expect(await readApart("change", "b", before, after)).toMatchObject({
    cells: [
      { text: "Budget, C4: 60.1 → 60.104" },
      { text: "Budget, B5: 996.6 (=SUM(B2:B4)) → 996.6" },
    ],
  })
})

test("a PDF's change is a diff of its words", async () => {
  expect(await readApart("change", "bill", pdfOf("Due 38.20"), pdfOf("Due 83.20"))).toMatchObject({
    body: expect.stringContaining("-Due 38.20\n+Due 83.20"),
  })
})

test("a scan that takes another file's place is shown, since it has no words", async () => {
  const jpeg = expect.stringMatching(/^data:image\/jpeg/)
  expect(await readApart("change", "tax", pdfOf("Tax"), fixture("scan.pdf"))).toEqual({
    kind: "picture",
    dataUri: jpeg,
    before: jpeg,
  })
})

test("a locked, broken or huge file says so, and the next one is read", async () => {
  await expect(documentText(fixture("locked.pdf"))).rejects.toThrow("needs a password")
  await expect(documentText(fixture("locked.xlsx"))).rejects.toThrow("needs a password")
  await expect(documentText(fixture("letter.docx").subarray(0, 900))).rejects.toThrow("damaged")
  const huge = Buffer.from(zipSync({ "word/document.xml": randomBytes(2 ** 20) }))
  huge.writeUInt32LE(2 ** 29, huge.lastIndexOf("PK\x01\x02") + 24)
  await expect(documentText(huge)).rejects.toThrow("too large")
  expect(await documentText(Buffer.from(zipSync({ a: new Uint8Array(1) })))).toBeNull()
})

test.each(["photo.heic", "photo.bmp", "scan.pdf"])("%s keeps its colours", async (name) => {
  const uri = name.endsWith(".pdf")
    ? (await readApart("pages", fixture(name), [2], 64)).pictures[0]!
    : await pictureOf(fixture(name), 64)
  const pixels = await sharp(bytesOfUri(uri)).raw().toBuffer()
  const lit = (pixel: Buffer) => [...pixel].map((level) => Math.round(level / 255))
  expect([lit(pixels.subarray(0, 3)), lit(pixels.subarray(-3))]).toEqual([
    [1, 0, 0],
    [0, 0, 1],
  ])
})

test("a long receipt keeps its width", async () => {
  const uri = await pictureOf(await pngOf(400, 4000), 2048, 8192)
  expect(await sharp(bytesOfUri(uri)).metadata()).toMatchObject({ width: 400, height: 4000 })
})
