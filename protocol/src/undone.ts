import type { ChangeScope } from "./changes"
import type { TranscriptStep } from "./steps"

export type Undone = "wholly" | "partly" | undefined

const covers = ({ callId, taskId, runId }: ChangeScope, step: TranscriptStep) =>
  callId
    ? callId === step.callId
    : !step.undid && (taskId ? taskId === step.taskId : runId === step.runId)

const standingUndos = new WeakMap<TranscriptStep[], TranscriptStep[]>()

/** The undos that have not been undone themselves. */
function undosIn(steps: TranscriptStep[]): TranscriptStep[] {
  if (!standingUndos.has(steps)) {
    const standing: TranscriptStep[] = []
    for (const undo of steps.filter(({ undid }) => undid).reverse()) {
      if (undoneBy(standing, undo) !== "wholly") standing.push(undo)
    }
    standingUndos.set(steps, standing)
  }
  return standingUndos.get(steps)!
}

function undoneBy(undos: TranscriptStep[], landing: TranscriptStep): Undone {
  const later = undos.filter(({ seq, undid }) => seq > landing.seq && covers(undid!, landing))
  if (later.length === 0) return undefined
  return later.some(({ undid }) => !undid!.partly) ? "wholly" : "partly"
}

/** How much of what landed in a scope has been taken back, going by these steps, oldest first. */
export function undoneIn(steps: TranscriptStep[], scope: ChangeScope): Undone {
  const undos = undosIn(steps)
  if (undos.length === 0) return undefined
  const landings = steps.filter((step) => step.changes?.total && covers(scope, step))
  // An ending repeats its calls' changes, and stands in for them where they have not been loaded.
  const calls = landings.filter(({ callId }) => callId)
  const states = (calls.length > 0 ? calls : landings).map((step) => undoneBy(undos, step))
  if (!states.some(Boolean)) return undefined
  return states.every((state) => state === "wholly") ? "wholly" : "partly"
}
