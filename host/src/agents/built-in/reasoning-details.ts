import { z } from "zod"

export const reasoningDetailsSchema = z.array(z.record(z.string(), z.json()))
export type ReasoningDetails = z.infer<typeof reasoningDetailsSchema>

/** OpenRouter streams a block's text in pieces and its signature last, and wants whole blocks back. */
export function joinDetails(details: ReasoningDetails, pieces: ReasoningDetails): void {
  for (const piece of pieces) {
    const last = details.at(-1)
    const field =
      piece.type === "reasoning.text" ? "text" : piece.type === "reasoning.summary" && "summary"
    if (!field || !last || last.type !== piece.type || last.index !== piece.index) {
      details.push({ ...piece })
      continue
    }
    const given = Object.entries(piece).filter(([, value]) => value !== null && value !== "")
    Object.assign(last, Object.fromEntries(given), {
      [field]: [last[field], piece[field]].join(""),
    })
  }
}
