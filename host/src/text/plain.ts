import { stripVTControlCharacters } from "node:util"

/** At most `limit` UTF-16 units, never ending in half a character. */
export function cut(text: string, limit: number): string {
  if (text.length <= limit) return text
  const splitsPair = text.codePointAt(limit - 1)! > 0xffff
  return text.slice(0, splitsPair ? limit - 1 : limit)
}

/** Output as a terminal would leave it, without colours, bells or cursor movement. */
export function withoutEscapes(text: string): string {
  return stripVTControlCharacters(text)
    .replace(/\r\n?/g, "\n")
    .replace(/[^\P{Cc}\n\t]+/gu, "")
}

export function oneLine(text: string, limit: number): string {
  const line = withoutEscapes(cut(text, limit * 8))
    .replace(/\s+/g, " ")
    .trim()
  return line.length > limit ? `${cut(line, limit - 1)}…` : line
}
