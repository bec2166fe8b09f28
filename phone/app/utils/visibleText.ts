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

/** Writes a path under the owner's home folder with `~`. */
export function homePath(path: string, home: string): string {
  return home && `${path}/`.startsWith(`${home}/`) ? `~${path.slice(home.length)}` : path
}
