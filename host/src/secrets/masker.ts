import { spellingsOf } from "./spellings"

/** Longer than any spelling of a secret is likely to be. */
const HELD_CHARS = 16_384
const ALREADY_MASKED = "\\{\\{secret:[^{}]{1,80}\\}\\}|\\[hidden: [^\\]]{1,80}\\]"

export type Mask = (text: string) => string

/** Replaces each value by its label. Masking twice changes nothing more. */
export function maskFor(labels: Map<string, string>): Mask {
  if (labels.size === 0) return (text) => text
  const values = [...labels.keys()].sort((a, b) => b.length - a.length)
  const groups = values.map((value) => `(${spellingsOf(value)})`)
  const pattern = new RegExp([ALREADY_MASKED, ...groups].join("|"), "g")
  return (text) =>
    text.replace(pattern, (whole, ...found: unknown[]) => {
      const value = values.find((_, place) => found[place] !== undefined)
      return value === undefined ? whole : labels.get(value)!
    })
}

/** Masks text that comes in pieces. An unfinished line waits, since a secret may straddle two. */
export class MaskedStream {
  private unfinished = ""

  constructor(private readonly mask: Mask) {}

  add(piece: string): string {
    const text = this.mask(this.unfinished + piece)
    const lineEnd = Math.max(text.lastIndexOf("\n"), text.lastIndexOf("\r")) + 1
    const cut = Math.max(lineEnd, text.length - HELD_CHARS)
    this.unfinished = text.slice(cut)
    return text.slice(0, cut)
  }

  end(): string {
    const rest = this.unfinished
    this.unfinished = ""
    return rest
  }
}
