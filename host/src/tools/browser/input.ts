import { z } from "zod"
import { summarySchema } from "../define-tool"
import { priceFields } from "../price"

// Flat, because small models and some endpoints cannot handle a union.
export const inputSchema = z.object({
  action: z.enum(["open", "read", "click", "type", "choose", "upload", "back"]),
  url: z.string().optional(),
  control: z.coerce.string<string>().optional().describe("Its number on the page"),
  text: z.string().optional().describe("What to type, the option to choose, or a file's path"),
  submit: z.boolean().optional().describe("Press Enter after typing"),
  offset: z.number().int().min(0).optional().describe("Where to read on, when a result gives one"),
  ...priceFields,
  summary: summarySchema,
})
export type BrowserInput = z.infer<typeof inputSchema>
