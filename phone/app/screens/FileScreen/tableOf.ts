import { LIMITS, shortenText, type Sheet } from "@reins/protocol"
import Papa from "papaparse"
import { proseLine } from "@/utils/visibleText"

/** A longer cell wraps, between its words. */
const COLUMN_CHARS = 18
const WORD_CHARS = 40
const CELL_CHARS = 1000
const SAMPLE_CHARS = 20_000
/** Where two fit equally, the comma is the one that belongs to the text. */
const SEPARATORS = ["\t", ";", ",", "|"]
const AMOUNT = /^([-+(\p{Sc} ]*[\d.,'\s]+[\p{Sc}%)]?)?$/u

export interface Table {
  /** Lines above the heading. */
  titles: string[]
  /** The first is the heading. */
  rows: string[][]
  /** `numeric`: all its cells below the first are amounts. */
  columns: { chars: number; numeric: boolean }[]
  moreColumns: boolean
}

function parse(text: string, delimiter: string): string[][] {
  // The parser takes `"Frozen" peas` for a quotation that never ends, so such a cell is quoted whole.
  const cell = new RegExp(
    ` *("[^"]*(?:""[^"]*)*") *(?=[${delimiter}\\n]|$)|[^${delimiter}\\n]+`,
    "g",
  )
  const quoted = text.replace(
    cell,
    (whole, sound?: string) =>
      sound ?? (whole.startsWith('"') ? `"${whole.replace(/"/g, '""')}"` : whole),
  )
  return Papa.parse<string[]>(quoted, { delimiter, newline: "\n", skipEmptyLines: "greedy" }).data
}

/** The number of cells that most rows have, and how many rows have it. */
function shapeOf(rows: string[][]) {
  const counts = new Map<number, number>()
  for (const { length } of rows) if (length > 1) counts.set(length, (counts.get(length) ?? 0) + 1)
  const [width, count] = [...counts].sort((a, b) => b[1] - a[1] || b[0] - a[0])[0] ?? [1, 0]
  return { width, count }
}

/** The separator is the one that gives most rows the same shape, whatever stands above them. */
export function tableOf(given: string, truncated: boolean): Table {
  const text = given.replace(/\r\n?/g, "\n").replace(/^sep=.\n/, "")
  const sample = text.slice(0, SAMPLE_CHARS)
  const { separator, width } = SEPARATORS.map((one) => ({
    separator: one,
    ...shapeOf(parse(sample, one)),
  })).reduce((best, next) => (next.count > best.count ? next : best))
  const parsed = parse(text, separator)
  // A cut row could show 12 for 1,250.
  const whole = truncated ? parsed.slice(0, -1) : parsed
  const filled = (row: string[]) => row.filter((cell) => cell.trim() !== "")
  const heading = Math.max(
    0,
    whole.findIndex((row) => filled(row).length > width / 2),
  )
  const titleCount = heading <= 10 ? heading : 0
  const titles = whole.slice(0, titleCount).map((row) => shown(filled(row).join(" ")))
  return { ...laidOut(whole.slice(titleCount)), titles }
}

/** With the letters and numbers by which a change names a cell. */
export function tableOfSheet({ rows }: Sheet): Table {
  const width = rows.reduce((most, { cells }) => Math.max(most, cells.length), 0)
  const letters = Array.from(
    { length: width },
    (_, at) => (at < 26 ? "" : "A") + String.fromCharCode(65 + (at % 26)),
  )
  const numbered = rows.map(({ number, cells }) => [String(number), ...cells])
  return { ...laidOut([["", ...letters], ...numbered], LIMITS.tableColumns + 1), titles: [] }
}

const shown = (cell: string) => proseLine(shortenText(cell.trim(), CELL_CHARS))

function laidOut(whole: string[][], most: number = LIMITS.tableColumns): Omit<Table, "titles"> {
  const width = whole.reduce((widest, row) => Math.max(widest, row.length), 0)
  const rows = whole.map((row) => row.slice(0, most).map(shown))
  const roomFor = (cell: string) => {
    if (cell.length <= COLUMN_CHARS) return cell.length
    const words = AMOUNT.test(cell) ? [cell] : cell.split(" ")
    return Math.min(WORD_CHARS, Math.max(COLUMN_CHARS, ...words.map(({ length }) => length)))
  }
  const columns = Array.from({ length: Math.min(width, most) }, (_, index) => {
    const cells = rows.map((row) => row[index] ?? "")
    return {
      chars: cells.reduce((widest, cell) => Math.max(widest, roomFor(cell)), 1),
      numeric: cells.length > 1 && cells.slice(1).every((cell) => AMOUNT.test(cell)),
    }
  })
  return { rows, columns, moreColumns: width > most }
}
