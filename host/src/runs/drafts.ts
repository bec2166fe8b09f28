import { cutText, LIMITS } from "@reins/protocol"
import { withoutEscapes } from "../text/plain"
import type { Services } from "./services"

const EVERY_MS = 80
/** Nothing stores a draft, so a quiet command's is repeated for whoever has just begun to read. */
const REPEAT = { ms: 1000, chars: 2000 }

/** Text that the phone shows while it grows: the model's, or with a `callId` that call's output. */
export class Drafts {
  private readonly latest = new Map<string | undefined, string>()
  private readonly unsent = new Set<string | undefined>()
  private timer?: NodeJS.Timeout
  private repeater?: NodeJS.Timeout

  constructor(
    private readonly services: Pick<Services, "journal" | "link">,
    private readonly agentId: string,
  ) {}

  set(text: string, callId?: string): void {
    // Clearing what was never shown would cost a write to the disk.
    if (!callId && !text && !this.latest.get(callId)) return
    this.latest.set(callId, text)
    this.unsent.add(callId)
    if (!this.timer) this.sendUnsent()
    if (callId) this.repeater ??= setInterval(() => this.repeat(), REPEAT.ms).unref()
  }

  /** A model's text is read from its start, and a command's output at its end. */
  shown(callId?: string, chars: number = LIMITS.stepChars): string {
    const text = this.latest.get(callId) ?? ""
    const end = () => text.slice(-chars).replace(/^\p{Surrogate}/u, "")
    return withoutEscapes(callId ? end() : cutText(text, chars))
  }

  /** Its step has come, which replaces it on the phone. */
  drop(callId?: string): void {
    this.latest.delete(callId)
    this.unsent.delete(callId)
  }

  /** Takes the model's unfinished text off the phone. */
  endAll(): void {
    if (this.latest.get(undefined) || this.unsent.has(undefined)) this.send("")
    this.latest.clear()
    this.unsent.clear()
  }

  private repeat(): void {
    const callIds = [...this.latest.keys()].filter((callId) => callId !== undefined)
    if (callIds.length === 0) this.repeater = void clearInterval(this.repeater)
    for (const callId of callIds) {
      if (!this.unsent.has(callId)) this.send(this.shown(callId, REPEAT.chars), callId)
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
