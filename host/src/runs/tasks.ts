import { randomUUID } from "node:crypto"
import {
  isoTime,
  LIMITS,
  taskTakenUp,
  type Changes,
  type Source,
  type TaskFacts,
  type TranscriptStep,
} from "@reins/protocol"
import { NOT_RUN } from "../driver/work"
import { saveOwnersWords } from "../store/memory"
import { isConfined, type StoredAgent } from "../store/roster"
import { recentTasks, saveTask, type StoredTask } from "../store/tasks"
import { oneLine } from "../text/plain"
import type { Services } from "./services"

type Step = Omit<TranscriptStep, "id" | "seq" | "agentId" | "runId" | "at">

/** The first of the owner's words and the latest, which together say what a task is. */
const MOST_ASKED = 10
const MOST_UNSEEN = 100

/**
 * One run's tasks. A task begins when its agent begins to work, and lasts over questions and pauses
 * to its ending. Its facts are read from its steps, so they agree with the transcript.
 */
export class Tasks {
  open?: StoredTask
  /** All that has landed in the open task, as of the last `refresh`. */
  changes?: Changes
  /** Summing the changes takes time, so that is done only when they are shown. */
  isOutdated = false
  /** Requests that have just run out of time, until the gate has answered for them. */
  readonly missedIds = new Set<string>()
  private readonly agentId: string
  private readonly runId: string
  private readonly untracked: boolean
  /** By id: the latest calls that may yet get a decision or an output. */
  private readonly calls = new Map<string, Pick<Step, "actionType" | "text"> & { at: number }>()
  private readonly unsaved = new Set<StoredTask>()

  constructor(
    private readonly services: Pick<Services, "journal" | "clock" | "changes">,
    private readonly agent: StoredAgent,
  ) {
    this.agentId = agent.id
    this.runId = agent.runId!
    this.untracked = !isConfined(agent)
    const [latest] = recentTasks(services.journal, agent.id, 1)
    if (latest?.runId === this.runId && !latest.ended) {
      this.open = latest
      this.isOutdated = true
    } else if (agent.state === "running") this.begin(agent.bySchedule)
  }

  /** Begins one if none is open. */
  get current(): StoredTask {
    return this.open ?? this.begin()
  }

  get facts(): TaskFacts {
    const { facts, missed } = this.current
    const { counts, total = 0 } = this.changes ?? {}
    const files = counts && Object.values(counts).some(Boolean) ? counts : undefined
    const foldersOnly = (total > 0 && !files) || undefined
    return { ...facts, files, foldersOnly, missed: missed.length }
  }

  /** The id of the task that a step belongs to. Reins' own lines between tasks belong to none. */
  follow(step: Step): string | undefined {
    const isWork = !!step.from || (step.kind !== "output" && step.kind !== "decision")
    const task = isWork ? this.current : this.open
    if (!task) return undefined
    if (step.kind === "user_message" || step.from) this.noteWords(task, step)
    else if (step.callId) this.noteCall(task, step)
    return task.id
  }

  noteRefusedCall(): void {
    this.current.facts.last = "failed"
    this.save(this.current)
  }

  close(ended: NonNullable<StoredTask["ended"]>): void {
    this.save(Object.assign(this.current, { facts: this.facts, ended }))
    this.open = this.changes = undefined
    this.isOutdated = false
    this.calls.clear()
    this.missedIds.clear()
  }

  /** Never rejects: a task still ends if its changes cannot be read. */
  async refresh(): Promise<void> {
    const task = this.open
    const { isOutdated } = this
    this.isOutdated = false
    if (!isOutdated || !task) return
    const scope = { taskId: task.id }
    const landed = await this.services.changes.landed(this.agentId, scope).catch(() => null)
    if (!landed) task.facts.untracked = true
    this.changes = landed?.list.length ? landed.summary : undefined
  }

  save(task: StoredTask): void {
    if (this.unsaved.has(task)) return
    this.unsaved.add(task)
    this.services.journal.later(() => {
      this.unsaved.delete(task)
      saveTask(this.services.journal, this.agentId, task)
    })
  }

  private begin(bySchedule = false): StoredTask {
    this.open = {
      id: randomUUID(),
      runId: this.runId,
      startedAt: isoTime(this.services.clock.now()),
      bySchedule,
      asked: [],
      facts: { calls: 0, denied: 0, missed: 0, ...(this.untracked && { untracked: true }) },
      missed: [],
    }
    this.save(this.open)
    return this.open
  }

  private noteWords(task: StoredTask, { text, questionId, callId, from, device }: Step): void {
    const { chain, ...source }: Source = from ?? { kind: device ? "device" : "computer", ...device }
    const { setBy = [] } = task
    const named = setBy.some(({ kind, id }) => kind === source.kind && id === source.id)
    Object.assign(task, { chain, setBy: named ? setBy : [...setBy, source] })
    const takenUp = taskTakenUp(text)
    if (takenUp === "" || (takenUp && task.asked.length > 0)) return
    const isScheduled = task.bySchedule && task.asked.length === 0
    if (task.asked.push(takenUp ?? text) > MOST_ASKED) task.asked.splice(1, 1)
    this.save(task)
    const isOwners =
      !isScheduled && source.kind !== "schedule" && source.kind !== "agent" && !source.limited
    if (takenUp || !isOwners || this.agent.kind === "script") return
    // An answer, or a note on a denial, means little without what it was about.
    const about = this.calls.get(questionId ?? callId ?? "")?.text
    const words = about
      ? `(On ${JSON.stringify(oneLine(about, LIMITS.activityChars))}) ${text}`
      : text
    const { journal } = this.services
    journal.later(() => saveOwnersWords(journal, this.agentId, words))
  }

  private noteCall(task: StoredTask, step: Step): void {
    const { kind, callId = "", outcome, actionType, text } = step
    const { facts } = task
    const now = this.services.clock.now()
    const call = this.calls.get(callId)
    const action = call?.actionType && `${call.actionType} ${call.text}`
    const succeed = () => {
      facts.last = undefined
      task.missed = task.missed.filter((missed) => missed !== action)
    }
    if (kind === "tool_call") {
      if (!step.questionId) facts.calls++
      this.calls.set(callId, { actionType, text, at: now })
      if (this.calls.size > LIMITS.pendingPerAgent)
        this.calls.delete(this.calls.keys().next().value!)
    } else if (outcome === "denied") {
      facts.denied++
      facts.last = "denied"
    } else if (outcome === "expired" && !text.startsWith(NOT_RUN)) {
      facts.last = "denied"
      this.missedIds.add(callId)
      if (action && !task.missed.includes(action)) task.missed.push(action)
    } else if (outcome === "allowed" || outcome === "auto_allowed") {
      // Reins hears no more of what a script does with its permission.
      if (this.agent.kind === "script") succeed()
    } else if (kind === "output" && !step.stopped) {
      if (step.failed) facts.last = "failed"
      else succeed()
      const mayWrite = call?.actionType === "shell_command" || call?.actionType === "other"
      if (step.irreversible && mayWrite) facts.untracked = true
      if (call && (this.untracked || (step.irreversible && mayWrite))) {
        const from = step.ms === undefined ? call.at : now - step.ms
        task.unseen = [...(task.unseen ?? []).slice(1 - MOST_UNSEEN), [from, now]]
      }
    }
    this.save(task)
  }
}
