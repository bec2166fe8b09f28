import { useEffect, useState } from "react"
import { duration } from "@/theme"

/** False for a moment after `place` changes, so a tap meant for one row cannot land on another. */
export function useSteady(place: string): boolean {
  const [seen, setSeen] = useState({ place, steady: false })
  if (seen.place !== place) setSeen({ place, steady: false })
  useEffect(() => {
    const timer = setTimeout(() => setSeen({ place, steady: true }), duration.steady)
    return () => clearTimeout(timer)
  }, [place])
  return seen.place === place && seen.steady
}
