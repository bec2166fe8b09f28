import { useEffect, useRef, useState } from "react"

/** Faster than anyone reads, and kept up: one large batch, as after a reconnection, is no rush. */
const RUSH = { withinMs: 800, steps: 25, batches: 3 }

/** True while steps pour in. */
export function useRush(lastSeq: number): boolean {
  const [rushing, setRushing] = useState(false)
  const arrivals = useRef<{ at: number; seq: number }[]>([])
  const calm = useRef<ReturnType<typeof setTimeout>>(undefined)

  useEffect(() => {
    const at = performance.now()
    const earlier = arrivals.current.filter((arrival) => at - arrival.at < RUSH.withinMs)
    arrivals.current = [...earlier, { at, seq: lastSeq }]
    const since = earlier[0]?.seq ?? lastSeq
    if (arrivals.current.length < RUSH.batches || lastSeq - since < RUSH.steps) return
    setRushing(true)
    clearTimeout(calm.current)
    calm.current = setTimeout(() => setRushing(false), RUSH.withinMs)
  }, [lastSeq])
  useEffect(() => () => clearTimeout(calm.current), [])

  return rushing
}
