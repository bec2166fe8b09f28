import { LIMITS, Refusal, type Action } from "@reins/protocol"
import type { GateAnswer, TaskContext } from "../driver/driver"
import { notesOf, ownersWords, saveNotes, saveOwnersWords } from "../store/memory"
import { saveMissedRequest, takeMadeGood } from "../store/missed-requests"
import { recentTasks } from "../store/tasks"
import { recapOf, RECAPPED_TASKS } from "./recap"
import type { Services } from "./services"
import type { Spending } from "./spending"
import type { Tasks } from "./tasks"
import type { Transcript } from "./transcript"

export interface TaskParts {
  agentId: string
  live: boolean
  tasks: Tasks
  spending: Spending
  transcript: Transcript
}

export function taskContextOf({ journal }: Services, run: TaskParts): TaskContext {
  const { agentId } = run
  return {
    get id() {
      return run.tasks.current.id
    },
    get bySchedule() {
      return run.tasks.current.bySchedule === true
    },
    get followsStop() {
      const { id } = run.tasks.current
      journal.flush()
      const before = recentTasks(journal, agentId, 2).find((task) => task.id !== id)
      return before?.ended?.result === "stopped"
    },
    async hasChangedNothing() {
      await run.tasks.refresh()
      if (!run.tasks.open) return false
      const { calls, files, untracked, denied, missed } = run.tasks.facts
      return calls > 0 && !files && !untracked && denied + missed === 0
    },
    spend: (spent) => run.spending.add(spent),
    overLimit: () => (run.live ? run.spending.overLimit() : undefined),

    recap(room) {
      const { id, asked } = run.tasks.current
      journal.flush()
      const words = ownersWords(journal, agentId).filter((text) => !asked.includes(text))
      const tasks = recentTasks(journal, agentId, RECAPPED_TASKS + 1).filter(
        (task) => task.id !== id,
      )
      const { text, leftOut } = recapOf(words, tasks, room)
      if (leftOut > 0) {
        const notice = `The model had no room for ${leftOut} of your earlier messages. Put what must always hold in its standing instructions.`
        run.transcript.add({ kind: "output", text: notice })
      }
      return text
    },
    rememberWords: (texts) =>
      journal.later(() => texts.forEach((text) => saveOwnersWords(journal, agentId, text))),

    notes: () => notesOf(journal, agentId),
    saveNotes(notes) {
      if (notes.length > LIMITS.noteChars) {
        throw new Refusal("over_limit", "Your notes are full. Replace one that no longer matters.")
      }
      if (run.live) journal.commit(() => saveNotes(journal, agentId, notes))
    },
  }
}

/** Keeps a missed request in mind, and takes its card out of Inbox once its action has been done. */
export function followMissed(
  { journal }: Services,
  run: TaskParts,
  action: Action,
  answer: GateAnswer,
) {
  const { agentId, tasks } = run
  if (!tasks.open) return
  const attempt = { agentId, taskId: tasks.open.id, action }
  if (tasks.missedIds.delete(answer.callId)) {
    journal.later(() => saveMissedRequest(journal, answer.callId, attempt))
  } else if (answer.outcome === "allowed" && (answer.result?.outcome ?? "done") === "done") {
    journal.later(() => {
      for (const requestId of takeMadeGood(journal, attempt)) {
        journal.record(agentId, { type: "request.madeGood", requestId })
      }
    })
  }
}
