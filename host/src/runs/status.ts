import { EventEmitter } from "node:events"
import { cutText, isoTime, LIMITS, type AgentReport } from "@reins/protocol"
import type { RunStatus, StoredAgent } from "../store/roster"
import { oneLine, withoutEscapes } from "../text/plain"
import type { Services } from "./services"
import type { Tasks } from "./tasks"

type Attention = NonNullable<AgentReport["attention"]>

const ACTIVITY_EVERY_MS = 500

/** What the phone is told of a run. A change of activity alone is throttled. */
export class Status extends EventEmitter<{ changed: [] }> {
  current: RunStatus
  private readonly agentId: string
  private timer?: NodeJS.Timeout
  private frozen = false

  constructor(
    private readonly services: Pick<Services, "journal" | "roster" | "clock">,
    { id, state, activity, result, attention, taskId, taskFacts }: StoredAgent,
    private readonly tasks: Tasks,
  ) {
    super()
    this.agentId = id
    this.current = { state, activity, result, attention, taskId, taskFacts }
  }

  report(state: "running" | "idle", text: string): void {
    const activity = oneLine(text, LIMITS.activityChars)
    if (this.frozen) return
    const taskId = state === "running" ? this.tasks.current.id : this.current.taskId
    if (state !== this.current.state || taskId !== this.current.taskId) {
      return this.save({ state, activity, taskId, result: undefined, taskFacts: undefined })
    }
    if (activity === this.current.activity) return
    this.current = { ...this.current, activity }
    this.timer ??= setTimeout(() => this.save({}), ACTIVITY_EVERY_MS)
  }

  markSilent(cause: string): () => void {
    const attention = this.attention("silent", cause)
    const unseen = this.current.attention?.kind === "silent" ? undefined : this.current.attention
    if (!this.frozen) this.save({ attention })
    return () => {
      if (!this.frozen && this.current.attention === attention) this.save({ attention: unseen })
    }
  }

  /** The owner has given it work, so they have seen what stood in Inbox. */
  markSeen(): void {
    const { attention } = this.current
    if (!this.frozen && attention && attention.kind !== "silent")
      this.save({ attention: undefined })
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

  attention(kind: Attention["kind"], cause: string): Attention {
    const at = isoTime(this.services.clock.now())
    return { kind, cause: withoutEscapes(cutText(cause, LIMITS.instructionChars)), at }
  }
}
