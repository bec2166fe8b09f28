import type { ApprovalRequest, TranscriptStep } from "@reins/protocol"
import { isOpen, type SentInstruction, type TranscriptWindow } from "@/models"

/** Loose output joins into one block, broken at fixed seqs so that paging never regroups it. */
const BLOCK_STEPS = 25
const BLOCK_STEP_CHARS = 1000
const BLOCK_PAUSE = 60_000
const RUSH_STEPS = 60

export interface CallEntry {
  type: "call"
  key: string
  steps: TranscriptStep[]
}

/** One row of the list. `steps` are those it shows. */
export type Entry = { key: string; steps?: TranscriptStep[] } & (
  | { type: "run"; at: string }
  | { type: "thought" | "output" | "said"; steps: [TranscriptStep, ...TranscriptStep[]] }
  | CallEntry
  | { type: "draft"; text: string }
  | { type: "request"; request: ApprovalRequest; place: string }
  | { type: "instruction"; message: SentInstruction }
  | { type: "rush"; steps: TranscriptStep[] }
  | { type: "end" }
)

interface Sources extends Pick<TranscriptWindow, "steps" | "draft" | "behind"> {
  pending: ApprovalRequest[]
  /** Oldest first. */
  messages: SentInstruction[]
  /** When the latest run started. */
  startedAt: string
}

const before = (a: string, b: string) => Date.parse(a) < Date.parse(b)

function continues(block: TranscriptStep[], step: TranscriptStep): boolean {
  const last = block.at(-1)
  if (!last || last.seq + 1 !== step.seq || step.seq % BLOCK_STEPS === 1) return false
  if (last.failed || step.failed || step.text.length + last.text.length > BLOCK_STEP_CHARS)
    return false
  // Several lines fold by themselves, and must not fold away the lines after them.
  if (last.text.includes("\n") || step.text.includes("\n")) return false
  return Date.parse(step.at) - Date.parse(last.at) < BLOCK_PAUSE
}

function addStep(entries: Entry[], calls: Map<string, CallEntry>, step: TranscriptStep): void {
  const { id: key, kind, callId } = step
  const last = entries.at(-1)
  if (kind === "thought" || kind === "user_message") {
    const type = kind === "thought" ? kind : "said"
    entries.push({ type, key, steps: [step] })
  } else if (kind !== "output" || callId) {
    const known = calls.get(callId ?? key)
    if (known) return void known.steps.push(step)
    const call: CallEntry = { type: "call", key, steps: [step] }
    calls.set(callId ?? key, call)
    entries.push(call)
  } else if (last?.type === "output" && continues(last.steps, step)) {
    last.steps.push(step)
  } else {
    entries.push({ type: "output", key, steps: [step] })
  }
}

const entryOf = (message: SentInstruction): Entry => ({
  type: "instruction",
  key: message.id,
  message,
})

/** Messages with no step of their own, of those that fall in this stretch. */
function messagesToPlace({ steps, messages, startedAt }: Sources): SentInstruction[] {
  const [first, last] = [steps[0], steps.at(-1)]
  const shown = new Set(steps.map(({ messageId }) => messageId))
  return messages.filter((message) => {
    const { id, readAt, sentAt, unreadCause, state } = message
    if (shown.has(id)) return false
    // Its receipt can arrive just ahead of its step.
    if (readAt) return !last || before(last.at, readAt)
    if (isOpen(message)) return true
    if (state === "failed") return false
    if (!first || first.seq === 1 || !before(sentAt, first.at)) return true
    return unreadCause === "run_ended" && !before(sentAt, startedAt)
  })
}

/**
 * History in order, and after it what is still open: the text being written, pending requests and
 * unread messages. A message that was never read stands at the end of its run.
 */
export function entriesOf(sources: Sources): Entry[] {
  const { steps, draft, behind, pending } = sources
  const entries: Entry[] = []
  const calls = new Map<string, CallEntry>()
  const asking = new Set<string | undefined>(behind ? [] : pending.map(({ id }) => id))
  let unplaced = messagesToPlace(sources)

  const place = (cause: SentInstruction["unreadCause"], at: string) => {
    const due = unplaced.filter((one) => one.unreadCause === cause && before(one.sentAt, at))
    if (due.length === 0) return
    unplaced = unplaced.filter((one) => !due.includes(one))
    entries.push(...due.map(entryOf))
  }

  steps.forEach((step, index) => {
    place("taken_back", step.at)
    if (index === 0 ? step.seq === 1 : step.runId !== steps[index - 1]?.runId) {
      place("run_ended", step.at)
      entries.push({ type: "run", key: `run ${step.id}`, at: step.at })
    }
    if (step.kind !== "tool_call" || !asking.has(step.callId)) addStep(entries, calls, step)
  })

  if (!behind) {
    if (draft) entries.push({ type: "draft", key: "draft", text: draft })
    const below = unplaced.map(({ id, state, interrupt }) => [id, state, interrupt]).join()
    pending.forEach((request, index) => {
      // A full list rests on its end, and a short one on its start.
      const place = [Math.min(entries.length, 8), pending.length - index, below].join()
      entries.push({ type: "request", key: request.id, request, place })
    })
    entries.push(...unplaced.map(entryOf))
  }
  return entries
}

/** Leaves out a first row that the page before may add to, since the list holds its place by it. */
export function withoutPartialStart(entries: Entry[]): Entry[] {
  const [first] = entries[0]?.steps ?? []
  const partial = first && first.seq > 1 && (first.kind === "output" || first.kind === "decision")
  return partial && entries.length > 3 ? entries.slice(1) : entries
}

export const showsStep = (entry: Entry, seq: number | undefined) =>
  !!entry.steps?.some((step) => step.seq === seq)

/**
 * One plain row in place of the history, for steps that come too fast to draw as cards. It takes the
 * key of a recent row, so the list lands on that row when the reader scrolls up.
 */
export function inRush(entries: Entry[], steps: TranscriptStep[]): Entry[] {
  const latest = steps.slice(-RUSH_STEPS)
  const middle = latest[latest.length >> 1]?.seq
  const key = entries.findLast((entry) => showsStep(entry, middle))?.key ?? "rush"
  const open = entries.slice(entries.findLastIndex((entry) => entry.steps) + 1)
  return [{ type: "rush", key, steps: latest }, ...open]
}
