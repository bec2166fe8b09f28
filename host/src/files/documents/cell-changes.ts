import { shortenText, type ChangeDetail } from "@reins/protocol"
import { columnName, type Cell, type SheetCells } from "./sheet-text"

type CellChanges = Extract<ChangeDetail, { kind: "cells" }>

const MOST_LISTED = 500
const VALUE_CHARS = 500
const EMPTY = "(empty)"

/** "Budget, C4: 60.10 → 67.15", for each cell that says something else. What was there comes first. */
export function cellChanges(before: SheetCells[], after: SheetCells[]): CellChanges {
  const [overwritten, filled]: [CellChanges["cells"], CellChanges["cells"]] = [[], []]
  let count = 0
  const note = (list: CellChanges["cells"], make: () => CellChanges["cells"][number]) => {
    count++
    if (list.length < MOST_LISTED) list.push(make())
  }
  for (const [old, now] of paired(before, after)) {
    const { name } = (now ?? old)!
    if (!now) note(overwritten, () => ({ text: `The sheet ${name} is removed` }))
    else if (!old) note(filled, () => ({ text: `The sheet ${name} is added` }))
    else if (old.name !== name) note(filled, () => ({ text: `The sheet ${old.name} → ${name}` }))
    const labelOf = labelsIn((old ?? now)!)
    for (const row of indexesOf(old?.rows, now?.rows)) {
      for (const column of indexesOf(old?.rows[row], now?.rows[row])) {
        const [was, is] = [old?.rows[row]?.[column], now?.rows[row]?.[column]]
        const change = changeOf(was, is)
        if (!change) continue
        note(was ? overwritten : filled, () => ({
          text: `${name}, ${columnName(column)}${row + 1}: ${change}`,
          label: labelOf(row, column) || undefined,
        }))
      }
    }
  }
  const cells = [...overwritten, ...filled].slice(0, MOST_LISTED)
  return { kind: "cells", cells, more: count - cells.length }
}

/** By name. A sheet that is gone was renamed if a new one stands in its place. */
function paired(before: SheetCells[], after: SheetCells[]) {
  const named = (sheets: SheetCells[], { name }: SheetCells) =>
    sheets.find((one) => one.name === name)
  const pairs = before.map((old, at): [SheetCells?, SheetCells?] => {
    const inPlace = after[at]
    return [old, named(after, old) ?? (inPlace && !named(before, inPlace) ? inPlace : undefined)]
  })
  const added = after.filter((sheet) => !pairs.some(([, now]) => now === sheet))
  return [...pairs, ...added.map((now): [SheetCells?, SheetCells?] => [undefined, now])]
}

const indexesOf = (a: unknown[] = [], b: unknown[] = []) =>
  [...new Set([...Object.keys(a), ...Object.keys(b)])].map(Number).sort((x, y) => x - y)

function changeOf(was?: Cell, is?: Cell): string | undefined {
  const arrow = (tell: (cell: Cell) => string) =>
    [was, is].map((cell) => (cell ? shortenText(tell(cell), VALUE_CHARS) : EMPTY)).join(" → ")
  if (was?.formula !== is?.formula) {
    return arrow(({ shown, formula }) =>
      formula && formula !== shown ? `${shown} (${formula})` : shown,
    )
  }
  // Saving from a script drops the stored result of a formula, which changes nothing.
  if (was?.exact === is?.exact || (was?.formula && !(was.exact && is?.exact))) return undefined
  return arrow(was?.shown === is?.shown ? ({ exact }) => exact : ({ shown }) => shown)
}

/** The first words of a cell's row and the heading of its column, by which people know it. */
function labelsIn({ rows }: SheetCells) {
  const headingRow = rows.findIndex((cells) => Object.keys(cells ?? []).length > 1)
  return (row: number, column: number) => {
    const first = rows[row]?.find((cell, at) => cell && at < column)
    const heading = row > headingRow ? rows[headingRow]?.[column] : undefined
    return [first, heading].flatMap((cell) => (cell ? shortenText(cell.shown, 40) : [])).join(" · ")
  }
}
