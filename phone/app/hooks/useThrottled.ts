import { useEffect, useEffectEvent, useState } from "react"

/** Follows `value`, changing at most once every `ms`. */
export function useThrottled<Value>(value: Value, ms: number): Value {
  const [shown, setShown] = useState(value)
  const catchUp = useEffectEvent(() => setShown(value))
  const behind = shown !== value
  useEffect(() => {
    if (!behind) return
    const timer = setTimeout(catchUp, ms)
    return () => clearTimeout(timer)
  }, [behind, shown, ms])
  return shown
}
