import type { TranscriptStep } from "@reins/protocol"

/** The most of one transcript that is held in memory. */
export const WINDOW = { steps: 1200, chars: 2_000_000 }

export const lastSeqOf = (steps: TranscriptStep[]) => steps.at(-1)?.seq ?? 0

/** Adds the steps that carry on from the last, dropping repeats and whatever follows a gap. */
export function appended(steps: TranscriptStep[], more: TranscriptStep[]): TranscriptStep[] {
  let last = lastSeqOf(steps)
  const next = more.filter(({ seq }) => seq === last + 1 && ++last)
  return next.length > 0 ? [...steps, ...next] : steps
}

/** How many of these fit in `share` of the window. */
function fitting(steps: TranscriptStep[], share: number): number {
  let chars = WINDOW.chars * share
  const over = steps.findIndex(({ text }) => (chars -= text.length) < 0)
  return Math.min(over < 0 ? steps.length : over, WINDOW.steps * share)
}

/** The same array while it fits. Otherwise it is cut well back, so that cuts are rare. */
export function bounded(steps: TranscriptStep[], keep: "oldest" | "newest"): TranscriptStep[] {
  if (fitting(steps, 1) === steps.length) return steps
  if (keep === "oldest") return steps.slice(0, fitting(steps, 0.75))
  return steps.slice(-fitting([...steps].reverse(), 0.75))
}
