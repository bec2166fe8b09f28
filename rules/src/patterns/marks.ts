// What is known only at run time is written into text as Unicode noncharacters.

/** The boundary between two words of a command. */
export const GAP = "\uFDD0"
/** Any text at all. */
export const UNKNOWN = "\uFDD1"
/** Some text inside one file name, as a glob's `*` gives. */
export const NAME = "\uFDD2"
/** Some path that leads down and never up, as `find` gives. */
export const BELOW = "\uFDD3"

const MARK = /[\uFDD1-\uFDD3]/
const RESERVED = /[\uFDD0-\uFDD3]/g

export const isMark = (char: string) => char >= UNKNOWN && char <= BELOW
export const hasMark = (text: string) => MARK.test(text)
export const firstMark = (text: string) => text.search(MARK)
/** Outside text must not pose as a mark, so such a character counts as unknown. */
export const withoutForgedMarks = (text: string) => text.replace(RESERVED, UNKNOWN)

export function showMarks(text: string): string {
  return text.replace(RESERVED, (mark) => (mark === GAP ? " " : mark === UNKNOWN ? "…" : "*"))
}

/** A half-open range of a text. */
export type Span = readonly [start: number, end: number]

/** A text to match, and the ranges of it that a pattern must spell out: no wildcard covers them. */
export interface Subject {
  text: string
  spelled: readonly Span[]
}
