import type { TranscriptStep } from "@reins/protocol"
import { useEffect, useState } from "react"

/** Faster than anyone reads, and more than a batch of parallel tool calls. */
const BURST = { steps: 20, withinMs: 400 }
const CALM_MS = 800

function endsInBurst(steps: TranscriptStep[]): boolean {
  const [first, last] = [steps.at(-BURST.steps), steps.at(-1)]
  return !!first && !!last && Date.parse(last.at) - Date.parse(first.at) < BURST.withinMs
}

/** True while steps pour in, and for a moment after. */
export function useBurst(steps: TranscriptStep[]): boolean {
  const seq = steps.at(-1)?.seq ?? 0
  const [seen, setSeen] = useState({ seq, burstSeq: 0 })
  // Set while rendering, so that the batch which starts a burst is not first drawn as cards.
  if (seen.seq !== seq) setSeen({ seq, burstSeq: endsInBurst(steps) ? seq : seen.burstSeq })

  const { burstSeq } = seen
  useEffect(() => {
    if (burstSeq === 0) return
    const calm = setTimeout(() => setSeen((last) => ({ ...last, burstSeq: 0 })), CALM_MS)
    return () => clearTimeout(calm)
  }, [burstSeq])
  return burstSeq > 0
}
