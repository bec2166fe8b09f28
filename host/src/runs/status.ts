import { EventEmitter } from "node:events"
import { cutText, isoTime, LIMITS, type AgentReport } from "@reins/protocol"
import type { TaskEnd } from "../driver/driver"
import type { RunStatus, StoredAgent } from "../store/roster"
import { oneLine, withoutEscapes } from "../text/plain"
import type { Services } from "./services"

type Attention = NonNullable<AgentReport["attention"]>

const ACTIVITY_EVERY_MS = 500

export const resultOf = (end: TaskEnd) => (end === "paused" ? "needs_you" : end)

/** What the phone is told of a run. A change of activity alone is throttled. */
export class Status extends EventEmitter<{ changed: [] }> {
  current: RunStatus
  private readonly agentId: string
  private timer?: NodeJS.Timeout
  private frozen = false

  constructor(
    private readonly services: Pick<Services, "journal" | "roster" | "clock">,
    { id, state, activity, result, attention }: StoredAgent,
  ) {
    super()
    this.agentId = id
    this.current = { state, activity, result, attention }
  }

  report(state: "running" | "idle", text: string): void {
    const activity = oneLine(text, LIMITS.activityChars)
    if (this.frozen) return
    if (state !== this.current.state) {
      return this.save({ state, activity, result: undefined, attention: undefined })
    }
    if (activity === this.current.activity) return
    this.current = { ...this.current, activity }
    this.timer ??= setTimeout(() => this.save({}), ACTIVITY_EVERY_MS)
  }

  markSilent(cause: string): () => void {
    const attention = this.attention("silent", cause)
    if (!this.frozen) this.save({ attention })
    return () => {
      if (!this.frozen && this.current.attention === attention) this.save({ attention: undefined })
    }
  }

  /** How a task's end reads in the report. */
  afterTask(end: TaskEnd, cause: string): Pick<RunStatus, "result" | "attention"> {
    const needsAttention = end === "paused" || end === "failed"
    return {
      result: resultOf(end),
      attention: needsAttention ? this.attention(end, cause) : undefined,
    }
  }

  /** The run is ending, so its driver has no more say. */
  freeze(): void {
    this.frozen = true
    clearTimeout(this.timer)
  }

  save(change: Partial<RunStatus>): void {
    clearTimeout(this.timer)
    this.timer = undefined
    const activity = oneLine(change.activity ?? this.current.activity, LIMITS.activityChars)
    const status = (this.current = { ...this.current, ...change, activity })
    this.services.journal.later(() => this.services.roster.update(this.agentId, status))
    this.emit("changed")
  }

  private attention(kind: Attention["kind"], cause: string): Attention {
    const at = isoTime(this.services.clock.now())
    return { kind, cause: withoutEscapes(cutText(cause, LIMITS.messageChars)), at }
  }
}
