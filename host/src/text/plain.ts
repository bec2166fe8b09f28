import { stripVTControlCharacters } from "node:util"
import { cutText, shortenText } from "@reins/protocol/text"

/** Output as a terminal would leave it, without colours, bells or cursor movement. */
export function withoutEscapes(text: string): string {
  return stripVTControlCharacters(text)
    .replace(/\r\n?/g, "\n")
    .replace(/[^\P{Cc}\n\t]+/gu, "")
}

export function oneLine(text: string, limit: number): string {
  const line = withoutEscapes(cutText(text, limit * 8))
    .replace(/\s+/g, " ")
    .trim()
  return shortenText(line, limit)
}
