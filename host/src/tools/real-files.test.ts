import { existsSync, readFileSync, rmSync } from "node:fs"
import { encode } from "iconv-lite"
import { describe, expect, test } from "vitest"
import { encodeLike } from "../files/edit-text"
import { fixture, pdfOf, pngOf } from "../files/samples.test-support"
import { readFileTool } from "./read-file"
import { StandInRun } from "./run-context.test-support"

const STATEMENT = "Payee;Amount\r\nCafé;€12,50\r\nBäckerei Müller;€3,20\r\n"
const FORMS = [
  ["windows-1252", false],
  ["utf-8", false],
  ["utf-8", true],
  ["utf-16le", true],
  ["utf-16be", true],
  ["utf-16le", false],
] as const

async function read(content: string | Buffer) {
  const run = new StandInRun()
  run.put("file", content)
  return run.use("read_file", { path: "file", offset: null, summary: null })
}

describe.each(FORMS)("a statement in %s, BOM %s", (encoding, addBOM) => {
  const saved = (text: string) => encode(text, encoding, { addBOM })
  const edited = STATEMENT.replace("3,20", "4,00")

  test("is read as its text", async () => {
    const { text } = await read(saved(STATEMENT))
    expect(text.replace(/^\[Read as .*\n/, "")).toBe(STATEMENT)
  })

  test.each([
    { content: edited.replaceAll("\r", "") },
    { replace: "12,50\nBäckerei Müller;€3,20", content: "12,50\nBäckerei Müller;€4,00" },
  ])("keeps its form through an edit, whose diff is one line", async (edit) => {
    const run = new StandInRun()
    const path = run.put("bank.csv", saved(STATEMENT))
    await run.use("write_file", { path, ...edit })
    expect(readFileSync(path)).toEqual(saved(edited))
    expect(run.asked[0]?.preview.body.match(/^[-+][^-+].*/gm)).toEqual([
      "-Bäckerei Müller;€3,20",
      "+Bäckerei Müller;€4,00",
    ])
  })
})

test("short UTF-8 is not taken for Latin-1", async () => {
  expect((await read("Water £38\n")).text).toBe("Water £38\n")
})

test("a line end inside a cell stays as it was", async () => {
  const run = new StandInRun()
  const path = run.put("a.csv", 'a,"x\ny"\r\nb,1\r\n')
  await run.use("write_file", { path, content: 'a,"x\ny"\nb,2\nc,3\n' })
  expect(readFileSync(path, "utf8")).toBe('a,"x\ny"\r\nb,2\r\nc,3\r\n')
})

test("a letter that the file's encoding lacks is refused before asking", async () => {
  const run = new StandInRun()
  const path = run.put("bank.csv", encode(STATEMENT, "windows-1252"))
  const { text } = await run.use("write_file", { path, replace: "Café", content: "Łódź" })
  expect([text, run.asked]).toEqual([expect.stringContaining('windows-1252, which has no "Ł"'), []])
})

test.each([
  ["Screenshot 9.41\u202fAM.txt", "Screenshot 9.41 AM.txt", "9.41\\u202fAM"],
  ["Bills\u00a02027/water.txt", "Bills 2027/water.txt", "Bills\\u00a02027/water.txt"],
])("a look-alike of %s is given its exact spelling", async (real, typed, escaped) => {
  const run = new StandInRun()
  run.put(real, "x")
  for (const tool of ["read_file", "write_file"]) {
    const { outcome, text } = await run.use(tool, { path: typed, content: "y" })
    expect(outcome).toBe("failed")
    expect(text).toContain(run.path(real))
    expect(text).toContain(escaped)
  }
})

test("a name in another Unicode form is found, or spelled out", async () => {
  const run = new StandInRun()
  run.put("Cafe\u0301.txt", "menu")
  // macOS finds it under either form.
  expect((await run.use("read_file", { path: "Caf\u00e9.txt" })).text).toMatch(/Cafe\\u0301|^menu$/)
})

test.each([
  ["windows-1252", "Dato;Beløb;Køb\r\n€ 12,50;1\r\n", "Blåbær"],
  ["windows-1250", "Miasto;Kwota\r\nŁódź;1\r\n", "Gdańsk"],
])("%s can be named, and no edit damages what it leaves", async (encoding, text, word) => {
  const run = new StandInRun()
  const path = run.put("bank.csv", encode(text, encoding))
  expect((await run.use("read_file", { path })).text).toMatch(/^\[Read as [\w-]+, which is a guess/)
  await run.use("write_file", { path, replace: ";1", content: ";2" })
  const edited = text.replace(";1", ";2")
  expect(readFileSync(path)).toEqual(encode(edited, encoding))
  expect((await run.use("read_file", { path, encoding })).text).toBe(edited)
  await run.use("write_file", { path, content: edited + word })
  expect(readFileSync(path)).toEqual(encode(edited + word, encoding))
  expect((await run.use("read_file", { path, encoding: "Polish" })).text).toMatch(/not an encoding/)
})

test("a misread letter is not 'corrected' into other bytes", () => {
  const misread = { text: "Belųb", encoding: "windows-1257", hasBom: false, isGuessed: true }
  expect(() => encodeLike(misread, "Beløb")).toThrow("the right `encoding`")
  expect(encodeLike(misread, "Belųb €")).toEqual(encode("Beløb €", "windows-1252"))
})

test("a scan comes as pictures of its pages, a few at a time", async () => {
  const run = new StandInRun()
  const path = run.put("scan.pdf", fixture("scan.pdf"))
  const first = await run.use("read_file", { path })
  const offset = Number(/offset (\d+)/.exec(first.text)?.[1])
  const second = await run.use("read_file", { path, offset })
  expect([first.pictures?.length, second.pictures?.length]).toEqual([3, 3])
  expect(second.text).toMatch(/^\[Page 4 of 6\].*\[Page 6 of 6\]\n\[This page is a scan.*\]\n$/s)
})

test("a PDF is read as its text, and a blank page or a damaged one says so", async () => {
  expect((await read(pdfOf("Total due £38.20"))).text).toBe("Total due £38.20")
  expect((await read(pdfOf("One", ""))).text).toBe(
    "[Page 1 of 2]\nOne\n[Page 2 of 2]\n[This page is blank]\n",
  )
  expect(await read("%PDF-1.4 junk")).toMatchObject({
    outcome: "failed",
    text: "The PDF is damaged",
  })
})

test("a picture is read as a picture", async () => {
  expect((await read(await pngOf())).pictures?.[0]).toMatch(/^data:image\/jpeg;base64,/)
})

test("pages fit the room given, end with a line and join up", async () => {
  const run = new StandInRun()
  const whole = STATEMENT.repeat(60)
  run.put("long", encode(whole, "utf-16"))
  const tool = readFileTool(run, () => 500)
  let joined = ""
  for (let offset: string | undefined = "0"; offset;) {
    const input = { path: "long", offset: Number(offset) }
    const [page, next] = (await tool.run(input, new AbortController().signal)).text.split(
      /\n\[There is more: read on with offset (\d+)\]$/,
    ) as [string, string?]
    expect(Buffer.byteLength(page)).toBeLessThanOrEqual(500)
    expect(page.endsWith("\n")).toBe(true)
    joined += page
    offset = next
  }
  expect(joined).toBe(whole)
})

test.each(["before", "while"])("a folder that goes %s it asks is not made anew", async (when) => {
  const run = new StandInRun()
  const unplug = () => rmSync(run.scene.folder, { recursive: true })
  if (when === "before") unplug()
  else run.whileAsked(unplug)
  expect((await run.use("write_file", { path: "a", content: "x" })).text).toMatch(
    /folder .* is missing/,
  )
  expect((await run.use("read_file", { path: "a" })).text).toMatch(/folder .* is missing/)
  expect(existsSync(run.scene.folder)).toBe(false)
})
