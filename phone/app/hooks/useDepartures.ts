import { useState } from "react"

/**
 * Counts the times a row has left the list. One leaving from the end moves the others too, when
 * the list is scrolled there, though no index changes.
 */
export function useDepartures(rows: { id: string }[]): number {
  const [seen, setSeen] = useState({ rows, count: 0 })
  if (seen.rows === rows) return seen.count
  const present = new Set(rows.map(({ id }) => id))
  const count = seen.count + Number(seen.rows.some(({ id }) => !present.has(id)))
  setSeen({ rows, count })
  return count
}
