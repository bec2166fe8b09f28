/** Reins' estimate errs high, but no tokenizer needs less than this share of it. */
const LEAST_SHARE = 0.3
/** No server's window is smaller, so a lower count is not the sign of a cut. */
const SMALLEST_WINDOW = 2000
const SLACK_TOKENS = 50

/** Tells from a server's counts of input tokens that it has silently left out part of a prompt. */
export class CutWatch {
  /** The largest prompt that arrived whole, since the conversation last shrank. */
  private whole?: { estimated: number; reported: number }
  /** Some servers report one number whatever they are sent. */
  private countsVary = false

  wasCut(estimated: number, reported: number): boolean {
    const { whole } = this
    this.countsVary ||= whole !== undefined && reported !== whole.reported
    const grown = whole && estimated >= whole.estimated ? whole : undefined
    const least = (grown?.reported ?? 0) + (estimated - (grown?.estimated ?? 0)) * LEAST_SHARE
    const isShort =
      reported >= SMALLEST_WINDOW && reported < Math.min(least - SLACK_TOKENS, estimated)
    if (isShort && (!whole || this.countsVary)) return true
    if (!grown || reported > grown.reported) this.whole = { estimated, reported }
    return false
  }

  /** The server may rightly count less next time, as when its template drops earlier thinking. */
  expectLess(): void {
    if (this.whole) this.whole = { ...this.whole, estimated: Infinity }
  }
}
