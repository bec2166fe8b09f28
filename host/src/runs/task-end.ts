import { cutText, LIMITS, saidText, type TaskFacts, type TaskResult } from "@reins/protocol"
import type { TaskEnd } from "../driver/driver"
import type { RunStatus } from "../store/roster"
import { oneLine } from "../text/plain"
import type { Status } from "./status"
import type { Tasks } from "./tasks"
import type { Transcript } from "./transcript"

interface RunParts {
  tasks: Tasks
  transcript: Transcript
  status: Status
}

/** How its agent says that a task ended. A `quiet` failure does not stand in Inbox. */
interface Claim {
  end: TaskEnd
  text: string
  activity?: string
  quiet?: boolean
}

function whyUnfinished({ missed, last }: TaskFacts): string | undefined {
  if (missed > 0) return "It asked for something, and nobody answered in time."
  if (last) return last === "failed" ? "Its last step failed." : "Its last step was denied."
  return undefined
}

function summaryOf({ current: { asked, usage }, facts, changes }: Tasks) {
  return { facts, usage, changes, task: asked[0] && oneLine(asked[0], LIMITS.activityChars) }
}

/** Writes Reins' reading of a task's end, and returns how that stands in the agent's report. */
export function recordTaskEnd(
  { tasks, transcript, status }: RunParts,
  { end, text: given, activity = given, quiet }: Claim,
): Partial<RunStatus> {
  const { id: taskId, asked } = tasks.current
  const summary = summaryOf(tasks)
  const { facts } = summary
  const unfinished = end === "done" ? whyUnfinished(facts) : undefined
  const result: TaskResult = unfinished ? "unfinished" : end === "paused" ? "needs_you" : end
  const text = unfinished ?? given
  const line = oneLine(activity, LIMITS.activityChars)
  const said = end === "done" && activity !== given ? line : undefined
  const failed = end === "failed" || undefined
  transcript.add({ kind: "output", text, result, failed, said, ...summary })
  if (result !== "needs_you") tasks.close({ result, said: line })

  // A missed request has its own card in Inbox, and the owner knows what they denied.
  const endedOnError = unfinished && facts.last === "failed" && facts.missed === 0
  const kind = end === "paused" || end === "failed" ? end : endedOnError ? "unfinished" : undefined
  const quoted = unfinished && said ? { activity: saidText(said) } : undefined
  const report = { result, taskId, taskFacts: facts, ...quoted }
  if (!kind || quiet) return report
  const task = cutText([...new Set(asked)].join("\n"), LIMITS.instructionChars) || undefined
  return { ...report, attention: { ...status.attention(kind, text), task } }
}

export function recordStop({ tasks, transcript }: RunParts, text: string): void {
  transcript.add({ kind: "output", text, stopped: true, ...(tasks.open && summaryOf(tasks)) })
  if (tasks.open) tasks.close({ result: "stopped", said: text })
}
