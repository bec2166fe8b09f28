import { CFB, read, type CellObject } from "@e965/xlsx"
import type { Cell, SheetCells } from "./sheet-text"
import { locked } from "./unreadable"

export const hasStream = (compound: Buffer, name: string): boolean =>
  !!CFB.find(CFB.read(compound, { type: "buffer" }), name)

export function readWorkbook(bytes: Buffer, family: "excel" | "open"): SheetCells[] {
  const { SheetNames, Sheets } = parse(bytes, family)
  return SheetNames.map((name) => {
    const rows: SheetCells["rows"] = []
    Sheets[name]?.["!data"]?.forEach((cells: CellObject[] | undefined, row: number) =>
      cells?.forEach((given, column) => {
        const cell = given && cellOf(given)
        if (cell?.shown) (rows[row] ??= [])[column] = cell
      }),
    )
    return { name, rows }
  })
}

function parse(bytes: Buffer, family: "excel" | "open") {
  try {
    return read(bytes, {
      dense: true,
      cellNF: true,
      cellHTML: false,
      // Excel's short date follows the reader's country, so it is given in the one plain order.
      dateNF: "yyyy-mm-dd",
      // A formula that a script saved has no result, and comes as a stub. OpenDocument pads with millions.
      sheetStubs: family === "excel",
    })
  } catch (error) {
    throw /password/i.test((error as Error).message) ? locked("file") : error
  }
}

function cellOf({ t: type, v: value, w: formatted, z: format, f }: CellObject): Cell {
  const formula = f ? `=${f}` : undefined
  const exact = type === "z" || value === undefined ? "" : String(value)
  // "General" would cut an account number to 1.23457E+13.
  const isPlain = type === "n" && format === "General"
  const shown = isPlain ? String(Number(Number(value).toPrecision(15))) : (formatted ?? exact)
  return { shown: (exact && shown.trim()) || formula || "", exact, formula }
}
