const BURST_CHARS = 32 * 2 ** 20
const CHARS_PER_MS = 16
const RESUME_AT_CHARS = 2 ** 20

/** Keeps a script that prints without end from filling the disks of this computer and the relay. */
export class OutputAllowance {
  private left = BURST_CHARS
  private exhausted = false

  constructor(private at: number) {}

  /** `mark` is the first refusal of a series. */
  take(chars: number, now: number): "keep" | "mark" | "drop" {
    this.left = Math.min(BURST_CHARS, this.left + Math.max(0, now - this.at) * CHARS_PER_MS)
    this.at = now
    if (this.exhausted && this.left < RESUME_AT_CHARS) return "drop"
    this.exhausted = chars > this.left
    if (this.exhausted) return "mark"
    this.left -= chars
    return "keep"
  }
}
