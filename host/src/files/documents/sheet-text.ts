import { LIMITS, shortenText, type Sheet } from "@reins/protocol"

export interface Cell {
  /** As the spreadsheet shows it, or the formula where no result is stored. */
  shown: string
  /** Without its number format. */
  exact: string
  formula?: string
}

export interface SheetCells {
  name: string
  /** Sparse both ways, and indexed from 0. */
  rows: (Cell[] | undefined)[]
}

export const columnName = (index: number): string =>
  (index >= 26 ? columnName(Math.floor(index / 26) - 1) : "") +
  String.fromCharCode(65 + (index % 26))

/** Each value has its address, so that a model cannot miscount columns. */
export function sheetText({ name, rows }: SheetCells): string {
  const lines = rows.flatMap((cells = [], row) =>
    cells
      .flatMap(({ shown, formula }, column) => {
        const source = formula && formula !== shown ? ` (${formula})` : ""
        return `${columnName(column)}${row + 1}: ${shown.replace(/\s*\n\s*/g, " ")}${source}`
      })
      .join(" | "),
  )
  return `[Sheet: ${name}]\n${lines.join("\n") || "[Empty]"}\n`
}

/** As much of a sheet as a phone shows. */
export function tableOf({ name, rows }: SheetCells, _: number, sheets: SheetCells[]): Sheet {
  const table: Sheet = { name, rows: [], truncated: false }
  let room = LIMITS.previewBytes / sheets.length
  rows.forEach((cells = [], row) => {
    table.truncated ||= room < 0 || cells.length > LIMITS.tableColumns
    if (room < 0) return
    const shown = Array.from(cells.slice(0, LIMITS.tableColumns), (cell?: Cell) =>
      shortenText(cell?.shown ?? "", 1000),
    )
    room -= JSON.stringify(shown).length + 24
    table.rows.push({ number: row + 1, cells: shown })
  })
  return table
}
