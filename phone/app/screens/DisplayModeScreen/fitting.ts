import { roomType } from "@/theme"

export interface Box {
  width: number
  height: number
}

/** A tab stop is as wide as a short word, and differs between platforms. */
export const withoutTabs = (text: string) => text.replace(/\t+/g, " ")

/** Emoji and East Asian characters take two cells of a monospaced line. */
const cellsOf = (word: string) =>
  [...word].reduce((cells, character) => cells + (character > "\u2600" ? 2 : 1), 0)

const wordsOf = (line: string) => line.split(" ").map(cellsOf)

function rowsOf(words: number[], perRow: number): number {
  let rows = 1
  let used = -1
  for (const cells of words) {
    if (used + 1 + cells <= perRow) {
      used += 1 + cells
    } else {
      rows += Math.max(1, Math.ceil(cells / perRow)) - (used < 0 ? 1 : 0)
      used = cells % perRow || perRow
    }
  }
  return rows
}

/** A word up to this long is kept on one row. A longer one, such as an address, may break. */
const WHOLE_WORD = 16

/** The largest type in which these lines, wrapped, fit the box. Past the smallest, they scroll. */
export function fitType(lines: string[], box: Box, indent = 0): number {
  const worded = lines.map(wordsOf)
  const longest = Math.min(WHOLE_WORD, Math.max(1, ...worded.map((words) => Math.max(...words))))
  for (let type: number = roomType.largest; type > roomType.smallest; type -= 2) {
    const perRow = Math.floor(box.width / (type * roomType.advance)) - indent
    if (perRow < longest) continue
    const rows = worded.reduce((sum, words) => sum + rowsOf(words, perRow), 0)
    if (rows * type * roomType.leading <= box.height) return type
  }
  return roomType.smallest
}

/** The cells before a list item, for its bullet, and after it, between columns. */
export const LIST_CELLS = { bullet: 2, gap: 1 }
const MOST_COLUMNS = 5

/** Splits a list into the number of columns that allows the largest type. */
export function fitColumns(items: string[], box: Box): { type: number; columns: string[][] } {
  const layouts = Array.from({ length: MOST_COLUMNS }, (_, index) => {
    const length = Math.ceil(items.length / (index + 1))
    const columns = Array.from({ length: Math.ceil(items.length / length) }, (_, column) =>
      items.slice(column * length, (column + 1) * length),
    )
    const share = { width: box.width / columns.length, height: box.height }
    const indent = LIST_CELLS.bullet + LIST_CELLS.gap
    const linesOf = (column: string[]) => column.flatMap((item) => item.split("\n"))
    const type = Math.min(...columns.map((column) => fitType(linesOf(column), share, indent)))
    return { type, columns }
  })
  return layouts.reduce((best, next) => (next.type > best.type ? next : best))
}
