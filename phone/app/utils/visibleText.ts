// Controls (but tab and line feed), direction marks, zero-width and look-alike spaces, and fillers.
const HIDDEN =
  /[\0-\x08\x0b-\x1f\x7f-\xa0\p{Cf}\u034f\u115f\u1160\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u2800\u3000\u3164\uffa0\u{e0100}-\u{e01ef}]/gu

/** Spells out characters that would hide or reorder text, as ‹U+202E›. */
export function visibleText(text: string): string {
  return text.replace(HIDDEN, (character) => {
    const code = (character.codePointAt(0) ?? 0).toString(16).toUpperCase()
    return `‹U+${code.padStart(4, "0")}›`
  })
}

/** The same for one line, where a line break would hide what follows it. */
export const visibleLine = (text: string) => visibleText(text).replace(/\n/g, "↵")

const ADDRESS_LIKE = /[/\\@]|\.\p{Cf}*[a-z]/iu
/** Controls, and the marks that reverse what follows them. */
const NEVER_PROSE = /[\0-\x08\x0b-\x1f\x7f-\x9f\u202d\u202e]/g
const EMOJI_OR_ANY =
  /(\p{Extended_Pictographic}[\p{Emoji_Modifier}\ufe0f]?\u200d(?=\p{Extended_Pictographic}))|[^]/gu

/**
 * For what people and agents say. Many languages and emoji need joiners and special spaces, so those
 * are spelled out only inside a word that could be a path or an address.
 */
export function proseText(text: string): string {
  if (text.search(HIDDEN) < 0) return text
  return text.replace(NEVER_PROSE, visibleText).replace(/\S+/g, (word) => {
    if (!ADDRESS_LIKE.test(word) || !/[a-z]/i.test(word)) return word
    return word.replace(EMOJI_OR_ANY, (part, emoji) => emoji ?? visibleText(part))
  })
}

export const proseLine = (text: string) => proseText(text).replace(/\s*\n\s*/g, " ")

/** Writes a path under the owner's home folder with `~`. */
export function homePath(path: string, home: string): string {
  return home && `${path}/`.startsWith(`${home}/`) ? `~${path.slice(home.length)}` : path
}
