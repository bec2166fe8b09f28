import { Automaton, type Token } from "./automaton"
import { BELOW, GAP, NAME, UNKNOWN, firstMark, hasMark, isMark, type Span } from "./marks"

/** Stands for `?` in a compiled pattern, where the marks stand for `*` and `**`. */
const ONE = "\uFDD4"
const WILDCARD = /[\uFDD1-\uFDD4]/
const WILDCARDS = /[\uFDD1-\uFDD4]+/
const ONE_STAR = /^[^\uFDD1-\uFDD4]*[\uFDD2\uFDD3]([^/\uFDD1-\uFDD4]*)$/
const NO_SPANS: readonly Span[] = []

export const escapePattern = (text: string) => text.replace(/[\\*?]/g, "\\$&")

/** Turns wildcards into marks and drops escapes. In a path, `*` stays inside one folder. */
export function markWildcards(pattern: string, kind: "text" | "path"): string {
  return pattern.replace(/\\[^]|\*+|\?|[\uFDD0-\uFDD4]/g, (found) => {
    if (found === "?") return ONE
    if (found[0] === "*") return kind === "text" ? UNKNOWN : found.length > 1 ? BELOW : NAME
    return found.slice(-1).replace(/[\uFDD0-\uFDD4]/, "\uFFFD")
  })
}

/** A compiled pattern. */
export class Glob {
  /** The text before the first wildcard. */
  readonly prefix: string
  readonly isLiteral: boolean
  /** A trailing ` *` also covers the bare command. */
  private readonly openEnded: boolean
  /** What follows the one star of a path such as `Photos/*.jpg`, which needs no automaton. */
  private readonly ending: string | undefined
  private automaton: Automaton | undefined

  constructor(
    readonly marked: string,
    private readonly kind: "text" | "path" = "text",
  ) {
    const wildcard = marked.search(WILDCARD)
    this.isLiteral = wildcard < 0
    this.prefix = this.isLiteral ? marked : marked.slice(0, wildcard)
    this.openEnded = marked.endsWith(GAP + UNKNOWN)
    if (kind === "path") this.ending = ONE_STAR.exec(marked)?.[1]
  }

  /** The runs of plain text that every match holds, in order; the first one starts it. */
  get anchors(): string[] {
    const body = this.openEnded ? this.marked.slice(0, -2) : this.marked
    return body.replaceAll(`${BELOW}/`, BELOW).split(WILDCARDS)
  }

  /** A text that only a pattern at least as wide as this one matches. */
  get widestMatch(): string {
    return this.marked.replaceAll(ONE, NAME)
  }

  /** Whether it matches whatever the marks in the text turn out to be. */
  matches(text: string, spelled = NO_SPANS): boolean {
    if (this.isLiteral) return text === this.marked
    if (this.openEnded && this.prefix.length === this.marked.length - 1) {
      const starts = text.startsWith(this.prefix) || text === this.prefix.slice(0, -1)
      return starts && spelled.every(([, end]) => end <= this.prefix.length)
    }
    if (this.ending !== undefined && spelled.length === 0 && !text.includes(UNKNOWN)) {
      const { prefix, ending } = this
      if (!text.startsWith(prefix) || !text.endsWith(ending)) return false
      if (text.length < prefix.length + ending.length) return false
      const middle = text.slice(prefix.length, text.length - ending.length)
      return this.marked[prefix.length] === BELOW || !/[/\uFDD3]/.test(middle)
    }
    return this.run(text, spelled, false)
  }

  /** Whether it matches for some value of the marks in the text. */
  mayMatch(text: string): boolean {
    if (!hasMark(text)) return this.matches(text)
    const known = text.slice(0, Math.min(firstMark(text), this.prefix.length))
    return this.prefix.startsWith(known) && this.run(text, NO_SPANS, true)
  }

  private run(text: string, spelled: readonly Span[], hopeful: boolean): boolean {
    this.automaton ??= new Automaton(this.tokens(), this.kind === "path")
    return this.automaton.accepts(text, spelled, hopeful, this.openEnded)
  }

  private tokens(): Token[] {
    return Array.from(this.marked, (char) => {
      if (char === ONE) return { kind: "one" }
      if (!isMark(char)) return { kind: "char", char }
      return { kind: char === NAME ? "name" : "any" }
    })
  }
}
