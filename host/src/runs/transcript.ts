import { cutText, isoTime, LIMITS } from "@reins/protocol"
import type { UnsavedStep } from "../store/journal"
import type { Services } from "./services"
import { withoutEscapes } from "../text/plain"

export type StepContent = Omit<UnsavedStep, "agentId" | "runId" | "at" | "truncated">

const DRAFT_EVERY_MS = 80
/** Enough to fill a step even if most of it is escapes, without cleaning megabytes to drop them. */
const CLEANED_CHARS = LIMITS.stepChars * 8

/** One run's steps and drafts. */
export class Transcript {
  private draftTimer?: NodeJS.Timeout
  private waitingDraft: string | null = null
  private drafting = false

  constructor(
    private readonly services: Services,
    private readonly agentId: string,
    private readonly runId: string,
  ) {}

  add(content: StepContent): void {
    if (content.kind === "thought") this.dropDraft()
    this.services.journal.later(this.writer(content))
  }

  /** The step as part of a larger journal write. */
  writer(content: StepContent): () => void {
    const { agentId, runId } = this
    // Stripping an escape from a command or a message could hide part of what it says.
    const verbatim = content.kind !== "output" && content.kind !== "thought"
    const whole = verbatim
      ? content.text.replaceAll("\x1b", "␛").replaceAll("\0", "␀")
      : withoutEscapes(cutText(content.text, CLEANED_CHARS))
    const truncated = whole.length > LIMITS.stepChars || content.text.length > CLEANED_CHARS
    const step: UnsavedStep = {
      ...content,
      agentId,
      runId,
      at: isoTime(this.services.clock.now()),
      text: cutText(whole, LIMITS.stepChars),
      ...(truncated && { truncated }),
    }
    return () => this.services.journal.recordStep(step)
  }

  draft(text: string): void {
    this.waitingDraft = text
    if (!this.draftTimer) this.sendDraft()
  }

  /** Takes an unfinished draft off the phone. */
  endDraft(): void {
    if (this.drafting) this.send("")
    this.dropDraft()
  }

  private dropDraft(): void {
    clearTimeout(this.draftTimer)
    this.draftTimer = undefined
    this.waitingDraft = null
    this.drafting = false
  }

  private sendDraft(): void {
    this.draftTimer = undefined
    if (this.waitingDraft === null) return
    // Steps written before this draft must reach the phone before it.
    this.services.journal.flush()
    const text = this.waitingDraft
    this.waitingDraft = null
    this.drafting = text !== ""
    this.send(withoutEscapes(cutText(text, LIMITS.stepChars)))
    this.draftTimer = setTimeout(() => this.sendDraft(), DRAFT_EVERY_MS)
  }

  private send(text: string): void {
    // After the outbox, which sends in a microtask too.
    queueMicrotask(() =>
      this.services.link.sendDraft({ type: "step.draft", agentId: this.agentId, text }),
    )
  }
}
