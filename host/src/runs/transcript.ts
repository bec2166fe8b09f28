import { cutText, isoTime, LIMITS } from "@reins/protocol"
import type { UnsavedStep } from "../store/journal"
import { bounded } from "../text/bounded-text"
import { withoutEscapes } from "../text/plain"
import { Drafts } from "./drafts"
import type { Services } from "./services"
import type { Tasks } from "./tasks"

type StepContent = Omit<UnsavedStep, "agentId" | "runId" | "taskId" | "at" | "truncated">

/** Enough to fill a step even if most of it is escapes, without cleaning megabytes to drop them. */
const CLEANED_CHARS = LIMITS.stepChars * 8

/** One run's steps and drafts. */
export class Transcript {
  private readonly drafts: Drafts
  /** The latest allowed calls that have no output yet. A script's never get one. */
  private readonly underWay = new Set<string>()

  constructor(
    private readonly services: Pick<Services, "journal" | "clock" | "link" | "vault">,
    private readonly agentId: string,
    private readonly runId: string,
    private readonly tasks: Tasks,
  ) {
    this.drafts = new Drafts(services, agentId)
  }

  add(content: StepContent): void {
    this.services.journal.later(this.writer(content))
  }

  /** The step as part of a larger journal write. */
  writer(content: StepContent): () => void {
    const { agentId, runId } = this
    this.follow(content)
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
      taskId: this.tasks.follow(content),
      at: isoTime(this.services.clock.now()),
      text: cutText(this.services.vault.of(agentId).mask(whole), LIMITS.stepChars),
      ...(truncated && { truncated }),
    }
    return () => this.services.journal.recordStep(step)
  }

  draft(text: string, callId?: string): void {
    this.drafts.set(text, callId)
  }

  /** The turn is over, and nothing of it is under way. */
  endTurn(): void {
    this.drafts.endAll()
    this.underWay.clear()
  }

  /** Gives each call that is under way an output: what it had printed, and why it ended. */
  cutOffCalls(why: string, flag: Pick<StepContent, "stopped" | "failed">): void {
    for (const callId of this.underWay) {
      const text = `${bounded(this.drafts.shown(callId)).trimEnd()}\nCut off: ${why}`.trimStart()
      this.add({ kind: "output", callId, text, ...flag })
    }
  }

  private follow({ kind, callId, outcome }: StepContent): void {
    if (kind === "thought") this.drafts.drop()
    if (!callId) return
    const allowed = outcome === "allowed" || outcome === "auto_allowed"
    if (kind === "output" || (outcome && !allowed)) this.drafts.drop(callId)
    if (allowed) this.underWay.add(callId)
    else this.underWay.delete(callId)
    if (this.underWay.size > LIMITS.pendingPerAgent) {
      this.underWay.delete(this.underWay.values().next().value!)
    }
  }
}
