/** A line longer than this on either side of a match is broken there. */
const REACH = 120

/** Where the words first stand, in any letter case, or -1. */
export function indexOfWords(text: string, words: string): number {
  // Lower case can be longer ("İ"), so its positions would not be the text's.
  return words ? text.search(new RegExp(words.replace(/[\\^$.*+?()[\]{}|/]/g, "\\$&"), "iu")) : -1
}

/** The line that holds the words, and what stands round it. With no match, the first line. */
export function splitAtWords(text: string, words: string) {
  const at = Math.max(0, indexOfWords(text, words))
  const past = at + words.length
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
