import type { ApprovalRequest, Question, TranscriptStep } from "@reins/protocol"
import { isOpen, type SentInstruction, type TranscriptWindow } from "@/models"
import type { ById } from "@/utils/records"

/** Loose output joins into one block, broken at fixed seqs so that paging never regroups it. */
const BLOCK_STEPS = 25
const BLOCK_STEP_CHARS = 1000
const BLOCK_PAUSE = 60_000
const BURST_STEPS = 60

type Steps = [TranscriptStep, ...TranscriptStep[]]

interface CallEntry {
  type: "call"
  key: string
  steps: Steps
  /** The end of its output so far. */
  live?: string
  /** The note on its denial, once that stands in its own place among the instructions. */
  note?: string
}

/** One row of the list. `steps` are those it shows. */
export type Entry = { key: string; steps?: TranscriptStep[] } & (
  | { type: "run"; at: string }
  | { type: "thought" | "output" | "said" | "ending"; steps: Steps }
  | CallEntry
  | { type: "draft" | "activity"; text: string }
  | { type: "request"; request: ApprovalRequest }
  | { type: "question"; question: Question }
  | { type: "instruction"; instruction: SentInstruction }
  | { type: "burst"; steps: TranscriptStep[] }
  | { type: "end" }
)

interface Sources extends Pick<TranscriptWindow, "steps" | "draft" | "liveOutput" | "behind"> {
  pending: ApprovalRequest[]
  questions: Question[]
  /** Oldest first. */
  instructions: SentInstruction[]
  /** By question: the answer given on its card, which has the receipts. */
  answers?: ById<{ id: string }>
  /** What a search led to. */
  foundId?: string
  /** What the agent says it is doing, while it works. */
  activity?: string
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
    const denied = type === "said" && callId && calls.get(callId)
    if (denied) denied.note = step.text
  } else if (step.result || (step.stopped && !callId)) {
    entries.push({ type: "ending", key, steps: [step] })
  } else if (kind !== "output" || callId) {
    const known = calls.get(callId ?? key)
    if (known) return void known.steps.push(step)
    const call: CallEntry = { type: "call", key, steps: [step] }
    calls.set(callId ?? key, call)
    entries.push(call)
  } else if (
    last?.type === "output" &&
    !step.from &&
    !last.steps[0].from &&
    continues(last.steps, step)
  ) {
    last.steps.push(step)
  } else {
    entries.push({ type: "output", key, steps: [step] })
  }
}

const entryOf = (instruction: SentInstruction): Entry => ({
  type: "instruction",
  key: instruction.id,
  instruction,
})

/** Instructions with no step of their own, of those that fall in this window. */
function instructionsToPlace(sources: Sources): SentInstruction[] {
  const { steps, instructions, answers = {}, foundId, startedAt } = sources
  const [first, last] = [steps[0], steps.at(-1)]
  const shown = new Set(steps.map(({ messageId }) => messageId))
  return instructions.filter((instruction) => {
    const { id, readAt, sentAt, unreadCause, state } = instruction
    if (shown.has(id) || answers[instruction.questionId ?? ""]?.id === id) return false
    // Its receipt can arrive just ahead of its step.
    if (readAt) return !last || before(last.at, readAt)
    if (isOpen(instruction) || id === foundId) return true
    if (state === "failed") return false
    if (!first || first.seq === 1 || !before(sentAt, first.at)) return true
    return unreadCause === "run_ended" && !before(sentAt, startedAt)
  })
}

/**
 * History in order, and after it what is still open: the text being written, pending requests,
 * questions and unread instructions. An instruction that was never read stands at the end of its run.
 */
export function entriesOf(sources: Sources): Entry[] {
  const { steps, draft, liveOutput = {}, behind, pending, questions, activity } = sources
  const entries: Entry[] = []
  const calls = new Map<string, CallEntry>()
  const asking = new Set<string | undefined>(
    behind ? [] : [...pending, ...questions].map(({ id }) => id),
  )
  let unplaced = instructionsToPlace(sources)

  const place = (isDue: (one: SentInstruction) => boolean, at: string) => {
    const due = unplaced.filter((one) => isDue(one) && before(one.sentAt, at))
    if (due.length === 0) return
    unplaced = unplaced.filter((one) => !due.includes(one))
    entries.push(...due.map(entryOf))
  }

  steps.forEach((step, index) => {
    // What a search found stands where it was sent, since the list opens on the steps round it.
    place(({ id, unreadCause }) => unreadCause === "taken_back" || id === sources.foundId, step.at)
    if (index === 0 ? step.seq === 1 : step.runId !== steps[index - 1]?.runId) {
      place(({ unreadCause }) => unreadCause === "run_ended", step.at)
      entries.push({ type: "run", key: `run ${step.id}`, at: step.at })
    }
    // While it waits, its card at the end stands for it.
    const asks = asking.has(step.callId) || asking.has(step.questionId)
    if (step.kind !== "tool_call" || !asks) addStep(entries, calls, step)
  })
  for (const [callId, live] of Object.entries(liveOutput))
    Object.assign(calls.get(callId) ?? {}, { live })

  if (!behind) {
    // A call under way says so on its own card.
    const inCall = steps.at(-1)?.kind === "tool_call" || steps.at(-1)?.kind === "decision"
    if (draft) entries.push({ type: "draft", key: "draft", text: draft })
    else if (activity && !inCall)
      entries.push({ type: "activity", key: "activity", text: activity })
    for (const question of questions) {
      entries.push({ type: "question", key: question.id, question })
    }
    for (const request of pending) {
      entries.push({ type: "request", key: request.id, request })
    }
    entries.push(...unplaced.map(entryOf))
  }
  return entries
}

/** Leaves out a first row that the page before may add to, since the list holds its place by it. */
export function withoutPartialStart(entries: Entry[], foundId?: string): Entry[] {
  const [first] = entries[0]?.steps ?? []
  const partial = first && first.seq > 1 && (first.kind === "output" || first.kind === "decision")
  const found = entries[0] && shows(entries[0], foundId)
  return partial && !found && entries.length > 3 ? entries.slice(1) : entries
}

/** `id` is a step's or an instruction's. */
export function shows(entry: Entry, id: string | undefined): boolean {
  return id !== undefined && (entry.key === id || !!entry.steps?.some((step) => step.id === id))
}

/**
 * One plain row in place of the history, for steps that come too fast to draw as cards. It takes the
 * key of a recent row, so the list lands on that row when the reader scrolls up.
 */
export function inBurst(entries: Entry[], steps: TranscriptStep[]): Entry[] {
  const latest = steps.slice(-BURST_STEPS)
  const middle = latest[latest.length >> 1]?.id
  const key = entries.findLast((entry) => shows(entry, middle))?.key ?? "burst"
  const open = entries.slice(entries.findLastIndex((entry) => entry.steps) + 1)
  return [{ type: "burst", key, steps: latest }, ...open]
}
