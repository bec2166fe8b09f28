import { decode, encode } from "iconv-lite"
import type { DecodedText } from "./decode-text"

const LINE_END = /\r\n|\r|\n/g

const NAME_IT = "read it with the right `encoding`"

export const withPlainLineEnds = (text: string) => text.replace(LINE_END, "\n")

/** The bytes of `text` in the encoding, BOM and line ends of the file that it replaces. */
export function encodeLike(original: DecodedText, text: string): Buffer {
  const { encoding } = original
  const bytes = encode(withLineEndsOf(original.text, text), encoding, { addBOM: original.hasBom })
  const kept = new Set(decode(bytes, encoding))
  const lost = [...new Set(text)].find((letter) => !kept.has(letter) && !/[\r\n]/.test(letter))
  if (lost)
    throw new Error(
      `The file is in ${encoding}, which has no "${lost}". Spell it another way${original.isGuessed ? `, or ${NAME_IT}` : ""}.`,
    )
  const unsure = original.isGuessed && unsureLetter(original, text)
  if (unsure)
    throw new Error(`The file may not be in ${encoding}. To add "${unsure}", first ${NAME_IT}.`)
  return Buffer.from(bytes)
}

/**
 * A letter that the file has goes back as the same byte, even if it was misread. A new one is unsure
 * if Western Windows, which short files are most often mistaken from, would write it otherwise.
 */
function unsureLetter(original: DecodedText, text: string): string | undefined {
  if (/^UTF/i.test(original.encoding)) return undefined
  const known = new Set(original.text)
  return [...new Set(text)].find((letter) => {
    const western = encode(letter, "windows-1252")
    const isWestern = decode(western, "windows-1252") === letter
    return (
      !known.has(letter) &&
      isWestern &&
      Buffer.compare(western, encode(letter, original.encoding)) !== 0
    )
  })
}

/** A line that stays keeps its own end, since a spreadsheet ends rows and lines in a cell differently. */
function withLineEndsOf(original: string, text: string): string {
  const endsByLine = new Map<string, string[]>()
  const counts = new Map<string, number>()
  const parts = original.split(/(\r\n|\r|\n)/)
  // From the last, so that each line's first end is the first to be popped.
  for (let at = parts.length - 2; at > 0; at -= 2) {
    const [line, end] = [parts[at - 1]!, parts[at]!]
    const ends = endsByLine.get(line) ?? []
    ends.push(end)
    endsByLine.set(line, ends)
    counts.set(end, (counts.get(end) ?? 0) + 1)
  }
  const [usual] = [...counts].sort(([, a], [, b]) => b - a)[0] ?? ["\n"]
  const lines = text.split(LINE_END)
  const last = lines.pop()
  return lines.map((line) => line + (endsByLine.get(line)?.pop() ?? usual)).join("") + last
}
