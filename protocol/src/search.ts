/** Markdown's marks, which a screen draws as style: emphasis, code, and a link's brackets and address. */
const MARKS = /(?:[*_~`[]|\]\([^()\s]*\)){0,6}/.source
const HAS_MARKS = /[*_~`[\]]/

const literal = (text: string) => text.replace(/[\\^$.*+?()[\]{}|/]/g, "\\$&")

/**
 * Finds words as a reader sees them: in any letter case, with any kind of space, and across
 * Markdown's marks, unless the search has such marks itself.
 */
export function searchPattern(words: string): RegExp {
  const parts = words.normalize().match(/[\p{L}\p{M}\p{N}]+|\s+|[^]/gu) ?? []
  const source = parts.map((part) => (/^\s/.test(part) ? "\\s+" : literal(part)))
  return new RegExp(source.join(HAS_MARKS.test(words) ? "" : MARKS), "iu")
}
