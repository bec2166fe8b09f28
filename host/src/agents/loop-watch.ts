import { createHash } from "node:crypto"

const LONGEST_CYCLE = 4
const TURNS_TO_WARN = 3
const TURNS_TO_PAUSE = 5

export const ON_LOOP =
  "you keep making the same calls and getting the same results. Do something different, or stop and say what is in the way."

interface Made {
  name: string
  input: unknown
  result?: { text: string }
}

/** Notices one call, or a short cycle of calls, that keeps bringing the same results. */
export class LoopWatch {
  private rounds: string[] = []

  /** `calls` are those of one answer. */
  see(calls: Made[]): "warn" | "pause" | undefined {
    const made = calls.map(({ name, input, result }) => [name, input, result?.text])
    // A model words its summary anew each time.
    const text = JSON.stringify(made, (key, value: unknown) =>
      key === "summary" ? undefined : value,
    )
    const round = createHash("sha256").update(text).digest("hex")
    this.rounds = [...this.rounds, round].slice(-LONGEST_CYCLE * TURNS_TO_PAUSE)
    if (this.hasRepeated(TURNS_TO_PAUSE)) return "pause"
    return this.hasRepeated(TURNS_TO_WARN) ? "warn" : undefined
  }

  private hasRepeated(turns: number): boolean {
    for (let cycle = 1; cycle <= LONGEST_CYCLE; cycle++) {
      const latest = this.rounds.slice(-cycle * turns)
      const repeats = latest.every((round, at) => round === latest[at % cycle])
      if (latest.length === cycle * turns && repeats) return true
    }
    return false
  }
}
