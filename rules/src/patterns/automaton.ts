import { BELOW, GAP, NAME, UNKNOWN, isMark, type Span } from "./marks"

export type Token = { kind: "char"; char: string } | { kind: "one" | "name" | "any" }

type Bits = Uint32Array

/** No bit is set outside the words from `low` to `high`. */
interface State {
  bits: Bits
  low: number
  high: number
}

/** Each mark costs a pass over the pattern. A text with more of them is taken to match. */
const MOST_MARKS = 256

const isSet = (bits: Bits, at: number) => (((bits[at >>> 5] ?? 0) >>> (at & 31)) & 1) === 1

function set(bits: Bits, at: number): void {
  bits[at >>> 5] = (bits[at >>> 5] ?? 0) | (1 << (at & 31))
}

/**
 * Matches in one pass, without backtracking (Shift-And). Bit `n` of the state says that the first
 * `n` characters of the pattern can have been matched; a star is a state that may stay set.
 */
export class Automaton {
  private readonly chars: (string | null)[] = []
  private readonly places = new Map<string, number[]>()
  private readonly masks = new Map<string, Bits>()
  private readonly none: Bits
  private readonly ones: Bits
  private readonly stars: Bits
  private readonly deepStars: Bits
  /** States at a `**` between slashes, which may stand for no folder at all. */
  private readonly skips: Bits

  constructor(
    tokens: Token[],
    private readonly isPath: boolean,
  ) {
    this.none = new Uint32Array((tokens.length >>> 5) + 1)
    this.ones = this.none.slice()
    this.stars = this.none.slice()
    this.deepStars = this.none.slice()
    this.skips = this.none.slice()
    for (const token of tokens) this.add(token)
  }

  /** A `hopeful` run lets each mark in the text be whatever suits the pattern. */
  accepts(text: string, spelled: readonly Span[], hopeful: boolean, openEnded: boolean): boolean {
    const locked = new Uint8Array(spelled.length > 0 ? text.length : 0)
    for (const [start, end] of spelled) locked.fill(1, start, end)
    const state: State = { bits: this.none.slice(), low: 0, high: 0 }
    set(state.bits, 0)
    const lastLocked = locked.lastIndexOf(1)
    let offset = 0
    let marks = 0
    for (const char of text) {
      if (hopeful && isMark(char)) {
        if (++marks > MOST_MARKS) return true
        this.spread(state, char)
      } else if (!this.step(state, char, locked[offset] === 1)) return false
      if (offset >= lastLocked) this.dropOutdone(state)
      offset += char.length
    }
    const end = this.chars.length
    return isSet(state.bits, end) || (openEnded && isSet(state.bits, end - 1))
  }

  private add(token: Token): void {
    const at = this.chars.length
    if (token.kind === "char") {
      const betweenSlashes = token.char === "/" && this.chars[at - 1] === "/"
      if (this.isPath && betweenSlashes && isSet(this.deepStars, at)) set(this.skips, at)
      const places = this.places.get(token.char)
      if (places) places.push(at)
      else this.places.set(token.char, [at])
      this.chars.push(token.char)
    } else if (token.kind === "one") {
      set(this.ones, at)
      this.chars.push(null)
    } else {
      set(this.stars, at)
      if (token.kind === "any") set(this.deepStars, at)
    }
  }

  private maskOf(char: string): Bits {
    const places = this.places.get(char)
    if (!places) return this.none
    let mask = this.masks.get(char)
    if (!mask) {
      mask = this.none.slice()
      for (const at of places) set(mask, at)
      this.masks.set(char, mask)
    }
    return mask
  }

  /** Reads one character. False once no state is left. */
  private step(state: State, char: string, locked: boolean): boolean {
    const { bits } = state
    const crosses = this.isPath && (char === "/" || char === BELOW)
    const wildcardFree = locked || (this.isPath && char === UNKNOWN)
    const staying = wildcardFree ? this.none : crosses ? this.deepStars : this.stars
    const ones = locked || crosses || char === GAP || isMark(char) ? this.none : this.ones
    const mask = this.maskOf(char)
    const skips = char === "/" ? this.skips : this.none
    let carry = 0
    let alive = 0
    const last = Math.min(state.high + 1, bits.length - 1)
    for (let word = state.low; word <= last; word++) {
      const before = bits[word] ?? 0
      const moving = before & ((mask[word] ?? 0) | (ones[word] ?? 0))
      const arrived = (moving << 1) | carry
      const skipping = arrived & (skips[word] ?? 0)
      carry = (moving | skipping) >>> 31
      const after = arrived | (skipping << 1) | (before & (staying[word] ?? 0))
      bits[word] = after
      alive |= after
      if (after !== 0) state.high = word
    }
    return alive !== 0
  }

  /** A star that has been reached can stand in for every state before it. */
  private dropOutdone(state: State): void {
    for (let word = state.high - 1; word > state.low; word--) {
      if (((state.bits[word] ?? 0) & (this.deepStars[word] ?? 0)) === 0) continue
      state.bits.fill(0, state.low, word)
      state.low = word
    }
  }

  private spread(state: State, mark: string): void {
    this.chars.forEach((char, at) => {
      const leavesName = mark === NAME && (char === "/" || char === GAP)
      if (!leavesName && isSet(state.bits, at)) set(state.bits, at + 1)
    })
    state.high = state.bits.length - 1
  }
}
