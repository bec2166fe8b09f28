import type { Reader } from "./reader"

/**
 * Bash 3.2, which macOS has, finds the end of `$(…)` by counting brackets and quotes, also those in
 * a here-document or a `case` pattern. What it then takes for the rest of the word may run.
 */
export function checkInOldBash(text: string, quoted: boolean, reader: Reader): void {
  // Elsewhere, only text that newer shells take as quoted or as a comment can turn into code.
  const mayDiffer = /<<|#/.test(text) || (/\bcase\b/.test(text) && /['\\]/.test(text))
  if (text[1] !== "(" || !mayDiffer) return
  const { end, openQuote } = endByCounting(text)
  if (end === text.length) return
  const count = (source: string) => source.split(openQuote ?? ")").length
  // With nothing later to close what is open, the command is only a syntax error.
  const runsOn = end === undefined && count(reader.source) > count(text)
  const spills = end !== undefined && (!quoted || /[`$"]/.test(text.slice(end)))
  if ((runsOn || spills) && !reader.host.bashIsModern()) {
    reader.refuse(text, "The old bash of macOS would run part of this text as a command")
  }
}

function endByCounting(text: string): { end?: number; openQuote?: string } {
  let depth = 0
  let openQuote: string | undefined
  for (let at = 1; at < text.length; at++) {
    const char = text.charAt(at)
    if (char === "\\" && openQuote !== "'") at++
    else if (openQuote) openQuote = char === openQuote ? undefined : openQuote
    else if ("'\"`".includes(char)) openQuote = char
    else if (char === "#" && /[ \t\n]/.test(text.charAt(at - 1))) at = text.indexOf("\n", at) >>> 0
    else if (char === "(") depth++
    else if (char === ")" && --depth === 0) return { end: at + 1 }
  }
  return { openQuote }
}
