import { searchPattern } from "@reins/protocol"

/** A line longer than this on either side of a match is broken there. */
const REACH = 120

/** Where the words first stand, as the relay's search finds them. */
export function findWords(text: string, words: string): { at: number; past: number } | undefined {
  const match = words ? searchPattern(words).exec(text) : null
  return match ? { at: match.index, past: match.index + match[0].length } : undefined
}

/** The line that holds the words, and what stands round it. With no match, the first line. */
export function splitAtWords(text: string, words: string) {
  const { at = 0, past = 0 } = findWords(text, words) ?? {}
  const lineStart = at === 0 ? 0 : text.lastIndexOf("\n", at - 1) + 1
  const lineEnd = `${text}\n`.indexOf("\n", Math.min(past, text.length))
  const whole = (index: number) => (/[\udc00-\udfff]/.test(text.charAt(index)) ? index - 1 : index)
  const from = whole(Math.max(lineStart, at - REACH))
  const to = whole(Math.min(lineEnd, past + REACH))
  return {
    before: text.slice(0, from).replace(/\n$/, ""),
    line: text.slice(from, to),
    after: text.slice(to).replace(/^\n/, ""),
  }
}
