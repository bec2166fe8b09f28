import { useEffect, useState } from "react"
import { duration } from "@/theme"

/** False for a moment after `subject` changes, so that a tap cannot answer what was not yet read. */
export function useSteady(subject: string): boolean {
  const [seen, setSeen] = useState({ subject, steady: false })
  if (seen.subject !== subject) setSeen({ subject, steady: false })
  useEffect(() => {
    const timer = setTimeout(() => setSeen({ subject, steady: true }), duration.steady)
    return () => clearTimeout(timer)
  }, [subject])
  return seen.subject === subject && seen.steady
}
