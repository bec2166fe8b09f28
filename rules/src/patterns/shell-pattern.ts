import { quote } from "shlex"
import { escapePattern, markWildcards } from "./glob"

const PIECE = /\\[^]|'(?:[^'\\]|\\[^])*'|"(?:[^"\\]|\\[^])*"|[ \t\r\n]+|[^\\'" \t\r\n]+|[^]/g
const HOME_START = /^(?:~|\$HOME|\$\{HOME\})(?=\/|$)/
const NEEDS_NO_QUOTES = /^[\p{L}\p{N}_@%+=:,./*?-]+$/u

/** A pattern's words, wildcards marked. Quotes only group: a wildcard inside them stays one. */
export function patternWords(pattern: string, home: string): string[] {
  const words: string[] = []
  let word: string | null = null
  for (const [piece] of pattern.matchAll(PIECE)) {
    if (/^[ \t\r\n]/.test(piece)) {
      if (word !== null) words.push(word)
      word = null
      continue
    }
    const quoted = piece.length > 1 && (piece[0] === "'" || piece[0] === '"')
    const text = markWildcards(quoted ? piece.slice(1, -1) : piece, "text")
    const expands: boolean =
      word === null && (!quoted || piece.startsWith('"$')) && piece[0] !== "\\"
    word = (word ?? "") + (expands ? text.replace(HOME_START, () => home) : text)
  }
  return word === null ? words : [...words, word]
}

/** Quotes a word for a shell, which then takes it as it is. */
export const quoteWord = (word: string) => quote(word)

/** In a pattern quotes only group, so letters of any script and wildcards need none. */
export function quoteInPattern(word: string): string {
  if (NEEDS_NO_QUOTES.test(word)) return word
  return word.includes("'") && !/["$`\\]/.test(word) ? `"${word}"` : quoteWord(word)
}

/** The pattern that matches exactly these words. */
export function patternOfWords(words: readonly string[], home: string): string {
  const spell = (word: string) =>
    word.startsWith(`${home}/`) && NEEDS_NO_QUOTES.test(word)
      ? `~${word.slice(home.length)}`
      : quoteInPattern(word)
  return escapePattern(words.map(spell).join(" "))
}

/** Only the blanks that a shell skips: a trailing no-break space is part of a word. */
export function trimBlanks(text: string): string {
  let end = text.length
  while (end > 0 && " \t\n".includes(text.charAt(end - 1))) end--
  return text.slice(0, end).replace(/^[ \t\n]+/, "")
}

/** Whether a line ends outside quotes, so that another command starts. */
export function hasSeveralLines(pattern: string): boolean {
  const text = trimBlanks(pattern)
  return (
    text.includes("\n") && [...text.matchAll(PIECE)].some(([piece]) => /^[ \t\r]*\n/.test(piece))
  )
}

/** Whether it holds a pipe, a list or a redirect outside quotes. */
export const hasOperator = (pattern: string) =>
  [...pattern.matchAll(PIECE)].some(
    ([piece]) => !/^[\\'"]/.test(piece) && /\||&&|;$|^&$|^\d?[<>]/.test(piece),
  )
