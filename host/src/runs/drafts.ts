import { cutText, LIMITS } from "@reins/protocol"
import { withoutEscapes } from "../text/plain"
import type { Services } from "./services"

const EVERY_MS = 80

/** Text that the phone shows while it grows: the model's, or with a `callId` that call's output. */
export class Drafts {
  private readonly latest = new Map<string | undefined, string>()
  private readonly unsent = new Set<string | undefined>()
  private timer?: NodeJS.Timeout

  constructor(
    private readonly services: Pick<Services, "journal" | "link">,
    private readonly agentId: string,
  ) {}

  set(text: string, callId?: string): void {
    this.latest.set(callId, text)
    this.unsent.add(callId)
    if (!this.timer) this.sendUnsent()
  }

  /** A model's text is read from its start, and a command's output at its end. */
  shown(callId?: string): string {
    const text = this.latest.get(callId) ?? ""
    const end = () => text.slice(-LIMITS.stepChars).replace(/^\p{Surrogate}/u, "")
    return withoutEscapes(callId ? end() : cutText(text, LIMITS.stepChars))
  }

  /** Its step has come, which replaces it on the phone. */
  drop(callId?: string): void {
    this.latest.delete(callId)
    this.unsent.delete(callId)
  }

  /** Takes the unfinished ones off the phone. */
  endAll(): void {
    for (const [callId, text] of this.latest) {
      if (text || this.unsent.has(callId)) this.send("", callId)
      this.drop(callId)
    }
  }

  private sendUnsent(): void {
    this.timer = undefined
    if (this.unsent.size === 0) return
    // Steps written before a draft must reach the phone before it.
    this.services.journal.flush()
    for (const callId of this.unsent) this.send(this.shown(callId), callId)
    this.unsent.clear()
    this.timer = setTimeout(() => this.sendUnsent(), EVERY_MS)
  }

  private send(text: string, callId?: string): void {
    const { agentId } = this
    // After the outbox, which sends in a microtask too.
    queueMicrotask(() =>
      this.services.link.sendDraft({ type: "step.draft", agentId, text, callId }),
    )
  }
}
