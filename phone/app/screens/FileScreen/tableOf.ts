import { shortenText } from "@reins/protocol"
import Papa from "papaparse"
import { visibleLine } from "@/utils/visibleText"

export const MOST_COLUMNS = 40
/** A longer cell wraps. */
const COLUMN_CHARS = 18
const CELL_CHARS = 1000

export interface Column {
  chars: number
  /** All its cells below the first are amounts. */
  numeric: boolean
}

/** The separator is guessed, since banks write commas, semicolons or tabs. */
export function tableOf(text: string, truncated: boolean) {
  const { data } = Papa.parse<string[]>(text, { skipEmptyLines: "greedy" })
  // A cut row could show 12 for 1,250.
  const whole = truncated ? data.slice(0, -1) : data
  const width = whole.reduce((most, row) => Math.max(most, row.length), 0)
  const rows = whole.map((row) =>
    row.slice(0, MOST_COLUMNS).map((cell) => visibleLine(shortenText(cell.trim(), CELL_CHARS))),
  )
  const columns = Array.from({ length: Math.min(width, MOST_COLUMNS) }, (_, index): Column => {
    const cells = rows.map((row) => row[index] ?? "")
    const longest = cells.reduce((most, cell) => Math.max(most, cell.length), 1)
    const numeric = cells.slice(1).every((cell) => /^([-+\p{Sc}]*[\d., ]+[\p{Sc}%]?)?$/u.test(cell))
    return { chars: Math.min(longest, COLUMN_CHARS), numeric: numeric && cells.length > 1 }
  })
  return { rows, columns, moreColumns: width > MOST_COLUMNS }
}
