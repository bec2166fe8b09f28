/** Leaves room in a transcript step for a line about how the call ended. */
export const OUTPUT_CHARS = 16_000

/** Keeps the start and the end of any amount of text. */
export class BoundedText {
  private head = ""
  private tail = ""
  private length = 0
  private readonly half: number

  constructor(limit = OUTPUT_CHARS) {
    this.half = Math.ceil(limit / 2)
  }

  add(text: string): this {
    const room = this.half - this.head.length
    this.head += text.slice(0, room)
    this.tail = (this.tail + text.slice(room)).slice(-this.half)
    this.length += text.length
    return this
  }

  toString(): string {
    const omitted = this.length - this.head.length - this.tail.length
    if (omitted === 0) return this.head + this.tail
    // A cut can split a surrogate pair, and some endpoints refuse half of one.
    const head = this.head.replace(/\p{Surrogate}$/u, "")
    const tail = this.tail.replace(/^\p{Surrogate}/u, "")
    return `${head}\n[${omitted} characters left out]\n${tail}`
  }
}

export const bounded = (text: string, limit?: number) => new BoundedText(limit).add(text).toString()
