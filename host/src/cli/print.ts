/** Enough of an id to tell it from the others in a list, and to type. */
export const shortId = (id: string) => id.slice(0, 8)

export const printJson = (value: unknown) => console.log(JSON.stringify(value, null, 2))

export function printTable(heading: string[], rows: string[][], whenEmpty: string): void {
  if (rows.length === 0) return console.log(whenEmpty)
  const table = [heading, ...rows]
  const widths = heading.map((_, column) => Math.max(...table.map((row) => row[column]!.length)))
  for (const row of table) {
    const cells = row.map((cell, column) => cell.padEnd(widths[column]!))
    console.log(cells.join("  ").trimEnd())
  }
}
