import { Refusal, type pageQuerySchema } from "@reins/protocol"
import { sql } from "kysely"
import type { z } from "zod"

export type PageQuery = z.output<typeof pageQuerySchema>

/** A page ends early past this size, so that large records cannot fill the relay's memory. */
export const PAGE_BYTES = 8 * 2 ** 20

/** Both databases know a value's size without reading it. */
export const bytesOf = (column: string) => sql<number>`octet_length(${sql.ref(column)})`

interface Sized {
  place: number
  size: number
}

/** The first rows that fit in the budget, and at least one. */
export function fitting<Row extends Sized>(rows: Row[], budget = PAGE_BYTES): Row[] {
  let total = 0
  const over = rows.findIndex(({ size }) => (total += size) > budget)
  return over === -1 ? rows : rows.slice(0, Math.max(1, over))
}

/** The places to read, both ends excluded, and their direction. */
export interface Span {
  above: number
  below: number
  order: "asc" | "desc"
  limit: number
}

export function spanOf(page: PageQuery, defaultOrder: Span["order"]): Span {
  const { cursor, limit, order = defaultOrder } = page
  const span = { above: 0, below: Number.MAX_SAFE_INTEGER, order, limit }
  if (!cursor) return span
  if (!/^\d{1,15}$/.test(cursor))
    throw new Refusal("bad_input", "cursor: Not a cursor of this list")
  return beyond(span, Number(cursor))
}

export function beyond(span: Span, place: number): Span {
  return span.order === "asc" ? { ...span, above: place } : { ...span, below: place }
}

/** Reads sizes first, and then only the rows that fit. */
export async function readPage<Row>(
  span: Span,
  measure: (span: Span) => Promise<Sized[]>,
  read: (span: Span) => Promise<Row[]>,
): Promise<{ rows: Row[]; next: string | null }> {
  const found = await measure({ ...span, limit: span.limit + 1 })
  const places = fitting(found.slice(0, span.limit)).map(({ place }) => place)
  if (places.length === 0) return { rows: [], next: null }
  const rows = await read({
    ...span,
    above: Math.min(...places) - 1,
    below: Math.max(...places) + 1,
  })
  return { rows, next: found.length > places.length ? String(places.at(-1)) : null }
}

/** The condition, for a `where`, that a column lies in the span. */
export const inSpan = (column: string, { above, below }: Span) =>
  sql<boolean>`${sql.ref(column)} > ${above} and ${sql.ref(column)} < ${below}`
