import { createHash } from "node:crypto"
import { writeFileSync } from "node:fs"
import { join } from "node:path"
import { deflateSync, gzipSync } from "node:zlib"
import Sqlite from "better-sqlite3"
import { strToU8, zipSync } from "fflate"
import sharp from "sharp"
import { expect, it } from "vitest"
import { temporaryFolder } from "../../sandbox/fixtures.test-support"
import { keepsMost } from "./keeps-most"

const noise = (seed: string, bytes: number) =>
  createHash("shake256", { outputLength: bytes }).update(seed).digest()
const number = (seed: string, below: number) => noise(seed, 4).readUInt32BE() % below
const lines = (count: number, line: (n: number) => string) =>
  Array.from({ length: count }, (_, n) => `${line(n)}\n`).join("")
const two = (n: number) => String(n).padStart(2, "0")
const word = (n: number) =>
  [...noise(`w${n}`, 6)].map((b) => String.fromCharCode(97 + (b % 26))).join("")

const list = lines(40, word)
const items = (count: number) => lines(count, (n) => `Please buy item number ${n} at the shop`)
const prose = (seed: number) =>
  lines(30, (n) => `The ${word(seed + n)} and the ${word(seed + 99 + n)} went home.`)
const bank = (
  month: number,
  rows: number,
  date = (day: number) => `2026-${two(month)}-${two(day)}`,
) =>
  lines(rows, (n) => {
    const cents = number(`a${month} ${n}`, 9000)
    const payee = ["Tesco", "Water board", "Bakery", "Pharmacy"][number(`p${month} ${n}`, 4)]
    return `${date(1 + (n % 28))},${payee},${(cents / 100).toFixed(2)}`
  })
const json = Array.from({ length: 50 }, (_, n) => ({ name: word(n), count: n }))

const picture = (red: number) =>
  sharp({ create: { width: 64, height: 48, channels: 3, background: { r: red, g: 80, b: 20 } } })
const [photo, otherPhoto] = [
  await picture(200).jpeg().toBuffer(),
  await picture(20).jpeg().toBuffer(),
]
const tagged = Buffer.concat([
  photo.subarray(0, 2),
  Buffer.of(0xff, 0xe1, 0x20, 0x02),
  noise("tags", 0x2000),
  photo.subarray(2),
])

const workbook = (cell: (n: number) => number, level: 1 | 9 = 9) =>
  zipSync(
    {
      "[Content_Types].xml": strToU8("<Types/>"),
      "xl/theme/theme1.xml": strToU8(noise("theme", 9000).toString("hex")),
      "xl/worksheets/sheet1.xml": strToU8(lines(24, (n) => `<c r="B${n}"><v>${cell(n)}</v></c>`)),
    },
    { level },
  )
const pdf = (...pages: string[]) =>
  Buffer.concat(
    [noise("font", 20_000), ...pages.map((text) => Buffer.from(`BT (${text}) Tj ET`))].flatMap(
      (stream, n) => [
        Buffer.from(`${n ? "" : "%PDF-1.4\n"}${n} 0 obj <<${n ? "" : "/Length1 9"}>> stream\n`),
        deflateSync(stream),
        Buffer.from("\nendstream endobj\n"),
      ],
    ),
  )
function database(then = "") {
  const made = new Sqlite(":memory:").exec(
    "CREATE TABLE bills (id INTEGER PRIMARY KEY, payee, cents)",
  )
  const insert = made.prepare("INSERT INTO bills VALUES (NULL, ?, ?)")
  for (let n = 0; n < 300; n++) insert.run(word(n), number(`c${n}`, 9000))
  return made.exec(then).serialize()
}
const film = noise("film", 300_000)

type Pairs = Record<string, [old: string | Uint8Array, now: string | Uint8Array]>

const EDITS: Pairs = {
  "a line added": ["milk\n", "milk\neggs\n"],
  "a line corrected": ["Dinner at 7\n", "Dinner at 8\n"],
  "a list sorted in capitals": [list, list.toUpperCase().split("\n").sort().join("\n")],
  "a list ticked and numbered": [list, lines(40, (n) => `${n + 1}. [x] ${word(39 - n)}`)],
  "a list on one line": [list, list.replaceAll("\n", ", ")],
  "40% dropped": [list, lines(24, (n) => word(n + 8))],
  "doubles dropped": [list + list + list, list],
  "dates respelled": [bank(1, 60), bank(1, 60, (day) => `${day}/1/26`)],
  "dates in words, in a long file": [bank(1, 9000), bank(1, 9000, (day) => `${day} Jan 2026`)],
  "dates run together": [bank(1, 60), bank(1, 60, (day) => `202601${two(day)}`)],
  "another encoding and line end": [
    Buffer.from(`\ufeff${list.replaceAll("\n", "\r\n")}`, "utf16le"),
    list,
  ],
  "JSON laid out": [JSON.stringify(json), JSON.stringify(json, null, 2)],
  "a photo loses its tags": [tagged, photo],
  "a film gains tags": [film, Buffer.concat([noise("tag", 333), film, noise("end", 7)])],
  "a cell changes": [workbook((n) => n * 731), workbook((n) => (n === 3 ? 5 : n * 731), 1)],
  "a page is added": [pdf("Tax 2026"), pdf("Cover", "Tax 2026")],
  "rows go in": [
    database(),
    database("INSERT INTO bills SELECT NULL, payee, 1 FROM bills; VACUUM"),
  ],
  "an archive grows": [gzipSync(list), gzipSync(`${list}milk\n`)],
  "nothing was there": ["\n", "milk\n"],
}

const REWRITES: Pairs = {
  "a list becomes a word": [list, "milk\n"],
  "a short list becomes another": ["milk\neggs\nbread\n", "soap\nrice\ntea\n"],
  "60% dropped": [list, lines(16, word)],
  "lines of one pattern dropped": [items(40), items(15)],
  "another letter": [prose(0), prose(500)],
  "next month's export": [bank(1, 60), bank(2, 60)],
  "next month's long export": [bank(1, 3000), bank(2, 3000)],
  "a photo becomes a byte": [photo, "\n"],
  "a photo is cut short": [photo, Buffer.concat([photo.subarray(0, -9), photo.subarray(-2)])],
  "a photo becomes noise": [photo, noise("shred", photo.length)],
  "another photo": [photo, otherPhoto],
  "another drawing": [await picture(1).png().toBuffer(), await picture(2).png().toBuffer()],
  "a film is zeroed": [film, Buffer.alloc(film.length)],
  "a film is cut to a third": [film, film.subarray(0, 100_000)],
  "another workbook of that template": [workbook((n) => n * 731), workbook((n) => n * 977 + 1)],
  "another PDF with that font": [pdf("Tax 2026"), pdf("Water bill")],
  "the rows go": [database(), database("DELETE FROM bills")],
  "a database becomes text": [database(), "milk\n"],
}

it("tells edits from rewrites", async () => {
  const folder = temporaryFolder()
  const [old, now] = [join(folder, "old"), join(folder, "now")]
  const misjudged: string[] = []
  for (const [name, contents] of Object.entries({ ...EDITS, ...REWRITES })) {
    writeFileSync(old, contents[0])
    writeFileSync(now, contents[1])
    if ((await keepsMost(old, now)) !== name in EDITS) misjudged.push(name)
  }
  expect(misjudged).toEqual([])
})
