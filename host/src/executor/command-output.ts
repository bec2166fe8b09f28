import { LIMITS, type Clock } from "@reins/protocol"
import type { RunContext } from "../driver/driver"
import { CUT_OFF, type WorkResult } from "../driver/work"
import { MaskedStream, type Mask } from "../secrets/masker"
import { BoundedText } from "../text/bounded-text"

/** Told only that there was none, a small model runs the command again. */
export const NO_OUTPUT = "[Succeeded, with no output]"

const FAILURE_LINES = 3
const FAILURE_CHARS = 400
const SILENCE_MS = 10 * 60_000

export interface CommandEnd {
  /** Null if it was ended from outside. */
  exitCode: number | null
  signalCode?: string | null
  /** For the model, after the output. */
  notes: string[]
}

/** A running command's output: gathered for the model, streamed to the phone, watched for silence. */
export class CommandOutput {
  private readonly whole = new BoundedText()
  private readonly masked: MaskedStream | null
  private latest = ""
  private heardAt: number
  private stopWatching: () => void
  private clearSilence?: () => void

  constructor(
    private readonly context: Pick<RunContext, "draft" | "markSilent">,
    private readonly clock: Clock,
    private readonly callId: string,
    private readonly command: string,
    mask: Mask | null,
  ) {
    this.masked = mask && new MaskedStream(mask)
    this.heardAt = clock.now()
    this.stopWatching = this.watch()
    // Shows that it runs, before it has printed anything.
    context.draft("", callId)
  }

  readonly add = (text: string): void => {
    this.keep(this.masked?.add(text) ?? text)
    this.context.draft(this.latest, this.callId)
    this.heardAt = this.clock.now()
    if (!this.clearSilence) return
    this.close()
    this.stopWatching = this.watch()
  }

  close(): void {
    this.stopWatching()
    this.clearSilence?.()
    this.clearSilence = undefined
  }

  resultOf({ exitCode, signalCode, notes }: CommandEnd): WorkResult {
    this.keepLastLine()
    const status = signalCode ? `Ended by ${signalCode}` : exitCode && `Exit status ${exitCode}`
    const remarks = [...notes, status].flatMap((remark) => (remark ? `[${remark}]` : []))
    const text = [this.whole.toString().trimEnd(), ...remarks].filter(Boolean).join("\n")
    return {
      outcome: exitCode === 0 ? "done" : "failed",
      text: text || (exitCode === 0 ? NO_OUTPUT : "[Ended]"),
    }
  }

  /** For the owner. Errors come last as a rule. */
  failureOf({ exitCode }: CommandEnd): string | undefined {
    if (!exitCode) return
    this.keepLastLine()
    const lines = this.latest.split("\n").filter((line) => line.trim())
    const end = lines.slice(-FAILURE_LINES).join("\n").slice(-FAILURE_CHARS)
    return end.replace(/^\p{Surrogate}/u, "") || `Exit status ${exitCode}`
  }

  cutOff(aftermath = ""): WorkResult {
    this.keepLastLine()
    const text = `${CUT_OFF} the owner interrupted.${aftermath}\n${this.whole}`
    return { outcome: "failed", text: text.trimEnd() }
  }

  private keep(text: string): void {
    this.whole.add(text)
    this.latest = (this.latest + text).slice(-LIMITS.stepChars)
  }

  private keepLastLine(): void {
    this.keep(this.masked?.end() ?? "")
  }

  private watch(): () => void {
    return this.clock.after(this.heardAt + SILENCE_MS - this.clock.now(), () => {
      if (this.clock.now() < this.heardAt + SILENCE_MS) this.stopWatching = this.watch()
      else {
        const cause = `A command has printed nothing for 10 minutes: ${this.command}`
        this.clearSilence = this.context.markSilent(cause)
      }
    })
  }
}
