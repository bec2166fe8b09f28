import { z } from "zod"
import { LIMITS } from "./limits"

export interface Page<Item> {
  items: Item[]
  /** Pass it as `cursor` for the next page. */
  next: string | null
}

export type Done = { ok: true }

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.pageItems).default(200),
  order: z.enum(["asc", "desc"]).optional(),
})
